package httpapi

import "context"

func (server *Server) GetGpaRecord(ctx context.Context, _ GetGpaRecordRequestObject) (GetGpaRecordResponseObject, error) {
	record, err := server.gpa.GetRecord(ctx, getViewer(ctx))
	return GetGpaRecord200JSONResponse(record), err
}

func (server *Server) ApplyGpaOperations(ctx context.Context, request ApplyGpaOperationsRequestObject) (ApplyGpaOperationsResponseObject, error) {
	result, err := server.gpa.ApplyOperations(ctx, getViewer(ctx), request.Body.Operations)
	return ApplyGpaOperations200JSONResponse(result), err
}

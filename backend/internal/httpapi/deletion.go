package httpapi

import "context"

func (server *Server) RequestDeletion(ctx context.Context, _ RequestDeletionRequestObject) (RequestDeletionResponseObject, error) {
	profile, err := server.deletions.RequestDeletion(ctx, getViewer(ctx))
	return RequestDeletion201JSONResponse(profile), err
}

func (server *Server) CancelDeletion(ctx context.Context, _ CancelDeletionRequestObject) (CancelDeletionResponseObject, error) {
	profile, err := server.deletions.CancelDeletion(ctx, getViewer(ctx))
	return CancelDeletion200JSONResponse(profile), err
}

func (server *Server) ExportMyData(ctx context.Context, _ ExportMyDataRequestObject) (ExportMyDataResponseObject, error) {
	export, err := server.deletions.ExportData(ctx, getViewer(ctx))
	return ExportMyData200JSONResponse(export), err
}

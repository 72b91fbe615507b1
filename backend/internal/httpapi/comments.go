package httpapi

import "context"

func (server *Server) ListComments(ctx context.Context, request ListCommentsRequestObject) (ListCommentsResponseObject, error) {
	page, err := server.timeline.ListComments(ctx, getViewer(ctx), request.ID, request.Params.Page)
	return ListComments200JSONResponse(page), err
}

func (server *Server) CreateComment(ctx context.Context, request CreateCommentRequestObject) (CreateCommentResponseObject, error) {
	commentID := server.newRowID(ctx, request.Params.IdempotencyKey)
	comment, err := server.timeline.CreateComment(ctx, getViewer(ctx), request.ID, commentID, request.Body.Text)
	return CreateComment201JSONResponse(comment), err
}

func (server *Server) DeleteComment(ctx context.Context, request DeleteCommentRequestObject) (DeleteCommentResponseObject, error) {
	return DeleteComment204Response{}, server.timeline.DeleteComment(ctx, getViewer(ctx), request.ID)
}

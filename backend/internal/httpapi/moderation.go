package httpapi

import "context"

func (server *Server) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	reportID := server.newRowID(ctx, request.Params.IdempotencyKey)
	return CreateReport201Response{}, server.moderation.CreateReport(ctx, getViewer(ctx), reportID, *request.Body)
}

func (server *Server) ListBlockedUsers(ctx context.Context, request ListBlockedUsersRequestObject) (ListBlockedUsersResponseObject, error) {
	page, err := server.moderation.ListBlockedUsers(ctx, getViewer(ctx), request.Params.Page)
	return ListBlockedUsers200JSONResponse(page), err
}

func (server *Server) BlockUser(ctx context.Context, request BlockUserRequestObject) (BlockUserResponseObject, error) {
	return BlockUser204Response{}, server.moderation.BlockUser(ctx, getViewer(ctx), request.ID)
}

func (server *Server) UnblockUser(ctx context.Context, request UnblockUserRequestObject) (UnblockUserResponseObject, error) {
	return UnblockUser204Response{}, server.moderation.UnblockUser(ctx, getViewer(ctx), request.ID)
}

func (server *Server) ListModerationQueue(ctx context.Context, request ListModerationQueueRequestObject) (ListModerationQueueResponseObject, error) {
	page, err := server.moderation.ListQueue(ctx, request.Params)
	return ListModerationQueue200JSONResponse(page), err
}

func (server *Server) ApplyModerationAction(ctx context.Context, request ApplyModerationActionRequestObject) (ApplyModerationActionResponseObject, error) {
	return ApplyModerationAction204Response{}, server.moderation.ApplyAction(ctx, getViewer(ctx), *request.Body)
}

func (server *Server) ListDecisions(ctx context.Context, request ListDecisionsRequestObject) (ListDecisionsResponseObject, error) {
	page, err := server.moderation.ListDecisions(ctx, request.Params)
	return ListDecisions200JSONResponse(page), err
}

func (server *Server) ReverseDecision(ctx context.Context, request ReverseDecisionRequestObject) (ReverseDecisionResponseObject, error) {
	return ReverseDecision204Response{}, server.moderation.ReverseDecision(ctx, getViewer(ctx), request.ID)
}

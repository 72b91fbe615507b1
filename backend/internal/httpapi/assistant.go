package httpapi

import "context"

func (server *Server) AskAssistant(ctx context.Context, request AskAssistantRequestObject) (AskAssistantResponseObject, error) {
	reply, err := server.assistant.Ask(ctx, getViewer(ctx), server.newRowID(ctx, request.Params.IdempotencyKey), request.Body.Text)
	return AskAssistant201JSONResponse(reply), err
}

func (server *Server) ListAssistantTurns(ctx context.Context, request ListAssistantTurnsRequestObject) (ListAssistantTurnsResponseObject, error) {
	page, err := server.assistant.ListTurns(ctx, getViewer(ctx), request.Params.Page)
	return ListAssistantTurns200JSONResponse(page), err
}

func (server *Server) ClearAssistantTurns(ctx context.Context, _ ClearAssistantTurnsRequestObject) (ClearAssistantTurnsResponseObject, error) {
	return ClearAssistantTurns204Response{}, server.assistant.ClearTurns(ctx, getViewer(ctx))
}

func (server *Server) GetAssistantQuota(ctx context.Context, _ GetAssistantQuotaRequestObject) (GetAssistantQuotaResponseObject, error) {
	quota, err := server.assistant.GetQuota(ctx, getViewer(ctx))
	return GetAssistantQuota200JSONResponse(quota), err
}

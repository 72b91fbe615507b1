package httpapi

import "context"

func (server *Server) ListChats(ctx context.Context, request ListChatsRequestObject) (ListChatsResponseObject, error) {
	page, err := server.chats.List(ctx, getViewer(ctx), request.Params)
	return ListChats200JSONResponse(page), err
}

func (server *Server) StartChat(ctx context.Context, request StartChatRequestObject) (StartChatResponseObject, error) {
	chat, err := server.chats.Start(ctx, getViewer(ctx), request.Body.ListingID)
	return StartChat201JSONResponse(chat), err
}

func (server *Server) GetChat(ctx context.Context, request GetChatRequestObject) (GetChatResponseObject, error) {
	chat, err := server.chats.Get(ctx, getViewer(ctx), request.ID)
	return GetChat200JSONResponse(chat), err
}

func (server *Server) ListMessages(ctx context.Context, request ListMessagesRequestObject) (ListMessagesResponseObject, error) {
	page, err := server.chats.ListMessages(ctx, getViewer(ctx), request.ID, request.Params)
	return ListMessages200JSONResponse(page), err
}

func (server *Server) MarkChatRead(ctx context.Context, request MarkChatReadRequestObject) (MarkChatReadResponseObject, error) {
	return MarkChatRead204Response{}, server.chats.MarkRead(ctx, getViewer(ctx), request.ID, request.Body.Sequence)
}

func (server *Server) RateSeller(ctx context.Context, request RateSellerRequestObject) (RateSellerResponseObject, error) {
	chat, err := server.chats.RateSeller(ctx, getViewer(ctx), request.ID, request.Body.Rating)
	return RateSeller200JSONResponse(chat), err
}

func (server *Server) CountUnreadMessages(ctx context.Context, _ CountUnreadMessagesRequestObject) (CountUnreadMessagesResponseObject, error) {
	unread, err := server.chats.CountUnread(ctx, getViewer(ctx))
	return CountUnreadMessages200JSONResponse(unread), err
}

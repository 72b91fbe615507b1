package httpapi

import "context"

func (server *Server) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	page, err := server.notifications.List(ctx, getViewer(ctx), request.Params.Page)
	return ListNotifications200JSONResponse(page), err
}

func (server *Server) CountUnreadNotifications(ctx context.Context, _ CountUnreadNotificationsRequestObject) (CountUnreadNotificationsResponseObject, error) {
	count, err := server.notifications.CountUnread(ctx, getViewer(ctx))
	return CountUnreadNotifications200JSONResponse(count), err
}

func (server *Server) MarkNotificationsRead(ctx context.Context, request MarkNotificationsReadRequestObject) (MarkNotificationsReadResponseObject, error) {
	return MarkNotificationsRead204Response{}, server.notifications.MarkRead(ctx, getViewer(ctx), *request.Body)
}

func (server *Server) SetDeviceToken(ctx context.Context, request SetDeviceTokenRequestObject) (SetDeviceTokenResponseObject, error) {
	return SetDeviceToken204Response{}, server.notifications.SetDeviceToken(ctx, getViewer(ctx), *request.Body)
}

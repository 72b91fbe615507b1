package httpapi

import (
	"context"
	"encoding/json"

	"zameel/api"
	"zameel/internal/chat"
	"zameel/internal/model"
	"zameel/internal/realtime"
)

const chatEventsPerMinute = 120

func (server *Server) listChatEvents() map[string]socketEvent {
	return map[string]socketEvent{
		"chat:join": {schemaName: "ChatJoinEvent", access: accountAccess, limitPerMinute: chatEventsPerMinute, handle: server.joinChat},
		"chat:send": {schemaName: "ChatSendEvent", access: studentAccess, limitPerMinute: chatEventsPerMinute, handle: server.sendMessage},
	}
}

func (server *Server) joinChat(ctx context.Context, viewer *model.User, connection *realtime.Connection, data []byte) error {
	var event api.ChatJoinEvent
	if err := json.Unmarshal(data, &event); err != nil {
		return err
	}
	joined, err := server.chats.Join(ctx, viewer, event.ChatID)
	if err == nil {
		connection.Send(chat.JoinedEvent, joined)
	}
	return err
}

func (server *Server) sendMessage(ctx context.Context, viewer *model.User, connection *realtime.Connection, data []byte) error {
	var event api.ChatSendEvent
	if err := json.Unmarshal(data, &event); err != nil {
		return err
	}
	message, isResend, err := server.chats.Send(ctx, viewer, event)
	if isResend {
		connection.Send(chat.MessageEvent, message)
	}
	return err
}

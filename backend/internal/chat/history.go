package chat

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

// messageCursor is the sequence that a page starts beyond, and the direction of the pages.
type messageCursor struct {
	Sequence    int
	IsAscending bool
}

// ListMessages returns the history newest first or, with After, the later messages oldest first.
func (service *Service) ListMessages(ctx context.Context, viewer *model.User, chatID string, params api.ListMessagesParams) (api.MessagePage, error) {
	chat, err := service.findOwn(ctx, viewer, chatID)
	if err != nil {
		return api.MessagePage{}, err
	}
	cursor, err := service.resolveCursor(ctx, chat, params)
	if err != nil {
		return api.MessagePage{}, err
	}
	query := service.DB.WithContext(ctx).Table("messages").Where("chat_id = ?", chatID).Limit(pagetoken.PageSize + 1)
	if cursor.IsAscending {
		query = query.Where("sequence > ?", cursor.Sequence).Order("sequence")
	} else {
		query = query.Where("sequence < ?", cursor.Sequence).Order("sequence DESC")
	}
	messages := []api.Message{}
	if err := query.Find(&messages).Error; err != nil {
		return api.MessagePage{}, err
	}
	for index := range messages {
		redactHidden(&messages[index], viewer)
	}
	items, nextPage, err := pagetoken.Paginate(service.PageTokens, messages, func(last api.Message) messageCursor {
		return messageCursor{Sequence: last.Sequence, IsAscending: cursor.IsAscending}
	})
	return api.MessagePage{Items: items, NextPage: nextPage}, err
}

func (service *Service) resolveCursor(ctx context.Context, chat model.Chat, params api.ListMessagesParams) (*messageCursor, error) {
	cursor, err := pagetoken.Decode[messageCursor](service.PageTokens, params.Page)
	switch {
	case cursor != nil || err != nil:
		return cursor, err
	case params.After == nil:
		return &messageCursor{Sequence: chat.LastSequence + 1}, nil
	case *params.After == "":
		return &messageCursor{IsAscending: true}, nil
	}
	var message model.Message
	err = service.DB.WithContext(ctx).Select("sequence").Take(&message, "id = ? AND chat_id = ?", *params.After, chat.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.NewInvalid("after: %s is not a message of chat %s", *params.After, chat.ID)
	}
	return &messageCursor{Sequence: message.Sequence, IsAscending: true}, err
}

// redactHidden keeps a hidden message in the history, so that the sequences have no gap, but leaves its text to its sender.
func redactHidden(message *api.Message, viewer *model.User) {
	isSender := message.SenderID != nil && viewer.HasID(*message.SenderID)
	if message.Status == api.MessageStatusHidden && !isSender {
		message.Text = ""
	}
}

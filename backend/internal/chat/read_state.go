package chat

import (
	"context"
	"fmt"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

// advanceReadSequence takes the column prefix of one side. It subtracts the newly read messages
// instead of recounting, which would miss a message that commits while it waits for the row lock.
const advanceReadSequence = `
	UPDATE chats SET
		%[1]s_read_sequence = @sequence,
		%[1]s_unread_count = %[1]s_unread_count - (
			SELECT count(*) FROM messages
			WHERE chat_id = chats.id AND sequence > %[1]s_read_sequence AND sequence <= @sequence
				AND sender_id IS DISTINCT FROM %[1]s_id)
	WHERE id = @chat AND %[1]s_read_sequence < @sequence`

// MarkRead moves the viewer's read position forward to sequence, and tells both members.
func (service *Service) MarkRead(ctx context.Context, viewer *model.User, chatID string, sequence int) error {
	chat, err := service.findOwn(ctx, viewer, chatID)
	if err != nil {
		return err
	}
	if sequence > chat.LastSequence {
		return apperror.NewInvalid("sequence %d exceeds the last sequence %d of chat %s", sequence, chat.LastSequence, chatID)
	}
	side := "seller"
	if chat.BuyerID != nil && viewer.HasID(*chat.BuyerID) {
		side = "buyer"
	}
	result := service.DB.WithContext(ctx).Exec(fmt.Sprintf(advanceReadSequence, side), map[string]any{"chat": chatID, "sequence": sequence})
	if result.RowsAffected > 0 {
		service.Events.PublishToUsers(ctx, listMemberIDs(chat), ReadEvent, api.ChatReadEvent{ChatID: chatID, ReaderID: viewer.ID, Sequence: sequence})
	}
	return result.Error
}

// CountUnread returns the number of unread messages in all of the viewer's chats.
func (service *Service) CountUnread(ctx context.Context, viewer *model.User) (api.UnreadMessages, error) {
	var unread api.UnreadMessages
	err := service.selectMemberships(viewer).WithContext(ctx).Where("unread_count > 0").
		Select("coalesce(sum(unread_count), 0)").Scan(&unread.Count).Error
	return unread, err
}

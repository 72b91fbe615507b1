package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/database"
	"zameel/internal/model"
	"zameel/internal/notification"
)

// insertMessage is one statement, so the chat's row lock orders concurrent sends, and a rejected
// resend also rolls back its increment. sent_at never decreases, whatever the clocks of the replicas.
const insertMessage = `
	WITH chat AS (
		UPDATE chats SET
			last_sequence = last_sequence + 1,
			last_message_at = greatest(last_message_at, @now),
			buyer_unread_count = buyer_unread_count + (buyer_id <> @sender)::int,
			seller_unread_count = seller_unread_count + (seller_id <> @sender)::int
		WHERE id = @chat AND @sender IN (buyer_id, seller_id) AND num_nulls(buyer_id, seller_id) = 0 AND NOT ` + hasBlock + `
		RETURNING id, last_sequence, last_message_at, coalesce(nullif(buyer_id, @sender), seller_id) AS recipient_id
	), message AS (
		INSERT INTO messages (id, chat_id, sequence, sender_id, client_message_id, text, sent_at)
		SELECT @id, id, last_sequence, @sender, @client_message_id, @text, last_message_at FROM chat
		RETURNING *
	)
	SELECT message.*, recipient_id FROM message, chat`

// Send stores a message with its notification, then publishes it to both members and alerts the recipient.
// For a resend it does none of that, and returns the stored message with isResend set.
func (service *Service) Send(ctx context.Context, viewer *model.User, event api.ChatSendEvent) (message api.Message, isResend bool, err error) {
	var stored struct {
		api.Message
		RecipientID string
	}
	outbox := service.notifications.NewOutbox()
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Raw(insertMessage, map[string]any{
			"id": uuid.NewString(), "chat": event.ChatID, "sender": viewer.ID,
			"client_message_id": event.ClientMessageID, "text": event.Text, "now": service.Now(),
		}).Take(&stored).Error
		if err != nil {
			return err
		}
		return outbox.Store(tx, notification.Notice{
			RecipientID: stored.RecipientID, ActorID: viewer.ID, Kind: api.NotificationKindMessage,
			SubjectType: api.NotificationSubjectTypeMessage, SubjectID: stored.ID,
		})
	})
	if errors.Is(err, gorm.ErrRecordNotFound) || database.IsUniqueViolation(err, "messages_one_per_client_id") {
		message, err = service.findResent(ctx, viewer, event)
		return message, err == nil, err
	}
	if err != nil {
		return api.Message{}, false, err
	}

	service.Events.PublishToUsers(ctx, []string{stored.RecipientID, viewer.ID}, MessageEvent, stored.Message)
	outbox.Deliver(ctx)
	return stored.Message, false, nil
}

// findResent returns the message that event stored earlier, even if the chat has closed since,
// or else the cause for which the chat takes no message.
func (service *Service) findResent(ctx context.Context, viewer *model.User, event api.ChatSendEvent) (api.Message, error) {
	var message api.Message
	if _, err := service.findOwn(ctx, viewer, event.ChatID); err != nil {
		return message, err
	}
	err := service.DB.WithContext(ctx).Table("messages").
		Take(&message, "sender_id = ? AND chat_id = ? AND client_message_id = ?", viewer.ID, event.ChatID, event.ClientMessageID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return message, errClosed
	}
	return message, err
}

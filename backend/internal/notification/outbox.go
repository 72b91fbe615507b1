package notification

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zameel/api"
)

const deliveryTimeout = 5 * time.Second

// Notice describes one event to tell a user about.
type Notice struct {
	RecipientID string
	Kind        api.NotificationKind
	// ActorID is the sender, the commenter or the seller. It is empty for a moderator's decision.
	ActorID     string
	SubjectType api.NotificationSubjectType
	SubjectID   string
}

// insertNotification derives the target from the subject. It inserts nothing when the recipient blocked the actor.
const insertNotification = `
	WITH target (type, id) AS (
		SELECT 'chat', chat_id FROM messages WHERE @subjectType = 'message' AND id = @subject
		UNION ALL
		SELECT 'post', post_id FROM comments WHERE @subjectType = 'comment' AND id = @subject
		UNION ALL
		SELECT target_type, target_id FROM reviews WHERE @subjectType = 'review' AND id = @subject
		UNION ALL
		SELECT 'chat', id FROM chats WHERE @kind = 'rating_invitation' AND listing_id = @subject AND buyer_id = @recipient
	), stored AS (
		INSERT INTO notifications (id, user_id, kind, actor_id, subject_type, subject_id, target_type, target_id, created_at)
		SELECT @id, @recipient, @kind, @actor, @subjectType, @subject,
			coalesce((SELECT type FROM target), @subjectType), coalesce((SELECT id FROM target), @subject), @now
		WHERE NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = @recipient AND blocked_id = @actor)
		ON CONFLICT (user_id, kind, group_id) DO UPDATE
		SET id = excluded.id, subject_id = excluded.subject_id, created_at = excluded.created_at, is_read = false
		RETURNING *
	)
	SELECT ` + detailColumns + `, notifications.user_id, recipients.has_notifications
	FROM stored AS notifications JOIN users AS recipients ON recipients.id = notifications.user_id`

// storedRow is the result of insertNotification.
type storedRow struct {
	Notification     notificationRow `gorm:"embedded"`
	UserID           string
	HasNotifications bool
}

// Outbox holds the notifications that one transaction stored, until it has committed.
type Outbox struct {
	service *Service
	rows    []storedRow
}

// NewOutbox returns an empty Outbox.
func (service *Service) NewOutbox() *Outbox {
	return &Outbox{service: service}
}

// Store inserts the notice in the transaction that writes its subject, so that neither commits without the other.
func (outbox *Outbox) Store(tx *gorm.DB, notice Notice) error {
	if notice.RecipientID == notice.ActorID {
		return nil
	}
	var actorID *string
	if notice.ActorID != "" {
		actorID = &notice.ActorID
	}
	var rows []storedRow
	err := tx.Raw(insertNotification, map[string]any{
		"id": uuid.NewString(), "recipient": notice.RecipientID, "kind": notice.Kind, "actor": actorID,
		"subjectType": notice.SubjectType, "subject": notice.SubjectID, "now": outbox.service.Now(),
	}).Scan(&rows).Error
	outbox.rows = append(outbox.rows, rows...)
	return err
}

// Deliver publishes each notification, and alerts its recipient unless they turned notifications off.
// Call it after the commit. It only logs a failure, because the app also fetches the stored rows.
func (outbox *Outbox) Deliver(ctx context.Context) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryTimeout)
	defer cancel()
	for _, row := range outbox.rows {
		notification := row.Notification.toNotification()
		outbox.service.Events.PublishToUsers(ctx, []string{row.UserID}, "notification:new", notification)
		if !row.HasNotifications {
			continue
		}
		title := row.Notification.ActorName + pushTitles[notification.Kind]
		if err := outbox.service.Push.Send(ctx, row.UserID, title, notification.Excerpt); err != nil {
			slog.ErrorContext(ctx, "alert not sent", "kind", notification.Kind, "error", err)
		}
	}
}

package notification

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/database"
)

const notifyTimeout = 5 * time.Second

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
	SELECT ` + detailColumns + `, recipients.has_notifications
	FROM stored AS notifications JOIN users AS recipients ON recipients.id = notifications.user_id`

// Notify stores the notice, publishes it, and alerts the recipient unless they turned notifications off.
// Call it after the commit. It logs a failure instead of returning it, because the caller's write stands.
func (service *Service) Notify(ctx context.Context, notice Notice) {
	if notice.RecipientID == notice.ActorID {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), notifyTimeout)
	defer cancel()
	// A foreign key violation means that the subject or an account was deleted meanwhile.
	if err := service.deliverNotice(ctx, notice); err != nil && !database.IsForeignKeyViolation(err) {
		slog.ErrorContext(ctx, "notification not delivered", "kind", notice.Kind, "error", err)
	}
}

func (service *Service) deliverNotice(ctx context.Context, notice Notice) error {
	var actorID *string
	if notice.ActorID != "" {
		actorID = &notice.ActorID
	}
	var row notificationRow
	result := service.DB.WithContext(ctx).Raw(insertNotification, map[string]any{
		"id": uuid.NewString(), "recipient": notice.RecipientID, "kind": notice.Kind, "actor": actorID,
		"subjectType": notice.SubjectType, "subject": notice.SubjectID, "now": service.Now(),
	}).Scan(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	service.Events.PublishToUsers(ctx, []string{notice.RecipientID}, "notification:new", row.toNotification())
	if !row.HasNotifications {
		return nil
	}
	return service.Push.Send(ctx, notice.RecipientID, row.ActorName+pushTitles[row.Kind], row.Excerpt)
}

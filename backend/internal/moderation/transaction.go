package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/notification"
)

// transaction is one database transaction that can make decisions.
type transaction struct {
	db  *gorm.DB
	now time.Time
	// moderator is nil when the decisions are automatic.
	moderator *model.User
	outbox    *notification.Outbox
}

func (service *Service) runTransaction(ctx context.Context, moderator *model.User, run func(*transaction) error) error {
	outbox := service.notifications.NewOutbox()
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return run(&transaction{db: tx, now: service.Now(), moderator: moderator, outbox: outbox})
	})
	if err == nil {
		outbox.Deliver(ctx)
	}
	return err
}

func (transaction *transaction) storeNotice(recipientID string, kind api.NotificationKind, subjectType api.ModerationTargetType, subjectID string) error {
	return transaction.outbox.Store(transaction.db, notification.Notice{
		RecipientID: recipientID, Kind: kind, SubjectType: api.NotificationSubjectType(subjectType), SubjectID: subjectID,
	})
}

// logDecision stores decision as the current one of its subject and topic, and returns its ID.
// The caller holds a lock on the subject.
func (transaction *transaction) logDecision(decision model.Decision) (string, error) {
	if err := selectCurrentDecision(transaction.db, decision.SubjectID, decision.Topic).Update("is_current", false).Error; err != nil {
		return "", err
	}
	decision.ID, decision.CreatedAt, decision.IsCurrent = uuid.NewString(), transaction.now, true
	decision.ModeratorID, decision.IsAutomatic = transaction.moderator.NullableID(), transaction.moderator == nil
	return decision.ID, transaction.db.Create(&decision).Error
}

func selectCurrentDecision(db *gorm.DB, subjectID string, topic model.DecisionTopic) *gorm.DB {
	return db.Model(&model.Decision{}).Where("subject_id = ? AND topic = ? AND is_current", subjectID, topic)
}

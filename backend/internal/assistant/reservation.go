package assistant

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/internal/account"
	"zameel/internal/apperror"
	"zameel/internal/assistant/openaichat"
	"zameel/internal/model"
)

// reservationLifetime outlasts a model call, so only the reservation of a replica that died expires.
const reservationLifetime = openaichat.Timeout + 10*time.Second

var (
	errDailyLimit      = apperror.New(apperror.RateLimited, "daily_limit", "Daily limit reached, resets at midnight")
	errQuestionPending = apperror.New(apperror.Conflict, "question_pending", "a request with this Idempotency-Key is in progress; retry")
)

// reserveQuestion holds one question of today's limit. If replyID is already stored, it reserves
// nothing and returns that reply.
func (service *Service) reserveQuestion(ctx context.Context, userID, replyID string) (
	reservation model.AssistantReservation, storedReply *model.AssistantTurn, err error,
) {
	err = service.runWithUserLock(ctx, userID, func(tx *gorm.DB, user *model.User) error {
		var reply model.AssistantTurn
		result := tx.Find(&reply, "id = ?", replyID)
		if result.RowsAffected > 0 {
			storedReply = &reply
			return nil
		}
		if result.Error != nil {
			return result.Error
		}
		reservation, err = createReservation(tx, user, replyID, service.Now())
		return err
	})
	return reservation, storedReply, err
}

func createReservation(tx *gorm.DB, user *model.User, replyID string, now time.Time) (model.AssistantReservation, error) {
	usage, err := loadCurrentUsage(tx, user, now)
	if err != nil {
		return model.AssistantReservation{}, err
	}
	var pendingIDs []string
	err = tx.Raw(`
		WITH expired AS (DELETE FROM assistant_reservations WHERE user_id = @userID AND expires_at <= @now)
		SELECT reply_id FROM assistant_reservations WHERE user_id = @userID AND expires_at > @now`,
		map[string]any{"userID": user.ID, "now": now}).Scan(&pendingIDs).Error
	switch {
	case err != nil:
		return model.AssistantReservation{}, err
	case slices.Contains(pendingIDs, replyID):
		return model.AssistantReservation{}, errQuestionPending
	case usage.QuestionCount+len(pendingIDs) >= DailyLimit:
		return model.AssistantReservation{}, errDailyLimit
	}

	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&usage).Error; err != nil {
		return model.AssistantReservation{}, err
	}
	reservation := model.AssistantReservation{ReplyID: replyID, UserID: user.ID, Date: usage.Date, ExpiresAt: now.Add(reservationLifetime)}
	return reservation, tx.Create(&reservation).Error
}

// commitReservation stores both turns and counts the question on the day that it was asked.
func (service *Service) commitReservation(ctx context.Context, reservation model.AssistantReservation, question, reply model.AssistantTurn) error {
	return service.runWithUserLock(ctx, reservation.UserID, func(tx *gorm.DB, _ *model.User) error {
		wasHeld, err := deleteReservation(tx, reservation)
		if err != nil {
			return err
		}
		if !wasHeld {
			// The reservation expired, and a later question may have used its part of the limit.
			return errModelFailed
		}
		if err := tx.Create([]model.AssistantTurn{question, reply}).Error; err != nil {
			return err
		}
		return tx.Exec("UPDATE assistant_usages SET question_count = question_count + 1 WHERE user_id = ? AND date = ?",
			reservation.UserID, reservation.Date).Error
	})
}

// deleteReservation also matches expires_at, because a retry can reuse the reply ID of an expired reservation.
func deleteReservation(db *gorm.DB, reservation model.AssistantReservation) (wasHeld bool, err error) {
	result := db.Delete(&reservation, "expires_at = ?", reservation.ExpiresAt)
	return result.RowsAffected > 0, result.Error
}

// runWithUserLock serializes one user's changes to the count, across replicas.
func (service *Service) runWithUserLock(ctx context.Context, userID string, run func(tx *gorm.DB, user *model.User) error) error {
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		return run(tx, &user)
	})
}

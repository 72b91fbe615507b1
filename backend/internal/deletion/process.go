package deletion

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"zameel/internal/account"
	"zameel/internal/model"
)

// ErrNoRequest is the error for an account that is missing or whose request was never made or is cancelled.
var ErrNoRequest = errors.New("no pending deletion request")

// ProcessRequest deletes the account with the given address now, if its deletion is requested.
func (service *Service) ProcessRequest(ctx context.Context, address string) error {
	email, err := account.NormalizeEmail(address)
	if err != nil {
		return err
	}
	var user model.User
	err = service.DB.WithContext(ctx).Take(&user, "email = ? AND deletion_requested_at IS NOT NULL", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = ErrNoRequest
	}
	if err == nil {
		err = service.deleteAccount(ctx, user)
	}
	if err != nil {
		err = fmt.Errorf("account %s: %w", email, err)
	}
	// Also after an error, so that repeating an interrupted run removes the files that it left.
	return errors.Join(err, service.uploads.DeleteOwnerless(ctx))
}

// processDueRequests continues after a failed account, which the next run tries again.
func (service *Service) processDueRequests(ctx context.Context) error {
	var users []model.User
	err := service.DB.WithContext(ctx).Order("deletion_requested_at").
		Find(&users, "deletion_requested_at <= ?", service.Now().Add(-model.DeletionDelay)).Error
	if err != nil {
		return err
	}
	var failures []error
	for _, user := range users {
		if err := service.deleteAccount(ctx, user); err != nil && !errors.Is(err, ErrNoRequest) {
			failures = append(failures, fmt.Errorf("account %s: %w", user.ID, err))
		}
	}
	return errors.Join(append(failures, service.uploads.DeleteOwnerless(ctx))...)
}

// deleteAccount is one transaction: foreign keys cascade to the account's rows, and triggers
// correct the counts and averages. Its uploads lose their owner and are removed after the commit.
func (service *Service) deleteAccount(ctx context.Context, user model.User) error {
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Sign-in also locks the code before the user, so the two cannot deadlock.
		if err := tx.Exec("DELETE FROM sign_in_codes WHERE email = ?", user.Email).Error; err != nil {
			return err
		}
		// The condition fails if the request was cancelled, or cancelled and made again, since user was read.
		result := tx.Exec("DELETE FROM users WHERE id = ? AND deletion_requested_at = ?", user.ID, user.DeletionRequestedAt)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return ErrNoRequest
		}
		// An anonymised chat is kept for its other member only.
		return tx.Exec("DELETE FROM chats WHERE buyer_id IS NULL AND seller_id IS NULL").Error
	})
	if err == nil {
		service.Events.RevalidateSessions(ctx, user.ID)
	}
	return err
}

package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/model"
)

// signIn starts a session for the address that proveAddress returns, and cancels a pending
// deletion request. All of it is one transaction.
func (service *Service) signIn(ctx context.Context, proveAddress func(tx *gorm.DB) (string, error)) (api.SignIn, error) {
	var result api.SignIn
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		email, err := proveAddress(tx)
		if err != nil {
			return err
		}
		user, err := service.lockOrCreateUser(tx, email)
		if err != nil {
			return err
		}
		result.IsDeletionCancelled = user.DeletionRequestedAt != nil
		if result.IsDeletionCancelled {
			if err := tx.Model(&user).Update("deletion_requested_at", nil).Error; err != nil {
				return err
			}
			user.DeletionRequestedAt = nil
		}
		if result.Token, err = service.CreateSession(tx, user.ID); err != nil {
			return err
		}
		result.User, err = BuildProfile(tx, &user)
		return err
	})
	return result, err
}

// lockOrCreateUser holds the row lock until commit, so a concurrent deletion runs wholly before or after.
func (service *Service) lockOrCreateUser(tx *gorm.DB, email string) (model.User, error) {
	var user model.User
	err := tx.Raw(`
		INSERT INTO users (id, email, created_at) VALUES (?, ?, ?)
		ON CONFLICT (email) DO UPDATE SET email = excluded.email
		RETURNING *`, uuid.NewString(), email, service.Now()).Take(&user).Error
	return user, err
}

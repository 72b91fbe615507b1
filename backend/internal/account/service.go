// Package account implements sign-in, sessions and the user's own profile.
package account

import (
	"context"

	"zameel/internal/platform"
)

// Service implements the account operations.
type Service struct {
	platform.Dependencies
	signingKey []byte
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, signingKey: dependencies.Config.DeriveKey("session")}
}

// ListTasks returns the background work of this package.
func (service *Service) ListTasks() []platform.Task {
	return []platform.Task{{Name: "account:purge-expired", Schedule: "@hourly", Run: service.purgeExpired}}
}

func (service *Service) purgeExpired(ctx context.Context) error {
	db, now := service.DB.WithContext(ctx), service.Now()
	if err := db.Exec("DELETE FROM sessions WHERE expires_at < ?", now).Error; err != nil {
		return err
	}
	return db.Exec("DELETE FROM sign_in_codes WHERE sent_at < ?", now.Add(-sendWindow)).Error
}

package account

import (
	"context"
	"errors"
	"log/slog"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

// SignInWithGoogle verifies a Google ID token and starts a session.
func (service *Service) SignInWithGoogle(ctx context.Context, idToken string) (api.SignIn, error) {
	if service.Google == nil {
		return api.SignIn{}, apperror.New(apperror.NotFound, "google_unavailable", "GOOGLE_CLIENT_IDS is not set")
	}
	identity, err := service.Google.Verify(ctx, idToken)
	if err != nil {
		slog.InfoContext(ctx, "Google ID token rejected", "error", err)
		return api.SignIn{}, apperror.New(apperror.Invalid, "invalid_google_token", "idToken did not verify")
	}
	email, err := NormalizeEmail(identity.Email)
	if err != nil {
		return api.SignIn{}, err
	}

	return service.signIn(ctx, func(tx *gorm.DB) (string, error) {
		var linkedUser model.User
		err := tx.Take(&linkedUser, "google_subject = ?", identity.Subject).Error
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return linkedUser.Email, err
		}
		// A Google account can keep an outside address that now belongs to someone else.
		if !identity.IsAuthoritative {
			return "", apperror.New(apperror.Invalid, "code_required", "Google does not host this address; sign in with a code")
		}
		if _, err := service.lockOrCreateUser(tx, email); err != nil {
			return "", err
		}
		return email, tx.Model(&model.User{}).Where("email = ?", email).Update("google_subject", identity.Subject).Error
	})
}

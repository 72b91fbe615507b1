package account

import (
	"context"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"zameel/internal/apperror"
	"zameel/internal/model"
)

const (
	sessionLifetime = 60 * 24 * time.Hour
	renewalAge      = 24 * time.Hour
)

// ErrUnauthenticated is the error for a missing, expired or revoked session.
var ErrUnauthenticated = apperror.New(apperror.Unauthenticated, "unauthenticated", "a valid session token is required")

// Authentication is a verified session with the current state of its user.
type Authentication struct {
	User      *model.User
	SessionID string
	ExpiresAt time.Time
}

// CreateSession stores a session for the user and returns its token.
func (service *Service) CreateSession(tx *gorm.DB, userID string) (string, error) {
	session := model.Session{ID: uuid.NewString(), UserID: userID, ExpiresAt: service.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", err
	}
	return service.signToken(session.ID, session.ExpiresAt)
}

// Authenticate verifies token and reads the user, so that sign-out and suspension apply at once.
func (service *Service) Authenticate(ctx context.Context, token string) (Authentication, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return service.signingKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(service.Now))
	if err != nil {
		return Authentication{}, ErrUnauthenticated
	}
	var user model.User
	err = service.DB.WithContext(ctx).
		Raw("SELECT users.* FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = ?", claims.ID).
		Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Authentication{}, ErrUnauthenticated
	}
	return Authentication{User: &user, SessionID: claims.ID, ExpiresAt: claims.ExpiresAt.Time}, err
}

// RenewIfDue returns a new token for a session whose token is a day old, and otherwise an empty string.
func (service *Service) RenewIfDue(ctx context.Context, authentication Authentication) (string, error) {
	expiresAt := service.Now().Add(sessionLifetime)
	if expiresAt.Sub(authentication.ExpiresAt) < renewalAge {
		return "", nil
	}
	session := model.Session{ID: authentication.SessionID}
	if err := service.DB.WithContext(ctx).Model(&session).Update("expires_at", expiresAt).Error; err != nil {
		return "", err
	}
	return service.signToken(session.ID, expiresAt)
}

// SignOut revokes the session, closes its sockets and clears the push token.
func (service *Service) SignOut(ctx context.Context, authentication Authentication) error {
	err := service.DB.WithContext(ctx).Exec(`
		WITH revoked AS (DELETE FROM sessions WHERE id = ? RETURNING user_id)
		UPDATE users SET push_token = NULL, push_platform = NULL FROM revoked WHERE users.id = revoked.user_id`,
		authentication.SessionID).Error
	if err != nil {
		return err
	}
	service.Events.RevalidateSessions(ctx, authentication.User.ID)
	return nil
}

func (service *Service) signToken(sessionID string, expiresAt time.Time) (string, error) {
	claims := jwt.RegisteredClaims{ID: sessionID, ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(service.signingKey)
}

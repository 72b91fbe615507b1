// Package platform declares the outside boundaries that feature packages depend on.
package platform

import (
	"context"
	"time"

	"gorm.io/gorm"

	"zameel/internal/config"
	"zameel/internal/pagetoken"
)

// Dependencies is what every feature service is constructed from.
type Dependencies struct {
	Config     config.Config
	DB         *gorm.DB
	PageTokens *pagetoken.Codec
	Events     EventPublisher
	Adapters
}

// Adapters are the dependencies that an entry point chooses: real in production, fake in dev/ and test/.
type Adapters struct {
	Now  func() time.Time
	Mail MailSender
	// Google is nil when Google sign-in is not configured.
	Google GoogleVerifier
	// Push is nil in production, where notifications travel over the socket.
	Push PushSender
}

// Now is the production clock: UTC, at the microsecond precision of PostgreSQL.
func Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// MailSender sends one plain-text e-mail.
type MailSender interface {
	Send(ctx context.Context, recipient, subject, body string) error
}

// GoogleIdentity is the content of a verified Google ID token.
type GoogleIdentity struct {
	Subject string
	Email   string
	// IsAuthoritative is true when Google hosts the address, and so vouches for its current owner.
	IsAuthoritative bool
}

// GoogleVerifier verifies a Google ID token.
type GoogleVerifier interface {
	Verify(ctx context.Context, idToken string) (GoogleIdentity, error)
}

// PushSender alerts one user.
type PushSender interface {
	Send(ctx context.Context, userID, title, body string) error
}

// EventPublisher sends events to open sockets on all replicas. Call it after the commit.
// Delivery is best effort: clients refetch when they reconnect.
type EventPublisher interface {
	PublishToUsers(ctx context.Context, userIDs []string, event string, data any)
	PublishToAll(ctx context.Context, event string, data any)
	// RevalidateSessions closes each socket of the user whose session no longer exists.
	RevalidateSessions(ctx context.Context, userID string)
}

// Task is scheduled background work. The queue can lose a job, so Run finds all of its due rows
// itself. It must be safe to call twice and on two replicas at once.
type Task struct {
	Name string
	// Schedule is a cron expression.
	Schedule string
	Run      func(ctx context.Context) error
}

// Package fake holds the stand-ins for mail, push and Google that the dev entry and the tests pass in.
package fake

import (
	"context"
	"log/slog"
	"regexp"
	"slices"
	"sync"

	"zameel/internal/platform"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mailbox logs sign-in codes instead of mailing them, and keeps the latest one per address.
type Mailbox struct {
	codes sync.Map
}

// Send implements platform.MailSender.
func (mailbox *Mailbox) Send(ctx context.Context, recipient, _, body string) error {
	code := codePattern.FindString(body)
	mailbox.codes.Store(recipient, code)
	slog.InfoContext(ctx, "sign-in code", "email", recipient, "code", code)
	return nil
}

// GetCode returns the latest code for email, or an empty string.
func (mailbox *Mailbox) GetCode(email string) string {
	stored, _ := mailbox.codes.Load(email)
	code, _ := stored.(string)
	return code
}

// Push is one recorded call of PushSender.Send.
type Push struct {
	UserID string `json:"userId"`
	Title  string `json:"title"`
	Body   string `json:"body"`
}

// PushRecorder logs and records pushes.
type PushRecorder struct {
	mutex  sync.Mutex
	pushes []Push
}

// Send implements platform.PushSender.
func (recorder *PushRecorder) Send(ctx context.Context, userID, title, body string) error {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	recorder.pushes = append(recorder.pushes, Push{UserID: userID, Title: title, Body: body})
	slog.InfoContext(ctx, "push", "userId", userID, "title", title, "body", body)
	return nil
}

// ListPushes returns the pushes sent to the user, oldest first.
func (recorder *PushRecorder) ListPushes(userID string) []Push {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	return slices.DeleteFunc(append([]Push{}, recorder.pushes...), func(push Push) bool { return push.UserID != userID })
}

// Google accepts an e-mail address in place of an ID token.
type Google struct{}

// Verify implements platform.GoogleVerifier.
func (Google) Verify(_ context.Context, email string) (platform.GoogleIdentity, error) {
	return platform.GoogleIdentity{Subject: "fake:" + email, Email: email, IsAuthoritative: true}, nil
}

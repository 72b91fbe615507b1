package account_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"zameel/dev/fake"
	"zameel/internal/platform"
	"zameel/test/testserver"
)

// failingMailbox records each code, calls onSend, and then reports a failure.
type failingMailbox struct {
	fake.Mailbox
	onSend func()
}

func (mailbox *failingMailbox) Send(ctx context.Context, recipient, subject, body string) error {
	mailbox.onSend()
	return errors.Join(mailbox.Mailbox.Send(ctx, recipient, subject, body), errors.New("connection refused"))
}

func startServerWithFailingMail(t *testing.T) (*testserver.Server, *failingMailbox) {
	mailbox := &failingMailbox{onSend: func() {}}
	return testserver.New(t, func(_ map[string]string, adapters *platform.Adapters) { adapters.Mail = mailbox }), mailbox
}

func TestUnsentCodeDoesNotCountTowardsTheThrottle(t *testing.T) {
	server, _ := startServerWithFailingMail(t)

	for range 6 {
		sendCode(server, email).RequireError(http.StatusServiceUnavailable, "mail_unavailable")
	}
}

func TestUnsentCodeDoesNotSignIn(t *testing.T) {
	server, mailbox := startServerWithFailingMail(t)

	sendCode(server, email).RequireError(http.StatusServiceUnavailable, "mail_unavailable")

	verifyCode(server, email, mailbox.GetCode(email)).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestUnsentCodeWithAnAttemptCountsTowardsTheThrottle(t *testing.T) {
	server, mailbox := startServerWithFailingMail(t)
	mailbox.onSend = func() { verifyCode(server, email, "wrong-code") }

	sendCode(server, email).RequireError(http.StatusServiceUnavailable, "mail_unavailable")

	sendCode(server, email).RequireError(http.StatusTooManyRequests, "code_throttled")
}

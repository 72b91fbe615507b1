package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/mail"
	"zameel/test/smtpserver"
)

func newSender(t *testing.T, smtpURL string) *mail.Sender {
	sender, err := mail.NewSender(smtpURL, "Zameel <hello@example.org>")
	require.NoError(t, err)
	return sender
}

func TestArabicMessageArrivesIntact(t *testing.T) {
	server := smtpserver.Start(t)

	require.NoError(t, newSender(t, "smtp://"+server.Address).Send(t.Context(), "lina@example.edu", "رمز الدخول", "الرمز: 408215\n"))

	assert.Equal(t, []smtpserver.Message{
		{Sender: "hello@example.org", Recipient: "lina@example.edu", Subject: "رمز الدخول", Body: "الرمز: 408215\r\n"},
	}, server.ListMessages())
}

func TestCredentialsInTheURLAreDecodedAndSent(t *testing.T) {
	server := smtpserver.Start(t)

	require.NoError(t, newSender(t, "smtp://mailer:p%40ss@"+server.Address).Send(t.Context(), "lina@example.edu", "Subject", "Body"))

	assert.Equal(t, "mailer", server.ListMessages()[0].Username)
	assert.Equal(t, "p@ss", server.ListMessages()[0].Password)
}

func TestSmtpsNeverFallsBackToPlainText(t *testing.T) {
	server := smtpserver.Start(t)

	require.Error(t, newSender(t, "smtps://"+server.Address).Send(t.Context(), "lina@example.edu", "Subject", "Body"))

	assert.Empty(t, server.ListMessages())
}

func TestRejectionErrorHasTheStatusAndNotTheRecipient(t *testing.T) {
	server := smtpserver.Start(t)

	err := newSender(t, "smtp://"+server.Address).Send(t.Context(), smtpserver.RejectedRecipient, "Subject", "Body")

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), smtpserver.RejectedRecipient)
}

func TestInvalidURLIsRejectedWithoutItsPassword(t *testing.T) {
	for _, smtpURL := range []string{"", "127.0.0.1:587", "http://127.0.0.1", "smtp://", "smtp://mailer:hunter2@127.0.0.1:port"} {
		_, err := mail.NewSender(smtpURL, "hello@example.org")

		require.ErrorContains(t, err, "SMTP_URL", smtpURL)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestInvalidSenderAddressIsRejected(t *testing.T) {
	_, err := mail.NewSender("smtp://127.0.0.1", "Zameel")

	require.ErrorContains(t, err, "MAIL_FROM")
}

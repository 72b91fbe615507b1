package account_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/mail"
	"zameel/internal/platform"
	"zameel/test/smtpserver"
	"zameel/test/testserver"
)

func startWithSMTP(t *testing.T) (*testserver.Server, *smtpserver.Server) {
	mailServer := smtpserver.Start(t)
	sender, err := mail.NewSender("smtp://"+mailServer.Address, "hello@example.org")
	require.NoError(t, err)
	return testserver.New(t, func(_ map[string]string, adapters *platform.Adapters) { adapters.Mail = sender }), mailServer
}

func TestCodeMailedInArabicOverSMTPSignsIn(t *testing.T) {
	server, mailServer := startWithSMTP(t)

	server.NewGuest().Post("/auth/code", testserver.JSON{"email": email, "language": "ar"}).RequireSuccess()

	message := mailServer.ListMessages()[0]
	assert.Equal(t, "رمز الدخول إلى زميل", message.Subject)
	verifyCode(server, email, regexp.MustCompile(`\d{6}`).FindString(message.Body)).RequireSuccess()
}

func TestRejectedMailIsReportedAsUnavailable(t *testing.T) {
	server, _ := startWithSMTP(t)

	sendCode(server, smtpserver.RejectedRecipient).RequireError(http.StatusServiceUnavailable, "mail_unavailable")
}

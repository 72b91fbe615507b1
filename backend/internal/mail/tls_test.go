// The setting makes the fallback roots replace the system's, on every platform.
//go:debug x509usefallbackroots=1

package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"zameel/test/smtpserver"
)

// getTLSSettings trusts and returns httptest's certificate, which names 127.0.0.1 and example.com.
var getTLSSettings = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

func sendMessage(t *testing.T, smtpURL string, options ...gomail.Option) error {
	sender, err := NewSender(smtpURL, "hello@example.org")
	require.NoError(t, err)
	sender.options = append(sender.options, options...)
	return sender.Send(t.Context(), "lina@example.edu", "Subject", "Body")
}

// resolveTo connects every host name to server, so that a remote SMTP_URL stays on loopback.
func resolveTo(server *smtpserver.Server) gomail.Option {
	return gomail.WithDialContextFunc(func(ctx context.Context, network, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, network, server.Address)
	})
}

func assertEncryptedDelivery(t *testing.T, server *smtpserver.Server) {
	messages := server.ListMessages()
	require.Len(t, messages, 1)
	assert.True(t, messages[0].IsEncrypted)
	assert.Equal(t, "secret", messages[0].Password)
}

func TestRemoteHostReceivesCredentialsAndMessageAfterSTARTTLS(t *testing.T) {
	server := smtpserver.StartWithSTARTTLS(t, getTLSSettings())

	require.NoError(t, sendMessage(t, "smtp://mailer:secret@example.com", resolveTo(server)))

	assertEncryptedDelivery(t, server)
}

func TestRemoteHostWithoutSTARTTLSReceivesNothing(t *testing.T) {
	server := smtpserver.Start(t)

	require.ErrorContains(t, sendMessage(t, "smtp://example.com", resolveTo(server)), "STARTTLS")

	assert.Empty(t, server.ListMessages())
}

func TestSTARTTLSRejectsTheCertificateOfAnotherHost(t *testing.T) {
	server := smtpserver.StartWithSTARTTLS(t, getTLSSettings())

	require.ErrorContains(t, sendMessage(t, "smtp://example.org", resolveTo(server)), "certificate")

	assert.Empty(t, server.ListMessages())
}

func TestSmtpsSendsCredentialsAndMessageOverTLS(t *testing.T) {
	server := smtpserver.StartWithImplicitTLS(t, getTLSSettings())

	require.NoError(t, sendMessage(t, "smtps://mailer:secret@"+server.Address))

	assertEncryptedDelivery(t, server)
}

func TestSmtpsRejectsTheCertificateOfAnotherHost(t *testing.T) {
	server := smtpserver.StartWithImplicitTLS(t, getTLSSettings())
	_, port, err := net.SplitHostPort(server.Address)
	require.NoError(t, err)

	require.ErrorContains(t, sendMessage(t, "smtps://localhost:"+port), "certificate")

	assert.Empty(t, server.ListMessages())
}

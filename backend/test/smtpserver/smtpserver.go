// Package smtpserver runs an SMTP server on loopback, for one test.
package smtpserver

import (
	"crypto/tls"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// RejectedRecipient is the address that the server answers with status 550.
const RejectedRecipient = "rejected@example.org"

// Message is one received and decoded e-mail.
type Message struct {
	// Username and Password are empty when the client did not authenticate.
	Username, Password string
	Sender, Recipient  string
	Subject, Body      string
	IsEncrypted        bool
}

// Server keeps the messages that it receives.
type Server struct {
	// Address is host:port.
	Address string

	mutex    sync.Mutex
	messages []Message
}

// Start starts a server without TLS. Each kind of server stops when the test ends.
func Start(t testing.TB) *Server {
	return serve(t, listen(t), nil)
}

// StartWithSTARTTLS starts a server that offers STARTTLS with settings.
func StartWithSTARTTLS(t testing.TB, settings *tls.Config) *Server {
	return serve(t, listen(t), settings)
}

// StartWithImplicitTLS starts a server that accepts only TLS connections, as an smtps:// address requires.
func StartWithImplicitTLS(t testing.TB, settings *tls.Config) *Server {
	return serve(t, tls.NewListener(listen(t), settings), nil)
}

func listen(t testing.TB) net.Listener {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func serve(t testing.TB, listener net.Listener, upgradeSettings *tls.Config) *Server {
	server := &Server{Address: listener.Addr().String()}
	transport := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := connection.TLSConnectionState()
		return &session{server: server, message: Message{IsEncrypted: isEncrypted}}, nil
	}))
	transport.AllowInsecureAuth, transport.TLSConfig = true, upgradeSettings
	go func() { _ = transport.Serve(listener) }()
	t.Cleanup(func() { _ = transport.Close() })
	return server
}

// ListMessages returns the received messages, oldest first.
func (server *Server) ListMessages() []Message {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	return slices.Clone(server.messages)
}

type session struct {
	server  *Server
	message Message
}

func (*session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (session *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		session.message.Username, session.message.Password = username, password
		return nil
	}), nil
}

func (session *session) Mail(sender string, _ *smtp.MailOptions) error {
	session.message.Sender = sender
	return nil
}

func (session *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RejectedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	session.message.Recipient = recipient
	return nil
}

func (session *session) Data(reader io.Reader) error {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	session.message.Body = string(body)
	if session.message.Subject, err = new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject")); err != nil {
		return err
	}
	session.server.mutex.Lock()
	defer session.server.mutex.Unlock()
	session.server.messages = append(session.server.messages, session.message)
	return nil
}

func (*session) Reset() {}

func (*session) Logout() error { return nil }

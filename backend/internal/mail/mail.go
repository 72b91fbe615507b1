// Package mail sends e-mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	smtpTimeout    = 10 * time.Second
	submissionPort = 587
)

// Sender opens one SMTP connection per message.
type Sender struct {
	host    string
	options []gomail.Option
	from    string
}

// NewSender validates SMTP_URL and MAIL_FROM. TLS is required unless the host is loopback.
func NewSender(smtpURL, from string) (*Sender, error) {
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM is not an e-mail address: %w", err)
	}
	address, err := url.Parse(smtpURL)
	if err != nil || address.Hostname() == "" || (address.Scheme != "smtp" && address.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL is invalid, expected smtp:// or smtps:// and [user:password@]host[:port]")
	}

	options := []gomail.Option{gomail.WithTimeout(smtpTimeout), gomail.WithPort(getPort(address))}
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case address.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
	case address.Hostname() == "localhost" || net.ParseIP(address.Hostname()).IsLoopback():
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlainNoEnc
	}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	return &Sender{host: address.Hostname(), options: options, from: from}, nil
}

func getPort(address *url.URL) int {
	if port, err := strconv.Atoi(address.Port()); err == nil {
		return port
	}
	if address.Scheme == "smtps" {
		return gomail.DefaultPortSSL
	}
	return submissionPort
}

// Send delivers one plain-text message. Its errors never contain the recipient, so they can be logged.
func (sender *Sender) Send(ctx context.Context, recipient, subject, body string) error {
	message := gomail.NewMsg()
	if message.From(sender.from) != nil || message.To(recipient) != nil {
		return errors.New("the sender or recipient address is invalid")
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)

	client, err := gomail.NewClient(sender.host, sender.options...)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		return nil
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("SMTP status %d while %s", sendError.ErrorCode(), sendError.Reason)
	}
	return err
}

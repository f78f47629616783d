// Package mailer renders the server's mails in English and German and sends them by SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"sealsheet/server/internal/config"
)

const smtpTimeout = 20 * time.Second

// Message is one plain-text mail. Data must be the data type of Template.
type Message struct {
	Recipient string
	Language  string
	Template  Template
	Data      any
}

// Mailer sends each message over a connection of its own.
type Mailer struct {
	client *mail.Client
	from   string
}

// New returns a Mailer. It does not connect until a message is sent.
func New(settings config.SMTP) (*Mailer, error) {
	options := []mail.Option{mail.WithPort(settings.Port), mail.WithTimeout(smtpTimeout)}
	switch settings.TLS {
	case config.SMTPImplicitTLS:
		options = append(options, mail.WithSSL())
	case config.SMTPNoTLS:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create the SMTP client: %w", err)
	}
	return &Mailer{client: client, from: settings.From}, nil
}

// ErrRejected marks a message that cannot be delivered however often it is retried.
var ErrRejected = errors.New("message rejected")

// Send delivers message to the SMTP server. Every error other than ErrRejected is temporary.
func (m *Mailer) Send(ctx context.Context, message Message) error {
	composed, err := m.composeMessage(message)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrRejected, err)
	}
	err = m.client.DialAndSendWithContext(ctx, composed)
	// IsTemp is also false for a connection that broke mid-message, so the reply code decides.
	var sendError *mail.SendError
	if errors.As(err, &sendError) && sendError.ErrorCode() >= 500 {
		return fmt.Errorf("%w: %w", ErrRejected, err)
	}
	if err != nil {
		return fmt.Errorf("send through SMTP_HOST %s: %w", m.client.ServerAddr(), err)
	}
	return nil
}

func (m *Mailer) composeMessage(message Message) (*mail.Msg, error) {
	subject, body, err := renderMessage(message)
	if err != nil {
		return nil, err
	}
	composed := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := errors.Join(composed.From(m.from), composed.To(message.Recipient)); err != nil {
		return nil, err
	}
	composed.Subject(subject)
	composed.SetGenHeader("Auto-Submitted", "auto-generated")
	composed.SetBodyString(mail.TypeTextPlain, body)
	return composed, nil
}

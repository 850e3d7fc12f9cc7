// Package mail validates e-mail addresses and sends messages over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"witmark/server/api"
	"witmark/server/internal/apperror"
)

// phaseTimeout applies anew to each phase of an SMTP session: connecting, greeting, handshake, sending.
const phaseTimeout = 5 * time.Second

// Config names the SMTP server and the sender.
type Config struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	// Security is "starttls", "tls" or "none".
	Security string `env:"SECURITY" envDefault:"starttls"`
}

// Sender opens one SMTP connection per message, so it needs no recovery after an outage.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates config without connecting.
func NewSender(config Config) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(phaseTimeout)}
	switch config.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY=%q must be starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: config.From}, nil
}

// SendText delivers a plain text message to the SMTP server.
func (s *Sender) SendText(ctx context.Context, recipient, subject, body string) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(message.From(s.from), message.To(recipient)); err != nil {
		return fmt.Errorf("set message addresses: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)

	err := s.sendMessage(ctx, message)
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		// The text of a SendError lists the recipient, which must not be logged.
		err = fmt.Errorf("%s: SMTP status=%d", sendErr.Reason, sendErr.ErrorCode())
		if sendErr.Reason == gomail.ErrSMTPRcptTo && sendErr.ErrorCode() >= 500 {
			return &apperror.Error{Code: api.ErrorCodeInvalidRequest, Message: "email: the mail server refused this address", Cause: err}
		}
	}
	if err != nil {
		return apperror.NewUnavailable("e-mail delivery", err)
	}
	return nil
}

// sendMessage returns when ctx is done at the latest; go-mail itself observes ctx only to connect.
func (s *Sender) sendMessage(ctx context.Context, message *gomail.Msg) error {
	results := make(chan error, 1)
	go func() { results <- s.client.DialAndSendWithContext(ctx, message) }()
	select {
	case <-ctx.Done():
		return ctx.Err()
	case err := <-results:
		// Once the server has accepted the message, a failure to end the session does not matter.
		if message.IsDelivered() {
			return nil
		}
		return err
	}
}

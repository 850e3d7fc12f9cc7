// Package standin replaces the server's external services with loopback servers, so that the real
// SMTP, S3 and OpenID Connect clients run in development and in tests.
package standin

import (
	"net"

	"witmark/server/internal/clock"
)

// TokenSecret is constant, so that sessions survive a restart of the development server.
const TokenSecret = "witmark-development-token-secret"

// Services holds one running stand-in per external service, each on a free loopback port.
type Services struct {
	Mail     *MailSink
	S3       *S3Server
	Apple    *AppleIssuer
	Receipts ReceiptStore
}

// Start starts every stand-in. The caller must call Close.
func Start(clock clock.Clock) (*Services, error) {
	mailSink, err := StartMailSink()
	if err != nil {
		return nil, err
	}
	appleIssuer, err := StartAppleIssuer(clock)
	if err != nil {
		mailSink.Close()
		return nil, err
	}
	return &Services{Mail: mailSink, S3: StartS3Server(), Apple: appleIssuer}, nil
}

// Close stops every stand-in.
func (s *Services) Close() {
	s.Mail.Close()
	s.S3.Close()
	s.Apple.Close()
}

// BuildEnvironment returns every variable that app.ParseConfig needs to use the stand-ins, except
// the addresses of PostgreSQL and Redis.
func (s *Services) BuildEnvironment() map[string]string {
	smtpHost, smtpPort, _ := net.SplitHostPort(s.Mail.Addr)
	environment := map[string]string{
		"METRICS_ADDR": "127.0.0.1:0",
		"TOKEN_SECRET": TokenSecret,
		// Every local client has the same address.
		"SIGN_IN_REQUESTS_PER_IP_PER_HOUR": "100000",

		"SMTP_HOST":     smtpHost,
		"SMTP_PORT":     smtpPort,
		"SMTP_SECURITY": "none",
		"SMTP_FROM":     "Witmark <sign-in@witmark.test>",

		"APPLE_ISSUER_URL":  s.Apple.Config.IssuerURL,
		"APPLE_CLIENT_ID":   s.Apple.Config.ClientID,
		"APPLE_TEAM_ID":     s.Apple.Config.TeamID,
		"APPLE_KEY_ID":      s.Apple.Config.KeyID,
		"APPLE_PRIVATE_KEY": s.Apple.Config.PrivateKey,
	}
	SetS3Variables(environment, s.S3.Config)
	return environment
}

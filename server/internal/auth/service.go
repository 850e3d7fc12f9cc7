// Package auth signs users in by e-mail code or through Apple, and manages their sessions.
package auth

import (
	"context"
	"fmt"
	"log/slog"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/internal/apple"
	"witmark/server/internal/clock"
	"witmark/server/internal/mail"
	"witmark/server/internal/ratelimit"
)

// RateLimits bounds the sign-in requests.
type RateLimits struct {
	// RequestsPerIPPerHour counts code requests, code guesses and Apple sign-ins together.
	RequestsPerIPPerHour   int `env:"REQUESTS_PER_IP_PER_HOUR" envDefault:"200"`
	CodesPerAddressPerHour int `env:"CODES_PER_ADDRESS_PER_HOUR" envDefault:"10"`
}

// Service holds the dependencies of the sign-in and session operations.
type Service struct {
	Pool       *pgxpool.Pool
	Clock      clock.Clock
	Logger     *slog.Logger
	Tokens     *TokenIssuer
	Mail       *mail.Sender
	Apple      *apple.Client
	Limiter    *ratelimit.Limiter
	RateLimits RateLimits
}

// DeleteExpiredCredentials deletes the e-mail codes and sessions that can no longer be used.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	now := s.Clock.Now()
	if _, err := s.Pool.Exec(ctx, `DELETE FROM email_codes WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired e-mail codes: %w", err)
	}
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

func (s *Service) consumeIPRateLimit(ctx context.Context, clientIP string) error {
	subject := clientIP
	// One IPv6 subscriber controls a whole /64 network.
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		subject = netip.PrefixFrom(address, 64).Masked().String()
	}
	rule := ratelimit.Rule{Name: "sign_in_per_ip", Count: s.RateLimits.RequestsPerIPPerHour, Period: time.Hour}
	return s.Limiter.Consume(ctx, rule, subject)
}

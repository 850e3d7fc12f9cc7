package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/calendar"
	"witmark/server/internal/mail"
	"witmark/server/internal/ratelimit"
)

const (
	emailCodeLifetime = 10 * time.Minute
	maxGuessCount     = 5

	emailCodeSubject = "%s is your Witmark code"
	emailCodeBody    = `Your Witmark sign-in code is:

%s

It works once, within %.0f minutes. If you didn't ask for it, you can ignore this e-mail.
`
)

var errEmailCodeExpired = apperror.New(api.ErrorCodeEmailCodeExpired, "code: no valid code exists for this address")

// SendEmailCode sends a new code to rawEmail, which replaces any earlier one. It never reads the
// users table, so neither its result nor its duration discloses whether an account exists.
func (s *Service) SendEmailCode(ctx context.Context, clientIP, rawEmail string) error {
	email, err := mail.NormalizeAddress(rawEmail)
	if err != nil {
		return err
	}
	if err := s.consumeIPRateLimit(ctx, clientIP); err != nil {
		return err
	}
	rule := ratelimit.Rule{Name: "codes_per_address", Count: s.RateLimits.CodesPerAddressPerHour, Period: time.Hour}
	if err := s.Limiter.Consume(ctx, rule, email); err != nil {
		return err
	}
	code, err := generateEmailCode()
	if err != nil {
		return err
	}
	// Sending comes first, so that a failed delivery leaves the earlier code valid.
	body := fmt.Sprintf(emailCodeBody, code, emailCodeLifetime.Minutes())
	if err := s.Mail.SendText(ctx, email, fmt.Sprintf(emailCodeSubject, code), body); err != nil {
		return err
	}
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO email_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, guess_count = 0`,
		email, s.Tokens.hashEmailCode(email, code), s.Clock.Now().Add(emailCodeLifetime))
	if err != nil {
		return fmt.Errorf("store e-mail code: %w", err)
	}
	return nil
}

// VerifyEmailCode consumes a code and starts a session. The first sign-in creates the account.
func (s *Service) VerifyEmailCode(ctx context.Context, clientIP string, request api.EmailVerifyRequest) (api.TokenPair, error) {
	email, err := mail.NormalizeAddress(request.Email)
	if err != nil {
		return api.TokenPair{}, err
	}
	if err := calendar.ValidateOptionalZone(request.Timezone); err != nil {
		return api.TokenPair{}, err
	}
	if err := s.consumeIPRateLimit(ctx, clientIP); err != nil {
		return api.TokenPair{}, err
	}
	codeHash := s.Tokens.hashEmailCode(email, request.Code)
	if err := s.checkGuess(ctx, email, codeHash); err != nil {
		return api.TokenPair{}, err
	}
	var tokens api.TokenPair
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// The user is locked before the code, as in account deletion; the opposite order deadlocks.
		userID, err := s.findOrCreateUser(ctx, tx, &email, request.Timezone)
		if err != nil {
			return err
		}
		if err := consumeEmailCode(ctx, tx, email, codeHash); err != nil {
			return err
		}
		tokens, err = s.createSession(ctx, tx, userID)
		return err
	})
	return tokens, err
}

// checkGuess counts the guess before comparing it, so concurrent guesses cannot exceed maxGuessCount.
func (s *Service) checkGuess(ctx context.Context, email string, guessHash []byte) error {
	var codeHash []byte
	err := s.Pool.QueryRow(ctx, `
		UPDATE email_codes SET guess_count = guess_count + 1
		WHERE email = $1 AND expires_at > $2 AND guess_count < $3
		RETURNING code_hash`, email, s.Clock.Now(), maxGuessCount).Scan(&codeHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return errEmailCodeExpired
	}
	if err != nil {
		return fmt.Errorf("count guess of e-mail code: %w", err)
	}
	if !hmac.Equal(codeHash, guessHash) {
		return apperror.New(api.ErrorCodeEmailCodeInvalid, "code: does not match the latest code")
	}
	return nil
}

func consumeEmailCode(ctx context.Context, tx pgx.Tx, email string, codeHash []byte) error {
	result, err := tx.Exec(ctx, `DELETE FROM email_codes WHERE email = $1 AND code_hash = $2`, email, codeHash)
	if err != nil {
		return fmt.Errorf("delete e-mail code: %w", err)
	}
	if result.RowsAffected() == 0 {
		return errEmailCodeExpired
	}
	return nil
}

func generateEmailCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate e-mail code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

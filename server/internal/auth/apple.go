package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/apple"
	"witmark/server/internal/calendar"
)

// AppleRevocationJobName is the job that calls RevokeAppleTokens.
const AppleRevocationJobName = "revoke_apple_tokens"

// SignInWithApple verifies Apple's identity token and starts a session.
func (s *Service) SignInWithApple(ctx context.Context, clientIP string, request api.AppleSignInRequest) (api.TokenPair, error) {
	if err := calendar.ValidateOptionalZone(request.Timezone); err != nil {
		return api.TokenPair{}, err
	}
	// The limit precedes verification, because each unknown key id causes a request to Apple.
	if err := s.consumeIPRateLimit(ctx, clientIP); err != nil {
		return api.TokenPair{}, err
	}
	identity, err := s.Apple.VerifyIdentityToken(ctx, request.IdentityToken, request.Nonce)
	if err != nil {
		return api.TokenPair{}, err
	}
	appleRefreshToken := s.exchangeAuthorizationCode(ctx, request.AuthorizationCode)

	var tokens api.TokenPair
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		userID, err := s.findOrCreateAppleUser(ctx, tx, identity, request.Timezone)
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO apple_identities (subject, user_id, refresh_token) VALUES ($1, $2, $3)
			ON CONFLICT (subject) DO UPDATE SET refresh_token = coalesce($3, apple_identities.refresh_token)`,
			identity.Subject, userID, appleRefreshToken)
		if err != nil {
			return fmt.Errorf("upsert Apple identity of user_id=%s: %w", userID, err)
		}
		tokens, err = s.createSession(ctx, tx, userID)
		return err
	})
	return tokens, err
}

// exchangeAuthorizationCode returns nil on failure: only a later revocation needs Apple's token.
func (s *Service) exchangeAuthorizationCode(ctx context.Context, code *string) *string {
	if code == nil || *code == "" {
		return nil
	}
	refreshToken, err := s.Apple.ExchangeCode(ctx, *code)
	if err != nil {
		s.Logger.WarnContext(ctx, "signing in without a revocable Apple token", "error", err)
		return nil
	}
	return &refreshToken
}

// findOrCreateAppleUser finds the account by subject. Only an unknown subject is matched by its
// verified e-mail address.
func (s *Service) findOrCreateAppleUser(ctx context.Context, tx pgx.Tx, identity apple.Identity, timezone *string) (uuid.UUID, error) {
	// A new subject has no row to lock, and concurrent first sign-ins must create one account.
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, identity.Subject); err != nil {
		return uuid.Nil, fmt.Errorf("lock Apple subject: %w", err)
	}
	var userID uuid.UUID
	err := tx.QueryRow(ctx, `
		UPDATE users SET timezone = coalesce($2, timezone)
		WHERE id = (SELECT user_id FROM apple_identities WHERE subject = $1)
		RETURNING id`, identity.Subject, timezone).Scan(&userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return s.findOrCreateUser(ctx, tx, identity.VerifiedEmail, timezone)
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("find user by Apple subject: %w", err)
	}
	return userID, nil
}

// ScheduleAppleRevocations records the Apple tokens of userID for RevokeAppleTokens. It belongs in
// the transaction that deletes the user.
func ScheduleAppleRevocations(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO apple_revocations (refresh_token)
		SELECT refresh_token FROM apple_identities WHERE user_id = $1 AND refresh_token IS NOT NULL
		ON CONFLICT DO NOTHING`, userID)
	if err != nil {
		return fmt.Errorf("schedule Apple revocations of user_id=%s: %w", userID, err)
	}
	return nil
}

// RevokeAppleTokens revokes the tokens of deleted accounts. A token that fails stays scheduled.
func (s *Service) RevokeAppleTokens(ctx context.Context) error {
	rows, _ := s.Pool.Query(ctx, `SELECT refresh_token FROM apple_revocations`)
	refreshTokens, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return fmt.Errorf("list Apple revocations: %w", err)
	}
	var errs []error
	for _, refreshToken := range refreshTokens {
		errs = append(errs, s.revokeAppleToken(ctx, refreshToken))
	}
	return errors.Join(errs...)
}

func (s *Service) revokeAppleToken(ctx context.Context, refreshToken string) error {
	if err := s.Apple.RevokeToken(ctx, refreshToken); err != nil {
		return err
	}
	if _, err := s.Pool.Exec(ctx, `DELETE FROM apple_revocations WHERE refresh_token = $1`, refreshToken); err != nil {
		return fmt.Errorf("delete Apple revocation: %w", err)
	}
	return nil
}

package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/postgres"
)

// RefreshSession exchanges refreshToken for a new pair.
//
// The token stays valid until one of its successors is used, so a client can retry after a lost
// response. Using a successor also invalidates the others, so a copied token cannot fork a session.
// No rate limit applies: signed-in users must not depend on Redis.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (api.TokenPair, error) {
	claims, err := s.Tokens.verifyRefreshToken(refreshToken)
	if err != nil {
		return api.TokenPair{}, err
	}
	var userID uuid.UUID
	err = s.Pool.QueryRow(ctx, `
		UPDATE sessions SET last_used_token_id = $2, expires_at = $4
		WHERE id = $1 AND last_used_token_id IN ($2, $3)
		RETURNING user_id`,
		claims.SessionID, claims.TokenID, claims.PredecessorID, s.Clock.Now().Add(refreshTokenLifetime)).Scan(&userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.TokenPair{}, s.explainMissingSession(ctx, claims)
	}
	if err != nil {
		return api.TokenPair{}, fmt.Errorf("rotate token of session_id=%s: %w", claims.SessionID, err)
	}
	return s.Tokens.issueTokenPair(userID, claims.SessionID, claims.TokenID)
}

// explainMissingSession distinguishes a deleted account, whose data the app erases, from a revoked token.
func (s *Service) explainMissingSession(ctx context.Context, claims refreshClaims) error {
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return fmt.Errorf("parse subject of refresh token: %w", err)
	}
	err = postgres.RequireUser(ctx, s.Pool, userID)
	if errors.Is(err, apperror.ErrUnknownUser) {
		return apperror.New(api.ErrorCodeAccountDeleted, "the account of the refresh token was deleted")
	}
	if err != nil {
		return err
	}
	return apperror.New(api.ErrorCodeUnauthorized, "the refresh token was revoked or replaced")
}

// RevokeSession invalidates every refresh token of the session of refreshToken.
func (s *Service) RevokeSession(ctx context.Context, refreshToken string) error {
	claims, err := s.Tokens.verifyRefreshToken(refreshToken)
	if err != nil {
		return nil //nolint:nilerr // An invalid token needs no revocation (RFC 7009, section 2.2).
	}
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, claims.SessionID); err != nil {
		return fmt.Errorf("delete session_id=%s: %w", claims.SessionID, err)
	}
	return nil
}

func (s *Service) createSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (api.TokenPair, error) {
	now := s.Clock.Now()
	// The first refresh token has no predecessor; the nil UUID represents that.
	sessionID, predecessorID := uuid.New(), uuid.Nil
	_, err := tx.Exec(ctx, `
		INSERT INTO sessions (id, user_id, last_used_token_id, created_at, expires_at) VALUES ($1, $2, $3, $4, $5)`,
		sessionID, userID, predecessorID, now, now.Add(refreshTokenLifetime))
	if err != nil {
		return api.TokenPair{}, fmt.Errorf("insert session for user_id=%s: %w", userID, err)
	}
	return s.Tokens.issueTokenPair(userID, sessionID, predecessorID)
}

// findOrCreateUser returns the account of email. A nil email always creates an account.
func (s *Service) findOrCreateUser(ctx context.Context, tx pgx.Tx, email, timezone *string) (uuid.UUID, error) {
	var userID uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO users (email, timezone, created_at) VALUES ($1, coalesce($2, 'UTC'), $3)
		ON CONFLICT (email) DO UPDATE SET timezone = coalesce($2, users.timezone)
		RETURNING id`, email, timezone, s.Clock.Now()).Scan(&userID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("upsert user: %w", err)
	}
	return userID, nil
}

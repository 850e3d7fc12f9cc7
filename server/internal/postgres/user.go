package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/internal/apperror"
)

// RequireUser returns apperror.ErrUnknownUser if the account of userID was deleted.
func RequireUser(ctx context.Context, database Querier, userID uuid.UUID) error {
	return selectUser(ctx, database, `SELECT FROM users WHERE id = $1`, userID)
}

// LockUser is RequireUser, and also serializes tx with other transactions that lock the same user.
func LockUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	return selectUser(ctx, tx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID)
}

func selectUser(ctx context.Context, database Querier, query string, userID uuid.UUID) error {
	result, err := database.Exec(ctx, query, userID)
	if err != nil {
		return fmt.Errorf("select user_id=%s: %w", userID, err)
	}
	if result.RowsAffected() == 0 {
		return apperror.ErrUnknownUser
	}
	return nil
}

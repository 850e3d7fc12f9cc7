package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/internal/auth"
	"witmark/server/internal/dataexport"
	"witmark/server/internal/guild"
	"witmark/server/internal/objectstore"
	"witmark/server/internal/photo"
	"witmark/server/internal/postgres"
)

// DeleteUser deletes every row of userID in one transaction. The transaction also schedules the
// deletion of the user's files and the revocation of their Apple tokens, so it needs only PostgreSQL.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	var guildIDs []uuid.UUID
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		if err := postgres.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.scheduleExternalCleanup(ctx, tx, userID); err != nil {
			return err
		}
		if guildIDs, err = guild.LeaveAllGuilds(ctx, tx, userID); err != nil {
			return err
		}
		return deleteRows(ctx, tx, userID)
	})
	if err != nil {
		return err
	}
	s.Notifier.NotifyGuildChange(guildIDs...)
	s.Jobs.TryEnqueue(ctx, objectstore.DeletionJobName, auth.AppleRevocationJobName)
	return nil
}

func (s *Service) scheduleExternalCleanup(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	now := s.Clock.Now()
	if err := photo.ReplacePhotoID(ctx, tx, userID, nil, now); err != nil {
		return err
	}
	if err := dataexport.DeleteExport(ctx, tx, userID, now); err != nil {
		return err
	}
	return auth.ScheduleAppleRevocations(ctx, tx, userID)
}

// deleteRows relies on cascading foreign keys. Only email_codes has none: a code precedes its account.
func deleteRows(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING email)
		DELETE FROM email_codes WHERE email = (SELECT email FROM deleted_user)`, userID)
	if err != nil {
		return fmt.Errorf("delete user_id=%s: %w", userID, err)
	}
	return nil
}

package objectstore

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"witmark/server/internal/postgres"
)

// DeletionJobName is the job that calls DeleteDueObjects.
const DeletionJobName = "delete_objects"

// ScheduleDeletion records that key must be deleted at dueAt, replacing any earlier record.
func ScheduleDeletion(ctx context.Context, database postgres.Querier, key string, dueAt time.Time) error {
	_, err := database.Exec(ctx, `
		INSERT INTO object_deletions (object_key, due_at) VALUES ($1, $2)
		ON CONFLICT (object_key) DO UPDATE SET due_at = $2`, key, dueAt)
	if err != nil {
		return fmt.Errorf("schedule deletion of object_key=%s: %w", key, err)
	}
	return nil
}

// UnscheduleDeletion removes the record of ScheduleDeletion.
func UnscheduleDeletion(ctx context.Context, database postgres.Querier, key string) error {
	if _, err := database.Exec(ctx, `DELETE FROM object_deletions WHERE object_key = $1`, key); err != nil {
		return fmt.Errorf("unschedule deletion of object_key=%s: %w", key, err)
	}
	return nil
}

// DeleteDueObjects deletes every object whose deletion is due at now.
func (s *Store) DeleteDueObjects(ctx context.Context, database postgres.Querier, now time.Time) error {
	rows, _ := database.Query(ctx, `SELECT object_key FROM object_deletions WHERE due_at <= $1`, now)
	keys, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return fmt.Errorf("list due object deletions: %w", err)
	}
	for _, key := range keys {
		if err := s.DeleteObject(ctx, key); err != nil {
			return err
		}
		if err := UnscheduleDeletion(ctx, database, key); err != nil {
			return err
		}
	}
	return nil
}

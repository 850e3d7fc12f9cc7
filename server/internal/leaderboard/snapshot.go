package leaderboard

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/internal/calendar"
)

const (
	// SnapshotJobName is the job that runs Service.RecordSnapshots.
	SnapshotJobName = "record_rank_snapshots"
	// snapshotBatchSize is small because a batch's guilds cannot be joined or left until it commits.
	snapshotBatchSize = 20
)

// RecordSnapshots stores the current ranks of each guild that has no snapshot for today's UTC date.
// Concurrent runs divide the guilds between them, and a repeated run changes nothing.
func (s *Service) RecordSnapshots(ctx context.Context) error {
	today := calendar.ToLocalDate(s.Clock.Now(), time.UTC)
	for {
		var guildIDs []uuid.UUID
		err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
			if guildIDs, err = claimGuilds(ctx, tx, today); err != nil {
				return err
			}
			return storeRanks(ctx, tx, guildIDs)
		})
		if err != nil {
			return fmt.Errorf("record rank snapshots for date=%s: %w", today.Format(time.DateOnly), err)
		}
		if len(guildIDs) == 0 {
			return nil
		}
	}
}

// claimGuilds leaves a guild that another transaction has locked to a later batch or run.
func claimGuilds(ctx context.Context, tx pgx.Tx, today time.Time) ([]uuid.UUID, error) {
	rows, _ := tx.Query(ctx, `
		UPDATE guilds SET snapshot_date = $1
		WHERE id = ANY(ARRAY(
			SELECT id FROM guilds WHERE snapshot_date < $1 ORDER BY snapshot_date LIMIT $2 FOR UPDATE SKIP LOCKED))
		RETURNING id`, today, snapshotBatchSize)
	return pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
}

func storeRanks(ctx context.Context, tx pgx.Tx, guildIDs []uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO rank_snapshots (guild_id, user_id, rank_by_category)
		SELECT guild_id, user_id, jsonb_object_agg(category, rank) FROM guild_ranks
		WHERE guild_id = ANY($1) GROUP BY guild_id, user_id
		ON CONFLICT (guild_id, user_id) DO UPDATE SET rank_by_category = excluded.rank_by_category`, guildIDs)
	return err
}

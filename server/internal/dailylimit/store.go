package dailylimit

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/internal/calendar"
	"witmark/server/internal/postgres"
)

// QueueRead reads the usage of every date that since, or a later instant, has in any time zone.
func QueueRead(batch *pgx.Batch, userID uuid.UUID, since time.Time, target *Usage) {
	batch.Queue(`
		SELECT local_date, new_count, backdated_count FROM daily_usage WHERE user_id = $1 AND local_date >= $2`,
		userID, calendar.ToLocalDate(since, time.UTC).AddDate(0, 0, -1),
	).Query(postgres.CollectInto(&target.days))
}

// QueueSave stores days. The transaction must hold the lock of player.QueueLock.
func QueueSave(batch *pgx.Batch, userID uuid.UUID, days []Day) {
	for _, day := range days {
		batch.Queue(`
			INSERT INTO daily_usage (user_id, local_date, new_count, backdated_count) VALUES ($1, $2, $3, $4)
			ON CONFLICT (user_id, local_date) DO UPDATE SET new_count = $3, backdated_count = $4`,
			userID, day.Date, day.NewCount, day.BackdatedCount)
	}
}

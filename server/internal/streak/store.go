package streak

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/internal/calendar"
	"witmark/server/internal/postgres"
)

// A local date is at most 1 day before the UTC date, and continues a streak that ended at most 2
// days before it.
const readMarginDays = 3

// QueueRead reads, in ascending order, every day that can affect an attempt at since or later.
func QueueRead(batch *pgx.Batch, userID uuid.UUID, since time.Time, target *[]Day) {
	batch.Queue(`
		SELECT local_date, min_utc_offset_seconds, max_utc_offset_seconds, streak_days
		FROM completed_dates WHERE user_id = $1 AND local_date >= $2 ORDER BY local_date`,
		userID, calendar.ToLocalDate(since, time.UTC).AddDate(0, 0, -readMarginDays),
	).Query(postgres.CollectInto(target))
}

// QueueSave stores days. The transaction must hold the lock of player.QueueLock.
func QueueSave(batch *pgx.Batch, userID uuid.UUID, days []Day) {
	for _, day := range days {
		batch.Queue(`
			INSERT INTO completed_dates (user_id, local_date, min_utc_offset_seconds, max_utc_offset_seconds, streak_days)
			VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (user_id, local_date) DO UPDATE
			SET min_utc_offset_seconds = $3, max_utc_offset_seconds = $4, streak_days = $5`,
			userID, day.Date, day.MinUTCOffsetSeconds, day.MaxUTCOffsetSeconds, day.StreakDays)
	}
}

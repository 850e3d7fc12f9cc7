package streak

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/runtime/types"

	"witmark/server/api"
	"witmark/server/internal/clock"
	"witmark/server/internal/player"
	"witmark/server/internal/postgres"
)

const calendarDayCount = 12 * 7

// Service reports streaks.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// GetStreak returns the user's streak and the completed dates of the last 12 weeks.
func (s *Service) GetStreak(ctx context.Context, userID uuid.UUID) (api.Streak, error) {
	now := s.Clock.Now()
	var user player.Player
	var days []Day
	var longestDays int
	batch := &pgx.Batch{}
	player.QueueRead(batch, userID, &user)
	QueueRead(batch, userID, now.AddDate(0, 0, -calendarDayCount), &days)
	batch.Queue(`SELECT streak_days FROM completed_dates WHERE user_id = $1 ORDER BY streak_days DESC LIMIT 1`, userID).
		QueryRow(postgres.ScanIfPresent(&longestDays))
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return api.Streak{}, fmt.Errorf("read streak of user_id=%s: %w", userID, err)
	}
	return buildStreak(days, newDay(now, user.Zone), longestDays), nil
}

func buildStreak(days []Day, today Day, longestDays int) api.Streak {
	streak := api.Streak{
		CurrentDays:    countCurrentDays(days, today),
		LongestDays:    longestDays,
		Today:          types.Date{Time: today.Date},
		CompletedDates: []types.Date{},
	}
	dateBeforeCalendar := today.Date.AddDate(0, 0, -calendarDayCount)
	for _, day := range days {
		if day.Date.After(dateBeforeCalendar) {
			streak.CompletedDates = append(streak.CompletedDates, types.Date{Time: day.Date})
		}
		if day.Date.Equal(today.Date) {
			streak.IsTodayComplete = true
		}
	}
	return streak
}

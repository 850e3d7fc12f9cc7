package app

import (
	"math/rand/v2"

	"witmark/server/internal/attempt"
	"witmark/server/internal/feed"
	"witmark/server/internal/httpapi"
	"witmark/server/internal/progress"
	"witmark/server/internal/rating"
	"witmark/server/internal/report"
	"witmark/server/internal/review"
	"witmark/server/internal/streak"
)

func (a *App) newPlayHandlers() httpapi.PlayHandlers {
	return httpapi.PlayHandlers{
		Feed:     &feed.Service{Pool: a.Pool, Clock: a.Clock, GenerateSeed: rand.Uint64},
		Attempts: &attempt.Service{Pool: a.Pool, Clock: a.Clock, OnRatingChange: a.Guilds.Notifier.NotifyRatingChange},
		Reviews:  &review.Service{Pool: a.Pool},
		Ratings:  &rating.Service{Pool: a.Pool},
		Progress: &progress.Service{Pool: a.Pool},
		Streaks:  &streak.Service{Pool: a.Pool, Clock: a.Clock},
		Reports:  &report.Service{Pool: a.Pool, Clock: a.Clock},
	}
}

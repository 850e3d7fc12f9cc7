package httpapi

import (
	"witmark/server/internal/attempt"
	"witmark/server/internal/feed"
	"witmark/server/internal/progress"
	"witmark/server/internal/rating"
	"witmark/server/internal/report"
	"witmark/server/internal/review"
	"witmark/server/internal/streak"
)

// PlayHandlers implements the operations tagged "play" and "ratings".
type PlayHandlers struct {
	Feed     *feed.Service
	Attempts *attempt.Service
	Reviews  *review.Service
	Ratings  *rating.Service
	Progress *progress.Service
	Streaks  *streak.Service
	Reports  *report.Service
}

// Package review stores each user's FSRS schedule and replaces an attempt's default grade.
package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/fsrs"
	"witmark/server/internal/player"
	"witmark/server/internal/postgres"
)

// Service replaces grades.
type Service struct {
	Pool *pgxpool.Pool
}

// ReplaceGrade recomputes the schedule from the state before the user's latest attempt on the
// question, so any number of calls count as one review.
func (s *Service) ReplaceGrade(ctx context.Context, userID uuid.UUID, questionID string, request api.GradeRequest) (api.ReviewCard, error) {
	var latest Review
	var card fsrs.Card
	err := postgres.ReadThenWrite(ctx, s.Pool,
		func(reads *pgx.Batch) {
			player.QueueLock(reads, userID, &player.Player{})
			queueReadLatest(reads, userID, questionID, &latest)
		},
		func(writes *pgx.Batch) error {
			if latest.RatedAt.IsZero() {
				return apperror.New(api.ErrorCodeNotFound, "the user has no attempt on questionId=%q", questionID)
			}
			if request.AttemptClientID != nil && *request.AttemptClientID != latest.AttemptClientID {
				return apperror.New(api.ErrorCodeStaleGrade, "attemptClientId=%s is not the latest attempt", request.AttemptClientID)
			}
			card = queueSaveCard(writes, updateCardSQL, latest, request.Grade)
			return nil
		})
	if err != nil {
		return api.ReviewCard{}, fmt.Errorf("replace grade of question_id=%q: %w", questionID, err)
	}
	return api.ReviewCard{
		Due:        card.Due,
		Stability:  card.Stability,
		Difficulty: card.Difficulty,
		Reps:       card.Reps,
		Lapses:     card.Lapses,
		State:      api.ReviewState(card.State),
		LastReview: card.LastReview,
	}, nil
}

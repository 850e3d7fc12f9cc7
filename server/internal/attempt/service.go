// Package attempt opens cards and rates answers. Each request is one transaction that locks the
// user, reads everything it needs, decides in Go, and writes.
package attempt

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/calendar"
	"witmark/server/internal/clock"
	"witmark/server/internal/postgres"
)

// Service opens cards and rates answers.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	// OnRatingChange is called once after each attempt commits. It runs on the request's goroutine,
	// so it must leave any I/O to another one.
	OnRatingChange func(userID uuid.UUID, category api.Category)
}

// OpenCard opens an issued card. Only the first open of a new card changes anything.
func (s *Service) OpenCard(ctx context.Context, userID uuid.UUID, questionID string, request api.OpenRequest) (api.OpenResult, error) {
	card := cardState{userID: userID, questionID: questionID}
	claim := timeClaim{instant: request.OpenedAt, zoneName: request.Timezone}
	err := postgres.ReadThenWrite(ctx, s.Pool,
		func(reads *pgx.Batch) { card.queueReads(reads, claim.limitTo(s.Clock.Now())) },
		func(writes *pgx.Batch) error {
			action, err := card.resolveAction(claim, s.Clock.Now())
			if err != nil {
				return err
			}
			return card.queueOpen(writes, action)
		})
	if err != nil {
		return api.OpenResult{}, fmt.Errorf("open question_id=%q: %w", questionID, err)
	}
	now := s.Clock.Now()
	return api.OpenResult{
		NewRemainingCount: card.usage.CountRemaining(card.player, now),
		ResetsAt:          calendar.FindNextReset(now, card.player.Zone),
	}, nil
}

// CreateAttempt rates an answer and applies its default grade. A repeated request.ClientID returns
// the original result.
func (s *Service) CreateAttempt(ctx context.Context, userID uuid.UUID, request api.AttemptRequest) (api.AttemptResult, error) {
	submission := newSubmission(userID, request)
	err := postgres.ReadThenWrite(ctx, s.Pool,
		func(reads *pgx.Batch) { submission.queueReads(reads, s.Clock.Now()) },
		// The clock is read again under the user's lock, so that rating times follow commit order.
		func(writes *pgx.Batch) error { return submission.queueWrites(writes, s.Clock.Now()) })
	if err == nil {
		s.OnRatingChange(userID, submission.outcome.category)
		return submission.outcome.toResult(), nil
	}
	original, err := s.findOriginalOutcome(ctx, userID, request, err)
	if err != nil {
		return api.AttemptResult{}, fmt.Errorf("create attempt for question_id=%q: %w", request.QuestionID, err)
	}
	return original.toResult(), nil
}

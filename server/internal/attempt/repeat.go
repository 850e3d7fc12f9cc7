package attempt

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/postgres"
)

// findOriginalOutcome returns the stored outcome if request failed with failure because it repeats
// a client id, and otherwise failure. A repeat always fails, by a rule or on the unique client id,
// so a new attempt does not pay for this query.
func (s *Service) findOriginalOutcome(ctx context.Context, userID uuid.UUID, request api.AttemptRequest, failure error) (outcome, error) {
	_, isRefusal := errors.AsType[*apperror.Error](failure)
	if !isRefusal && !postgres.IsUniqueViolation(failure, "attempts_user_id_client_id_key") {
		return outcome{}, failure
	}
	var stored outcome
	err := s.Pool.QueryRow(ctx, `
		SELECT question_id, category, correct, correct_index, is_review, delta, rating_after, interval_days,
			(SELECT explanation FROM questions WHERE questions.id = question_id)
		FROM attempts WHERE user_id = $1 AND client_id = $2`,
		userID, request.ClientID,
	).Scan(&stored.questionID, &stored.category, &stored.isCorrect, &stored.correctIndex,
		&stored.isReview, &stored.delta, &stored.ratingAfter, &stored.intervals, &stored.explanation)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return outcome{}, failure
	case err == nil && stored.questionID != request.QuestionID:
		// The other question's result would acknowledge an answer that was never rated.
		return outcome{}, apperror.NewInvalidField("clientId", "%s belongs to an attempt on questionId=%q", request.ClientID, stored.questionID)
	default:
		return stored, err
	}
}

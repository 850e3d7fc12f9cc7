package rating

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/player"
	"witmark/server/internal/postgres"
)

const recentAttemptCount = 20

// GetHistory returns the category's rating graph and its last 20 attempts. It reads at most 120
// attempts, however long the history is.
func (s *Service) GetHistory(ctx context.Context, userID uuid.UUID, category api.Category) (api.RatingHistory, error) {
	var history api.RatingHistory
	batch := &pgx.Batch{}
	player.QueueExistenceCheck(batch, userID)
	queueReadPoints(batch, userID, category, &history.Points)
	queueReadRecentAttempts(batch, userID, category, &history.RecentAttempts)
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return api.RatingHistory{}, fmt.Errorf("read history of category=%s: %w", category, err)
	}
	return history, nil
}

// queueReadPoints reads attempts at 100 evenly spaced numbers, from the first to the latest.
// LIMIT 1 keeps each an index probe; as a join, PostgreSQL reads the whole history.
func queueReadPoints(batch *pgx.Batch, userID uuid.UUID, category api.Category, target *[]api.RatingPoint) {
	batch.Queue(`
		SELECT attempt_number, rating_after, first_attempt_rating_after, rated_at
		FROM (
			SELECT DISTINCT 1 + point_index * (answered - 1) / 99 AS sampled_number
			FROM category_ratings, generate_series(0, 99) AS point_index
			WHERE user_id = $1 AND category = $2
		) AS sample, LATERAL (
			SELECT * FROM attempts WHERE user_id = $1 AND category = $2 AND attempt_number = sampled_number LIMIT 1
		) AS attempt
		ORDER BY attempt_number`,
		userID, category,
	).Query(postgres.CollectWith(target, scanPoint))
}

func scanPoint(row pgx.CollectableRow) (api.RatingPoint, error) {
	var point api.RatingPoint
	err := row.Scan(&point.AttemptNumber, &point.Rating, &point.FirstAttemptRating, &point.At)
	return point, err
}

func queueReadRecentAttempts(batch *pgx.Batch, userID uuid.UUID, category api.Category, target *[]api.PastAttempt) {
	batch.Queue(`
		SELECT attempt.client_id, attempt.question_id, question.topic, question.art_key, question.stem, question.options,
			question.correct_index, question.explanation, attempt.correct, attempt.is_review, attempt.delta,
			attempt.rating_after, attempt.answered_at, attempt.chosen_index, attempt.revision = question.revision
		FROM attempts AS attempt
		JOIN questions AS question ON question.id = attempt.question_id
		WHERE attempt.user_id = $1 AND attempt.category = $2 AND attempt.attempt_number >
			(SELECT answered - $3 FROM category_ratings WHERE user_id = $1 AND category = $2)
		ORDER BY attempt.attempt_number DESC`,
		userID, category, recentAttemptCount,
	).Query(postgres.CollectWith(target, scanPastAttempt))
}

func scanPastAttempt(row pgx.CollectableRow) (api.PastAttempt, error) {
	var past api.PastAttempt
	var chosenIndex int
	var hasSameOptions bool
	err := row.Scan(&past.ClientID, &past.QuestionID, &past.Topic, &past.ArtKey, &past.Stem, &past.Options,
		&past.CorrectIndex, &past.Explanation, &past.Correct, &past.IsReview, &past.Delta,
		&past.RatingAfter, &past.AnsweredAt, &chosenIndex, &hasSameOptions)
	if hasSameOptions {
		past.ChosenIndex.Set(chosenIndex)
	} else {
		past.ChosenIndex.SetNull()
	}
	return past, err
}

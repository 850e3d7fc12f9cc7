// Package progress tells a user whether studying worked, from first attempts only: a review
// measures memory of one question, not knowledge of the category.
package progress

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/player"
	"witmark/server/internal/postgres"
)

// latestFirstAttemptsSQL ends a query on attempts. The limit bounds the cost for a long history,
// and keeps the figures about the user's recent knowledge.
const latestFirstAttemptsSQL = `user_id = $1 AND category = $2 AND NOT is_review
	ORDER BY local_date DESC, attempt_number DESC LIMIT 100`

// Service reports progress.
type Service struct {
	Pool *pgxpool.Pool
}

// GetReport compares the latest first attempts before the local date since with the latest ones on
// or after it.
func (s *Service) GetReport(ctx context.Context, userID uuid.UUID, category api.Category, since time.Time) (api.ProgressReport, error) {
	var before, after []firstAttempt
	batch := &pgx.Batch{}
	player.QueueExistenceCheck(batch, userID)
	batch.Queue(`SELECT question_rating, correct FROM attempts WHERE local_date < $3 AND `+latestFirstAttemptsSQL, userID, category, since).
		Query(postgres.CollectInto(&before))
	batch.Queue(`SELECT question_rating, correct FROM attempts WHERE local_date >= $3 AND `+latestFirstAttemptsSQL, userID, category, since).
		Query(postgres.CollectInto(&after))
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return api.ProgressReport{}, fmt.Errorf("read first attempts of category=%s: %w", category, err)
	}
	return comparePeriods(before, after), nil
}

// ListTopicAccuracy returns the accuracy of the latest first attempts per topic, weakest first.
func (s *Service) ListTopicAccuracy(ctx context.Context, userID uuid.UUID, category api.Category) (api.TopicAccuracyList, error) {
	var list api.TopicAccuracyList
	batch := &pgx.Batch{}
	player.QueueExistenceCheck(batch, userID)
	batch.Queue(`
		SELECT topic, min(art_key) AS art_key, count(*) AS answered, count(*) FILTER (WHERE attempt.correct) AS correct
		FROM (SELECT question_id, correct FROM attempts WHERE `+latestFirstAttemptsSQL+`) AS attempt
		JOIN questions ON questions.id = question_id
		GROUP BY topic
		ORDER BY avg(attempt.correct::integer), answered DESC, topic`,
		userID, category,
	).Query(postgres.CollectWith(&list.Topics, pgx.RowToStructByName[api.TopicAccuracy]))
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return api.TopicAccuracyList{}, fmt.Errorf("read topic accuracy of category=%s: %w", category, err)
	}
	return list, nil
}

package attempt

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/calendar"
	"witmark/server/internal/category"
	"witmark/server/internal/dailylimit"
	"witmark/server/internal/player"
)

// GetRecap returns the latest 10 first attempts of the user's local date, oldest first.
func (s *Service) GetRecap(ctx context.Context, userID uuid.UUID) (api.Recap, error) {
	var user player.Player
	batch := &pgx.Batch{}
	player.QueueRead(batch, userID, &user)
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return api.Recap{}, fmt.Errorf("read user_id=%s: %w", userID, err)
	}
	// Naming every category lets attempts_first_idx find the date without a scan of the history.
	rows, _ := s.Pool.Query(ctx, `
		SELECT attempt.question_id, attempt.category, question.topic, question.art_key, attempt.correct, attempt.delta
		FROM (
			SELECT latest.* FROM unnest($2::text[]) AS category_name, LATERAL (
				SELECT id, question_id, category, correct, delta FROM attempts
				WHERE user_id = $1 AND category = category_name AND local_date = $3 AND NOT is_review
				ORDER BY attempt_number DESC LIMIT $4
			) AS latest
			ORDER BY id DESC LIMIT $4
		) AS attempt
		JOIN questions AS question ON question.id = attempt.question_id
		ORDER BY attempt.id`,
		userID, category.All, calendar.ToLocalDate(s.Clock.Now(), user.Zone), dailylimit.NewCardLimit)
	attempts, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.RecapAttempt])
	if err != nil {
		return api.Recap{}, fmt.Errorf("read recap of user_id=%s: %w", userID, err)
	}
	return api.Recap{Attempts: attempts}, nil
}

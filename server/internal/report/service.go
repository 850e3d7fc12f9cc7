// Package report records users' reports of faulty questions, for the content editor.
package report

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/clock"
	"witmark/server/internal/postgres"
)

// Service records reports.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// SubmitReport records a report of a question that the user has answered, once per user and question.
func (s *Service) SubmitReport(ctx context.Context, userID uuid.UUID, questionID string, request api.ReportRequest) error {
	note := ""
	if request.Note != nil {
		note = strings.TrimSpace(*request.Note)
	}
	result, err := s.Pool.Exec(ctx, `
		INSERT INTO question_reports (user_id, question_id, reason, note, created_at)
		SELECT user_id, question_id, $3, $4, $5 FROM review_cards WHERE user_id = $1 AND question_id = $2`,
		userID, questionID, request.Reason, note, s.Clock.Now())
	switch {
	case postgres.IsUniqueViolation(err, "question_reports_user_id_question_id_key"):
		return apperror.New(api.ErrorCodeAlreadyReported, "the user has already reported questionId=%q", questionID)
	case err != nil:
		return fmt.Errorf("insert report for question_id=%q: %w", questionID, err)
	case result.RowsAffected() == 0:
		return apperror.New(api.ErrorCodeNotFound, "the user has no attempt on questionId=%q", questionID)
	default:
		return nil
	}
}

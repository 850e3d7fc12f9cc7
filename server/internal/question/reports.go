package question

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/postgres"
)

// Report is a user's report of a faulty question. It does not identify the user.
type Report struct {
	ID       int64
	Question Question
	Reason   api.ReportReason
	// Note is untrusted text.
	Note      string
	CreatedAt time.Time
}

// ListOpenReports returns the open reports grouped by question, the most reported question first.
func ListOpenReports(ctx context.Context, database postgres.Querier) ([]Report, error) {
	rows, _ := database.Query(ctx, `
		SELECT `+questionColumns+`, r.id, r.reason, r.note, r.created_at
		FROM question_reports r JOIN questions q ON q.id = r.question_id
		WHERE r.resolved_at IS NULL
		ORDER BY count(*) OVER (PARTITION BY r.question_id) DESC, r.question_id, r.id`)
	reports, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (Report, error) {
		var report Report
		err := row.Scan(append(report.Question.getScanTargets(), &report.ID, &report.Reason, &report.Note, &report.CreatedAt)...)
		return report, err
	})
	if err != nil {
		return nil, fmt.Errorf("list open reports: %w", err)
	}
	return reports, nil
}

// ResolveReports closes the reports with reportIDs and returns their count. If one of them is not
// open, it closes none.
func ResolveReports(ctx context.Context, pool *pgxpool.Pool, reportIDs []int64, now time.Time) (int, error) {
	var resolvedIDs []int64
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
		rows, _ := tx.Query(ctx, `UPDATE question_reports SET resolved_at = $2 WHERE id = ANY($1) AND resolved_at IS NULL RETURNING id`, reportIDs, now)
		if resolvedIDs, err = pgx.CollectRows(rows, pgx.RowTo[int64]); err != nil {
			return fmt.Errorf("resolve report_ids=%v: %w", reportIDs, err)
		}
		for _, id := range reportIDs {
			if !slices.Contains(resolvedIDs, id) {
				return fmt.Errorf("no open report has the id %d; nothing was resolved", id)
			}
		}
		return nil
	})
	if err != nil {
		return 0, err
	}
	return len(resolvedIDs), nil
}

// ResolveQuestionReports closes every open report of one question and returns their count.
func ResolveQuestionReports(ctx context.Context, database postgres.Querier, questionID string, now time.Time) (int, error) {
	result, err := database.Exec(ctx, `UPDATE question_reports SET resolved_at = $2 WHERE question_id = $1 AND resolved_at IS NULL`, questionID, now)
	if err != nil {
		return 0, fmt.Errorf("resolve reports of question_id=%q: %w", questionID, err)
	}
	if result.RowsAffected() == 0 {
		return 0, fmt.Errorf("no open report has question_id=%q", questionID)
	}
	return int(result.RowsAffected()), nil
}

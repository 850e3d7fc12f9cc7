package feed

import (
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/postgres"
)

// selectPendingSQL follows a definition of backlog. It returns the first entries that a
// backlogPosition has not issued: a full page, and enough more for rotation to choose from.
const selectPendingSQL = `
	SELECT queued_at, question_id, category FROM backlog
	WHERE user_id = $1 AND queued_at <= $2 AND ($3::text IS NULL OR category = $3)
		AND (queued_at, question_id) >= ($4, $5) AND (category = $6 OR (queued_at, question_id) > ($7, $8))
	ORDER BY queued_at, question_id
	LIMIT 60`

const selectDueReviewsSQL = `
	WITH backlog AS (
		SELECT user_id, due AS queued_at, question_id, category FROM review_cards WHERE NOT is_suspended
	)` + selectPendingSQL

const selectOpenedCardsSQL = `
	WITH backlog AS (
		SELECT user_id, opened_at AS queued_at, question_id, category
		FROM feed_cards, LATERAL (SELECT category FROM questions WHERE id = question_id AND active LIMIT 1) AS question
		WHERE opened_at IS NOT NULL
	)` + selectPendingSQL

func (b *pageBuilder) queueReadBacklog(batch *pgx.Batch, sql string, position backlogPosition, target *[]backlogEntry) {
	start := position.Last
	if position.Deferred.Category != "" {
		start = position.Deferred
	}
	batch.Queue(sql, b.userID, b.cursor.StartedAt, b.category,
		start.QueuedAt, start.QuestionID, position.Deferred.Category, position.Last.QueuedAt, position.Last.QuestionID,
	).Query(postgres.CollectInto(target))
}

// queueReadBacklogCards reads the cards of questionIDs in order. It omits a card that another
// request has answered since the backlog was read.
func (b *pageBuilder) queueReadBacklogCards(batch *pgx.Batch, questionIDs []string, target *[]api.FeedCard) {
	// The subquery hides the length of $2, so that PostgreSQL reuses one plan for every page.
	batch.Queue(`
		SELECT `+questionColumnsSQL+`, review.reps IS NULL, coalesce(review.reps, 0), review.last_review
		FROM unnest((SELECT $2::text[])) WITH ORDINALITY AS taken (id, ordinal)
		JOIN questions AS question USING (id)
		LEFT JOIN LATERAL (
			SELECT due, reps, last_review FROM review_cards WHERE user_id = $1 AND question_id = taken.id LIMIT 1
		) AS review ON true
		WHERE review.due IS NULL OR review.due <= $3
		ORDER BY taken.ordinal`,
		b.userID, questionIDs, b.now,
	).Query(postgres.CollectWith(target, scanCard))
}

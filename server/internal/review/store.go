package review

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"witmark/server/api"
	"witmark/server/internal/fsrs"
	"witmark/server/internal/postgres"
)

// Review is an attempt as the scheduler sees it.
type Review struct {
	UserID          uuid.UUID
	QuestionID      string
	AttemptClientID uuid.UUID
	RatedAt         time.Time
	CardBefore      fsrs.Card
}

// QueueReadCard reads the user's review card into target: a new card before the first attempt.
func QueueReadCard(batch *pgx.Batch, userID uuid.UUID, questionID string, target *fsrs.Card) {
	*target = fsrs.NewCard()
	batch.Queue(`
		SELECT due, stability, difficulty, reps, lapses, state, last_review
		FROM review_cards WHERE user_id = $1 AND question_id = $2`,
		userID, questionID,
	).QueryRow(postgres.ScanIfPresent(
		&target.Due, &target.Stability, &target.Difficulty, &target.Reps, &target.Lapses, &target.State, &target.LastReview))
}

// QueueGrade stores and returns the card that grade yields. The transaction must hold the lock of
// player.QueueLock.
//
// The table's trigger locks the question row FOR SHARE. A transaction that also updates that row
// must do so before this statement, because two transactions that upgrade the lock deadlock.
func QueueGrade(batch *pgx.Batch, review Review, grade api.Grade) fsrs.Card {
	before := review.CardBefore
	after := before.ApplyGrade(fsrsGrades[grade], review.RatedAt)
	// Unlike INSERT ... ON CONFLICT, MERGE fires the insert trigger only for a new card.
	batch.Queue(`
		MERGE INTO review_cards AS card
		USING (VALUES ($1::uuid, $2::text)) AS graded (user_id, question_id)
		ON card.user_id = graded.user_id AND card.question_id = graded.question_id
		WHEN MATCHED THEN
			UPDATE SET (
				due, stability, difficulty, reps, lapses, state, last_review, attempt_client_id,
				previous_stability, previous_difficulty, previous_lapses, previous_state, previous_last_review
			) = ($3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
		WHEN NOT MATCHED THEN
			INSERT (
				user_id, question_id,
				due, stability, difficulty, reps, lapses, state, last_review, attempt_client_id,
				previous_stability, previous_difficulty, previous_lapses, previous_state, previous_last_review
			) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)`,
		review.UserID, review.QuestionID,
		after.Due, after.Stability, after.Difficulty, after.Reps, after.Lapses, after.State, after.LastReview, review.AttemptClientID,
		before.Stability, before.Difficulty, before.Lapses, before.State, zeronull.Timestamptz(before.LastReview))
	return after
}

// queueReadLatest reads the user's latest review of the question into target, which is unchanged
// before the first attempt.
func queueReadLatest(batch *pgx.Batch, userID uuid.UUID, questionID string, target *Review) {
	before := &target.CardBefore
	batch.Queue(`
		SELECT user_id, question_id, attempt_client_id, last_review,
			previous_stability, previous_difficulty, reps - 1, previous_lapses, previous_state, previous_last_review
		FROM review_cards WHERE user_id = $1 AND question_id = $2`,
		userID, questionID,
	).QueryRow(postgres.ScanIfPresent(
		&target.UserID, &target.QuestionID, &target.AttemptClientID, &target.RatedAt,
		&before.Stability, &before.Difficulty, &before.Reps, &before.Lapses, &before.State, (*zeronull.Timestamptz)(&before.LastReview)))
}

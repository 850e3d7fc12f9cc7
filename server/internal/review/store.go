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

const (
	scheduleColumnsSQL = `due, stability, difficulty, reps, lapses, state, last_review, attempt_client_id,
		previous_stability, previous_difficulty, previous_lapses, previous_state, previous_last_review`
	scheduleValuesSQL = `$3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15`

	// Two statements, because INSERT ... ON CONFLICT would fire the insert trigger for every review.
	insertCardSQL = `INSERT INTO review_cards (user_id, question_id, ` + scheduleColumnsSQL + `) VALUES ($1, $2, ` + scheduleValuesSQL + `)`
	updateCardSQL = `UPDATE review_cards SET (` + scheduleColumnsSQL + `) = (` + scheduleValuesSQL + `) WHERE user_id = $1 AND question_id = $2`
)

// QueueGrade stores the card that the grade of a new attempt yields. The transaction must hold the
// lock of player.QueueLock.
//
// The table's trigger locks the question row FOR SHARE. A transaction that also updates that row
// must do so before this statement, because two transactions that upgrade the lock deadlock.
func QueueGrade(batch *pgx.Batch, review Review, grade api.Grade) {
	if review.CardBefore.State == fsrs.StateNew {
		queueSaveCard(batch, insertCardSQL, review, grade)
	} else {
		queueSaveCard(batch, updateCardSQL, review, grade)
	}
}

func queueSaveCard(batch *pgx.Batch, sql string, review Review, grade api.Grade) fsrs.Card {
	before := review.CardBefore
	after := before.ApplyGrade(fsrsGrades[grade], review.RatedAt)
	batch.Queue(sql, review.UserID, review.QuestionID,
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

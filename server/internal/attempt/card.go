package attempt

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/dailylimit"
	"witmark/server/internal/fsrs"
	"witmark/server/internal/player"
	"witmark/server/internal/postgres"
	"witmark/server/internal/rating"
	"witmark/server/internal/review"
)

// cardState is what the database holds about one user and one question.
type cardState struct {
	userID     uuid.UUID
	questionID string

	player         player.Player
	usage          dailylimit.Usage
	question       questionRow
	categoryRating rating.CategoryRating
	reviewCard     fsrs.Card
	// issuedAt and openedAt describe a new card.
	issuedAt *time.Time
	openedAt *time.Time
}

type questionRow struct {
	isActive     bool
	category     api.Category
	correctIndex int
	explanation  string
	rating       float64
	revision     int
}

// queueReads locks the user and reads the state for an action at since or later.
func (c *cardState) queueReads(batch *pgx.Batch, since time.Time) {
	player.QueueLock(batch, c.userID, &c.player)
	dailylimit.QueueRead(batch, c.userID, since, &c.usage)
	review.QueueReadCard(batch, c.userID, c.questionID, &c.reviewCard)

	// One statement, so that the rating belongs to the category even while an editor changes it.
	question, rated := &c.question, &c.categoryRating
	batch.Queue(`
		SELECT question.active, question.category, question.correct_index, question.explanation, question.rating, question.revision,
			coalesce(rated.rating, $3), coalesce(rated.answered, 0), coalesce(rated.correct, 0),
			coalesce(rated.first_attempt_rating, $3), coalesce(rated.first_attempt_count, 0),
			card.issued_at, card.opened_at
		FROM questions AS question
		LEFT JOIN category_ratings AS rated ON rated.user_id = $1 AND rated.category = question.category
		LEFT JOIN feed_cards AS card ON card.user_id = $1 AND card.question_id = $2
		WHERE question.id = $2`,
		c.userID, c.questionID, rating.Initial,
	).QueryRow(postgres.ScanIfPresent(
		&question.isActive, &question.category, &question.correctIndex, &question.explanation, &question.rating, &question.revision,
		&rated.Rating, &rated.Answered, &rated.Correct, &rated.FirstAttemptRating, &rated.FirstAttemptCount,
		&c.issuedAt, &c.openedAt))
}

func (c *cardState) isReview() bool {
	return c.reviewCard.State != fsrs.StateNew
}

func (c *cardState) isUnopened() bool {
	return !c.isReview() && c.openedAt == nil
}

// resolveAction returns when and where the user acted on the card, or not_found for a card that
// the user does not hold.
func (c *cardState) resolveAction(claim timeClaim, now time.Time) (action, error) {
	switch {
	case c.question.isActive && c.isReview():
		return claim.resolve(c.reviewCard.Due, now, c.player.Zone)
	case c.question.isActive && c.issuedAt != nil:
		return claim.resolve(*c.issuedAt, now, c.player.Zone)
	default:
		return action{}, apperror.New(api.ErrorCodeNotFound, "questionId=%q is inactive or was not issued to the user", c.questionID)
	}
}

// queueOpen charges an unopened card and marks it as opened.
func (c *cardState) queueOpen(batch *pgx.Batch, open action) error {
	if !c.isUnopened() {
		return nil
	}
	batch.Queue(`UPDATE feed_cards SET opened_at = $3 WHERE user_id = $1 AND question_id = $2`,
		c.userID, c.questionID, open.actedAt)
	return c.queueCharge(batch, open)
}

// queueCharge counts an open toward the daily limit.
func (c *cardState) queueCharge(batch *pgx.Batch, open action) error {
	changedDays, err := c.usage.ChargeOpen(c.player, dailylimit.Open{OpenedAt: open.actedAt, ReceivedAt: open.receivedAt, Zone: open.zone})
	if err != nil {
		return err
	}
	dailylimit.QueueSave(batch, c.userID, changedDays)
	return nil
}

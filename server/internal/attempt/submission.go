package attempt

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/calendar"
	"witmark/server/internal/rating"
	"witmark/server/internal/review"
	"witmark/server/internal/streak"
)

// submission carries one attempt request through its transaction.
type submission struct {
	cardState
	request    api.AttemptRequest
	claim      timeClaim
	streakDays []streak.Day
	outcome    outcome
}

func newSubmission(userID uuid.UUID, request api.AttemptRequest) *submission {
	return &submission{
		cardState: cardState{userID: userID, questionID: request.QuestionID},
		request:   request,
		claim:     timeClaim{instant: request.AnsweredAt, zoneName: request.Timezone},
	}
}

func (s *submission) queueReads(batch *pgx.Batch, now time.Time) {
	since := s.claim.limitTo(now)
	s.cardState.queueReads(batch, since)
	streak.QueueRead(batch, s.userID, since, &s.streakDays)
}

func (s *submission) queueWrites(batch *pgx.Batch, now time.Time) error {
	answer, err := s.resolveAction(s.claim, now)
	if err != nil {
		return err
	}
	if err := s.checkAnswerable(now); err != nil {
		return err
	}
	if s.isUnopened() {
		if err := s.queueCharge(batch, answer); err != nil {
			return err
		}
	}
	change := s.rateAnswer(now)

	streak.QueueSave(batch, s.userID, streak.RecordAttempt(s.streakDays, answer.actedAt, answer.zone))
	rating.QueueSave(batch, s.userID, s.question.category, change.After, now)
	s.queueInsertAttempt(batch, answer, change.After)
	if !s.isReview() {
		batch.Queue(`DELETE FROM feed_cards WHERE user_id = $1 AND question_id = $2`, s.userID, s.questionID)
		// Other users wait for this row, so it is locked as late as review.QueueGrade allows.
		batch.Queue(`UPDATE questions SET rating = rating + $2 WHERE id = $1`, s.questionID, change.QuestionDelta)
	}
	review.QueueGrade(batch, review.Review{
		UserID:          s.userID,
		QuestionID:      s.questionID,
		AttemptClientID: s.request.ClientID,
		RatedAt:         now,
		CardBefore:      s.reviewCard,
	}, review.GetDefaultGrade(s.outcome.isCorrect))
	return nil
}

func (s *submission) checkAnswerable(now time.Time) error {
	expectedReps, revision := s.request.ExpectedReps, s.request.Revision
	switch {
	case expectedReps != nil && *expectedReps != s.reviewCard.Reps:
		return apperror.New(api.ErrorCodeStaleAttempt, "expectedReps=%d, but the card has reps=%d", *expectedReps, s.reviewCard.Reps)
	case s.isReview() && s.reviewCard.Due.After(now):
		return apperror.New(api.ErrorCodeQuestionNotDue, "questionId=%q is due at %s", s.questionID, s.reviewCard.Due.UTC().Format(time.RFC3339))
	case revision != nil && *revision != s.question.revision:
		return apperror.New(api.ErrorCodeQuestionRevised, "revision=%d, but the question has revision=%d", *revision, s.question.revision)
	default:
		return nil
	}
}

// rateAnswer sets s.outcome and returns the changes of the ratings.
func (s *submission) rateAnswer(now time.Time) rating.Change {
	isCorrect := s.request.ChosenIndex == s.question.correctIndex
	change := s.categoryRating.RateAnswer(rating.Answer{QuestionRating: s.question.rating, IsCorrect: isCorrect, IsReview: s.isReview()})
	s.outcome = outcome{
		questionID:   s.questionID,
		category:     s.question.category,
		isCorrect:    isCorrect,
		correctIndex: s.question.correctIndex,
		explanation:  s.question.explanation,
		isReview:     s.isReview(),
		delta:        change.Delta,
		ratingAfter:  change.After.Rating,
		intervals:    s.reviewCard.ComputeIntervals(now),
	}
	return change
}

func (s *submission) queueInsertAttempt(batch *pgx.Batch, answer action, after rating.CategoryRating) {
	batch.Queue(`
		INSERT INTO attempts (
			user_id, client_id, question_id, chosen_index,
			category, revision, correct_index, question_rating,
			correct, is_review, delta, interval_days,
			attempt_number, rating_after, first_attempt_rating_after,
			answered_at, local_date, rated_at
		) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)`,
		s.userID, s.request.ClientID, s.questionID, s.request.ChosenIndex,
		s.question.category, s.question.revision, s.question.correctIndex, s.question.rating,
		s.outcome.isCorrect, s.outcome.isReview, s.outcome.delta, s.outcome.intervals[:],
		after.Answered, after.Rating, after.FirstAttemptRating,
		answer.actedAt, calendar.ToLocalDate(answer.actedAt, answer.zone), answer.receivedAt)
}

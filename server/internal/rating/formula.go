// Package rating computes, stores and reports each user's category ratings.
package rating

import "math"

// Initial is both ratings of a category before its first attempt.
const Initial = 1200

// Scale is the rating difference that multiplies the odds of a correct answer by 10.
const Scale = 400

const (
	provisionalAnswerCount = 20
	provisionalKFactor     = 40
	establishedKFactor     = 24
	questionDeltaFactor    = -0.25
)

// CategoryRating is one user's ratings and counters in one category.
type CategoryRating struct {
	// Rating is the displayed rating, which every attempt changes.
	Rating   int
	Answered int
	Correct  int
	// FirstAttemptRating ignores reviews. It selects and calibrates questions.
	FirstAttemptRating int
	FirstAttemptCount  int
}

// Answer holds what the formula needs of one attempt.
type Answer struct {
	QuestionRating float64
	IsCorrect      bool
	IsReview       bool
}

// Change is the effect of one attempt.
type Change struct {
	After CategoryRating
	// Delta is the change of the displayed rating.
	Delta int
	// QuestionDelta is the change of the question's rating; zero for a review.
	QuestionDelta float64
}

// NewCategoryRating returns the state of an unrated category.
func NewCategoryRating() CategoryRating {
	return CategoryRating{Rating: Initial, FirstAttemptRating: Initial}
}

// IsRated reports whether the category has an attempt.
func (r CategoryRating) IsRated() bool {
	return r.Answered > 0
}

// IsProvisional reports whether the category is rated from fewer than 20 attempts.
func (r CategoryRating) IsProvisional() bool {
	return r.IsRated() && r.Answered < provisionalAnswerCount
}

// RateAnswer returns the effect of answer. A review changes the displayed rating and no other.
func (r CategoryRating) RateAnswer(answer Answer) Change {
	change := Change{After: r, Delta: computeDelta(r.Rating, r.Answered, answer)}
	change.After.Rating += change.Delta
	change.After.Answered++
	if answer.IsCorrect {
		change.After.Correct++
	}
	if !answer.IsReview {
		firstAttemptDelta := computeDelta(r.FirstAttemptRating, r.FirstAttemptCount, answer)
		change.After.FirstAttemptRating += firstAttemptDelta
		change.After.FirstAttemptCount++
		change.QuestionDelta = questionDeltaFactor * float64(firstAttemptDelta)
	}
	return change
}

// ComputeExpectedScore returns the probability that the formula assigns to a correct answer.
func ComputeExpectedScore(userRating, questionRating float64) float64 {
	return 1 / (1 + math.Pow(10, (questionRating-userRating)/Scale))
}

func computeDelta(userRating, previousAnswerCount int, answer Answer) int {
	kFactor := float64(establishedKFactor)
	if previousAnswerCount < provisionalAnswerCount {
		kFactor = provisionalKFactor
	}
	if answer.IsReview {
		kFactor /= 2
	}
	score := 0.0
	if answer.IsCorrect {
		score = 1
	}
	return int(math.Round(kFactor * (score - ComputeExpectedScore(float64(userRating), answer.QuestionRating))))
}

// Package fsrs schedules reviews with FSRS-6: default parameters, retention 0.9, whole-day
// intervals and no fuzz.
package fsrs

import (
	"math"
	"time"
)

const (
	maxIntervalDays    = 36500
	microsecondsPerDay = int64(24 * time.Hour / time.Microsecond)
)

// Grade is the user's rating of their recall. The values are those of G in the FSRS formulas.
type Grade int

// The grades.
const (
	Again Grade = iota + 1
	Hard
	Good
	Easy
)

// State is a card's learning phase.
type State string

// The states.
const (
	StateNew        State = "new"
	StateLearning   State = "learning"
	StateReview     State = "review"
	StateRelearning State = "relearning"
)

// Card is the scheduling state of one question for one user.
type Card struct {
	Due        time.Time
	Stability  float64
	Difficulty float64
	Reps       int
	Lapses     int
	State      State
	LastReview time.Time
}

// Intervals holds the days until the next review after Again, Hard, Good and Easy.
type Intervals [4]int

// GetDays returns the interval of grade.
func (i Intervals) GetDays(grade Grade) int {
	return i[grade-Again]
}

// NewCard returns a card that has never been reviewed.
func NewCard() Card {
	return Card{State: StateNew}
}

// ComputeIntervals returns each grade's interval for a review at reviewedAt. At retention 0.9 an
// interval equals the stability; each is also longer than the next lower grade's.
func (c Card) ComputeIntervals(reviewedAt time.Time) Intervals {
	var intervals Intervals
	days := 0
	for grade := Again; grade <= Easy; grade++ {
		days = max(days+1, int(math.Round(c.computeStability(grade, reviewedAt))))
		intervals[grade-Again] = min(days, maxIntervalDays)
	}
	return intervals
}

// ApplyGrade returns the card after a review with grade at reviewedAt.
func (c Card) ApplyGrade(grade Grade, reviewedAt time.Time) Card {
	next := Card{
		Due:        reviewedAt.UTC().AddDate(0, 0, c.ComputeIntervals(reviewedAt).GetDays(grade)),
		Stability:  c.computeStability(grade, reviewedAt),
		Difficulty: c.computeDifficulty(grade),
		Reps:       c.Reps + 1,
		Lapses:     c.Lapses,
		State:      c.computeState(grade),
		LastReview: reviewedAt.UTC(),
	}
	if grade == Again && c.State != StateNew {
		next.Lapses++
	}
	return next
}

func (c Card) computeState(grade Grade) State {
	switch {
	case grade != Again:
		return StateReview
	case c.State == StateNew || c.State == StateLearning:
		return StateLearning
	default:
		return StateRelearning
	}
}

// countElapsedDays avoids time.Duration, which saturates at 292 years.
func (c Card) countElapsedDays(reviewedAt time.Time) int64 {
	return max(0, reviewedAt.UnixMicro()-c.LastReview.UnixMicro()) / microsecondsPerDay
}

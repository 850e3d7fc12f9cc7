package attempt

import (
	"witmark/server/api"
	"witmark/server/internal/fsrs"
	"witmark/server/internal/review"
)

// outcome is the part of a rated attempt that the response reports.
type outcome struct {
	questionID   string
	category     api.Category
	isCorrect    bool
	correctIndex int
	explanation  string
	isReview     bool
	delta        int
	ratingAfter  int
	intervals    fsrs.Intervals
}

func (o outcome) toResult() api.AttemptResult {
	return api.AttemptResult{
		Category:     o.category,
		Correct:      o.isCorrect,
		CorrectIndex: o.correctIndex,
		Explanation:  o.explanation,
		IsReview:     o.isReview,
		Delta:        o.delta,
		RatingAfter:  o.ratingAfter,
		DefaultGrade: review.GetDefaultGrade(o.isCorrect),
		IntervalDays: review.ToGradeIntervals(o.intervals),
	}
}

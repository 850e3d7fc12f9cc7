package progress

import (
	"math"

	"github.com/oapi-codegen/nullable"

	"witmark/server/api"
	"witmark/server/internal/rating"
)

const (
	minAnswerCount = 15
	// confidenceZScore gives a two-sided 95% interval.
	confidenceZScore = 1.96
	// pointsPerLogit converts natural log odds to rating points.
	pointsPerLogit = rating.Scale / math.Ln10
)

// firstAttempt is the evidence that one first attempt gives.
type firstAttempt struct {
	QuestionRating float64
	IsCorrect      bool
}

// performance is an estimate of the user's skill during one period.
type performance struct {
	rating   float64
	variance float64
}

// comparePeriods reports whether the performance in after differs from that in before.
func comparePeriods(before, after []firstAttempt) api.ProgressReport {
	beforePeriod, beforePerformance := summarizePeriod(before)
	afterPeriod, afterPerformance := summarizePeriod(after)
	report := api.ProgressReport{Before: beforePeriod, After: afterPeriod}
	if beforePeriod.NeededAnswerCount > 0 || afterPeriod.NeededAnswerCount > 0 {
		report.Verdict = api.ProgressVerdictTooEarly
		report.Change.SetNull()
		return report
	}
	estimate := roundRating(afterPerformance.rating) - roundRating(beforePerformance.rating)
	margin := roundRating(confidenceZScore * math.Sqrt(beforePerformance.variance+afterPerformance.variance))
	change := api.RatingChange{Estimate: estimate, LowerBound: estimate - margin, UpperBound: estimate + margin}
	report.Verdict = judgeChange(change)
	report.Change.Set(change)
	return report
}

func judgeChange(change api.RatingChange) api.ProgressVerdict {
	switch {
	case change.LowerBound > 0:
		return api.ProgressVerdictImproved
	case change.UpperBound < 0:
		return api.ProgressVerdictDropped
	default:
		return api.ProgressVerdictNoClearChange
	}
}

func summarizePeriod(attempts []firstAttempt) (api.ProgressPeriod, performance) {
	period := api.ProgressPeriod{
		Answered:          len(attempts),
		Correct:           countCorrect(attempts),
		NeededAnswerCount: max(0, minAnswerCount-len(attempts)),
		PerformanceRating: nullable.NewNullNullable[int](),
	}
	if len(attempts) == 0 {
		return period, performance{}
	}
	estimated := estimatePerformance(attempts)
	period.PerformanceRating.Set(roundRating(estimated.rating))
	return period, estimated
}

// estimatePerformance finds, by Newton's method, the rating at which the rating formula expects as
// many correct answers as there were. Half a correct and half a wrong answer are added to the
// proportion, which keeps the estimate finite when all answers are correct or all are wrong.
func estimatePerformance(attempts []firstAttempt) performance {
	const maxStep, tolerance = 100, 0.1
	answerCount := float64(len(attempts))
	score := answerCount * (float64(countCorrect(attempts)) + 0.5) / (answerCount + 1)
	estimate := float64(rating.Initial)
	for {
		var expectedScore, information float64
		for _, attempt := range attempts {
			probability := rating.ComputeExpectedScore(estimate, attempt.QuestionRating)
			expectedScore += probability
			information += probability * (1 - probability)
		}
		step := pointsPerLogit * (score - expectedScore) / information
		if math.Abs(step) < tolerance {
			return performance{rating: estimate + step, variance: pointsPerLogit * pointsPerLogit / information}
		}
		estimate += min(max(step, -maxStep), maxStep)
	}
}

func countCorrect(attempts []firstAttempt) int {
	count := 0
	for _, attempt := range attempts {
		if attempt.IsCorrect {
			count++
		}
	}
	return count
}

func roundRating(value float64) int {
	return int(math.Round(value))
}

package progress

import (
	"github.com/oapi-codegen/nullable"

	"witmark/server/api"
)

const (
	minAnswerCount = 15
	// tailProbability gives a 90% interval, so chance alone reads Improved about 1 time in 20.
	tailProbability = 0.05
)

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
	difference := subtractDistributions(afterPerformance, beforePerformance)
	change := api.RatingChange{
		Estimate:   afterPeriod.PerformanceRating.MustGet() - beforePeriod.PerformanceRating.MustGet(),
		LowerBound: difference.findQuantile(tailProbability),
		UpperBound: difference.findQuantile(1 - tailProbability),
	}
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

func summarizePeriod(attempts []firstAttempt) (api.ProgressPeriod, distribution) {
	period := api.ProgressPeriod{
		Answered:          len(attempts),
		Correct:           countCorrect(attempts),
		NeededAnswerCount: max(0, minAnswerCount-len(attempts)),
		PerformanceRating: nullable.NewNullNullable[int](),
	}
	if len(attempts) == 0 {
		return period, distribution{}
	}
	performance := estimatePerformance(attempts)
	period.PerformanceRating.Set(performance.findQuantile(0.5))
	return period, performance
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

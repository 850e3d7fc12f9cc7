package progress

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/api"
)

func buildPeriod(questionRating float64, correctCount, wrongCount int) []firstAttempt {
	return slices.Concat(
		slices.Repeat([]firstAttempt{{questionRating, true}}, correctCount),
		slices.Repeat([]firstAttempt{{questionRating, false}}, wrongCount))
}

func TestVerdictAfter20Of40At1200(t *testing.T) {
	for name, testCase := range map[string]struct {
		after    []firstAttempt
		expected api.ProgressVerdict
	}{
		"more correct":                      {buildPeriod(1200, 34, 6), api.ProgressVerdictImproved},
		"all correct":                       {buildPeriod(1200, 15, 0), api.ProgressVerdictImproved},
		"same accuracy on harder questions": {buildPeriod(1500, 20, 20), api.ProgressVerdictImproved},
		"more correct on easier questions":  {buildPeriod(900, 34, 6), api.ProgressVerdictNoClearChange},
		"guesses on far harder questions":   {buildPeriod(2200, 10, 30), api.ProgressVerdictNoClearChange},
		"slightly more correct":             {buildPeriod(1200, 24, 16), api.ProgressVerdictNoClearChange},
		"all wrong":                         {buildPeriod(1200, 0, 40), api.ProgressVerdictDropped},
		"14 answers":                        {buildPeriod(1200, 14, 0), api.ProgressVerdictTooEarly},
	} {
		assert.Equal(t, testCase.expected, comparePeriods(buildPeriod(1200, 20, 20), testCase.after).Verdict, name)
	}
}

func TestPerformanceIsTheQuestionRatingAtWhichHalfTheAnswersAreCorrect(t *testing.T) {
	assert.InDelta(t, 1500, estimatePerformance(buildPeriod(1500, 50, 50)).findQuantile(0.5), 15)
}

func TestChangeHasA90PercentInterval(t *testing.T) {
	actual := comparePeriods(buildPeriod(1200, 50, 50), buildPeriod(1500, 50, 50)).Change.MustGet()

	// An answer at 50% carries an information of 1/9: 1.645 × (400 / ln 10) × sqrt(2 × 9 / 100) = 121.
	assert.InDelta(t, 300-121, actual.LowerBound, 15)
	assert.InDelta(t, 300+121, actual.UpperBound, 15)
}

func TestEarlyReportCountsTheMissingAnswersOfEachPeriod(t *testing.T) {
	actual := comparePeriods(buildPeriod(1200, 5, 6), nil)

	assert.Equal(t, 4, actual.Before.NeededAnswerCount)
	assert.Equal(t, 15, actual.After.NeededAnswerCount)
	assert.True(t, actual.Change.IsNull())
}

func TestOneMoreCorrectAnswerNeverLowersThePerformance(t *testing.T) {
	anyAttempt := rapid.Custom(func(t *rapid.T) firstAttempt {
		return firstAttempt{rapid.Float64Range(-1e6, 1e6).Draw(t, "questionRating"), rapid.Bool().Draw(t, "isCorrect")}
	})
	rapid.Check(t, func(t *rapid.T) {
		attempts := rapid.SliceOfN(anyAttempt, 1, 100).Draw(t, "attempts")

		attempts[0].IsCorrect = false
		lower := estimatePerformance(attempts)
		attempts[0].IsCorrect = true
		higher := estimatePerformance(attempts)

		require.GreaterOrEqual(t, higher.findQuantile(0.5), lower.findQuantile(0.5))
	})
}

package rating_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/api"
	"witmark/server/internal/rating"
)

func TestDeltaFollowsTheFormula(t *testing.T) {
	for name, testCase := range map[string]struct {
		answered      int
		answer        rating.Answer
		expectedDelta int
	}{
		"answer 1":            {0, rating.Answer{QuestionRating: 1200, IsCorrect: true}, 20},
		"answer 20":           {19, rating.Answer{QuestionRating: 1200, IsCorrect: true}, 20},
		"answer 21":           {20, rating.Answer{QuestionRating: 1200, IsCorrect: true}, 12},
		"review as answer 20": {19, rating.Answer{QuestionRating: 1200, IsReview: true}, -10},
		"review as answer 21": {20, rating.Answer{QuestionRating: 1200, IsReview: true}, -6},
		"correct, 400 above":  {0, rating.Answer{QuestionRating: 1600, IsCorrect: true}, 36},
		"wrong, 400 above":    {0, rating.Answer{QuestionRating: 1600}, -4},
		"wrong, 400 below":    {0, rating.Answer{QuestionRating: 800}, -36},
		"wrong, far too hard": {0, rating.Answer{QuestionRating: 2500}, 0},
	} {
		before := rating.CategoryRating{Rating: 1200, Answered: testCase.answered}

		assert.Equal(t, testCase.expectedDelta, before.RateAnswer(testCase.answer).Delta, name)
	}
}

func TestFirstAttemptRatingHasItsOwnValueAndCount(t *testing.T) {
	before := rating.CategoryRating{Rating: 1600, Answered: 50, Correct: 40, FirstAttemptRating: 1200, FirstAttemptCount: 19}

	actual := before.RateAnswer(rating.Answer{QuestionRating: 1200, IsCorrect: true})

	assert.Equal(t, rating.Change{
		After:         rating.CategoryRating{Rating: 1602, Answered: 51, Correct: 41, FirstAttemptRating: 1220, FirstAttemptCount: 20},
		Delta:         2,
		QuestionDelta: -5,
	}, actual)
}

var anyAnswer = rapid.Custom(func(t *rapid.T) rating.Answer {
	return rating.Answer{
		QuestionRating: rapid.Float64Range(500, 2700).Draw(t, "questionRating"),
		IsCorrect:      rapid.Bool().Draw(t, "isCorrect"),
		IsReview:       rapid.Bool().Draw(t, "isReview"),
	}
})

func TestFirstAttemptRatingEqualsTheDisplayedRatingWithoutReviews(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		withReviews, withoutReviews := rating.NewCategoryRating(), rating.NewCategoryRating()

		for _, answer := range rapid.SliceOfN(anyAnswer, 40, 80).Draw(t, "answers") {
			withReviews = withReviews.RateAnswer(answer).After
			if !answer.IsReview {
				withoutReviews = withoutReviews.RateAnswer(answer).After
			}
		}

		require.Equal(t, withoutReviews.Rating, withReviews.FirstAttemptRating)
	})
}

func TestDeltaHasTheSignOfTheResultAndIsAtMostK(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		before := rating.CategoryRating{Rating: rapid.IntRange(0, 4000).Draw(t, "rating")}
		answer := anyAnswer.Draw(t, "answer")

		gain := before.RateAnswer(answer).Delta

		if !answer.IsCorrect {
			gain = -gain
		}
		require.GreaterOrEqual(t, gain, 0)
		require.LessOrEqual(t, gain, 40)
	})
}

func TestRatingIsProvisionalFromAnswer1To19(t *testing.T) {
	for answered, expected := range map[int]bool{0: false, 1: true, 19: true, 20: false} {
		assert.Equal(t, expected, rating.CategoryRating{Answered: answered}.IsProvisional(), "answered=%d", answered)
	}
}

func TestTierBoundaries(t *testing.T) {
	for value, expected := range map[float64]api.Tier{
		999.75: api.TierEasy, 1000: api.TierMedium,
		1399.75: api.TierMedium, 1400: api.TierHard,
		1799.75: api.TierHard, 1800: api.TierExpert,
		2199.75: api.TierExpert, 2200: api.TierLegendary,
	} {
		assert.Equal(t, expected, rating.ComputeTier(value), "rating=%g", value)
	}
}

func TestLevelRisesEvery25AnswersUpTo99(t *testing.T) {
	for answered, expected := range map[int]int{0: 1, 24: 1, 25: 2, 2449: 98, 2450: 99, 20000: 99} {
		assert.Equal(t, expected, rating.ComputeLevel(answered), "answered=%d", answered)
	}
}

func TestAnswersToNextLevel(t *testing.T) {
	for answered, expected := range map[int]*int{0: new(25), 24: new(1), 25: new(25), 2449: new(1), 2450: nil} {
		assert.Equal(t, expected, rating.CountAnswersToNextLevel(answered), "answered=%d", answered)
	}
}

package progress

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"witmark/server/api"
	"witmark/server/internal/rating"
	"witmark/server/internal/testsupport"
)

const (
	runCount         = 2000
	answersPerPeriod = 40
	// calibrationError is the standard deviation of a question's true difficulty around its rating.
	calibrationError = 100
)

type scenario struct {
	bankSize int
	// guessProbability is the chance of a correct answer to a question that the player does not know.
	guessProbability float64
}

var (
	largeBankScenarios = []scenario{{2000, 0}, {2000, 0.25}}
	// In a bank of 100, the second period has only questions far from the player's rating left.
	smallBankScenarios = []scenario{{100, 0}, {100, 0.25}}
)

type simulatedPlayer struct {
	scenario
	random        *rand.Rand
	rating        rating.CategoryRating
	unseenRatings []float64
}

// takeQuestion follows the feed: the unseen question nearest to a target.
func (p *simulatedPlayer) takeQuestion() float64 {
	offset := 300*p.random.Float64() - 150
	if p.rating.FirstAttemptCount%5 == 4 {
		offset = 300
	}
	target := float64(p.rating.FirstAttemptRating) + offset
	index, _ := slices.BinarySearch(p.unseenRatings, target)
	if index == len(p.unseenRatings) || index > 0 && target-p.unseenRatings[index-1] < p.unseenRatings[index]-target {
		index--
	}
	nearest := p.unseenRatings[index]
	p.unseenRatings = slices.Delete(p.unseenRatings, index, index+1)
	return nearest
}

func (p *simulatedPlayer) playPeriod(skill float64) []firstAttempt {
	attempts := make([]firstAttempt, answersPerPeriod)
	for index := range attempts {
		questionRating := p.takeQuestion()
		difficulty := questionRating + calibrationError*p.random.NormFloat64()
		isCorrect := p.random.Float64() < rating.ComputeExpectedScore(skill, difficulty) || p.random.Float64() < p.guessProbability
		p.rating = p.rating.RateAnswer(rating.Answer{QuestionRating: questionRating, IsCorrect: isCorrect}).After
		attempts[index] = firstAttempt{questionRating, isCorrect}
	}
	return attempts
}

// measureImprovedShare returns the share of players whose report reads Improved.
func measureImprovedShare(t *testing.T, scenario scenario, skillGain float64) float64 {
	random := rand.New(rand.NewPCG(1, 2))
	improvedCount := 0
	for range runCount {
		player := simulatedPlayer{scenario, random, rating.NewCategoryRating(), testsupport.SpreadRatings(scenario.bankSize)}
		skill := 900 + 900*random.Float64()
		if comparePeriods(player.playPeriod(skill), player.playPeriod(skill+skillGain)).Verdict == api.ProgressVerdictImproved {
			improvedCount++
		}
	}
	share := float64(improvedCount) / runCount
	t.Logf("skillGain=%g improved=%.1f%%", skillGain, 100*share)
	return share
}

func TestSimulatedConstantSkillReadsImprovedInAtMost6Percent(t *testing.T) {
	for _, scenario := range slices.Concat(largeBankScenarios, smallBankScenarios) {
		t.Run(fmt.Sprintf("%+v", scenario), func(t *testing.T) {
			t.Parallel()
			assert.LessOrEqual(t, measureImprovedShare(t, scenario, 0), 0.06)
		})
	}
}

func TestSimulated300PointGainReadsImprovedInAtLeast70Percent(t *testing.T) {
	for _, scenario := range largeBankScenarios {
		t.Run(fmt.Sprintf("%+v", scenario), func(t *testing.T) {
			t.Parallel()
			assert.GreaterOrEqual(t, measureImprovedShare(t, scenario, 300), 0.70)
		})
	}
}

func TestSimulatedGainInASmallBankReadsImprovedFarMoreOftenThanConstantSkill(t *testing.T) {
	for _, scenario := range smallBankScenarios {
		t.Run(fmt.Sprintf("%+v", scenario), func(t *testing.T) {
			t.Parallel()
			assert.Greater(t, measureImprovedShare(t, scenario, 300), 5*measureImprovedShare(t, scenario, 0))
		})
	}
}

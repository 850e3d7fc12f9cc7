package progress

import (
	"math"

	"witmark/server/internal/rating"
)

const (
	minRating      = 0
	maxRating      = 3200
	priorDeviation = 600
)

// firstAttempt is the evidence that one first attempt gives.
type firstAttempt struct {
	QuestionRating float64
	IsCorrect      bool
}

// estimatePerformance returns the posterior distribution of the user's performance: the question
// rating at which they answer half the questions correctly. The weak prior keeps it finite when
// all answers are correct or all are wrong.
func estimatePerformance(attempts []firstAttempt) distribution {
	questionStrengths := make([]float64, len(attempts))
	for index, attempt := range attempts {
		questionStrengths[index] = toStrength(attempt.QuestionRating)
	}
	posterior := distribution{start: minRating}
	for candidate := float64(minRating); candidate <= maxRating; candidate += ratingStep {
		userStrength := toStrength(candidate)
		priorZScore := (candidate - rating.Initial) / priorDeviation
		weight := math.Exp(-priorZScore * priorZScore / 2)
		for index, attempt := range attempts {
			weight *= computeLikelihood(userStrength, questionStrengths[index], attempt.IsCorrect)
		}
		posterior.weights = append(posterior.weights, weight)
	}
	posterior.normalizeWeights()
	return posterior
}

// toStrength converts a rating to the scale on which odds are a ratio of two values.
func toStrength(value float64) float64 {
	return math.Pow(10, min(max(value, minRating), maxRating)/rating.Scale)
}

// computeLikelihood returns the probability of an answer's result. A user who does not know the
// answer guesses among four options; without that term, lucky guesses on harder questions would
// read as improvement. At equal strengths the user knows one answer in three, and so scores 50%.
func computeLikelihood(userStrength, questionStrength float64, isCorrect bool) float64 {
	unknownProbability := 2 * questionStrength / (2*questionStrength + userStrength)
	wrongProbability := 0.75 * unknownProbability
	if isCorrect {
		return 1 - wrongProbability
	}
	return wrongProbability
}

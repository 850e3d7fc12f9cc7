package fsrs

import (
	"math"
	"time"
)

const (
	minStability  = 0.001
	maxStability  = 36500
	minDifficulty = 1
	maxDifficulty = 10
)

// w holds FSRS-6's default parameters, under their name in the published formulas.
var w = [21]float64{
	0.212, 1.2931, 2.3065, 8.2956, 6.4133, 0.8334, 3.0194, 0.001, 1.8722, 0.1666, 0.796,
	1.4835, 0.0614, 0.2629, 1.6483, 0.6014, 1.8729, 0.5425, 0.0912, 0.0658, 0.1542,
}

func (c Card) computeStability(grade Grade, reviewedAt time.Time) float64 {
	if c.State == StateNew {
		return w[grade-Again]
	}
	retrievability := c.computeRetrievability(reviewedAt)
	if grade == Again {
		return max(c.computeStabilityAfterLapse(retrievability), minStability)
	}
	return min(c.computeStabilityAfterRecall(grade, retrievability), maxStability)
}

func (c Card) computeRetrievability(reviewedAt time.Time) float64 {
	factor := math.Pow(0.9, -1/w[20]) - 1
	return math.Pow(1+factor*float64(c.countElapsedDays(reviewedAt))/c.Stability, -w[20])
}

func (c Card) computeStabilityAfterLapse(retrievability float64) float64 {
	stability := w[11] * math.Pow(c.Difficulty, -w[12]) * (math.Pow(c.Stability+1, w[13]) - 1) *
		math.Exp(w[14]*(1-retrievability))
	return min(stability, c.Stability)
}

func (c Card) computeStabilityAfterRecall(grade Grade, retrievability float64) float64 {
	growth := math.Exp(w[8]) * (11 - c.Difficulty) * math.Pow(c.Stability, -w[9]) *
		(math.Exp(w[10]*(1-retrievability)) - 1)
	switch grade {
	case Hard:
		growth *= w[15]
	case Easy:
		growth *= w[16]
	}
	return c.Stability * (1 + growth)
}

func (c Card) computeDifficulty(grade Grade) float64 {
	difficulty := computeInitialDifficulty(grade)
	if c.State != StateNew {
		adjusted := c.Difficulty - w[6]*float64(grade-Good)*(10-c.Difficulty)/9
		difficulty = w[7]*computeInitialDifficulty(Easy) + (1-w[7])*adjusted
	}
	return min(max(difficulty, minDifficulty), maxDifficulty)
}

func computeInitialDifficulty(grade Grade) float64 {
	return w[4] - math.Exp(w[5]*float64(grade-Again)) + 1
}

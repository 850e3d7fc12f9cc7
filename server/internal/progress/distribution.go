package progress

import "math"

const ratingStep = 25

// distribution is a histogram over ratings. weights[index] is the probability of the bin centered
// on start + index × ratingStep.
type distribution struct {
	start   float64
	weights []float64
}

func (d distribution) normalizeWeights() {
	sum := 0.0
	for _, weight := range d.weights {
		sum += weight
	}
	for index := range d.weights {
		d.weights[index] /= sum
	}
}

// findQuantile returns the rating below which the distribution has the given probability.
func (d distribution) findQuantile(probability float64) int {
	index := 0
	for ; probability > d.weights[index]; index++ {
		probability -= d.weights[index]
	}
	return int(math.Round(d.start + (float64(index)-0.5+probability/d.weights[index])*ratingStep))
}

// subtractDistributions returns the distribution of the difference of two independent ratings.
func subtractDistributions(minuend, subtrahend distribution) distribution {
	lastIndex := len(subtrahend.weights) - 1
	difference := distribution{
		start:   minuend.start - subtrahend.start - float64(lastIndex)*ratingStep,
		weights: make([]float64, len(minuend.weights)+lastIndex),
	}
	for minuendIndex, minuendWeight := range minuend.weights {
		for subtrahendIndex, subtrahendWeight := range subtrahend.weights {
			difference.weights[minuendIndex-subtrahendIndex+lastIndex] += minuendWeight * subtrahendWeight
		}
	}
	return difference
}

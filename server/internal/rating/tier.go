package rating

import "witmark/server/api"

// ComputeTier returns the tier that contains the rating of a question or of a user.
func ComputeTier(rating float64) api.Tier {
	switch {
	case rating < 1000:
		return api.TierEasy
	case rating < 1400:
		return api.TierMedium
	case rating < 1800:
		return api.TierHard
	case rating < 2200:
		return api.TierExpert
	default:
		return api.TierLegendary
	}
}

package rating

const (
	answersPerLevel = 25
	maxLevel        = 99
)

// ComputeLevel returns the level of a user with answeredCount attempts in all categories.
func ComputeLevel(answeredCount int) int {
	return min(1+answeredCount/answersPerLevel, maxLevel)
}

// CountAnswersToNextLevel returns how many more attempts raise the level, or nil at level 99.
func CountAnswersToNextLevel(answeredCount int) *int {
	if ComputeLevel(answeredCount) == maxLevel {
		return nil
	}
	return new(answersPerLevel - answeredCount%answersPerLevel)
}

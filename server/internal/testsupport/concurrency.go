package testsupport

import "sync"

// RunConcurrently calls action in callCount goroutines at once, and returns the results by index.
func RunConcurrently[Result any](callCount int, action func(index int) Result) []Result {
	results := make([]Result, callCount)
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() { results[index] = action(index) })
	}
	group.Wait()
	return results
}

// CountValues returns the number of occurrences of each value.
func CountValues[Value comparable](values []Value) map[Value]int {
	counts := map[Value]int{}
	for _, value := range values {
		counts[value]++
	}
	return counts
}

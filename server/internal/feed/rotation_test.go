package feed

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/internal/category"
)

func drawBacklog(t *rapid.T) []backlogEntry {
	var backlog []backlogEntry
	for range rapid.IntRange(1, 10).Draw(t, "runCount") {
		runCategory := rapid.SampledFrom(category.All[:3]).Draw(t, "category")
		for range rapid.IntRange(1, 8).Draw(t, "runLength") {
			backlog = append(backlog, backlogEntry{QuestionID: fmt.Sprintf("%03d", len(backlog)), Category: runCategory})
		}
	}
	return backlog
}

// listPending applies the condition of selectPendingSQL.
func listPending(backlog []backlogEntry, position backlogPosition) []backlogEntry {
	return slices.DeleteFunc(slices.Clone(backlog), func(entry backlogEntry) bool {
		isDeferred := entry.Category == position.Deferred.Category && compareEntries(entry, position.Deferred) >= 0
		return !isDeferred && compareEntries(entry, position.Last) <= 0
	})
}

func TestPageSizesDoNotChangeTheOrderOfABacklog(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		backlog := drawBacklog(t)
		expected := new(backlogPosition).takeEntries(backlog, len(backlog), &categoryRun{})

		var actual []string
		var position backlogPosition
		var run categoryRun
		for range backlog {
			pageSize := rapid.IntRange(0, 5).Draw(t, "pageSize")
			actual = append(actual, position.takeEntries(listPending(backlog, position), pageSize, &run)...)
		}
		actual = append(actual, position.takeEntries(listPending(backlog, position), len(backlog), &run)...)

		require.Equal(t, expected, actual)
	})
}

func TestThreeEntriesInARowShareACategoryOnlyIfNoOtherRemains(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		backlog := drawBacklog(t)
		var position backlogPosition
		var run categoryRun

		for range backlog {
			position.takeEntries(listPending(backlog, position), 1, &run)

			hasOtherCategory := slices.ContainsFunc(listPending(backlog, position), func(entry backlogEntry) bool { return entry.Category != run.Category })
			require.False(t, run.Length > 2 && hasOtherCategory)
		}
	})
}

package streak_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/internal/streak"
	"witmark/server/internal/testsupport"
)

// recordAttempts returns the rows that attempts at instants, each in its own zone, leave stored.
func recordAttempts(instants []time.Time) map[time.Time]streak.Day {
	daysByDate := map[time.Time]streak.Day{}
	for _, instant := range instants {
		stored := slices.SortedFunc(maps.Values(daysByDate), func(a, b streak.Day) int { return a.Date.Compare(b.Date) })
		for _, day := range streak.RecordAttempt(stored, instant, instant.Location()) {
			daysByDate[day.Date] = day
		}
	}
	return daysByDate
}

func drawInstants(t *rapid.T, maxOffsetHours int) []time.Time {
	return rapid.SliceOfN(rapid.Custom(func(t *rapid.T) time.Time {
		zone := time.FixedZone("", rapid.IntRange(-maxOffsetHours, maxOffsetHours).Draw(t, "offsetHours")*60*60)
		return testsupport.StartTime.AddDate(0, 0, rapid.IntRange(0, 20).Draw(t, "dayIndex")).In(zone)
	}), 10, 30).Draw(t, "instants")
}

func TestEachDayStoresTheCountOfConsecutiveDatesUpToIt(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		daysByDate := recordAttempts(drawInstants(t, 0))

		for date, day := range daysByDate {
			require.Equal(t, daysByDate[date.AddDate(0, 0, -1)].StreakDays+1, day.StreakDays)
		}
	})
}

func TestStreaksDoNotDependOnTheOrderOfSync(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		instants := drawInstants(t, 12)

		expected := recordAttempts(slices.SortedFunc(slices.Values(instants), time.Time.Compare))

		require.Equal(t, expected, recordAttempts(instants))
	})
}

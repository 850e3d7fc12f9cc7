// Package streak counts the consecutive local dates on which a user has an attempt.
package streak

import (
	"slices"
	"time"

	"witmark/server/internal/calendar"
)

// dateLineOffsetSeconds is the increase in UTC offset above which the shorter route between two
// zones crosses the date line westward, and so can skip a date.
const dateLineOffsetSeconds = 12 * 60 * 60

// Day is one row of completed_dates. Each stores its streak's length, so that no reader has to
// scan the whole streak.
type Day struct {
	Date                time.Time
	MinUTCOffsetSeconds int
	MaxUTCOffsetSeconds int
	StreakDays          int
}

func newDay(instant time.Time, zone *time.Location) Day {
	_, offsetSeconds := instant.In(zone).Zone()
	return Day{
		Date:                calendar.ToLocalDate(instant, zone),
		MinUTCOffsetSeconds: offsetSeconds,
		MaxUTCOffsetSeconds: offsetSeconds,
	}
}

func (d Day) continuesStreakOf(previous Day) bool {
	allowedDayCount := 1
	if d.MaxUTCOffsetSeconds-previous.MinUTCOffsetSeconds > dateLineOffsetSeconds {
		allowedDayCount = 2
	}
	return !d.Date.After(previous.Date.AddDate(0, 0, allowedDayCount))
}

// RecordAttempt returns the days that an attempt adds or changes. A late attempt can join two
// streaks, which changes the days after it. storedDays is the result of QueueRead.
func RecordAttempt(storedDays []Day, answeredAt time.Time, zone *time.Location) []Day {
	days, firstIndex := mergeDay(storedDays, newDay(answeredAt, zone))
	var changedDays []Day
	for index := firstIndex; index < len(days); index++ {
		days[index].StreakDays = 1
		if index > 0 && days[index].continuesStreakOf(days[index-1]) {
			days[index].StreakDays += days[index-1].StreakDays
		}
		if !slices.Contains(storedDays, days[index]) {
			changedDays = append(changedDays, days[index])
		}
	}
	return changedDays
}

// mergeDay returns a copy of days that includes day, and the index of day.
func mergeDay(days []Day, day Day) ([]Day, int) {
	merged := slices.Clone(days)
	index, isStored := slices.BinarySearchFunc(merged, day, func(a, b Day) int { return a.Date.Compare(b.Date) })
	if !isStored {
		return slices.Insert(merged, index, day), index
	}
	merged[index].MinUTCOffsetSeconds = min(merged[index].MinUTCOffsetSeconds, day.MinUTCOffsetSeconds)
	merged[index].MaxUTCOffsetSeconds = max(merged[index].MaxUTCOffsetSeconds, day.MaxUTCOffsetSeconds)
	return merged, index
}

// countCurrentDays returns the length of the latest streak, or 0 if today can no longer extend it.
func countCurrentDays(days []Day, today Day) int {
	if len(days) == 0 || !today.continuesStreakOf(days[len(days)-1]) {
		return 0
	}
	return days[len(days)-1].StreakDays
}

// Package dailylimit counts the new cards that a free user opens on each local date.
package dailylimit

import (
	"slices"
	"time"

	"github.com/oapi-codegen/nullable"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/calendar"
	"witmark/server/internal/player"
)

// NewCardLimit is the number of new cards that a free user may open per local date.
const NewCardLimit = 10

// backdatedOpenLimit bounds what a client can gain per day by claiming an earlier time.
const backdatedOpenLimit = 10

// Day is one row of daily_usage.
type Day struct {
	Date           time.Time
	NewCount       int
	BackdatedCount int
}

// Usage holds a user's recent days. A date without a row has zero counts.
type Usage struct {
	days []Day
}

// Open is the opening of a new card, which an offline client reports later than it happened.
type Open struct {
	OpenedAt   time.Time
	ReceivedAt time.Time
	Zone       *time.Location
}

// CountRemaining returns how many new cards user may still open today, or null for a member.
func (u *Usage) CountRemaining(user player.Player, now time.Time) nullable.Nullable[int] {
	if user.IsMemberAt(now) {
		return nullable.NewNullNullable[int]()
	}
	return nullable.NewNullableWithValue(NewCardLimit - u.getDay(now, user.Zone).NewCount)
}

// ChargeOpen adds open to the usage and returns the days that changed. At the limit it returns a
// daily_limit_reached error and changes nothing.
func (u *Usage) ChargeOpen(user player.Player, open Open) ([]Day, error) {
	changedDays := u.computeCharge(user, open)
	for _, day := range changedDays {
		if day.NewCount > NewCardLimit {
			return nil, apperror.New(api.ErrorCodeDailyLimitReached,
				"the limit of %d new questions is reached for %s", NewCardLimit, day.Date.Format(time.DateOnly))
		}
	}
	for _, day := range changedDays {
		u.setDay(day)
	}
	return changedDays, nil
}

func (u *Usage) computeCharge(user player.Player, open Open) []Day {
	today := u.getDay(open.ReceivedAt, open.Zone)
	openDay := u.getDay(open.OpenedAt, open.Zone)
	mayBackdate := today.BackdatedCount < backdatedOpenLimit
	switch {
	case user.IsMemberAt(open.ReceivedAt):
		return nil
	case mayBackdate && user.IsMemberAt(open.OpenedAt):
		today.BackdatedCount++
		return []Day{today}
	case mayBackdate && openDay.Date.Before(today.Date):
		today.BackdatedCount++
		openDay.NewCount++
		return []Day{openDay, today}
	default:
		today.NewCount++
		return []Day{today}
	}
}

func (u *Usage) getDay(instant time.Time, zone *time.Location) Day {
	date := calendar.ToLocalDate(instant, zone)
	for _, day := range u.days {
		if day.Date.Equal(date) {
			return day
		}
	}
	return Day{Date: date}
}

func (u *Usage) setDay(day Day) {
	u.days = slices.DeleteFunc(u.days, func(other Day) bool { return other.Date.Equal(day.Date) })
	u.days = append(u.days, day)
}

package attempt

import (
	"time"

	"witmark/server/internal/calendar"
)

// timeClaim is the client's optional statement of when and where the user opened or answered a card.
type timeClaim struct {
	instant  *time.Time
	zoneName *string
}

// action is an open or an answer, with the time and zone that the server accepts.
type action struct {
	actedAt    time.Time
	receivedAt time.Time
	zone       *time.Location
}

// limitTo returns the claimed instant, or now if it is absent or later than now.
func (c timeClaim) limitTo(now time.Time) time.Time {
	if c.instant == nil || c.instant.After(now) {
		return now
	}
	return *c.instant
}

// resolve clamps the claimed instant between earliest and now.
func (c timeClaim) resolve(earliest, now time.Time, defaultZone *time.Location) (action, error) {
	if c.instant != nil && c.instant.Before(earliest) {
		c.instant = &earliest
	}
	resolved := action{actedAt: c.limitTo(now), receivedAt: now, zone: defaultZone}
	var err error
	if c.zoneName != nil {
		resolved.zone, err = calendar.LoadZone(*c.zoneName)
	}
	return resolved, err
}

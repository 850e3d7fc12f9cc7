package testsupport

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// StartTime is the initial time of every test clock: a Monday at noon UTC.
var StartTime = time.Date(2027, time.January, 4, 12, 0, 0, 0, time.UTC)

// Clock is a clock.Clock that changes only through Set and Advance. It is safe for concurrent use.
type Clock struct {
	unixMicroseconds atomic.Int64
}

// NewClock returns a Clock at StartTime.
func NewClock() *Clock {
	clock := &Clock{}
	clock.Set(StartTime)
	return clock
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return time.UnixMicro(c.unixMicroseconds.Load()).UTC()
}

// Set changes the current time to now.
func (c *Clock) Set(now time.Time) {
	c.unixMicroseconds.Store(now.UnixMicro())
}

// Advance adds duration to the current time.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMicroseconds.Add(duration.Microseconds())
}

// ParseTime parses an RFC 3339 timestamp and returns it in UTC.
func ParseTime(t testing.TB, timestamp string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, timestamp)
	require.NoError(t, err)
	return instant.UTC()
}

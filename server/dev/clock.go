package main

import (
	"sync/atomic"
	"time"
)

// offsetClock runs at the speed of the system clock, from the time that was last set.
type offsetClock struct {
	offsetMicroseconds atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return time.UnixMicro(time.Now().UnixMicro() + c.offsetMicroseconds.Load()).UTC()
}

func (c *offsetClock) Set(now time.Time) {
	c.offsetMicroseconds.Store(now.UnixMicro() - time.Now().UnixMicro())
}

package testserver

import (
	"sync"
	"time"
)

// Clock is the server's time in a test. It stands still until the test moves it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

func newClock() *Clock {
	return &Clock{now: time.Date(2027, time.January, 10, 9, 0, 0, 0, time.UTC)}
}

// Now returns the current time of the clock.
func (clock *Clock) Now() time.Time {
	clock.mutex.Lock()
	defer clock.mutex.Unlock()
	return clock.now
}

// Advance moves the clock forward by duration.
func (clock *Clock) Advance(duration time.Duration) {
	clock.mutex.Lock()
	defer clock.mutex.Unlock()
	clock.now = clock.now.Add(duration)
}

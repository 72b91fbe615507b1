package timeline

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestThrottleMergesSchedulesIntoOneTrailingCall(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		start, callOffsets := time.Now(), make(chan time.Duration, 100)
		throttle := newThrottle(time.Second, func(string) { callOffsets <- time.Since(start) })
		throttle.scheduleCall("poll")
		synctest.Wait()

		for range 50 {
			throttle.scheduleCall("poll")
		}
		<-time.After(time.Minute) // The clock of synctest is virtual.

		assert.Len(t, callOffsets, 2)
		assert.Equal(t, []time.Duration{0, time.Second}, []time.Duration{<-callOffsets, <-callOffsets})
	})
}

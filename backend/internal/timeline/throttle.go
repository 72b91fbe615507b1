package timeline

import (
	"sync"
	"time"
)

// throttle calls a function in the background, at most once per interval for each key.
// The first call starts at once, and a call always starts after the last schedule.
type throttle struct {
	interval time.Duration
	callback func(key string)

	mutex sync.Mutex
	// isPendingByKey has an entry while the key's goroutine runs.
	isPendingByKey map[string]bool
}

func newThrottle(interval time.Duration, callback func(key string)) *throttle {
	return &throttle{interval: interval, callback: callback, isPendingByKey: map[string]bool{}}
}

func (throttle *throttle) scheduleCall(key string) {
	throttle.mutex.Lock()
	defer throttle.mutex.Unlock()
	_, isRunning := throttle.isPendingByKey[key]
	throttle.isPendingByKey[key] = true
	if !isRunning {
		go throttle.runWhilePending(key)
	}
}

func (throttle *throttle) runWhilePending(key string) {
	for throttle.takePending(key) {
		throttle.callback(key)
		time.Sleep(throttle.interval)
	}
}

func (throttle *throttle) takePending(key string) bool {
	throttle.mutex.Lock()
	defer throttle.mutex.Unlock()
	if !throttle.isPendingByKey[key] {
		delete(throttle.isPendingByKey, key)
		return false
	}
	throttle.isPendingByKey[key] = false
	return true
}

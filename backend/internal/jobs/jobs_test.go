package jobs_test

import (
	"context"
	"crypto/rand"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/jobs"
	"zameel/internal/platform"
	"zameel/test/testdb"
)

// jobTimeout only ends a test that would otherwise hang.
const jobTimeout = 30 * time.Second

func newQueue(t *testing.T) *jobs.Queue {
	options, err := redis.ParseURL(testdb.BuildRedisTestURL(t))
	require.NoError(t, err)
	client, name := redis.NewClient(options), "zameel-test-"+rand.Text()
	t.Cleanup(func() {
		ctx := context.Background()
		for _, key := range client.Keys(ctx, "*"+name+"*").Val() {
			client.Del(ctx, key)
		}
		client.SRem(ctx, "asynq:queues", name)
		require.NoError(t, client.Close())
	})
	return jobs.NewQueue(client, name)
}

// distantSchedule never comes due during a test.
const distantSchedule = "@every 24h"

// newRecordingTask returns a task that sends its name to runs.
func newRecordingTask(name, schedule string, runs chan string) platform.Task {
	return platform.Task{Name: name, Schedule: schedule, Run: func(context.Context) error {
		runs <- name
		return nil
	}}
}

func startWorkers(t *testing.T, queue *jobs.Queue, tasks ...platform.Task) {
	stop, err := queue.Start(context.Background(), tasks)
	require.NoError(t, err)
	t.Cleanup(stop)
}

func waitForRun(t *testing.T, runs chan string) string {
	select {
	case name := <-runs:
		return name
	case <-time.After(jobTimeout):
		require.FailNow(t, "no job ran")
		return ""
	}
}

func TestTaskRunsOnItsSchedule(t *testing.T) {
	runs := make(chan string, 100)

	startWorkers(t, newQueue(t), newRecordingTask("sweep", "@every 1s", runs))

	assert.Equal(t, "sweep", waitForRun(t, runs))
}

func TestDuplicateOfAPendingJobIsDropped(t *testing.T) {
	queue, runs := newQueue(t), make(chan string, 100)
	for _, name := range []string{"first", "first", "first", "second"} {
		queue.Enqueue(t.Context(), name)
	}

	startWorkers(t, queue, newRecordingTask("first", distantSchedule, runs), newRecordingTask("second", distantSchedule, runs))

	assert.ElementsMatch(t, []string{"first", "second"}, []string{waitForRun(t, runs), waitForRun(t, runs)})
}

func TestWorkersSurviveAPanickingTask(t *testing.T) {
	queue, runs, panics := newQueue(t), make(chan string, 100), make(chan string, 100)
	panicking := platform.Task{Name: "panic", Schedule: distantSchedule, Run: func(context.Context) error {
		panics <- "panic"
		panic("task failed")
	}}
	startWorkers(t, queue, panicking, newRecordingTask("sweep", distantSchedule, runs))
	queue.Enqueue(t.Context(), "panic")
	waitForRun(t, panics)

	queue.Enqueue(t.Context(), "sweep")

	assert.Equal(t, "sweep", waitForRun(t, runs))
}

func TestInvalidScheduleNamesItsTask(t *testing.T) {
	_, err := newQueue(t).Start(t.Context(), []platform.Task{newRecordingTask("sweep", "sometimes", nil)})

	require.ErrorContains(t, err, "schedule of task sweep")
}

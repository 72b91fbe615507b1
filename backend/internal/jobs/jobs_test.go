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
	options, err := redis.ParseURL(testdb.GetRedisURL())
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

// newRecordingTask returns a task that sends each row ID that it receives to the channel.
func newRecordingTask(schedule string) (platform.Task, chan string) {
	rowIDs := make(chan string, 100)
	return platform.Task{Name: "record", Schedule: schedule, Run: func(_ context.Context, rowID string) error {
		rowIDs <- rowID
		return nil
	}}, rowIDs
}

func startWorkers(t *testing.T, queue *jobs.Queue, tasks ...platform.Task) {
	stop, err := queue.Start(context.Background(), tasks)
	require.NoError(t, err)
	t.Cleanup(stop)
}

func waitForJob(t *testing.T, rowIDs chan string) string {
	select {
	case rowID := <-rowIDs:
		return rowID
	case <-time.After(jobTimeout):
		require.FailNow(t, "no job ran")
		return ""
	}
}

func TestJobEnqueuedByAFinishedRequestRunsWithItsRowID(t *testing.T) {
	queue := newQueue(t)
	task, rowIDs := newRecordingTask("")
	startWorkers(t, queue, task)
	ctx, finishRequest := context.WithCancel(t.Context())
	finishRequest()

	queue.Enqueue(ctx, task.Name, "row-1")

	assert.Equal(t, "row-1", waitForJob(t, rowIDs))
}

func TestDuplicateOfAPendingJobIsDropped(t *testing.T) {
	queue := newQueue(t)
	task, rowIDs := newRecordingTask("")
	for _, rowID := range []string{"row-1", "row-1", "row-1", "row-2"} {
		queue.Enqueue(t.Context(), task.Name, rowID)
	}

	startWorkers(t, queue, task)

	assert.ElementsMatch(t, []string{"row-1", "row-2"}, []string{waitForJob(t, rowIDs), waitForJob(t, rowIDs)})
}

func TestScheduledTaskRunsWithoutARowID(t *testing.T) {
	task, rowIDs := newRecordingTask("@every 1s")

	startWorkers(t, newQueue(t), task)

	assert.Empty(t, waitForJob(t, rowIDs))
}

func TestWorkersSurviveAPanickingTask(t *testing.T) {
	queue := newQueue(t)
	task, rowIDs := newRecordingTask("")
	startWorkers(t, queue, task, platform.Task{Name: "panic", Run: func(_ context.Context, rowID string) error {
		rowIDs <- rowID
		panic("task failed")
	}})
	queue.Enqueue(t.Context(), "panic", "row-1")
	waitForJob(t, rowIDs)

	queue.Enqueue(t.Context(), task.Name, "row-2")

	assert.Equal(t, "row-2", waitForJob(t, rowIDs))
}

func TestInvalidScheduleNamesItsTask(t *testing.T) {
	task, _ := newRecordingTask("sometimes")

	_, err := newQueue(t).Start(t.Context(), []platform.Task{task})

	require.ErrorContains(t, err, "schedule of task record")
}

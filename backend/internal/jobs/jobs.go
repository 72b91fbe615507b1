// Package jobs runs tasks in the background with asynq, on schedules kept by robfig/cron.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"

	"zameel/internal/platform"
)

const (
	workerCount  = 4
	maxRetries   = 3
	taskTimeout  = 5 * time.Minute
	pollInterval = 250 * time.Millisecond
	// uniqueWindow merges the copies of a job that several replicas enqueue at once.
	uniqueWindow = time.Minute
)

// Queue enqueues and runs jobs.
type Queue struct {
	redis  *redis.Client
	client *asynq.Client
	name   string
}

// NewQueue returns the asynq queue with the given name.
func NewQueue(client *redis.Client, name string) *Queue {
	return &Queue{redis: client, client: asynq.NewClientFromRedisClient(client), name: name}
}

// Enqueue adds one run of the task, unless one is already waiting. It only logs a failure, because the schedule repeats.
func (queue *Queue) Enqueue(ctx context.Context, taskName string) {
	_, err := queue.client.EnqueueContext(ctx, asynq.NewTask(taskName, nil),
		asynq.Queue(queue.name), asynq.MaxRetry(maxRetries), asynq.Timeout(taskTimeout), asynq.Unique(uniqueWindow))
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		slog.WarnContext(ctx, "job not enqueued", "task", taskName, "error", err)
	}
}

// Start runs the workers and the schedules of tasks. The returned function waits for running jobs.
func (queue *Queue) Start(ctx context.Context, tasks []platform.Task) (stop func(), err error) {
	if len(tasks) == 0 {
		return func() {}, nil // A worker would take the jobs of other replicas and fail them.
	}
	handlers := asynq.NewServeMux()
	scheduler := cron.New(cron.WithLocation(time.UTC))
	for _, task := range tasks {
		handlers.HandleFunc(task.Name, func(ctx context.Context, _ *asynq.Task) error { return task.Run(ctx) })
		if _, err := scheduler.AddFunc(task.Schedule, func() { queue.Enqueue(ctx, task.Name) }); err != nil {
			return nil, fmt.Errorf("schedule of task %s: %w", task.Name, err)
		}
	}

	workers := asynq.NewServerFromRedisClient(queue.redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{queue.name: 1},
		TaskCheckInterval: pollInterval,
		Logger:            asynqLogger{},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, job *asynq.Task, err error) {
			slog.ErrorContext(ctx, "job failed", "task", job.Type(), "error", err)
		}),
	})
	if err := workers.Start(handlers); err != nil {
		return nil, err
	}
	scheduler.Start()
	return func() {
		<-scheduler.Stop().Done()
		workers.Shutdown()
	}, nil
}

// asynqLogger sends asynq's messages to slog.
type asynqLogger struct{}

func (asynqLogger) Debug(arguments ...any) { slog.Debug(fmt.Sprint(arguments...)) }
func (asynqLogger) Info(arguments ...any)  { slog.Debug(fmt.Sprint(arguments...)) }
func (asynqLogger) Warn(arguments ...any)  { slog.Warn(fmt.Sprint(arguments...)) }
func (asynqLogger) Error(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }
func (asynqLogger) Fatal(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }

// Package app constructs the server from its configuration and adapters, and runs it.
package app

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/redis/go-redis/v9"

	"zameel/internal/config"
	"zameel/internal/database"
	"zameel/internal/httpapi"
	"zameel/internal/jobs"
	"zameel/internal/pagetoken"
	"zameel/internal/platform"
	"zameel/internal/ratelimit"
	"zameel/internal/realtime"
)

// redisTimeout bounds the delay that an unreachable Redis adds to a request, unless REDIS_URL sets its own timeouts.
const redisTimeout = 500 * time.Millisecond

// App is one replica.
type App struct {
	Dependencies platform.Dependencies
	Handler      http.Handler
	Tasks        []platform.Task
	Redis        *redis.Client

	hub     *realtime.Hub
	queue   *jobs.Queue
	metrics *prometheus.Registry
}

// New connects to PostgreSQL and Redis and constructs every dependency.
func New(ctx context.Context, settings config.Config, adapters platform.Adapters) (*App, error) {
	db, err := database.Open(ctx, settings.Database, adapters.Now)
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	redisClient, err := openRedis(ctx, settings.RedisURL)
	if err != nil {
		return nil, err
	}
	pageTokens, err := pagetoken.NewCodec(settings.DeriveKey("page-token"))
	if err != nil {
		return nil, err
	}

	app := &App{
		Redis:   redisClient,
		hub:     realtime.NewHub(redisClient, settings.RedisPrefix),
		queue:   jobs.NewQueue(redisClient, settings.RedisPrefix),
		metrics: prometheus.NewRegistry(),
	}
	app.metrics.MustRegister(collectors.NewGoCollector(), collectors.NewDBStatsCollector(pool, "zameel"),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	app.Dependencies = platform.Dependencies{
		Config: settings, DB: db, PageTokens: pageTokens, Events: app.hub, Adapters: adapters,
	}
	limiter := ratelimit.New(redisClient, settings.RedisPrefix, settings.RateLimitMultiplier)
	server := httpapi.NewServer(app.Dependencies, app.hub, limiter)
	app.Tasks = server.ListTasks()
	app.Handler, err = server.NewRouter(app.metrics)
	return app, err
}

// StartWorkers starts the event relay and the job queue. The returned function stops both and closes all sockets.
func (app *App) StartWorkers(ctx context.Context) (stop func(), err error) {
	stopJobs, err := app.queue.Start(ctx, app.Tasks)
	if err != nil {
		return nil, err
	}
	stopRelay := app.hub.Start(ctx)
	return func() {
		stopRelay()
		stopJobs()
	}, nil
}

// Close closes the connections to PostgreSQL and Redis.
func (app *App) Close() error {
	return errors.Join(app.Redis.Close(), database.Close(app.Dependencies.DB))
}

func openRedis(ctx context.Context, redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is invalid, expected redis:// or rediss:// and [user:password@]host[:port][/database]")
	}
	options.DialTimeout = cmp.Or(options.DialTimeout, redisTimeout)
	options.ReadTimeout = cmp.Or(options.ReadTimeout, redisTimeout)
	options.WriteTimeout = cmp.Or(options.WriteTimeout, redisTimeout)
	options.DialerRetries, options.MaxRetries = 1, 1
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, fmt.Errorf("cannot connect to Redis at %s (REDIS_URL): %w", options.Addr, err)
	}
	return client, nil
}

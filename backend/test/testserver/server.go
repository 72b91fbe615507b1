// Package testserver runs the production router on real PostgreSQL and Redis, with one database per test.
package testserver

import (
	"context"
	"crypto/rand"
	"log/slog"
	"maps"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zameel/dev/fake"
	"zameel/internal/app"
	"zameel/internal/config"
	"zameel/internal/platform"
	"zameel/test/fakemodel"
	"zameel/test/testdb"
)

func init() {
	slog.SetLogLoggerLevel(slog.LevelWarn)
}

// Server is one running replica with its fakes.
type Server struct {
	URL          string
	DB           *gorm.DB
	Dependencies platform.Dependencies
	Clock        *Clock
	Mailbox      *fake.Mailbox
	Pushes       *fake.PushRecorder
	Model        *fakemodel.Model
	// Environment holds the variables that the replica was configured from.
	Environment map[string]string
	// Stop shuts the replica down. The test's cleanup also calls it.
	Stop func()

	t     testing.TB
	tasks []platform.Task
}

// Option changes the environment or the adapters before the server starts.
type Option func(environment map[string]string, adapters *platform.Adapters)

// WithEnvironment sets environment variables of the server.
func WithEnvironment(variables map[string]string) Option {
	return func(environment map[string]string, _ *platform.Adapters) { maps.Copy(environment, variables) }
}

// New starts a server on a new database with an empty catalog.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{t: t, Clock: newClock(), Mailbox: &fake.Mailbox{}, Pushes: &fake.PushRecorder{}, Model: fakemodel.New()}
	modelServer := httptest.NewServer(server.Model)
	t.Cleanup(modelServer.Close)

	server.Environment = map[string]string{
		"DATABASE_URL":       testdb.CreateMigrated(t),
		"DATABASE_POOL_SIZE": "8",
		"REDIS_URL":          testdb.BuildRedisTestURL(t),
		"REDIS_PREFIX":       "zameel-test-" + rand.Text(),
		"JWT_SECRET":         rand.Text() + rand.Text(),
		"SMTP_URL":           "smtp://127.0.0.1",
		"MAIL_FROM":          "zameel@example.org",
		"UPLOAD_DIR":         t.TempDir(),
		"OPENAI_API_KEY":     "fake",
		"OPENAI_BASE_URL":    modelServer.URL,
	}
	adapters := platform.Adapters{Now: server.Clock.Now, Mail: server.Mailbox, Google: fake.Google{}, Push: server.Pushes}
	for _, applyOption := range options {
		applyOption(server.Environment, &adapters)
	}
	server.start(adapters)
	return server
}

// StartReplica starts another replica on the same database, Redis prefix and fakes.
func (server *Server) StartReplica() *Server {
	replica := *server
	replica.start(server.Dependencies.Adapters)
	return &replica
}

func (server *Server) start(adapters platform.Adapters) {
	t := server.t
	settings, err := config.Load(server.Environment)
	require.NoError(t, err)
	replica, err := app.New(t.Context(), settings, adapters)
	require.NoError(t, err)
	// A schedule follows the wall clock, and would run a task at an arbitrary point of a test. Tests call RunTask.
	server.tasks, replica.Tasks = replica.Tasks, nil
	stopWorkers, err := replica.StartWorkers(context.Background())
	require.NoError(t, err)
	listener := httptest.NewServer(replica.Handler)

	server.URL, server.DB, server.Dependencies = listener.URL, replica.Dependencies.DB, replica.Dependencies
	server.Stop = sync.OnceFunc(func() {
		listener.Close()
		stopWorkers()
	})
	t.Cleanup(func() {
		server.Stop()
		deleteRedisKeys(t, replica)
		require.NoError(t, replica.Close())
	})
}

func deleteRedisKeys(t testing.TB, replica *app.App) {
	ctx, prefix := context.Background(), replica.Dependencies.Config.RedisPrefix
	keys, err := replica.Redis.Keys(ctx, "*"+prefix+"*").Result()
	require.NoError(t, err)
	for _, key := range keys {
		require.NoError(t, replica.Redis.Del(ctx, key).Err())
	}
	require.NoError(t, replica.Redis.SRem(ctx, "asynq:queues", prefix).Err())
}

// RunTask runs the named task once, as its schedule would, and waits for it.
func (server *Server) RunTask(name string) {
	server.t.Helper()
	for _, task := range server.tasks {
		if task.Name == name {
			require.NoError(server.t, task.Run(server.t.Context()))
			return
		}
	}
	require.FailNow(server.t, "no task is named "+name)
}

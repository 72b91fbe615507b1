package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 60 * time.Second
	writeTimeout      = 90 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 * 1024
	// shutdownTimeout lets an assistant call, which takes up to 30 s, finish.
	shutdownTimeout = 35 * time.Second
)

// Serve runs the replica until ctx is cancelled, then waits for running requests and jobs.
func (app *App) Serve(ctx context.Context) error {
	stopWorkers, err := app.StartWorkers(ctx)
	if err != nil {
		return err
	}
	defer stopWorkers()

	settings := app.Dependencies.Config
	servers, ctx := errgroup.WithContext(ctx)
	servers.Go(func() error { return serveHTTP(ctx, settings.HTTPAddr, app.Handler) })
	if settings.MetricsAddr != "" {
		servers.Go(func() error {
			return serveHTTP(ctx, settings.MetricsAddr, promhttp.HandlerFor(app.metrics, promhttp.HandlerOpts{}))
		})
	}
	return servers.Wait()
}

func serveHTTP(ctx context.Context, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return err
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())
	shutdownErrors := make(chan error, 1)
	context.AfterFunc(ctx, func() {
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		shutdownErrors <- server.Shutdown(shutdownContext)
	})
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return <-shutdownErrors
}

func init() {
	redis.SetLogger(redisLogger{})
}

// redisLogger sends go-redis's messages to slog. Each failure also reaches its caller as an error.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, arguments...))
}

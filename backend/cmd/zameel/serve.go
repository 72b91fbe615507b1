package main

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"runtime/debug"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"

	"zameel/internal/app"
	"zameel/internal/config"
	"zameel/internal/database"
	"zameel/internal/googleauth"
	"zameel/internal/mail"
	"zameel/internal/platform"
)

const (
	googleKeysTimeout = 10 * time.Second
	// defaultGCPercent applies unless GOGC is set. The live heap is small, so Go's 100 collects too often.
	defaultGCPercent = 300
)

func newServeCommand() *cli.Command {
	return &cli.Command{
		Name:  "serve",
		Usage: "serve HTTP and WebSocket, and run background jobs",
		Action: func(ctx context.Context, _ *cli.Command) error {
			replica, err := openApp(ctx)
			if err != nil {
				return err
			}
			defer replica.Close()
			if os.Getenv("GOGC") == "" {
				debug.SetGCPercent(defaultGCPercent)
			}
			return replica.Serve(ctx)
		},
	}
}

// openApp constructs the server with the real mail and Google adapters.
func openApp(ctx context.Context) (*app.App, error) {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return nil, err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
	if err := os.MkdirAll(settings.UploadDir, 0o750); err != nil {
		return nil, fmt.Errorf("UPLOAD_DIR is unusable: %w", err)
	}

	adapters := platform.Adapters{Now: platform.Now}
	if adapters.Mail, err = mail.NewSender(settings.SMTPURL, settings.MailFrom); err != nil {
		return nil, err
	}
	if len(settings.GoogleClientIDs) > 0 {
		adapters.Google, err = googleauth.NewVerifier(ctx, &http.Client{Timeout: googleKeysTimeout}, settings.GoogleClientIDs)
		if err != nil {
			return nil, err
		}
	}
	replica, err := app.New(ctx, settings, adapters)
	if err != nil {
		return nil, err
	}
	return replica, database.RequireMigrated(ctx, replica.Dependencies.DB)
}

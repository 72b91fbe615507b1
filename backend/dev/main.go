// Command dev runs the server for development and browser tests: with fakes for mail, push,
// Google and the model, on a database that it creates and fills with demo data.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net/http/httptest"
	"os"
	"os/signal"
	"path/filepath"
	"strconv"
	"syscall"

	"github.com/caarlos0/env/v11"

	"zameel/dev/demo"
	"zameel/dev/fake"
	"zameel/internal/app"
	"zameel/internal/config"
	"zameel/internal/platform"
	"zameel/test/fakemodel"
	"zameel/test/testdb"
)

type options struct {
	port int
	// throwawayDatabase names a database to recreate on each start, in place of the one in DATABASE_URL.
	throwawayDatabase string
}

func main() {
	var parsed options
	flag.IntVar(&parsed.port, "port", 8080, "port of the API")
	flag.StringVar(&parsed.throwawayDatabase, "throwaway-database", "", "drop, recreate and use the database with this name")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, parsed)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, parsed options) error {
	databaseName, databaseURL, err := createDatabase(ctx, parsed.throwawayDatabase)
	if err != nil {
		return err
	}
	modelServer := httptest.NewServer(fakemodel.New())
	defer modelServer.Close()
	settings, err := config.Load(buildEnvironment(parsed.port, databaseName, databaseURL, modelServer.URL))
	if err != nil {
		return err
	}
	if err := os.MkdirAll(settings.UploadDir, 0o750); err != nil {
		return err
	}
	slog.SetDefault(slog.New(withoutRequestLogs{slog.NewTextHandler(os.Stdout, nil)}))

	mailbox, pushes := &fake.Mailbox{}, &fake.PushRecorder{}
	replica, err := app.New(ctx, settings, platform.Adapters{Now: platform.Now, Mail: mailbox, Google: fake.Google{}, Push: pushes})
	if err != nil {
		return err
	}
	defer replica.Close()
	if err := prepareData(ctx, replica.Dependencies); err != nil {
		return err
	}
	replica.Handler = addDevRoutes(replica, mailbox, pushes)
	printWelcome(parsed.port)
	return replica.Serve(ctx)
}

func buildEnvironment(port int, databaseName, databaseURL, fakeModelURL string) map[string]string {
	environment := env.ToMap(os.Environ())
	environment["HTTP_ADDR"] = ":" + strconv.Itoa(port)
	environment["DATABASE_URL"] = databaseURL
	environment["REDIS_URL"] = testdb.GetRedisURL()
	for name, defaultValue := range map[string]string{
		"REDIS_PREFIX": databaseName,
		"JWT_SECRET":   "development-only-secret-of-32-bytes",
		"SMTP_URL":     "smtp://127.0.0.1",
		"MAIL_FROM":    "hello@zameel.example",
		"UPLOAD_DIR":   filepath.Join("..", ".local", "uploads", databaseName),
	} {
		environment[name] = cmp.Or(environment[name], defaultValue)
	}
	if environment["OPENAI_API_KEY"] == "" {
		environment["OPENAI_API_KEY"], environment["OPENAI_BASE_URL"] = "fake", fakeModelURL
	}
	return environment
}

func printWelcome(port int) {
	fmt.Printf("\nZameel is ready.\n  Browser preview  http://localhost:%d\n", port+1)
	for _, address := range listNetworkAddresses() {
		fmt.Printf("  Phone (Expo Go)  exp://%s:%d\n", address, port+1)
	}
	fmt.Printf("  API              http://localhost:%d\n\nTest logins (the code appears here; any other address starts a new account):\n", port)
	for _, login := range demo.Logins {
		fmt.Printf("  %-30s %s\n", login.Email, login.Description)
	}
	fmt.Println()
}

// withoutRequestLogs keeps the sign-in codes visible in the terminal.
type withoutRequestLogs struct{ slog.Handler }

func (handler withoutRequestLogs) Handle(ctx context.Context, record slog.Record) error {
	if record.Message == "request" {
		return nil
	}
	return handler.Handler.Handle(ctx, record)
}

// Package testdb creates and drops databases on the PostgreSQL server at DATABASE_URL.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// GetRedisURL returns REDIS_URL or its local default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// BuildRedisTestURL returns GetRedisURL with timeouts that a busy machine does not reach.
func BuildRedisTestURL(t testing.TB) string {
	address, err := url.Parse(GetRedisURL())
	require.NoError(t, err)
	address.RawQuery = "dial_timeout=30s&read_timeout=30s&write_timeout=30s"
	return address.String()
}

// GetServerURL returns DATABASE_URL or its local default.
func GetServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/zameel_dev?sslmode=disable")
}

// BuildURL returns the address of the named database on the same server.
func BuildURL(name string) (string, error) {
	address, err := url.Parse(GetServerURL())
	if err != nil {
		return "", fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	address.Path = name
	return address.String(), nil
}

// RunAsAdmin calls run with a connection to the server's maintenance database.
func RunAsAdmin(ctx context.Context, run func(admin *pgx.Conn) error) error {
	adminURL, err := BuildURL("postgres")
	if err != nil {
		return err
	}
	admin, err := pgx.Connect(ctx, adminURL)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL (DATABASE_URL): %s", strings.Join(strings.Fields(err.Error()), " "))
	}
	defer admin.Close(ctx)
	return run(admin)
}

// CreateIfMissing creates the named database unless it exists.
func CreateIfMissing(ctx context.Context, admin *pgx.Conn, name string) error {
	if exists, err := hasDatabase(ctx, admin, name); err != nil || exists {
		return err
	}
	_, err := admin.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	return err
}

func hasDatabase(ctx context.Context, admin *pgx.Conn, name string) (exists bool, err error) {
	err = admin.QueryRow(ctx, "SELECT count(*) > 0 FROM pg_database WHERE datname = $1", name).Scan(&exists)
	return exists, err
}

// Drop drops the named database if it exists.
func Drop(ctx context.Context, name string) error {
	return RunAsAdmin(ctx, func(admin *pgx.Conn) error {
		_, err := admin.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

// CreateMigrated returns the address of a new database with the schema and no rows. It is dropped when the test ends.
func CreateMigrated(t testing.TB) string {
	t.Helper()
	templateName, err := prepareTemplate()
	require.NoError(t, err)
	return Create(t, "TEMPLATE "+templateName)
}

// Create returns the address of a new database made with the given CREATE DATABASE options.
// It is dropped when the test ends.
func Create(t testing.TB, options string) string {
	t.Helper()
	name := "zameel_test_" + strings.ToLower(rand.Text())
	require.NoError(t, RunAsAdmin(t.Context(), func(admin *pgx.Conn) error {
		_, err := admin.Exec(t.Context(), "CREATE DATABASE "+name+" "+options)
		return err
	}))
	t.Cleanup(func() { require.NoError(t, Drop(context.Background(), name)) })
	databaseURL, err := BuildURL(name)
	require.NoError(t, err)
	return databaseURL
}

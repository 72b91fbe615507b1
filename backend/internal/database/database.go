// Package database opens PostgreSQL, applies migrations and classifies driver errors.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"zameel/internal/config"
)

const connectTimeout = 5 * time.Second

// Open connects to PostgreSQL. GORM takes CreatedAt and UpdatedAt values from now.
func Open(ctx context.Context, settings config.Database, now func() time.Time) (*gorm.DB, error) {
	connection, err := pgx.ParseConfig(settings.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	connection.ConnectTimeout = connectTimeout
	// JIT compilation takes longer than any query here.
	connection.RuntimeParams["jit"] = "off"

	pool := stdlib.OpenDB(*connection)
	pool.SetMaxOpenConns(settings.DatabasePoolSize)
	pool.SetMaxIdleConns(settings.DatabasePoolSize)
	if err := pool.PingContext(ctx); err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL at %s:%d (DATABASE_URL): %w", connection.Host, connection.Port, err)
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints parameter values, which hold personal data. Callers log the returned errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		NowFunc:                now,
		ClauseBuilders:         map[string]clause.ClauseBuilder{"LIMIT": buildLiteralLimit},
	})
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

package testdb

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"sync"

	"github.com/jackc/pgx/v5"

	"zameel/internal/config"
	"zameel/internal/database"
	"zameel/internal/platform"
	"zameel/migrations"
)

// prepareTemplate migrates one template database per version of the migrations. Test processes
// share it, under an advisory lock that ends with the admin connection. It gets its name only when
// it is complete, so nobody connects to it: a connection would make another process's copy fail.
var prepareTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	migrationsHash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := fmt.Sprintf("zameel_schema_%x", migrationsHash[:8])
	return name, RunAsAdmin(ctx, func(admin *pgx.Conn) error {
		if _, err := admin.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
			return err
		}
		if exists, err := hasDatabase(ctx, admin, name); err != nil || exists {
			return err
		}
		draftName := name + "_draft"
		if err := CreateIfMissing(ctx, admin, draftName); err != nil {
			return err
		}
		if err := migrateDatabase(ctx, draftName); err != nil {
			return err
		}
		_, err := admin.Exec(ctx, "ALTER DATABASE "+draftName+" RENAME TO "+name)
		return err
	})
})

func migrateDatabase(ctx context.Context, name string) error {
	databaseURL, err := BuildURL(name)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, config.Database{DatabaseURL: databaseURL, DatabasePoolSize: 2}, platform.Now)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return database.Migrate(ctx, db)
}

func hashMigrations() ([]byte, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return nil, err
		}
		hash.Write(content)
	}
	return hash.Sum(nil), nil
}

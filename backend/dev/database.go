package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"zameel/dev/demo"
	"zameel/internal/catalog"
	"zameel/internal/database"
	"zameel/internal/platform"
	"zameel/test/testdb"
)

// createDatabase creates the database in DATABASE_URL if it is missing, or recreates throwawayName if one is given.
func createDatabase(ctx context.Context, throwawayName string) (name, databaseURL string, err error) {
	connection, err := pgx.ParseConfig(testdb.GetServerURL())
	if err != nil {
		return "", "", fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	name = connection.Database
	if throwawayName != "" {
		name = throwawayName
		if err := testdb.Drop(ctx, name); err != nil {
			return "", "", err
		}
	}
	if err := testdb.RunAsAdmin(ctx, func(admin *pgx.Conn) error { return testdb.CreateIfMissing(ctx, admin, name) }); err != nil {
		return "", "", err
	}
	databaseURL, err = testdb.BuildURL(name)
	return name, databaseURL, err
}

func prepareData(ctx context.Context, dependencies platform.Dependencies) error {
	if err := database.Migrate(ctx, dependencies.DB); err != nil {
		return err
	}
	if err := catalog.LoadBuiltIn(ctx, dependencies.DB); err != nil {
		return err
	}
	return demo.Load(ctx, dependencies)
}

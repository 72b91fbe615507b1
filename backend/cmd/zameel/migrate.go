package main

import (
	"context"
	"fmt"

	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"zameel/internal/catalog"
	"zameel/internal/database"
)

func newMigrateCommand() *cli.Command {
	return &cli.Command{
		Name:  "migrate",
		Usage: "apply migrations and, on a new database, load the built-in university catalog",
		Action: func(ctx context.Context, _ *cli.Command) error {
			return runWithDatabase(ctx, func(db *gorm.DB) error {
				if err := database.Migrate(ctx, db); err != nil {
					return err
				}
				if err := catalog.LoadBuiltIn(ctx, db); err != nil {
					return err
				}
				fmt.Println("The database is up to date.")
				return nil
			})
		},
	}
}

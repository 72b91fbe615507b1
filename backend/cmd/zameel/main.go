// Command zameel is the production server and its operator commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"zameel/internal/config"
	"zameel/internal/database"
	"zameel/internal/platform"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	command := &cli.Command{
		Name:  "zameel",
		Usage: "the Zameel server",
		Commands: []*cli.Command{
			newMigrateCommand(),
			newServeCommand(),
			newImportCommand(),
			newGrantModeratorCommand(),
			newProcessDeletionCommand(),
		},
	}
	err := command.Run(ctx, os.Args)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "zameel:", err)
		os.Exit(1)
	}
}

// runWithDatabase calls run with a connection to the database at DATABASE_URL.
func runWithDatabase(ctx context.Context, run func(db *gorm.DB) error) error {
	settings, err := config.LoadDatabase(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings, platform.Now)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return run(db)
}

// getOnlyArgument returns the single positional argument that the command's ArgsUsage names.
func getOnlyArgument(command *cli.Command) (string, error) {
	if command.NArg() != 1 {
		return "", fmt.Errorf("expected one argument: %s %s", command.FullName(), command.ArgsUsage)
	}
	return command.Args().First(), nil
}

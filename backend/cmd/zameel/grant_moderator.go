package main

import (
	"context"
	"fmt"

	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"zameel/internal/account"
)

func newGrantModeratorCommand() *cli.Command {
	return &cli.Command{
		Name:      "grant-moderator",
		Usage:     "give an existing account the moderator role",
		ArgsUsage: "EMAIL",
		Action: func(ctx context.Context, command *cli.Command) error {
			email, err := getOnlyArgument(command)
			if err != nil {
				return err
			}
			return runWithDatabase(ctx, func(db *gorm.DB) error {
				if err := account.GrantModerator(ctx, db, email); err != nil {
					return err
				}
				fmt.Println(email, "is now a moderator.")
				return nil
			})
		},
	}
}

package main

import (
	"context"
	"fmt"

	"github.com/urfave/cli/v3"

	"zameel/internal/deletion"
)

func newProcessDeletionCommand() *cli.Command {
	return &cli.Command{
		Name:      "process-deletion",
		Usage:     "process an account's pending deletion request now; needs the environment of serve",
		ArgsUsage: "EMAIL",
		Action: func(ctx context.Context, command *cli.Command) error {
			email, err := getOnlyArgument(command)
			if err != nil {
				return err
			}
			replica, err := openApp(ctx)
			if err != nil {
				return err
			}
			defer replica.Close()
			if err := deletion.New(replica.Dependencies).ProcessRequest(ctx, email); err != nil {
				return err
			}
			fmt.Println("The account", email, "and its data are deleted.")
			return nil
		},
	}
}

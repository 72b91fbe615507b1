package main

import "github.com/urfave/cli/v3"

func newProcessDeletionCommand() *cli.Command {
	return &cli.Command{Name: "process-deletion", Hidden: true}
}

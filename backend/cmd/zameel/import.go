package main

import (
	"context"
	"fmt"
	"os"
	"strings"

	"github.com/schollz/progressbar/v3"
	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"zameel/internal/catalogimport"
	"zameel/internal/database"
)

type importFunction func(catalogimport.Importer, []byte) (catalogimport.Summary, error)

func newImportCommand() *cli.Command {
	return &cli.Command{
		Name:  "import",
		Usage: "add approved catalog entries from a CSV file",
		Commands: []*cli.Command{
			newImportSubcommand("universities", "name, country_code; optional: name_ar, aliases, city, lat, lng, domains, website, source_id",
				catalogimport.Importer.ImportUniversities),
			newImportSubcommand("professors", "university, name, department; optional: name_ar", catalogimport.Importer.ImportProfessors),
			newImportSubcommand("courses", "university, code, title", catalogimport.Importer.ImportCourses),
		},
		Action: func(_ context.Context, command *cli.Command) error {
			return fmt.Errorf("expected %s universities|professors|courses FILE", command.FullName())
		},
	}
}

func newImportSubcommand(name, columns string, importFile importFunction) *cli.Command {
	return &cli.Command{
		Name:      name,
		Usage:     "columns: " + columns,
		ArgsUsage: "FILE",
		Action: func(ctx context.Context, command *cli.Command) error {
			path, err := getOnlyArgument(command)
			if err != nil {
				return err
			}
			content, err := os.ReadFile(path)
			if err != nil {
				return err
			}
			return runWithDatabase(ctx, func(db *gorm.DB) error {
				if err := database.RequireMigrated(ctx, db); err != nil {
					return err
				}
				summary, err := importFile(catalogimport.Importer{DB: db.WithContext(ctx), OnProgress: newProgressReporter(name)}, content)
				if err != nil {
					return fmt.Errorf("nothing was imported from %s: %w", path, err)
				}
				printSummary(name, summary)
				return nil
			})
		},
	}
}

// newProgressReporter returns a function that draws a progress bar on standard error.
func newProgressReporter(name string) func(writtenCount, totalCount int) {
	var bar *progressbar.ProgressBar
	return func(writtenCount, totalCount int) {
		if bar == nil {
			bar = progressbar.Default(int64(totalCount), "Writing "+name)
		}
		_ = bar.Set(writtenCount) // a failed write to the terminal must not fail the import
	}
}

func printSummary(name string, summary catalogimport.Summary) {
	fmt.Printf("Imported %s: %d added, %d updated, %d unchanged.\n", name, summary.AddedCount, summary.UpdatedCount, summary.UnchangedCount)
	if len(summary.IgnoredColumns) > 0 {
		fmt.Println("Ignored columns:", strings.Join(summary.IgnoredColumns, ", "))
	}
}

package catalogimport

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"zameel/internal/textnorm"
)

// The length limits equal those of the Suggestion schema.
const (
	maxNameLength       = 200
	maxDepartmentLength = 120
	maxCodeLength       = 30
)

const maxReportedRows = 50

// row is one data row. It records the faults that parsing its cells finds.
type row struct {
	line  int
	cells []string
	// columnIndexes maps a column name to its index in cells.
	columnIndexes map[string]int
	faults        []string
}

func (row *row) addFault(format string, arguments ...any) {
	row.faults = append(row.faults, fmt.Sprintf(format, arguments...))
}

// getCell returns the cleaned cell of a column, or an empty string if the file or the row lacks it.
func (row *row) getCell(column string) string {
	if index, exists := row.columnIndexes[column]; exists && index < len(row.cells) {
		return row.cells[index]
	}
	return ""
}

func (row *row) parseText(column string, maxLength int) string {
	text := row.getCell(column)
	if length := utf8.RuneCountInString(text); length > maxLength {
		row.addFault("%s has %d characters; the limit is %d", column, length, maxLength)
	}
	return text
}

// parseRequiredText returns the cell and its folded form.
func (row *row) parseRequiredText(column string, maxLength int) (text, folded string) {
	text = row.parseText(column, maxLength)
	folded = textnorm.Fold(text)
	if text == "" {
		row.addFault("%s is empty", column)
	} else if folded == "" {
		row.addFault("%s %q has no letter or digit", column, text)
	}
	return text, folded
}

// requireValidRows returns an error that lists the faulty rows by line and cause, or nil.
func requireValidRows(rows []row) error {
	var report strings.Builder
	invalidCount := 0
	for _, row := range rows {
		if len(row.faults) == 0 {
			continue
		}
		if invalidCount++; invalidCount <= maxReportedRows {
			fmt.Fprintf(&report, "\nline %d: %s", row.line, strings.Join(row.faults, "; "))
		}
	}
	if invalidCount == 0 {
		return nil
	}
	if invalidCount > maxReportedRows {
		fmt.Fprintf(&report, "\nand %d more", invalidCount-maxReportedRows)
	}
	return fmt.Errorf("invalid rows (%d of %d):%s", invalidCount, len(rows), report.String())
}

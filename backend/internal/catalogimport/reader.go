package catalogimport

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"zameel/internal/entrytext"
	"zameel/internal/textnorm"
)

// maxHeaderSearchRows is the number of rows, title rows included, in which the header must appear.
const maxHeaderSearchRows = 20

var separators = []rune{',', ';', '\t'}

// readRows returns the non-empty data rows of a CSV file and the headings that name no known column.
func readRows(content []byte, requiredColumns, optionalColumns []string) (rows []row, ignoredColumns []string, err error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return nil, nil, err
	}
	if !utf8.Valid(decoded) || slices.Contains(decoded, 0) {
		return nil, nil, errors.New(`the file is not UTF-8 text; in a spreadsheet, save it as "CSV UTF-8"`)
	}
	text := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(decoded))
	reader, header, err := findHeader(text, requiredColumns)
	if err != nil {
		return nil, nil, err
	}
	columnIndexes, ignoredColumns, err := mapColumns(header, slices.Concat(requiredColumns, optionalColumns))
	if err != nil {
		return nil, nil, err
	}
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, ignoredColumns, nil
		} else if err != nil {
			return nil, nil, err
		}
		next := buildRow(reader, record, header, columnIndexes)
		if !isBlank(next.cells) && !slices.Equal(next.cells, header) {
			rows = append(rows, next)
		}
	}
}

// findHeader returns the first row that has every required column, and a reader positioned after it.
func findHeader(text string, requiredColumns []string) (*csv.Reader, []string, error) {
	fewestMissing := requiredColumns
	for _, separator := range separators {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes = separator, -1, true
		reader.TrimLeadingSpace = separator != '\t'
		for range maxHeaderSearchRows {
			record, err := reader.Read()
			if err != nil {
				break
			}
			missing := slices.DeleteFunc(slices.Clone(requiredColumns), func(column string) bool {
				return slices.ContainsFunc(record, func(heading string) bool { return isHeadingOf(heading, column) })
			})
			if len(missing) == 0 {
				return reader, cleanCells(record), nil
			}
			if len(missing) < len(fewestMissing) {
				fewestMissing = missing
			}
		}
	}
	return nil, nil, fmt.Errorf("the header row lacks the column %s; the required columns are %s",
		strings.Join(fewestMissing, ", "), strings.Join(requiredColumns, ", "))
}

func isHeadingOf(heading, column string) bool {
	return textnorm.FoldCode(heading) == textnorm.FoldCode(column)
}

func mapColumns(header, columns []string) (columnIndexes map[string]int, ignoredColumns []string, err error) {
	columnIndexes = map[string]int{}
	for index, heading := range header {
		match := slices.IndexFunc(columns, func(column string) bool { return isHeadingOf(heading, column) })
		if match < 0 {
			if heading != "" {
				ignoredColumns = append(ignoredColumns, heading)
			}
			continue
		}
		if _, isRepeated := columnIndexes[columns[match]]; isRepeated {
			return nil, nil, fmt.Errorf("the header row has the column %s twice", columns[match])
		}
		columnIndexes[columns[match]] = index
	}
	return columnIndexes, ignoredColumns, nil
}

func buildRow(reader *csv.Reader, record, header []string, columnIndexes map[string]int) row {
	line, _ := reader.FieldPos(0)
	next := row{line: line, cells: cleanCells(record), columnIndexes: columnIndexes}
	// With LazyQuotes, a cell whose quotation mark is never closed takes in the rows that follow it.
	if slices.ContainsFunc(record, func(cell string) bool {
		return strings.Contains(cell, "\n") && strings.ContainsRune(cell, reader.Comma)
	}) {
		next.addFault("a quotation mark is not closed on this line")
	}
	columnCount := len(header)
	for header[columnCount-1] == "" {
		columnCount--
	}
	if len(next.cells) > columnCount && !isBlank(next.cells[columnCount:]) {
		next.addFault("the row has more cells than the header's %d; put quotation marks around a cell that contains %q", columnCount, reader.Comma)
	}
	return next
}

func cleanCells(record []string) []string {
	cells := make([]string, len(record))
	for index, cell := range record {
		cells[index] = entrytext.Clean(cell)
	}
	return cells
}

func isBlank(cells []string) bool {
	return !slices.ContainsFunc(cells, func(cell string) bool { return cell != "" })
}

package catalogimport

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
	"pgregory.net/rapid"

	"zameel/internal/entrytext"
)

const cleanFile = "code,title\nCS 101,\"Logic, Sets\"\nCS 102,برمجة\n"

func readCourseCells(content string) ([][2]string, error) {
	rows, _, err := readRows([]byte(content), []string{"code", "title"}, nil)
	if err != nil {
		return nil, err
	}
	var cells [][2]string
	for _, row := range rows {
		cells = append(cells, [2]string{row.getCell("code"), row.getCell("title")})
	}
	return cells, requireValidRows(rows)
}

func TestSpreadsheetFileReadsLikeACleanOne(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)
	require.NoError(t, err)

	for name, content := range map[string]string{
		"BOM":                 "\ufeff" + cleanFile,
		"UTF-16":              utf16File,
		"CRLF":                strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                  strings.ReplaceAll(cleanFile, "\n", "\r"),
		"semicolons":          "sep=;\ncode;title\nCS 101;Logic, Sets\nCS 102;برمجة",
		"tabs":                "code\ttitle\nCS 101\tLogic, Sets\nCS 102\tبرمجة",
		"header case, order":  " TITLE ,Code\n\"Logic, Sets\",CS 101\nبرمجة,CS 102",
		"empty rows, columns": ",code,title,\n\n,CS 101,\"Logic, Sets\",\n,,,\n,CS 102,برمجة,\n",
		"title row":           "Courses of 2026,\n,\n" + cleanFile,
		"repeated header":     "code,title\nCS 101,\"Logic, Sets\"\ncode,title\nCS 102,برمجة\n",
		"spaces":              "code, title\nCS\u00a0101 , \"Logic,  Sets\"\nCS 102,\u200fبرمجة\n",
		"line break in cell":  "code,title\n\"CS\n101\",\"Logic, Sets\"\nCS 102,برمجة\n",
	} {
		t.Run(name, func(t *testing.T) {
			cells, err := readCourseCells(content)

			require.NoError(t, err)
			assert.Equal(t, [][2]string{{"CS 101", "Logic, Sets"}, {"CS 102", "برمجة"}}, cells)
		})
	}
}

func TestUnreadableFileGivesItsCause(t *testing.T) {
	for content, expectedMessage := range map[string]string{
		"":                                     "lacks the column code, title",
		"code,name\nCS 101,Logic":              "lacks the column title",
		"code,title,Title\nCS 101,Logic,Logic": "has the column title twice",
		"code,title\nCS 101,\xe3\xe4\xd8\xde":  `save it as "CSV UTF-8"`,
		"code,title\n\nCS 101,Logic, Sets":     "line 3: the row has more cells than the header",
		"code,title\nCS 101,\"Logic\nCS 102,A": "line 2: a quotation mark is not closed",
	} {
		_, err := readCourseCells(content)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestAnyTitleSurvivesAnySeparator(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		title := entrytext.Clean(rapid.StringOf(rapid.RuneFrom([]rune(`aé ب,;"'|=`))).Draw(t, "title"))
		var content strings.Builder
		writer := csv.NewWriter(&content)
		writer.Comma, writer.UseCRLF = rapid.SampledFrom(separators).Draw(t, "separator"), rapid.Bool().Draw(t, "useCRLF")
		require.NoError(t, writer.WriteAll([][]string{{"code", "title"}, {"CS 101", title}}))

		cells, err := readCourseCells(content.String())

		require.NoError(t, err)
		assert.Equal(t, [][2]string{{"CS 101", title}}, cells)
	})
}

package isbn_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"zameel/internal/isbn"
)

func TestParseAcceptsTypedAndPastedForms(t *testing.T) {
	for input, expected := range map[string]isbn.ISBN{
		"9780306406157":                 "9780306406157",
		" 978-0-306-40615-7 ":           "9780306406157",
		"978 0 306 40615 7":             "9780306406157",
		"978–0–306–40615–7":             "9780306406157",
		"٩٧٨٠٣٠٦٤٠٦١٥٧":                 "9780306406157",
		"۹۷۸۰۳۰۶۴۰۶۱۵۷":                 "9780306406157",
		"ISBN-13: \u200e978-0306406157": "9780306406157",
		"ردمك: 9780306406157":           "9780306406157",
		"isbn 10: 0-306-40615-2":        "0306406152",
		"ISBN 1305270339":               "1305270339",
		"0-8044-2957-x":                 "080442957X",
		"979-10-90636-07-1":             "9791090636071",
	} {
		number, err := isbn.Parse(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, number, input)
	}
}

func TestParseNamesTheCauseOfAFailure(t *testing.T) {
	for input, expected := range map[string]error{
		"9780306406158":  isbn.ErrChecksum,
		"9780306406159":  isbn.ErrChecksum,
		"0306406153":     isbn.ErrChecksum,
		"":               isbn.ErrFormat,
		"978030640615":   isbn.ErrFormat,
		"978030640615X":  isbn.ErrFormat,
		"4006381333931":  isbn.ErrFormat,
		"9780306406157a": isbn.ErrFormat,
	} {
		_, err := isbn.Parse(input)

		assert.ErrorIs(t, err, expected, input)
	}
}

func TestBothFormsListTheSamePair(t *testing.T) {
	expected := []string{"9780306406157", "0306406152"}

	assert.Equal(t, expected, isbn.ISBN("9780306406157").ListForms())
	assert.Equal(t, expected, isbn.ISBN("0306406152").ListForms())
}

func TestPrefix979HasNoShortForm(t *testing.T) {
	assert.Equal(t, []string{"9791090636071"}, isbn.ISBN("9791090636071").ListForms())
}

var payloads = rapid.StringMatching(`(97[89])?[0-9]{9}`)

func listValidCompletions(payload string) []isbn.ISBN {
	var numbers []isbn.ISBN
	for _, checkDigit := range "0123456789X" {
		if number, err := isbn.Parse(payload + string(checkDigit)); err == nil {
			numbers = append(numbers, number)
		}
	}
	return numbers
}

func TestEachPayloadHasExactlyOneCheckDigit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		assert.Len(t, listValidCompletions(payloads.Draw(t, "payload")), 1)
	})
}

func TestOneWrongDigitIsRejected(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		digits := []byte(listValidCompletions(payloads.Draw(t, "payload"))[0])
		index := rapid.IntRange(0, len(digits)-2).Draw(t, "index")
		digits[index] = '0' + (digits[index]-'0'+rapid.ByteRange(1, 9).Draw(t, "offset"))%10

		_, err := isbn.Parse(string(digits))

		assert.Error(t, err)
	})
}

func TestSeparatorsDoNotChangeTheNumber(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := listValidCompletions(payloads.Draw(t, "payload"))[0]
		separator := rapid.SampledFrom([]string{"-", " ", "\u00a0", "\u200f", " - "}).Draw(t, "separator")

		number, err := isbn.Parse(strings.Join(strings.Split(string(expected), ""), separator))

		require.NoError(t, err)
		assert.Equal(t, expected, number)
	})
}

func FuzzEveryFormOfAParsedNumberIsTheSameBook(f *testing.F) {
	for _, seed := range []string{"9780306406157", "ISBN-10: 0-8044-2957-x", "٩٧٩١٠٩٠٦٣٦٠٧١", "\xff", ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		number, err := isbn.Parse(input)
		if err != nil {
			require.Empty(t, number)
			return
		}
		for _, form := range number.ListForms() {
			parsedForm, err := isbn.Parse(form)
			require.NoError(t, err)
			require.Equal(t, number.ListForms(), parsedForm.ListForms())
		}
	})
}

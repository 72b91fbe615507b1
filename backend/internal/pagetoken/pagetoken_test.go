package pagetoken_test

import (
	"bytes"
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"zameel/internal/pagetoken"
)

type nameCursor struct {
	Name string
	Rank int64
}

var cursorGenerator = rapid.Make[nameCursor]()

func newCodec(t require.TestingT, keyByte byte) *pagetoken.Codec {
	codec, err := pagetoken.NewCodec(bytes.Repeat([]byte{keyByte}, 32))
	require.NoError(t, err)
	return codec
}

func encodeCursor(t require.TestingT, codec *pagetoken.Codec, cursor nameCursor) *string {
	_, token, err := pagetoken.Paginate(codec, make([]int, pagetoken.PageSize+1), func(int) nameCursor { return cursor })
	require.NoError(t, err)
	return token
}

func TestTokenPointsAtTheLastRowOfAPageThatHasASuccessor(t *testing.T) {
	codec := newCodec(t, 1)
	rapid.Check(t, func(t *rapid.T) {
		rows := rapid.SliceOfN(cursorGenerator, pagetoken.PageSize-1, pagetoken.PageSize+1).Draw(t, "rows")

		page, token, err := pagetoken.Paginate(codec, rows, func(row nameCursor) nameCursor { return row })
		require.NoError(t, err)
		cursor, err := pagetoken.Decode[nameCursor](codec, token)
		require.NoError(t, err)

		require.Equal(t, rows[:min(len(rows), pagetoken.PageSize)], page)
		if len(rows) > pagetoken.PageSize {
			require.Equal(t, &page[len(page)-1], cursor)
		} else {
			require.Nil(t, token)
		}
	})
}

func TestEmptyTokenIsTheFirstPage(t *testing.T) {
	cursor, err := pagetoken.Decode[nameCursor](newCodec(t, 1), new(""))

	require.NoError(t, err)
	assert.Nil(t, cursor)
}

func TestTokenHidesItsCursor(t *testing.T) {
	token := encodeCursor(t, newCodec(t, 1), nameCursor{Name: "private value"})

	decoded, err := base64.RawURLEncoding.DecodeString(*token)

	require.NoError(t, err)
	assert.NotContains(t, string(decoded), "private value")
}

func TestTruncatedTokenIsRejected(t *testing.T) {
	codec := newCodec(t, 1)
	rapid.Check(t, func(t *rapid.T) {
		token := *encodeCursor(t, codec, cursorGenerator.Draw(t, "cursor"))

		_, err := pagetoken.Decode[nameCursor](codec, new(token[:rapid.IntRange(1, len(token)-1).Draw(t, "length")]))

		require.ErrorContains(t, err, "invalid_page")
	})
}

func TestTokenOfAnotherListIsRejected(t *testing.T) {
	codec := newCodec(t, 1)

	_, err := pagetoken.Decode[pagetoken.TimeCursor](codec, encodeCursor(t, codec, nameCursor{}))

	require.ErrorContains(t, err, "invalid_page")
}

func FuzzDecodeRejectsTokensThatItsKeyDidNotMake(f *testing.F) {
	codec := newCodec(f, 1)
	for _, seed := range []string{"2", "null", "AAAA", "صفحة", "\x00", "\n", *encodeCursor(f, newCodec(f, 2), nameCursor{})} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, token string) {
		cursor, err := pagetoken.Decode[nameCursor](codec, &token)

		assert.Nil(t, cursor)
		assert.Equal(t, token != "", err != nil)
	})
}

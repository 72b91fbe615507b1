// Package pagetoken encodes keyset cursors as opaque page tokens. Tokens are encrypted, because
// a cursor can hold a value that the response omits, such as the timestamp of an anonymous review.
package pagetoken

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"zameel/internal/apperror"
)

// PageSize is the number of items in a page. Queries fetch PageSize+1 rows to detect a next page.
const PageSize = 20

// Codec encrypts and decrypts cursors.
type Codec struct {
	aead cipher.AEAD
}

// NewCodec returns a Codec for a 32-byte key.
func NewCodec(key []byte) (*Codec, error) {
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	return &Codec{aead: aead}, err
}

// Decode returns the cursor in token, or nil for the first page (a nil or empty token).
func Decode[Cursor any](codec *Codec, token *string) (*Cursor, error) {
	if token == nil || *token == "" {
		return nil, nil
	}
	invalidToken := apperror.New(apperror.Invalid, "invalid_page", "page is not a nextPage value of this list")
	ciphertext, err := base64.RawURLEncoding.DecodeString(*token)
	if err != nil {
		return nil, invalidToken
	}
	var cursor Cursor
	plaintext, err := codec.aead.Open(nil, nil, ciphertext, getTypeName(cursor))
	if err != nil || json.Unmarshal(plaintext, &cursor) != nil {
		return nil, invalidToken
	}
	return &cursor, nil
}

// Paginate cuts rows to PageSize and returns the token of the next page, or nil at the end.
func Paginate[Row, Cursor any](codec *Codec, rows []Row, getCursor func(lastRow Row) Cursor) ([]Row, *string, error) {
	if len(rows) <= PageSize {
		return rows, nil, nil
	}
	cursor := getCursor(rows[PageSize-1])
	plaintext, err := json.Marshal(cursor)
	if err != nil {
		return nil, nil, err
	}
	token := base64.RawURLEncoding.EncodeToString(codec.aead.Seal(nil, nil, plaintext, getTypeName(cursor)))
	return rows[:PageSize], &token, nil
}

// getTypeName is the additional authenticated data: a token decodes only as the cursor type that made it.
func getTypeName(cursor any) []byte {
	return fmt.Appendf(nil, "%T", cursor)
}

// Package isbn parses International Standard Book Numbers as people type or paste them.
package isbn

import (
	"errors"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"zameel/internal/textnorm"
)

// The causes for which Parse fails.
var (
	ErrFormat   = errors.New("expected 10 digits (the last may be X), or 13 digits that start with 978 or 979")
	ErrChecksum = errors.New("the check digit does not match the other digits")
)

const (
	shortLength = 10
	// shortFormPrefix is the only ISBN-13 prefix whose numbers also have an ISBN-10.
	shortFormPrefix = "978"
)

var (
	labelPattern  = regexp.MustCompile(`^(ISBN|ردمك)(10|13)?`)
	numberPattern = regexp.MustCompile(`^(\d{9}[\dX]|97[89]\d{10})$`)
)

// ISBN is a valid ISBN-10 or ISBN-13 without separators.
type ISBN string

// Parse accepts separators, Arabic digits, a lowercase X and a label such as "ISBN-13:".
func Parse(text string) (ISBN, error) {
	number := stripLabel(stripSeparators(text))
	if !numberPattern.MatchString(number) {
		return "", ErrFormat
	}
	if number != appendCheckDigit(number[:len(number)-1]) {
		return "", ErrChecksum
	}
	return ISBN(number), nil
}

// ListForms returns the ISBN-13 of the book, followed by its ISBN-10 if it has one.
func (number ISBN) ListForms() []string {
	text := string(number)
	payload := text[:len(text)-1]
	if len(text) == shortLength {
		return []string{appendCheckDigit(shortFormPrefix + payload), text}
	}
	if shortPayload, hasShortForm := strings.CutPrefix(payload, shortFormPrefix); hasShortForm {
		return []string{text, appendCheckDigit(shortPayload)}
	}
	return []string{text}
}

func stripSeparators(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.L, unicode.N) {
			return unicode.ToUpper(character)
		}
		return -1
	}, norm.NFKC.String(textnorm.ToASCIIDigits(text)))
}

// stripLabel treats a "10" or "13" after the label as the start of the number when the length requires it.
func stripLabel(text string) string {
	if number := labelPattern.ReplaceAllString(text, "$2"); numberPattern.MatchString(number) {
		return number
	}
	return labelPattern.ReplaceAllString(text, "")
}

// appendCheckDigit completes a payload of 9 digits (ISBN-10) or 12 digits (ISBN-13).
func appendCheckDigit(payload string) string {
	const checkDigits = "0123456789X"
	sum := 0
	if len(payload) == shortLength-1 {
		for index, digit := range payload {
			sum += (index + 1) * int(digit-'0')
		}
		return payload + string(checkDigits[sum%11])
	}
	for index, digit := range payload {
		sum += (1 + 2*(index%2)) * int(digit-'0')
	}
	return payload + string(checkDigits[(10-sum%10)%10])
}

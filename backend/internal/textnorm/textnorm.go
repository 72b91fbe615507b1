// Package textnorm is the one implementation of text normalization for matching.
package textnorm

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// ToASCIIDigits replaces Arabic-Indic and Persian digits with ASCII digits.
func ToASCIIDigits(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character >= '٠' && character <= '٩':
			return '0' + character - '٠'
		case character >= '۰' && character <= '۹':
			return '0' + character - '۰'
		}
		return character
	}, text)
}

var letterVariants = strings.NewReplacer("ة", "ه", "ى", "ي", "ی", "ي", "ک", "ك", "ٱ", "ا", "ـ", "", "'", "", "’", "")

// Fold returns the words of text, separated by single spaces, without case, accents,
// punctuation or Arabic letter variants.
func Fold(text string) string {
	unmarked := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(ToASCIIDigits(text)))
	words := strings.FieldsFunc(letterVariants.Replace(unmarked), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return strings.Join(words, " ")
}

// FoldCode returns a key that is equal for every spacing, case and digit script of a course code.
func FoldCode(code string) string {
	return strings.ReplaceAll(Fold(code), " ", "")
}

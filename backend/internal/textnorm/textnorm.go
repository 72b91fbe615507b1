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

// letterVariants maps the letters that Unicode does not decompose. It also removes the tatweel and
// each form of the apostrophe, which do not separate words.
var letterVariants = strings.NewReplacer(
	"ة", "ه", "ە", "ه", "ھ", "ه", "ہ", "ه", "ى", "ي", "ی", "ي", "ے", "ي", "ک", "ك", "ٱ", "ا",
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i", "ħ", "h", "ə", "e", "ς", "σ",
	"ـ", "", "'", "", "’", "", "‘", "", "`", "", "′", "", "ʹ", "", "ʻ", "", "ʼ", "", "ʾ", "", "ʿ", "",
)

// Fold returns the words of text, separated by single spaces, without case, accents,
// punctuation or Arabic letter variants.
func Fold(text string) string {
	// NFKD would turn an acute accent that is typed as an apostrophe into a space.
	decomposed := norm.NFKD.String(strings.ReplaceAll(text, "´", ""))
	unmarked := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Mark, unicode.Cf) {
			return -1
		}
		return unicode.ToLower(character)
	}, ToASCIIDigits(decomposed))
	words := strings.FieldsFunc(letterVariants.Replace(unmarked), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return strings.Join(words, " ")
}

// FoldCode returns a key that is equal for every spacing, case and digit script of a course code.
func FoldCode(code string) string {
	return strings.ReplaceAll(Fold(code), " ", "")
}

// Package entrytext prepares the names, codes and aliases of catalog entries for storage.
package entrytext

import (
	"slices"
	"strings"
	"unicode"

	"zameel/internal/textnorm"
)

// Clean returns text on one line, with single spaces between its words and no control characters.
func Clean(text string) string {
	return strings.Join(strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character)
	}), " ")
}

// CleanCode returns a course code as it is displayed: in upper case, with ASCII digits.
func CleanCode(code string) string {
	return strings.ToUpper(textnorm.ToASCIIDigits(Clean(code)))
}

// AddAliases returns aliases with each candidate that folds differently from every name and alias.
func AddAliases(aliases, names, candidates []string) []string {
	result := slices.Clone(aliases)
	isKnown := map[string]bool{"": true}
	for _, name := range slices.Concat(names, aliases) {
		isKnown[textnorm.Fold(name)] = true
	}
	for _, candidate := range candidates {
		if folded := textnorm.Fold(candidate); !isKnown[folded] {
			isKnown[folded] = true
			result = append(result, candidate)
		}
	}
	return result
}

package catalog

import (
	"slices"
	"strings"

	"zameel/internal/apperror"
	"zameel/internal/textnorm"
)

// CleanText returns text on one line, with single spaces between its words.
func CleanText(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// CleanCourseCode returns code as it is displayed: in upper case, with ASCII digits.
func CleanCourseCode(code string) string {
	return strings.ToUpper(textnorm.ToASCIIDigits(CleanText(code)))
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

// getText returns the cleaned value of an optional field, or an empty string.
func getText(text *string) string {
	if text == nil {
		return ""
	}
	return CleanText(*text)
}

func requireSearchable(fieldName, value string) error {
	if textnorm.Fold(value) == "" {
		return apperror.NewInvalid("%s must contain a letter or a digit", fieldName)
	}
	return nil
}

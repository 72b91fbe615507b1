package catalog

import (
	"zameel/internal/apperror"
	"zameel/internal/entrytext"
	"zameel/internal/textnorm"
)

// getText returns the cleaned value of an optional field, or an empty string.
func getText(text *string) string {
	if text == nil {
		return ""
	}
	return entrytext.Clean(*text)
}

func requireSearchable(fieldName, value string) error {
	if textnorm.Fold(value) == "" {
		return apperror.NewInvalid("%s must contain a letter or a digit", fieldName)
	}
	return nil
}

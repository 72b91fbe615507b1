package account

import (
	netmail "net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"zameel/internal/apperror"
	"zameel/internal/entrytext"
	"zameel/internal/textnorm"
	"zameel/internal/validation"
)

const minDisplayNameLength = 2

// NormalizeEmail returns the stored form of an address: trimmed, in lower case and with ASCII digits.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(textnorm.ToASCIIDigits(validation.Trim(removeFormatCharacters(input))))
	address, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") {
		return "", apperror.New(apperror.Invalid, "invalid_email", "email is not an e-mail address")
	}
	return email, nil
}

// normalizeDisplayName returns the name on one line, without controls that reorder the text around it.
func normalizeDisplayName(input string) (string, error) {
	name := entrytext.Clean(input)
	if utf8.RuneCountInString(validation.Trim(removeFormatCharacters(name))) < minDisplayNameLength {
		return "", apperror.NewInvalid("displayName has fewer than %d visible characters", minDisplayNameLength)
	}
	return name, nil
}

// removeFormatCharacters removes invisible characters, such as the direction marks of copied right-to-left text.
func removeFormatCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, text)
}

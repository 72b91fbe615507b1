package listing

import (
	"regexp"
	"strings"

	"zameel/internal/isbn"
	"zameel/internal/textnorm"
)

// maxWordLength keeps a lexeme within PostgreSQL's 2 KB, since one ligature can fold to many letters.
const maxWordLength = "40"

var (
	// wordPattern separates letters from digits, so that "phys102" and "PHYS 102" have the same words.
	wordPattern = regexp.MustCompile(`\pL{1,` + maxWordLength + `}|\pN{1,` + maxWordLength + `}`)
	// articlePattern matches the Arabic definite article, alone or after a one-letter particle.
	articlePattern = regexp.MustCompile(`^(?:[وبكف]?ال|لل)(\pL{2,})$`)
	digitsPattern  = regexp.MustCompile(`^\d{1,13}$`)
)

// splitWords returns only letters and digits, so no word is an operator of tsvector or tsquery.
func splitWords(text string) []string {
	return wordPattern.FindAllString(textnorm.Fold(text), -1)
}

// listSpellings returns the word and, if it has the Arabic article, the word without it.
func listSpellings(word string) []string {
	if match := articlePattern.FindStringSubmatch(word); match != nil {
		return []string{word, match[1]}
	}
	return []string{word}
}

// buildSearchTerms returns the tsvector literal for the texts and for each form of an ISBN.
func buildSearchTerms(isbnForms []string, texts ...string) string {
	terms := isbnForms
	for _, word := range splitWords(strings.Join(texts, " ")) {
		terms = append(terms, listSpellings(word)...)
	}
	return strings.Join(terms, " ")
}

// buildSearchQuery returns the tsquery literal that requires a prefix match for each word of text.
// It is empty, and matches nothing, when text has no letter or digit.
func buildSearchQuery(text string) string {
	if number, err := isbn.Parse(text); err == nil {
		return number.ListForms()[0]
	}
	words := splitWords(text)
	conditions := make([]string, len(words))
	for index, word := range words {
		conditions[index] = "(" + strings.Join(listSpellings(word), ":* | ") + ":*)"
	}
	query := strings.Join(conditions, " & ")
	if digits := strings.Join(words, ""); len(words) > 1 && digitsPattern.MatchString(digits) {
		// The start of an ISBN, typed with separators.
		return query + " | " + digits + ":*"
	}
	return query
}

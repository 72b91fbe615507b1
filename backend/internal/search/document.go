package search

import (
	"slices"
	"strings"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/textnorm"
)

const (
	nameSeparator    = "|"
	minAcronymLength = 3
)

// source is the searchable part of a catalog row.
type source struct {
	ID           string
	UniversityID string
	CountryCode  string
	PrivateToID  string
	Name         string
	NameAr       string
	Code         string
	City         string
	Aliases      model.StringArray
}

// document is the content of one row of search_entries.
type document struct {
	names      []string
	words      []string
	terms      []string
	isRegional bool
}

func buildDocument(entryType api.EntryType, entry source) document {
	result := document{
		terms:      []string{buildTypeTerm(entryType), buildCountryTerm(entry.CountryCode), buildUniversityTerm(entry.UniversityID)},
		isRegional: entryType == api.EntryTypeUniversity && entry.NameAr != "",
	}
	if result.isRegional {
		result.terms = append(result.terms, regionalTerm)
	}
	if hashText(entry.ID)%sampleRatio == 0 {
		result.terms = append(result.terms, sampleTerm)
	}
	for _, name := range append([]string{entry.Code, entry.Name, entry.NameAr}, entry.Aliases...) {
		result.addName(name)
	}
	// These let one query combine fields: "math 244 algebra", "ksu riyadh".
	switch entryType {
	case api.EntryTypeCourse:
		result.addName(entry.Code + " " + entry.Name)
	case api.EntryTypeUniversity:
		result.addName(buildAcronym(entry.Name) + " " + entry.Name + " " + entry.City)
	}
	slices.Sort(result.words)
	result.words = slices.Compact(result.words)
	wordTerms := listWordTerms(result.words)
	for _, region := range []region{allRegion, getCountryRegion(entry.CountryCode), getUniversityRegion(entry.UniversityID)} {
		result.terms = append(result.terms, region.qualifyTerms(wordTerms)...)
	}
	return result
}

func (result *document) addName(name string) {
	folded := foldName(name)
	if folded == "" || slices.Contains(result.names, folded) {
		return
	}
	words := textnorm.SplitWords(folded)
	result.names = append(result.names, folded)
	result.terms = append(result.terms, buildLettersTerm(folded), buildNameTerm(words))
	for index, word := range words {
		result.words = append(result.words, listForms(word)...)
		if index > 0 && textnorm.IsCompound(words[index-1], word) {
			result.words = append(result.words, joinWords(words[index-1], word))
		}
	}
	for field := range strings.FieldsSeq(name) {
		if strings.Contains(field, "-") {
			if parts := textnorm.SplitWords(foldName(field)); len(parts) == 2 && !textnorm.IsNumber(parts[1].Text) {
				result.words = append(result.words, joinWords(parts[0], parts[1]))
			}
		}
	}
}

func listWordTerms(words []string) []string {
	terms := slices.Clone(words)
	for _, word := range words {
		letters := []rune(word)
		for length := 1; length <= min(len(letters), maxIndexedPrefix); length++ {
			terms = append(terms, buildPrefixTerm(string(letters[:length])))
		}
	}
	slices.Sort(terms)
	return slices.Compact(terms)
}

func joinWords(left, right textnorm.Word) string {
	return truncateWord(left.Text + right.Text)
}

// buildAcronym returns the initials of a name in Latin script, or "" when there are too few.
func buildAcronym(name string) string {
	var initials []byte
	for _, word := range textnorm.SplitWords(textnorm.Fold(name)) {
		if initial := word.Text[0]; !word.IsOptional() && initial >= 'a' && initial <= 'z' {
			initials = append(initials, initial)
		}
	}
	if len(initials) < minAcronymLength {
		return ""
	}
	return string(initials)
}

package search

import (
	"hash/fnv"
	"slices"
	"strconv"
	"strings"

	"zameel/api"
	"zameel/internal/textnorm"
)

// An entry is indexed under four kinds of term: words ("harbi"), their first letters ("har*"),
// hashes of whole names ("=1k9xz2"), and attributes ("#SA"). The first two kinds belong to a region ("#SA/harbi").

// maxIndexedPrefix is the length of the longest prefix term. A longer prefix is expanded through search_words.
const maxIndexedPrefix = 4

const (
	// regionalTerm marks a university that has an Arabic name.
	regionalTerm = "#regional"
	// sampleTerm marks one entry in sampleRatio, for the SQL function find_search_candidates.
	sampleTerm  = "#sample"
	sampleRatio = 32
)

func buildTypeTerm(entryType api.EntryType) string { return "#" + string(entryType) }

func buildCountryTerm(countryCode string) string { return "#" + countryCode }

func buildUniversityTerm(universityID string) string { return "#" + universityID }

// buildReviewTerm matches the SQL function build_review_terms.
func buildReviewTerm(threshold int) string { return "#reviews" + strconv.Itoa(threshold) }

func buildPrefixTerm(prefix string) string { return prefix + "*" }

// buildLettersTerm is equal for names that differ only in spacing.
func buildLettersTerm(folded string) string {
	return buildHashTerm(strings.ReplaceAll(folded, " ", ""))
}

// buildNameTerm is equal for names that differ only in word order, articles and optional words.
func buildNameTerm(words []textnorm.Word) string {
	var stems []string
	for index := 0; index < len(words); index++ {
		word := words[index]
		if index+1 < len(words) && textnorm.IsCompound(word, words[index+1]) {
			index++
			stems = append(stems, word.Stem+words[index].Text)
		} else if !word.IsOptional() {
			stems = append(stems, word.Stem)
		}
	}
	slices.Sort(stems)
	return buildHashTerm(strings.Join(stems, " "))
}

// buildHashTerm keeps the index small. A collision only adds a candidate, which ranking then drops.
func buildHashTerm(text string) string {
	return "=" + strconv.FormatUint(uint64(hashText(text)), 36)
}

func hashText(text string) uint32 {
	hash := fnv.New32a()
	hash.Write([]byte(text))
	return hash.Sum32()
}

// listWordKeys returns the keys under which search_words finds the words that are similar to spelling.
func listWordKeys(spelling textnorm.Spelling) []string {
	keys := spelling.ListTypoKeys()
	for _, key := range spelling.ListConsonantKeys() {
		keys = append(keys, "~"+key)
	}
	return keys
}

// listForms returns the spellings of a word, with and without its article.
func listForms(word textnorm.Word) []string {
	return slices.Compact([]string{word.Text, word.Stem})
}

// foldName is textnorm.Fold with each word cut to the length that is compared.
func foldName(name string) string {
	words := strings.Fields(textnorm.Fold(name))
	for index, word := range words {
		words[index] = truncateWord(word)
	}
	return strings.Join(words, " ")
}

func truncateWord(word string) string {
	if len(word) <= textnorm.MaxWordLength {
		return word
	}
	letters := []rune(word)
	return string(letters[:min(len(letters), textnorm.MaxWordLength)])
}

// The functions below write tsquery syntax. An empty string stands for no condition. A term holds
// only letters, digits and the marks of this file, so quoting needs no escapes.

func quoteTerm(term string) string { return "'" + term + "'" }

func requireAll(conditions ...string) string {
	conditions = slices.DeleteFunc(slices.Clone(conditions), func(condition string) bool { return condition == "" })
	return strings.Join(conditions, "&")
}

func requireAnyTerm(terms []string) string {
	return "('" + strings.Join(terms, "'|'") + "')"
}

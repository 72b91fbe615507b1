package search

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"
)

// The time of an index scan grows with the number of its terms, so these limit the spellings of one word.
const (
	maxSimilarWords = 20
	// maxSimilarityGap drops the spellings that are this much less similar than the best one.
	maxSimilarityGap = 0.15
)

// requireWords returns the condition that a name in region has, for each required word of the query outside
// [omitStart, omitEnd), a term of a segment that includes the word. It returns "" if no name can.
func (parsed query) requireWords(region region, listTerms func(*segment) []string, omitStart, omitEnd int) string {
	termsByWord := make([][]string, len(parsed.words))
	for _, segment := range parsed.segments {
		terms := region.qualifyTerms(listTerms(segment))
		for index := segment.start; index < segment.end; index++ {
			termsByWord[index] = append(termsByWord[index], terms...)
		}
	}
	var conditions []string
	for index, terms := range termsByWord {
		if !parsed.isRequired[index] || index >= omitStart && index < omitEnd {
			continue
		}
		if len(terms) == 0 {
			return ""
		}
		slices.Sort(terms)
		conditions = append(conditions, requireAnyTerm(slices.Compact(terms)))
	}
	return requireAll(conditions...)
}

// listLiteralTerms matches the words that start with the segment.
func listLiteralTerms(segment *segment) []string {
	terms := slices.Clone(segment.completions)
	for _, form := range segment.forms {
		if utf8.RuneCountInString(form) <= maxIndexedPrefix {
			terms = append(terms, buildPrefixTerm(form))
		}
	}
	return terms
}

// listSimilarTerms also matches the other likely spellings of the segment.
func listSimilarTerms(segment *segment) []string {
	terms, words := listLiteralTerms(segment), segment.similarWords
	for _, word := range words[:min(len(words), maxSimilarWords)] {
		if segment.similarities[word] >= segment.similarities[words[0]]-maxSimilarityGap {
			terms = append(terms, word)
		}
	}
	return terms
}

// listSimilarWords returns the indexed words that the segment may be a spelling of, most similar first.
func (segment *segment) listSimilarWords() []string {
	var words []string
	for word, similarity := range segment.similarities {
		if similarity >= segment.minSimilarity {
			words = append(words, word)
		}
	}
	slices.SortFunc(words, func(left, right string) int {
		return cmp.Or(cmp.Compare(segment.similarities[right], segment.similarities[left]), strings.Compare(left, right))
	})
	return words
}

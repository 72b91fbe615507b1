package search

import (
	"slices"
	"strings"

	"zameel/internal/textnorm"
)

// pairing relates a segment of the query to the words [start, end) of a name.
type pairing struct {
	segment    *segment
	start, end int
	kind       matchKind
	similarity float64
}

// getPriority favors a pairing of more words, so that "abdul rahman" pairs with "abdulrahman" as a whole.
func (candidate pairing) getPriority() float64 {
	wordCount := candidate.segment.end - candidate.segment.start + candidate.end - candidate.start
	return candidate.similarity + 0.04*float64(min(wordCount, 3))
}

func (parsed query) listPairings(words []textnorm.Word, isExhaustive bool) []pairing {
	var pairings []pairing
	addPairings := func(start, end int, form string, factor float64) {
		for _, segment := range parsed.segments {
			kind, similarity := segment.matchForm(form, isExhaustive)
			// A prefix of the first of two joined words does not match the second.
			isFirstWordOnly := kind == prefixMatch && end-start == 2 && len(segment.forms[0]) <= len(words[start].Text)
			if similarity > 0 && !isFirstWordOnly && (end-start == 1 || similarity >= minStrictSimilarity) {
				pairings = append(pairings, pairing{segment, start, end, kind, similarity * factor})
			}
		}
	}
	for index, word := range words {
		addPairings(index, index+1, word.Text, 1)
		if word.Stem != word.Text {
			addPairings(index, index+1, word.Stem, articleFactor)
		}
		if index > 0 && !textnorm.IsNumber(word.Text) {
			addPairings(index-1, index+1, joinWords(words[index-1], word), 1)
		}
	}
	return pairings
}

// matchForm returns a similarity of 0 when the segment does not match the form of a name's word.
func (segment *segment) matchForm(form string, isExhaustive bool) (matchKind, float64) {
	if index := slices.Index(segment.forms, form); index >= 0 {
		return wordMatch, []float64{1, articleFactor}[index]
	}
	similarity, minSimilarity := segment.similarities[form], segment.minSimilarity
	if isExhaustive && segment.end-segment.start == 1 {
		similarity, minSimilarity = segment.compareWord(form), minPartialSimilarity
	}
	if similarity < prefixSimilarity && slices.ContainsFunc(segment.forms, func(prefix string) bool { return strings.HasPrefix(form, prefix) }) {
		return prefixMatch, prefixSimilarity
	}
	if similarity < minSimilarity {
		return similarMatch, 0
	}
	return similarMatch, similarity
}

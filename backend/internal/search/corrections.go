package search

import (
	"cmp"
	"slices"

	"zameel/internal/textnorm"
)

const (
	maxCorrectionCount = 48
	maxCorrectedWords  = 6
)

// correction is the start of a query, with each word replaced by a similar indexed word.
type correction struct {
	text       string
	similarity float64
}

// listCorrectionTerms returns the name terms of the most likely corrections of the query without
// its words [omitStart, omitEnd). They find a misspelt name whose words are all common, which a capped
// list by word could omit.
func (parsed query) listCorrectionTerms(omitStart, omitEnd int) []string {
	if len(parsed.words) > maxCorrectedWords {
		return nil
	}
	correctionsByEnd := make([][]correction, len(parsed.words)+1)
	correctionsByEnd[0] = []correction{{similarity: 1}}
	for end := 1; end <= len(parsed.words); end++ {
		var corrections []correction
		for _, segment := range parsed.segments {
			if segment.end == end {
				corrections = append(corrections, segment.extendCorrections(correctionsByEnd[segment.start])...)
			}
		}
		if parsed.words[end-1].IsOptional() || end > omitStart && end <= omitEnd {
			corrections = slices.Clone(correctionsByEnd[end-1])
		}
		slices.SortStableFunc(corrections, func(left, right correction) int { return cmp.Compare(right.similarity, left.similarity) })
		correctionsByEnd[end] = corrections[:min(len(corrections), maxCorrectionCount)]
	}
	var terms []string
	for _, corrected := range correctionsByEnd[len(parsed.words)] {
		if term := buildNameTerm(textnorm.SplitWords(corrected.text)); !slices.Contains(terms, term) {
			terms = append(terms, term)
		}
	}
	return terms
}

func (segment *segment) extendCorrections(corrections []correction) []correction {
	var extended []correction
	words := segment.similarWords
	for wordRank, word := range words[:min(len(words), maxCorrectionCount)] {
		// Both lists are sorted, so a pair whose ranks multiply to more than the limit cannot be among the best.
		for _, start := range corrections[:min(len(corrections), maxCorrectionCount/(wordRank+1))] {
			extended = append(extended, correction{start.text + " " + word, start.similarity * segment.similarities[word]})
		}
	}
	return extended
}

package search

import (
	"cmp"
	"math"
	"slices"

	"zameel/internal/pagetoken"
)

const (
	// The best corrections run first and alone, so that less likely ones cannot fill the candidate list.
	bestCorrectionCount = 6

	// These are values of step.skipCount.
	neverSkip        = math.MaxInt32
	skipAfterPages   = 3 * pagetoken.PageSize
	skipAfterOnePage = pagetoken.PageSize + 1
)

// step is one index scan of the SQL function find_search_candidates.
type step struct {
	// match is in tsquery syntax, or empty when no entry can match.
	match string
	// isBroad is true when match may hold for a large share of all entries.
	isBroad bool
	// skipCount is the number of entries from earlier steps that makes this one unnecessary.
	skipCount int
}

// planListing returns the steps for an empty query.
func planListing(scope scope) []step {
	var steps []step
	for _, region := range scope.listRegions() {
		steps = append(steps, step{cmp.Or(region.condition, requireAnyTerm(scope.listTypeTerms())), true, neverSkip})
	}
	return steps
}

// planSearch returns the steps from the closest match to the loosest.
func planSearch(parsed query, scope scope) []step {
	regions, wordCount := scope.listRegions(), parsed.countRequiredWords()
	widest := regions[len(regions)-1]
	steps := []step{{widest.requireAnyName([]string{buildLettersTerm(parsed.folded), buildNameTerm(parsed.words)}), false, neverSkip}}
	for _, region := range regions {
		skipCount := skipAfterPages
		if region.isUniversity {
			skipCount = neverSkip
		}
		steps = append(steps, step{parsed.requireWords(region, listLiteralTerms, 0, 0), wordCount <= 2, skipCount})
	}
	if regions[0].isUniversity {
		steps = append(steps, step{parsed.requireWords(regions[0], listSimilarTerms, 0, 0), wordCount == 1, neverSkip})
	}
	corrections := parsed.listCorrectionTerms(0, 0)
	bestCount := min(len(corrections), bestCorrectionCount)
	for _, terms := range [][]string{corrections[:bestCount], corrections[bestCount:]} {
		steps = append(steps, step{widest.requireAnyName(terms), false, skipAfterPages})
	}
	if wordCount > 1 {
		// Few names are similar in several words, so one scan finds them all, the nearest included.
		return append(steps, step{parsed.requireWords(widest, listSimilarTerms, 0, 0), false, skipAfterOnePage})
	}
	for _, region := range regions {
		steps = append(steps, step{parsed.requireWords(region, listSimilarTerms, 0, 0), true, skipAfterPages})
	}
	return steps
}

// planPartialSearch returns the steps that find names that lack one word of the query, or all of its middle words.
func planPartialSearch(parsed query, scope scope) []step {
	regions, wordCount := scope.listRegions(), parsed.countRequiredWords()
	widest := regions[len(regions)-1]
	var corrections []string
	var looseSteps []step
	// Each word of a two-word query is worth a scan, since either may be the rare one.
	skipCount := skipAfterOnePage
	if wordCount == 2 {
		skipCount = neverSkip
	}
	addOmission := func(start, end int) {
		terms := parsed.listCorrectionTerms(start, end)
		corrections = append(corrections, terms[:min(len(terms), bestCorrectionCount)]...)
		looseSteps = append(looseSteps, step{parsed.requireWords(widest, listSimilarTerms, start, end), wordCount-(end-start) <= 2, skipCount})
	}
	for index, isRequired := range parsed.isRequired {
		if isRequired {
			addOmission(index, index+1)
		}
	}
	if wordCount > 3 {
		addOmission(slices.Index(parsed.isRequired, true)+1, len(parsed.words)-1)
	}
	return append([]step{{widest.requireAnyName(corrections), false, neverSkip}}, looseSteps...)
}

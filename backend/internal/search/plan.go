package search

import (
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
	if atUniversity := scope.buildUniversityCondition(); atUniversity != "" {
		steps = append(steps, step{atUniversity, false, neverSkip})
	}
	if scope.universityID == "" {
		steps = append(steps, step{requireAnyTerm(scope.listTypeTerms()), true, neverSkip})
	}
	return steps
}

// planSearch returns the steps from the closest match to the loosest.
func planSearch(parsed query, scope scope) []step {
	literal, similar := parsed.requireWords(listLiteralTerms, 0, 0), parsed.requireWords(listSimilarTerms, 0, 0)
	wordCount, atUniversity := parsed.countRequiredWords(), scope.buildUniversityCondition()
	steps := []step{{requireAnyTerm([]string{buildLettersTerm(parsed.folded), buildNameTerm(parsed.words)}), false, neverSkip}}
	if atUniversity != "" && literal != "" {
		steps = append(steps, step{requireAll(literal, atUniversity), false, neverSkip})
	}
	if scope.universityID == "" {
		steps = append(steps, step{literal, wordCount <= 2, skipAfterPages})
	}
	if atUniversity != "" && similar != "" {
		steps = append(steps, step{requireAll(similar, atUniversity), false, neverSkip})
	}
	corrections := parsed.listCorrectionTerms(0, 0)
	bestCount := min(len(corrections), bestCorrectionCount)
	for _, terms := range [][]string{corrections[:bestCount], corrections[bestCount:]} {
		if len(terms) > 0 {
			steps = append(steps, step{requireAnyTerm(terms), false, skipAfterPages})
		}
	}
	if scope.universityID == "" {
		steps = append(steps, step{similar, wordCount == 1, skipAfterOnePage})
	}
	return steps
}

// planPartialSearch returns the steps that find names that lack one word of the query, or all of its middle words.
func planPartialSearch(parsed query, scope scope) []step {
	wordCount := parsed.countRequiredWords()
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
		isBroad := wordCount-(end-start) <= 2 && scope.universityID == ""
		looseSteps = append(looseSteps, step{parsed.requireWords(listSimilarTerms, start, end), isBroad, skipCount})
	}
	for index, isRequired := range parsed.isRequired {
		if isRequired {
			addOmission(index, index+1)
		}
	}
	if wordCount > 3 {
		addOmission(slices.Index(parsed.isRequired, true)+1, len(parsed.words)-1)
	}
	if len(corrections) == 0 {
		return looseSteps
	}
	return append([]step{{requireAnyTerm(corrections), false, neverSkip}}, looseSteps...)
}

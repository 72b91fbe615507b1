package search

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	maxSimilarWords = 48
	// The best corrections run first and alone, so that less likely ones cannot fill the candidate list.
	bestCorrectionCount = 6
)

// plan holds the arguments of the SQL function find_search_candidates, in tsquery syntax.
type plan struct {
	matches       []string
	requiredCount int
}

// planListing is the plan for an empty query.
func planListing(scope scope) plan {
	filter := requireAll(scope.buildFilter(), requireAnyTerm(scope.listTypeTerms()))
	return plan{matches: []string{filter}}
}

// planSearch orders the conditions from the closest match to the loosest.
func planSearch(parsed query, scope scope) plan {
	literal := parsed.requireWords(listLiteralTerms)
	similar := parsed.requireWords(listSimilarTerms)
	matches := []string{requireAnyTerm([]string{buildLettersTerm(parsed.folded), buildNameTerm(parsed.words)})}
	if universityID := cmp.Or(scope.universityID, scope.homeUniversityID); universityID != "" {
		atUniversity := quoteTerm(buildUniversityTerm(universityID))
		matches = append(matches, requireAll(literal, atUniversity), requireAll(similar, atUniversity))
	}
	requiredCount := len(matches)
	if scope.universityID == "" {
		corrections := parsed.listCorrectionTerms()
		bestCount := min(len(corrections), bestCorrectionCount)
		matches = append(matches, literal)
		for _, terms := range [][]string{corrections[:bestCount], corrections[bestCount:]} {
			if len(terms) > 0 {
				matches = append(matches, requireAnyTerm(terms))
			}
		}
		matches = append(matches, similar)
	}
	return plan{matches: scope.applyFilter(matches), requiredCount: requiredCount}
}

// planPartialSearch finds names that lack one word of the query, or all of its middle words.
func planPartialSearch(parsed query, scope scope) plan {
	conditions := parsed.listWordConditions(listSimilarTerms)
	var matches []string
	for index := range conditions {
		matches = append(matches, requireAll(slices.Concat(conditions[:index], conditions[index+1:])...))
	}
	if len(conditions) > 3 {
		matches = append(matches, requireAll(conditions[0], conditions[len(conditions)-1]))
	}
	return plan{matches: scope.applyFilter(matches), requiredCount: len(matches)}
}

func (parsed query) requireWords(listTerms func(*segment) []string) string {
	return requireAll(parsed.listWordConditions(listTerms)...)
}

// listWordConditions returns one condition for each required word: any term of a segment that includes it.
func (parsed query) listWordConditions(listTerms func(*segment) []string) []string {
	termsByWord := make([][]string, len(parsed.words))
	for _, segment := range parsed.segments {
		terms := listTerms(segment)
		for index := segment.start; index < segment.end; index++ {
			termsByWord[index] = append(termsByWord[index], terms...)
		}
	}
	var conditions []string
	for index, terms := range termsByWord {
		if parsed.isRequired[index] {
			slices.Sort(terms)
			conditions = append(conditions, requireAnyTerm(slices.Compact(terms)))
		}
	}
	return conditions
}

// listLiteralTerms matches the words that start with the segment.
func listLiteralTerms(segment *segment) []string {
	terms := slices.Clone(segment.completions)
	for _, form := range segment.forms {
		if utf8.RuneCountInString(form) <= maxIndexedPrefix {
			form = buildPrefixTerm(form)
		}
		terms = append(terms, form)
	}
	return terms
}

func listSimilarTerms(segment *segment) []string {
	return append(listLiteralTerms(segment), segment.listSimilarWords()...)
}

// listSimilarWords returns the indexed words that the segment may be a spelling of, most similar first.
func (segment *segment) listSimilarWords() []string {
	var words []string
	for word, similarity := range segment.similarities {
		if similarity >= segment.getMinSimilarity() {
			words = append(words, word)
		}
	}
	slices.SortFunc(words, func(left, right string) int {
		return cmp.Or(cmp.Compare(segment.similarities[right], segment.similarities[left]), strings.Compare(left, right))
	})
	return words[:min(len(words), maxSimilarWords)]
}

package search

import (
	"cmp"
	"slices"
	"strings"
)

const (
	// minSameNameSimilarity separates another spelling of a word from a typo or a different word.
	minSameNameSimilarity = 0.89
	minResultSimilarity   = 0.6

	// A match below sameNameGrade is graded by its score, in gradeCount steps.
	gradeCount    = 25
	sameNameGrade = gradeCount + 1
	exactGrade    = gradeCount + 2
)

// candidate is a row of the SQL function find_search_candidates.
type candidate struct {
	ID           string
	UniversityID string
	CountryCode  string
	IsRegional   bool
	Names        string
	ReviewCount  int
}

// rank is the position of a result, and the cursor of a page.
type rank struct {
	Grade int
	// Proximity is 2 at the viewer's university, 1 in the viewer's country, and 0 elsewhere.
	Proximity   int
	Kind        matchKind
	ReviewCount int
	Score       float64
	IsRegional  bool
	Name        string
	ID          string
}

// compareRanks orders the better result first.
func compareRanks(left, right rank) int {
	return cmp.Or(
		cmp.Compare(right.Grade, left.Grade),
		cmp.Compare(right.Proximity, left.Proximity),
		cmp.Compare(right.Kind, left.Kind),
		cmp.Compare(right.ReviewCount, left.ReviewCount),
		cmp.Compare(right.Score, left.Score),
		compareFlags(right.IsRegional, left.IsRegional),
		strings.Compare(left.Name, right.Name),
		strings.Compare(left.ID, right.ID),
	)
}

func compareFlags(left, right bool) int {
	switch {
	case left == right:
		return 0
	case left:
		return 1
	}
	return -1
}

// rankCandidates sorts the candidates that have a name for which matchName reports enough similarity.
func rankCandidates(candidates []candidate, scope scope, matchName func(name string) match) []rank {
	ranks := make([]rank, 0, len(candidates))
	for _, entry := range candidates {
		names := strings.Split(entry.Names, nameSeparator)
		var nameRanks []rank
		for _, name := range names {
			if result := matchName(name); result.similarity >= minResultSimilarity {
				nameRanks = append(nameRanks, rank{Grade: getGrade(result), Kind: result.kind, Score: result.getScore()})
			}
		}
		if len(nameRanks) > 0 {
			best := slices.MinFunc(nameRanks, compareRanks)
			best.Proximity, best.ReviewCount, best.IsRegional = getProximity(entry, scope), entry.ReviewCount, entry.IsRegional
			best.Name, best.ID = truncateWord(names[0]), entry.ID
			ranks = append(ranks, best)
		}
	}
	slices.SortFunc(ranks, compareRanks)
	return ranks
}

func getGrade(result match) int {
	switch {
	case result.kind == exactMatch:
		return exactGrade
	case result.kind >= correctedMatch || result.minSimilarity >= minSameNameSimilarity:
		return sameNameGrade
	}
	return int(result.getScore() * gradeCount)
}

func getProximity(entry candidate, scope scope) int {
	switch {
	case entry.UniversityID == scope.homeUniversityID:
		return 2
	case entry.CountryCode == scope.homeCountryCode:
		return 1
	}
	return 0
}

package search

import (
	"slices"

	"gorm.io/gorm"

	"zameel/internal/model"
)

const (
	// maxCandidatesPerMatch bounds the work for a common name.
	maxCandidatesPerMatch = 200
	// sufficientCandidateCount is the number of closer matches that makes looser ones unnecessary.
	sufficientCandidateCount = 60
	// minConfidentScore is the score below which the best result is probably not the intended entry.
	minConfidentScore = 0.8
)

// findMatches returns the entries that match text, best first.
func findMatches(db *gorm.DB, text string, scope scope) ([]rank, error) {
	parsed := parseQuery(text)
	if len(parsed.words) == 0 {
		return nil, nil
	}
	if err := parsed.expandSegments(db); err != nil {
		return nil, err
	}
	candidates, err := findCandidates(db, planSearch(parsed, scope), scope)
	if err != nil {
		return nil, err
	}
	ranks := rankCandidates(candidates, scope, func(name string) match { return parsed.matchName(name, false) })
	isConfident := len(ranks) > 0 && (ranks[0].Grade >= sameNameGrade || ranks[0].Score >= minConfidentScore)
	if isConfident || parsed.countRequiredWords() < 2 {
		return ranks, nil
	}

	partialCandidates, err := findCandidates(db, planPartialSearch(parsed, scope), scope)
	for _, partial := range partialCandidates {
		if !slices.ContainsFunc(candidates, func(other candidate) bool { return other.ID == partial.ID }) {
			candidates = append(candidates, partial)
		}
	}
	return rankCandidates(candidates, scope, func(name string) match { return parsed.matchName(name, true) }), err
}

// listEntries returns the entries that pass the filters of scope, nearest and most reviewed first.
func listEntries(db *gorm.DB, scope scope) ([]rank, error) {
	candidates, err := findCandidates(db, planListing(scope), scope)
	return rankCandidates(candidates, scope, func(string) match { return match{similarity: 1} }), err
}

func findCandidates(db *gorm.DB, plan plan, scope scope) ([]candidate, error) {
	var candidates []candidate
	err := db.Raw("SELECT * FROM find_search_candidates(?::text[]::tsquery[], ?, ?::text[]::tsquery[], ?, ?, ?, ?)",
		model.StringArray(plan.matches), plan.requiredCount, model.StringArray(scope.listPreferences()),
		scope.entryType, scope.viewerID, maxCandidatesPerMatch, sufficientCandidateCount).Scan(&candidates).Error
	return candidates, err
}

package search

import (
	"database/sql"
	"slices"
	"strconv"

	"gorm.io/gorm"

	"zameel/internal/database"
	"zameel/internal/model"
)

const (
	// maxCandidatesPerStep bounds the work for a common name.
	maxCandidatesPerStep = 120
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
	candidates, err := findCandidates(db, planSearch(parsed, scope), scope.listPreferences(), scope)
	if err != nil {
		return nil, err
	}
	ranks := rankCandidates(candidates, scope, func(name string) match { return parsed.matchName(name, false) })
	isConfident := len(ranks) > 0 && (ranks[0].Grade >= sameNameGrade || ranks[0].Score >= minConfidentScore)
	if isConfident || parsed.countRequiredWords() < 2 {
		return ranks, nil
	}

	partialCandidates, err := findCandidates(db, planPartialSearch(parsed, scope), scope.listPartialPreferences(), scope)
	for _, partial := range partialCandidates {
		if !slices.ContainsFunc(candidates, func(other candidate) bool { return other.ID == partial.ID }) {
			candidates = append(candidates, partial)
		}
	}
	return rankCandidates(candidates, scope, func(name string) match { return parsed.matchName(name, true) }), err
}

// listEntries returns the entries that pass the filters of scope, nearest and most reviewed first.
func listEntries(db *gorm.DB, scope scope) ([]rank, error) {
	candidates, err := findCandidates(db, planListing(scope), scope.listPreferences(), scope)
	return rankCandidates(candidates, scope, func(string) match { return match{similarity: 1} }), err
}

func findCandidates(db *gorm.DB, steps []step, preferences model.StringArray, scope scope) ([]candidate, error) {
	var matches, broadFlags, skipCounts model.StringArray
	for _, step := range steps {
		match := requireAll(step.match, scope.buildTypeCondition())
		// Steps repeat when a word has no other spelling, or when the widest region is a university.
		if step.match == "" || slices.Contains(matches, match) {
			continue
		}
		matches = append(matches, match)
		broadFlags, skipCounts = append(broadFlags, strconv.FormatBool(step.isBroad)), append(skipCounts, strconv.Itoa(step.skipCount))
	}
	query := db.Raw(`
		SELECT * FROM find_search_candidates(
			?::text[]::tsquery[], ?::boolean[], ?::int[], ?::text[]::tsquery[],
			ROW(?::text, ?::text, nullif(?::text, '')::uuid, ?::uuid, nullif(?::text, '')::uuid, ?::text), ?)`,
		matches, broadFlags, skipCounts, preferences,
		scope.entryType, scope.countryCode, scope.universityID, scope.viewerID, scope.homeUniversityID, scope.homeCountryCode,
		maxCandidatesPerStep)
	return database.ReadRows(query, func(rows *sql.Rows, row *candidate) error {
		return rows.Scan(&row.ID, &row.UniversityID, &row.CountryCode, &row.IsRegional, &row.Names, &row.ReviewCount)
	})
}

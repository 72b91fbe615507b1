package search

import (
	"context"
	"slices"

	"zameel/api"
	"zameel/internal/model"
)

const (
	maxDuplicateCount = 5
	minDuplicateScore = 0.64
)

// ListLikelyDuplicates returns the entries that have about the name or the code in parameters, best
// first. They are approved, or pending and suggested by viewer; a nil viewer gets only approved ones.
func (service *Service) ListLikelyDuplicates(ctx context.Context, viewer *model.User, parameters api.ListLikelyDuplicatesParams) ([]api.EntrySummary, error) {
	scope := newScope(viewer, parameters.Type, parameters.Country, parameters.UniversityID)
	var ranks []rank
	for _, text := range []*string{parameters.Code, parameters.Name, parameters.NameAr} {
		matches, err := findMatches(service.DB.WithContext(ctx), getValue(text), scope)
		if err != nil {
			return nil, err
		}
		for _, result := range matches {
			// A similar code is another course.
			if result.Kind == exactMatch || text != parameters.Code && isLikelyDuplicate(parameters.Type, result) {
				ranks = append(ranks, result)
			}
		}
	}
	slices.SortFunc(ranks, compareRanks)

	var duplicates []rank
	for _, result := range ranks {
		if len(duplicates) < maxDuplicateCount && !slices.ContainsFunc(duplicates, func(other rank) bool { return other.ID == result.ID }) {
			duplicates = append(duplicates, result)
		}
	}
	return service.loadSummaries(ctx, duplicates)
}

// isLikelyDuplicate lets only a person's name lack a word: "King Omar University" is not "King University".
func isLikelyDuplicate(entryType api.EntryType, result rank) bool {
	hasEveryWord := result.Kind != similarMatch || result.Grade >= sameNameGrade
	return result.Score >= minDuplicateScore && (hasEveryWord || entryType == api.EntryTypeProfessor)
}

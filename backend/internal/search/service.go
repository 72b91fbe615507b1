// Package search finds universities, professors and courses by name. docs/search.md describes the method.
package search

import (
	"context"
	"slices"
	"strings"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
	"zameel/internal/platform"
	"zameel/internal/rating"
)

// Service implements the search operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// SearchEntries returns one page of the entries that match parameters, best first.
func (service *Service) SearchEntries(ctx context.Context, viewer *model.User, parameters api.SearchEntriesParams) (api.SearchResults, error) {
	cursor, err := pagetoken.Decode[rank](service.PageTokens, parameters.Page)
	if err != nil {
		return api.SearchResults{}, err
	}
	ranks, err := service.rankEntries(ctx, viewer, parameters)
	if err != nil {
		return api.SearchResults{}, err
	}
	if cursor != nil {
		ranks = slices.DeleteFunc(ranks, func(result rank) bool { return compareRanks(result, *cursor) <= 0 })
	}
	ranks, nextPage, err := pagetoken.Paginate(service.PageTokens, ranks, func(lastResult rank) rank { return lastResult })
	if err != nil {
		return api.SearchResults{}, err
	}
	items, err := service.loadSummaries(ctx, ranks)
	return api.SearchResults{Items: items, NextPage: nextPage}, err
}

func (service *Service) rankEntries(ctx context.Context, viewer *model.User, parameters api.SearchEntriesParams) ([]rank, error) {
	db := service.DB.WithContext(ctx)
	scope := newScope(viewer, getValue(parameters.Type), parameters.Country, parameters.UniversityID)
	if viewer != nil && viewer.UniversityID != nil && scope.universityID == "" {
		scope.homeUniversityID = *viewer.UniversityID
		if err := db.Raw("SELECT country_code FROM universities WHERE id = ?", scope.homeUniversityID).Scan(&scope.homeCountryCode).Error; err != nil {
			return nil, err
		}
	}
	if text := strings.TrimSpace(getValue(parameters.Q)); text != "" {
		return findMatches(db, text, scope)
	}
	return listEntries(db, scope)
}

func (service *Service) loadSummaries(ctx context.Context, ranks []rank) ([]api.EntrySummary, error) {
	ids := make([]string, len(ranks))
	for index, result := range ranks {
		ids[index] = result.ID
	}
	return rating.LoadSummaries(ctx, service.DB, ids)
}

// getValue returns the zero value for an absent parameter.
func getValue[Value any](parameter *Value) (value Value) {
	if parameter != nil {
		value = *parameter
	}
	return value
}

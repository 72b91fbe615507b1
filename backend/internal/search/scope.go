package search

import (
	"cmp"
	"strings"

	"zameel/api"
	"zameel/internal/model"
)

// reviewThresholds matches the SQL function build_review_terms.
var reviewThresholds = []int{125, 25, 5, 1}

// scope is the filters of a search and the viewer whom its ranking favors. An empty field is unset.
type scope struct {
	entryType    api.EntryType
	countryCode  string
	universityID string

	viewerID         *string
	homeUniversityID string
	homeCountryCode  string
}

func newScope(viewer *model.User, entryType api.EntryType, countryCode, universityID *string) scope {
	return scope{
		entryType: entryType, countryCode: strings.ToUpper(getValue(countryCode)),
		universityID: getValue(universityID), viewerID: viewer.NullableID(),
	}
}

// buildTypeCondition returns "" when the type filter is left to the row.
func (scope scope) buildTypeCondition() string {
	// Nearly every entry is a professor, so that filter is faster on the row than in the index.
	if scope.entryType == "" || scope.entryType == api.EntryTypeProfessor {
		return ""
	}
	return quoteTerm(buildTypeTerm(scope.entryType))
}

// listRegions returns nested regions that pass the filters, from the one that the ranking favors to the widest.
func (scope scope) listRegions() []region {
	if scope.universityID != "" {
		return []region{getUniversityRegion(scope.universityID)}
	}
	var regions []region
	countryCode := cmp.Or(scope.countryCode, scope.homeCountryCode)
	if scope.homeUniversityID != "" && countryCode == scope.homeCountryCode {
		regions = append(regions, getUniversityRegion(scope.homeUniversityID))
	}
	if countryCode != "" {
		regions = append(regions, getCountryRegion(countryCode))
	}
	if scope.countryCode == "" {
		regions = append(regions, allRegion)
	}
	return regions
}

func (scope scope) listTypeTerms() []string {
	if scope.entryType != "" {
		return []string{buildTypeTerm(scope.entryType)}
	}
	return []string{buildTypeTerm(api.EntryTypeUniversity), buildTypeTerm(api.EntryTypeProfessor), buildTypeTerm(api.EntryTypeCourse)}
}

// listPreferences returns the conditions that choose among the entries of a common match, in the order of the ranking.
func (scope scope) listPreferences() []string {
	var preferences []string
	for _, threshold := range reviewThresholds {
		preferences = append(preferences, quoteTerm(buildReviewTerm(threshold)))
	}
	if scope.entryType == "" || scope.entryType == api.EntryTypeUniversity {
		preferences = append(preferences, quoteTerm(regionalTerm))
	}
	return preferences
}

// listPartialPreferences omits review counts, which say nothing about the word that a partial search ignores.
func (scope scope) listPartialPreferences() []string {
	if scope.homeUniversityID == "" {
		return nil
	}
	return []string{getUniversityRegion(scope.homeUniversityID).condition}
}

package search

import (
	"cmp"

	"zameel/api"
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

func (scope scope) buildFilter() string {
	var conditions []string
	// Nearly every entry is a professor, so that filter is faster on the row than in the index.
	if scope.entryType != "" && scope.entryType != api.EntryTypeProfessor {
		conditions = append(conditions, quoteTerm(buildTypeTerm(scope.entryType)))
	}
	if scope.countryCode != "" {
		conditions = append(conditions, quoteTerm(buildCountryTerm(scope.countryCode)))
	}
	if scope.universityID != "" {
		conditions = append(conditions, quoteTerm(buildUniversityTerm(scope.universityID)))
	}
	return requireAll(conditions...)
}

// buildUniversityCondition matches the entries of the filter's university, or else of the viewer's.
func (scope scope) buildUniversityCondition() string {
	if universityID := cmp.Or(scope.universityID, scope.homeUniversityID); universityID != "" {
		return quoteTerm(buildUniversityTerm(universityID))
	}
	return ""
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
	addByReviewCount := func(country string) {
		for _, threshold := range reviewThresholds {
			preferences = append(preferences, requireAll(country, quoteTerm(buildReviewTerm(threshold))))
		}
	}
	if scope.homeCountryCode != "" && scope.countryCode == "" {
		country := quoteTerm(buildCountryTerm(scope.homeCountryCode))
		addByReviewCount(country)
		preferences = append(preferences, requireAll(country, quoteTerm(sampleTerm)), country)
	}
	addByReviewCount("")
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
	return []string{scope.buildUniversityCondition()}
}

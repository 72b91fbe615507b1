package search

import "zameel/api"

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

func (scope scope) applyFilter(matches []string) []string {
	filtered := make([]string, len(matches))
	for index, match := range matches {
		filtered[index] = requireAll(match, scope.buildFilter())
	}
	return filtered
}

func (scope scope) listTypeTerms() []string {
	if scope.entryType != "" {
		return []string{buildTypeTerm(scope.entryType)}
	}
	return []string{buildTypeTerm(api.EntryTypeUniversity), buildTypeTerm(api.EntryTypeProfessor), buildTypeTerm(api.EntryTypeCourse)}
}

// listPreferences returns the conditions that choose among too many matches, in the order of the ranking.
func (scope scope) listPreferences() []string {
	var preferences []string
	addByReviewCount := func(location string) {
		for _, threshold := range reviewThresholds {
			preferences = append(preferences, requireAll(location, quoteTerm(buildReviewTerm(threshold))))
		}
		if location != "" {
			preferences = append(preferences, location)
		}
	}
	if scope.homeUniversityID != "" {
		addByReviewCount(quoteTerm(buildUniversityTerm(scope.homeUniversityID)))
		if scope.countryCode == "" {
			addByReviewCount(quoteTerm(buildCountryTerm(scope.homeCountryCode)))
		}
	}
	addByReviewCount("")
	if scope.entryType == "" || scope.entryType == api.EntryTypeUniversity {
		preferences = append(preferences, quoteTerm(regionalTerm))
	}
	return preferences
}

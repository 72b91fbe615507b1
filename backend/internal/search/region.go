package search

// region is a part of the catalog: all of it, a country or a university. Each word of an entry is
// indexed in its three regions, because a GIN scan takes time for every entry of every term that it
// names, however few of them pass a filter.
type region struct {
	// termPrefix starts the region's word and prefix terms.
	termPrefix string
	// condition matches every entry of the region. It is empty for allRegion.
	condition    string
	isUniversity bool
}

var allRegion = region{}

func getCountryRegion(countryCode string) region {
	term := buildCountryTerm(countryCode)
	return region{termPrefix: term + "/", condition: quoteTerm(term)}
}

// getUniversityRegion shortens the ID to a hash. A collision only adds candidates, and the filters also apply to each row.
func getUniversityRegion(universityID string) region {
	return region{termPrefix: buildHashTerm(universityID) + "/", condition: quoteTerm(buildUniversityTerm(universityID)), isUniversity: true}
}

// qualifyTerms returns the region's form of each word or prefix term.
func (region region) qualifyTerms(terms []string) []string {
	qualified := make([]string, len(terms))
	for index, term := range terms {
		qualified[index] = region.termPrefix + term
	}
	return qualified
}

// requireAnyName returns the condition that an entry of the region has one of the name terms, or "" if there are none.
func (region region) requireAnyName(terms []string) string {
	if len(terms) == 0 {
		return ""
	}
	return requireAll(requireAnyTerm(terms), region.condition)
}

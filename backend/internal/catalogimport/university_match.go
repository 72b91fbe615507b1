package catalogimport

import (
	"slices"
	"strings"

	"zameel/internal/model"
	"zameel/internal/textnorm"
)

var stopWords = strings.Fields("the of in at and for de la le du des del di y al el")

// candidate is a stored university or a file row, with the normalized values that matching compares.
type candidate struct {
	*model.University
	foldedName string
	foldedCity string
	// foldedNames has the name, the Arabic name and the aliases other than acronyms, which collide.
	foldedNames []string
	hosts       []string
	match       *candidate
}

func newCandidate(university *model.University) *candidate {
	result := &candidate{
		University: university, foldedName: foldUniversityName(university.Name),
		foldedCity: textnorm.Fold(university.City), hosts: listHosts(university),
	}
	result.foldedNames = []string{result.foldedName}
	for _, name := range append([]string{university.NameAr}, university.Aliases...) {
		if folded := foldUniversityName(name); strings.Contains(name, " ") && !slices.Contains(result.foldedNames, folded) {
			result.foldedNames = append(result.foldedNames, folded)
		}
	}
	return result
}

// foldUniversityName also ignores spacing, a leading "The", and "and" against "&".
func foldUniversityName(name string) string {
	folded := strings.TrimPrefix(textnorm.Fold(name), "the ")
	return strings.ReplaceAll(strings.ReplaceAll(folded, " and ", ""), " ", "")
}

// matchRule pairs a row with a stored university of its country when the two share a key that no
// other unmatched row or university has.
type matchRule struct {
	listKeys func(*candidate) []string
	// isWeak marks a key that related institutions share. Matched rows and universities then also
	// count against its uniqueness, and a different city prevents the match.
	isWeak bool
}

// matchRules are ordered from the strongest evidence to the weakest.
var matchRules = []matchRule{
	{listKeys: func(entry *candidate) []string { return combineKeys([]string{entry.foldedName}, entry.hosts) }},
	{listKeys: func(entry *candidate) []string { return combineKeys(entry.foldedNames, entry.hosts) }},
	{listKeys: func(entry *candidate) []string { return combineKeys([]string{buildWordSet(entry.Name)}, entry.hosts) }},
	{listKeys: func(entry *candidate) []string { return []string{entry.foldedName + " " + entry.foldedCity} }},
	{listKeys: func(entry *candidate) []string { return []string{entry.foldedName} }},
	{listKeys: func(entry *candidate) []string { return entry.hosts }, isWeak: true},
	{listKeys: func(entry *candidate) []string { return entry.foldedNames }, isWeak: true},
}

// buildWordSet returns a key that ignores word order, repeated words, and articles and prepositions.
func buildWordSet(name string) string {
	words := slices.DeleteFunc(strings.Fields(textnorm.Fold(name)), func(word string) bool { return slices.Contains(stopWords, word) })
	slices.Sort(words)
	return strings.Join(slices.Compact(words), " ")
}

func combineKeys(names, hosts []string) []string {
	var keys []string
	for _, name := range names {
		for _, host := range hosts {
			keys = append(keys, name+" "+host)
		}
	}
	return keys
}

// matchByRules sets the match field of each row and stored university that are the same institution.
func matchByRules(rows, stored []*candidate) {
	for _, rule := range matchRules {
		rowsByKey, storedByKey := groupByKey(rows, rule), groupByKey(stored, rule)
		for _, fileRow := range rows {
			if fileRow.match != nil {
				continue
			}
			for _, key := range rule.listKeys(fileRow) {
				key = fileRow.CountryCode + key
				if len(rowsByKey[key]) != 1 || len(storedByKey[key]) != 1 {
					continue
				}
				university := storedByKey[key][0]
				if university.match == nil && !areDistinct(fileRow, university) && (!rule.isWeak || !haveDifferentCities(fileRow, university)) {
					fileRow.match, university.match = university, fileRow
					break
				}
			}
		}
	}
}

func groupByKey(entries []*candidate, rule matchRule) map[string][]*candidate {
	groups := map[string][]*candidate{}
	for _, entry := range entries {
		if entry.match != nil && !rule.isWeak {
			continue
		}
		for _, key := range rule.listKeys(entry) {
			groups[entry.CountryCode+key] = append(groups[entry.CountryCode+key], entry)
		}
	}
	return groups
}

// areDistinct reports whether two universities are different institutions, whatever their names.
func areDistinct(first, second *candidate) bool {
	return areDifferent(first.SourceID, second.SourceID) && getSource(first.SourceID) == getSource(second.SourceID) ||
		haveDifferentCities(first, second) && haveDifferentHosts(first, second)
}

// getSource returns the registry of a source ID: "ror" for "ror:02f81g417", or an empty string.
func getSource(sourceID string) string {
	return sourceID[:max(0, strings.Index(sourceID, ":"))]
}

func haveDifferentCities(first, second *candidate) bool {
	return areDifferent(first.foldedCity, second.foldedCity)
}

func haveDifferentHosts(first, second *candidate) bool {
	isShared := func(host string) bool { return slices.Contains(second.hosts, host) }
	return len(first.hosts) > 0 && len(second.hosts) > 0 && !slices.ContainsFunc(first.hosts, isShared)
}

// areDifferent reports whether two optional values are both set and unequal.
func areDifferent(first, second string) bool {
	return first != "" && second != "" && first != second
}

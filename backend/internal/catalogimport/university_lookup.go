package catalogimport

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"zameel/internal/model"
	"zameel/internal/textnorm"
)

const maxListedUniversities = 5

// universityLookup finds approved universities by the university column of a professor or course file.
type universityLookup struct {
	byID, byDomain, byName, byAlias, byWebsite map[string][]*model.University
}

// resolveUniversities returns the university ID of each row, or an empty string for a row that it marks as faulty.
func resolveUniversities(tx *gorm.DB, rows []row) ([]string, error) {
	lookup, err := loadUniversityLookup(tx)
	if err != nil {
		return nil, err
	}
	universityIDs := make([]string, len(rows))
	matchesByCell := map[string][]*model.University{}
	for index := range rows {
		cell := rows[index].getCell("university")
		if _, isResolved := matchesByCell[cell]; !isResolved {
			matchesByCell[cell] = lookup.findUniversities(cell)
		}
		switch matches := matchesByCell[cell]; {
		case cell == "":
			rows[index].addFault("university is empty")
		case len(matches) == 0:
			rows[index].addFault("university %q is not the domain or name of an approved university; import the university first", cell)
		case len(matches) > 1:
			rows[index].addFault("university %q matches %d universities; use the name, domain or ID of one: %s", cell, len(matches), describeUniversities(matches))
		default:
			universityIDs[index] = matches[0].ID
		}
	}
	return universityIDs, nil
}

func loadUniversityLookup(tx *gorm.DB) (universityLookup, error) {
	newIndex := func() map[string][]*model.University { return map[string][]*model.University{} }
	lookup := universityLookup{byID: newIndex(), byDomain: newIndex(), byName: newIndex(), byAlias: newIndex(), byWebsite: newIndex()}
	var universities []*model.University
	err := tx.Where("status = 'approved'").Order("id").Find(&universities).Error
	for _, university := range universities {
		addKey := func(index map[string][]*model.University, key string) {
			if key != "" && !slices.Contains(index[key], university) {
				index[key] = append(index[key], university)
			}
		}
		addKey(lookup.byID, university.ID)
		addKey(lookup.byName, textnorm.Fold(university.Name))
		addKey(lookup.byName, textnorm.Fold(university.NameAr))
		for _, alias := range university.Aliases {
			// An acronym is not an exact name: the university that it means may be missing from the catalog.
			if strings.Contains(alias, " ") {
				addKey(lookup.byAlias, textnorm.Fold(alias))
			}
		}
		for _, domain := range university.Domains {
			addKey(lookup.byDomain, domain)
		}
		addKey(lookup.byWebsite, getHost(university.Website))
	}
	return lookup, err
}

func (lookup universityLookup) findUniversities(cell string) []*model.University {
	host, folded := getHost(cell), textnorm.Fold(cell)
	for _, matches := range [][]*model.University{
		lookup.byID[cell], lookup.byDomain[host], lookup.byName[folded], lookup.byAlias[folded], lookup.byWebsite[host],
	} {
		if len(matches) > 0 {
			return matches
		}
	}
	return nil
}

func describeUniversities(universities []*model.University) string {
	var descriptions []string
	for _, university := range universities[:min(len(universities), maxListedUniversities)] {
		details := slices.Concat([]string{university.CountryCode}, university.Domains[:min(len(university.Domains), 1)], []string{university.ID})
		descriptions = append(descriptions, fmt.Sprintf("%s (%s)", university.Name, strings.Join(details, ", ")))
	}
	return strings.Join(descriptions, ", ")
}

// findStoredEntries locks and returns the professors or courses of the universities, approved ones first.
func findStoredEntries[Entry any](tx *gorm.DB, universityIDs []string) ([]*Entry, error) {
	distinctIDs := slices.Compact(slices.Sorted(slices.Values(universityIDs)))
	distinctIDs = slices.DeleteFunc(distinctIDs, func(id string) bool { return id == "" })
	var entries []*Entry
	err := lockRows(tx).Where("university_id = ANY (?::uuid[])", model.StringArray(distinctIDs)).
		Order("status = 'approved' DESC, status = 'merged' DESC, id").Find(&entries).Error
	return entries, err
}

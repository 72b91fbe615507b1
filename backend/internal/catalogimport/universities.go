package catalogimport

import (
	"cmp"
	"slices"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/entrytext"
	"zameel/internal/model"
)

// ImportUniversities adds the universities of a CSV file and completes those that the catalog already has.
func (importer Importer) ImportUniversities(content []byte) (Summary, error) {
	return importFile(importer, format[model.University]{
		entryType:       api.EntryTypeUniversity,
		requiredColumns: []string{"name", "country_code"},
		optionalColumns: []string{"source_id", "name_ar", "aliases", "city", "lat", "lng", "domains", "website"},
		updatedColumns:  []string{"name", "name_ar", "aliases", "city", "lat", "lng", "domains", "website", "source_id", "status"},
		getUniversityID: func(university *model.University) string { return university.ID },
		planChanges:     planUniversities,
	}, content)
}

func planUniversities(tx *gorm.DB, rows []row, changes *changeSet[model.University]) error {
	var fileRows []*candidate
	isSeen := map[string]bool{}
	for index := range rows {
		university := parseUniversity(&rows[index])
		if isSeen[university.ID] {
			changes.UnchangedCount++
			continue
		}
		isSeen[university.ID] = true
		fileRows = append(fileRows, newCandidate(university))
	}
	if err := requireValidRows(rows); err != nil {
		return err
	}
	var universities []*model.University
	if err := lockRows(tx).Order("id").Find(&universities).Error; err != nil {
		return err
	}
	storedByStatus := matchByIdentifier(fileRows, universities)
	matchByRules(fileRows, storedByStatus[api.EntryStatusApproved])
	matchByRules(fileRows, storedByStatus[api.EntryStatusPending])

	for _, fileRow := range fileRows {
		if stored := fileRow.match; stored != nil {
			changes.recordMatch(stored.ID, stored.University, completeUniversity(stored.University, fileRow.University))
		}
	}
	addUnmatchedRows(fileRows, universities, changes)
	return nil
}

// matchByIdentifier matches the rows that an earlier import stored, and returns all stored universities by status.
func matchByIdentifier(fileRows []*candidate, universities []*model.University) map[api.EntryStatus][]*candidate {
	storedByStatus, storedByID, storedBySourceID := map[api.EntryStatus][]*candidate{}, map[string]*candidate{}, map[string]*candidate{}
	for _, university := range universities {
		stored := newCandidate(university)
		storedByStatus[stored.Status] = append(storedByStatus[stored.Status], stored)
		storedByID[stored.ID] = stored
		// Plain IDs, such as row numbers, repeat between files, so only an ID with a registry prefix identifies a row.
		if getSource(stored.SourceID) != "" {
			storedBySourceID[stored.SourceID] = stored
		}
	}
	for _, fileRow := range fileRows {
		if stored := cmp.Or(storedByID[fileRow.ID], storedBySourceID[fileRow.SourceID]); stored != nil {
			fileRow.match, stored.match = stored, fileRow
		}
	}
	return storedByStatus
}

// addUnmatchedRows adds each row that can be told apart from every approved university of its name and country.
func addUnmatchedRows(fileRows []*candidate, universities []*model.University, changes *changeSet[model.University]) {
	namesakes := map[string][]*candidate{}
	for _, university := range universities {
		if university.Status == api.EntryStatusApproved {
			stored := newCandidate(university)
			namesakes[stored.CountryCode+stored.foldedName] = append(namesakes[stored.CountryCode+stored.foldedName], stored)
		}
	}
	for _, fileRow := range fileRows {
		if fileRow.match != nil {
			continue
		}
		key := fileRow.CountryCode + fileRow.foldedName
		isRepeated := slices.ContainsFunc(namesakes[key], func(other *candidate) bool {
			return !areDistinct(fileRow, other) && !haveDifferentCities(fileRow, other) && !haveDifferentHosts(fileRow, other)
		})
		if isRepeated {
			changes.UnchangedCount++
			continue
		}
		namesakes[key] = append(namesakes[key], fileRow)
		changes.addEntry(fileRow.ID, fileRow.University)
	}
}

// completeUniversity fills the empty fields of stored from fileRow, adds its names and domains, and reports
// whether anything changed. Only the first row with a source ID can rename a university,
// so a moderator's correction survives a repeated import.
func completeUniversity(stored, fileRow *model.University) bool {
	aliasCount, domainCount := len(stored.Aliases), len(stored.Domains)
	previousName := stored.Name
	if stored.SourceID == "" && fileRow.SourceID != "" && !hasName(stored, fileRow.Name) {
		stored.Name = fileRow.Name
	}
	changedFields := []bool{
		approvePending(&stored.Status),
		fillEmpty(&stored.NameAr, fileRow.NameAr),
		fillEmpty(&stored.City, fileRow.City),
		fillEmpty(&stored.Website, fileRow.Website),
		fillEmpty(&stored.SourceID, fileRow.SourceID),
		stored.Lat == nil && fileRow.Lat != nil,
	}
	stored.Lat, stored.Lng = cmp.Or(stored.Lat, fileRow.Lat), cmp.Or(stored.Lng, fileRow.Lng)
	stored.Aliases = entrytext.AddAliases(stored.Aliases, []string{stored.Name, stored.NameAr},
		append([]string{previousName, fileRow.Name, fileRow.NameAr}, fileRow.Aliases...))
	for _, domain := range fileRow.Domains {
		if !slices.Contains(stored.Domains, domain) {
			stored.Domains = append(stored.Domains, domain)
		}
	}
	return slices.Contains(changedFields, true) || len(stored.Aliases) > aliasCount || len(stored.Domains) > domainCount
}

func hasName(university *model.University, name string) bool {
	isSameName := func(known string) bool { return foldUniversityName(known) == foldUniversityName(name) }
	return slices.ContainsFunc(append([]string{university.Name, university.NameAr}, university.Aliases...), isSameName)
}

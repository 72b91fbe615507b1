package catalog

import (
	"slices"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/entrytext"
	"zameel/internal/search"
	"zameel/internal/textnorm"
)

// fieldUpdate is one changed field, with the column values that store it.
type fieldUpdate struct {
	api.FieldChange
	columns map[string]any
}

// CorrectEntry applies changes to an entry and returns the fields that differed.
func CorrectEntry(tx *gorm.DB, entryType api.EntryType, id string, changes api.EntryChanges) ([]api.FieldChange, error) {
	current, err := lockEntry(tx, entryType, id)
	if err != nil {
		return nil, err
	}
	updates, err := buildFieldUpdates(entryType, current, changes)
	if err != nil {
		return nil, err
	}
	for _, update := range updates {
		if err := updateEntry(tx, entryType, id, update.columns); err != nil {
			return nil, mapDuplicateCode(err)
		}
	}
	return toFieldChanges(updates), search.IndexEntries(tx, entryType, []string{id})
}

// buildFieldUpdates validates changes and returns those that differ from the current entry.
func buildFieldUpdates(entryType api.EntryType, current entry, changes api.EntryChanges) ([]fieldUpdate, error) {
	table := entryTables[entryType]
	var updates []fieldUpdate
	addUpdate := func(field api.EntryField, oldValue, newValue string, columns map[string]any) {
		updates = append(updates, fieldUpdate{api.FieldChange{Field: field, OldValue: oldValue, NewValue: newValue}, columns})
	}
	if name := getText(changes.Name); changes.Name != nil {
		if err := requireSearchable("name", name); err != nil {
			return nil, err
		}
		addUpdate(api.EntryFieldName, current.Name, name, map[string]any{table.nameColumn: name})
	}
	if nameAr := getText(changes.NameAr); changes.NameAr != nil {
		addUpdate(api.EntryFieldNameAr, current.NameAr, nameAr, map[string]any{"name_ar": nameAr})
	}
	if department := getText(changes.Department); changes.Department != nil {
		addUpdate(api.EntryFieldDepartment, current.Department, department, map[string]any{"department": department})
	}
	if code := entrytext.CleanCode(getText(changes.Code)); changes.Code != nil {
		if err := requireSearchable("code", code); err != nil {
			return nil, err
		}
		addUpdate(api.EntryFieldCode, current.Code, code, map[string]any{"code": code, "code_key": textnorm.FoldCode(code)})
	}
	if changes.CityID != nil {
		city, err := findCity(*changes.CityID)
		if err != nil {
			return nil, err
		}
		addUpdate(api.EntryFieldCity, formatLocation(current.City, current.CountryCode), formatLocation(city.Name, city.CountryCode),
			map[string]any{"city": city.Name, "country_code": city.CountryCode, "lat": city.Lat, "lng": city.Lng})
	}
	updates = slices.DeleteFunc(updates, func(update fieldUpdate) bool { return update.OldValue == update.NewValue })
	for _, update := range updates {
		if !slices.Contains(table.fields, update.Field) {
			return nil, apperror.NewInvalid("a %s has no field %s", entryType, update.Field)
		}
	}
	return updates, nil
}

func formatLocation(cityName, countryCode string) string {
	if cityName == "" {
		return countryCode
	}
	return cityName + ", " + countryCode
}

func toFieldChanges(updates []fieldUpdate) []api.FieldChange {
	changes := make([]api.FieldChange, len(updates))
	for index, update := range updates {
		changes[index] = update.FieldChange
	}
	return changes
}

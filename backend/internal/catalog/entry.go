package catalog

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
)

// entry is a university, professor or course. A column that its type lacks is empty.
type entry struct {
	ID            string
	UniversityID  string
	Name          string
	NameAr        string
	Aliases       model.StringArray
	Department    string
	Code          string
	City          string
	CountryCode   string
	Status        api.EntryStatus
	MergedIntoID  *string
	SuggestedByID *string
}

type entryTable struct {
	name    string
	columns string
	// nameColumn is the column that the API calls name.
	nameColumn string
	fields     []api.EntryField
}

const sharedColumns = "id, aliases, status, suggested_by_id, "

var entryTables = map[api.EntryType]entryTable{
	api.EntryTypeUniversity: {
		name: "universities", nameColumn: "name",
		columns: sharedColumns + "name, name_ar, city, country_code",
		fields:  []api.EntryField{api.EntryFieldName, api.EntryFieldNameAr, api.EntryFieldCity},
	},
	api.EntryTypeProfessor: {
		name: "professors", nameColumn: "name",
		columns: sharedColumns + "name, name_ar, department, university_id, merged_into_id",
		fields:  []api.EntryField{api.EntryFieldName, api.EntryFieldNameAr, api.EntryFieldDepartment},
	},
	api.EntryTypeCourse: {
		name: "courses", nameColumn: "title",
		columns: sharedColumns + "title AS name, code, university_id, merged_into_id",
		fields:  []api.EntryField{api.EntryFieldName, api.EntryFieldCode},
	},
}

func selectEntries(db *gorm.DB, entryType api.EntryType) *gorm.DB {
	table := entryTables[entryType]
	return db.Table(table.name).Select(table.columns)
}

func findEntry(db *gorm.DB, entryType api.EntryType, id string) (entry, error) {
	var found entry
	err := selectEntries(db, entryType).Where("id = ?", id).Take(&found).Error
	return found, database.MapNotFound(err, string(entryType))
}

// lockEntry locks an entry against concurrent changes and new references. It fails for a merged entry.
func lockEntry(tx *gorm.DB, entryType api.EntryType, id string) (entry, error) {
	found, err := findEntry(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), entryType, id)
	if err == nil && found.Status == api.EntryStatusMerged {
		return entry{}, apperror.New(apperror.Conflict, "entry_merged", "%s %s is merged into %s", entryType, id, *found.MergedIntoID)
	}
	return found, err
}

func updateEntry(tx *gorm.DB, entryType api.EntryType, id string, columns map[string]any) error {
	return tx.Table(entryTables[entryType].name).Where("id = ?", id).Updates(columns).Error
}

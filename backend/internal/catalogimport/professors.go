package catalogimport

import (
	"cmp"
	"slices"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/textnorm"
)

// ImportProfessors adds the professors of a CSV file. A university, a name and a department identify one.
func (importer Importer) ImportProfessors(content []byte) (Summary, error) {
	return importFile(importer, format[model.Professor]{
		entryType:       api.EntryTypeProfessor,
		requiredColumns: []string{"university", "name", "department"},
		optionalColumns: []string{"name_ar"},
		updatedColumns:  []string{"name_ar", "department", "status"},
		getUniversityID: func(professor *model.Professor) string { return professor.UniversityID },
		planChanges:     planProfessors,
	}, content)
}

// professorIndex holds the stored professors and those that earlier rows added.
type professorIndex struct {
	byID map[string]*model.Professor
	// byName is keyed by university ID and folded name.
	byName map[string][]*model.Professor
	// departments maps a university ID and folded department to the spelling in use.
	departments map[string]string
}

func (index professorIndex) addProfessor(professor *model.Professor, foldedName string) {
	index.byID[professor.ID] = professor
	if professor.Status != api.EntryStatusRejected {
		index.byName[professor.UniversityID+foldedName] = append(index.byName[professor.UniversityID+foldedName], professor)
	}
}

// internDepartment returns the university's first spelling of a department, which
// makes "physics" and "Physics" one department in the university's filter.
func (index professorIndex) internDepartment(universityID, department, foldedDepartment string) string {
	key := universityID + foldedDepartment
	index.departments[key] = cmp.Or(index.departments[key], department)
	return index.departments[key]
}

// findNamesake returns a professor of the same name and department, or else one where either department is unknown.
func (index professorIndex) findNamesake(universityID, foldedName, foldedDepartment string) *model.Professor {
	var withUnknownDepartment *model.Professor
	for _, namesake := range index.byName[universityID+foldedName] {
		if textnorm.Fold(namesake.Department) == foldedDepartment {
			return namesake
		}
		if namesake.Department == "" || foldedDepartment == "" {
			withUnknownDepartment = cmp.Or(withUnknownDepartment, namesake)
		}
	}
	return withUnknownDepartment
}

func planProfessors(tx *gorm.DB, rows []row, changes *changeSet[model.Professor]) error {
	universityIDs, err := resolveUniversities(tx, rows)
	if err != nil {
		return err
	}
	stored, err := findStoredEntries[model.Professor](tx, universityIDs)
	if err != nil {
		return err
	}
	index := professorIndex{byID: map[string]*model.Professor{}, byName: map[string][]*model.Professor{}, departments: map[string]string{}}
	for _, professor := range stored {
		index.addProfessor(professor, textnorm.Fold(professor.Name))
		if professor.Status == api.EntryStatusApproved {
			index.internDepartment(professor.UniversityID, professor.Department, textnorm.Fold(professor.Department))
		}
	}
	for rowIndex, universityID := range universityIDs {
		planProfessor(&rows[rowIndex], universityID, index, changes)
	}
	return requireValidRows(rows)
}

func planProfessor(source *row, universityID string, index professorIndex, changes *changeSet[model.Professor]) {
	name, foldedName := source.parseRequiredText("name", maxNameLength)
	nameAr := source.parseText("name_ar", maxNameLength)
	department := source.parseText("department", maxDepartmentLength)
	foldedDepartment := textnorm.Fold(department)
	department = index.internDepartment(universityID, department, foldedDepartment)

	id := buildID("professor", universityID, foldedName, foldedDepartment)
	if match := cmp.Or(index.byID[id], index.findNamesake(universityID, foldedName, foldedDepartment)); match != nil {
		changedFields := []bool{approvePending(&match.Status), fillEmpty(&match.NameAr, nameAr), fillEmpty(&match.Department, department)}
		changes.recordMatch(match.ID, match, slices.Contains(changedFields, true))
		return
	}
	professor := &model.Professor{
		ID: id, UniversityID: universityID, Name: name, NameAr: nameAr, Department: department, Status: api.EntryStatusApproved,
	}
	index.addProfessor(professor, foldedName)
	changes.addEntry(id, professor)
}

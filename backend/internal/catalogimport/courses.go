package catalogimport

import (
	"cmp"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/entrytext"
	"zameel/internal/model"
	"zameel/internal/textnorm"
)

// ImportCourses adds the courses of a CSV file. A university and a code identify one.
func (importer Importer) ImportCourses(content []byte) (Summary, error) {
	return importFile(importer, format[model.Course]{
		entryType:       api.EntryTypeCourse,
		requiredColumns: []string{"university", "code", "title"},
		updatedColumns:  []string{"code", "title", "status"},
		getUniversityID: func(course *model.Course) string { return course.UniversityID },
		planChanges:     planCourses,
	}, content)
}

func planCourses(tx *gorm.DB, rows []row, changes *changeSet[model.Course]) error {
	universityIDs, err := resolveUniversities(tx, rows)
	if err != nil {
		return err
	}
	stored, err := findStoredEntries[model.Course](tx, universityIDs)
	if err != nil {
		return err
	}
	storedByID, storedByCode := map[string]*model.Course{}, map[string]*model.Course{}
	for _, course := range stored {
		storedByID[course.ID] = course
		if key := course.UniversityID + course.CodeKey; course.Status != api.EntryStatusRejected && storedByCode[key] == nil {
			storedByCode[key] = course
		}
	}
	firstRowByID := map[string]*row{}
	for rowIndex, universityID := range universityIDs {
		source := &rows[rowIndex]
		course := parseCourse(source, universityID)
		if firstRow := firstRowByID[course.ID]; firstRow != nil {
			requireSameTitle(source, firstRow)
			changes.UnchangedCount++
			continue
		}
		if len(source.faults) == 0 {
			firstRowByID[course.ID] = source
		}
		match := cmp.Or(storedByCode[universityID+course.CodeKey], storedByID[course.ID])
		if match == nil {
			changes.addEntry(course.ID, course)
			continue
		}
		// No moderator has read the title of a pending course, so the file's title replaces it.
		isApproved := match.CodeKey == course.CodeKey && approvePending(&match.Status)
		if isApproved {
			match.Code, match.Title = course.Code, course.Title
		}
		changes.recordMatch(match.ID, match, isApproved)
	}
	return requireValidRows(rows)
}

func parseCourse(source *row, universityID string) *model.Course {
	code, _ := source.parseRequiredText("code", maxCodeLength)
	title, _ := source.parseRequiredText("title", maxNameLength)
	codeKey := textnorm.FoldCode(code)
	return &model.Course{
		ID: buildID("course", universityID, codeKey), UniversityID: universityID,
		Code: entrytext.CleanCode(code), CodeKey: codeKey, Title: title, Status: api.EntryStatusApproved,
	}
}

func requireSameTitle(source, firstRow *row) {
	if title, firstTitle := source.getCell("title"), firstRow.getCell("title"); textnorm.Fold(title) != textnorm.Fold(firstTitle) {
		source.addFault("code %q has the title %q here and %q on line %d", source.getCell("code"), title, firstTitle, firstRow.line)
	}
}

package catalog

import (
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/search"
)

// SetEntryStatus moves an entry between pending, approved and rejected, and returns its previous status.
// Approving a course whose code an approved course already has merges it into that course.
func SetEntryStatus(tx *gorm.DB, entryType api.EntryType, id string, status api.EntryStatus) (api.EntryStatus, error) {
	current, err := lockEntry(tx, entryType, id)
	if err != nil || current.Status == status {
		return current.Status, err
	}
	if status == api.EntryStatusApproved && entryType != api.EntryTypeUniversity {
		if err := requireApprovedUniversity(tx, current.UniversityID); err != nil {
			return "", err
		}
	}
	if status == api.EntryStatusApproved && entryType == api.EntryTypeCourse {
		approved, err := findCourseByCode(tx, current.UniversityID, current.Code)
		if err != nil {
			return "", err
		}
		if approved != nil {
			return current.Status, MergeEntries(tx, entryType, id, approved.ID)
		}
	}
	if err := updateEntry(tx, entryType, id, map[string]any{"status": status}); err != nil {
		return "", mapDuplicateCode(err)
	}
	return current.Status, search.IndexEntries(tx, entryType, []string{id})
}

func requireApprovedUniversity(tx *gorm.DB, universityID string) error {
	university, err := findEntry(tx, api.EntryTypeUniversity, universityID)
	if err == nil && university.Status != api.EntryStatusApproved {
		return apperror.New(apperror.Conflict, "university_not_approved", "university %s is %s; approve it first", universityID, university.Status)
	}
	return err
}

func mapDuplicateCode(err error) error {
	if database.IsUniqueViolation(err, "courses_approved_code") {
		return apperror.New(apperror.Conflict, "duplicate_course_code", "an approved course of the university has this code; merge the two courses")
	}
	return err
}

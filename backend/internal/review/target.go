package review

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
)

// Target is the part of a catalog entry that a write depends on.
type Target struct {
	ID            string
	UniversityID  string
	Status        api.EntryStatus
	MergedIntoID  *string
	SuggestedByID *string
}

var lockTargetStatements = map[api.EntryType]string{
	api.EntryTypeUniversity: `SELECT id, id AS university_id, status, suggested_by_id FROM universities WHERE id = ? FOR SHARE`,
	api.EntryTypeProfessor:  `SELECT id, university_id, status, merged_into_id, suggested_by_id FROM professors WHERE id = ? FOR SHARE`,
	api.EntryTypeCourse:     `SELECT id, university_id, status, merged_into_id, suggested_by_id FROM courses WHERE id = ? FOR SHARE`,
}

// LockTarget returns the entry that id names or was merged into, and delays a merge of it until tx
// ends. The entry must be approved, or pending and suggested by the user.
func LockTarget(tx *gorm.DB, user *model.User, entryType api.EntryType, id string) (Target, error) {
	var target Target
	if err := tx.Raw(lockTargetStatements[entryType], id).Take(&target).Error; err != nil {
		return target, database.MapNotFound(err, string(entryType))
	}
	if target.MergedIntoID != nil {
		return LockTarget(tx, user, entryType, *target.MergedIntoID)
	}
	switch {
	case target.Status == api.EntryStatusApproved, target.Status == api.EntryStatusPending && user.IsSuggester(target.SuggestedByID):
		return target, nil
	case user.CanSeeEntry(target.Status, target.SuggestedByID):
		return target, apperror.New(apperror.Invalid, "entry_not_approved", "the %s is %s", entryType, target.Status)
	default:
		return target, apperror.NewNotFound(string(entryType))
	}
}

// SelectVisibleTarget returns a subquery for the row of the entries view that id names or was merged
// into. It has no row unless User.CanSeeEntry holds.
func SelectVisibleTarget(viewer *model.User, entryType api.EntryType, id string) clause.Expr {
	// entryType is a validated enum. As a literal, it reduces the view to one table in the cached plan.
	return gorm.Expr(fmt.Sprintf(`
		SELECT * FROM entries
		WHERE type = '%[1]s'
			AND id = (SELECT coalesce(merged_into_id, id) FROM entries WHERE type = '%[1]s' AND id = ?)
			AND (status = 'approved' OR suggested_by_id = ? OR ?)`, entryType),
		id, viewer.NullableID(), viewer.IsModerator())
}

// RequireVisibleTarget fails with NotFound unless the viewer may read the entry.
func RequireVisibleTarget(db *gorm.DB, viewer *model.User, entryType api.EntryType, id string) error {
	err := db.Raw("?", SelectVisibleTarget(viewer, entryType, id)).Take(&Target{}).Error
	return database.MapNotFound(err, string(entryType))
}

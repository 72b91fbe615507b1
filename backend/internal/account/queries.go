package account

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
)

// LockUser returns the current row of the user, and serializes the transactions that call it for that user.
func LockUser(tx *gorm.DB, userID string) (model.User, error) {
	var user model.User
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", userID).Error
	return user, database.MapNotFound(err, "user")
}

// RequireSelectableUniversity accepts an approved university, and the user's own pending suggestion,
// so that a student whose university is missing can finish onboarding.
func RequireSelectableUniversity(db *gorm.DB, userID, universityID string) error {
	var matchCount int64
	err := db.Model(&model.University{}).
		Where("id = ? AND (status = 'approved' OR status = 'pending' AND suggested_by_id = ?)", universityID, userID).
		Count(&matchCount).Error
	if err == nil && matchCount == 0 {
		return apperror.New(apperror.Invalid, "unknown_university", "universityId %s is not in the catalog", universityID)
	}
	return err
}

// ExcludeBlockedUsers removes the rows of query whose userIDColumn is a user that viewer blocked.
func ExcludeBlockedUsers(query *gorm.DB, viewer *model.User, userIDColumn string) *gorm.DB {
	if viewer == nil {
		return query
	}
	return query.Where("NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ? AND blocked_id = "+userIDColumn+")", viewer.ID)
}

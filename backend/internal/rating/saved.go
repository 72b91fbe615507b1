package rating

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/apperror"
	"zameel/internal/model"
	"zameel/internal/review"
)

// maxSavedCount keeps the saved list in one response, which the app stores for offline use.
const maxSavedCount = 100

// ListSaved returns the user's saved entries, last saved first.
func (service *Service) ListSaved(ctx context.Context, user *model.User) (api.SavedEntryPage, error) {
	summaries, err := scanSummaries(service.DB.WithContext(ctx).Raw(`
		SELECT `+summaryColumns+`
		FROM saved_entries saved `+joinSummaries("saved.target_id")+`
		WHERE saved.user_id = ? AND (entries.status = 'approved' OR entries.suggested_by_id = saved.user_id)
		ORDER BY saved.created_at DESC, saved.target_id`, user.ID))
	return api.SavedEntryPage{Items: summaries}, err
}

// Save adds an entry to the user's saved list. Saving it again changes nothing.
func (service *Service) Save(ctx context.Context, user *model.User, entryType api.SavedEntryType, id string) error {
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, user.ID); err != nil {
			return err
		}
		target, err := review.LockTarget(tx, user, api.EntryType(entryType), id)
		if err != nil {
			return err
		}
		var otherCount int64
		err = tx.Model(&model.SavedEntry{}).Where("user_id = ? AND target_id <> ?", user.ID, target.ID).Count(&otherCount).Error
		if err != nil {
			return err
		}
		if otherCount >= maxSavedCount {
			return apperror.New(apperror.Conflict, "saved_limit", "an account holds at most %d saved entries", maxSavedCount)
		}
		saved := model.SavedEntry{UserID: user.ID, TargetID: target.ID, TargetType: entryType}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&saved).Error
	})
}

// Unsave removes the entry that id names or was merged into from the user's saved list.
func (service *Service) Unsave(ctx context.Context, user *model.User, id string) error {
	return service.DB.WithContext(ctx).
		Where("user_id = ? AND target_id = (SELECT coalesce(merged_into_id, id) FROM entries WHERE id = ?)", user.ID, id).
		Delete(&model.SavedEntry{}).Error
}

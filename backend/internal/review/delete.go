package review

import (
	"context"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/model"
)

// Delete removes the author's review and returns it. If it is hidden or has an open report,
// deleted_reviews keeps its ID and status, without its content, for a rewrite.
func (service *Service) Delete(ctx context.Context, author *model.User, id string) (response api.Review, err error) {
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := lockOwnReview(tx, author, id); err != nil {
			return err
		}
		if response, err = loadOwnReview(tx, author, id); err != nil {
			return err
		}
		return tx.Exec(`
			WITH deleted AS (DELETE FROM reviews WHERE id = ? RETURNING id, author_id, target_id, status)
			INSERT INTO deleted_reviews
			SELECT * FROM deleted
			WHERE status = 'hidden' OR EXISTS (
				SELECT FROM reports WHERE target_id = deleted.id AND status = 'open'
			)`, id).Error
	})
	return response, err
}

package upload

import (
	"context"
	"log/slog"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/internal/model"
)

const deletionBatchSize = 200

// DeleteDetached removes the files that Attach or Detach took from an item. The item's change is
// already committed, so a failure is only logged and the sweep repeats the work.
func (service *Service) DeleteDetached(ctx context.Context, itemID string) {
	if err := service.deleteUploads(ctx, "item_id = ? AND expires_at IS NOT NULL", itemID); err != nil {
		slog.WarnContext(ctx, "detached uploads not deleted", "itemId", itemID, "error", err)
	}
}

// DeleteOwnerless removes the uploads of deleted accounts. It is safe to interrupt and to repeat.
func (service *Service) DeleteOwnerless(ctx context.Context) error {
	return service.deleteUploads(ctx, "owner_id IS NULL")
}

func (service *Service) deleteUnused(ctx context.Context) error {
	if err := service.DeleteOwnerless(ctx); err != nil {
		return err
	}
	return service.deleteUploads(ctx, "expires_at <= ?", service.Now())
}

// deleteUploads removes files before their rows, and holds the row locks so that Attach cannot take them meanwhile.
func (service *Service) deleteUploads(ctx context.Context, condition string, arguments ...any) error {
	for {
		var ids []string
		err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			err := tx.Model(&model.Upload{}).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
				Where(condition, arguments...).Limit(deletionBatchSize).Pluck("id", &ids).Error
			if err != nil || len(ids) == 0 {
				return err
			}
			for _, id := range ids {
				if err := service.removeFiles(id); err != nil {
					return err
				}
			}
			return tx.Where("id IN ?", ids).Delete(&model.Upload{}).Error
		})
		if err != nil || len(ids) < deletionBatchSize {
			return err
		}
	}
}

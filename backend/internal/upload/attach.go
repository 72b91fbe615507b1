package upload

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zameel/internal/apperror"
	"zameel/internal/model"
)

var errInvalidUpload = apperror.New(apperror.Invalid, "invalid_upload",
	"each image URL must be a distinct, unexpired upload of this account that no other item uses")

// Attach makes urls the complete set of an item's images, inside the item's transaction. Images that
// the item had and urls omits expire; call DeleteDetached after the commit to remove their files.
func (service *Service) Attach(tx *gorm.DB, ownerID, itemID string, urls []string) error {
	ids, err := parseURLs(urls)
	if err != nil {
		return err
	}
	if err := service.Detach(tx, itemID); err != nil || len(ids) == 0 {
		return err
	}
	result := tx.Model(&model.Upload{}).
		Where("id IN ? AND owner_id = ? AND (item_id = ? OR item_id IS NULL)", ids, ownerID, itemID).
		Updates(map[string]any{"item_id": itemID, "expires_at": nil})
	if result.Error == nil && result.RowsAffected != int64(len(ids)) {
		return errInvalidUpload
	}
	return result.Error
}

// Detach expires all images of an item, inside the transaction that deletes it.
// Call DeleteDetached after the commit to remove their files.
func (service *Service) Detach(tx *gorm.DB, itemID string) error {
	return tx.Model(&model.Upload{}).Where("item_id = ?", itemID).Update("expires_at", service.Now()).Error
}

func parseURLs(urls []string) ([]string, error) {
	ids := make([]string, len(urls))
	for index, url := range urls {
		id, err := uuid.Parse(strings.TrimPrefix(url, urlPrefix))
		if err != nil || url != urlPrefix+id.String() {
			return nil, errInvalidUpload
		}
		ids[index] = id.String()
	}
	return ids, nil
}

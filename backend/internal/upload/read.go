package upload

import (
	"context"
	"io"

	"zameel/internal/database"
	"zameel/internal/model"
)

// OpenImage returns the JPEG file of an upload that the viewer may see, and its size. The caller closes it.
// The images of a hidden post or listing are for its author and moderators. Those of a deleted item or
// account are for nobody, even while their files wait for the sweep.
func (service *Service) OpenImage(ctx context.Context, viewer *model.User, id string, variant Variant) (io.ReadCloser, int64, error) {
	query := service.DB.WithContext(ctx).Select("id").
		Where("id = ? AND owner_id IS NOT NULL AND (item_id IS NULL OR expires_at IS NULL)", id)
	if !viewer.IsModerator() {
		query = query.Where(`owner_id = ? OR NOT coalesce(
			(SELECT status = 'hidden' FROM posts WHERE posts.id = item_id),
			(SELECT is_hidden FROM listings WHERE listings.id = item_id),
			false)`, viewer.NullableID())
	}
	var upload model.Upload
	if err := query.Take(&upload).Error; err != nil {
		return nil, 0, database.MapNotFound(err, "upload")
	}
	return service.openFile(upload.ID, variant)
}

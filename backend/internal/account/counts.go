package account

import (
	"context"
	"database/sql"

	"zameel/api"
	"zameel/internal/model"
)

// CountContent counts what the viewer has published or saved, hidden items included.
func (service *Service) CountContent(ctx context.Context, viewer *model.User) (api.ContentCounts, error) {
	var counts api.ContentCounts
	err := service.DB.WithContext(ctx).Raw(`
		SELECT (SELECT count(*) FROM reviews WHERE author_id = @userID) AS review_count,
			(SELECT count(*) FROM listings WHERE seller_id = @userID) AS listing_count,
			(SELECT count(*) FROM posts WHERE author_id = @userID) AS post_count,
			(SELECT count(*) FROM saved_entries WHERE user_id = @userID) AS saved_count`,
		sql.Named("userID", viewer.ID)).Scan(&counts).Error
	return counts, err
}

package timeline

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

// CreatePost stores a post under id, or returns the post that already has that id.
func (service *Service) CreatePost(ctx context.Context, viewer *model.User, id string, request api.PostRequest) (api.Post, error) {
	if err := viewer.RequireProfile(); err != nil {
		return api.Post{}, err
	}
	post, err := parsePostRequest(request, service.Now())
	if err != nil {
		// The pollClosesAt of a retry can have become too early since the first request.
		if stored, lookupErr := service.GetPost(ctx, viewer, id); lookupErr == nil {
			return stored, nil
		}
		return api.Post{}, err
	}
	post.ID, post.AuthorID, post.UniversityID = id, viewer.ID, *viewer.UniversityID

	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&post)
		if result.Error != nil || result.RowsAffected == 0 || len(post.ImageURLs) == 0 {
			return result.Error
		}
		return service.uploads.Attach(tx, viewer.ID, id, post.ImageURLs)
	})
	if err != nil {
		return api.Post{}, err
	}
	return service.GetPost(ctx, viewer, id)
}

// DeletePost deletes the viewer's own post and its image files.
func (service *Service) DeletePost(ctx context.Context, viewer *model.User, id string) error {
	post, err := service.GetPost(ctx, viewer, id)
	if err != nil {
		return err
	}
	if !viewer.HasID(post.AuthorID) {
		return apperror.NewForbidden("only the author can delete a post")
	}
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&model.Post{ID: id}).Error; err != nil {
			return err
		}
		return service.uploads.Detach(tx, id)
	})
	if err == nil && len(post.ImageUrls) > 0 {
		service.uploads.DeleteDetached(ctx, id)
	}
	return err
}

package timeline

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
	"zameel/internal/notification"
	"zameel/internal/pagetoken"
)

// commentCursor is a distinct type, so that a page token of the posts is rejected.
type commentCursor pagetoken.TimeCursor

// ListComments returns one page of a post's comments, oldest first.
func (service *Service) ListComments(ctx context.Context, viewer *model.User, postID string, pageToken *string) (api.CommentPage, error) {
	cursor, err := pagetoken.Decode[commentCursor](service.PageTokens, pageToken)
	if err != nil {
		return api.CommentPage{}, err
	}
	if _, err := service.GetPost(ctx, viewer, postID); err != nil {
		return api.CommentPage{}, err
	}
	query := service.selectComments(ctx, viewer).Where("comments.post_id = ?", postID)
	if cursor != nil {
		query = query.Where("(comments.created_at, comments.id) > (?, ?)", cursor.CreatedAt, cursor.ID)
	}
	comments := []api.Comment{}
	if err := query.Order("comments.created_at, comments.id").Limit(pagetoken.PageSize + 1).Find(&comments).Error; err != nil {
		return api.CommentPage{}, err
	}
	items, nextPage, err := pagetoken.Paginate(service.PageTokens, comments, func(comment api.Comment) commentCursor {
		return commentCursor{CreatedAt: comment.CreatedAt, ID: comment.ID}
	})
	return api.CommentPage{Items: items, NextPage: nextPage}, err
}

// CreateComment stores a comment under id and notifies the post's author, or returns the comment that already has that id.
func (service *Service) CreateComment(ctx context.Context, viewer *model.User, postID, id, text string) (api.Comment, error) {
	if err := viewer.RequireProfile(); err != nil {
		return api.Comment{}, err
	}
	post, err := service.getVisiblePost(ctx, viewer, postID)
	if err != nil {
		return api.Comment{}, err
	}
	outbox := service.notifications.NewOutbox()
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).
			Create(&model.Comment{ID: id, PostID: postID, AuthorID: viewer.ID, Text: text, Status: api.PostStatusVisible})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return outbox.Store(tx, notification.Notice{
			RecipientID: post.AuthorID, Kind: api.NotificationKindComment, ActorID: viewer.ID,
			SubjectType: api.NotificationSubjectTypeComment, SubjectID: id,
		})
	})
	if err != nil {
		return api.Comment{}, err
	}
	outbox.Deliver(ctx)
	return service.getComment(ctx, viewer, id)
}

// DeleteComment deletes the viewer's own comment.
func (service *Service) DeleteComment(ctx context.Context, viewer *model.User, id string) error {
	comment, err := service.getComment(ctx, viewer, id)
	if err != nil {
		return err
	}
	if !viewer.HasID(comment.AuthorID) {
		return apperror.NewForbidden("only the author can delete a comment")
	}
	return service.DB.WithContext(ctx).Exec("DELETE FROM comments WHERE id = ? AND post_id = "+lockPostSQL, id, comment.PostID).Error
}

func (service *Service) getComment(ctx context.Context, viewer *model.User, id string) (api.Comment, error) {
	var comment api.Comment
	err := service.selectComments(ctx, viewer).Take(&comment, "comments.id = ?", id).Error
	return comment, database.MapNotFound(err, "comment")
}

// selectComments starts a query for the comments that viewer may read.
func (service *Service) selectComments(ctx context.Context, viewer *model.User) *gorm.DB {
	query := service.DB.WithContext(ctx).Table("comments").
		Select("comments.*, users.display_name AS author_name").
		Joins("JOIN users ON users.id = comments.author_id").
		Where("(comments.status = 'visible' OR comments.author_id = ?)", viewer.NullableID())
	return account.ExcludeBlockedUsers(query, viewer, "author_id")
}

package timeline

import (
	"context"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

// ListPosts returns one page of the timeline of a university, or of all universities.
func (service *Service) ListPosts(ctx context.Context, viewer *model.User, params api.ListPostsParams) (api.PostPage, error) {
	query := excludeBlockedAuthors(service.selectPosts(ctx, viewer), viewer)
	if params.UniversityID == nil {
		return service.readPostPage(query.Where("posts.status = 'visible'"), params.Page)
	}
	// <> 'hidden' rules out the partial index posts_newest, which a generic plan would scan in full for a university with few posts.
	return service.readPostPage(query.Where("posts.status <> 'hidden' AND posts.university_id = ?", *params.UniversityID), params.Page)
}

// ListOwnPosts returns one page of the viewer's posts, hidden ones included.
func (service *Service) ListOwnPosts(ctx context.Context, viewer *model.User, pageToken *string) (api.PostPage, error) {
	return service.readPostPage(service.selectPosts(ctx, viewer).Where("posts.author_id = ?", viewer.ID), pageToken)
}

// GetPost returns a post that viewer may open.
func (service *Service) GetPost(ctx context.Context, viewer *model.User, id string) (api.Post, error) {
	query := filterReadablePosts(service.selectPosts(ctx, viewer), viewer).Where("posts.id = ?", id)
	posts, err := scanPosts(query, service.Now())
	if err != nil {
		return api.Post{}, err
	}
	if len(posts) == 0 {
		return api.Post{}, apperror.NewNotFound("post")
	}
	return posts[0], nil
}

// getVisiblePost returns a post that viewer may like, vote in and comment on.
func (service *Service) getVisiblePost(ctx context.Context, viewer *model.User, id string) (api.Post, error) {
	post, err := service.GetPost(ctx, viewer, id)
	if err == nil && post.Status == api.PostStatusHidden {
		return api.Post{}, apperror.New(apperror.Conflict, "post_hidden", "the post is hidden")
	}
	return post, err
}

func (service *Service) readPostPage(query *gorm.DB, pageToken *string) (api.PostPage, error) {
	cursor, err := pagetoken.Decode[pagetoken.TimeCursor](service.PageTokens, pageToken)
	if err != nil {
		return api.PostPage{}, err
	}
	if cursor != nil {
		query = query.Where("(posts.created_at, posts.id) < (?, ?)", cursor.CreatedAt, cursor.ID)
	}
	posts, err := scanPosts(query.Order("posts.created_at DESC, posts.id DESC").Limit(pagetoken.PageSize+1), service.Now())
	if err != nil {
		return api.PostPage{}, err
	}
	items, nextPage, err := pagetoken.Paginate(service.PageTokens, posts, func(post api.Post) pagetoken.TimeCursor {
		return pagetoken.TimeCursor{CreatedAt: post.CreatedAt, ID: post.ID}
	})
	return api.PostPage{Items: items, NextPage: nextPage}, err
}

package timeline

import (
	"context"
	"time"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/apperror"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

var postOrder = pagetoken.NewestFirst[api.Post]{
	TimeColumn: "posts.created_at", IDColumn: "posts.id",
	GetKey: func(post api.Post) (time.Time, string) { return post.CreatedAt, post.ID },
}

// ListPosts returns one page of the timeline of a university, or of all universities.
func (service *Service) ListPosts(ctx context.Context, viewer *model.User, params api.ListPostsParams) (api.PostPage, error) {
	query := account.ExcludeBlockedUsers(service.selectPosts(ctx, viewer), viewer, "author_id")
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
	items, nextPage, err := postOrder.LoadPage(service.PageTokens, pageToken, query, func(query *gorm.DB) ([]api.Post, error) {
		return scanPosts(query, service.Now())
	})
	return api.PostPage{Items: items, NextPage: nextPage}, err
}

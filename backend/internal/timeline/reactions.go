package timeline

import (
	"context"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

// Each statement locks the post before the like or the vote. Deleting a post takes the locks in
// the same order, so the two cannot deadlock.
const (
	lockPostSQL   = `(SELECT id FROM posts WHERE id = ? FOR NO KEY UPDATE)`
	insertLikeSQL = `INSERT INTO likes (post_id, user_id) SELECT id, ? FROM ` + lockPostSQL + ` AS post ON CONFLICT DO NOTHING`
	deleteLikeSQL = `DELETE FROM likes WHERE user_id = ? AND post_id = ` + lockPostSQL
	upsertVoteSQL = `INSERT INTO votes (post_id, user_id, option_index) SELECT id, ?, ? FROM ` + lockPostSQL + ` AS post
		ON CONFLICT (post_id, user_id) DO UPDATE SET option_index = excluded.option_index
		WHERE votes.option_index <> excluded.option_index`
)

// LikePost adds the viewer's like, if it is missing.
func (service *Service) LikePost(ctx context.Context, viewer *model.User, postID string) (api.Post, error) {
	return service.changeLike(ctx, viewer, postID, insertLikeSQL)
}

// UnlikePost removes the viewer's like, if it exists.
func (service *Service) UnlikePost(ctx context.Context, viewer *model.User, postID string) (api.Post, error) {
	return service.changeLike(ctx, viewer, postID, deleteLikeSQL)
}

func (service *Service) changeLike(ctx context.Context, viewer *model.User, postID, statement string) (api.Post, error) {
	if _, err := service.getVisiblePost(ctx, viewer, postID); err != nil {
		return api.Post{}, err
	}
	if err := service.DB.WithContext(ctx).Exec(statement, viewer.ID, postID).Error; err != nil {
		return api.Post{}, err
	}
	return service.GetPost(ctx, viewer, postID)
}

// CastVote stores or changes the viewer's vote, and sends the new counts to the poll's voters.
func (service *Service) CastVote(ctx context.Context, viewer *model.User, postID string, optionIndex int) (api.Post, error) {
	post, err := service.getVisiblePost(ctx, viewer, postID)
	switch {
	case err != nil:
		return api.Post{}, err
	case post.Type != api.PostTypePoll:
		return api.Post{}, apperror.NewInvalid("the post has type %s, expected poll", post.Type)
	case *post.IsPollClosed:
		return api.Post{}, apperror.New(apperror.Conflict, "poll_closed", "the poll is closed")
	case optionIndex >= len(*post.PollOptions):
		return api.Post{}, apperror.NewInvalid("optionIndex is %d, expected less than %d", optionIndex, len(*post.PollOptions))
	}
	result := service.DB.WithContext(ctx).Exec(upsertVoteSQL, viewer.ID, optionIndex, postID)
	if result.Error != nil {
		return api.Post{}, result.Error
	}
	if result.RowsAffected > 0 {
		service.voteUpdates.scheduleCall(postID)
	}
	return service.GetPost(ctx, viewer, postID)
}

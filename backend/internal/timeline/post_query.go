package timeline

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/database"
	"zameel/internal/model"
)

// postColumns is in the order that scanPost reads. Both parameters are the viewer's ID.
const postColumns = `posts.id, posts.author_id, users.display_name, posts.university_id, universities.name, universities.name_ar,
	posts.type, posts.text, posts.link, posts.image_urls, posts.like_count, posts.comment_count, posts.status, posts.created_at,
	posts.poll_closes_at, posts.poll_options, posts.poll_vote_counts, posts.poll_revision,
	(SELECT option_index FROM votes WHERE posts.type = 'poll' AND post_id = posts.id AND user_id = ?),
	(SELECT true FROM likes WHERE post_id = posts.id AND user_id = ?) IS NOT NULL`

const postTables = `posts
	JOIN users ON users.id = posts.author_id
	LEFT JOIN universities ON universities.id = posts.university_id AND universities.status = 'approved'`

// selectPosts starts a query whose rows scanPosts reads.
func (service *Service) selectPosts(ctx context.Context, viewer *model.User) *gorm.DB {
	return service.DB.WithContext(ctx).Table("?", gorm.Expr(postTables)).Select(postColumns, viewer.NullableID(), viewer.NullableID())
}

// filterReadablePosts keeps the posts that viewer may open.
func filterReadablePosts(query *gorm.DB, viewer *model.User) *gorm.DB {
	if !viewer.IsModerator() {
		query = query.Where("(posts.status = 'visible' OR posts.author_id = ?)", viewer.NullableID())
	}
	return account.ExcludeBlockedUsers(query, viewer, "author_id")
}

func scanPosts(query *gorm.DB, now time.Time) ([]api.Post, error) {
	return database.ReadRows(query, func(rows *sql.Rows, post *api.Post) error { return scanPost(rows, post, now) })
}

func scanPost(rows *sql.Rows, post *api.Post, now time.Time) error {
	var poll pollRow
	var universityName, universityNameAr sql.NullString
	err := rows.Scan(&post.ID, &post.AuthorID, &post.AuthorName, &post.UniversityID, &universityName, &universityNameAr,
		(*string)(&post.Type), &post.Text, &post.Link, (*model.StringArray)(&post.ImageUrls), &post.LikeCount, &post.CommentCount,
		(*string)(&post.Status), &post.CreatedAt, &post.PollClosesAt, &poll.PollOptions, &poll.PollVoteCounts, &poll.PollRevision,
		&post.VotedOptionIndex, &post.IsLiked)
	if err != nil {
		return err
	}
	if universityName.Valid {
		post.University = &api.PostUniversity{Name: universityName.String, NameAr: universityNameAr.String}
	}
	if post.PollClosesAt != nil {
		poll.addToPost(post, now)
	}
	return nil
}

package demo

import (
	"context"
	"time"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/notification"
)

// seedNotifications tells authors about the comments on their posts. Those older than a day are read.
func (seeder *seeder) seedNotifications(ctx context.Context) error {
	var comments []struct {
		model.Comment
		PostAuthorID string
	}
	err := seeder.DB.Raw(`
		SELECT comments.*, posts.author_id AS post_author_id FROM comments JOIN posts ON posts.id = comments.post_id
		WHERE posts.author_id IN ?`, []string{seeder.layla.ID, seeder.omar.ID, seeder.salma.ID}).Scan(&comments).Error
	if err != nil {
		return err
	}
	for _, comment := range comments {
		dependencies := seeder.Dependencies
		dependencies.Now, dependencies.Push = func() time.Time { return comment.CreatedAt }, nil
		notification.New(dependencies).Notify(ctx, notification.Notice{
			RecipientID: comment.PostAuthorID, Kind: api.NotificationKindComment, ActorID: comment.AuthorID,
			SubjectType: api.NotificationSubjectTypeComment, SubjectID: comment.ID,
		})
	}
	return seeder.DB.Exec("UPDATE notifications SET is_read = true WHERE kind = 'comment' AND created_at < ?", seeder.Now().Add(-24*time.Hour)).Error
}

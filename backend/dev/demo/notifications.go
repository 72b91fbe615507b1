package demo

import (
	"context"
	"time"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/notification"
)

// seedNotifications tells authors about the comments on their posts. Those older than a day are read.
func (seeder *seeder) seedNotifications(context.Context) error {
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
		err := seeder.storeNotice(comment.CreatedAt, notification.Notice{
			RecipientID: comment.PostAuthorID, Kind: api.NotificationKindComment, ActorID: comment.AuthorID,
			SubjectType: api.NotificationSubjectTypeComment, SubjectID: comment.ID,
		})
		if err != nil {
			return err
		}
	}
	return seeder.DB.Exec("UPDATE notifications SET is_read = true WHERE kind = 'comment' AND created_at < ?", seeder.Now().Add(-24*time.Hour)).Error
}

// storeNotice stores a notification of the past, without an alert.
func (seeder *seeder) storeNotice(createdAt time.Time, notice notification.Notice) error {
	dependencies := seeder.Dependencies
	dependencies.Now = func() time.Time { return createdAt }
	return notification.New(dependencies).NewOutbox().Store(seeder.DB, notice)
}

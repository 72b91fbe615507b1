package timeline

import (
	"context"
	"log/slog"
	"time"

	"zameel/internal/model"
)

const (
	pollUpdateEvent = "poll:update"
	// voteUpdateInterval merges the votes of a popular poll into a few events per second.
	voteUpdateInterval = 250 * time.Millisecond
	voteUpdateTimeout  = 10 * time.Second
	// maxAnnouncementAge keeps the backlog after an outage from overflowing every socket's send buffer.
	maxAnnouncementAge = 5 * time.Minute
)

// publishVoteCounts runs outside the vote's request, because its cost grows with the number of voters.
func (service *Service) publishVoteCounts(postID string) {
	ctx, cancel := context.WithTimeout(context.Background(), voteUpdateTimeout)
	defer cancel()
	var polls []struct {
		Poll     pollRow `gorm:"embedded"`
		IsClosed bool
		VoterIDs model.StringArray `gorm:"column:voter_ids"`
	}
	err := service.DB.WithContext(ctx).Raw(`
		SELECT id, poll_options, poll_vote_counts, poll_revision, poll_closes_at <= ? AS is_closed,
			ARRAY(SELECT user_id FROM votes WHERE post_id = posts.id) AS voter_ids
		FROM posts WHERE id = ? AND status = 'visible'`, service.Now(), postID).Scan(&polls).Error
	if err != nil {
		slog.WarnContext(ctx, "vote counts not published", "postId", postID, "error", err)
	}
	for _, row := range polls {
		service.Events.PublishToUsers(ctx, row.VoterIDs, pollUpdateEvent, row.Poll.buildUpdate(row.IsClosed))
	}
}

// AnnounceClosedPolls sends each final result once. A poll closes by its timestamp, with or without this task.
func (service *Service) AnnounceClosedPolls(ctx context.Context) error {
	now := service.Now()
	var polls []pollRow
	err := service.DB.WithContext(ctx).Raw(`
		WITH closed AS (
			UPDATE posts SET is_poll_announced = true
			WHERE id IN (SELECT id FROM posts WHERE poll_closes_at <= ? AND NOT is_poll_announced FOR NO KEY UPDATE SKIP LOCKED)
			RETURNING id, poll_options, poll_vote_counts, poll_revision, poll_closes_at, status
		)
		SELECT id, poll_options, poll_vote_counts, poll_revision FROM closed WHERE status = 'visible' AND poll_closes_at > ?`,
		now, now.Add(-maxAnnouncementAge)).Scan(&polls).Error
	if err != nil {
		return err
	}
	for _, poll := range polls {
		service.Events.PublishToAll(ctx, pollUpdateEvent, poll.buildUpdate(true))
	}
	return nil
}

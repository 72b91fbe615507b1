package notification

import (
	"context"
	"time"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

// maxUnreadCount bounds the cost of the count. Badges show "99+".
const maxUnreadCount = 100

const maxExcerptLength = 140

// detailColumns has no text for a review: on a lock screen, it would identify the author.
const detailColumns = `
	notifications.id, notifications.kind, notifications.subject_type, notifications.target_type, notifications.target_id,
	notifications.is_read, notifications.created_at, notifications.actor_id,
	coalesce((SELECT display_name FROM users WHERE id = notifications.actor_id), '') AS actor_name,
	coalesce(
		(SELECT text FROM messages WHERE id = notifications.message_id),
		(SELECT text FROM comments WHERE id = notifications.comment_id),
		(SELECT text FROM posts WHERE id = notifications.post_id),
		(SELECT title FROM listings WHERE id = notifications.listing_id),
		(SELECT name FROM universities WHERE id = notifications.university_id),
		(SELECT name FROM professors WHERE id = notifications.professor_id),
		(SELECT code || ' ' || title FROM courses WHERE id = notifications.course_id),
		'') AS subject_text`

// visibleCondition leaves out another user's action once that user is blocked or its subject is hidden.
// As a chain of ANDs its selectivity is underestimated, and PostgreSQL sorts all of the user's rows.
const visibleCondition = `
	CASE
		WHEN actor_id IS NULL THEN true
		WHEN (SELECT true FROM blocks WHERE blocker_id = notifications.user_id AND blocked_id = notifications.actor_id) THEN false
		WHEN message_id IS NOT NULL THEN (SELECT status = 'visible' FROM messages WHERE id = notifications.message_id)
		WHEN comment_id IS NOT NULL THEN (SELECT status = 'visible' FROM comments WHERE id = notifications.comment_id)
		ELSE (SELECT NOT is_hidden FROM listings WHERE id = notifications.listing_id)
	END`

type notificationRow struct {
	ID          string
	Kind        api.NotificationKind
	SubjectType api.NotificationSubjectType
	TargetType  api.NotificationTargetType
	TargetID    string
	IsRead      bool
	CreatedAt   time.Time
	ActorID     *string
	ActorName   string
	SubjectText string
}

func (row notificationRow) toNotification() api.Notification {
	notification := api.Notification{
		ID: row.ID, Kind: row.Kind, SubjectType: row.SubjectType, TargetType: row.TargetType, TargetID: row.TargetID,
		Excerpt: buildExcerpt(row.SubjectText), IsRead: row.IsRead, CreatedAt: row.CreatedAt,
	}
	if row.ActorID != nil {
		notification.Actor = &api.UserSummary{ID: *row.ActorID, DisplayName: row.ActorName}
	}
	return notification
}

// buildExcerpt returns at most maxExcerptLength code points, the last an ellipsis if text is longer.
func buildExcerpt(text string) string {
	characters := []rune(text)
	if len(characters) <= maxExcerptLength {
		return text
	}
	return string(characters[:maxExcerptLength-1]) + "…"
}

var notificationOrder = pagetoken.NewestFirst[notificationRow]{
	TimeColumn: "created_at", IDColumn: "id",
	GetKey: func(row notificationRow) (time.Time, string) { return row.CreatedAt, row.ID },
}

// List returns one page of the viewer's notifications, newest first.
func (service *Service) List(ctx context.Context, viewer *model.User, pageToken *string) (api.NotificationPage, error) {
	query := service.queryVisible(ctx, viewer).Select(detailColumns)
	rows, nextPage, err := notificationOrder.LoadPage(service.PageTokens, pageToken, query, pagetoken.ScanRows)
	page := api.NotificationPage{Items: make([]api.Notification, len(rows)), NextPage: nextPage}
	for index, row := range rows {
		page.Items[index] = row.toNotification()
	}
	return page, err
}

// CountUnread returns the number of the viewer's unread notifications, at most maxUnreadCount.
func (service *Service) CountUnread(ctx context.Context, viewer *model.User) (api.UnreadNotificationCount, error) {
	unread := service.queryVisible(ctx, viewer).Select("1").Where("NOT is_read").Limit(maxUnreadCount)
	var result api.UnreadNotificationCount
	err := service.DB.WithContext(ctx).Raw("SELECT count(*) FROM (?) AS unread", unread).Scan(&result.Count).Error
	return result, err
}

// MarkRead marks the viewer's notifications that match filter, and tells the viewer's other devices.
func (service *Service) MarkRead(ctx context.Context, viewer *model.User, filter api.NotificationFilter) error {
	query := service.DB.WithContext(ctx).Table("notifications").Where("user_id = ? AND NOT is_read", viewer.ID)
	if filter.ID != nil {
		query = query.Where("id = ?", *filter.ID)
	}
	if filter.TargetID != nil {
		query = query.Where("target_id = ?", *filter.TargetID)
	}
	result := query.Update("is_read", true)
	if result.RowsAffected > 0 {
		service.Events.PublishToUsers(ctx, []string{viewer.ID}, "notification:read", filter)
	}
	return result.Error
}

func (service *Service) queryVisible(ctx context.Context, viewer *model.User) *gorm.DB {
	return service.DB.WithContext(ctx).Table("notifications").Where("user_id = ?", viewer.ID).Where(visibleCondition)
}

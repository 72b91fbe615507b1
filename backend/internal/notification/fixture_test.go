package notification_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/notification"
	"zameel/test/testserver"
)

// fixture has a chat and a post in which actor writes to recipient.
type fixture struct {
	*testserver.Server
	t                         *testing.T
	university                model.University
	recipient, actor          testserver.Client
	listingID, chatID, postID string
	messageCount              int
}

func newFixture(t *testing.T, options ...testserver.Option) *fixture {
	server := testserver.New(t, options...)
	university := server.CreateUniversity()
	f := &fixture{Server: server, t: t, university: university, recipient: server.NewStudent(university), actor: server.NewStudent(university)}
	now := server.Clock.Now()
	f.listingID = f.insertRow("listings", testserver.JSON{
		"seller_id": f.actor.User.ID, "university_id": university.ID, "title": "Calculus", "condition": "good",
		"price": 10, "currency": "SAR", "status": "active", "created_at": now, "updated_at": now,
	})
	f.chatID = f.insertRow("chats", testserver.JSON{
		"listing_id": f.listingID, "buyer_id": f.recipient.User.ID, "seller_id": f.actor.User.ID, "last_message_at": now,
	})
	f.postID = f.insertRow("posts", testserver.JSON{
		"author_id": f.recipient.User.ID, "university_id": university.ID, "type": "update", "text": "Hello", "status": "visible", "created_at": now,
	})
	return f
}

func (f *fixture) insertRow(table string, row testserver.JSON) string {
	id := uuid.NewString()
	row["id"] = id
	require.NoError(f.t, f.DB.Table(table).Create(row).Error)
	return id
}

func (f *fixture) execute(statement string, arguments ...any) {
	require.NoError(f.t, f.DB.Exec(statement, arguments...).Error)
}

func (f *fixture) notify(kind api.NotificationKind, actorID string, subjectType api.NotificationSubjectType, subjectID string) {
	f.Clock.Advance(time.Second)
	outbox := notification.New(f.Dependencies).NewOutbox()
	require.NoError(f.t, outbox.Store(f.DB, notification.Notice{
		RecipientID: f.recipient.User.ID, Kind: kind, ActorID: actorID, SubjectType: subjectType, SubjectID: subjectID,
	}))
	outbox.Deliver(f.t.Context())
}

func (f *fixture) sendMessage(text string) {
	f.messageCount++
	id := f.insertRow("messages", testserver.JSON{
		"chat_id": f.chatID, "sequence": f.messageCount, "sender_id": f.actor.User.ID, "text": text, "sent_at": f.Clock.Now(),
	})
	f.notify(api.NotificationKindMessage, f.actor.User.ID, api.NotificationSubjectTypeMessage, id)
}

func (f *fixture) addComment(author testserver.Client, text string) {
	id := f.insertRow("comments", testserver.JSON{
		"post_id": f.postID, "author_id": author.User.ID, "text": text, "status": "visible", "created_at": f.Clock.Now(),
	})
	f.notify(api.NotificationKindComment, author.User.ID, api.NotificationSubjectTypeComment, id)
}

func listNotifications(client testserver.Client) []api.Notification {
	return testserver.Decode[api.NotificationPage](client.Get("/notifications")).Items
}

func countUnread(client testserver.Client) int {
	return testserver.Decode[api.UnreadNotificationCount](client.Get("/notifications/unread-count")).Count
}

package notification_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

func TestPagesListEachNotificationOnceNewestFirst(t *testing.T) {
	f := newFixture(t)
	var expected, actual []string
	for index := range 25 {
		f.addComment(f.actor, strconv.Itoa(index))
		expected = append(expected, strconv.Itoa(24-index))
	}

	first := testserver.Decode[api.NotificationPage](f.recipient.Get("/notifications"))
	second := testserver.Decode[api.NotificationPage](f.recipient.Get("/notifications?page=" + *first.NextPage))
	for _, item := range append(first.Items, second.Items...) {
		actual = append(actual, item.Excerpt)
	}
	assert.Equal(t, expected, actual)
	assert.Nil(t, second.NextPage)
}

func TestOtherAccountNeitherListsNorMarksNotifications(t *testing.T) {
	f := newFixture(t)
	f.sendMessage("hello")
	f.actor.Post("/notifications/read", testserver.JSON{"id": listNotifications(f.recipient)[0].ID}).RequireSuccess()

	assert.Empty(t, listNotifications(f.actor))
	assert.Equal(t, 1, countUnread(f.recipient))
}

func TestMarkReadByTargetLeavesOtherTargetsUnread(t *testing.T) {
	f := newFixture(t)
	f.sendMessage("hello")
	f.addComment(f.actor, "one")
	f.addComment(f.actor, "two")
	f.recipient.Post("/notifications/read", testserver.JSON{"targetId": f.postID}).RequireSuccess()

	assert.Equal(t, 1, countUnread(f.recipient))
}

func TestMarkReadByIDMarksOneNotification(t *testing.T) {
	f := newFixture(t)
	f.addComment(f.actor, "one")
	f.addComment(f.actor, "two")
	f.recipient.Post("/notifications/read", testserver.JSON{"id": listNotifications(f.recipient)[0].ID}).RequireSuccess()

	assert.Equal(t, 1, countUnread(f.recipient))
}

func TestNotificationDisappearsWithItsSubjectOrActor(t *testing.T) {
	for name, statement := range map[string]string{
		"comment deleted": "DELETE FROM comments WHERE author_id = ?",
		"comment hidden":  "UPDATE comments SET status = 'hidden' WHERE author_id = ?",
		"actor blocked":   "INSERT INTO blocks (blocker_id, blocked_id) SELECT author_id, ? FROM posts",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.addComment(f.actor, "Nice")
			f.execute(statement, f.actor.User.ID)

			assert.Empty(t, listNotifications(f.recipient))
			assert.Zero(t, countUnread(f.recipient))
		})
	}
}

func TestAccountDeletionRemovesItsMessagesFromOthersNotifications(t *testing.T) {
	f := newFixture(t)
	f.sendMessage("hello")
	f.execute("DELETE FROM users WHERE id = ?", f.actor.User.ID)

	assert.Empty(t, listNotifications(f.recipient))
}

func TestPruningDeletesNotificationsOlderThan90Days(t *testing.T) {
	f := newFixture(t)
	f.addComment(f.actor, "old")
	f.execute("UPDATE notifications SET created_at = ?", f.Clock.Now().Add(-91*24*time.Hour))
	f.addComment(f.actor, "new")
	f.RunTask("notification:prune")

	items := listNotifications(f.recipient)
	require.Len(t, items, 1)
	assert.Equal(t, "new", items[0].Excerpt)
}

func TestDeviceTokenBelongsToTheLastAccountThatSavedIt(t *testing.T) {
	f := newFixture(t)
	device := testserver.JSON{"token": "device-1", "platform": "ios"}
	f.actor.Put("/me/device-token", device).RequireSuccess()
	f.recipient.Put("/me/device-token", device).RequireSuccess()

	var owners []model.User
	require.NoError(t, f.DB.Find(&owners, "push_token = 'device-1' AND push_platform = 'ios'").Error)
	require.Len(t, owners, 1)
	assert.Equal(t, f.recipient.User.ID, owners[0].ID)
}

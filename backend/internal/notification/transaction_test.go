package notification_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/platform"
	"zameel/test/testserver"
)

// rejectNotifications makes each later write fail between its own row and its notification.
func (f *fixture) rejectNotifications() {
	f.execute("ALTER TABLE notifications ADD CHECK (false) NOT VALID")
}

func (f *fixture) countRows(fromClause string) int {
	var rowCount int
	require.NoError(f.t, f.DB.Raw("SELECT count(*) FROM "+fromClause).Scan(&rowCount).Error)
	return rowCount
}

func TestMessageCommitsOnlyWithItsNotification(t *testing.T) {
	f := newFixture(t)
	f.rejectNotifications()
	socket := f.actor.OpenSocket()

	socket.Send("chat:send", testserver.JSON{"chatId": f.chatID, "text": "Hello"})

	assert.Equal(t, []string{"error"}, socket.ReadPendingEvents())
	assert.Zero(t, f.countRows("messages"))
}

func TestCommentCommitsOnlyWithItsNotification(t *testing.T) {
	f := newFixture(t)
	f.rejectNotifications()

	f.actor.Post("/posts/"+f.postID+"/comments", testserver.JSON{"text": "Nice"}).RequireError(http.StatusInternalServerError, "internal")

	assert.Zero(t, f.countRows("comments"))
}

func TestSaleCommitsOnlyWithItsNotification(t *testing.T) {
	f := newFixture(t)
	f.recipient.SendMessage(f.chatID, "I will take it")
	f.rejectNotifications()

	f.actor.Put("/listings/"+f.listingID+"/status", testserver.JSON{"status": "sold", "buyerId": f.recipient.User.ID}).
		RequireError(http.StatusInternalServerError, "internal")

	assert.Zero(t, f.countRows("sales"))
}

func TestDecisionCommitsOnlyWithItsNotification(t *testing.T) {
	f := newFixture(t)
	f.rejectNotifications()

	f.NewModerator(f.university).Post("/moderation/actions", testserver.JSON{"action": "hide", "targetType": "post", "targetId": f.postID}).
		RequireError(http.StatusInternalServerError, "internal")

	assert.Zero(t, f.countRows("posts WHERE status = 'hidden'"))
}

type failingPushSender struct{}

func (failingPushSender) Send(context.Context, string, string, string) error {
	return errors.New("the push service is unreachable")
}

func TestNotificationOutlivesAFailedPush(t *testing.T) {
	f := newFixture(t, func(_ map[string]string, adapters *platform.Adapters) { adapters.Push = failingPushSender{} })

	f.actor.SendMessage(f.chatID, "Hello")

	items := listNotifications(f.recipient)
	require.Len(t, items, 1)
	assert.Equal(t, api.NotificationKindMessage, items[0].Kind)
}

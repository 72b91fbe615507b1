package notification_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/dev/fake"
	"zameel/internal/platform"
	"zameel/test/testserver"
)

func removePushSender(_ map[string]string, adapters *platform.Adapters) { adapters.Push = nil }

func TestMessageNotificationNamesTheSenderAndOpensTheChat(t *testing.T) {
	f := newFixture(t)
	f.sendMessage("Is it available?")

	items := listNotifications(f.recipient)
	require.Len(t, items, 1)
	assert.Equal(t, &api.UserSummary{ID: f.actor.User.ID, DisplayName: f.actor.User.DisplayName}, items[0].Actor)
	assert.Equal(t, "Is it available?", items[0].Excerpt)
	assert.Equal(t, api.NotificationTargetTypeChat, items[0].TargetType)
	assert.Equal(t, f.chatID, items[0].TargetID)
}

func TestEveryMessageIsPushed(t *testing.T) {
	f := newFixture(t)
	f.sendMessage("one")
	f.sendMessage("two")

	userID, title := f.recipient.User.ID, f.actor.User.DisplayName
	expected := []fake.Push{{UserID: userID, Title: title, Body: "one"}, {UserID: userID, Title: title, Body: "two"}}
	assert.Equal(t, expected, f.Pushes.ListPushes(userID))
}

func TestChatHasOneUnreadNotificationForItsLatestMessage(t *testing.T) {
	f := newFixture(t)
	f.sendMessage("one")
	f.recipient.Post("/notifications/read", testserver.JSON{}).RequireSuccess()
	f.sendMessage("two")

	items := listNotifications(f.recipient)
	require.Len(t, items, 1)
	assert.Equal(t, "two", items[0].Excerpt)
	assert.False(t, items[0].IsRead)
}

func TestTurningNotificationsOffStopsOnlyThePush(t *testing.T) {
	f := newFixture(t)
	f.recipient.Patch("/me", testserver.JSON{"hasNotifications": false}).RequireSuccess()
	socket := f.recipient.OpenSocket()
	f.sendMessage("hello")

	assert.Empty(t, f.Pushes.ListPushes(f.recipient.User.ID))
	assert.Equal(t, []string{"notification:new"}, socket.ReadPendingEvents())
	assert.Equal(t, 1, countUnread(f.recipient))
}

func TestProductionPushSenderAlertsOverTheSocket(t *testing.T) {
	f := newFixture(t, removePushSender)
	socket := f.recipient.OpenSocket()
	f.sendMessage("hello")

	expected := api.PushAlert{Title: f.actor.User.DisplayName, Body: "hello"}
	assert.Equal(t, expected, testserver.WaitForEvent[api.PushAlert](socket, "push:alert"))
}

func TestCommentNotificationOpensThePost(t *testing.T) {
	f := newFixture(t)
	f.addComment(f.actor, "Nice")

	assert.Equal(t, f.postID, listNotifications(f.recipient)[0].TargetID)
}

func TestLongTextIsCutTo140CharactersWithAnEllipsis(t *testing.T) {
	f := newFixture(t)
	f.addComment(f.actor, strings.Repeat("م", 500))

	assert.Equal(t, strings.Repeat("م", 139)+"…", listNotifications(f.recipient)[0].Excerpt)
}

func TestOwnCommentDoesNotNotify(t *testing.T) {
	f := newFixture(t)
	f.addComment(f.recipient, "Bump")

	assert.Empty(t, listNotifications(f.recipient))
}

func TestBlockedActorIsNotPushed(t *testing.T) {
	f := newFixture(t)
	f.execute("INSERT INTO blocks (blocker_id, blocked_id) VALUES (?, ?)", f.recipient.User.ID, f.actor.User.ID)
	f.addComment(f.actor, "Nice")

	assert.Empty(t, f.Pushes.ListPushes(f.recipient.User.ID))
}

func TestRatingInvitationOpensTheBuyersChat(t *testing.T) {
	f := newFixture(t)
	f.notify(api.NotificationKindRatingInvitation, f.actor.User.ID, api.NotificationSubjectTypeListing, f.listingID)

	item := listNotifications(f.recipient)[0]
	assert.Equal(t, f.chatID, item.TargetID)
	assert.Equal(t, "Calculus", item.Excerpt)
}

func TestEntryDecisionOpensTheEntry(t *testing.T) {
	f := newFixture(t)
	course := f.CreateCourse(f.university, "MATH 244")
	f.notify(api.NotificationKindEntryApproved, "", api.NotificationSubjectTypeCourse, course.ID)

	item := listNotifications(f.recipient)[0]
	assert.Equal(t, api.NotificationTargetTypeCourse, item.TargetType)
	assert.Equal(t, "MATH 244 Linear Algebra", item.Excerpt)
}

func TestReviewDecisionPushOmitsTheReviewAndItsTarget(t *testing.T) {
	f := newFixture(t)
	reviewID := f.insertRow("reviews", testserver.JSON{
		"author_id": f.recipient.User.ID, "target_type": "university", "target_id": f.university.ID,
		"scores": `{"facilities": 3, "programs": 3, "studentLife": 3}`, "text": "The library closes too early in exam weeks.",
		"status": "hidden", "created_at": f.Clock.Now(), "updated_at": f.Clock.Now(),
	})
	f.notify(api.NotificationKindContentHidden, "", api.NotificationSubjectTypeReview, reviewID)

	expected := []fake.Push{{UserID: f.recipient.User.ID, Title: "Something you wrote was hidden"}}
	assert.Equal(t, expected, f.Pushes.ListPushes(f.recipient.User.ID))
}

func TestSuspendedUserReadsTheDecision(t *testing.T) {
	f := newFixture(t)
	f.Suspend(f.recipient)
	f.notify(api.NotificationKindAccountSuspended, "", api.NotificationSubjectTypeUser, f.recipient.User.ID)

	assert.Equal(t, api.NotificationKindAccountSuspended, listNotifications(f.recipient)[0].Kind)
}

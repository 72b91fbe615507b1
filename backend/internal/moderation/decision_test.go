package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func TestDecisionResolvesTheReports(t *testing.T) {
	for _, action := range []string{"hide", "restore", "dismiss", "suspend"} {
		t.Run(action, func(t *testing.T) {
			f := newFixture(t)
			post := f.createPost()
			sendReport(f.reader, post).RequireSuccess()

			f.applyAction(action, post)

			assert.Empty(t, f.listQueue())
			assert.Equal(t, []api.ModerationAction{api.ModerationAction(action)}, f.listLoggedActions())
		})
	}
}

func TestRepeatedActionIsLoggedOnce(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()

	f.applyAction("hide", post)
	f.applyAction("hide", post)

	assert.Len(t, f.listDecisions(), 1)
}

func TestLogTellsAutomaticDecisionsFromAModerators(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	f.reportFromNewAccounts(post, 3)

	f.applyAction("hide", post)

	decisions := f.listDecisions()
	require.Len(t, decisions, 2)
	assert.Equal(t, &f.moderator.User.DisplayName, decisions[0].ModeratorName)
	assert.True(t, decisions[1].IsAutomatic)
}

func TestAuthorIsNotifiedOfEachChangeOfVisibility(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	f.reportFromNewAccounts(post, 3)

	f.applyAction("hide", post)
	f.applyAction("restore", post)

	assert.ElementsMatch(t, []string{"content_hidden", "content_restored"}, f.listAuthorNotificationKinds())
}

func TestHiddenItemCannotBeDismissed(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	f.reportFromNewAccounts(post, 3)

	f.sendAction("dismiss", post).RequireError(http.StatusConflict, "item_hidden")
}

func TestActionOfAnotherTargetTypeIsRefused(t *testing.T) {
	f := newFixture(t)

	for action, item := range map[string]target{
		"hide": f.getAuthorTarget(), "approve": f.createPost(), "suspend": f.suggestProfessor("Lina Haddad"), "reinstate": f.createAssistantTurn(),
	} {
		f.sendAction(action, item).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestReversingHideRestoresThePost(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	f.applyAction("hide", post)

	f.reverseLastDecision().RequireSuccess()

	assert.Equal(t, []string{post.ID}, listIDs(f.reader, "/posts"))
}

func TestReversingDismissReopensTheReports(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	f.reportFromNewAccounts(post, 2)
	f.applyAction("dismiss", post)

	f.reverseLastDecision().RequireSuccess()

	assert.Equal(t, 2, f.listQueue()[0].Reasons[0].ReportCount)
}

func TestSupersededDecisionCannotBeReversed(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	f.applyAction("hide", post)
	f.applyAction("restore", post)

	superseded := f.listDecisions()[1]

	assert.Nil(t, superseded.Reversal)
	f.moderator.Post("/moderation/decisions/"+superseded.ID+"/reversal", nil).RequireError(http.StatusConflict, "not_reversible")
}

func TestSuspendedAuthorCannotWrite(t *testing.T) {
	f := newFixture(t)

	f.applyAction("suspend", f.createPost())

	f.author.Post("/posts", JSON{"type": "update", "text": "Again"}).RequireError(http.StatusForbidden, "suspended")
}

func TestSuspensionAppliesToAnOpenSocket(t *testing.T) {
	f := newFixture(t)
	chat := f.create(f.reader, "chat", "/chats", JSON{"listingId": f.createListing().ID})
	socket := f.reader.OpenSocket()

	f.applyAction("suspend", target{"user", f.reader.User.ID})
	socket.Send("chat:send", JSON{"chatId": chat.ID, "text": "Hello"})

	assert.Equal(t, http.StatusForbidden, testserver.WaitForEvent[api.SocketError](socket, "error").Status)
}

func TestReinstatingTheUserEndsASuspensionForAPost(t *testing.T) {
	f := newFixture(t)
	f.applyAction("suspend", f.createPost())

	f.applyAction("reinstate", f.getAuthorTarget())

	assert.Equal(t, api.UserStatusActive, f.getAuthorStatus())
	assert.ElementsMatch(t, []string{"account_suspended", "account_restored"}, f.listAuthorNotificationKinds())
}

func TestSuspensionCanBeReversedAfterItsItemIsDeleted(t *testing.T) {
	f := newFixture(t)
	f.applyAction("suspend", f.createReview())
	f.execute("DELETE FROM reviews")

	f.reverseLastDecision().RequireSuccess()

	assert.Equal(t, api.UserStatusActive, f.getAuthorStatus())
}

func TestSuspensionListHasOnlyCurrentSuspensions(t *testing.T) {
	f := newFixture(t)
	f.applyAction("suspend", f.getAuthorTarget())
	f.applyAction("reinstate", f.getAuthorTarget())
	f.applyAction("suspend", target{"user", f.reader.User.ID})

	suspensions := testserver.Decode[api.DecisionPage](f.moderator.Get("/moderation/decisions?onlySuspensions=true")).Items

	require.Len(t, suspensions, 1)
	assert.Equal(t, &f.reader.User.DisplayName, suspensions[0].AuthorName)
}

func TestModeratorCannotSuspendTheirOwnAccount(t *testing.T) {
	f := newFixture(t)

	f.sendAction("suspend", target{"user", f.moderator.User.ID}).RequireError(http.StatusBadRequest, "own_item")
}

func TestLogPagesListEachDecisionOnce(t *testing.T) {
	f := newFixture(t)
	post := f.createPost()
	for range 12 {
		f.applyAction("hide", post)
		f.applyAction("restore", post)
	}
	var expectedIDs []string
	require.NoError(t, f.DB.Table("decisions").Order("sequence DESC").Pluck("id", &expectedIDs).Error)

	assert.Equal(t, expectedIDs, listIDs(f.moderator, "/moderation/decisions"))
}

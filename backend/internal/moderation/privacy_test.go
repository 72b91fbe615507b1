package moderation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
)

func (f fixture) readModerationResponses() string {
	var bodies []byte
	for _, path := range []string{"/moderation/queue", "/moderation/decisions", "/moderation/decisions?onlySuspensions=true"} {
		response := f.moderator.Get(path)
		response.RequireSuccess()
		bodies = append(bodies, response.Body...)
	}
	return string(bodies)
}

func (f fixture) dumpModerationTables() string {
	var dump string
	require.NoError(f.t, f.DB.Raw(`SELECT concat(
		(SELECT json_agg(reports) FROM reports),
		(SELECT json_agg(decisions) FROM decisions),
		(SELECT json_agg(moderation_cases) FROM moderation_cases))`).Scan(&dump).Error)
	return dump
}

func TestModeratorNeverSeesTheAuthorOfAReview(t *testing.T) {
	f := newFixture(t)
	f.suggestProfessor("Lina Haddad")
	sendReport(f.reader, f.createReview()).RequireSuccess()
	review := f.createReview()

	for _, action := range []string{"hide", "restore", "suspend", "reinstate"} {
		f.applyAction(action, review)

		assert.NotContains(t, f.readModerationResponses(), f.author.User.ID, action)
		assert.NotContains(t, f.readModerationResponses(), f.author.User.DisplayName, action)
	}
}

func TestModeratorNeverSeesAReporter(t *testing.T) {
	f := newFixture(t)

	sendReport(f.reader, f.createPost()).RequireSuccess()
	sendReport(f.reader, f.createAssistantTurn()).RequireSuccess()

	assert.NotContains(t, f.readModerationResponses(), f.reader.User.ID)
	assert.NotContains(t, f.readModerationResponses(), f.reader.User.DisplayName)
}

func TestSuspensionForAReviewChangesNoOtherPreviewOfItsAuthor(t *testing.T) {
	f := newFixture(t)
	for _, targetType := range []string{"user", "post", "review"} {
		sendReport(f.reader, f.createItem(targetType)).RequireSuccess()
	}
	expectedQueue := f.listQueue()

	f.applyAction("suspend", f.createReview())

	assert.Equal(t, expectedQueue, f.listQueue())
}

func TestSuspensionByNameChangesNoPreviewOfAReview(t *testing.T) {
	f := newFixture(t)
	sendReport(f.reader, f.createReview()).RequireSuccess()
	expectedQueue := f.listQueue()

	f.applyAction("suspend", f.getAuthorTarget())

	assert.Equal(t, expectedQueue, f.listQueue())
}

func TestSuspendingAnAlreadySuspendedAuthorOfAReviewIsLoggedAsUsual(t *testing.T) {
	f := newFixture(t)
	review := f.createReview()
	f.applyAction("suspend", f.getAuthorTarget())

	f.applyAction("suspend", review)

	assert.Len(t, listIDs(f.moderator, "/moderation/decisions"), 2)
}

func TestReinstatingByNameLeavesASuspensionForAReview(t *testing.T) {
	f := newFixture(t)
	f.applyAction("suspend", f.createReview())
	expectedResponses := f.readModerationResponses()

	f.applyAction("reinstate", f.getAuthorTarget())

	assert.Equal(t, expectedResponses, f.readModerationResponses())
	assert.Equal(t, api.UserStatusSuspended, f.getAuthorStatus())
}

func TestDeletedAuthorLeavesNoReportOrDecision(t *testing.T) {
	f := newFixture(t)
	for _, targetType := range []string{"review", "post", "comment", "listing", "message", "user"} {
		item := f.createItem(targetType)
		sendReport(f.reader, item).RequireSuccess()
		f.applyAction("dismiss", item)
	}
	f.applyAction("suspend", f.getAuthorTarget())

	f.execute("DELETE FROM users WHERE id = ?", f.author.User.ID)

	assert.Empty(t, f.dumpModerationTables())
}

func TestDeletedReporterLeavesNoIDOrNote(t *testing.T) {
	f := newFixture(t)
	f.reader.Post("/reports", JSON{"targetType": "post", "targetId": f.createPost().ID, "reason": "other", "note": "My note"}).RequireSuccess()

	f.execute("DELETE FROM users WHERE id = ?", f.reader.User.ID)

	assert.NotContains(t, f.dumpModerationTables(), f.reader.User.ID)
	assert.NotContains(t, f.dumpModerationTables(), "My note")
}

func TestDecisionOutlivesItsModeratorWithoutTheirID(t *testing.T) {
	f := newFixture(t)
	f.applyAction("suspend", f.getAuthorTarget())

	f.execute("DELETE FROM users WHERE id = ?", f.moderator.User.ID)

	assert.Contains(t, f.dumpModerationTables(), "suspend")
	assert.NotContains(t, f.dumpModerationTables(), f.moderator.User.ID)
}

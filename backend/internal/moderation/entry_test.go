package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func (f fixture) getProfessorName(id string) any {
	return testserver.Decode[JSON](f.reader.Get("/professors/" + id))["name"]
}

func (f fixture) sendMerge(source target, targetID string) testserver.Response {
	return f.moderator.Post("/moderation/actions", JSON{"action": "merge", "targetType": source.Type, "targetId": source.ID, "mergeIntoId": targetID})
}

// suggestCorrection proposes the name Lina Haddad for a new professor.
func (f fixture) suggestCorrection() (correction target, professorID string) {
	professorID = f.CreateProfessor(f.university, "Lina Hadad").ID
	body := JSON{"targetType": "professor", "targetId": professorID, "changes": JSON{"name": "Lina Haddad"}}
	return f.create(f.author, "correction", "/corrections", body), professorID
}

func TestApprovedProfessorIsFoundInSearch(t *testing.T) {
	f := newFixture(t)
	professor := f.suggestProfessor("Lina Haddad")
	require.NotContains(t, string(f.reader.Get("/search?q=lina").Body), professor.ID)

	f.applyAction("approve", professor)

	assert.Contains(t, string(f.reader.Get("/search?q=lina").Body), professor.ID)
}

func TestSuggesterIsNotifiedOfTheDecision(t *testing.T) {
	f := newFixture(t)

	f.applyAction("approve", f.suggestProfessor("Lina Haddad"))
	f.applyAction("reject", f.suggestProfessor("Nobody"))
	f.sendMerge(f.suggestProfessor("Yusuf Darwish"), f.CreateProfessor(f.university, "Yousef Darwish").ID).RequireSuccess()

	assert.ElementsMatch(t, []string{"entry_approved", "entry_rejected", "entry_merged"}, f.listAuthorNotificationKinds())
}

func TestApprovalAppliesChangesFirst(t *testing.T) {
	f := newFixture(t)
	professor := f.suggestProfessor("lina hadad")

	f.moderator.Post("/moderation/actions", JSON{
		"action": "approve", "targetType": "professor", "targetId": professor.ID, "changes": JSON{"name": "Lina Haddad"},
	}).RequireSuccess()

	assert.Equal(t, "Lina Haddad", f.getProfessorName(professor.ID))
}

func TestReversingADecisionOnAnEntryQueuesItAgain(t *testing.T) {
	f := newFixture(t)
	professor := f.suggestProfessor("Lina Haddad")
	for _, action := range []string{"approve", "reject"} {
		f.applyAction(action, professor)
		require.Empty(t, f.listQueue())

		f.reverseLastDecision().RequireSuccess()

		assert.Equal(t, []string{professor.ID}, listIDs(f.moderator, "/moderation/queue"), action)
	}
}

func TestMergeIsLoggedWithItsTargetAndIsFinal(t *testing.T) {
	f := newFixture(t)
	source := target{"professor", f.CreateProfessor(f.university, "Yusuf Darwish").ID}

	f.sendMerge(source, f.CreateProfessor(f.university, "Yousef Darwish").ID).RequireSuccess()

	assert.Equal(t, "Yousef Darwish", f.listDecisions()[0].MergedInto.Name)
	f.reverseLastDecision().RequireError(http.StatusConflict, "not_reversible")
}

func TestActionWithoutItsParameterIsRefused(t *testing.T) {
	f := newFixture(t)
	professor := f.suggestProfessor("Lina Haddad")

	f.sendAction("merge", professor).RequireError(http.StatusBadRequest, "invalid_input")
	f.sendAction("correct", professor).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestQueueShowsACorrectionWithItsEntry(t *testing.T) {
	f := newFixture(t)
	_, professorID := f.suggestCorrection()

	queued := f.listQueue()[0]

	assert.Equal(t, professorID, queued.Entry.ID)
	assert.Equal(t, []api.FieldChange{{Field: "name", OldValue: "Lina Hadad", NewValue: "Lina Haddad"}}, queued.Correction.Changes)
}

func TestApprovedCorrectionChangesTheEntry(t *testing.T) {
	f := newFixture(t)
	correction, professorID := f.suggestCorrection()

	f.applyAction("approve", correction)

	assert.Equal(t, "Lina Haddad", f.getProfessorName(professorID))
}

func TestReversingACorrectionRestoresTheOldValues(t *testing.T) {
	f := newFixture(t)
	correction, professorID := f.suggestCorrection()
	f.applyAction("approve", correction)

	f.reverseLastDecision().RequireSuccess()

	assert.Equal(t, "Lina Hadad", f.getProfessorName(professorID))
}

func TestReversingARejectionQueuesTheCorrectionAgain(t *testing.T) {
	f := newFixture(t)
	correction, _ := f.suggestCorrection()
	f.applyAction("reject", correction)
	require.Empty(t, f.listQueue())

	f.reverseLastDecision().RequireSuccess()

	assert.Equal(t, []string{correction.ID}, listIDs(f.moderator, "/moderation/queue"))
}

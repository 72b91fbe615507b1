package assistant_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func TestNewTurnsDoNotShiftTheNextPage(t *testing.T) {
	_, student := startWithStudent(t)
	askQuestions(student, 11)
	firstPage := testserver.Decode[api.AssistantTurnPage](student.Get("/assistant/turns"))
	askQuestion(student, "Later question").RequireSuccess()

	secondPage := testserver.Decode[api.AssistantTurnPage](student.Get("/assistant/turns?page=" + *firstPage.NextPage))

	require.Len(t, secondPage.Items, 2)
	assert.Equal(t, "Question 1", secondPage.Items[1].Text)
	assert.Nil(t, secondPage.NextPage)
}

func TestHistoryIsPrivate(t *testing.T) {
	server, student := startWithStudent(t)
	askQuestions(student, 1)
	classmate := newConsentingStudent(server)

	assert.Empty(t, listTurnTexts(classmate))
	askQuestions(classmate, 1)
	assert.Len(t, server.Model.ListCalls()[1].Messages, 2)
}

func TestClearingHistoryKeepsTheCount(t *testing.T) {
	_, student := startWithStudent(t)
	askQuestions(student, 2)

	student.Delete("/assistant/turns").RequireSuccess()

	assert.Empty(t, listTurnTexts(student))
	assert.Equal(t, 28, getQuota(student).RemainingCount)
}

func TestClearingHistoryKeepsOtherStudentsTurns(t *testing.T) {
	server, student := startWithStudent(t)
	askQuestions(student, 1)

	newConsentingStudent(server).Delete("/assistant/turns").RequireSuccess()

	assert.Len(t, listTurnTexts(student), 2)
}

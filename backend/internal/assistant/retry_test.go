package assistant_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/assistant"
	"zameel/test/fakemodel"
	"zameel/test/testserver"
)

func TestRetryReturnsTheStoredReplyEvenAtTheLimit(t *testing.T) {
	server, student := startWithStudent(t)
	askQuestions(student, 29)
	retrying := student.WithHeader("Idempotency-Key", "key-1")

	first := testserver.Decode[api.AssistantTurn](askQuestion(retrying, "Last question"))
	second := testserver.Decode[api.AssistantTurn](askQuestion(retrying, "Last question"))

	assert.Equal(t, first.ID, second.ID)
	assert.Len(t, server.Model.ListCalls(), 30)
}

func TestRetryAfterAFailureCallsTheModelAgain(t *testing.T) {
	server, student := startWithStudent(t)
	retrying := student.WithHeader("Idempotency-Key", "key-1")
	server.Model.EnqueueResponse(fakemodel.NewErrorResponse(http.StatusInternalServerError, "server_error"))
	askQuestion(retrying, "Hello").RequireError(http.StatusServiceUnavailable, "assistant_failed")

	askQuestion(retrying, "Hello").RequireSuccess()

	assert.Equal(t, []string{fakemodel.EnglishReply, "Hello"}, listTurnTexts(student))
}

func TestRetryDuringTheCallMakesNoSecondCall(t *testing.T) {
	server, student := startWithStudent(t)
	retrying := student.WithHeader("Idempotency-Key", "key-1")
	finishQuestion := startBlockedQuestion(t, server, retrying)

	askQuestion(retrying, "Blocked question").RequireError(http.StatusConflict, "question_pending")

	finishQuestion().RequireSuccess()
	assert.Len(t, server.Model.ListCalls(), 1)
}

func TestReplyIsStoredWhenTheClientDisconnectsDuringTheCall(t *testing.T) {
	server, student := startWithStudent(t)
	student.User.HasAssistantConsent = true
	ctx, disconnect := context.WithCancel(t.Context())
	server.Model.EnqueueResponse(func(writer http.ResponseWriter, request *http.Request) {
		disconnect()
		fakemodel.NewReplyResponse("Reply")(writer, request)
	})

	_, err := assistant.New(server.Dependencies).Ask(ctx, &student.User, uuid.NewString(), "Hello")

	require.NoError(t, err)
	assert.Equal(t, []string{"Reply", "Hello"}, listTurnTexts(student))
}

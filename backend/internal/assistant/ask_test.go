package assistant_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/fakemodel"
	"zameel/test/testserver"
)

func TestQuestionIsStoredWithItsReply(t *testing.T) {
	_, student := startWithStudent(t)

	reply := testserver.Decode[api.AssistantTurn](askQuestion(student, "What is an eigenvalue?"))

	assert.Equal(t, api.AssistantRoleAssistant, reply.Role)
	assert.Equal(t, fakemodel.EnglishReply, reply.Text)
	assert.Equal(t, []string{reply.Text, "What is an eigenvalue?"}, listTurnTexts(student))
}

func TestCallHasTheInstructionTheLastTenTurnsAndTheQuestion(t *testing.T) {
	server, student := startWithStudent(t)

	askQuestions(student, 8)

	messages := server.Model.ListCalls()[7].Messages
	require.Len(t, messages, 12)
	assert.Equal(t, "system", messages[0].Role)
	assert.Contains(t, messages[0].Content, "only with study and university topics")
	assert.Equal(t, fakemodel.Message{Role: "user", Content: "Question 3"}, messages[1])
	assert.Equal(t, fakemodel.Message{Role: "assistant", Content: fakemodel.EnglishReply}, messages[10])
	assert.Equal(t, fakemodel.Message{Role: "user", Content: "Question 8"}, messages[11])
}

func TestCallUsesTheConfiguredKeyAndModel(t *testing.T) {
	server, student := startWithStudent(t, testserver.WithEnvironment(map[string]string{"OPENAI_API_KEY": "key-1", "OPENAI_MODEL": "model-1"}))

	askQuestions(student, 1)

	call := server.Model.ListCalls()[0]
	assert.Equal(t, "Bearer key-1", call.Header.Get("Authorization"))
	assert.Equal(t, "model-1", call.Model)
}

func TestCallOptsOutOfStorage(t *testing.T) {
	server, student := startWithStudent(t)

	askQuestions(student, 1)

	assert.Equal(t, new(false), server.Model.ListCalls()[0].Store)
}

func TestCallHasAThirtySecondTimeout(t *testing.T) {
	server, student := startWithStudent(t)

	askQuestions(student, 1)

	assert.Equal(t, "30", server.Model.ListCalls()[0].Header.Get("X-Stainless-Timeout"))
}

func TestCallDoesNotIdentifyTheStudent(t *testing.T) {
	server, student := startWithStudent(t)

	askQuestions(student, 1)

	for _, identifier := range []string{student.User.ID, student.User.Email, student.User.DisplayName} {
		assert.NotContains(t, server.Model.ListCalls()[0].Body, identifier)
	}
}

func TestRefusalIsStoredAsANormalReply(t *testing.T) {
	server, student := startWithStudent(t)
	server.Model.EnqueueResponse(fakemodel.NewRefusalResponse("I can't help with that."))

	askQuestion(student, "Pick my lottery numbers").RequireSuccess()

	assert.Equal(t, []string{"I can't help with that.", "Pick my lottery numbers"}, listTurnTexts(student))
	assert.Equal(t, 29, getQuota(student).RemainingCount)
}

func TestNulIsRemovedFromAReply(t *testing.T) {
	server, student := startWithStudent(t)
	server.Model.EnqueueResponse(fakemodel.NewReplyResponse("C strings end in \x00NUL"))

	reply := testserver.Decode[api.AssistantTurn](askQuestion(student, "How do C strings end?"))

	assert.Equal(t, "C strings end in NUL", reply.Text)
}

func TestFailedCallIsNotRetriedStoredOrCounted(t *testing.T) {
	for name, response := range map[string]http.HandlerFunc{
		"empty content":     fakemodel.NewReplyResponse(" \n"),
		"no choices":        fakemodel.NewNoChoicesResponse(),
		"status 401":        fakemodel.NewErrorResponse(http.StatusUnauthorized, "invalid_api_key"),
		"status 429":        fakemodel.NewErrorResponse(http.StatusTooManyRequests, "rate_limit_exceeded"),
		"status 503":        fakemodel.NewErrorResponse(http.StatusServiceUnavailable, "server_is_overloaded"),
		"plain-text body":   http.NotFound,
		"closed connection": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
	} {
		t.Run(name, func(t *testing.T) {
			server, student := startWithStudent(t)
			server.Model.EnqueueResponse(response)

			askQuestion(student, "What is entropy?").RequireError(http.StatusServiceUnavailable, "assistant_failed")

			assert.Len(t, server.Model.ListCalls(), 1)
			assert.Empty(t, listTurnTexts(student))
			assert.Equal(t, 30, getQuota(student).RemainingCount)
		})
	}
}

func TestQuestionNeedsConsent(t *testing.T) {
	server := testserver.New(t)

	askQuestion(server.NewStudent(server.CreateUniversity()), "Hello").RequireError(http.StatusForbidden, "consent_required")

	assert.Empty(t, server.Model.ListCalls())
}

func TestAssistantIsUnavailableWithoutAKey(t *testing.T) {
	server, student := startWithStudent(t, testserver.WithEnvironment(map[string]string{"OPENAI_API_KEY": ""}))

	askQuestion(student, "Hello").RequireError(http.StatusServiceUnavailable, "assistant_unavailable")

	assert.False(t, testserver.Decode[api.ServerConfig](student.Get("/config")).HasAssistant)
	assert.Empty(t, server.Model.ListCalls())
}

func TestSuspendedStudentCannotAsk(t *testing.T) {
	server, student := startWithStudent(t)
	server.Suspend(student)

	askQuestion(student, "Hello").RequireError(http.StatusForbidden, "suspended")
}

func TestQuestionHasOneToAThousandCodePoints(t *testing.T) {
	_, student := startWithStudent(t)

	askQuestion(student, strings.Repeat("📚", 1000)).RequireSuccess()
	askQuestion(student, strings.Repeat("س", 1001)).RequireError(http.StatusBadRequest, "invalid_input")
	askQuestion(student, " \n").RequireError(http.StatusBadRequest, "invalid_input")
}

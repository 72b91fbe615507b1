package assistant_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"zameel/api"
	"zameel/test/fakemodel"
	"zameel/test/testserver"
)

// startWithStudent returns a student in UTC who has consented. The clock reads 09:00 UTC.
func startWithStudent(t *testing.T, options ...testserver.Option) (*testserver.Server, testserver.Client) {
	server := testserver.New(t, options...)
	return server, newConsentingStudent(server)
}

func newConsentingStudent(server *testserver.Server) testserver.Client {
	student := server.NewStudent(server.CreateUniversity())
	student.Patch("/me", testserver.JSON{"hasAssistantConsent": true}).RequireSuccess()
	return student
}

func askQuestion(student testserver.Client, text string) testserver.Response {
	return student.Post("/assistant", testserver.JSON{"text": text})
}

func askQuestions(student testserver.Client, count int) {
	for number := 1; number <= count; number++ {
		askQuestion(student, fmt.Sprint("Question ", number)).RequireSuccess()
	}
}

func getQuota(student testserver.Client) api.AssistantQuota {
	return testserver.Decode[api.AssistantQuota](student.Get("/assistant/quota"))
}

func listTurnTexts(student testserver.Client) []string {
	texts := []string{}
	for _, turn := range testserver.Decode[api.AssistantTurnPage](student.Get("/assistant/turns")).Items {
		texts = append(texts, turn.Text)
	}
	return texts
}

// startBlockedQuestion returns once the model has the call. The returned function lets the model
// reply and waits for the server's response.
func startBlockedQuestion(t *testing.T, server *testserver.Server, student testserver.Client) func() testserver.Response {
	started, released, responses := make(chan struct{}), make(chan struct{}), make(chan testserver.Response, 1)
	server.Model.EnqueueResponse(func(writer http.ResponseWriter, request *http.Request) {
		close(started)
		<-released
		fakemodel.NewReplyResponse("Delayed reply")(writer, request)
	})
	release := sync.OnceFunc(func() { close(released) })
	t.Cleanup(release)
	go func() { responses <- askQuestion(student, "Blocked question") }()
	select {
	case <-started:
	case response := <-responses:
		t.Fatalf("the server answered %d without a model call: %s", response.Status, response.Body)
	}
	return func() testserver.Response {
		release()
		return <-responses
	}
}

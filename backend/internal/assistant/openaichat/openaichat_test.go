package openaichat_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"zameel/internal/assistant/openaichat"
	"zameel/internal/config"
	"zameel/test/fakemodel"
)

func newClient(t *testing.T, response http.HandlerFunc) *openaichat.Client {
	model := fakemodel.New()
	model.EnqueueResponse(response)
	server := httptest.NewServer(model)
	t.Cleanup(server.Close)
	return openaichat.New(config.Config{OpenAIBaseURL: server.URL, OpenAIAPIKey: "fake", OpenAIModel: "fake"})
}

func TestStalledCallFailsAtItsDeadline(t *testing.T) {
	client := newClient(t, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	_, err := client.CreateReply(ctx, "instruction", nil)

	require.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestErrorNamesTheUpstreamStatusAndCode(t *testing.T) {
	client := newClient(t, fakemodel.NewErrorResponse(http.StatusTooManyRequests, "insufficient_quota"))

	_, err := client.CreateReply(t.Context(), "instruction", nil)

	require.EqualError(t, err, `status 429 with code "insufficient_quota"`)
}

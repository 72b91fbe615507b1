// Package fakemodel is an HTTP server that speaks OpenAI's Chat Completions protocol with canned replies.
package fakemodel

import (
	"encoding/json"
	"io"
	"net/http"
	"slices"
	"sync"
)

// Message is one entry of a request's messages.
type Message struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

// Call is one received completion request.
type Call struct {
	Model    string    `json:"model"`
	Messages []Message `json:"messages"`
	Store    *bool     `json:"store"`

	Header http.Header `json:"-"`
	Body   string      `json:"-"`
}

// Model is the handler of the fake. It serves POST /chat/completions, and GET /calls for tests in another process.
type Model struct {
	*http.ServeMux

	mutex  sync.Mutex
	calls  []Call
	queued []http.HandlerFunc
}

// New returns a Model that answers every question.
func New() *Model {
	model := &Model{ServeMux: http.NewServeMux(), calls: []Call{}}
	model.HandleFunc("POST /chat/completions", model.serveCompletion)
	model.HandleFunc("GET /calls", func(writer http.ResponseWriter, _ *http.Request) {
		writeJSON(writer, http.StatusOK, model.ListCalls())
	})
	return model
}

// EnqueueResponse makes respond answer one later call in place of the canned reply.
func (model *Model) EnqueueResponse(respond http.HandlerFunc) {
	model.mutex.Lock()
	defer model.mutex.Unlock()
	model.queued = append(model.queued, respond)
}

// ListCalls returns the received calls, oldest first.
func (model *Model) ListCalls() []Call {
	model.mutex.Lock()
	defer model.mutex.Unlock()
	return slices.Clone(model.calls)
}

func (model *Model) serveCompletion(writer http.ResponseWriter, request *http.Request) {
	body, err := io.ReadAll(request.Body)
	call := Call{Header: request.Header, Body: string(body)}
	if err != nil || json.Unmarshal(body, &call) != nil || call.Model == "" || len(call.Messages) == 0 {
		NewErrorResponse(http.StatusBadRequest, "invalid_request_error")(writer, request)
		return
	}
	model.recordCall(call)(writer, request)
}

// recordCall returns the handler that answers call.
func (model *Model) recordCall(call Call) http.HandlerFunc {
	model.mutex.Lock()
	defer model.mutex.Unlock()
	model.calls = append(model.calls, call)
	if len(model.queued) == 0 {
		return NewReplyResponse(getCannedReply(call.Messages[len(call.Messages)-1].Content))
	}
	respond := model.queued[0]
	model.queued = model.queued[1:]
	return respond
}

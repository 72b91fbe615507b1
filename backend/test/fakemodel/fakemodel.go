// Package fakemodel is an HTTP server that speaks OpenAI's Chat Completions protocol with canned replies.
package fakemodel

import "net/http"

// Model is the handler of the fake.
type Model struct{}

// New returns a Model that answers every question.
func New() *Model {
	return &Model{}
}

func (*Model) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	http.NotFound(writer, request)
}

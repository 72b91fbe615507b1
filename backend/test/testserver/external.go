package testserver

import (
	"net/http"
	"testing"
)

// NewExternalGuest returns a client with no session for a server in another process.
func NewExternalGuest(t testing.TB, baseURL string) Client {
	return Client{t: t, baseURL: baseURL, header: http.Header{}}
}

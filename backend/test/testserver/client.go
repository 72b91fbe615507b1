package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
)

// JSON is a request body.
type JSON = map[string]any

// Client sends requests as one user, or as a guest.
type Client struct {
	User  model.User
	Token string

	t       testing.TB
	baseURL string
	header  http.Header
}

// Response is a completed HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewGuest returns a client with no session.
func (server *Server) NewGuest() Client {
	return Client{t: server.t, baseURL: server.URL, header: http.Header{}}
}

// WithToken returns a copy of the client that authenticates with token.
func (client Client) WithToken(token string) Client {
	client.Token = token
	return client
}

// WithHeader returns a copy of the client that adds a header to each request.
func (client Client) WithHeader(name, value string) Client {
	client.header = client.header.Clone()
	client.header.Set(name, value)
	return client
}

// WithServer returns a copy of the client that calls another replica.
func (client Client) WithServer(replica *Server) Client {
	client.baseURL = replica.URL
	return client
}

// Get sends a GET request.
func (client Client) Get(path string) Response { return client.Send(http.MethodGet, path, nil) }

// Delete sends a DELETE request.
func (client Client) Delete(path string) Response { return client.Send(http.MethodDelete, path, nil) }

// Post sends a POST request with a JSON body.
func (client Client) Post(path string, body any) Response {
	return client.Send(http.MethodPost, path, body)
}

// Put sends a PUT request with a JSON body.
func (client Client) Put(path string, body any) Response {
	return client.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request with a JSON body.
func (client Client) Patch(path string, body any) Response {
	return client.Send(http.MethodPatch, path, body)
}

// Send sends body as JSON; a nil body sends none.
func (client Client) Send(method, path string, body any) Response {
	client.t.Helper()
	if body == nil {
		return client.SendBytes(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(client.t, err)
	return client.SendBytes(method, path, "application/json", encoded)
}

// SendBytes sends body unchanged.
func (client Client) SendBytes(method, path, contentType string, body []byte) Response {
	t := client.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, client.baseURL+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header = client.header.Clone()
	request.Header.Set("Content-Type", contentType)
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t}
}

// RequireSuccess fails the test unless the status is 2xx.
func (response Response) RequireSuccess() {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
}

// RequireError fails the test unless the response has the given status and error code.
func (response Response) RequireError(status int, code string) {
	response.t.Helper()
	require.Equal(response.t, status, response.Status, "body: %s", response.Body)
	var body api.Error
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	require.Equal(response.t, code, body.Code, "message: %s", body.Message)
}

// Decode requires a 2xx response and returns its JSON body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

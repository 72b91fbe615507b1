package contract_test

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/test/testserver"
)

// oversizedByteCount exceeds the x-max-body-bytes of every operation.
const oversizedByteCount = 4 << 20

var malformedDocuments = map[string]string{
	"empty": "", "truncated": `{"text": "a`, "trailing data": `{}{}`, "form": "text=a", "invalid UTF-8": "\xff\xfe{}",
	"raw NUL": "{\x00}", "number out of range": `{"a": 1e999}`, "deep nesting": strings.Repeat("[", 12_000),
}

// runForEachOperation calls check with a moderator, who may call every operation, and a request that sets every field.
func runForEachOperation(t *testing.T, check func(t *testing.T, operation operation, client testserver.Client, valid request)) {
	server := testserver.New(t, testserver.WithEnvironment(map[string]string{"RATE_LIMIT_MULTIPLIER": "1000"}))
	moderator := newClient(server, "moderator")
	for index, operation := range listOperations(t) {
		generator := newGenerator(uint64(index), nil)
		generator.isMinimal, generator.isComplete = true, true
		t.Run(operation.OperationID, func(t *testing.T) { check(t, operation, moderator, generator.generateRequest(operation)) })
	}
}

func assertInvalidInput(t *testing.T, response testserver.Response, description string) {
	t.Helper()
	assert.Equal(t, http.StatusBadRequest, response.Status, "%s: %.200s", description, response.Body)
	assert.Equal(t, "invalid_input", getErrorCode(response), description)
}

func TestInvalidParameterIsRefused(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, operation operation, client testserver.Client, valid request) {
		for _, parameter := range operation.Parameters {
			name, schema := parameter.Value.Name, parameter.Value.Schema.Value
			if schema.Items != nil {
				schema = schema.Items.Value
			}
			for description, value := range listScalarViolations(schema) {
				// An HTTP client cannot put NUL in a header.
				if parameter.Value.In != "header" || description != "NUL byte" {
					assertInvalidInput(t, operation.send(client, valid.withParameter(name, value)), name+": "+description)
				}
			}
		}
	})
}

func TestBodyThatViolatesItsSchemaIsRefused(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, operation operation, client testserver.Client, valid request) {
		if schema := operation.getBodySchema(); schema != nil {
			for description, body := range listViolations(schema, valid.body) {
				assertInvalidInput(t, operation.send(client, valid.withBody(body)), description)
			}
		}
	})
}

func TestMalformedBodyIsRefused(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, operation operation, client testserver.Client, valid request) {
		if operation.RequestBody != nil {
			for description, document := range malformedDocuments {
				assertInvalidInput(t, operation.send(client, valid.withBody(json.RawMessage(document))), description)
			}
		}
	})
}

func TestOversizedBodyIsRefused(t *testing.T) {
	body := json.RawMessage(bytes.Repeat([]byte(" "), oversizedByteCount))
	runForEachOperation(t, func(t *testing.T, operation operation, client testserver.Client, valid request) {
		if operation.RequestBody != nil {
			// The client waits for the server's answer and does not write into a closed connection.
			response := operation.send(client.WithHeader("Expect", "100-continue"), valid.withBody(body))

			assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
		}
	})
}

func TestMalformedMultipartBodyIsRefused(t *testing.T) {
	var form bytes.Buffer
	writer := multipart.NewWriter(&form)
	require.NoError(t, writer.WriteField("file", "not an image"))
	require.NoError(t, writer.Close())
	runForEachOperation(t, func(t *testing.T, operation operation, client testserver.Client, _ request) {
		if operation.RequestBody != nil && operation.getBodySchema() == nil {
			for length := range form.Len() + 1 {
				response := client.SendBytes(operation.method, operation.path, writer.FormDataContentType(), form.Bytes()[:length])

				assert.Equal(t, http.StatusBadRequest, response.Status, "first %d bytes: %s", length, response.Body)
			}
		}
	})
}

func TestForgedPageTokenIsRefused(t *testing.T) {
	server := startDemoServer(t)
	callers := []caller{signInCaller(t, server, "layla"), signInCaller(t, server, "moderator")}
	for _, operation := range listOperations(t) {
		if operation.Parameters.GetByInAndName("query", "page") != nil {
			caller := selectCaller(callers, operation)
			forged := newGenerator(1, caller.idsByResource).generateMinimalRequest(operation).withParameter("page", "AAAA")

			assert.Equal(t, "invalid_page", getErrorCode(operation.send(caller.Client, forged)), operation.OperationID)
		}
	}
}

// selectCaller returns the moderator, who is the last of callers, only for an operation that requires one.
func selectCaller(callers []caller, operation operation) caller {
	if operation.getAccess() == "moderator" {
		return callers[len(callers)-1]
	}
	return callers[0]
}

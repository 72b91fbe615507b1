package contract_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/validation"
	"zameel/test/testserver"
)

const requestsPerCaller = 20

// writesThatNeverSucceed need a credential or an image, which a schema cannot generate.
var writesThatNeverSucceed = []string{"verifySignInCode", "signInWithGoogle", "createUpload"}

// exchange is a generated request and its response.
type exchange struct {
	request  request
	response testserver.Response
}

func signInCallers(t *testing.T, server *testserver.Server) []caller {
	layla := signInCaller(t, server, "layla")
	guest := caller{server.NewGuest(), layla.idsByResource}
	return []caller{guest, layla, signInCaller(t, server, "omar"), signInCaller(t, server, "moderator")}
}

// sendGeneratedRequests sends requests that match the operation's schemas, as each caller, and passes each exchange to check.
func sendGeneratedRequests(operation operation, callers []caller, check func(exchange)) {
	for _, caller := range callers {
		for seed := range uint64(requestsPerCaller) {
			generator := newGenerator(seed, caller.idsByResource)
			generator.isMinimal = seed%2 == 0
			request := generator.generateRequest(operation)
			if body := generator.buildValidBody(operation); body != nil {
				request.body = generator.replaceOneProperty(operation, body)
			}
			check(exchange{request, operation.send(caller.Client, request)})
		}
	}
}

func requireDeclaredResponse(t *testing.T, operation operation, exchange exchange) {
	t.Helper()
	status := exchange.response.Status
	require.Less(t, status, http.StatusInternalServerError, "%s", exchange.request)
	if status < http.StatusBadRequest {
		require.NotNil(t, operation.Responses.Status(status), "status %d is not declared", status)
	}
	if schema := operation.getResponseSchema(status); schema != nil {
		var body any
		require.NoError(t, json.Unmarshal(exchange.response.Body, &body))
		if err := schema.VisitJSON(body); err != nil {
			require.FailNow(t, validation.DescribeError(err), "%s", exchange.request)
		}
	}
}

func TestEachReadMatchesItsSchema(t *testing.T) {
	callers := signInCallers(t, startDemoServer(t))
	for _, operation := range listOperations(t) {
		if !operation.isRead() {
			continue
		}
		t.Run(operation.OperationID, func(t *testing.T) {
			var statuses []int

			sendGeneratedRequests(operation, callers, func(exchange exchange) {
				requireDeclaredResponse(t, operation, exchange)
				statuses = append(statuses, exchange.response.Status)
			})

			assert.Contains(t, statuses, http.StatusOK, "no request succeeded; add its resource to idQueries")
		})
	}
}

func TestEachWriteOfBoundaryValuesMatchesItsSchema(t *testing.T) {
	server := startDemoServer(t)
	require.NoError(t, server.DB.Exec("UPDATE users SET has_assistant_consent = true").Error)
	callers := signInCallers(t, server)
	writes := slices.DeleteFunc(listOperations(t), operation.isRead)
	// Deletions and the sign-out run last, so that the other writes find their rows and sessions.
	slices.SortStableFunc(writes, func(first, second operation) int { return getWriteOrder(first) - getWriteOrder(second) })
	for _, operation := range writes {
		t.Run(operation.OperationID, func(t *testing.T) {
			hasSucceeded := false

			sendGeneratedRequests(operation, callers, func(exchange exchange) {
				requireDeclaredResponse(t, operation, exchange)
				hasSucceeded = hasSucceeded || exchange.response.Status < http.StatusBadRequest
			})

			if !slices.Contains(writesThatNeverSucceed, operation.OperationID) {
				assert.True(t, hasSucceeded, "no request succeeded; add the operation to buildValidBody or its resource to idQueries")
			}
		})
	}
}

func getWriteOrder(operation operation) int {
	switch {
	case operation.OperationID == "signOut":
		return 2
	case operation.method == http.MethodDelete:
		return 1
	}
	return 0
}

package contract_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/api"
	"zameel/test/testserver"
)

// guestWrites and suspendedWrites are the only exceptions to "guests and suspended users cannot write".
var (
	guestWrites     = []string{"sendSignInCode", "verifySignInCode", "signInWithGoogle"}
	suspendedWrites = []string{
		"signOut", "blockUser", "unblockUser", "requestDeletion", "cancelDeletion",
		"markNotificationsRead", "markChatRead", "setDeviceToken",
	}
)

// refusalByRole maps a role and an x-access value to the error code that refuses the call.
var refusalByRole = map[string]map[string]string{
	"guest":               {"account": "unauthenticated", "student": "unauthenticated", "moderator": "unauthenticated"},
	"student":             {"moderator": "forbidden"},
	"suspended student":   {"student": "suspended", "moderator": "suspended"},
	"moderator":           {},
	"suspended moderator": {"student": "suspended", "moderator": "suspended"},
}

var statusByRefusal = map[string]int{
	"unauthenticated": http.StatusUnauthorized, "forbidden": http.StatusForbidden, "suspended": http.StatusForbidden,
}

func newClient(server *testserver.Server, role string) testserver.Client {
	if role == "guest" {
		return server.NewGuest()
	}
	createAccount := server.NewStudent
	if strings.HasSuffix(role, "moderator") {
		createAccount = server.NewModerator
	}
	client := createAccount(server.CreateUniversity())
	if strings.HasPrefix(role, "suspended") {
		server.Suspend(client)
	}
	return client
}

func TestEachOperationEnforcesItsAccessLevel(t *testing.T) {
	server := testserver.New(t)
	for _, operation := range listOperations(t) {
		for role, refusalByAccess := range refusalByRole {
			t.Run(operation.OperationID+" as "+role, func(t *testing.T) {
				response := operation.send(newClient(server, role), newGenerator(1, nil).generateMinimalRequest(operation))

				if expectedCode, isRefused := refusalByAccess[operation.getAccess()]; isRefused {
					assert.Equal(t, statusByRefusal[expectedCode], response.Status)
					assert.Equal(t, expectedCode, getErrorCode(response))
				} else {
					assert.NotContains(t, statusByRefusal, getErrorCode(response), "%s", response.Body)
					assert.Less(t, response.Status, http.StatusInternalServerError)
				}
			})
		}
	}
}

func TestEachModerationRouteRequiresAModerator(t *testing.T) {
	for _, operation := range listOperations(t) {
		assert.Equal(t, strings.HasPrefix(operation.path, "/moderation/"), operation.getAccess() == "moderator", operation.OperationID)
	}
}

func TestOnlyListedWritesAreOpenToGuestsAndSuspendedUsers(t *testing.T) {
	writesByAccess := map[string][]string{}
	for _, write := range slices.DeleteFunc(listOperations(t), operation.isRead) {
		writesByAccess[write.getAccess()] = append(writesByAccess[write.getAccess()], write.OperationID)
	}

	assert.ElementsMatch(t, guestWrites, writesByAccess["guest"])
	assert.ElementsMatch(t, suspendedWrites, writesByAccess["account"])
}

func TestEachReadIsOpenToSuspendedUsers(t *testing.T) {
	for _, operation := range listOperations(t) {
		assert.False(t, operation.isRead() && operation.getAccess() == "student", operation.OperationID)
	}
}

// getErrorCode returns an empty string for a response that is not an error.
func getErrorCode(response testserver.Response) string {
	var body api.Error
	if response.Status < http.StatusBadRequest || json.Unmarshal(response.Body, &body) != nil {
		return ""
	}
	return body.Code
}

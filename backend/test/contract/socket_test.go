package contract_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

var schemaNameByClientEvent = map[string]string{"chat:join": "ChatJoinEvent", "chat:send": "ChatSendEvent"}

func openSocket(t *testing.T) testserver.Socket {
	return newClient(testserver.New(t), "student").OpenSocket()
}

func TestEventThatViolatesItsSchemaIsRefused(t *testing.T) {
	socket := openSocket(t)
	contract, err := api.LoadContract()
	require.NoError(t, err)
	generator := newGenerator(1, nil)
	generator.isMinimal, generator.isComplete = true, true

	for event, schemaName := range schemaNameByClientEvent {
		schema := contract.Components.Schemas[schemaName].Value
		for description, data := range listViolations(schema, generator.generateObject(schema)) {
			socket.Send(event, data)

			assert.Equal(t, http.StatusBadRequest, testserver.WaitForEvent[api.SocketError](socket, "error").Status, "%s %s", event, description)
		}
	}
}

func TestMalformedFrameIsRefused(t *testing.T) {
	socket := openSocket(t)

	for description, document := range malformedDocuments {
		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(document)))

		assert.Equal(t, http.StatusBadRequest, testserver.WaitForEvent[api.SocketError](socket, "error").Status, description)
	}
}

func TestOversizedFrameClosesTheSocket(t *testing.T) {
	socket := openSocket(t)
	// Without this handler the client answers the close frame, on a connection that is already closed.
	socket.SetCloseHandler(func(int, string) error { return nil })

	socket.Send("chat:send", testserver.JSON{"text": strings.Repeat("a", 17*1024)})

	_, err := socket.ReadFrame()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseMessageTooBig), "%v", err)
}

package realtime_test

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/realtime"
	"zameel/test/testserver"
)

func startWithStudent(t *testing.T) (*testserver.Server, testserver.Client) {
	server := testserver.New(t)
	return server, server.NewStudent(server.CreateUniversity())
}

func publishEvent(t *testing.T, server *testserver.Server, recipient testserver.Client, event string, data any) {
	server.Dependencies.Events.PublishToUsers(t.Context(), []string{recipient.User.ID}, event, data)
}

func requireCloseCode(t *testing.T, socket testserver.Socket, code int) {
	_, err := socket.ReadFrame()
	require.True(t, websocket.IsCloseError(err, code), "error: %v", err)
}

func TestHandshakeNeedsASession(t *testing.T) {
	testserver.New(t).NewGuest().Get("/ws").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenIsAcceptedAsASubprotocol(t *testing.T) {
	server, student := startWithStudent(t)
	dialer := websocket.Dialer{Subprotocols: []string{realtime.Subprotocol, student.Token}}

	connection, response, err := dialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/ws", nil)

	require.NoError(t, err)
	defer response.Body.Close()
	defer connection.Close()
	assert.Equal(t, realtime.Subprotocol, connection.Subprotocol())
}

func TestEventReachesOnlyItsRecipient(t *testing.T) {
	server, student := startWithStudent(t)
	socket, otherSocket := student.OpenSocket(), server.NewStudent(server.CreateUniversity()).OpenSocket()

	publishEvent(t, server, student, "greeting", "hello")

	assert.Equal(t, []string{"greeting"}, socket.ReadPendingEvents())
	assert.Empty(t, otherSocket.ReadPendingEvents())
}

func TestEventsReachAnotherReplicaInOrder(t *testing.T) {
	server, student := startWithStudent(t)
	socket := student.WithServer(server.StartReplica()).OpenSocket()

	for index := range 20 {
		publishEvent(t, server, student, "counter", index)
	}

	for index := range 20 {
		assert.Equal(t, index, testserver.WaitForEvent[int](socket, "counter"))
	}
}

func TestPublishingReplicaDeliversAnEventOnce(t *testing.T) {
	server, student := startWithStudent(t)
	replica, socket := server.StartReplica(), student.OpenSocket()

	publishEvent(t, server, student, "counter", 1)
	publishEvent(t, replica, student, "counter", 2)

	assert.Equal(t, 1, testserver.WaitForEvent[int](socket, "counter"))
	assert.Equal(t, 2, testserver.WaitForEvent[int](socket, "counter"))
}

func TestInvalidFrameGetsAnErrorAndKeepsTheConnection(t *testing.T) {
	_, student := startWithStudent(t)
	socket := student.OpenSocket()

	for _, frame := range []string{`not JSON`, `[]`, `{"event": "unknown"}`} {
		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(frame)))

		assert.Equal(t, http.StatusBadRequest, testserver.WaitForEvent[api.SocketError](socket, "error").Status, frame)
	}
}

func TestFrameOverTheReadLimitClosesTheConnection(t *testing.T) {
	_, student := startWithStudent(t)
	socket := student.OpenSocket()

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, 16*1024+1)))

	requireCloseCode(t, socket, websocket.CloseMessageTooBig)
}

func TestClientThatNeverReadsIsDisconnectedWithoutBlockingThePublisher(t *testing.T) {
	const eventCount = 1000 // 32 MB, more than the send buffer and the kernel's buffers hold.
	server, student := startWithStudent(t)
	socket := student.OpenSocket()

	for range eventCount {
		publishEvent(t, server, student, "large", strings.Repeat("x", 32*1024))
	}

	var err error
	receivedCount := -1
	for ; err == nil; receivedCount++ {
		_, err = socket.ReadFrame()
	}
	assert.False(t, os.IsTimeout(err), "the connection stayed open")
	assert.Less(t, receivedCount, eventCount)
}

func TestEleventhConnectionClosesTheOldest(t *testing.T) {
	_, student := startWithStudent(t)
	oldest := student.OpenSocket()

	for range 10 {
		student.OpenSocket()
	}

	requireCloseCode(t, oldest, websocket.CloseGoingAway)
}

func TestShutdownClosesConnections(t *testing.T) {
	server, student := startWithStudent(t)
	socket := student.OpenSocket()

	server.Stop()

	requireCloseCode(t, socket, websocket.CloseGoingAway)
}

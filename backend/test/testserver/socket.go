package testserver

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// frameTimeout only ends a test that would otherwise hang.
const frameTimeout = 30 * time.Second

// Socket is a client's WebSocket connection.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// Frame is one server event.
type Frame struct {
	Event string
	Data  json.RawMessage
}

// OpenSocket connects to /ws with the client's token.
func (client Client) OpenSocket() Socket {
	client.t.Helper()
	socketURL := strings.Replace(client.baseURL, "http", "ws", 1) + "/ws"
	connection, response, err := websocket.DefaultDialer.Dial(socketURL, http.Header{"Authorization": {"Bearer " + client.Token}})
	require.NoError(client.t, err)
	require.NoError(client.t, response.Body.Close())
	client.t.Cleanup(func() { _ = connection.Close() })
	return Socket{Conn: connection, t: client.t}
}

// Send writes one client event.
func (socket Socket) Send(event string, data any) {
	socket.t.Helper()
	require.NoError(socket.t, socket.WriteJSON(JSON{"event": event, "data": data}))
}

// ReadFrame returns the next frame, or the error that closed the connection.
func (socket Socket) ReadFrame() (Frame, error) {
	var frame Frame
	if err := socket.SetReadDeadline(time.Now().Add(frameTimeout)); err != nil {
		return frame, err
	}
	err := socket.ReadJSON(&frame)
	return frame, err
}

// ReadPendingEvents returns the names of the events that the socket's replica has queued so far.
// It reads up to the reply to a ping, so a test can show that an event was not sent without a sleep.
func (socket Socket) ReadPendingEvents() []string {
	socket.t.Helper()
	socket.Send("ping", JSON{})
	var events []string
	for {
		frame, err := socket.ReadFrame()
		require.NoError(socket.t, err)
		if frame.Event == "pong" {
			return events
		}
		events = append(events, frame.Event)
	}
}

// WaitForEvent skips other events and returns the data of the next one with the given name.
func WaitForEvent[Data any](socket Socket, event string) Data {
	socket.t.Helper()
	for {
		frame, err := socket.ReadFrame()
		require.NoError(socket.t, err, "while waiting for %s", event)
		if frame.Event == event {
			var data Data
			require.NoError(socket.t, json.Unmarshal(frame.Data, &data))
			return data
		}
	}
}

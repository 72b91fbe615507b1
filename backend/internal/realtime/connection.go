package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	// Subprotocol is the name that a client offers beside its token when it cannot set headers.
	Subprotocol = "zameel"
	// CloseUnauthenticated is the close code for a session that was revoked.
	CloseUnauthenticated = 4401

	// A message of 1,000 code points takes at most 12,000 bytes as JSON escapes.
	maxFrameBytes  = 16 * 1024
	sendBufferSize = 256
	writeTimeout   = 10 * time.Second
	pingInterval   = 25 * time.Second
	readTimeout    = 60 * time.Second
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  1024,
	WriteBufferPool: &sync.Pool{},
	// The credential is a bearer token, never a cookie, so another origin has no session to borrow.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Client is the application's side of one connection.
type Client struct {
	UserID string
	// HandleFrame is called for one frame at a time, in order.
	HandleFrame func(ctx context.Context, connection *Connection, frame []byte)
	IsRevoked   func(ctx context.Context) bool
}

// Connection is one open socket, with one reader and one writer goroutine.
type Connection struct {
	frames        chan []byte
	revalidations chan struct{}
	cancel        context.CancelFunc
}

// Serve upgrades the request and blocks until the connection closes.
func (hub *Hub) Serve(writer http.ResponseWriter, request *http.Request, responseHeader http.Header, client Client) {
	ctx, cancel := context.WithCancel(context.WithoutCancel(request.Context()))
	defer cancel()
	connection := &Connection{
		frames:        make(chan []byte, sendBufferSize),
		revalidations: make(chan struct{}, 1),
		cancel:        cancel,
	}
	// Registered before the handshake ends, so a client that fetches on open misses no event.
	hub.registerConnection(client.UserID, connection)
	defer hub.unregisterConnection(client.UserID, connection)

	socket, err := upgrader.Upgrade(writer, request, responseHeader)
	if err != nil {
		return // Upgrade has written the error response.
	}
	go connection.writeFrames(ctx, socket, client)
	connection.readFrames(ctx, socket, client)
}

// Send queues one event for this connection only.
func (connection *Connection) Send(event string, data any) {
	connection.enqueueFrame(encodeFrame(event, data))
}

// Close ends the connection; the client reconnects and refetches.
func (connection *Connection) Close() {
	connection.cancel()
}

// enqueueFrame never blocks: a client that does not read fast enough is disconnected.
func (connection *Connection) enqueueFrame(frame []byte) {
	select {
	case connection.frames <- frame:
	default:
		connection.Close()
	}
}

func (connection *Connection) requestRevalidation() {
	select {
	case connection.revalidations <- struct{}{}:
	default:
	}
}

func (connection *Connection) readFrames(ctx context.Context, socket *websocket.Conn, client Client) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(readTimeout)) }
	socket.SetReadLimit(maxFrameBytes)
	socket.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		_, frame, err := socket.ReadMessage()
		if err != nil {
			return
		}
		client.HandleFrame(ctx, connection, frame)
	}
}

func (connection *Connection) writeFrames(ctx context.Context, socket *websocket.Conn, client Client) {
	defer socket.Close()
	write := func(messageType int, data []byte) error {
		if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
			return err
		}
		return socket.WriteMessage(messageType, data)
	}
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for {
		var err error
		select {
		case frame := <-connection.frames:
			err = write(websocket.TextMessage, frame)
		case <-pings.C:
			err = write(websocket.PingMessage, nil)
			// Covers a revocation whose event was lost while Redis was down.
			connection.requestRevalidation()
		case <-connection.revalidations:
			if client.IsRevoked(ctx) {
				_ = write(websocket.CloseMessage, websocket.FormatCloseMessage(CloseUnauthenticated, ""))
				return
			}
		case <-ctx.Done():
			_ = write(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
			return
		}
		if err != nil {
			return
		}
	}
}

// encodeFrame panics when data has no JSON form, which only a programming error can cause.
func encodeFrame(event string, data any) []byte {
	frame, err := json.Marshal(map[string]any{"event": event, "data": data})
	if err != nil {
		panic(fmt.Errorf("encode event %s: %w", event, err))
	}
	return frame
}

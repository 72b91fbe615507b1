package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/apperror"
	"zameel/internal/model"
	"zameel/internal/realtime"
	"zameel/internal/validation"
)

// socketEvent declares one client event, as the contract declares an HTTP operation.
type socketEvent struct {
	// schemaName is the entry of components.schemas that the event's data must match.
	schemaName     string
	access         accessLevel
	limitPerMinute int
	handle         func(ctx context.Context, viewer *model.User, connection *realtime.Connection, data []byte) error
}

type clientFrame struct {
	Event string          `json:"event"`
	Data  json.RawMessage `json:"data"`
}

// socketSession dispatches the frames of one connection.
type socketSession struct {
	server   *Server
	contract *openapi3.T
	events   map[string]socketEvent
	token    string
}

func (server *Server) serveSocket(contract *openapi3.T) gin.HandlerFunc {
	events := server.listChatEvents()
	return func(c *gin.Context) {
		token, responseHeader := getSocketToken(c)
		authentication, err := server.accounts.Authenticate(c.Request.Context(), token)
		if err != nil {
			writeError(c, err)
			return
		}
		session := socketSession{server: server, contract: contract, events: events, token: token}
		server.hub.Serve(c.Writer, c.Request, responseHeader, realtime.Client{
			UserID:      authentication.User.ID,
			HandleFrame: session.handleFrame,
			IsRevoked:   session.isRevoked,
		})
	}
}

// getSocketToken reads the Authorization header, or else the offered subprotocol that is not the
// fixed name. A browser fails the handshake unless the response selects one that it offered.
func getSocketToken(c *gin.Context) (token string, responseHeader http.Header) {
	token, responseHeader = getBearerToken(c), http.Header{}
	offered := websocket.Subprotocols(c.Request)
	tokenIndex := slices.IndexFunc(offered, func(name string) bool { return name != realtime.Subprotocol })
	if token == "" && tokenIndex >= 0 {
		token = offered[tokenIndex]
		responseHeader.Set("Sec-WebSocket-Protocol", token)
	}
	if slices.Contains(offered, realtime.Subprotocol) {
		responseHeader.Set("Sec-WebSocket-Protocol", realtime.Subprotocol)
	}
	return token, responseHeader
}

func (session socketSession) isRevoked(ctx context.Context) bool {
	_, err := session.server.accounts.Authenticate(ctx, session.token)
	return errors.Is(err, account.ErrUnauthenticated)
}

func (session socketSession) handleFrame(ctx context.Context, connection *realtime.Connection, payload []byte) {
	// A connection that closes must not cancel a frame between its commit and its delivery.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
	defer cancel()

	var frame clientFrame
	if err := json.Unmarshal(payload, &frame); err != nil {
		sendSocketError(connection, frame, apperror.NewInvalid("a frame must be a JSON object with event and data"))
	} else if frame.Event == "ping" {
		connection.Send("pong", struct{}{})
	} else if err := session.dispatchEvent(ctx, connection, frame); err != nil {
		sendSocketError(connection, frame, err)
	}
}

func (session socketSession) dispatchEvent(ctx context.Context, connection *realtime.Connection, frame clientFrame) error {
	event, isKnown := session.events[frame.Event]
	if !isKnown {
		return apperror.NewInvalid("event %q is unknown", frame.Event)
	}
	authentication, err := session.server.accounts.Authenticate(ctx, session.token)
	if err != nil {
		return err
	}
	viewer := authentication.User
	if err := checkAccess(viewer, event.access); err != nil {
		return err
	}
	if err := session.server.limiter.Consume(ctx, frame.Event+":"+viewer.ID, event.limitPerMinute); err != nil {
		return err
	}
	data, err := validation.SanitizeJSON(frame.Data, session.contract.Components.Schemas[event.schemaName].Value)
	if err != nil {
		return err
	}
	return event.handle(ctx, viewer, connection, data)
}

func sendSocketError(connection *realtime.Connection, frame clientFrame, err error) {
	var failed struct {
		ClientMessageID *string `json:"clientMessageId"`
	}
	_ = json.Unmarshal(frame.Data, &failed) // Malformed data has no clientMessageId to copy.
	status, body := mapError("/ws", err)
	connection.Send("error", api.SocketError{
		Code: body.Code, Message: body.Message, Status: status, ClientMessageID: failed.ClientMessageID,
	})
}

package httpapi

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// newRowID returns the primary key for a row that the viewer creates. With an idempotency key,
// the ID is a keyed hash of the viewer, the request path and the key: a retry collides with the
// first row, in the same transaction as the write, and the ID reveals neither its author nor its time.
func (server *Server) newRowID(ctx context.Context, idempotencyKey *string) string {
	if idempotencyKey == nil {
		return uuid.NewString()
	}
	const randomVersion = 4
	request, _ := ctx.Value(gin.ContextRequestKey).(*http.Request)
	name := []byte(getViewer(ctx).ID + request.URL.Path + " " + *idempotencyKey)
	return uuid.NewHash(hmac.New(sha256.New, server.rowIDKey), uuid.Nil, name, randomVersion).String()
}

package httpapi

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"

	"github.com/google/uuid"
)

// newRowID returns the primary key for a row that the viewer creates. With an idempotency key,
// the ID is a keyed hash of the viewer and the key: a retry collides with the first row, in the
// same transaction as the write, and the ID reveals neither its author nor its time.
func (server *Server) newRowID(ctx context.Context, idempotencyKey *string) string {
	if idempotencyKey == nil {
		return uuid.NewString()
	}
	const randomVersion = 4
	name := []byte(getViewer(ctx).ID + *idempotencyKey)
	return uuid.NewHash(hmac.New(sha256.New, server.rowIDKey), uuid.Nil, name, randomVersion).String()
}

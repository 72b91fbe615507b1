// Package httpapi serves the operations of the OpenAPI contract and the WebSocket.
package httpapi

import (
	"slices"

	"zameel/internal/account"
	"zameel/internal/assistant"
	"zameel/internal/catalog"
	"zameel/internal/chat"
	"zameel/internal/deletion"
	"zameel/internal/gpa"
	"zameel/internal/listing"
	"zameel/internal/moderation"
	"zameel/internal/notification"
	"zameel/internal/platform"
	"zameel/internal/ratelimit"
	"zameel/internal/rating"
	"zameel/internal/realtime"
	"zameel/internal/review"
	"zameel/internal/search"
	"zameel/internal/timeline"
	"zameel/internal/upload"
)

// Server implements StrictServerInterface by calling the feature services.
type Server struct {
	dependencies platform.Dependencies
	hub          *realtime.Hub
	limiter      *ratelimit.Limiter
	rowIDKey     []byte

	accounts      *account.Service
	assistant     *assistant.Service
	catalog       *catalog.Service
	chats         *chat.Service
	deletions     *deletion.Service
	gpa           *gpa.Service
	listings      *listing.Service
	moderation    *moderation.Service
	notifications *notification.Service
	ratings       *rating.Service
	reviews       *review.Service
	search        *search.Service
	timeline      *timeline.Service
	uploads       *upload.Service
}

// NewServer constructs every feature service.
func NewServer(dependencies platform.Dependencies, hub *realtime.Hub, limiter *ratelimit.Limiter) *Server {
	return &Server{
		dependencies: dependencies,
		hub:          hub,
		limiter:      limiter,
		rowIDKey:     dependencies.Config.DeriveKey("row-id"),

		accounts:      account.New(dependencies),
		assistant:     assistant.New(dependencies),
		catalog:       catalog.New(dependencies),
		chats:         chat.New(dependencies),
		deletions:     deletion.New(dependencies),
		gpa:           gpa.New(dependencies),
		listings:      listing.New(dependencies),
		moderation:    moderation.New(dependencies),
		notifications: notification.New(dependencies),
		ratings:       rating.New(dependencies),
		reviews:       review.New(dependencies),
		search:        search.New(dependencies),
		timeline:      timeline.New(dependencies),
		uploads:       upload.New(dependencies),
	}
}

// ListTasks returns the background work of the feature services.
func (server *Server) ListTasks() []platform.Task {
	return slices.Concat(
		server.accounts.ListTasks(),
		server.deletions.ListTasks(),
		server.notifications.ListTasks(),
		server.timeline.ListTasks(),
		server.uploads.ListTasks(),
	)
}

// Package chat implements the threads between buyers and sellers.
package chat

import (
	"zameel/internal/notification"
	"zameel/internal/platform"
)

// The names of the server's socket events.
const (
	MessageEvent = "message:new"
	JoinedEvent  = "chat:joined"
	ReadEvent    = "chat:read"
)

// Service implements the chat operations.
type Service struct {
	platform.Dependencies
	notifications *notification.Service
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, notifications: notification.New(dependencies)}
}

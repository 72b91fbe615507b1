// Package listing implements the textbook market.
package listing

import (
	"zameel/internal/notification"
	"zameel/internal/platform"
	"zameel/internal/upload"
)

// Service implements the listing operations.
type Service struct {
	platform.Dependencies
	notifications *notification.Service
	uploads       *upload.Service
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{
		Dependencies:  dependencies,
		notifications: notification.New(dependencies),
		uploads:       upload.New(dependencies),
	}
}

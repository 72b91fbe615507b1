// Package chat implements the threads between buyers and sellers.
package chat

import "zameel/internal/platform"

// Service implements the chat operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

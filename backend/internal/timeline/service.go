// Package timeline implements posts, polls, comments and reactions.
package timeline

import "zameel/internal/platform"

// Service implements the timeline operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// ListTasks returns the background work of this package.
func (service *Service) ListTasks() []platform.Task {
	return nil
}

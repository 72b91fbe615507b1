// Package deletion implements the export and the deletion of an account's data.
package deletion

import "zameel/internal/platform"

// Service implements the deletion operations.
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

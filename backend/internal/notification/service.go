// Package notification stores and delivers notifications.
package notification

import "zameel/internal/platform"

// Service implements the notification operations.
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

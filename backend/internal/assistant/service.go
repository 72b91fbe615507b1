// Package assistant implements the study assistant and its daily limit.
package assistant

import "zameel/internal/platform"

// Service implements the assistant operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

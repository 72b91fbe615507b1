// Package search finds universities, professors and courses by name.
package search

import "zameel/internal/platform"

// Service implements the search operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

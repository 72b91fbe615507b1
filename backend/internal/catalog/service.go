// Package catalog implements suggestions, corrections and the city lookup.
package catalog

import "zameel/internal/platform"

// Service implements the catalog operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// Package review implements anonymous reviews and helpful votes.
package review

import "zameel/internal/platform"

// Service implements the review operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

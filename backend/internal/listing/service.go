// Package listing implements the textbook market.
package listing

import "zameel/internal/platform"

// Service implements the listing operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

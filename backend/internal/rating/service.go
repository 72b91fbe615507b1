// Package rating reads the averages, rankings and saved entries of the catalog.
package rating

import (
	"zameel/internal/platform"
	"zameel/internal/review"
)

// Service implements the rating operations.
type Service struct {
	platform.Dependencies
	reviews *review.Service
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, reviews: review.New(dependencies)}
}

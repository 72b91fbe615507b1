// Package gpa stores and merges GPA records.
package gpa

import "zameel/internal/platform"

// Service implements the gpa operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

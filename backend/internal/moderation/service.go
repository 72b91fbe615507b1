// Package moderation implements reports, blocks and the moderator's decisions.
package moderation

import "zameel/internal/platform"

// Service implements the moderation operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

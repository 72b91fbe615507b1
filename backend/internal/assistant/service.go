// Package assistant implements the study assistant and its daily limit.
package assistant

import (
	"zameel/internal/assistant/openaichat"
	"zameel/internal/platform"
)

// Service implements the assistant operations.
type Service struct {
	platform.Dependencies
	chatModel *openaichat.Client
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, chatModel: openaichat.New(dependencies.Config)}
}

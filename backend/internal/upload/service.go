// Package upload validates, stores and serves images.
package upload

import "zameel/internal/platform"

// SweepTaskName names the task that deletes expired uploads and those of deleted accounts.
const SweepTaskName = "upload:sweep"

const urlPrefix = "/uploads/"

// Service implements the upload operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// ListTasks returns the background work of this package.
func (service *Service) ListTasks() []platform.Task {
	return []platform.Task{{Name: SweepTaskName, Schedule: "*/10 * * * *", Run: service.deleteUnused}}
}

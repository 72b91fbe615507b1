// Package deletion implements the export and the deletion of an account's data.
package deletion

import (
	"zameel/internal/platform"
	"zameel/internal/upload"
)

// TaskName names the task that processes the due deletion requests.
const TaskName = "deletion:process-due"

// Service implements the deletion operations.
type Service struct {
	platform.Dependencies
	uploads *upload.Service
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, uploads: upload.New(dependencies)}
}

// ListTasks returns the background work of this package.
func (service *Service) ListTasks() []platform.Task {
	return []platform.Task{{Name: TaskName, Schedule: "* * * * *", Run: service.processDueRequests}}
}

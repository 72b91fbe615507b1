// Package timeline implements posts, polls, comments and reactions.
package timeline

import (
	"zameel/internal/notification"
	"zameel/internal/platform"
	"zameel/internal/upload"
)

// ClosePollsTaskName names the task that announces the results of closed polls.
const ClosePollsTaskName = "timeline:close-polls"

// Service implements the timeline operations.
type Service struct {
	platform.Dependencies
	uploads       *upload.Service
	notifications *notification.Service
	voteUpdates   *throttle
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	service := &Service{
		Dependencies:  dependencies,
		uploads:       upload.New(dependencies),
		notifications: notification.New(dependencies),
	}
	service.voteUpdates = newThrottle(voteUpdateInterval, service.publishVoteCounts)
	return service
}

// ListTasks returns the background work of this package.
func (service *Service) ListTasks() []platform.Task {
	return []platform.Task{{Name: ClosePollsTaskName, Schedule: "* * * * *", Run: service.AnnounceClosedPolls}}
}

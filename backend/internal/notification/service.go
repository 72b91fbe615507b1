// Package notification stores and delivers notifications.
package notification

import (
	"context"
	"time"

	"zameel/internal/platform"
)

const retentionPeriod = 90 * 24 * time.Hour

// Service implements the notification operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service. When dependencies has no PushSender, alerts travel over the socket.
func New(dependencies platform.Dependencies) *Service {
	if dependencies.Push == nil {
		dependencies.Push = socketPushSender{events: dependencies.Events}
	}
	return &Service{Dependencies: dependencies}
}

// ListTasks returns the background work of this package.
func (service *Service) ListTasks() []platform.Task {
	return []platform.Task{{Name: "notification:prune", Schedule: "17 * * * *", Run: service.deleteExpired}}
}

func (service *Service) deleteExpired(ctx context.Context) error {
	return service.DB.WithContext(ctx).
		Exec("DELETE FROM notifications WHERE created_at < ?", service.Now().Add(-retentionPeriod)).Error
}

// Package moderation implements reports, blocks and the moderator's decisions.
package moderation

import (
	"context"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
	"zameel/internal/notification"
	"zameel/internal/platform"
)

// Service implements the moderation operations.
type Service struct {
	platform.Dependencies
	notifications *notification.Service
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, notifications: notification.New(dependencies)}
}

// ApplyAction applies and logs a moderator's decision. An action that is already in effect is not logged again.
func (service *Service) ApplyAction(ctx context.Context, moderator *model.User, request api.ModerationActionRequest) error {
	return service.runTransaction(ctx, moderator, func(transaction *transaction) error {
		return transaction.applyAction(request)
	})
}

func (transaction *transaction) applyAction(request api.ModerationActionRequest) error {
	if _, isItem := itemTables[request.TargetType]; isItem {
		return transaction.applyItemAction(request)
	}
	if request.TargetType == api.ModerationTargetTypeCorrection {
		return transaction.applyCorrectionAction(request)
	}
	return transaction.applyEntryAction(request)
}

func newUnsupportedActionError(request api.ModerationActionRequest) error {
	return apperror.NewInvalid("action %s does not apply to targetType %s", request.Action, request.TargetType)
}

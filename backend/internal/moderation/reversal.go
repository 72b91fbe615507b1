package moderation

import (
	"context"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
)

var reversalByAction = map[api.ModerationAction]api.ModerationAction{
	api.ModerationActionHide:      api.ModerationActionRestore,
	api.ModerationActionRestore:   api.ModerationActionHide,
	api.ModerationActionDismiss:   api.ModerationActionReopen,
	api.ModerationActionSuspend:   api.ModerationActionReinstate,
	api.ModerationActionReinstate: api.ModerationActionSuspend,
	api.ModerationActionApprove:   api.ModerationActionReopen,
	api.ModerationActionReject:    api.ModerationActionReopen,
	api.ModerationActionCorrect:   api.ModerationActionCorrect,
}

// ReverseDecision applies and logs the opposite of a current decision.
func (service *Service) ReverseDecision(ctx context.Context, moderator *model.User, id string) error {
	return service.runTransaction(ctx, moderator, func(transaction *transaction) error {
		var decision model.Decision
		if err := transaction.db.Take(&decision, "id = ?", id).Error; err != nil {
			return database.MapNotFound(err, "decision")
		}
		reversal := getReversal(decision)
		switch {
		case reversal == nil:
			return apperror.New(apperror.Conflict, "not_reversible", "decision %s is superseded or final", id)
		case decision.Topic == model.SuspensionTopic:
			// The item can be deleted by now; the suspension outlives it.
			return transaction.applySuspension(item{Type: decision.TargetType, ID: decision.TargetID, OwnerID: *decision.OwnerID}, *reversal)
		case decision.Action == api.ModerationActionDismiss:
			return transaction.reopenCase(decision)
		}
		return transaction.applyAction(api.ModerationActionRequest{
			Action: *reversal, TargetType: decision.TargetType, TargetID: decision.TargetID, Changes: getOldValues(decision.Changes),
		})
	})
}

// getReversal returns the action that reverses decision, or nil when there is none.
func getReversal(decision model.Decision) *api.ModerationAction {
	reversal, isReversible := reversalByAction[decision.Action]
	if !isReversible || !decision.IsCurrent {
		return nil
	}
	if reversal == api.ModerationActionCorrect && getOldValues(decision.Changes) == nil {
		return nil
	}
	return &reversal
}

// getOldValues returns the changes that undo fieldChanges. It returns nil when there are none,
// and for a change of city, whose old value is a name and not a city ID.
func getOldValues(fieldChanges []api.FieldChange) *api.EntryChanges {
	if len(fieldChanges) == 0 {
		return nil
	}
	var oldValues api.EntryChanges
	for _, change := range fieldChanges {
		switch change.Field {
		case api.EntryFieldName:
			oldValues.Name = &change.OldValue
		case api.EntryFieldNameAr:
			oldValues.NameAr = &change.OldValue
		case api.EntryFieldDepartment:
			oldValues.Department = &change.OldValue
		case api.EntryFieldCode:
			oldValues.Code = &change.OldValue
		default:
			return nil
		}
	}
	return &oldValues
}

package moderation

import (
	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

func (transaction *transaction) applyItemAction(request api.ModerationActionRequest) error {
	if !supportsAction(request.TargetType, request.Action) {
		return newUnsupportedActionError(request)
	}
	target, err := lockItem(transaction.db, request.TargetType, request.TargetID)
	if err != nil {
		return err
	}
	decision := newItemDecision(target, request.Action)
	var hasChanged bool
	switch request.Action {
	case api.ModerationActionHide, api.ModerationActionRestore:
		isHidden := request.Action == api.ModerationActionHide
		if hasChanged = target.IsHidden != isHidden; hasChanged {
			err = transaction.setHidden(target, isHidden)
		}
	case api.ModerationActionDismiss:
		if target.IsHidden {
			err = apperror.New(apperror.Conflict, "item_hidden", "the %s is hidden; restore it or confirm with hide", target.Type)
		}
	default:
		return transaction.applySuspension(target, request.Action)
	}
	if err != nil {
		return err
	}
	return transaction.closeCase(decision, hasChanged)
}

func supportsAction(targetType api.ModerationTargetType, action api.ModerationAction) bool {
	switch action {
	case api.ModerationActionHide, api.ModerationActionRestore:
		return itemTables[targetType].visibility != nil
	case api.ModerationActionSuspend, api.ModerationActionReinstate:
		return targetType != api.ModerationTargetTypeAssistantTurn
	default:
		return action == api.ModerationActionDismiss
	}
}

func newItemDecision(target item, action api.ModerationAction) model.Decision {
	return model.Decision{
		Action: action, TargetType: target.Type, TargetID: target.ID, OwnerID: &target.OwnerID,
		SubjectID: target.ID, Topic: model.StatusTopic,
	}
}

func (transaction *transaction) setHidden(target item, isHidden bool) error {
	kind := api.NotificationKindContentRestored
	if isHidden {
		kind = api.NotificationKindContentHidden
	}
	if err := updateVisibility(transaction.db, target, isHidden); err != nil {
		return err
	}
	return transaction.storeNotice(target.OwnerID, kind, target.Type, target.ID)
}

// closeCase takes the decision's target out of the queue and resolves its open reports. It logs
// the decision unless the target was not queued and hasChanged is false.
func (transaction *transaction) closeCase(decision model.Decision, hasChanged bool) error {
	dequeued := transaction.db.Exec("UPDATE moderation_cases SET queued_at = NULL WHERE target_id = ? AND queued_at IS NOT NULL", decision.TargetID)
	if dequeued.Error != nil || (dequeued.RowsAffected == 0 && !hasChanged) {
		return dequeued.Error
	}
	decisionID, err := transaction.logDecision(decision)
	if err != nil {
		return err
	}
	return transaction.db.Exec("UPDATE reports SET decision_id = ? WHERE target_id = ? AND status = 'open'", decisionID, decision.TargetID).Error
}

// reopenCase reverses a dismissal: its reports are open again.
func (transaction *transaction) reopenCase(dismissal model.Decision) error {
	target, err := lockItem(transaction.db, dismissal.TargetType, dismissal.TargetID)
	if err != nil {
		return err
	}
	if err := transaction.db.Exec("UPDATE reports SET decision_id = NULL WHERE decision_id = ?", dismissal.ID).Error; err != nil {
		return err
	}
	if err := transaction.queueCase(target); err != nil {
		return err
	}
	_, err = transaction.logDecision(newItemDecision(target, api.ModerationActionReopen))
	return err
}

package moderation

import (
	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

// applySuspension suspends or reinstates the owner of target.
//
// An account is suspended while any of its suspensions is current. The subject of a suspension is
// the account, except for a review, where it is the review. What a moderator sees depends on that
// subject alone and never on users.status, which would tie a review to a name or to another review.
func (transaction *transaction) applySuspension(target item, action api.ModerationAction) error {
	if transaction.moderator.HasID(target.OwnerID) {
		return apperror.New(apperror.Invalid, "own_item", "a moderator cannot %s their own account", action)
	}
	if _, err := lockItem(transaction.db, api.ModerationTargetTypeUser, target.OwnerID); err != nil {
		return err
	}
	decision := newItemDecision(target, action)
	decision.Topic = model.SuspensionTopic
	if !itemTables[target.Type].isAnonymous {
		decision.SubjectID = target.OwnerID
	}
	var suspensionCount int64
	err := selectCurrentDecision(transaction.db, decision.SubjectID, decision.Topic).
		Where("action = 'suspend'").Count(&suspensionCount).Error
	if err != nil {
		return err
	}
	hasChanged := (suspensionCount > 0) != (action == api.ModerationActionSuspend)
	if action == api.ModerationActionSuspend {
		err = transaction.closeCase(decision, hasChanged)
	} else if hasChanged {
		// A reinstatement says nothing about the target's open reports.
		_, err = transaction.logDecision(decision)
	}
	if err != nil {
		return err
	}
	return transaction.updateAccountStatus(target.OwnerID)
}

func (transaction *transaction) updateAccountStatus(userID string) error {
	var suspensionCount int64
	err := transaction.db.Model(&model.Decision{}).
		Where("owner_id = ? AND action = 'suspend' AND is_current", userID).Count(&suspensionCount).Error
	if err != nil {
		return err
	}
	status, kind := api.UserStatusActive, api.NotificationKindAccountRestored
	if suspensionCount > 0 {
		status, kind = api.UserStatusSuspended, api.NotificationKindAccountSuspended
	}
	result := transaction.db.Model(&model.User{}).Where("id = ? AND status <> ?", userID, status).Update("status", status)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return transaction.storeNotice(userID, kind, api.ModerationTargetTypeUser, userID)
}

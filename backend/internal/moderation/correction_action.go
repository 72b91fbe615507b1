package moderation

import (
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/catalog"
	"zameel/internal/database"
	"zameel/internal/model"
)

var correctionStatusByAction = map[api.ModerationAction]api.CorrectionStatus{
	api.ModerationActionApprove: api.CorrectionStatusApplied,
	api.ModerationActionReject:  api.CorrectionStatusRejected,
	api.ModerationActionReopen:  api.CorrectionStatusOpen,
}

func (transaction *transaction) applyCorrectionAction(request api.ModerationActionRequest) error {
	status, isSupported := correctionStatusByAction[request.Action]
	if !isSupported {
		return newUnsupportedActionError(request)
	}
	var correction model.Correction
	err := transaction.db.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&correction, "id = ?", request.TargetID).Error
	if err != nil || correction.Status == status {
		return database.MapNotFound(err, "correction")
	}
	switch status {
	case api.CorrectionStatusApplied:
		return transaction.approveCorrection(correction)
	case api.CorrectionStatusRejected:
		err = catalog.RejectCorrection(transaction.db, correction.ID)
	default:
		err = catalog.ReopenCorrection(transaction.db, correction.ID)
	}
	if err != nil {
		return err
	}
	_, err = transaction.logDecision(model.Decision{
		Action: request.Action, TargetType: request.TargetType, TargetID: correction.ID, OwnerID: &correction.AuthorID,
		SubjectID: correction.ID, Topic: model.StatusTopic,
	})
	return err
}

// approveCorrection is logged as a change of the entry, which outlives the student's account.
func (transaction *transaction) approveCorrection(correction model.Correction) error {
	changes, err := catalog.ApplyCorrection(transaction.db, correction.ID)
	if err != nil {
		return err
	}
	if err := selectCurrentDecision(transaction.db, correction.ID, model.StatusTopic).Update("is_current", false).Error; err != nil {
		return err
	}
	return transaction.logEntryChanges(api.ModerationTargetType(correction.TargetType), correction.TargetID, changes)
}

package moderation

import (
	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/catalog"
	"zameel/internal/model"
)

var entryStatusByAction = map[api.ModerationAction]api.EntryStatus{
	api.ModerationActionApprove: api.EntryStatusApproved,
	api.ModerationActionReject:  api.EntryStatusRejected,
	api.ModerationActionReopen:  api.EntryStatusPending,
}

var notificationKindByEntryStatus = map[api.EntryStatus]api.NotificationKind{
	api.EntryStatusApproved: api.NotificationKindEntryApproved,
	api.EntryStatusRejected: api.NotificationKindEntryRejected,
	api.EntryStatusMerged:   api.NotificationKindEntryMerged,
}

func (transaction *transaction) applyEntryAction(request api.ModerationActionRequest) error {
	switch request.Action {
	case api.ModerationActionCorrect:
		return transaction.correctEntry(request)
	case api.ModerationActionMerge:
		return transaction.mergeEntry(request)
	}
	status, isSupported := entryStatusByAction[request.Action]
	if !isSupported {
		return newUnsupportedActionError(request)
	}
	if request.Action == api.ModerationActionApprove && request.Changes != nil {
		if err := transaction.correctEntry(request); err != nil {
			return err
		}
	}
	previousStatus, err := catalog.SetEntryStatus(transaction.db, api.EntryType(request.TargetType), request.TargetID, status)
	if err != nil || previousStatus == status {
		return err
	}
	return transaction.logEntryStatus(request)
}

func (transaction *transaction) correctEntry(request api.ModerationActionRequest) error {
	if request.Changes == nil {
		return apperror.NewInvalid("action correct requires changes")
	}
	changes, err := catalog.CorrectEntry(transaction.db, api.EntryType(request.TargetType), request.TargetID, *request.Changes)
	if err != nil || len(changes) == 0 {
		return err
	}
	return transaction.logEntryChanges(request.TargetType, request.TargetID, changes)
}

func (transaction *transaction) mergeEntry(request api.ModerationActionRequest) error {
	if request.MergeIntoID == nil {
		return apperror.NewInvalid("action merge requires mergeIntoId")
	}
	if err := catalog.MergeEntries(transaction.db, api.EntryType(request.TargetType), request.TargetID, *request.MergeIntoID); err != nil {
		return err
	}
	return transaction.logEntryStatus(request)
}

// logEntryStatus reads the resulting status, because approving a duplicate course merges it.
func (transaction *transaction) logEntryStatus(request api.ModerationActionRequest) error {
	var entry struct {
		Status                      api.EntryStatus
		SuggestedByID, MergedIntoID *string
	}
	if err := transaction.db.Table("entries").Where("id = ?", request.TargetID).Take(&entry).Error; err != nil {
		return err
	}
	decision := model.Decision{
		Action: request.Action, TargetType: request.TargetType, TargetID: request.TargetID,
		SubjectID: request.TargetID, Topic: model.StatusTopic, MergedIntoID: entry.MergedIntoID,
	}
	if entry.Status == api.EntryStatusMerged {
		decision.Action = api.ModerationActionMerge
	}
	if _, err := transaction.logDecision(decision); err != nil {
		return err
	}
	if kind, hasKind := notificationKindByEntryStatus[entry.Status]; hasKind && entry.SuggestedByID != nil {
		return transaction.storeNotice(*entry.SuggestedByID, kind, request.TargetType, request.TargetID)
	}
	return nil
}

func (transaction *transaction) logEntryChanges(entryType api.ModerationTargetType, entryID string, changes []api.FieldChange) error {
	_, err := transaction.logDecision(model.Decision{
		Action: api.ModerationActionCorrect, TargetType: entryType, TargetID: entryID,
		SubjectID: entryID, Topic: model.FieldsTopic, Changes: changes,
	})
	return err
}

package moderation

import (
	"context"
	"database/sql"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

// autoHideReportCount is the number of open reports, each from another account, that hides an item.
const autoHideReportCount = 3

// CreateReport stores a report with the given ID, and hides the item when it reaches autoHideReportCount.
// A retry with the same ID succeeds and changes nothing.
func (service *Service) CreateReport(ctx context.Context, viewer *model.User, id string, request api.ReportRequest) error {
	return service.runTransaction(ctx, nil, func(transaction *transaction) error {
		target, err := lockItem(transaction.db, api.ModerationTargetType(request.TargetType), request.TargetID)
		if err != nil {
			return err
		}
		var retryCount int64
		if err := transaction.db.Table("reports").Where("id = ?", id).Count(&retryCount).Error; err != nil || retryCount > 0 {
			return err
		}
		if err := checkReportable(transaction.db, viewer, target); err != nil {
			return err
		}
		if err := transaction.queueCase(target); err != nil {
			return err
		}
		if err := transaction.storeReport(viewer, id, target, request); err != nil {
			return err
		}
		return transaction.hideAtThreshold(target)
	})
}

func checkReportable(db *gorm.DB, viewer *model.User, target item) error {
	// The owner of an assistant reply is the user who received it.
	if viewer.HasID(target.OwnerID) && target.Type != api.ModerationTargetTypeAssistantTurn {
		return apperror.New(apperror.Invalid, "own_item", "the %s is the viewer's own", target.Type)
	}
	table := itemTables[target.Type]
	var readableCount int64
	err := db.Table(table.name+" AS item").
		Where("id = @id AND ("+table.readCondition+")", sql.Named("id", target.ID), sql.Named("viewer", viewer.ID)).
		Count(&readableCount).Error
	if err == nil && (readableCount == 0 || target.IsHidden) {
		return apperror.NewNotFound(string(target.Type))
	}
	return err
}

// queueCase adds the item to the queue; an item that is already there keeps its position.
func (transaction *transaction) queueCase(target item) error {
	return transaction.db.Exec(`
		INSERT INTO moderation_cases (target_id, target_type, owner_id, queued_at) VALUES (?, ?, ?, ?)
		ON CONFLICT (target_id) DO UPDATE SET queued_at = excluded.queued_at WHERE moderation_cases.queued_at IS NULL`,
		target.ID, target.Type, target.OwnerID, transaction.now).Error
}

func (transaction *transaction) storeReport(reporter *model.User, id string, target item, request api.ReportRequest) error {
	result := transaction.db.Exec(`
		INSERT INTO reports (id, target_id, reporter_id, reason, note, content_hash, created_at)
		VALUES (?, ?, ?, ?, coalesce(?, ''), ?, ?)
		ON CONFLICT (target_id, reporter_id) DO UPDATE
		SET id = excluded.id, reason = excluded.reason, note = excluded.note, content_hash = excluded.content_hash,
			created_at = excluded.created_at, decision_id = NULL
		WHERE reports.content_hash <> excluded.content_hash`,
		id, target.ID, reporter.ID, request.Reason, request.Note, target.ContentHash, transaction.now)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(apperror.Conflict, "already_reported", "the viewer already reported this version of the %s", target.Type)
	}
	return result.Error
}

// hideAtThreshold leaves the reports open, so the item stays in the queue.
func (transaction *transaction) hideAtThreshold(target item) error {
	if !itemTables[target.Type].isAutoHidden {
		return nil
	}
	var openCount int64
	err := transaction.db.Table("reports").Where("target_id = ? AND status = 'open'", target.ID).Count(&openCount).Error
	if err != nil || openCount < autoHideReportCount {
		return err
	}
	if err := transaction.setHidden(target, true); err != nil {
		return err
	}
	_, err = transaction.logDecision(newItemDecision(target, api.ModerationActionHide))
	return err
}

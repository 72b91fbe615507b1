// Package gpa stores and merges GPA records. The app computes the averages.
package gpa

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/model"
	"zameel/internal/platform"
)

// retainedOutcomeCount is the number of operations per account whose replay is recognized.
const retainedOutcomeCount = 10_000

// Service implements the gpa operations.
type Service struct {
	platform.Dependencies
}

// New returns a Service.
func New(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// GetRecord returns the viewer's record, which is empty before the first operation.
func (service *Service) GetRecord(ctx context.Context, viewer *model.User) (api.GpaRecord, error) {
	record, err := loadRecord(service.DB.WithContext(ctx), viewer)
	return record.GpaRecord, err
}

// ApplyOperations applies, in order and in one transaction, the operations that were not processed before.
func (service *Service) ApplyOperations(ctx context.Context, viewer *model.User, operations []api.GpaOperation) (api.GpaBatchResult, error) {
	var result api.GpaBatchResult
	var newOutcomes []model.GpaOperation
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock on the user serializes batches, including the first, which has no record to lock.
		user, err := account.LockUser(tx, viewer.ID)
		if err != nil {
			return err
		}
		record, err := loadRecord(tx, &user)
		if err != nil {
			return err
		}
		outcomes, err := loadOutcomes(tx, user.ID, operations)
		if err != nil {
			return err
		}
		result.Rejections = []api.GpaRejection{}
		for _, operation := range operations {
			outcome, isReplay := outcomes[operation.ID]
			if !isReplay {
				outcome = model.GpaOperation{UserID: user.ID, ID: operation.ID, RejectionCode: record.applyOperation(operation)}
				outcome.Revision = record.revision
				outcomes[operation.ID], newOutcomes = outcome, append(newOutcomes, outcome)
			}
			if outcome.RejectionCode != nil {
				result.Rejections = append(result.Rejections, api.GpaRejection{OperationID: operation.ID, Code: *outcome.RejectionCode})
			}
		}
		record.compactTerms()
		result.Record = record.GpaRecord
		return saveRecord(tx, &user, record, newOutcomes)
	})
	if err == nil && len(newOutcomes) > 0 {
		service.Events.PublishToUsers(ctx, []string{viewer.ID}, "gpa:changed", struct{}{})
	}
	return result, err
}

func loadRecord(db *gorm.DB, user *model.User) (*mergedRecord, error) {
	stored := model.GpaRecord{Terms: []api.GpaTerm{}}
	err := db.Find(&stored, "user_id = ?", user.ID).Error
	return &mergedRecord{
		GpaRecord: api.GpaRecord{Scale: user.GpaScale, Terms: stored.Terms, Starting: stored.Starting, Target: stored.Target},
		revision:  stored.Revision,
	}, err
}

// loadOutcomes returns the stored outcomes of operations, by operation ID.
func loadOutcomes(tx *gorm.DB, userID string, operations []api.GpaOperation) (map[string]model.GpaOperation, error) {
	ids := make([]string, len(operations))
	for index, operation := range operations {
		ids[index] = operation.ID
	}
	var rows []model.GpaOperation
	err := tx.Find(&rows, "user_id = ? AND id IN ?", userID, ids).Error
	outcomes := make(map[string]model.GpaOperation, len(operations))
	for _, row := range rows {
		outcomes[row.ID] = row
	}
	return outcomes, err
}

func saveRecord(tx *gorm.DB, user *model.User, record *mergedRecord, newOutcomes []model.GpaOperation) error {
	if len(newOutcomes) == 0 {
		return nil
	}
	stored := model.GpaRecord{UserID: user.ID, Revision: record.revision, Terms: record.Terms, Starting: record.Starting, Target: record.Target}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error; err != nil {
		return err
	}
	if err := tx.Create(&newOutcomes).Error; err != nil {
		return err
	}
	if record.Scale != user.GpaScale {
		if err := tx.Model(user).Update("gpa_scale", record.Scale).Error; err != nil {
			return err
		}
	}
	return tx.Delete(&model.GpaOperation{}, "user_id = ? AND revision <= ?", user.ID, record.revision-retainedOutcomeCount).Error
}

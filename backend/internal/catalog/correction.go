package catalog

import (
	"context"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/entrytext"
	"zameel/internal/model"
)

const maxOpenCorrections = 20

// CreateCorrection stores an open correction with the given ID, or returns it on a retry.
func (service *Service) CreateCorrection(ctx context.Context, viewer *model.User, id string, request api.CorrectionRequest) (api.Correction, error) {
	db := service.DB.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, viewer.ID); err != nil {
			return err
		}
		var ownIDs []string
		err := tx.Model(&model.Correction{}).Where("author_id = ? AND (status = 'open' OR id = ?)", viewer.ID, id).Pluck("id", &ownIDs).Error
		if err != nil || slices.Contains(ownIDs, id) {
			return err
		}
		if len(ownIDs) >= maxOpenCorrections {
			return apperror.New(apperror.RateLimited, "too_many_suggestions", "an account has at most %d open corrections", maxOpenCorrections)
		}
		if err := validateCorrection(tx, viewer, request); err != nil {
			return err
		}
		correction := model.Correction{
			ID: id, AuthorID: viewer.ID, TargetType: request.TargetType, TargetID: request.TargetID,
			Changes: request.Changes, Status: api.CorrectionStatusOpen,
		}
		model.SetIfPresent(&correction.Note, request.Note)
		return tx.Create(&correction).Error
	})
	if err != nil {
		return api.Correction{}, err
	}
	corrections, err := GetCorrections(db, []string{id})
	return corrections[id], err
}

func validateCorrection(tx *gorm.DB, viewer *model.User, request api.CorrectionRequest) error {
	target, err := lockEntry(tx, request.TargetType, request.TargetID)
	if err != nil {
		return err
	}
	if !viewer.CanSeeEntry(target.Status, target.SuggestedByID) {
		return apperror.NewNotFound(string(request.TargetType))
	}
	updates, err := buildFieldUpdates(request.TargetType, target, request.Changes)
	if err == nil && len(updates) == 0 && getText(request.Note) == "" {
		return apperror.New(apperror.Invalid, "empty_correction", "changes equals the current entry and note is empty")
	}
	return err
}

// GetCorrections returns the corrections with the given IDs, by ID, each compared with its entry's
// current values. It runs at most four statements.
func GetCorrections(db *gorm.DB, ids []string) (map[string]api.Correction, error) {
	var rows []model.Correction
	if err := db.Where("id IN ?", ids).Find(&rows).Error; err != nil {
		return nil, err
	}
	targets, err := findCorrectionTargets(db, rows)
	if err != nil {
		return nil, err
	}
	corrections := make(map[string]api.Correction, len(rows))
	for _, row := range rows {
		target := targets[row.TargetID]
		updates, err := buildFieldUpdates(row.TargetType, target, row.Changes)
		if err != nil {
			return nil, err
		}
		corrections[row.ID] = api.Correction{
			ID: row.ID, TargetType: row.TargetType, TargetID: row.TargetID, TargetName: entrytext.Clean(target.Code + " " + target.Name),
			Changes: toFieldChanges(updates), Note: row.Note, Status: row.Status, CreatedAt: row.CreatedAt,
		}
	}
	return corrections, nil
}

func findCorrectionTargets(db *gorm.DB, corrections []model.Correction) (map[string]entry, error) {
	idsByType := map[api.EntryType][]string{}
	for _, correction := range corrections {
		idsByType[correction.TargetType] = append(idsByType[correction.TargetType], correction.TargetID)
	}
	targets := map[string]entry{}
	for entryType, ids := range idsByType {
		var entries []entry
		if err := selectEntries(db, entryType).Where("id IN ?", ids).Find(&entries).Error; err != nil {
			return nil, err
		}
		for _, target := range entries {
			targets[target.ID] = target
		}
	}
	return targets, nil
}

// ApplyCorrection applies an open or rejected correction to its entry and returns the fields that differed.
func ApplyCorrection(tx *gorm.DB, id string) ([]api.FieldChange, error) {
	correction, err := setCorrectionStatus(tx, id, api.CorrectionStatusApplied)
	if err != nil {
		return nil, err
	}
	return CorrectEntry(tx, correction.TargetType, correction.TargetID, correction.Changes)
}

// RejectCorrection closes a correction without changing its entry.
func RejectCorrection(tx *gorm.DB, id string) error {
	_, err := setCorrectionStatus(tx, id, api.CorrectionStatusRejected)
	return err
}

// ReopenCorrection reverses RejectCorrection.
func ReopenCorrection(tx *gorm.DB, id string) error {
	_, err := setCorrectionStatus(tx, id, api.CorrectionStatusOpen)
	return err
}

func setCorrectionStatus(tx *gorm.DB, id string, status api.CorrectionStatus) (model.Correction, error) {
	var correction model.Correction
	if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&correction, "id = ?", id).Error; err != nil {
		return correction, database.MapNotFound(err, "correction")
	}
	if correction.Status == api.CorrectionStatusApplied {
		return correction, apperror.New(apperror.Conflict, "correction_applied", "correction %s is already applied", id)
	}
	return correction, tx.Model(&correction).Update("status", status).Error
}

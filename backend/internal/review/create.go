package review

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/model"
)

// ExistsError reports that the author has already reviewed the target.
type ExistsError struct {
	Review api.Review
}

func (*ExistsError) Error() string {
	return "the author has already reviewed this target; edit that review instead"
}

// Create stores a review. A retry with the same requestID returns the stored review; any other
// second review of the target fails with an *ExistsError.
func (service *Service) Create(ctx context.Context, author *model.User, requestID string, creation api.ReviewCreation) (api.Review, error) {
	review := model.Review{
		ID: uuid.NewString(), RequestID: &requestID, AuthorID: author.ID, Status: api.ReviewStatusVisible,
		TargetType: creation.TargetType, TargetID: creation.TargetID, Scores: creation.Scores, Text: creation.Text,
		CourseID: creation.CourseID, Term: creation.Term, WouldTakeAgain: creation.WouldTakeAgain, Grade: creation.Grade,
	}
	if creation.Tags != nil {
		review.Tags = convertStrings[string](*creation.Tags)
	}
	if err := validateFields(review, service.Now()); err != nil {
		return api.Review{}, err
	}
	var stored model.Review
	var response api.Review
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := resolveReferences(tx, author, &review); err != nil {
			return err
		}
		if stored, err = insertIfAbsent(tx, review); err != nil {
			return err
		}
		response, err = loadOwnReview(tx, author, stored.ID)
		return err
	})
	if err == nil && (stored.RequestID == nil || *stored.RequestID != requestID) {
		err = &ExistsError{Review: response}
	}
	return response, err
}

// insertIfAbsent returns the ID and the request ID of the author's review of the target, new or not.
// It locks the row, so that a concurrent deletion waits for the transaction.
func insertIfAbsent(tx *gorm.DB, review model.Review) (stored model.Review, err error) {
	findStored := func() *gorm.DB {
		return tx.Select("id", "request_id").Clauses(clause.Locking{Strength: "KEY SHARE"}).
			Where("author_id = ? AND target_id = ?", review.AuthorID, review.TargetID).Find(&stored)
	}
	// This lookup precedes that of deleted_reviews, so that a concurrent deletion cannot escape both.
	if result := findStored(); result.Error != nil || result.RowsAffected > 0 {
		return stored, result.Error
	}
	if err := inheritDeletedReview(tx, &review); err != nil {
		return stored, err
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&review).Error; err != nil {
		return stored, err
	}
	if result := findStored(); result.Error != nil || result.RowsAffected > 0 {
		return stored, result.Error
	}
	// The insert conflicted with a concurrent review, which has since been deleted.
	return insertIfAbsent(tx, review)
}

// resolveReferences points the review at the surviving target and course, and sets its verified badge.
func resolveReferences(tx *gorm.DB, author *model.User, review *model.Review) error {
	target, err := LockTarget(tx, author, review.TargetType, review.TargetID)
	if err != nil {
		return err
	}
	review.TargetID = target.ID
	if review.CourseID != nil {
		if review.CourseID, err = lockCourse(tx, author, *review.CourseID, target.UniversityID); err != nil {
			return err
		}
	}
	review.IsVerified, err = isVerifiedAt(tx, author, target.UniversityID)
	return err
}

// inheritDeletedReview gives the review the ID and status of the hidden or reported one that it
// rewrites. After a merge there can be two; a hidden one takes precedence.
func inheritDeletedReview(tx *gorm.DB, review *model.Review) error {
	var predecessors []model.DeletedReview
	err := tx.Raw(`
		DELETE FROM deleted_reviews
		WHERE author_id = ? AND ? = (SELECT coalesce(merged_into_id, id) FROM entries WHERE entries.id = target_id)
		RETURNING *`, review.AuthorID, review.TargetID).Scan(&predecessors).Error
	for _, predecessor := range predecessors {
		if review.Status != api.ReviewStatusHidden {
			review.ID, review.Status = predecessor.ID, predecessor.Status
		}
	}
	return err
}

package review

import (
	"context"
	"encoding/json"
	"maps"
	"reflect"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/database"
	"zameel/internal/model"
)

// Update edits the author's review. It never changes the status, and it changes updated_at only
// with the content.
func (service *Service) Update(ctx context.Context, author *model.User, id string, update api.ReviewUpdate) (response api.Review, err error) {
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A merge locks its courses before their reviews, so this transaction does too.
		if update.CourseID, err = lockChangedCourse(tx, author, id, update.CourseID); err != nil {
			return err
		}
		stored, err := lockOwnReview(tx, author, id)
		if err != nil {
			return err
		}
		edited, err := applyUpdate(stored, update)
		if err != nil {
			return err
		}
		if err := validateFields(edited, service.Now()); err != nil {
			return err
		}
		if !reflect.DeepEqual(edited, stored) {
			err := tx.Select("scores", "text", "course_id", "term", "would_take_again", "grade", "tags", "updated_at").Updates(&edited).Error
			if err != nil {
				return err
			}
		}
		response, err = loadOwnReview(tx, author, id)
		return err
	})
	return response, err
}

// lockChangedCourse resolves courseID. It returns nil when the review keeps its course, which stays
// valid even if a moderator has since rejected it.
func lockChangedCourse(tx *gorm.DB, author *model.User, reviewID string, courseID *string) (*string, error) {
	if courseID == nil {
		return nil, nil
	}
	var current struct{ CourseID, UniversityID string }
	err := tx.Raw(`
		SELECT course_id, (SELECT university_id FROM entries WHERE entries.id = target_id)
		FROM reviews WHERE id = ? AND author_id = ?`, reviewID, author.ID).Take(&current).Error
	if err != nil || current.CourseID == *courseID {
		return nil, database.MapNotFound(err, "review")
	}
	return lockCourse(tx, author, *courseID, current.UniversityID)
}

// lockOwnReview answers NotFound for another student's review, as for a missing one.
func lockOwnReview(tx *gorm.DB, author *model.User, id string) (model.Review, error) {
	var review model.Review
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&review, "id = ? AND author_id = ?", id, author.ID).Error
	return review, database.MapNotFound(err, "review")
}

func applyUpdate(review model.Review, update api.ReviewUpdate) (model.Review, error) {
	model.SetIfPresent(&review.Text, update.Text)
	if update.Scores != nil {
		review.Scores = maps.Clone(review.Scores)
		maps.Copy(review.Scores, *update.Scores)
	}
	if update.CourseID != nil {
		review.CourseID = update.CourseID
	}
	if update.Term != nil {
		review.Term = update.Term
	}
	if update.WouldTakeAgain != nil {
		review.WouldTakeAgain = update.WouldTakeAgain
	}
	if update.Tags != nil {
		review.Tags = convertStrings[string](*update.Tags)
	}
	if update.Grade == nil {
		return review, nil
	}
	var grade *string
	err := json.Unmarshal(update.Grade, &grade)
	review.Grade = grade
	return review, err
}

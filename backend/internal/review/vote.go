package review

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
)

// SetHelpful adds or removes the voter's helpful vote. Repeating a call changes nothing.
func (service *Service) SetHelpful(ctx context.Context, voter *model.User, reviewID string, isHelpful bool) (api.HelpfulVote, error) {
	response := api.HelpfulVote{IsHelpful: isHelpful}
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Deleting a review locks it before its votes, so a vote takes the locks in that order too.
		var review model.Review
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Select("author_id", "helpful_count").
			Take(&review, "id = ? AND status = 'visible'", reviewID).Error
		if err != nil {
			return database.MapNotFound(err, "review")
		}
		if voter.HasID(review.AuthorID) {
			return apperror.NewForbidden("an author cannot vote on their own review")
		}
		vote := model.HelpfulVote{UserID: voter.ID, ReviewID: reviewID}
		if isHelpful {
			result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&vote)
			response.HelpfulCount = review.HelpfulCount + int(result.RowsAffected)
			return result.Error
		}
		result := tx.Delete(&vote)
		response.HelpfulCount = review.HelpfulCount - int(result.RowsAffected)
		return result.Error
	})
	return response, err
}

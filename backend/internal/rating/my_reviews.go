package rating

import (
	"context"

	"zameel/api"
	"zameel/internal/model"
)

// ListMyReviews returns a page of the author's reviews, each with the entry that it rates.
func (service *Service) ListMyReviews(ctx context.Context, author *model.User, token *string) (api.MyReviewPage, error) {
	reviews, err := service.reviews.ListOwn(ctx, author, token)
	if err != nil {
		return api.MyReviewPage{}, err
	}
	reviewByTargetID := map[string]api.Review{}
	var targetIDs []string
	for _, review := range reviews.Items {
		reviewByTargetID[review.TargetID] = review
		targetIDs = append(targetIDs, review.TargetID)
	}
	targets, err := LoadSummaries(ctx, service.DB, targetIDs)
	page := api.MyReviewPage{Items: make([]api.MyReview, len(targets)), NextPage: reviews.NextPage}
	for index, target := range targets {
		page.Items[index] = api.MyReview{Review: reviewByTargetID[target.ID], Target: target}
	}
	return page, err
}

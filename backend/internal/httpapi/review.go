package httpapi

import (
	"context"
	"errors"

	"zameel/internal/review"
)

func (server *Server) ListReviews(ctx context.Context, request ListReviewsRequestObject) (ListReviewsResponseObject, error) {
	page, err := server.reviews.List(ctx, getViewer(ctx), request.Params)
	return ListReviews200JSONResponse(page), err
}

func (server *Server) CreateReview(ctx context.Context, request CreateReviewRequestObject) (CreateReviewResponseObject, error) {
	created, err := server.reviews.Create(ctx, getViewer(ctx), server.newRowID(ctx, request.Params.IdempotencyKey), *request.Body)
	if conflict, ok := errors.AsType[*review.ExistsError](err); ok {
		return CreateReview409JSONResponse{Code: "review_exists", Message: conflict.Error(), Review: conflict.Review}, nil
	}
	return CreateReview201JSONResponse(created), err
}

func (server *Server) UpdateReview(ctx context.Context, request UpdateReviewRequestObject) (UpdateReviewResponseObject, error) {
	updated, err := server.reviews.Update(ctx, getViewer(ctx), request.ID, *request.Body)
	return UpdateReview200JSONResponse(updated), err
}

func (server *Server) DeleteReview(ctx context.Context, request DeleteReviewRequestObject) (DeleteReviewResponseObject, error) {
	deleted, err := server.reviews.Delete(ctx, getViewer(ctx), request.ID)
	return DeleteReview200JSONResponse(deleted), err
}

func (server *Server) AddHelpfulVote(ctx context.Context, request AddHelpfulVoteRequestObject) (AddHelpfulVoteResponseObject, error) {
	vote, err := server.reviews.SetHelpful(ctx, getViewer(ctx), request.ID, true)
	return AddHelpfulVote200JSONResponse(vote), err
}

func (server *Server) RemoveHelpfulVote(ctx context.Context, request RemoveHelpfulVoteRequestObject) (RemoveHelpfulVoteResponseObject, error) {
	vote, err := server.reviews.SetHelpful(ctx, getViewer(ctx), request.ID, false)
	return RemoveHelpfulVote200JSONResponse(vote), err
}

func (server *Server) ListMyReviews(ctx context.Context, request ListMyReviewsRequestObject) (ListMyReviewsResponseObject, error) {
	page, err := server.ratings.ListMyReviews(ctx, getViewer(ctx), request.Params.Page)
	return ListMyReviews200JSONResponse(page), err
}

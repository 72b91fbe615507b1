package review

import (
	"cmp"
	"context"
	"time"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/database"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

// sortKey is the first key of a descending list order. Ties go to the newer review.
type sortKey struct {
	// expression is empty when the order has no key before created_at.
	expression string
	getValue   func(row reviewRow) int
}

var sortKeys = map[api.ReviewSort]sortKey{
	api.ReviewSortNewest:  {"", func(reviewRow) int { return 0 }},
	api.ReviewSortHelpful: {"helpful_count", func(row reviewRow) int { return row.response.HelpfulCount }},
	api.ReviewSortHighest: {"score_thirds", func(row reviewRow) int { return row.scoreThirds }},
	api.ReviewSortLowest:  {"-score_thirds", func(row reviewRow) int { return -row.scoreThirds }},
}

type cursor struct {
	SortValue int
	CreatedAt time.Time
	ID        string
}

// List returns a page of the visible reviews of one entry.
func (service *Service) List(ctx context.Context, viewer *model.User, params api.ListReviewsParams) (api.ReviewPage, error) {
	db := service.DB.WithContext(ctx)
	// A moderator can open a pending entry but not its review, which only the suggester can have written.
	query := selectRows(db, viewer).Where(`reviews.status = 'visible'
		AND target_id = (SELECT id FROM (?) target WHERE target.status = 'approved' OR suggested_by_id = ?)`,
		SelectVisibleTarget(viewer, params.TargetType, params.TargetID), viewer.NullableID())
	if params.CourseID != nil {
		query = query.Where("course_id = ? AND courses.status = 'approved'", *params.CourseID)
	}
	if params.IsVerified != nil && *params.IsVerified {
		query = query.Where("is_verified")
	}
	page, err := service.loadPage(query, *cmp.Or(params.Sort, new(api.ReviewSortNewest)), params.Page)
	if err == nil && len(page.Items) == 0 {
		err = RequireVisibleTarget(db, viewer, params.TargetType, params.TargetID)
	}
	return page, err
}

// ListOwn returns a page of the author's reviews, newest first, hidden ones included.
func (service *Service) ListOwn(ctx context.Context, author *model.User, token *string) (api.ReviewPage, error) {
	query := selectRows(service.DB.WithContext(ctx), author).Where("author_id = ?", author.ID)
	return service.loadPage(query, api.ReviewSortNewest, token)
}

// FindOwn returns the author's review of an entry, or nil.
func (service *Service) FindOwn(ctx context.Context, author *model.User, targetID string) (*api.Review, error) {
	return findOwnReview(service.DB.WithContext(ctx), author, "target_id = ?", targetID)
}

func (service *Service) loadPage(query *gorm.DB, sort api.ReviewSort, token *string) (api.ReviewPage, error) {
	after, err := pagetoken.Decode[cursor](service.PageTokens, token)
	if err != nil {
		return api.ReviewPage{}, err
	}
	key := sortKeys[sort]
	rows, err := database.ReadRows(key.orderAfter(query, after).Limit(pagetoken.PageSize+1), scanReview)
	if err != nil {
		return api.ReviewPage{}, err
	}
	rows, nextPage, err := pagetoken.Paginate(service.PageTokens, rows, func(row reviewRow) cursor {
		return cursor{SortValue: key.getValue(row), CreatedAt: row.createdAt, ID: row.response.ID}
	})
	page := api.ReviewPage{Items: make([]api.Review, len(rows)), NextPage: nextPage}
	for index, row := range rows {
		page.Items[index] = row.response
	}
	return page, err
}

// orderAfter sorts query and, unless after is nil, starts it after that position.
func (key sortKey) orderAfter(query *gorm.DB, after *cursor) *gorm.DB {
	if key.expression != "" {
		query = query.Order(key.expression + " DESC")
	}
	query = query.Order("reviews.created_at DESC, reviews.id DESC")
	switch {
	case after == nil:
		return query
	case key.expression == "":
		return query.Where("(reviews.created_at, reviews.id) < (?, ?)", after.CreatedAt, after.ID)
	default:
		return query.Where("("+key.expression+", reviews.created_at, reviews.id) < (?, ?, ?)", after.SortValue, after.CreatedAt, after.ID)
	}
}

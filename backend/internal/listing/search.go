package listing

import (
	"context"
	"time"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
	"zameel/internal/validation"
)

// soldRetention is how long a sold listing stays in search.
const soldRetention = 7 * 24 * time.Hour

// Search returns one page of the public listings that match every given filter, newest first.
func (service *Service) Search(ctx context.Context, viewer *model.User, filters api.ListListingsParams) (api.ListingPage, error) {
	query := account.ExcludeBlockedUsers(service.DB.Table("listings"), viewer, "seller_id").
		Where("NOT is_hidden").
		Where("sold_at IS NULL OR sold_at > ?", service.Now().Add(-soldRetention))
	textCondition := "search_terms @@ ?::tsquery"
	if filters.UniversityID != nil {
		query = query.Where("university_id = ?", *filters.UniversityID)
		// IS TRUE rules out the text index, which lists the matches of all universities before it filters.
		textCondition = "(" + textCondition + ") IS TRUE"
	}
	if filters.Q != nil && validation.Trim(*filters.Q) != "" {
		query = query.Where(textCondition, buildSearchQuery(*filters.Q))
	}
	if filters.Condition != nil {
		query = query.Where("condition IN ?", *filters.Condition)
	}
	query, err := filterByPrice(query, filters)
	if err == nil && filters.CourseID != nil {
		query, err = service.filterByCourse(ctx, query, *filters.CourseID)
	}
	if err != nil {
		return api.ListingPage{}, err
	}
	return service.queryPage(ctx, query, filters.Page)
}

// filterByCourse also matches the codes of the courses that were merged into courseID. It reads the
// codes first, because with a subquery PostgreSQL would sort all of the course's listings for each page.
func (service *Service) filterByCourse(ctx context.Context, query *gorm.DB, courseID string) (*gorm.DB, error) {
	var course struct {
		UniversityID string
		CodeKeys     model.StringArray
	}
	err := service.DB.WithContext(ctx).Raw(`
		SELECT university_id, array_agg(DISTINCT code_key) AS code_keys FROM courses
		WHERE ? IN (id, merged_into_id) GROUP BY university_id`, courseID).Take(&course).Error
	return query.Where("status <> 'sold' AND university_id = ? AND course_code_key <> '' AND course_code_key IN ?",
		course.UniversityID, []string(course.CodeKeys)), database.MapNotFound(err, "course")
}

func filterByPrice(query *gorm.DB, filters api.ListListingsParams) (*gorm.DB, error) {
	if filters.Currency == nil {
		if filters.MinPrice != nil || filters.MaxPrice != nil {
			return nil, apperror.NewInvalid("currency is required with minPrice or maxPrice")
		}
		return query, nil
	}
	unit, err := findCurrency(*filters.Currency)
	if err != nil {
		return nil, err
	}
	query = query.Where("currency = ?", unit.Code)
	if filters.MinPrice != nil {
		query = query.Where("price >= ?", decimal.NewFromFloat(*filters.MinPrice))
	}
	if filters.MaxPrice != nil {
		query = query.Where("price <= ?", decimal.NewFromFloat(*filters.MaxPrice))
	}
	return query, nil
}

package listing

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/apperror"
	"zameel/internal/database"
	"zameel/internal/model"
	"zameel/internal/pagetoken"
)

// selectListings takes the page of listings as a subquery, so that the joins run for its rows only.
const selectListings = `
	SELECT listings.id, listings.university_id, title, nullif(author, ''), nullif(isbn, ''), nullif(course_code, ''),
		(SELECT coalesce(merged_into_id, courses.id) FROM courses
			WHERE courses.university_id = listings.university_id AND code_key = course_code_key
				AND courses.status IN ('approved', 'merged')
			ORDER BY courses.status LIMIT 1),
		condition, price::float8, currency, photo_urls, description,
		CASE WHEN is_hidden THEN 'hidden' ELSE listings.status END, listings.created_at,
		users.id, display_name, rating::float8, coalesce(rating_count, 0), coalesce(sale_count, 0)
	FROM (?) AS listings
	JOIN users ON users.id = listings.seller_id
	LEFT JOIN seller_stats USING (seller_id)
	ORDER BY listings.created_at DESC, listings.id DESC`

var listingOrder = pagetoken.NewestFirst[api.Listing]{
	TimeColumn: "created_at", IDColumn: "id",
	GetKey: func(listing api.Listing) (time.Time, string) { return listing.CreatedAt, listing.ID },
}

// Get returns a listing that the viewer may see.
func (service *Service) Get(ctx context.Context, viewer *model.User, id string) (api.Listing, error) {
	query := service.DB.Table("listings").Where("id = ?", id)
	if !viewer.IsModerator() {
		query = account.ExcludeBlockedUsers(query, viewer, "seller_id").Where("NOT is_hidden OR seller_id = ?", viewer.NullableID())
	}
	listings, err := service.queryListings(ctx, query)
	if err != nil {
		return api.Listing{}, err
	}
	if len(listings) == 0 {
		return api.Listing{}, apperror.NewNotFound("listing")
	}
	return listings[0], nil
}

// ListOwn returns the viewer's listings, the hidden and long-sold ones included.
func (service *Service) ListOwn(ctx context.Context, viewer *model.User, page *string) (api.ListingPage, error) {
	return service.queryPage(ctx, service.DB.Table("listings").Where("seller_id = ?", viewer.ID), page)
}

func (service *Service) queryPage(ctx context.Context, query *gorm.DB, page *string) (api.ListingPage, error) {
	items, nextPage, err := listingOrder.LoadPage(service.PageTokens, page, query, func(query *gorm.DB) ([]api.Listing, error) {
		return service.queryListings(ctx, query)
	})
	return api.ListingPage{Items: items, NextPage: nextPage}, err
}

func (service *Service) queryListings(ctx context.Context, query *gorm.DB) ([]api.Listing, error) {
	return database.ReadRows(service.DB.WithContext(ctx).Raw(selectListings, query), scanListing)
}

func scanListing(rows *sql.Rows, listing *api.Listing) error {
	seller := &listing.Seller
	err := rows.Scan(&listing.ID, &listing.UniversityID, &listing.Title, &listing.Author, &listing.Isbn, &listing.CourseCode,
		&listing.CourseID, (*string)(&listing.Condition), &listing.Price, &listing.Currency, (*model.StringArray)(&listing.PhotoUrls),
		&listing.Description, (*string)(&listing.Status), &listing.CreatedAt,
		&seller.ID, &seller.DisplayName, &seller.Rating, &seller.RatingCount, &seller.SaleCount)
	listing.SellerID = seller.ID
	return err
}

package listing_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

func TestSearchMatchesInputAsPeopleTypeIt(t *testing.T) {
	market := newMarket(t)
	market.seller.CreateListing(JSON{"title": "University Physics", "author": "Hélène Némeh", "courseCode": "PHYS 102", "isbn": "9780306406157"})
	market.seller.CreateListing(JSON{"title": "مقدمة في الإحصاء", "courseCode": "STAT١٠١", "isbn": "0-8044-2957-X"})
	physics, statistics := []string{"University Physics"}, []string{"مقدمة في الإحصاء"}

	for query, expected := range map[string][]string{
		"PHYSICS univ":       physics,
		"helene nemeh":       physics,
		"phys102":            physics,
		"978-0-306-40615-7":  physics,
		"0306406152":         physics,
		"٩٧٨٠٣٠٦٤٠٦١٥٧":      physics,
		"978-0-306":          physics,
		"9780804429573":      statistics,
		"080442957x":         statistics,
		"stat 101":           statistics,
		"مقدمه الاحصاء":      statistics,
		"احصاء":              statistics,
		"المقدمة":            statistics,
		"physics chemistry":  nil,
		"9780306406158":      nil,
		`%_' | !(a & b):* \`: nil,
		"%":                  nil,
	} {
		assert.Equal(t, expected, listTitles(market.NewGuest(), "/listings?q="+url.QueryEscape(query)), query)
	}
}

func TestTitleOfExpandingLigaturesIsSearchable(t *testing.T) {
	market := newMarket(t)
	title := strings.Repeat("ﷲ", 200)
	market.seller.CreateListing(JSON{"title": title})

	assert.Equal(t, []string{title}, listTitles(market.buyer, "/listings?q="+url.QueryEscape(title)))
}

func TestSearchFollowsAnEdit(t *testing.T) {
	market := newMarket(t)
	listing := market.seller.CreateListing(JSON{"title": "Calculus"})

	market.seller.Put("/listings/"+listing.ID, testserver.NewListingInput(JSON{"title": "Geology"})).RequireSuccess()

	assert.Empty(t, listTitles(market.buyer, "/listings?q=calculus"))
	assert.Equal(t, []string{"Geology"}, listTitles(market.buyer, "/listings?q=geology"))
}

func TestFiltersSelectByUniversityConditionAndPrice(t *testing.T) {
	market := newMarket(t)
	market.seller.CreateListing(JSON{"title": "free", "condition": "fair", "price": 0})
	market.seller.CreateListing(JSON{"title": "riyals", "condition": "new", "price": 35.5})
	market.NewStudent(market.CreateUniversity()).CreateListing(JSON{"title": "dinars", "price": 35.5, "currency": "KWD"})

	for query, expected := range map[string][]string{
		"q=":                                   {"free", "riyals", "dinars"},
		"universityId=" + market.university.ID: {"free", "riyals"},
		"condition=new&condition=good":         {"riyals", "dinars"},
		"currency=SAR&minPrice=35.5&maxPrice=35.5": {"riyals"},
		"currency=SAR&maxPrice=0":                  {"free"},
	} {
		assert.ElementsMatch(t, expected, listTitles(market.buyer, "/listings?"+query), query)
	}
}

func TestInvalidPriceRangeIsRejected(t *testing.T) {
	guest := testserver.New(t).NewGuest()

	for _, query := range []string{"maxPrice=50", "currency=SAR&minPrice=NaN", "currency=SAR&maxPrice=Inf"} {
		guest.Get("/listings?"+query).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestCourseListsItsUnsoldBooksUnderEveryMergedCode(t *testing.T) {
	market := newMarket(t)
	course := market.CreateCourse(market.university, "MATH 244")
	market.CreateCourse(market.university, "MTH 244", func(merged *model.Course) {
		merged.Status, merged.MergedIntoID = api.EntryStatusMerged, &course.ID
	})
	market.seller.CreateListing(JSON{"title": "current code", "courseCode": "math-244"})
	market.seller.CreateListing(JSON{"title": "merged code", "courseCode": "MTH244"})
	market.seller.CreateListing(JSON{"title": "other code", "courseCode": "MATH 2440"})
	market.NewStudent(market.CreateUniversity()).CreateListing(JSON{"title": "other university", "courseCode": "MATH 244"})
	market.setStatus(market.seller.CreateListing(JSON{"title": "sold", "courseCode": "MATH 244"}), JSON{"status": "sold"}).RequireSuccess()

	assert.ElementsMatch(t, []string{"current code", "merged code"}, listTitles(market.NewGuest(), "/listings?courseId="+course.ID))
}

func TestSoldListingLeavesSearchSevenDaysAfterTheSale(t *testing.T) {
	market := newMarket(t)
	listing := market.seller.CreateListing()
	market.Clock.Advance(10 * 24 * time.Hour)
	market.setStatus(listing, JSON{"status": "sold"}).RequireSuccess()

	market.Clock.Advance(7*24*time.Hour - time.Second)
	assert.Len(t, listTitles(market.buyer, "/listings"), 1)
	market.Clock.Advance(time.Second)
	assert.Empty(t, listTitles(market.buyer, "/listings"))
	assert.Len(t, listTitles(market.seller, "/me/listings"), 1)
}

func TestHiddenListingIsVisibleOnlyToItsSellerAndModerators(t *testing.T) {
	market := newMarket(t)
	listing := market.seller.CreateListing()

	market.hideListing(t, listing)

	assert.Empty(t, listTitles(market.buyer, "/listings"))
	market.buyer.Get("/listings/"+listing.ID).RequireError(http.StatusNotFound, "not_found")
	market.NewGuest().Get("/listings/"+listing.ID).RequireError(http.StatusNotFound, "not_found")
	assert.Len(t, listTitles(market.seller, "/me/listings"), 1)
	assert.Equal(t, api.ListingStatusHidden, getListing(market.NewModerator(market.university), listing.ID).Status)
}

func TestBlockHidesTheSellersListingsFromTheBlockerOnly(t *testing.T) {
	market := newMarket(t)
	listing := market.seller.CreateListing()

	require.NoError(t, market.DB.Create(&model.Block{BlockerID: market.buyer.User.ID, BlockedID: market.seller.User.ID}).Error)

	assert.Empty(t, listTitles(market.buyer, "/listings"))
	market.buyer.Get("/listings/"+listing.ID).RequireError(http.StatusNotFound, "not_found")
	assert.Len(t, listTitles(market.NewStudent(market.university), "/listings"), 1)
}

func TestPagesHaveEachListingOnceDespiteTiesAndNewListings(t *testing.T) {
	market := newMarket(t)
	var expectedIDs, actualIDs []string
	for range 25 {
		expectedIDs = append(expectedIDs, market.seller.CreateListing().ID)
	}

	firstPage := testserver.Decode[api.ListingPage](market.buyer.Get("/listings"))
	market.Clock.Advance(time.Second)
	market.seller.CreateListing()
	secondPage := testserver.Decode[api.ListingPage](market.buyer.Get("/listings?page=" + *firstPage.NextPage))

	for _, listing := range append(firstPage.Items, secondPage.Items...) {
		actualIDs = append(actualIDs, listing.ID)
	}
	assert.ElementsMatch(t, expectedIDs, actualIDs)
	assert.Nil(t, secondPage.NextPage)
}

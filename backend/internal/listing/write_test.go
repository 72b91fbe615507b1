package listing_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"zameel/api"
	"zameel/test/testserver"
)

func TestListingIsStoredWithEveryField(t *testing.T) {
	market := newMarket(t)
	course := market.CreateCourse(market.university, "MATH 244")
	photoURL := market.seller.UploadImage()

	created := market.seller.CreateListing(JSON{
		"author": "Gilbert Strang", "isbn": "٩٧٨-0-306-40615-7", "courseCode": "math244",
		"price": 0, "currency": "sar", "photoUrls": []string{photoURL}, "description": "No notes inside.",
	})

	listing := getListing(market.NewGuest(), created.ID)
	assert.Equal(t, api.Listing{
		ID: created.ID, SellerID: market.seller.User.ID, UniversityID: market.university.ID,
		Seller: api.Seller{ID: market.seller.User.ID, DisplayName: market.seller.User.DisplayName},
		Title:  "Linear Algebra", Author: new("Gilbert Strang"), Isbn: new("9780306406157"),
		CourseCode: new("math244"), CourseID: &course.ID, Condition: api.ListingConditionGood, Price: 0, Currency: "SAR",
		PhotoUrls: []string{photoURL}, Description: "No notes inside.", Status: api.ListingStatusActive, CreatedAt: created.CreatedAt,
	}, listing)
}

func TestInvalidInputIsRejectedWithItsCause(t *testing.T) {
	market := newMarket(t)

	for _, testCase := range []struct {
		fields       JSON
		expectedCode string
	}{
		{JSON{"isbn": "9780306406158"}, "invalid_isbn"},
		{JSON{"isbn": "9780306406159"}, "invalid_isbn"},
		{JSON{"price": 2.125, "currency": "SAR"}, "invalid_price"},
		{JSON{"price": 2.1255, "currency": "KWD"}, "invalid_price"},
		{JSON{"price": 10000.01}, "invalid_input"},
		{JSON{"price": -1}, "invalid_input"},
		{JSON{"currency": "ABC"}, "invalid_currency"},
		{JSON{"title": "  "}, "invalid_input"},
		{JSON{"photoUrls": []string{market.buyer.UploadImage()}}, "invalid_upload"},
	} {
		response := market.seller.Post("/listings", testserver.NewListingInput(testCase.fields))

		response.RequireError(http.StatusBadRequest, testCase.expectedCode)
	}
	assert.Empty(t, listTitles(market.seller, "/me/listings"))
}

func TestPriceIsReturnedExactly(t *testing.T) {
	market := newMarket(t)

	for currency, price := range map[string]string{"KWD": "2.125", "JOD": "9999.999", "SAR": "35.5", "AED": "0.07", "EGP": "10000"} {
		body := `{"title":"Physics","condition":"new","price":` + price + `,"currency":"` + currency + `"}`

		response := market.seller.SendBytes(http.MethodPost, "/listings", "application/json", []byte(body))

		assert.Contains(t, string(response.Body), `"price":`+price+`,`)
	}
}

func TestCurrenciesHaveTheirDecimalsAndCountries(t *testing.T) {
	currencies := testserver.Decode[api.CurrencyList](testserver.New(t).NewGuest().Get("/currencies")).Items

	for _, expected := range []api.Currency{
		{Code: "SAR", DecimalCount: 2, CountryCodes: []string{"SA"}},
		{Code: "KWD", DecimalCount: 3, CountryCodes: []string{"KW"}},
		{Code: "BHD", DecimalCount: 3, CountryCodes: []string{"BH"}},
		{Code: "OMR", DecimalCount: 3, CountryCodes: []string{"OM"}},
		{Code: "JOD", DecimalCount: 3, CountryCodes: []string{"JO"}},
		{Code: "MRU", DecimalCount: 2, CountryCodes: []string{"MR"}},
	} {
		assert.True(t, slices.ContainsFunc(currencies, func(currency api.Currency) bool {
			return assert.ObjectsAreEqual(expected, currency)
		}), expected.Code)
	}
}

func TestRetryWithTheSameIdempotencyKeyCreatesOneListing(t *testing.T) {
	market := newMarket(t)
	seller := market.seller.WithHeader("Idempotency-Key", "first-attempt")
	fields := JSON{"photoUrls": []string{market.seller.UploadImage()}}

	first, second := seller.CreateListing(fields), seller.CreateListing(fields)

	assert.Equal(t, first, second)
	assert.Len(t, listTitles(seller, "/me/listings"), 1)
}

func TestEditStoresAZeroPriceAndClearsAbsentFields(t *testing.T) {
	market := newMarket(t)
	listing := market.seller.CreateListing(JSON{"isbn": "0306406152", "photoUrls": []string{market.seller.UploadImage()}})

	updated := testserver.Decode[api.Listing](market.seller.Put("/listings/"+listing.ID, testserver.NewListingInput(JSON{"price": 0})))

	assert.Zero(t, updated.Price)
	assert.Nil(t, updated.Isbn)
	assert.Equal(t, []string{}, updated.PhotoUrls)
	assert.Empty(t, market.ListUploadFiles())
}

func TestOnlyTheSellerChangesAListing(t *testing.T) {
	market := newMarket(t)
	path := "/listings/" + market.seller.CreateListing().ID

	market.buyer.Put(path, testserver.NewListingInput()).RequireError(http.StatusForbidden, "forbidden")
	market.buyer.Put(path+"/status", JSON{"status": "sold"}).RequireError(http.StatusForbidden, "forbidden")
	market.buyer.Delete(path).RequireError(http.StatusForbidden, "forbidden")
}

func TestDeleteRemovesTheListingAndItsPhotos(t *testing.T) {
	market := newMarket(t)
	listing := market.seller.CreateListing(JSON{"photoUrls": []string{market.seller.UploadImage()}})

	market.seller.Delete("/listings/" + listing.ID).RequireSuccess()

	market.seller.Get("/listings/"+listing.ID).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, market.ListUploadFiles())
}

func TestSellerCannotUnhideAListing(t *testing.T) {
	market := newMarket(t)
	listing := market.seller.CreateListing()
	market.hideListing(t, listing)

	market.seller.Put("/listings/"+listing.ID, testserver.NewListingInput(JSON{"title": "Edited"})).RequireSuccess()
	market.setStatus(listing, JSON{"status": "active"}).RequireSuccess()

	assert.Equal(t, api.ListingStatusHidden, getListing(market.seller, listing.ID).Status)
}

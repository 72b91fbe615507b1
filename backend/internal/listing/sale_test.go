package listing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

// sellBook sells a new listing to buyer, and returns it with the path at which buyer rates the seller.
func (market market) sellBook(buyer testserver.Client) (listing api.Listing, ratingPath string) {
	listing = market.seller.CreateListing()
	chat := buyer.StartChat(listing)
	buyer.SendMessage(chat.ID, "I'll take it.")
	market.setStatus(listing, JSON{"status": "sold", "buyerId": buyer.User.ID}).RequireSuccess()
	return listing, "/chats/" + chat.ID + "/rating"
}

func (market market) getSeller() api.Seller {
	return market.seller.CreateListing().Seller
}

func TestSellerRatingIsTheMeanRoundedHalfUp(t *testing.T) {
	market := newMarket(t)
	market.sellBook(market.buyer)

	for _, rating := range []int{5, 4, 4, 4} {
		_, ratingPath := market.sellBook(market.buyer)
		market.buyer.Post(ratingPath, JSON{"rating": rating}).RequireSuccess()
	}

	seller := market.getSeller()
	assert.Equal(t, new(4.3), seller.Rating)
	assert.Equal(t, 4, seller.RatingCount)
	assert.Equal(t, 5, seller.SaleCount)
}

func TestBuyerIsInvitedToRateOnce(t *testing.T) {
	market := newMarket(t)
	listing, _ := market.sellBook(market.buyer)

	market.setStatus(listing, JSON{"status": "sold", "buyerId": market.buyer.User.ID}).RequireSuccess()

	assert.Len(t, market.Pushes.ListPushes(market.buyer.User.ID), 1)
}

func TestRatingCanBeRetriedButNotChanged(t *testing.T) {
	market := newMarket(t)
	_, ratingPath := market.sellBook(market.buyer)
	market.buyer.Post(ratingPath, JSON{"rating": 2}).RequireSuccess()

	market.buyer.Post(ratingPath, JSON{"rating": 2}).RequireSuccess()
	market.buyer.Post(ratingPath, JSON{"rating": 5}).RequireError(http.StatusConflict, "already_rated")

	assert.Equal(t, new(2.0), market.getSeller().Rating)
}

func TestOnlyTheBuyerRates(t *testing.T) {
	market := newMarket(t)
	_, ratingPath := market.sellBook(market.buyer)

	market.seller.Post(ratingPath, JSON{"rating": 5}).RequireError(http.StatusForbidden, "no_sale")
	market.NewStudent(market.university).Post(ratingPath, JSON{"rating": 5}).RequireError(http.StatusNotFound, "not_found")

	assert.Nil(t, market.getSeller().Rating)
}

func TestBuyerMustHaveAChatAboutTheListing(t *testing.T) {
	market := newMarket(t)
	listing := market.seller.CreateListing()

	market.setStatus(listing, JSON{"status": "sold", "buyerId": market.buyer.User.ID}).RequireError(http.StatusBadRequest, "unknown_buyer")

	assert.Equal(t, api.ListingStatusActive, getListing(market.seller, listing.ID).Status)
}

func TestRelistingWithdrawsAnUnratedSale(t *testing.T) {
	market := newMarket(t)
	listing, ratingPath := market.sellBook(market.buyer)

	market.setStatus(listing, JSON{"status": "active"}).RequireSuccess()

	market.buyer.Post(ratingPath, JSON{"rating": 1}).RequireError(http.StatusForbidden, "no_sale")
	assert.Zero(t, market.getSeller().SaleCount)
}

func TestRelistingKeepsARating(t *testing.T) {
	market := newMarket(t)
	listing, ratingPath := market.sellBook(market.buyer)
	market.buyer.Post(ratingPath, JSON{"rating": 1}).RequireSuccess()

	market.setStatus(listing, JSON{"status": "active"}).RequireSuccess()

	assert.Equal(t, new(1.0), market.getSeller().Rating)
}

func TestBuyerRatesAfterTheListingIsDeleted(t *testing.T) {
	market := newMarket(t)
	listing, ratingPath := market.sellBook(market.buyer)
	market.seller.Delete("/listings/" + listing.ID).RequireSuccess()

	market.buyer.Post(ratingPath, JSON{"rating": 1}).RequireSuccess()

	assert.Equal(t, new(1.0), market.getSeller().Rating)
}

func TestDeletingABuyerRemovesTheirRating(t *testing.T) {
	market := newMarket(t)
	otherBuyer := market.NewStudent(market.university)
	for rating, buyer := range map[int]testserver.Client{1: market.buyer, 5: otherBuyer} {
		_, ratingPath := market.sellBook(buyer)
		buyer.Post(ratingPath, JSON{"rating": rating}).RequireSuccess()
	}

	require.NoError(t, market.DB.Delete(&market.buyer.User).Error)

	seller := market.getSeller()
	assert.Equal(t, new(5.0), seller.Rating)
	assert.Equal(t, 1, seller.RatingCount)
}

func TestDeletingASellerRemovesTheirSales(t *testing.T) {
	market := newMarket(t)
	_, ratingPath := market.sellBook(market.buyer)
	market.sellBook(market.buyer)

	require.NoError(t, market.DB.Delete(&market.seller.User).Error)

	market.buyer.Post(ratingPath, JSON{"rating": 3}).RequireError(http.StatusForbidden, "no_sale")
}

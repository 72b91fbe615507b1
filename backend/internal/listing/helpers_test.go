package listing_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

type JSON = testserver.JSON

type market struct {
	*testserver.Server
	university    model.University
	seller, buyer testserver.Client
}

func newMarket(t *testing.T) market {
	server := testserver.New(t)
	university := server.CreateUniversity()
	return market{Server: server, university: university, seller: server.NewStudent(university), buyer: server.NewStudent(university)}
}

func (market market) hideListing(t *testing.T, listing api.Listing) {
	require.NoError(t, market.DB.Exec("UPDATE listings SET is_hidden = true WHERE id = ?", listing.ID).Error)
}

func (market market) setStatus(listing api.Listing, update JSON) testserver.Response {
	return market.seller.Put("/listings/"+listing.ID+"/status", update)
}

func getListing(client testserver.Client, id string) api.Listing {
	return testserver.Decode[api.Listing](client.Get("/listings/" + id))
}

func listTitles(client testserver.Client, path string) []string {
	var titles []string
	for _, listing := range testserver.Decode[api.ListingPage](client.Get(path)).Items {
		titles = append(titles, listing.Title)
	}
	return titles
}

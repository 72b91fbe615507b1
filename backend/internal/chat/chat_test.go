package chat_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func TestConcurrentStartsCreateOneChat(t *testing.T) {
	conversation := newConversation(t)
	buyer := conversation.NewStudent(conversation.university)

	var starts sync.WaitGroup
	for range 8 {
		starts.Go(func() { buyer.StartChat(conversation.listing) })
	}
	starts.Wait()

	assert.Len(t, listChats(buyer), 1)
}

func TestSellerCannotMessageTheirOwnListing(t *testing.T) {
	conversation := newConversation(t)

	conversation.seller.Post("/chats", JSON{"listingId": conversation.listing.ID}).RequireError(http.StatusForbidden, "own_listing")
}

func TestSoldListingKeepsItsChatsAndTakesNoNewOne(t *testing.T) {
	conversation := newConversation(t)

	conversation.seller.Put("/listings/"+conversation.listing.ID+"/status", JSON{"status": "sold"}).RequireSuccess()

	assert.Equal(t, conversation.chatID, conversation.buyer.StartChat(conversation.listing).ID)
	conversation.NewStudent(conversation.university).Post("/chats", JSON{"listingId": conversation.listing.ID}).
		RequireError(http.StatusConflict, "listing_sold")
}

func TestBlockedBuyerCannotStartAChat(t *testing.T) {
	conversation := newConversation(t)
	buyer := conversation.NewStudent(conversation.university)

	conversation.blockUser(t, conversation.seller, buyer)

	buyer.Post("/chats", JSON{"listingId": conversation.listing.ID}).RequireError(http.StatusForbidden, "chat_closed")
}

func TestSellerSeesAChatFromItsFirstMessage(t *testing.T) {
	conversation := newConversation(t)
	require.Empty(t, listChats(conversation.seller))

	conversation.buyer.SendMessage(conversation.chatID, "Is it available?")

	chats := listChats(conversation.seller)
	require.Len(t, chats, 1)
	assert.Equal(t, "Is it available?", chats[0].LastMessage.Text)
	assert.Equal(t, conversation.buyer.User.DisplayName, chats[0].Peer.DisplayName)
	assert.Equal(t, conversation.listing.Title, chats[0].Listing.Title)
}

func TestChatsOfBothRolesArePagedByLatestMessage(t *testing.T) {
	conversation := newConversation(t)
	for range 21 {
		conversation.Clock.Advance(time.Minute)
		conversation.seller.StartChat(conversation.buyer.CreateListing())
	}
	conversation.Clock.Advance(time.Minute)
	conversation.buyer.SendMessage(conversation.chatID, "Hello")

	firstPage := testserver.Decode[api.ChatPage](conversation.seller.Get("/chats"))
	secondPage := testserver.Decode[api.ChatPage](conversation.seller.Get("/chats?page=" + *firstPage.NextPage))

	assert.Equal(t, conversation.chatID, firstPage.Items[0].ID)
	assert.Len(t, secondPage.Items, 2)
}

func TestOnlyMembersReadAChat(t *testing.T) {
	conversation := newConversation(t)
	conversation.buyer.SendMessage(conversation.chatID, "Hello")
	outsider := conversation.NewModerator(conversation.university)

	outsider.Get(conversation.path).RequireError(http.StatusNotFound, "not_found")
	outsider.Get(conversation.path+"/messages").RequireError(http.StatusNotFound, "not_found")
	outsider.Put(conversation.path+"/read", JSON{"sequence": 1}).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, testserver.Decode[api.ChatPage](outsider.Get("/chats?listingId="+conversation.listing.ID)).Items)
}

func TestChatOutlivesItsListing(t *testing.T) {
	conversation := newConversation(t)

	conversation.seller.Delete("/listings/" + conversation.listing.ID).RequireSuccess()

	conversation.buyer.SendMessage(conversation.chatID, "Still there?")
	assert.Nil(t, conversation.getChat(conversation.buyer).Listing)
}

func TestHiddenListingIsShownToItsSellerOnly(t *testing.T) {
	conversation := newConversation(t)

	require.NoError(t, conversation.DB.Exec("UPDATE listings SET is_hidden = true").Error)

	assert.Nil(t, conversation.getChat(conversation.buyer).Listing)
	assert.Equal(t, api.ListingStatusHidden, conversation.getChat(conversation.seller).Listing.Status)
}

func TestDeletedSellerLeavesAnAnonymousClosedChat(t *testing.T) {
	conversation := newConversation(t)
	conversation.seller.SendMessage(conversation.chatID, "It is yours.")

	require.NoError(t, conversation.DB.Delete(&conversation.seller.User).Error)

	body := string(conversation.buyer.Get("/chats").Body) + string(conversation.buyer.Get(conversation.path+"/messages").Body)
	assert.Contains(t, body, "It is yours.")
	for _, erased := range []string{conversation.seller.User.ID, conversation.seller.User.DisplayName, conversation.listing.Title} {
		assert.NotContains(t, body, erased)
	}
	assert.Equal(t, "chat_closed", conversation.sendExpectingError(conversation.buyer.OpenSocket(), "Hello?"))
}

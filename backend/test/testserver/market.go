package testserver

import (
	"maps"

	"github.com/google/uuid"

	"zameel/api"
)

// NewListingInput returns the minimal body of POST /listings, with the given fields added.
func NewListingInput(fields ...JSON) JSON {
	input := JSON{"title": "Linear Algebra", "condition": "good", "price": 60, "currency": "SAR"}
	for _, added := range fields {
		maps.Copy(input, added)
	}
	return input
}

// CreateListing lists a book as the client's user.
func (client Client) CreateListing(fields ...JSON) api.Listing {
	client.t.Helper()
	return Decode[api.Listing](client.Post("/listings", NewListingInput(fields...)))
}

// StartChat returns the client's chat about the listing.
func (client Client) StartChat(listing api.Listing) api.Chat {
	client.t.Helper()
	return Decode[api.Chat](client.Post("/chats", JSON{"listingId": listing.ID}))
}

// SendMessage sends one message on a socket of its own, and returns once the recipient was notified.
func (client Client) SendMessage(chatID, text string) api.Message {
	client.t.Helper()
	socket := client.OpenSocket()
	defer socket.Close()
	message := socket.SendMessage(chatID, text)
	socket.ReadPendingEvents()
	return message
}

// SendMessage sends one message and skips other events until the server confirms it.
func (socket Socket) SendMessage(chatID, text string) api.Message {
	socket.t.Helper()
	clientMessageID := uuid.NewString()
	socket.Send("chat:send", JSON{"chatId": chatID, "text": text, "clientMessageId": clientMessageID})
	for {
		message := WaitForEvent[api.Message](socket, "message:new")
		if message.ClientMessageID != nil && *message.ClientMessageID == clientMessageID {
			return message
		}
	}
}

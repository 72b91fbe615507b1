package chat_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/internal/model"
	"zameel/test/testserver"
)

type JSON = testserver.JSON

type conversation struct {
	*testserver.Server
	university    model.University
	seller, buyer testserver.Client
	listing       api.Listing
	chatID, path  string
}

func newConversation(t *testing.T) conversation {
	server := testserver.New(t)
	university := server.CreateUniversity()
	seller, buyer := server.NewStudent(university), server.NewStudent(university)
	listing := seller.CreateListing()
	chatID := buyer.StartChat(listing).ID
	return conversation{
		Server: server, university: university, seller: seller, buyer: buyer, listing: listing, chatID: chatID, path: "/chats/" + chatID,
	}
}

func (conversation conversation) getChat(member testserver.Client) api.Chat {
	return testserver.Decode[api.Chat](member.Get(conversation.path))
}

func (conversation conversation) blockUser(t *testing.T, blocker, blocked testserver.Client) {
	require.NoError(t, conversation.DB.Create(&model.Block{BlockerID: blocker.User.ID, BlockedID: blocked.User.ID}).Error)
}

// fetchMessages follows nextPage to the end.
func (conversation conversation) fetchMessages(member testserver.Client, query string) []api.Message {
	var messages []api.Message
	for pageToken := new(""); pageToken != nil; {
		page := testserver.Decode[api.MessagePage](member.Get(conversation.path + "/messages?page=" + *pageToken + "&" + query))
		messages, pageToken = append(messages, page.Items...), page.NextPage
	}
	return messages
}

// sendExpectingError returns the code of the error event that answers a chat:send.
func (conversation conversation) sendExpectingError(socket testserver.Socket, text string) string {
	socket.Send("chat:send", JSON{"chatId": conversation.chatID, "text": text})
	return testserver.WaitForEvent[api.SocketError](socket, "error").Code
}

func listChats(member testserver.Client) []api.Chat {
	return testserver.Decode[api.ChatPage](member.Get("/chats")).Items
}

func listTexts(messages []api.Message) []string {
	var texts []string
	for _, message := range messages {
		texts = append(texts, message.Text)
	}
	return texts
}

func waitForMessage(socket testserver.Socket) api.Message {
	return testserver.WaitForEvent[api.Message](socket, "message:new")
}

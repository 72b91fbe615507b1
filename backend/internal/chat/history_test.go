package chat_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

// sendNumbered sends messages with one timestamp, since the test clock stands still.
func (conversation conversation) sendNumbered(count int) []api.Message {
	socket := conversation.buyer.OpenSocket()
	messages := make([]api.Message, count)
	for index := range messages {
		messages[index] = socket.SendMessage(conversation.chatID, strconv.Itoa(index))
	}
	return messages
}

func countUnread(member testserver.Client) int {
	return testserver.Decode[api.UnreadMessages](member.Get("/me/unread-messages")).Count
}

func TestHistoryIsPagedNewestFirst(t *testing.T) {
	conversation := newConversation(t)
	expected := conversation.sendNumbered(45)
	slices.Reverse(expected)

	assert.Equal(t, expected, conversation.fetchMessages(conversation.seller, ""))
}

func TestAfterReturnsTheLaterMessagesOldestFirst(t *testing.T) {
	conversation := newConversation(t)
	messages := conversation.sendNumbered(45)

	assert.Equal(t, messages[3:], conversation.fetchMessages(conversation.seller, "after="+messages[2].ID))
	assert.Equal(t, messages, conversation.fetchMessages(conversation.seller, "after="))
}

func TestAfterMustBeAMessageOfTheChat(t *testing.T) {
	conversation := newConversation(t)
	otherChat := conversation.buyer.StartChat(conversation.seller.CreateListing())
	message := conversation.buyer.SendMessage(otherChat.ID, "Hello")

	conversation.buyer.Get(conversation.path+"/messages?after="+message.ID).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestHiddenMessageHasTextForItsSenderOnly(t *testing.T) {
	conversation := newConversation(t)
	conversation.buyer.SendMessage(conversation.chatID, "An insult")

	require.NoError(t, conversation.DB.Exec("UPDATE messages SET status = 'hidden'").Error)

	assert.Equal(t, []string{""}, listTexts(conversation.fetchMessages(conversation.seller, "")))
	assert.Empty(t, conversation.getChat(conversation.seller).LastMessage.Text)
	assert.Equal(t, []string{"An insult"}, listTexts(conversation.fetchMessages(conversation.buyer, "")))
}

func TestUnreadCountCoversThePeersMessagesAfterTheReadPosition(t *testing.T) {
	conversation := newConversation(t)
	conversation.seller.SendMessage(conversation.chatID, "Hello")
	conversation.sendNumbered(3)
	require.Equal(t, 3, countUnread(conversation.seller))

	conversation.seller.Put(conversation.path+"/read", JSON{"sequence": 3}).RequireSuccess()

	assert.Equal(t, 1, countUnread(conversation.seller))
	assert.Equal(t, 1, conversation.getChat(conversation.seller).UnreadCount)
	assert.Equal(t, 1, countUnread(conversation.buyer))
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	conversation := newConversation(t)
	conversation.sendNumbered(2)
	conversation.seller.Put(conversation.path+"/read", JSON{"sequence": 2}).RequireSuccess()

	conversation.seller.Put(conversation.path+"/read", JSON{"sequence": 1}).RequireSuccess()

	assert.Equal(t, 2, conversation.getChat(conversation.buyer).PeerReadSequence)
}

func TestFutureMessagesCannotBeMarkedRead(t *testing.T) {
	conversation := newConversation(t)

	conversation.seller.Put(conversation.path+"/read", JSON{"sequence": 1}).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestSenderIsToldWhenThePeerReads(t *testing.T) {
	conversation := newConversation(t)
	socket := conversation.buyer.OpenSocket()
	socket.SendMessage(conversation.chatID, "Hello")

	conversation.seller.Put(conversation.path+"/read", JSON{"sequence": 1}).RequireSuccess()

	expected := api.ChatReadEvent{ChatID: conversation.chatID, ReaderID: conversation.seller.User.ID, Sequence: 1}
	assert.Equal(t, expected, testserver.WaitForEvent[api.ChatReadEvent](socket, "chat:read"))
}

package chat_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

func TestMessageReachesEverySocketOfBothMembersOnly(t *testing.T) {
	conversation := newConversation(t)
	memberSockets := []testserver.Socket{conversation.seller.OpenSocket(), conversation.seller.OpenSocket(), conversation.buyer.OpenSocket()}
	outsiderSocket := conversation.NewStudent(conversation.university).OpenSocket()

	message := conversation.buyer.SendMessage(conversation.chatID, "مرحبا 👋")

	for _, socket := range memberSockets {
		assert.Equal(t, message, waitForMessage(socket))
	}
	assert.Empty(t, outsiderSocket.ReadPendingEvents())
}

func TestEachMessagePushesToTheRecipient(t *testing.T) {
	conversation := newConversation(t)

	conversation.buyer.SendMessage(conversation.chatID, "Is it available?")

	pushes := conversation.Pushes.ListPushes(conversation.seller.User.ID)
	require.Len(t, pushes, 1)
	assert.Contains(t, pushes[0].Body, "Is it available?")
	assert.Empty(t, conversation.Pushes.ListPushes(conversation.buyer.User.ID))
}

func TestJoinReportsTheLastSequence(t *testing.T) {
	conversation := newConversation(t)
	conversation.buyer.SendMessage(conversation.chatID, "Hello")
	socket := conversation.seller.OpenSocket()

	socket.Send("chat:join", JSON{"chatId": conversation.chatID})

	assert.Equal(t, 1, testserver.WaitForEvent[api.ChatJoinedEvent](socket, "chat:joined").LastSequence)
}

func TestOutsiderCannotJoinOrSend(t *testing.T) {
	conversation := newConversation(t)
	socket := conversation.NewStudent(conversation.university).OpenSocket()

	socket.Send("chat:join", JSON{"chatId": conversation.chatID})

	assert.Equal(t, "not_found", testserver.WaitForEvent[api.SocketError](socket, "error").Code)
	assert.Equal(t, "not_found", conversation.sendExpectingError(socket, "Hello"))
}

func TestTextHasOneToAThousandCodePoints(t *testing.T) {
	conversation := newConversation(t)
	socket := conversation.buyer.OpenSocket()
	longestText := strings.Repeat("📚", 1000)

	assert.Equal(t, "invalid_input", conversation.sendExpectingError(socket, " \n"))
	assert.Equal(t, "invalid_input", conversation.sendExpectingError(socket, longestText+"!"))
	assert.Equal(t, longestText, socket.SendMessage(conversation.chatID, longestText).Text)
}

func TestResendIsConfirmedToTheSenderAndDeliveredOnce(t *testing.T) {
	conversation := newConversation(t)
	buyerSocket := conversation.buyer.OpenSocket()
	message := buyerSocket.SendMessage(conversation.chatID, "Hello")
	buyerSocket.ReadPendingEvents()
	sellerSocket := conversation.seller.OpenSocket()

	buyerSocket.Send("chat:send", JSON{"chatId": conversation.chatID, "text": "Hello", "clientMessageId": message.ClientMessageID})

	assert.Equal(t, message, waitForMessage(buyerSocket))
	assert.Empty(t, sellerSocket.ReadPendingEvents())
	assert.Len(t, conversation.Pushes.ListPushes(conversation.seller.User.ID), 1)
	assert.Equal(t, 2, buyerSocket.SendMessage(conversation.chatID, "Next").Sequence)
}

func TestEqualTextsWithoutAClientMessageIDAreBothStored(t *testing.T) {
	conversation := newConversation(t)
	socket := conversation.buyer.OpenSocket()

	for range 2 {
		socket.Send("chat:send", JSON{"chatId": conversation.chatID, "text": "ok"})
		waitForMessage(socket)
	}

	assert.Equal(t, []string{"ok", "ok"}, listTexts(conversation.fetchMessages(conversation.seller, "")))
}

func TestBlockStopsMessagesInBothDirections(t *testing.T) {
	conversation := newConversation(t)

	conversation.blockUser(t, conversation.seller, conversation.buyer)

	for _, member := range []testserver.Client{conversation.buyer, conversation.seller} {
		assert.Equal(t, "chat_closed", conversation.sendExpectingError(member.OpenSocket(), "Hello"))
		assert.False(t, conversation.getChat(member).CanSend)
	}
	assert.True(t, conversation.getChat(conversation.seller).IsPeerBlocked)
	assert.False(t, conversation.getChat(conversation.buyer).IsPeerBlocked)
}

func TestSuspensionAppliesToAnOpenSocket(t *testing.T) {
	conversation := newConversation(t)
	socket := conversation.buyer.OpenSocket()
	socket.SendMessage(conversation.chatID, "Before")

	conversation.Suspend(conversation.buyer)

	assert.Equal(t, "suspended", conversation.sendExpectingError(socket, "After"))
	assert.Equal(t, []string{"Before"}, listTexts(conversation.fetchMessages(conversation.buyer, "")))
}

package chat_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/api"
	"zameel/test/testserver"
)

// sendUnconfirmed uses text as the clientMessageId, so that a second call is a resend.
func (conversation conversation) sendUnconfirmed(socket testserver.Socket, text string) {
	socket.Send("chat:send", JSON{"chatId": conversation.chatID, "text": text, "clientMessageId": text})
}

func TestConcurrentSendsOnTwoReplicasHaveOneOrder(t *testing.T) {
	const countPerMember = 30
	conversation := newConversation(t)
	sockets := []testserver.Socket{conversation.buyer.OpenSocket(), conversation.seller.WithServer(conversation.StartReplica()).OpenSocket()}

	for index := range countPerMember {
		for _, socket := range sockets {
			conversation.sendUnconfirmed(socket, fmt.Sprint(index))
		}
	}

	var transcripts [2][2 * countPerMember]api.Message
	for memberIndex, socket := range sockets {
		for range 2 * countPerMember {
			message := waitForMessage(socket)
			transcripts[memberIndex][message.Sequence-1] = message
		}
	}
	stored := conversation.fetchMessages(conversation.buyer, "after=")
	assert.Equal(t, stored, transcripts[0][:])
	assert.Equal(t, stored, transcripts[1][:])
}

func TestConcurrentResendsOnTwoReplicasStoreOneMessage(t *testing.T) {
	conversation := newConversation(t)
	sockets := []testserver.Socket{conversation.buyer.OpenSocket(), conversation.buyer.WithServer(conversation.StartReplica()).OpenSocket()}
	expected := []string{"a", "b", "c", "d", "e"}

	for _, text := range expected {
		for _, socket := range sockets {
			conversation.sendUnconfirmed(socket, text)
		}
	}

	for _, socket := range sockets {
		assert.NotContains(t, socket.ReadPendingEvents(), "error")
	}
	assert.Equal(t, expected, listTexts(conversation.fetchMessages(conversation.seller, "after=")))
}

func TestUnreadCountStaysExactWhileReadsRaceWithSends(t *testing.T) {
	const sentCount, readCount = 40, 30
	conversation := newConversation(t)
	buyerSocket, sellerSocket := conversation.buyer.OpenSocket(), conversation.seller.OpenSocket()

	for index := range sentCount {
		conversation.sendUnconfirmed(buyerSocket, fmt.Sprint(index))
	}
	var reads sync.WaitGroup
	for range readCount {
		sequence := waitForMessage(sellerSocket).Sequence
		reads.Go(func() {
			conversation.seller.Put(conversation.path+"/read", JSON{"sequence": sequence}).RequireSuccess()
		})
	}
	reads.Wait()
	buyerSocket.ReadPendingEvents()

	assert.Equal(t, sentCount-readCount, countUnread(conversation.seller))
}

func TestDroppedSocketAndServerRestartLoseAndRepeatNothing(t *testing.T) {
	conversation := newConversation(t)
	var texts []string
	for index := range 40 {
		texts = append(texts, fmt.Sprint("message ", index))
	}
	buyerSocket, sellerSocket := conversation.buyer.OpenSocket(), conversation.seller.OpenSocket()

	// The buyer has read no confirmation when the seller's socket drops and the server stops.
	for _, text := range texts[:30] {
		conversation.sendUnconfirmed(buyerSocket, text)
	}
	received := []api.Message{waitForMessage(sellerSocket), waitForMessage(sellerSocket)}
	require.NoError(t, sellerSocket.Close())
	conversation.Stop()
	restarted := conversation.StartReplica()

	// The buyer resends its whole outbox, and the seller fetches what it missed.
	buyerSocket = conversation.buyer.WithServer(restarted).OpenSocket()
	for _, text := range texts {
		conversation.sendUnconfirmed(buyerSocket, text)
	}
	require.NotContains(t, buyerSocket.ReadPendingEvents(), "error")
	received = append(received, conversation.fetchMessages(conversation.seller.WithServer(restarted), "after="+received[1].ID)...)

	assert.Equal(t, texts, listTexts(received))
}

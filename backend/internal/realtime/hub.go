// Package realtime delivers events to WebSocket connections on all replicas.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// ResyncEvent tells a client that it may have missed events and should refetch.
const ResyncEvent = "resync"

// envelope is one message between replicas.
type envelope struct {
	ReplicaID string   `json:"replicaId"`
	UserIDs   []string `json:"userIds,omitempty"`
	IsForAll  bool     `json:"isForAll,omitempty"`
	// Frame is empty when the recipients must revalidate their sessions.
	Frame json.RawMessage `json:"frame,omitempty"`
}

// Hub tracks the connections of this replica and relays events through Redis pub/sub.
type Hub struct {
	redis     *redis.Client
	channel   string
	replicaID string

	mutex       sync.RWMutex
	connections map[string][]*Connection
}

// NewHub returns a Hub whose Redis channel name starts with prefix.
func NewHub(client *redis.Client, prefix string) *Hub {
	return &Hub{
		redis:       client,
		channel:     prefix + ":events",
		replicaID:   uuid.NewString(),
		connections: map[string][]*Connection{},
	}
}

// PublishToUsers implements platform.EventPublisher.
func (hub *Hub) PublishToUsers(ctx context.Context, userIDs []string, event string, data any) {
	hub.publishEnvelope(ctx, envelope{UserIDs: userIDs, Frame: encodeFrame(event, data)})
}

// PublishToAll implements platform.EventPublisher.
func (hub *Hub) PublishToAll(ctx context.Context, event string, data any) {
	hub.publishEnvelope(ctx, envelope{IsForAll: true, Frame: encodeFrame(event, data)})
}

// RevalidateSessions implements platform.EventPublisher.
func (hub *Hub) RevalidateSessions(ctx context.Context, userID string) {
	hub.publishEnvelope(ctx, envelope{UserIDs: []string{userID}})
}

// publishEnvelope delivers locally first, so that connections on this replica do not depend on Redis.
func (hub *Hub) publishEnvelope(ctx context.Context, message envelope) {
	hub.deliverEnvelope(message)
	message.ReplicaID = hub.replicaID
	payload, err := json.Marshal(message)
	if err == nil {
		err = hub.redis.Publish(context.WithoutCancel(ctx), hub.channel, payload).Err()
	}
	if err != nil {
		slog.WarnContext(ctx, "event not relayed to other replicas", "error", err)
	}
}

// Start subscribes to the events of other replicas. The returned function unsubscribes and closes all connections.
func (hub *Hub) Start(ctx context.Context) (stop func()) {
	subscription := hub.redis.Subscribe(ctx, hub.channel)
	if _, err := subscription.Receive(ctx); err != nil {
		slog.WarnContext(ctx, "event subscription is pending", "error", err)
	}
	var relay sync.WaitGroup
	relay.Go(func() {
		for received := range subscription.ChannelWithSubscriptions(redis.WithChannelSize(relayBufferSize)) {
			hub.relayMessage(received)
		}
	})
	return func() {
		_ = subscription.Close()
		relay.Wait()
		for _, connection := range hub.listConnections(envelope{IsForAll: true}) {
			connection.Close()
		}
	}
}

const relayBufferSize = 4096

func (hub *Hub) relayMessage(received any) {
	switch typed := received.(type) {
	case *redis.Subscription:
		// Redis reconnected; the events of the outage are gone.
		hub.deliverEnvelope(envelope{IsForAll: true, Frame: encodeFrame(ResyncEvent, struct{}{})})
	case *redis.Message:
		var message envelope
		if err := json.Unmarshal([]byte(typed.Payload), &message); err != nil {
			slog.Error("relayed event is malformed", "error", err)
		} else if message.ReplicaID != hub.replicaID {
			hub.deliverEnvelope(message)
		}
	}
}

func (hub *Hub) deliverEnvelope(message envelope) {
	for _, connection := range hub.listConnections(message) {
		if len(message.Frame) == 0 {
			connection.requestRevalidation()
		} else {
			connection.enqueueFrame(message.Frame)
		}
	}
}

func (hub *Hub) listConnections(message envelope) []*Connection {
	hub.mutex.RLock()
	defer hub.mutex.RUnlock()
	var recipients []*Connection
	if message.IsForAll {
		for _, userConnections := range hub.connections {
			recipients = append(recipients, userConnections...)
		}
	}
	for _, userID := range message.UserIDs {
		recipients = append(recipients, hub.connections[userID]...)
	}
	return recipients
}

const maxConnectionsPerUser = 10

// registerConnection closes the user's oldest connection when the new one passes maxConnectionsPerUser.
func (hub *Hub) registerConnection(userID string, connection *Connection) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	userConnections := hub.connections[userID]
	if len(userConnections) == maxConnectionsPerUser {
		userConnections[0].Close()
		userConnections = userConnections[1:]
	}
	hub.connections[userID] = append(userConnections, connection)
}

func (hub *Hub) unregisterConnection(userID string, connection *Connection) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	hub.connections[userID] = slices.DeleteFunc(hub.connections[userID], func(other *Connection) bool {
		return other == connection
	})
	if len(hub.connections[userID]) == 0 {
		delete(hub.connections, userID)
	}
}

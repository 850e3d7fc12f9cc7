// Package realtime carries guild events between server instances (Bus) and to WebSockets (Hub).
//
// An event says only what to refetch. Events can therefore be merged, repeated and reordered.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"witmark/server/internal/batchqueue"
)

// maxEventsPerMessage keeps the backlog of a long Redis outage from becoming one huge message.
const maxEventsPerMessage = 10_000

// Listener receives the events of every instance. Its methods must not block.
type Listener interface {
	HandleEvent(event Event)
	// HandleEventLoss reports that any guild may have changed without an event.
	HandleEventLoss()
}

type busMessage struct {
	InstanceID  uuid.UUID `json:"instanceId"`
	Events      []Event   `json:"events,omitempty"`
	IsEventLoss bool      `json:"isEventLoss,omitempty"`
}

// Bus delivers events to its own listeners directly, and to other instances through Redis pub/sub.
type Bus struct {
	redis          *redis.Client
	channelName    string
	instanceID     uuid.UUID
	logger         *slog.Logger
	listeners      []Listener
	outgoingEvents *batchqueue.Queue[Event]
}

// NewBus returns a Bus that is connected to every instance with the same redisPrefix.
func NewBus(client *redis.Client, redisPrefix string, logger *slog.Logger, listeners ...Listener) *Bus {
	bus := &Bus{redis: client, channelName: redisPrefix + ":guild_events", instanceID: uuid.New(), logger: logger, listeners: listeners}
	bus.outgoingEvents = batchqueue.New(bus.sendEvents, logger)
	return bus
}

// Publish announces committed changes. It does no I/O: events wait in memory until Redis accepts them.
func (b *Bus) Publish(events ...Event) {
	b.notifyListeners(busMessage{Events: events})
	b.outgoingEvents.Add(events...)
}

// Run exchanges events with the other instances until ctx is canceled.
func (b *Bus) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.outgoingEvents.Run(ctx) })
	group.Go(func() { b.receiveMessages(ctx) })
	group.Wait()
}

func (b *Bus) sendEvents(ctx context.Context, events []Event) error {
	message := busMessage{InstanceID: b.instanceID, Events: events}
	if len(events) > maxEventsPerMessage {
		message = busMessage{InstanceID: b.instanceID, IsEventLoss: true}
	}
	payload, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode guild events: %w", err)
	}
	if err := b.redis.Publish(ctx, b.channelName, payload).Err(); err != nil {
		return fmt.Errorf("publish to channel=%s: %w", b.channelName, err)
	}
	return nil
}

func (b *Bus) receiveMessages(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channelName)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			// go-redis subscribes again after each reconnect, and Redis keeps no earlier message.
			b.notifyListeners(busMessage{IsEventLoss: true})
		case *redis.Message:
			b.handlePayload(received.Payload)
		}
	}
}

func (b *Bus) handlePayload(payload string) {
	var message busMessage
	if err := json.Unmarshal([]byte(payload), &message); err != nil {
		b.logger.Warn("malformed message ignored", "channel", b.channelName, "error", err)
		return
	}
	if message.InstanceID != b.instanceID {
		b.notifyListeners(message)
	}
}

func (b *Bus) notifyListeners(message busMessage) {
	for _, listener := range b.listeners {
		if message.IsEventLoss {
			listener.HandleEventLoss()
		}
		for _, event := range message.Events {
			listener.HandleEvent(event)
		}
	}
}

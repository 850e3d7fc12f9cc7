package realtime

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"witmark/server/internal/auth"
	"witmark/server/internal/batchqueue"
	"witmark/server/internal/clock"
)

const (
	tokenCheckInterval = time.Second
	// rosterCheckInterval bounds how long a removed user stays connected if no event arrives.
	rosterCheckInterval = 15 * time.Second
)

// Subscription is one user's request for the events of one guild.
type Subscription struct {
	GuildID uuid.UUID
	UserID  uuid.UUID
}

// HubOptions holds the dependencies of a Hub.
type HubOptions struct {
	Tokens *auth.TokenIssuer
	Clock  clock.Clock
	Logger *slog.Logger
	// FindForbiddenSubscriptions returns the set of subscriptions whose user is not in the guild.
	FindForbiddenSubscriptions func(ctx context.Context, subscriptions []Subscription) (map[Subscription]bool, error)
}

// Hub is the Listener that sends events to the WebSockets of this instance. It checks the token and
// the roster before every delivery, so access control never depends on Redis.
type Hub struct {
	options        HubOptions
	registry       *registry
	incomingEvents *batchqueue.Queue[Event]
}

// NewHub returns a Hub, which delivers events during Run.
func NewHub(options HubOptions) *Hub {
	hub := &Hub{options: options, registry: newRegistry()}
	hub.incomingEvents = batchqueue.New(hub.deliverEvents, options.Logger)
	return hub
}

// HandleEvent implements Listener.
func (h *Hub) HandleEvent(event Event) {
	h.incomingEvents.Add(event)
}

// HandleEventLoss implements Listener: every subscriber is told to refetch.
func (h *Hub) HandleEventLoss() {
	for _, guildID := range h.registry.listGuildIDs() {
		h.HandleEvent(Event{GuildID: guildID})
	}
}

// CountConnections returns the number of open WebSockets.
func (h *Hub) CountConnections() int {
	return h.registry.countConnections()
}

// Run delivers events until ctx is canceled, and then closes every connection.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	defer group.Wait()
	group.Go(func() { h.incomingEvents.Run(ctx) })

	tokenChecks, rosterChecks := time.Tick(tokenCheckInterval), time.Tick(rosterCheckInterval)
	for {
		select {
		case <-tokenChecks:
			h.closeExpiredSubscribers(h.registry.listAllSubscribers())
		case <-rosterChecks:
			h.checkRosters(ctx)
		case <-ctx.Done():
			h.registry.shutDown()
			return
		}
	}
}

func (h *Hub) deliverEvents(ctx context.Context, events []Event) error {
	eventsByGuildID := map[uuid.UUID][]Event{}
	for _, event := range events {
		eventsByGuildID[event.GuildID] = append(eventsByGuildID[event.GuildID], event)
	}
	subscribers := h.registry.listSubscribers(slices.Collect(maps.Keys(eventsByGuildID)))
	h.closeExpiredSubscribers(subscribers)
	if err := h.closeForbiddenSubscribers(ctx, subscribers); err != nil {
		return err
	}
	for _, subscriber := range subscribers {
		for _, event := range eventsByGuildID[subscriber.GuildID] {
			subscriber.sendEvent(event)
		}
	}
	return nil
}

func (h *Hub) checkRosters(ctx context.Context) {
	queryCtx, cancel := context.WithTimeout(ctx, authorizationTimeout)
	defer cancel()
	if err := h.closeForbiddenSubscribers(queryCtx, h.registry.listAllSubscribers()); err != nil && ctx.Err() == nil {
		h.options.Logger.WarnContext(ctx, "roster check failed", "error", err)
	}
}

func (h *Hub) closeExpiredSubscribers(subscribers []*subscriber) {
	now := h.options.Clock.Now()
	for _, subscriber := range subscribers {
		if !subscriber.tokenExpiresAt.After(now) {
			subscriber.startClose(reasonUnauthorized)
		}
	}
}

func (h *Hub) closeForbiddenSubscribers(ctx context.Context, subscribers []*subscriber) error {
	if len(subscribers) == 0 {
		return nil
	}
	subscriptions := make([]Subscription, len(subscribers))
	for index, subscriber := range subscribers {
		subscriptions[index] = subscriber.Subscription
	}
	isForbidden, err := h.options.FindForbiddenSubscriptions(ctx, subscriptions)
	if err != nil {
		return err
	}
	for _, subscriber := range subscribers {
		if isForbidden[subscriber.Subscription] {
			subscriber.startClose(reasonNotInGuild)
		}
	}
	return nil
}

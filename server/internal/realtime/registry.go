package realtime

import (
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
)

// subscriber is a connection that has authenticated.
type subscriber struct {
	*connection
	Subscription
	tokenExpiresAt time.Time
}

// registry tracks the connections of one instance. It is safe for concurrent use.
type registry struct {
	openConnections sync.WaitGroup

	mutex                sync.Mutex
	connections          map[*connection]struct{}
	subscribersByGuildID map[uuid.UUID][]*subscriber
	isShutDown           bool
}

func newRegistry() *registry {
	return &registry{connections: map[*connection]struct{}{}, subscribersByGuildID: map[uuid.UUID][]*subscriber{}}
}

// addConnection returns false after shutDown.
func (r *registry) addConnection(client *connection) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isShutDown {
		return false
	}
	r.connections[client] = struct{}{}
	r.openConnections.Add(1)
	return true
}

func (r *registry) closeConnection(client *connection) {
	_ = client.socket.Close()
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.connections, client)
	r.openConnections.Done()
}

func (r *registry) countConnections() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return len(r.connections)
}

func (r *registry) addSubscriber(added *subscriber) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.subscribersByGuildID[added.GuildID] = append(r.subscribersByGuildID[added.GuildID], added)
}

func (r *registry) removeSubscriber(removed *subscriber) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	remaining := slices.DeleteFunc(r.subscribersByGuildID[removed.GuildID], func(other *subscriber) bool { return other == removed })
	if len(remaining) == 0 {
		delete(r.subscribersByGuildID, removed.GuildID)
		return
	}
	r.subscribersByGuildID[removed.GuildID] = remaining
}

// listGuildIDs returns the guilds that have a subscriber.
func (r *registry) listGuildIDs() []uuid.UUID {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Collect(maps.Keys(r.subscribersByGuildID))
}

func (r *registry) listSubscribers(guildIDs []uuid.UUID) []*subscriber {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var subscribers []*subscriber
	for _, guildID := range guildIDs {
		subscribers = append(subscribers, r.subscribersByGuildID[guildID]...)
	}
	return subscribers
}

func (r *registry) listAllSubscribers() []*subscriber {
	return r.listSubscribers(r.listGuildIDs())
}

// shutDown returns once every connection is closed.
func (r *registry) shutDown() {
	r.mutex.Lock()
	r.isShutDown = true
	for client := range r.connections {
		client.startClose(reasonShutdown)
	}
	r.mutex.Unlock()
	r.openConnections.Wait()
}

package leaderboard

import (
	"sync"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"

	"witmark/server/internal/category"
	"witmark/server/internal/clock"
	"witmark/server/internal/realtime"
)

const (
	// maxCacheEntryCount bounds the cache to about 70 MB of full leaderboards.
	maxCacheEntryCount = 2000
	// maxCacheAge bounds the delay of the changes that neither a version nor an event reports: a
	// membership that lapses, and a profile change on another instance while Redis is down.
	maxCacheAge = 30 * time.Second
)

// Cache holds encoded leaderboards. It is a realtime.Listener: events evict what they make stale.
// An entry is also tied to a version, because an event can arrive after the next request.
type Cache struct {
	clock   clock.Clock
	entries *lru.Cache[leaderboardKey, *cacheEntry]
}

type cacheEntry struct {
	// mutex is held during a load, so that the clients who refetch after one event share one query.
	mutex    sync.Mutex
	version  version
	loadedAt time.Time
	body     []byte
}

// NewCache returns an empty Cache.
func NewCache(clock clock.Clock) *Cache {
	entries, _ := lru.New[leaderboardKey, *cacheEntry](maxCacheEntryCount) // Fails only for a size below 1.
	return &Cache{clock: clock, entries: entries}
}

// HandleEvent implements realtime.Listener.
func (c *Cache) HandleEvent(event realtime.Event) {
	for _, candidate := range category.All {
		if event.Category == "" || event.Category == candidate {
			c.entries.Remove(leaderboardKey{guildID: event.GuildID, category: candidate})
		}
	}
}

// HandleEventLoss implements realtime.Listener.
func (c *Cache) HandleEventLoss() {
	c.entries.Purge()
}

func (c *Cache) getOrLoad(key leaderboardKey, currentVersion version, loadBody func() ([]byte, error)) ([]byte, error) {
	// The entry is added before the load, so that an event during the load evicts the result too.
	entry := c.getOrAddEntry(key)
	entry.mutex.Lock()
	defer entry.mutex.Unlock()
	now := c.clock.Now()
	if entry.version == currentVersion && now.Sub(entry.loadedAt).Abs() < maxCacheAge {
		return entry.body, nil
	}
	body, err := loadBody()
	if err != nil {
		return nil, err
	}
	entry.version, entry.loadedAt, entry.body = currentVersion, now, body
	return body, nil
}

func (c *Cache) getOrAddEntry(key leaderboardKey) *cacheEntry {
	if entry, exists := c.entries.Get(key); exists {
		return entry
	}
	newEntry := &cacheEntry{}
	if entry, exists, _ := c.entries.PeekOrAdd(key, newEntry); exists {
		return entry
	}
	return newEntry
}

package leaderboard

import (
	"context"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/realtime"
	"witmark/server/internal/testsupport"
)

var (
	cachedKey     = leaderboardKey{guildID: uuid.New(), category: api.CategoryHistory}
	cachedVersion = version{guildMemberCount: 1}
)

func readThroughCache(t *testing.T, cache *Cache, currentVersion version, storedBody string) string {
	t.Helper()
	body, err := cache.getOrLoad(cachedKey, currentVersion, func() ([]byte, error) { return []byte(storedBody), nil })
	require.NoError(t, err)
	return string(body)
}

func TestAnEventEvictsOnlyTheLeaderboardsThatItConcerns(t *testing.T) {
	for event, expected := range map[realtime.Event]string{
		{GuildID: cachedKey.guildID}:                                "new",
		{GuildID: cachedKey.guildID, Category: api.CategoryHistory}: "new",
		{GuildID: cachedKey.guildID, Category: api.CategoryArts}:    "old",
		{GuildID: uuid.New()}:                                       "old",
	} {
		cache := NewCache(testsupport.NewClock())
		readThroughCache(t, cache, cachedVersion, "old")

		cache.HandleEvent(event)

		require.Equal(t, expected, readThroughCache(t, cache, cachedVersion, "new"), "event=%+v", event)
	}
}

func TestEventLossEmptiesTheCache(t *testing.T) {
	cache := NewCache(testsupport.NewClock())
	readThroughCache(t, cache, cachedVersion, "old")

	cache.HandleEventLoss()

	require.Equal(t, "new", readThroughCache(t, cache, cachedVersion, "new"))
}

func TestAnotherVersionIsLoadedWithoutAnEvent(t *testing.T) {
	cache := NewCache(testsupport.NewClock())
	readThroughCache(t, cache, cachedVersion, "old")

	require.Equal(t, "new", readThroughCache(t, cache, version{guildMemberCount: 2}, "new"))
}

func TestAnEventDuringALoadEvictsItsResult(t *testing.T) {
	cache := NewCache(testsupport.NewClock())

	_, err := cache.getOrLoad(cachedKey, cachedVersion, func() ([]byte, error) {
		cache.HandleEvent(realtime.Event{GuildID: cachedKey.guildID})
		return []byte("old"), nil
	})

	require.NoError(t, err)
	require.Equal(t, "new", readThroughCache(t, cache, cachedVersion, "new"))
}

func TestAFailedLoadIsNotCached(t *testing.T) {
	cache := NewCache(testsupport.NewClock())

	_, err := cache.getOrLoad(cachedKey, cachedVersion, func() ([]byte, error) { return nil, context.Canceled })

	require.ErrorIs(t, err, context.Canceled)
	require.Equal(t, "new", readThroughCache(t, cache, cachedVersion, "new"))
}

func TestConcurrentMissesShareOneLoad(t *testing.T) {
	cache := NewCache(testsupport.NewClock())

	bodies := testsupport.RunConcurrently(50, func(index int) string {
		return readThroughCache(t, cache, cachedVersion, strconv.Itoa(index))
	})

	require.Len(t, testsupport.CountValues(bodies), 1)
}

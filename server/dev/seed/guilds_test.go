package seed_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/dev/seed"
	"witmark/server/internal/category"
)

func TestGuilds(t *testing.T) {
	t.Parallel()
	server := startSeededServer(t, 20)
	require.NoError(t, seed.CreateGuilds(t.Context(), server.Guilds))
	regular := signIn(server, "regular@example.com")
	guilds := regular.ListGuilds()

	t.Run("regular owns a large guild and is in two more", func(t *testing.T) {
		require.Len(t, guilds, 3)
		assert.Equal(t, regular.ID, guilds[0].OwnerID)
		assert.Equal(t, 13, guilds[0].GuildMemberCount)
	})
	t.Run("new is in no guild", func(t *testing.T) {
		assert.Empty(t, signIn(server, "new@example.com").ListGuilds())
	})
	t.Run("most leaderboards show movement", func(t *testing.T) {
		hasMoved := func(entry api.LeaderboardEntry) bool { return entry.RankChange != nil && *entry.RankChange != 0 }
		guild := apitest.Guild{Path: "/guilds/" + guilds[0].ID.String()}
		movedCount := 0
		for _, name := range category.All {
			if slices.ContainsFunc(regular.GetLeaderboard(guild, name), hasMoved) {
				movedCount++
			}
		}
		assert.Greater(t, movedCount, len(category.All)/2)
	})
	t.Run("a second run changes nothing", func(t *testing.T) {
		expectedHash := hashAttempts(t, server)

		require.NoError(t, seed.CreateGuilds(t.Context(), server.Guilds))

		assert.Equal(t, guilds, regular.ListGuilds())
		assert.Equal(t, expectedHash, hashAttempts(t, server))
	})
}

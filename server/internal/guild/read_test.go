package guild_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
)

func callEveryGuildRoute(user *apitest.User, guildPath string, targetID uuid.UUID) (messages []string) {
	for _, response := range []*apitest.Response{
		user.Get(guildPath),
		user.Get(guildPath + "/leaderboard?category=history"),
		user.Get(guildPath + "/coverage"),
		user.Patch(guildPath, api.GuildRenameRequest{Name: "Renamed"}),
		user.Post(guildPath+"/code", nil),
		user.Post(guildPath+"/leave", nil),
		user.Delete(guildPath + "/members/" + targetID.String()),
	} {
		messages = append(messages, response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound))
	}
	return messages
}

func TestToAUserOutsideItAGuildLooksLikeOneThatDoesNotExist(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, removed, unrelated := server.CreateUser(), server.CreateUser(), server.CreateUser()
	guild := owner.CreateGuild(removed)
	unrelated.CreateGuild()
	owner.RemoveGuildMember(guild, removed).RequireStatus(http.StatusNoContent)
	owner.GetLeaderboard(guild, api.CategoryHistory) // Fills the cache.

	expected := callEveryGuildRoute(unrelated, "/guilds/"+uuid.NewString(), owner.ID)

	require.Equal(t, expected, callEveryGuildRoute(unrelated, guild.Path, owner.ID))
	require.Equal(t, expected, callEveryGuildRoute(removed, guild.Path, owner.ID))
}

func TestTheRosterListsUnratedAndUnnamedUsersWithTheirMembership(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMember()
	guild := owner.CreateGuild()
	server.Clock.Advance(1500 * time.Microsecond)
	server.AddGuildMembers(guild, 1)

	roster := owner.GetGuild(guild).Roster

	require.True(t, roster[0].IsMember)
	require.Equal(t, api.GuildMember{UserID: roster[1].UserID, JoinedAt: server.Clock.Now()}, roster[1])
}

func TestGuildsAreListedInTheUsersJoinOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	olderGuild, newerGuild := server.CreateUser().CreateGuild(), user.CreateGuild()
	user.JoinGuild(olderGuild.Code).RequireStatus(http.StatusOK)

	guilds := user.ListGuilds()

	require.Equal(t, []uuid.UUID{newerGuild.ID, olderGuild.ID}, []uuid.UUID{guilds[0].ID, guilds[1].ID})
}

func TestASummaryCountsEveryGuildMemberAndPreviewsThree(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, others := server.CreateUser(), server.CreateUsers(4)
	guild := owner.CreateGuild(others...)
	owner.SetRating(api.CategoryHistory, 1300)

	require.Equal(t, []api.GuildSummary{{
		ID: guild.ID, Name: guild.Name, Code: guild.Code, OwnerID: owner.ID, GuildMemberCount: 5,
		RosterPreview: owner.GetGuild(guild).Roster[:3], BestRank: api.ToNullable[api.CategoryRank](nil),
	}}, others[3].ListGuilds())
}

func TestTheBestRankIsPerGuildAndThenByRating(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user, rival, champion := server.CreateUser(), server.CreateUser(), server.CreateUser()
	user.CreateGuild(rival, champion)
	user.CreateGuild()
	user.SetRating(api.CategoryArts, 1100)
	user.SetRating(api.CategoryMusic, 1500)
	rival.SetRating(api.CategoryMusic, 1600)
	champion.SetRating(api.CategoryArts, 2000)
	champion.SetRating(api.CategoryMusic, 2000)

	guilds := user.ListGuilds()

	require.Equal(t, api.CategoryRank{Category: api.CategoryArts, Rank: 2}, guilds[0].BestRank.MustGet())
	require.Equal(t, api.CategoryRank{Category: api.CategoryMusic, Rank: 1}, guilds[1].BestRank.MustGet())
}

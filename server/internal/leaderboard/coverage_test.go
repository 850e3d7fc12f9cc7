package leaderboard_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/category"
	"witmark/server/internal/testsupport"
)

func TestCoverageNamesEachCategorysStrongestGuildMemberOrNobody(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := server.CreateUserWith(testsupport.User{DisplayName: "Ada"})
	grace := server.CreateUserWith(testsupport.User{DisplayName: "Grace"})
	guild := ada.CreateGuild(grace)
	ada.SetRating(history, 1300)
	grace.SetRating(history, 1400)
	ada.SetRating(api.CategoryArts, 1100)
	createRatedGuild(server, 2000)
	expectedLeaders := map[api.Category]*api.CategoryLeader{
		history:          {UserID: grace.ID, DisplayName: "Grace", Rating: 1400, IsProvisional: true},
		api.CategoryArts: {UserID: ada.ID, DisplayName: "Ada", Rating: 1100, IsProvisional: true},
	}

	actual := apitest.Decode[api.GuildCoverage](ada.Get(guild.Path + "/coverage")).Categories

	require.Len(t, actual, 22)
	for index, name := range category.All {
		require.Equal(t, api.CategoryCoverage{Category: name, Leader: api.ToNullable(expectedLeaders[name])}, actual[index])
	}
}

func TestTheEarlierOfTwoEqualGuildMembersCoversTheCategory(t *testing.T) {
	t.Parallel()
	guild, users := createRatedGuild(apitest.NewServer(t), 1100, 1300, 1300)

	categories := apitest.Decode[api.GuildCoverage](users[0].Get(guild.Path + "/coverage")).Categories

	require.Equal(t, users[1].ID, categories[slices.Index(category.All, history)].Leader.MustGet().UserID)
}

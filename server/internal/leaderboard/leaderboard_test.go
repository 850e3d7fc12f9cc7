package leaderboard_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/category"
	"witmark/server/internal/testsupport"
)

const history = api.CategoryHistory

// createRatedGuild returns a guild with one user per History rating, in join order.
func createRatedGuild(server *apitest.Server, ratings ...int) (apitest.Guild, []*apitest.User) {
	users := server.CreateUsers(len(ratings))
	for index, user := range users {
		user.SetRating(history, ratings[index])
	}
	return users[0].CreateGuild(users[1:]...), users
}

func TestTwoAccountsAppearOnTheMathematicsLeaderboardByRating(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	testsupport.CreateQuestion(t, server.Pool, testsupport.Question{Category: api.CategoryMathematics})
	owner := server.CreateUserWith(testsupport.User{DisplayName: "Ada"})
	joiner := server.CreateUserWith(testsupport.User{DisplayName: "Grace"})
	guild := owner.CreateGuild(joiner)

	owner.AnswerNewCards(1, testsupport.WrongIndex)
	joiner.AnswerNewCards(1, testsupport.CorrectIndex)

	require.Equal(t, []api.LeaderboardEntry{
		{Rank: 1, UserID: joiner.ID, DisplayName: "Grace", Rating: 1220, IsProvisional: true},
		{Rank: 2, UserID: owner.ID, DisplayName: "Ada", Rating: 1180, IsProvisional: true},
	}, owner.GetLeaderboard(guild, api.CategoryMathematics))
}

func TestALeaderboardListsOnlyGuildMembersRatedInItsCategory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	guild, users := createRatedGuild(server, 1300)
	server.CreateUser().SetRating(api.CategoryArts, 1400)

	require.Empty(t, users[0].GetLeaderboard(guild, api.CategoryArts))
}

func TestEqualRatingsShareARankAndAreListedInJoinOrder(t *testing.T) {
	t.Parallel()
	guild, users := createRatedGuild(apitest.NewServer(t), 1100, 1300, 1300)

	entries := users[0].GetLeaderboard(guild, history)

	require.Equal(t, []int{1, 1, 3}, []int{entries[0].Rank, entries[1].Rank, entries[2].Rank})
	require.Equal(t, []uuid.UUID{users[1].ID, users[2].ID}, []uuid.UUID{entries[0].UserID, entries[1].UserID})
}

func TestARankIsOneMoreThanTheNumberOfHigherRatings(t *testing.T) {
	t.Parallel()
	guild, users := createRatedGuild(apitest.NewServer(t), 1200, 1200, 1200, 1200, 1200)
	rapid.Check(t, func(t *rapid.T) {
		ratings := rapid.SliceOfN(rapid.IntRange(1198, 1202), len(users), len(users)).Draw(t, "ratings")
		for index, user := range users {
			user.SetRating(history, ratings[index])
		}
		slices.Sort(ratings)
		slices.Reverse(ratings)

		entries := users[0].GetLeaderboard(guild, history)

		require.Len(t, entries, len(users))
		for index, entry := range entries {
			require.Equal(t, ratings[index], entry.Rating)
			require.Equal(t, slices.Index(ratings, entry.Rating)+1, entry.Rank)
		}
	})
}

func TestBestRankAndCoverageAgreeWithTheLeaderboard(t *testing.T) {
	t.Parallel()
	guild, users := createRatedGuild(apitest.NewServer(t), 1200, 1200, 1200, 1200)
	rapid.Check(t, func(t *rapid.T) {
		for _, user := range users {
			user.SetRating(history, rapid.IntRange(1199, 1201).Draw(t, "rating"))
		}

		entries := users[0].GetLeaderboard(guild, history)
		bestRank := users[0].ListGuilds()[0].BestRank.MustGet()
		coverage := apitest.Decode[api.GuildCoverage](users[0].Get(guild.Path + "/coverage")).Categories

		ownIndex := slices.IndexFunc(entries, func(entry api.LeaderboardEntry) bool { return entry.UserID == users[0].ID })
		require.Equal(t, entries[ownIndex].Rank, bestRank.Rank)
		require.Equal(t, entries[0].UserID, coverage[slices.Index(category.All, history)].Leader.MustGet().UserID)
	})
}

func TestARatingIsProvisionalUntilTheTwentiethAttempt(t *testing.T) {
	t.Parallel()
	guild, users := createRatedGuild(apitest.NewServer(t), 1200)

	for attemptCount := 2; attemptCount <= 20; attemptCount++ {
		users[0].SetRating(history, 1200)
		require.Equal(t, attemptCount < 20, users[0].GetLeaderboard(guild, history)[0].IsProvisional)
	}
}

func TestAPlayerSeesTheirLatestRatingOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	testsupport.CreateBank(t, server.Pool, []api.Category{history}, testsupport.SpreadRatings(5))
	player := server.CreateUser()
	guild, playerOnPeer := player.CreateGuild(), server.StartPeer().SignInAs(player.ID)

	for _, questionID := range player.IssueCards(5) {
		expected := player.AnswerCard(questionID, testsupport.CorrectIndex).RatingAfter
		require.Equal(t, expected, playerOnPeer.GetLeaderboard(guild, history)[0].Rating)
	}
}

func TestANewDisplayNameAppearsAtOnce(t *testing.T) {
	t.Parallel()
	guild, users := createRatedGuild(apitest.NewServer(t), 1200)
	users[0].GetLeaderboard(guild, history)

	users[0].Post("/me/display-name", map[string]string{"displayName": "Renamed"}).RequireStatus(http.StatusOK)

	require.Equal(t, "Renamed", users[0].GetLeaderboard(guild, history)[0].DisplayName)
}

func TestALapsedMembershipLosesItsBadge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUserWith(testsupport.User{MembershipExpiresAt: new(testsupport.StartTime.Add(time.Minute))})
	user.SetRating(history, 1200)
	guild := user.CreateGuild()
	require.True(t, user.GetLeaderboard(guild, history)[0].IsMember)

	server.Clock.Advance(time.Minute)

	require.False(t, user.GetLeaderboard(guild, history)[0].IsMember)
}

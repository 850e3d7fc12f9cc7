package leaderboard_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/leaderboard"
	"witmark/server/internal/testsupport"
)

func recordSnapshots(t *testing.T, server *apitest.Server) {
	t.Helper()
	require.NoError(t, server.RunJob(leaderboard.SnapshotJobName))
}

// getRankChanges returns the History rank changes that are present, by user id.
func getRankChanges(viewer *apitest.User, guild apitest.Guild) map[uuid.UUID]int {
	rankChanges := map[uuid.UUID]int{}
	for _, entry := range viewer.GetLeaderboard(guild, history) {
		if entry.RankChange != nil {
			rankChanges[entry.UserID] = *entry.RankChange
		}
	}
	return rankChanges
}

func TestRankChangesAreAbsentUntilTheFirstSnapshot(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	guild, users := createRatedGuild(server, 1200)
	require.Empty(t, getRankChanges(users[0], guild))

	recordSnapshots(t, server)

	require.Equal(t, map[uuid.UUID]int{users[0].ID: 0}, getRankChanges(users[0], guild))
}

func TestARankChangeIsTheRanksGainedSinceTheSnapshot(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	guild, users := createRatedGuild(server, 1300, 1200, 1100)
	recordSnapshots(t, server)

	users[2].SetRating(history, 1400)

	require.Equal(t, map[uuid.UUID]int{users[0].ID: -1, users[1].ID: -1, users[2].ID: 2}, getRankChanges(users[0], guild))
}

func TestASnapshotIsReplacedOnlyOnTheNextUTCDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	guild, users := createRatedGuild(server, 1300, 1200)
	recordSnapshots(t, server)
	users[1].SetRating(history, 1400)

	server.Clock.Set(testsupport.ParseTime(t, "2027-01-04T23:59:59Z"))
	recordSnapshots(t, server)
	require.Equal(t, 1, getRankChanges(users[0], guild)[users[1].ID])

	server.Clock.Advance(time.Second)
	recordSnapshots(t, server)
	require.Equal(t, map[uuid.UUID]int{users[0].ID: 0, users[1].ID: 0}, getRankChanges(users[0], guild))
}

func TestUsersWhoRejoinedOrWereFirstRatedAfterTheSnapshotHaveNoRankChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	newlyRated, rejoiner := server.CreateUser(), server.CreateUser()
	guild := newlyRated.CreateGuild(rejoiner)
	newlyRated.SetRating(api.CategoryArts, 1200)
	rejoiner.SetRating(history, 1200)
	recordSnapshots(t, server)

	newlyRated.SetRating(history, 1300)
	rejoiner.LeaveGuild(guild)
	rejoiner.JoinGuild(guild.Code).RequireStatus(http.StatusOK)

	require.Empty(t, getRankChanges(newlyRated, guild))
}

func TestConcurrentRunsOnTwoInstancesRecordEveryGuild(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	instances := []*apitest.Server{server, server.StartPeer()}
	guildsByOwner := map[*apitest.User]apitest.Guild{}
	for range 45 {
		guild, users := createRatedGuild(server, 1200)
		guildsByOwner[users[0]] = guild
	}

	errs := testsupport.RunConcurrently(2, func(index int) error { return instances[index].RunJob(leaderboard.SnapshotJobName) })

	require.NoError(t, errors.Join(errs...))
	for owner, guild := range guildsByOwner {
		require.Equal(t, map[uuid.UUID]int{owner.ID: 0}, getRankChanges(owner, guild))
	}
}

package guild_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

func requireNoEmptyGuild(t *testing.T, server *apitest.Server) {
	t.Helper()
	var emptyGuildCount int
	err := server.Pool.QueryRow(t.Context(), `SELECT count(*) FROM guilds WHERE id NOT IN (SELECT guild_id FROM guild_members)`).Scan(&emptyGuildCount)
	require.NoError(t, err)
	require.Zero(t, emptyGuildCount)
}

func deleteAccountsConcurrently(t *testing.T, users ...*apitest.User) {
	t.Helper()
	statuses := testsupport.RunConcurrently(len(users), func(index int) int { return users[index].Delete("/me").Status })
	require.Equal(t, map[int]int{http.StatusNoContent: len(users)}, testsupport.CountValues(statuses))
}

func TestOwnershipPassesToTheEarliestCurrentGuildMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, rejoiner, successor := server.CreateUser(), server.CreateUser(), server.CreateUser()
	guild := owner.CreateGuild(rejoiner, successor)
	rejoiner.LeaveGuild(guild)
	rejoiner.JoinGuild(guild.Code).RequireStatus(http.StatusOK)

	owner.LeaveGuild(guild)

	require.Equal(t, successor.ID, successor.GetGuild(guild).OwnerID)
}

func TestAnEarlierClockDoesNotMakeAJoinerTheOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	guild := server.CreateUser().CreateGuild()
	server.Clock.Advance(-time.Minute)

	require.Equal(t, guild.OwnerID, apitest.Decode[api.Guild](server.CreateUser().JoinGuild(guild.Code)).OwnerID)
}

func TestAGuildIsDeletedWhenEveryoneLeavesAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	users := server.CreateUsers(4)
	for range 10 {
		guild := users[0].CreateGuild(users[1:]...)

		statuses := testsupport.RunConcurrently(len(users), func(index int) int { return users[index].Post(guild.Path+"/leave", nil).Status })

		require.Equal(t, map[int]int{http.StatusNoContent: 4}, testsupport.CountValues(statuses))
		users[0].JoinGuild(guild.Code).RequireError(http.StatusNotFound, api.ErrorCodeGuildCodeNotFound)
	}
}

func TestTheLastGuildMemberOwnsAGuildThatTheOthersLeaveOrDeleteAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	users := server.CreateUsers(9)
	guild := users[0].CreateGuild(users[1:]...)

	statuses := testsupport.RunConcurrently(8, func(index int) int {
		if index%2 == 0 {
			return users[index].Delete("/me").Status
		}
		return users[index].Post(guild.Path+"/leave", nil).Status
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 8}, testsupport.CountValues(statuses))
	require.Equal(t, users[8].ID, users[8].GetGuild(guild).OwnerID)
}

func TestOwnersInEachOthersGuildsCanDeleteTheirAccountsAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		owners := server.CreateUsers(4)
		for _, owner := range owners {
			owner.CreateGuild(owners...)
		}

		deleteAccountsConcurrently(t, owners...)
	}
	requireNoEmptyGuild(t, server)
}

func TestOwnersWhoRemovedEachOtherCanDeleteTheirAccountsAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 10 {
		first, second := server.CreateUser(), server.CreateUser()
		first.RemoveGuildMember(first.CreateGuild(second), second).RequireStatus(http.StatusNoContent)
		second.RemoveGuildMember(second.CreateGuild(first), first).RequireStatus(http.StatusNoContent)

		deleteAccountsConcurrently(t, first, second)
	}
	requireNoEmptyGuild(t, server)
}

func TestCreationsDuringAnAccountDeletionLeaveNoEmptyGuild(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, user := range server.CreateUsers(10) {
		statuses := testsupport.RunConcurrently(4, func(index int) int {
			if index == 0 {
				return user.Delete("/me").Status
			}
			return user.Post("/guilds", api.GuildCreateRequest{Name: "Quiz Team"}).Status
		})

		require.Subset(t, []int{http.StatusNoContent, http.StatusCreated, http.StatusUnauthorized}, statuses)
	}
	requireNoEmptyGuild(t, server)
}

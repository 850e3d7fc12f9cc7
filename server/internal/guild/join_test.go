package guild_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

// wrongCode has characters that no generated code has.
const wrongCode = "OOOOOO"

func TestJoiningAcceptsALooselyTypedCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, joiner := server.CreateUser(), server.CreateUser()
	code := owner.CreateGuild().Code

	actual := apitest.Decode[api.Guild](joiner.JoinGuild(" " + strings.ToLower(code[:3]) + "-" + code[3:]))

	require.Equal(t, []uuid.UUID{owner.ID, joiner.ID}, apitest.ListUserIDs(actual.Roster))
}

func TestJoiningTwiceChangesNothingEvenInAFullGuild(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	joiner := server.CreateUser()
	guild := server.CreateUser().CreateGuild(joiner)
	server.AddGuildMembers(guild, 198)
	expected := joiner.GetGuild(guild)
	server.Clock.Advance(time.Hour)

	require.Equal(t, expected, apitest.Decode[api.Guild](joiner.JoinGuild(guild.Code)))
}

func TestConcurrentJoinsOfOneUserAllSucceed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	guild, joiner := server.CreateUser().CreateGuild(), server.CreateUser()

	statuses := testsupport.RunConcurrently(8, func(int) int { return joiner.JoinGuild(guild.Code).Status })

	require.Equal(t, map[int]int{http.StatusOK: 8}, testsupport.CountValues(statuses))
	require.Len(t, joiner.GetGuild(guild).Roster, 2)
}

func TestConcurrentJoinsStopAt200GuildMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, joiners := server.CreateUser(), server.CreateUsers(12)
	guild := owner.CreateGuild()
	server.AddGuildMembers(guild, 197)

	responses := testsupport.RunConcurrently(len(joiners), func(index int) *apitest.Response { return joiners[index].JoinGuild(guild.Code) })

	require.Equal(t, 10, countRefusals(responses, api.ErrorCodeGuildFull))
	require.Len(t, owner.GetGuild(guild).Roster, 200)
}

func TestConcurrentJoinsAndCreationsStopAt20Guilds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	var codes []string
	for _, owner := range server.CreateUsers(15) {
		codes = append(codes, owner.CreateGuild().Code)
	}

	responses := testsupport.RunConcurrently(30, func(index int) *apitest.Response {
		if index < len(codes) {
			return user.JoinGuild(codes[index])
		}
		return user.Post("/guilds", api.GuildCreateRequest{Name: "Quiz Team"})
	})

	require.Equal(t, 10, countRefusals(responses, api.ErrorCodeGuildLimitReached))
	require.Len(t, user.ListGuilds(), 20)
	requireNoEmptyGuild(t, server)
}

// countRefusals fails the test if a response is neither a success nor a 409 with expectedCode.
func countRefusals(responses []*apitest.Response, expectedCode api.ErrorCode) (refusalCount int) {
	for _, response := range responses {
		if response.Status >= http.StatusBadRequest {
			response.RequireError(http.StatusConflict, expectedCode)
			refusalCount++
		}
	}
	return refusalCount
}

func TestOnlyTenConcurrentWrongCodesAreAnswered(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	statuses := testsupport.RunConcurrently(15, func(int) int { return user.JoinGuild(wrongCode).Status })

	require.Equal(t, map[int]int{http.StatusNotFound: 10, http.StatusTooManyRequests: 5}, testsupport.CountValues(statuses))
}

func TestTenWrongCodesBlockARightCodeForThatAccountOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	guild, user := server.CreateUser().CreateGuild(), server.CreateUser()
	for range 10 {
		user.JoinGuild(wrongCode).RequireError(http.StatusNotFound, api.ErrorCodeGuildCodeNotFound)
	}

	user.JoinGuild(guild.Code).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	server.CreateUser().JoinGuild(guild.Code).RequireStatus(http.StatusOK)
}

func TestRightCodesAreNotRateLimited(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	guild := user.CreateGuild()

	for range 12 {
		user.JoinGuild(guild.Code).RequireStatus(http.StatusOK)
	}
}

package guild_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

func TestTheOwnerRenamesTheGuildForEveryone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.CreateUser(), server.CreateUser()
	guild := owner.CreateGuild(other)

	renamed := apitest.Decode[api.Guild](owner.Patch(guild.Path, api.GuildRenameRequest{Name: " O'Neill's <Team> "}))

	require.Equal(t, "O'Neill's <Team>", renamed.Name)
	require.Equal(t, renamed, other.GetGuild(guild))
}

func TestAnInvalidNameLeavesTheGuildUnchanged(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateUser()
	guild := owner.CreateGuild()

	owner.Patch(guild.Path, api.GuildRenameRequest{Name: "ab"}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidName)

	require.Equal(t, guild.Guild, owner.GetGuild(guild))
}

func TestRegeneratingTheCodeInvalidatesTheOldOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, joiner := server.CreateUser(), server.CreateUser()
	guild := owner.CreateGuild()

	newCode := apitest.Decode[api.Guild](owner.Post(guild.Path+"/code", nil)).Code

	message := joiner.JoinGuild(guild.Code).RequireError(http.StatusNotFound, api.ErrorCodeGuildCodeNotFound)
	require.Equal(t, "No guild with that code", message)
	joiner.JoinGuild(newCode).RequireStatus(http.StatusOK)
}

func TestARemovedUserCanRejoinOnlyWithANewCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, removed := server.CreateUser(), server.CreateUser()
	guild := owner.CreateGuild(removed)

	owner.RemoveGuildMember(guild, removed).RequireStatus(http.StatusNoContent)

	removed.JoinGuild(guild.Code).RequireError(http.StatusNotFound, api.ErrorCodeGuildCodeNotFound)
	removed.JoinGuild(apitest.Decode[api.Guild](owner.Post(guild.Path+"/code", nil)).Code).RequireStatus(http.StatusOK)
}

func TestJoinsDuringARemovalDoNotUndoIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, removedUsers := server.CreateUser(), server.CreateUsers(10)
	guild := owner.CreateGuild(removedUsers...)

	for _, removed := range removedUsers {
		testsupport.RunConcurrently(4, func(index int) *apitest.Response {
			if index == 0 {
				return owner.RemoveGuildMember(guild, removed)
			}
			return removed.JoinGuild(guild.Code)
		})
	}

	require.Equal(t, []uuid.UUID{owner.ID}, apitest.ListUserIDs(owner.GetGuild(guild).Roster))
}

func TestTheOwnerCannotRemoveThemself(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateUser()

	owner.RemoveGuildMember(owner.CreateGuild(), owner).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestOnlyTheOwnerRenamesRegeneratesAndRemoves(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.CreateUser(), server.CreateUser()
	guild := owner.CreateGuild(other)
	expected := owner.GetGuild(guild)

	for _, response := range []*apitest.Response{
		other.Patch(guild.Path, api.GuildRenameRequest{Name: "Renamed"}),
		other.Post(guild.Path+"/code", nil),
		other.RemoveGuildMember(guild, owner),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeGuildOwnerRequired)
	}

	require.Equal(t, expected, owner.GetGuild(guild))
}

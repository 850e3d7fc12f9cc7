package guild_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

var repeatableRequest = api.GuildCreateRequest{Name: "Quiz Team", ClientID: new(uuid.New())}

func TestTheCreatorOwnsANewGuild(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateUserWith(testsupport.User{DisplayName: "Ada"})

	actual := apitest.Decode[api.Guild](owner.Post("/guilds", api.GuildCreateRequest{Name: "  Quiz   Team "}).RequireStatus(http.StatusCreated))

	require.Equal(t, api.Guild{
		ID: actual.ID, Code: actual.Code, Name: "Quiz Team", OwnerID: owner.ID, CreatedAt: testsupport.StartTime,
		Roster: []api.GuildMember{{UserID: owner.ID, DisplayName: "Ada", JoinedAt: testsupport.StartTime}},
	}, actual)
}

func TestAnInvalidNameCreatesNoGuild(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	for _, name := range []string{"ab", "   ", strings.Repeat("x", 31), "zero\u200Bwidth"} {
		user.Post("/guilds", api.GuildCreateRequest{Name: name}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidName)
	}

	require.Empty(t, user.ListGuilds())
}

func TestARepeatedCreationReturnsTheOriginalGuild(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	expected := apitest.Decode[api.Guild](user.Post("/guilds", repeatableRequest))

	actual := apitest.Decode[api.Guild](user.Post("/guilds", repeatableRequest))

	require.Equal(t, expected, actual)
}

func TestAnotherUsersClientIDCreatesAnotherGuild(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := apitest.Decode[api.Guild](server.CreateUser().Post("/guilds", repeatableRequest))

	second := apitest.Decode[api.Guild](server.CreateUser().Post("/guilds", repeatableRequest))

	require.NotEqual(t, first.ID, second.ID)
}

func TestARepeatedCreationDoesNotReadmitACreatorWhoLeft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator := server.CreateUser()
	guild := apitest.Decode[api.Guild](creator.Post("/guilds", repeatableRequest))
	server.CreateUser().JoinGuild(guild.Code).RequireStatus(http.StatusOK)
	creator.Post("/guilds/"+guild.ID.String()+"/leave", nil).RequireStatus(http.StatusNoContent)

	creator.Post("/guilds", repeatableRequest).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	require.Empty(t, creator.ListGuilds())
}

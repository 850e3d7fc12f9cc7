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

func TestAnAttemptIsAnnouncedInEachOfTheUsersGuilds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateQuestion()
	viewer, player := server.CreateUser(), server.CreateUser()
	guilds := []apitest.Guild{viewer.CreateGuild(player), viewer.CreateGuild(player)}
	sockets := []*testsupport.Socket{viewer.SubscribeToGuild(guilds[0]), viewer.SubscribeToGuild(guilds[1])}

	player.AnswerNewCards(1, testsupport.CorrectIndex)

	for index, socket := range sockets {
		expected := api.LiveEvent{Type: api.LiveEventTypeLeaderboardChanged, GuildID: guilds[index].ID, Category: new(api.CategoryHistory)}
		require.Equal(t, expected, socket.WaitForEvent(expected.Type))
	}
}

func TestEveryChangeOfAGuildOrAProfileIsAnnounced(t *testing.T) {
	t.Parallel()
	type fixture struct {
		server       *apitest.Server
		owner, other *apitest.User
		guild        apitest.Guild
	}
	for name, applyChange := range map[string]func(fixture) *apitest.Response{
		"join":             func(f fixture) *apitest.Response { return f.server.CreateUser().JoinGuild(f.guild.Code) },
		"leave":            func(f fixture) *apitest.Response { return f.other.Post(f.guild.Path+"/leave", nil) },
		"removal":          func(f fixture) *apitest.Response { return f.owner.RemoveGuildMember(f.guild, f.other) },
		"code":             func(f fixture) *apitest.Response { return f.owner.Post(f.guild.Path+"/code", nil) },
		"account deletion": func(f fixture) *apitest.Response { return f.other.Delete("/me") },
		"photo":            func(f fixture) *apitest.Response { return f.other.UploadValidPhoto() },
		"guild name": func(f fixture) *apitest.Response {
			return f.owner.Patch(f.guild.Path, api.GuildRenameRequest{Name: "Renamed"})
		},
		"display name": func(f fixture) *apitest.Response {
			return f.other.Post("/me/display-name", map[string]string{"displayName": "Renamed"})
		},
		"membership": func(f fixture) *apitest.Response {
			return f.other.Put("/me/entitlement", f.server.IssueReceipt("subscription", time.Hour))
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			owner, other := server.CreateUser(), server.CreateUser()
			guild := owner.CreateGuild(other)
			socket := owner.SubscribeAfterQueuedEvents(guild)

			require.Less(t, applyChange(fixture{server, owner, other, guild}).Status, http.StatusMultipleChoices)

			require.Equal(t, api.LiveEvent{Type: api.LiveEventTypeGuildChanged, GuildID: guild.ID}, socket.ReadEvent())
		})
	}
}

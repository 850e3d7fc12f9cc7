package realtime_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
)

func TestAUserOutsideTheGuildGetsNothingFromTheSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	guild, unrelated := server.CreateUser().CreateGuild(), server.CreateUser()
	unrelated.CreateGuild()

	require.Empty(t, unrelated.RequestSubscription(guild).RequireClose(closeCodeNotInGuild))
}

func TestAnInvalidFirstMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, testCase := range []struct {
		message      any
		expectedCode int
	}{
		{api.LiveSubscribeMessage{AccessToken: "invalid", GuildID: uuid.New()}, closeCodeUnauthorized},
		{map[string]string{}, closeCodeUnauthorized},
		{map[string]string{"guildId": "not a UUID"}, websocket.ClosePolicyViolation},
		{"not an object", websocket.ClosePolicyViolation},
		{strings.Repeat("x", 5000), websocket.CloseMessageTooBig},
	} {
		socket := server.OpenSocket().SendJSON(testCase.message)

		require.Empty(t, socket.RequireClose(testCase.expectedCode))
	}
}

func TestASecondMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	user.SubscribeToGuild(user.CreateGuild()).SendJSON("second").RequireClose(websocket.ClosePolicyViolation)
}

func TestARequestWithoutAnUpgradeGetsAnErrorBody(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).Get("/live").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

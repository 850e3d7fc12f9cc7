package apitest

import (
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/testsupport"
)

// OpenSocket connects to GET /live.
func (s *Server) OpenSocket() *testsupport.Socket {
	s.t.Helper()
	return testsupport.DialSocket(s.t, &websocket.Dialer{}, s.URL+"/live")
}

// RequestSubscription opens a socket and asks for the events of guild.
func (u *User) RequestSubscription(guild Guild) *testsupport.Socket {
	u.t.Helper()
	accessToken, err := u.server.Tokens.IssueAccessToken(u.ID)
	require.NoError(u.t, err)
	return u.server.OpenSocket().SendJSON(api.LiveSubscribeMessage{AccessToken: accessToken, GuildID: guild.ID})
}

// SubscribeToGuild is RequestSubscription for a subscription that must succeed.
func (u *User) SubscribeToGuild(guild Guild) *testsupport.Socket {
	u.t.Helper()
	return u.RequestSubscription(guild).RequireSubscribed()
}

// SubscribeAfterQueuedEvents is SubscribeToGuild, and also consumes the events that the test's setup
// has left queued on this instance. Other subscribers of guild receive its marker events.
func (u *User) SubscribeAfterQueuedEvents(guild Guild) *testsupport.Socket {
	u.t.Helper()
	socket := u.SubscribeToGuild(guild)
	// Queued events are at the latest in the batch of the first marker, so they precede the second.
	for range 2 {
		u.server.Guilds.Notifier.NotifyRatingChange(u.ID, api.CategoryArts)
		socket.WaitForEvent(api.LiveEventTypeLeaderboardChanged)
	}
	return socket
}

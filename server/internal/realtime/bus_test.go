package realtime_test

import (
	"context"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/realtime"
	"witmark/server/internal/testsupport"
)

// cluster is a guild whose owner uses one server instance while a viewer uses another. Each
// instance reaches Redis through its own proxy.
type cluster struct {
	ownerServer             *apitest.Server
	ownerRedis, viewerRedis *testsupport.Proxy
	owner, viewer           *apitest.User
	guild                   apitest.Guild
}

func startCluster(t *testing.T) cluster {
	ownerRedis, withOwnerRedis := newRedisProxy(t)
	viewerRedis, withViewerRedis := newRedisProxy(t)
	ownerServer := apitest.NewServer(t, withOwnerRedis)
	viewerServer := apitest.NewServer(t, withViewerRedis,
		apitest.WithVariable("DATABASE_URL", ownerServer.Config.DatabaseURL),
		apitest.WithVariable("REDIS_PREFIX", ownerServer.Config.RedisPrefix))
	ownerServer.CreateQuestion()
	owner, viewer := ownerServer.CreateUser(), viewerServer.CreateUser()
	result := cluster{ownerServer, ownerRedis, viewerRedis, owner, viewer, owner.CreateGuild(viewer)}
	result.waitForRedisSubscribers(t, 2)
	return result
}

func newRedisProxy(t *testing.T) (*testsupport.Proxy, apitest.Option) {
	client, _ := testsupport.NewRedis(t)
	redisURL, err := url.Parse(testsupport.GetRedisURL())
	require.NoError(t, err)
	proxy := testsupport.NewProxy(t, client.Options().Addr)
	redisURL.Host = proxy.Addr
	return proxy, apitest.WithVariable("REDIS_URL", redisURL.String())
}

func (c cluster) waitForRedisSubscribers(t *testing.T, expectedCount int64) {
	client, _ := testsupport.NewRedis(t)
	channelName := c.ownerServer.Config.RedisPrefix + ":guild_events"
	c.ownerServer.WaitUntil(func() bool { return client.PubSubNumSub(t.Context(), channelName).Val()[channelName] == expectedCount })
}

func (c cluster) setRedisMode(mode testsupport.ProxyMode) {
	c.ownerRedis.SetMode(mode)
	c.viewerRedis.SetMode(mode)
}

func TestAnAttemptReachesASubscriberOnAnotherInstance(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket := c.viewer.SubscribeToGuild(c.guild)
	require.Empty(t, c.viewer.GetLeaderboard(c.guild, api.CategoryHistory))

	c.owner.AnswerNewCards(1, testsupport.CorrectIndex)

	event := socket.WaitForEvent(api.LiveEventTypeLeaderboardChanged)
	require.Equal(t, 1220, c.viewer.GetLeaderboard(c.guild, *event.Category)[0].Rating)
}

func TestARemovalEndsTheSubscriptionOnAnotherInstance(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket := c.viewer.SubscribeToGuild(c.guild)

	c.owner.RemoveGuildMember(c.guild, c.viewer).RequireStatus(http.StatusNoContent)

	socket.RequireClose(closeCodeNotInGuild)
}

func TestAnAccountDeletionEndsTheSubscriptionOnAnotherInstance(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket := c.viewer.SubscribeToGuild(c.guild)

	c.ownerServer.SignInAs(c.viewer.ID).Delete("/me").RequireStatus(http.StatusNoContent)

	socket.RequireClose(closeCodeNotInGuild)
}

func TestARemovalDuringARedisOutageEndsTheSubscription(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket := c.viewer.SubscribeToGuild(c.guild)
	c.setRedisMode(testsupport.ProxyClosing)

	c.owner.RemoveGuildMember(c.guild, c.viewer).RequireStatus(http.StatusNoContent)
	c.setRedisMode(testsupport.ProxyForwarding)

	socket.RequireClose(closeCodeNotInGuild)
}

func TestAnEventIsPublishedOnceRedisIsReachableAgain(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket, localSocket := c.viewer.SubscribeToGuild(c.guild), c.owner.SubscribeToGuild(c.guild)
	c.ownerRedis.SetMode(testsupport.ProxyClosing)
	c.owner.AnswerNewCards(1, testsupport.CorrectIndex)
	expected := localSocket.WaitForEvent(api.LiveEventTypeLeaderboardChanged)

	c.ownerRedis.SetMode(testsupport.ProxyForwarding)

	require.Equal(t, expected, socket.WaitForEvent(expected.Type))
}

func TestSubscribersAreToldToRefetchWhenTheirInstanceReconnectsToRedis(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket := c.viewer.SubscribeAfterQueuedEvents(c.guild)

	c.viewerRedis.SetMode(testsupport.ProxyClosing)
	c.viewerRedis.SetMode(testsupport.ProxyForwarding)

	require.Equal(t, api.LiveEventTypeGuildChanged, socket.ReadEvent().Type)
}

func TestLiveUpdatesResumeAfterARedisOutage(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket := c.viewer.SubscribeToGuild(c.guild)
	c.setRedisMode(testsupport.ProxyClosing)
	c.waitForRedisSubscribers(t, 0)
	c.setRedisMode(testsupport.ProxyForwarding)
	c.waitForRedisSubscribers(t, 2)

	c.owner.AnswerNewCards(1, testsupport.CorrectIndex)

	require.Equal(t, c.guild.ID, socket.WaitForEvent(api.LiveEventTypeLeaderboardChanged).GuildID)
}

func TestLeaderboardsOnAnotherInstanceStayCurrentWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	for _, mode := range []testsupport.ProxyMode{testsupport.ProxyClosing, testsupport.ProxyUnresponsive} {
		t.Run(string(mode), func(t *testing.T) {
			t.Parallel()
			c := startCluster(t)
			c.setRedisMode(mode)
			defer c.setRedisMode(testsupport.ProxyForwarding)
			require.Empty(t, c.viewer.GetLeaderboard(c.guild, api.CategoryHistory))

			c.owner.AnswerNewCards(1, testsupport.CorrectIndex)
			require.Equal(t, 1220, c.viewer.GetLeaderboard(c.guild, api.CategoryHistory)[0].Rating)

			c.owner.LeaveGuild(c.guild)
			require.Empty(t, c.viewer.GetLeaderboard(c.guild, api.CategoryHistory))
		})
	}
}

func TestALargeBacklogTellsEverySubscriberToRefetch(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket := c.viewer.SubscribeAfterQueuedEvents(c.guild)
	client, _ := testsupport.NewRedis(t)
	bus := realtime.NewBus(client, c.ownerServer.Config.RedisPrefix, c.ownerServer.Logger)
	for range 10_001 {
		bus.Publish(realtime.Event{GuildID: uuid.New()})
	}
	canceledCtx, cancel := context.WithCancel(t.Context())
	cancel()

	bus.Run(canceledCtx) // Sends the backlog and returns.

	require.Equal(t, api.LiveEvent{Type: api.LiveEventTypeGuildChanged, GuildID: c.guild.ID}, socket.ReadEvent())
}

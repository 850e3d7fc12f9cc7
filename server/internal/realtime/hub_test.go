package realtime_test

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/category"
	"witmark/server/internal/realtime"
	"witmark/server/internal/testsupport"
)

func TestASubscriberReceivesOnlyItsGuildsEvents(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		socket := hub.requestSubscription().RequireSubscribed()

		hub.HandleEvent(realtime.Event{GuildID: uuid.New()})
		synctest.Wait()
		hub.publishRatingChange(api.CategoryArts)

		expected := api.LiveEvent{Type: api.LiveEventTypeLeaderboardChanged, GuildID: hub.guildID, Category: new(api.CategoryArts)}
		require.Equal(t, expected, socket.ReadEvent())
	})
}

func TestASocketThatSendsNothingIsClosedAfterFiveSeconds(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		startTime := time.Now()

		require.Empty(t, hub.openSocket().RequireClose(closeCodeUnauthorized))

		require.Equal(t, 5*time.Second, time.Since(startTime))
	})
}

func TestAConnectionThatAnswersPingsStaysOpenUntilItsTokenExpires(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		tokenExpiresAt := time.Now().Add(15 * time.Minute)
		socket := hub.requestSubscription().RequireSubscribed()
		require.NoError(t, socket.SetReadDeadline(tokenExpiresAt.Add(time.Minute)))

		_, _, err := socket.ReadMessage()

		require.True(t, websocket.IsCloseError(err, closeCodeUnauthorized), "error=%v", err)
		require.WithinRange(t, time.Now(), tokenExpiresAt, tokenExpiresAt.Add(time.Second))
	})
}

func TestAConnectionThatIgnoresPingsIsDropped(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		socket := hub.requestSubscription().RequireSubscribed()
		socket.SetPingHandler(func(string) error { return nil })
		require.NoError(t, socket.SetReadDeadline(time.Now().Add(2*time.Minute)))

		_, _, err := socket.ReadMessage()

		require.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), "error=%v", err)
	})
}

func TestAClientThatDoesNotReadDelaysNoOther(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		hub.requestSubscription().RequireSubscribed()
		activeSocket := hub.requestSubscription().RequireSubscribed()

		for _, expected := range category.All {
			hub.publishRatingChange(expected)
			require.Equal(t, &expected, activeSocket.ReadEvent().Category)
		}

		require.Equal(t, 2, hub.CountConnections(), "the blocked write must not have timed out yet")
	})
}

func TestAClientThatDoesNotReadIsDroppedAfterTheWriteTimeout(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		hub.requestSubscription().RequireSubscribed()

		hub.publishRatingChange(api.CategoryArts)
		time.Sleep(11 * time.Second)

		require.Zero(t, hub.CountConnections())
	})
}

func TestEqualEventsMergeWhileAClientIsSlow(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		socket := hub.requestSubscription().RequireSubscribed()
		arts, music := api.CategoryArts, api.CategoryMusic

		for _, changed := range []api.Category{arts, arts, arts, arts, music} {
			hub.publishRatingChange(changed)
			time.Sleep(time.Second)
		}

		// The first event was already being written when the others arrived.
		for _, expected := range []api.Category{arts, arts, music} {
			require.Equal(t, &expected, socket.ReadEvent().Category)
		}
	})
}

func TestAUserWhoseRemovalWasNotAnnouncedReceivesNoFurtherEvent(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		socket := hub.requestSubscription().RequireSubscribed()

		hub.isRosterEmpty.Store(true)
		hub.publishRatingChange(api.CategoryArts)

		require.Empty(t, socket.RequireClose(closeCodeNotInGuild))
	})
}

func TestARemovedUserIsDisconnectedWithoutAnyEvent(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		socket := hub.requestSubscription().RequireSubscribed()

		hub.isRosterEmpty.Store(true)

		require.Empty(t, socket.RequireClose(closeCodeNotInGuild))
	})
}

func TestADatabaseOutageIsNotReportedAsARemoval(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		hub.isDatabaseDown.Store(true)

		require.Empty(t, hub.requestSubscription().RequireClose(websocket.CloseTryAgainLater))
	})
}

func TestAnEventIsDeliveredAfterADatabaseOutage(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		socket := hub.requestSubscription().RequireSubscribed()
		hub.isDatabaseDown.Store(true)
		hub.publishRatingChange(api.CategoryArts)
		time.Sleep(20 * time.Second)

		hub.isDatabaseDown.Store(false)

		require.Equal(t, api.LiveEventTypeLeaderboardChanged, socket.ReadEvent().Type)
	})
}

func TestShutdownClosesSubscribedUnauthenticatedAndLateSockets(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		subscribed, unauthenticated := hub.requestSubscription().RequireSubscribed(), hub.openSocket()

		hub.stop()
		synctest.Wait()

		for _, socket := range []*testsupport.Socket{subscribed, unauthenticated, hub.openSocket()} {
			require.Empty(t, socket.RequireClose(websocket.CloseGoingAway))
		}
	})
}

func TestAConnectionThatTheClientClosesIsReleased(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *hubFixture) {
		require.NoError(t, hub.requestSubscription().RequireSubscribed().Close())
		synctest.Wait()

		require.Zero(t, hub.CountConnections())
	})
}

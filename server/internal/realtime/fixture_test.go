package realtime_test

import (
	"bufio"
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/auth"
	"witmark/server/internal/clock"
	"witmark/server/internal/realtime"
	"witmark/server/internal/testsupport"
)

const (
	closeCodeUnauthorized = 4401
	closeCodeNotInGuild   = 4404
)

// hubFixture runs a Hub for one guild on in-memory connections and synctest's fake time.
type hubFixture struct {
	*realtime.Hub
	t       *testing.T
	tokens  *auth.TokenIssuer
	guildID uuid.UUID
	stop    context.CancelFunc

	isRosterEmpty  atomic.Bool
	isDatabaseDown atomic.Bool
}

func runWithHub(t *testing.T, test func(t *testing.T, hub *hubFixture)) {
	synctest.Test(t, func(t *testing.T) {
		ctx, stop := context.WithCancel(t.Context())
		hub := &hubFixture{t: t, tokens: auth.NewTokenIssuer("secret", clock.System{}), guildID: uuid.New(), stop: stop}
		hub.Hub = realtime.NewHub(realtime.HubOptions{
			Tokens: hub.tokens, Clock: clock.System{}, Logger: slog.New(slog.DiscardHandler),
			FindForbiddenSubscriptions: hub.findForbiddenSubscriptions,
		})
		var group sync.WaitGroup
		group.Go(func() { hub.Run(ctx) })
		t.Cleanup(group.Wait)
		test(t, hub)
	})
}

func (f *hubFixture) findForbiddenSubscriptions(_ context.Context, subscriptions []realtime.Subscription) (map[realtime.Subscription]bool, error) {
	if f.isDatabaseDown.Load() {
		return nil, errors.New("connection refused")
	}
	isForbidden := map[realtime.Subscription]bool{}
	for _, subscription := range subscriptions {
		isForbidden[subscription] = f.isRosterEmpty.Load()
	}
	return isForbidden, nil
}

// pipeResponse lets websocket.Upgrader take over one end of a net.Pipe.
type pipeResponse struct {
	http.ResponseWriter
	connection net.Conn
}

func (r pipeResponse) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return r.connection, bufio.NewReadWriter(bufio.NewReader(r.connection), bufio.NewWriter(r.connection)), nil
}

// openSocket has no buffer: the server's write blocks until the test reads.
func (f *hubFixture) openSocket() *testsupport.Socket {
	clientEnd, serverEnd := net.Pipe()
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		assert.NoError(f.t, err)
		socket, err := new(websocket.Upgrader).Upgrade(pipeResponse{connection: serverEnd}, request, nil)
		assert.NoError(f.t, err)
		f.Accept(socket)
	}()
	dialer := &websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	socket := testsupport.DialSocket(f.t, dialer, "http://localhost/live")
	// The default handler's reply would block once the server has stopped reading.
	socket.SetCloseHandler(func(int, string) error { return nil })
	return socket
}

func (f *hubFixture) requestSubscription() *testsupport.Socket {
	accessToken, err := f.tokens.IssueAccessToken(uuid.New())
	require.NoError(f.t, err)
	return f.openSocket().SendJSON(api.LiveSubscribeMessage{AccessToken: accessToken, GuildID: f.guildID})
}

func (f *hubFixture) publishRatingChange(category api.Category) {
	f.HandleEvent(realtime.Event{GuildID: f.guildID, Category: category})
}

package testsupport

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
)

const socketReadTimeout = 30 * time.Second

// Socket is a client of GET /live.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// DialSocket opens a WebSocket to an http:// URL.
func DialSocket(t testing.TB, dialer *websocket.Dialer, httpURL string) *Socket {
	t.Helper()
	connection, response, err := dialer.DialContext(t.Context(), "ws"+strings.TrimPrefix(httpURL, "http"), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Conn: connection, t: t}
}

// SendJSON sends one message.
func (s *Socket) SendJSON(message any) *Socket {
	s.t.Helper()
	require.NoError(s.t, s.WriteJSON(message))
	return s
}

// RequireSubscribed fails the test unless the next event confirms the subscription.
func (s *Socket) RequireSubscribed() *Socket {
	s.t.Helper()
	require.Equal(s.t, api.LiveEventTypeSubscribed, s.ReadEvent().Type)
	return s
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() api.LiveEvent {
	s.t.Helper()
	event, err := s.readEvent()
	require.NoError(s.t, err)
	return event
}

// WaitForEvent returns the next event of eventType, and discards the events before it.
func (s *Socket) WaitForEvent(eventType api.LiveEventType) api.LiveEvent {
	s.t.Helper()
	for {
		if event := s.ReadEvent(); event.Type == eventType {
			return event
		}
	}
}

// RequireClose fails the test unless the server closes with expectedCode. It returns the events
// that arrived first.
func (s *Socket) RequireClose(expectedCode int) (events []api.LiveEvent) {
	s.t.Helper()
	for {
		event, err := s.readEvent()
		if err != nil {
			require.True(s.t, websocket.IsCloseError(err, expectedCode), "expected close code=%d, actual error=%v", expectedCode, err)
			return events
		}
		events = append(events, event)
	}
}

func (s *Socket) readEvent() (event api.LiveEvent, err error) {
	_ = s.SetReadDeadline(time.Now().Add(socketReadTimeout))
	err = s.ReadJSON(&event)
	return event, err
}

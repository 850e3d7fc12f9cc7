package realtime

import (
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"witmark/server/api"
)

const (
	// pingInterval is below the 60 seconds after which common load balancers close a connection.
	pingInterval = 25 * time.Second
	pongTimeout  = 60 * time.Second
	writeTimeout = 10 * time.Second
	closeTimeout = time.Second
)

type closeReason struct {
	code int
	text string
}

var (
	reasonUnauthorized   = closeReason{4401, "accessToken is missing, invalid or expired"}
	reasonNotInGuild     = closeReason{4404, "the user is not in the guild"}
	reasonInvalidMessage = closeReason{websocket.ClosePolicyViolation, "expected one LiveSubscribeMessage"}
	reasonUnavailable    = closeReason{websocket.CloseTryAgainLater, "the database is unavailable"}
	reasonShutdown       = closeReason{websocket.CloseGoingAway, "the server is shutting down"}
)

// connection is one WebSocket. While idle it has only a reader goroutine: a permanent writer
// goroutine would add half as much memory again.
type connection struct {
	socket *websocket.Conn

	mutex sync.Mutex
	// pendingEvents has no duplicates, so a slow client costs at most one event per category, plus one.
	pendingEvents []Event
	hasWriter     bool
	isClosing     bool
}

// sendEvent queues event without blocking.
func (c *connection) sendEvent(event Event) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isClosing || slices.Contains(c.pendingEvents, event) {
		return
	}
	c.pendingEvents = append(c.pendingEvents, event)
	if !c.hasWriter {
		c.hasWriter = true
		go c.writePendingEvents()
	}
}

// writePendingEvents must be called only by the goroutine for which hasWriter was set.
func (c *connection) writePendingEvents() {
	for events := c.takePendingEvents(); len(events) > 0; events = c.takePendingEvents() {
		for _, event := range events {
			c.writeMessage(event.toLiveEvent())
		}
	}
}

func (c *connection) takePendingEvents() []Event {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	events := c.pendingEvents
	c.pendingEvents = nil
	c.hasWriter = len(events) > 0
	return events
}

// writeMessage closes the socket on failure, which ends the reader.
func (c *connection) writeMessage(message api.LiveEvent) {
	_ = c.socket.SetWriteDeadline(time.Now().Add(writeTimeout))
	if err := c.socket.WriteJSON(message); err != nil {
		_ = c.socket.Close()
	}
}

// startClose sends a close frame without blocking, and gives the client closeTimeout to answer it.
func (c *connection) startClose(reason closeReason) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isClosing {
		return
	}
	c.isClosing = true
	go c.writeCloseFrame(reason)
	time.AfterFunc(closeTimeout, func() { _ = c.socket.Close() })
}

func (c *connection) writeCloseFrame(reason closeReason) {
	frame := websocket.FormatCloseMessage(reason.code, reason.text)
	_ = c.socket.WriteControl(websocket.CloseMessage, frame, time.Now().Add(closeTimeout))
}

// readUntilClosed handles control frames until the socket closes or the client stops answering pings.
func (c *connection) readUntilClosed() {
	pingTimer := time.AfterFunc(pingInterval, func() {
		_ = c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
	})
	defer pingTimer.Stop()
	_ = c.socket.SetReadDeadline(time.Now().Add(pongTimeout))
	c.socket.SetPongHandler(func(string) error {
		pingTimer.Reset(pingInterval)
		return c.socket.SetReadDeadline(time.Now().Add(pongTimeout))
	})
	for {
		if _, _, err := c.socket.NextReader(); err != nil {
			return
		}
		c.startClose(reasonInvalidMessage)
	}
}

package realtime

import (
	"context"
	"encoding/json"
	"time"

	"github.com/gorilla/websocket"

	"witmark/server/api"
)

const (
	maxMessageBytes      = 4 << 10
	subscribeTimeout     = 5 * time.Second
	authorizationTimeout = 5 * time.Second
)

// Accept takes ownership of socket and returns at once, so that net/http can free the request's
// buffers and goroutine.
func (h *Hub) Accept(socket *websocket.Conn) {
	// The handshake is the first writer, so that no event precedes "subscribed".
	client := &connection{socket: socket, hasWriter: true}
	if !h.registry.addConnection(client) {
		client.startClose(reasonShutdown)
		return
	}
	go h.runHandshake(client)
}

func (h *Hub) runHandshake(client *connection) {
	candidate, refusal := h.readSubscriber(client)
	if refusal == nil {
		refusal = h.authorizeSubscription(candidate.Subscription)
	}
	if refusal != nil {
		client.writeCloseFrame(*refusal)
		h.registry.closeConnection(client)
		return
	}
	h.registry.addSubscriber(candidate)
	client.writeMessage(api.LiveEvent{Type: api.LiveEventTypeSubscribed, GuildID: candidate.GuildID})
	// The reader gets a new goroutine, because the handshake has grown the stack of this one.
	go func() {
		client.readUntilClosed()
		h.registry.removeSubscriber(candidate)
		h.registry.closeConnection(client)
	}()
	client.writePendingEvents()
}

func (h *Hub) readSubscriber(client *connection) (*subscriber, *closeReason) {
	client.socket.SetReadLimit(maxMessageBytes)
	_ = client.socket.SetReadDeadline(time.Now().Add(subscribeTimeout))
	_, payload, err := client.socket.ReadMessage()
	if err != nil {
		return nil, &reasonUnauthorized
	}
	var message api.LiveSubscribeMessage
	if err := json.Unmarshal(payload, &message); err != nil {
		return nil, &reasonInvalidMessage
	}
	claims, err := h.options.Tokens.VerifyAccessToken(message.AccessToken)
	if err != nil {
		return nil, &reasonUnauthorized
	}
	subscription := Subscription{GuildID: message.GuildID, UserID: claims.UserID}
	return &subscriber{connection: client, Subscription: subscription, tokenExpiresAt: claims.ExpiresAt}, nil
}

func (h *Hub) authorizeSubscription(subscription Subscription) *closeReason {
	ctx, cancel := context.WithTimeout(context.Background(), authorizationTimeout)
	defer cancel()
	isForbidden, err := h.options.FindForbiddenSubscriptions(ctx, []Subscription{subscription})
	if err != nil {
		h.options.Logger.Warn("subscription refused", "guild_id", subscription.GuildID, "error", err)
		return &reasonUnavailable
	}
	if isForbidden[subscription] {
		return &reasonNotInGuild
	}
	return nil
}

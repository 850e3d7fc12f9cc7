package main

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/dev/standin"
	"witmark/server/internal/apple"
)

func newDevRoutes(t *testing.T) devRoutes {
	clock := &offsetClock{}
	standIns, err := standin.Start(clock)
	require.NoError(t, err)
	t.Cleanup(standIns.Close)
	return devRoutes{clock: clock, standIns: standIns}
}

func serveRequest(routes devRoutes, request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	addDevRoutes(http.NotFoundHandler(), routes).ServeHTTP(recorder, request)
	return recorder
}

func postJSON(t *testing.T, routes devRoutes, path, body string) (result map[string]string) {
	response := serveRequest(routes, httptest.NewRequest(http.MethodPost, path, strings.NewReader(body)))
	require.Equal(t, http.StatusOK, response.Code, response.Body.String())
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &result))
	return result
}

func TestClockRouteSetsTheServerClock(t *testing.T) {
	routes := newDevRoutes(t)

	postJSON(t, routes, "/dev/clock", `{"now":"2040-06-01T12:00:00Z"}`)

	require.Equal(t, 2040, routes.clock.Now().Year())
}

func TestReceiptRouteRenewsTheGivenSubscription(t *testing.T) {
	routes := newDevRoutes(t)

	result := postJSON(t, routes, "/dev/receipts", `{"productId":"yearly","expiresAt":"2040-06-01T12:00:00Z","originalTransactionId":"first"}`)

	entitlement, err := routes.standIns.Receipts.VerifyReceipt(t.Context(), result["receipt"])
	require.NoError(t, err)
	require.Equal(t, "first", entitlement.OriginalTransactionID)
}

func TestAppleCredentialsPassVerification(t *testing.T) {
	routes := newDevRoutes(t)
	client, err := apple.NewClient(routes.standIns.Apple.Config, routes.clock)
	require.NoError(t, err)

	result := postJSON(t, routes, "/dev/apple-credentials", `{"subject":"ada","email":"ada@example.com","nonce":"raw"}`)

	identity, err := client.VerifyIdentityToken(t.Context(), result["identityToken"], "raw")
	require.NoError(t, err)
	require.Equal(t, apple.Identity{Subject: "ada", VerifiedEmail: new("ada@example.com")}, identity)
}

func TestOnlyLocalPagesMayCallTheServer(t *testing.T) {
	routes := newDevRoutes(t)

	for origin, expectedStatus := range map[string]int{
		"http://localhost:8081":    http.StatusOK,
		"http://127.0.0.1:8081":    http.StatusOK,
		"http://localhost.example": http.StatusForbidden,
	} {
		request := httptest.NewRequest(http.MethodGet, "http://127.0.0.1:8080/dev/logins", nil)
		request.Header.Set("Origin", origin)
		require.Equal(t, expectedStatus, serveRequest(routes, request).Code, "origin=%s", origin)
	}
}

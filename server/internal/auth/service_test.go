package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
)

var (
	withOneRequestPerIP = apitest.WithVariable("SIGN_IN_REQUESTS_PER_IP_PER_HOUR", "1")
	withTrustedLoopback = apitest.WithVariable("TRUSTED_PROXIES", "127.0.0.1")
)

func requestCodeForwardedFor(server *apitest.Server, clientIP string) *apitest.Response {
	return server.Send(http.MethodPost, "/auth/email/start", api.EmailStartRequest{Email: email},
		apitest.Header{Name: "X-Forwarded-For", Value: clientIP})
}

func TestEleventhCodeForOneAddressIsRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 10 {
		server.RequestEmailCode(email)
	}

	response := server.Post("/auth/email/start", api.EmailStartRequest{Email: "ADA@example.com"})

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.Regexp(t, `^[1-9][0-9]*$`, response.Header.Get("Retry-After"))
}

func TestIPRateLimitCoversCodeGuessesAndAppleSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withOneRequestPerIP)
	code := server.RequestEmailCode(email)

	verifyCode(server, code).RequireStatus(http.StatusTooManyRequests)
	server.Post("/auth/apple", server.NewAppleSignInRequest("subject", nil)).RequireStatus(http.StatusTooManyRequests)
}

func TestIPRateLimitIgnoresTheHeaderOfAnUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withOneRequestPerIP)
	requestCodeForwardedFor(server, "192.0.2.1")

	requestCodeForwardedFor(server, "192.0.2.2").RequireStatus(http.StatusTooManyRequests)
}

func TestIPRateLimitSeparatesTheClientsOfATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withOneRequestPerIP, withTrustedLoopback)
	requestCodeForwardedFor(server, "192.0.2.1")

	requestCodeForwardedFor(server, "192.0.2.2").RequireStatus(http.StatusNoContent)
}

func TestIPRateLimitCountsAnIPv6NetworkAsOneClient(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withOneRequestPerIP, withTrustedLoopback)
	requestCodeForwardedFor(server, "2001:db8::1")

	requestCodeForwardedFor(server, "2001:db8::2").RequireStatus(http.StatusTooManyRequests)
}

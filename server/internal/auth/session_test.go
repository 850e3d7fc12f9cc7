package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

const day = 24 * time.Hour

func requestRefresh(server *apitest.Server, tokens api.TokenPair) *apitest.Response {
	return server.Post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: tokens.RefreshToken})
}

func refreshTokens(server *apitest.Server, tokens api.TokenPair) api.TokenPair {
	return apitest.Decode[api.TokenPair](requestRefresh(server, tokens))
}

func signOut(server *apitest.Server, tokens api.TokenPair) *apitest.Response {
	return server.Post("/auth/sign-out", api.RefreshTokenRequest{RefreshToken: tokens.RefreshToken})
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tokens := server.SignInByEmail(email)

	server.Clock.Advance(15 * time.Minute)

	getCurrentUser(server, tokens.AccessToken).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestRefreshReturnsAValidAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tokens := server.SignInByEmail(email)
	server.Clock.Advance(89 * day)

	getCurrentUser(server, refreshTokens(server, tokens).AccessToken).RequireStatus(http.StatusOK)
}

func TestRefreshTokenExpiresAfter90Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tokens := server.SignInByEmail(email)

	server.Clock.Advance(90 * day)

	requestRefresh(server, tokens).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestRefreshTokenIsNotAnAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	getCurrentUser(server, server.SignInByEmail(email).RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestRefreshWithALostResponseCanBeRetriedDaysLater(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.SignInByEmail(email)
	refreshTokens(server, first)
	server.Clock.Advance(7 * day)

	retried := refreshTokens(server, first)

	requestRefresh(server, retried).RequireStatus(http.StatusOK)
}

func TestDelayedDuplicateRefreshKeepsTheEarlierSuccessorValid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.SignInByEmail(email)
	successor := refreshTokens(server, first)

	refreshTokens(server, first)

	requestRefresh(server, successor).RequireStatus(http.StatusOK)
}

func TestUsingASuccessorInvalidatesItsPredecessor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.SignInByEmail(email)

	refreshTokens(server, refreshTokens(server, first))

	requestRefresh(server, first).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestUsingASuccessorInvalidatesTheOtherSuccessors(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.SignInByEmail(email)
	used, unused := refreshTokens(server, first), refreshTokens(server, first)

	refreshTokens(server, used)

	requestRefresh(server, unused).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSignOutRevokesEveryTokenOfTheSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.SignInByEmail(email)
	successor := refreshTokens(server, first)

	signOut(server, first).RequireStatus(http.StatusNoContent)

	requestRefresh(server, first).RequireStatus(http.StatusUnauthorized)
	requestRefresh(server, successor).RequireStatus(http.StatusUnauthorized)
}

func TestSignOutKeepsTheSessionOfAnotherDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, tablet := server.SignInByEmail(email), server.SignInByEmail(email)

	signOut(server, phone)

	requestRefresh(server, tablet).RequireStatus(http.StatusOK)
}

func TestSignOutWithAnInvalidTokenSucceeds(t *testing.T) {
	t.Parallel()

	signOut(apitest.NewServer(t), api.TokenPair{RefreshToken: "invalid"}).RequireStatus(http.StatusNoContent)
}

func TestCleanupJobDeletesOnlyExpiredCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestEmailCode("expired@example.com")
	server.Clock.Advance(10 * time.Minute)
	server.RequestEmailCode(email)

	require.NoError(t, server.RunJob("delete_expired_credentials"))

	require.Equal(t, []string{email}, testsupport.ListValues[string](t, server.Pool, `SELECT email FROM email_codes`))
}

func TestCleanupJobDeletesOnlySessionsUnusedFor90Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInByEmail("expired@example.com")
	active := server.SignInByEmail(email)
	server.Clock.Advance(89 * day)
	refreshTokens(server, active)
	server.Clock.Advance(day)

	require.NoError(t, server.RunJob("delete_expired_credentials"))

	actual := testsupport.ListValues[string](t, server.Pool, `SELECT user_id::text FROM sessions`)
	require.Equal(t, []string{active.UserID.String()}, actual)
}

package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

const email = "ada@example.com"

func verifyCode(server *apitest.Server, code string) *apitest.Response {
	return server.Post("/auth/email/verify", api.EmailVerifyRequest{Email: email, Code: code})
}

func changeFirstDigit(code string) string {
	return fmt.Sprint((code[0]-'0'+1)%10, code[1:])
}

func getCurrentUser(server *apitest.Server, accessToken string) *apitest.Response {
	return server.Send(http.MethodGet, "/me", nil, apitest.Header{Name: "Authorization", Value: "Bearer " + accessToken})
}

func TestFirstSignInCreatesAnAccountWithoutADisplayName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	tokens := server.SignInByEmail(email)

	user := apitest.Decode[api.User](getCurrentUser(server, tokens.AccessToken))
	require.Equal(t, tokens.UserID, user.ID)
	require.Equal(t, email, user.Email.MustGet())
	require.True(t, user.DisplayName.IsNull())
}

func TestAddressesThatDifferInCaseAndSpacesShareAnAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.Equal(t, server.SignInByEmail(email).UserID, server.SignInByEmail(" Ada@Example.COM ").UserID)
}

func TestSignInStoresTheTimezone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := api.EmailVerifyRequest{Email: email, Code: server.RequestEmailCode(email), Timezone: new("Asia/Tokyo")}

	tokens := apitest.Decode[api.TokenPair](server.Post("/auth/email/verify", request))

	require.Equal(t, "Asia/Tokyo", apitest.Decode[api.User](getCurrentUser(server, tokens.AccessToken)).Timezone)
}

func TestInvalidTimezoneDoesNotConsumeTheCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestEmailCode(email)

	server.Post("/auth/email/verify", api.EmailVerifyRequest{Email: email, Code: code, Timezone: new("Local")}).
		RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestConcurrentUsesOfACodeSucceedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestEmailCode(email)

	statuses := testsupport.RunConcurrently(10, func(int) int { return verifyCode(server, code).Status })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 9}, testsupport.CountValues(statuses))
}

func TestCodeIsValidJustBeforeTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestEmailCode(email)

	server.Clock.Advance(10*time.Minute - time.Second)

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestEmailCode(email)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, api.ErrorCodeEmailCodeExpired)
}

func TestCodeIsValidAfterFourWrongGuesses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestEmailCode(email)

	for range 4 {
		verifyCode(server, changeFirstDigit(code)).RequireError(http.StatusUnauthorized, api.ErrorCodeEmailCodeInvalid)
	}

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterFiveConcurrentWrongGuesses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestEmailCode(email)

	testsupport.RunConcurrently(5, func(int) *apitest.Response { return verifyCode(server, changeFirstDigit(code)) })

	verifyCode(server, code).RequireError(http.StatusUnauthorized, api.ErrorCodeEmailCodeExpired)
}

func TestNewCodeResetsTheGuessCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	wrongCode := changeFirstDigit(server.RequestEmailCode(email))
	for range 5 {
		verifyCode(server, wrongCode)
	}

	verifyCode(server, server.RequestEmailCode(email)).RequireStatus(http.StatusOK)
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	verifyCode(server, server.RequestEmailCode("grace@example.com")).RequireStatus(http.StatusUnauthorized)
}

func TestAddressThatTheMailServerRefusesIsInvalid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Post("/auth/email/start", api.EmailStartRequest{Email: "ada@example.invalid"})

	require.Contains(t, response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest), "email:")
}

package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/auth"
	"witmark/server/internal/testsupport"
)

const subject = "001234.abcdef"

func signInWithApple(server *apitest.Server, extraClaims map[string]any) uuid.UUID {
	return apitest.Decode[api.TokenPair](server.Post("/auth/apple", server.NewAppleSignInRequest(subject, extraClaims))).UserID
}

func TestConcurrentFirstAppleSignInsCreateOneAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	userIDs := testsupport.RunConcurrently(8, func(int) uuid.UUID { return signInWithApple(server, nil) })

	require.Len(t, testsupport.CountValues(userIDs), 1)
}

func TestUnknownSubjectIsLinkedByVerifiedEmail(t *testing.T) {
	t.Parallel()
	for _, emailVerified := range []any{true, "true"} {
		t.Run(fmt.Sprintf("%T", emailVerified), func(t *testing.T) {
			server := apitest.NewServer(t)
			expected := server.SignInByEmail(email).UserID

			actual := signInWithApple(server, map[string]any{"email": "Ada@Example.com", "email_verified": emailVerified})

			require.Equal(t, expected, actual)
		})
	}
}

func TestUnverifiedEmailIsNotLinked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	emailUserID := server.SignInByEmail(email).UserID

	require.NotEqual(t, emailUserID, signInWithApple(server, map[string]any{"email": email, "email_verified": "false"}))
}

func TestKnownSubjectKeepsItsAccountWhenItsEmailBelongsToAnother(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := signInWithApple(server, nil)
	server.SignInByEmail(email)

	require.Equal(t, expected, signInWithApple(server, map[string]any{"email": email, "email_verified": true}))
}

func TestIdentityTokenWithAWrongClaimIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for claim, value := range map[string]any{
		"iss": "https://issuer.example", "aud": "com.example.other", "exp": testsupport.StartTime.Unix() - 1, "nonce": "raw-nonce", "sub": "",
	} {
		response := server.Post("/auth/apple", server.NewAppleSignInRequest(subject, map[string]any{claim: value}))
		require.Equal(t, http.StatusUnauthorized, response.Status, "claim=%s", claim)
	}
}

func TestIdentityTokenWithAWrongSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.NewAppleSignInRequest(subject, nil)
	segments := strings.Split(request.IdentityToken, ".")
	segments[2] = strings.Split(server.NewAppleSignInRequest("other", nil).IdentityToken, ".")[2]
	request.IdentityToken = strings.Join(segments, ".")

	server.Post("/auth/apple", request).RequireError(http.StatusUnauthorized, api.ErrorCodeAppleTokenInvalid)
}

func TestAppleSignInSucceedsWhenTheCodeExchangeFails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.NewAppleSignInRequest(subject, nil)
	request.AuthorizationCode = new("unknown")

	server.Post("/auth/apple", request).RequireStatus(http.StatusOK)
}

func TestAppleSignInIsUnavailableWhileAppleIsUnreachable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.StandIns.Apple.Close()

	server.StartPeer().Post("/auth/apple", server.NewAppleSignInRequest(subject, nil)).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestAppleSignInIsUnavailableWithoutAClientID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithVariable("APPLE_CLIENT_ID", ""))

	server.Post("/auth/apple", server.NewAppleSignInRequest(subject, nil)).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestAccountDeletionRevokesTheAppleToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.SignInAs(signInWithApple(server, nil)).Delete("/me").RequireStatus(http.StatusNoContent)

	server.WaitUntil(func() bool { return len(listPendingRevocations(t, server)) == 0 })
	require.Equal(t, []string{subject}, server.StandIns.Apple.ListRevokedSubjects())
}

func TestFailedRevocationStaysPending(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignInAs(signInWithApple(server, nil))
	server.StandIns.Apple.Close()
	user.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Error(t, server.RunJob(auth.AppleRevocationJobName))

	require.Len(t, listPendingRevocations(t, server), 1)
}

func listPendingRevocations(t *testing.T, server *apitest.Server) []string {
	return testsupport.ListValues[string](t, server.Pool, `SELECT refresh_token FROM apple_revocations`)
}

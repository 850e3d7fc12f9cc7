package httpapi_test

import (
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/dev/apitest"
)

func getRequestID(server *apitest.Server, sentRequestID string) string {
	response := server.Send(http.MethodGet, "/health", nil, apitest.Header{Name: "X-Request-Id", Value: sentRequestID})
	return response.Header.Get("X-Request-Id")
}

func TestRequestIDOfTheLoadBalancerIsKept(t *testing.T) {
	t.Parallel()

	require.Equal(t, "balancer-42", getRequestID(apitest.NewServer(t), "balancer-42"))
}

func TestMalformedRequestIDIsReplaced(t *testing.T) {
	t.Parallel()

	require.NoError(t, uuid.Validate(getRequestID(apitest.NewServer(t), `" level=ERROR`)))
}

func TestLogHasNoAddressOrToken(t *testing.T) {
	t.Parallel()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = logFile.Close() })
	server := apitest.NewServer(t, func(setup *apitest.Setup) {
		setup.Dependencies.Logger = slog.New(slog.NewJSONHandler(logFile, nil))
	})

	tokens := server.SignInByEmail("ada@example.com")
	server.Post("/auth/email/start", map[string]string{"email": "ada@example.invalid"})
	server.Post("/auth/refresh", map[string]string{"refreshToken": tokens.RefreshToken + strings.Repeat("a", 2048)})
	server.Send(http.MethodGet, "/me?token="+tokens.AccessToken, nil, apitest.Header{Name: "Authorization", Value: "Bearer " + tokens.AccessToken})

	var log []byte
	server.WaitUntil(func() bool {
		log, _ = os.ReadFile(logFile.Name())
		return strings.Contains(string(log), `"route":"GET /me"`)
	})
	for _, secret := range []string{"ada@", tokens.AccessToken, tokens.RefreshToken} {
		require.NotContains(t, string(log), secret)
	}
}

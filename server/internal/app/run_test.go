package app_test

import (
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/dev/apitest"
	"witmark/server/internal/app"
	"witmark/server/internal/postgres"
	"witmark/server/internal/testsupport"
)

func TestShutdownCompletesARequestInProgress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	blockingTx, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	require.NoError(t, postgres.LockUser(t.Context(), blockingTx, user.ID))
	statuses := make(chan int, 1)
	go func() {
		defer close(statuses)
		statuses <- user.Patch("/me", map[string]any{"reminderTime": "08:30"}).Status
	}()
	testsupport.WaitForLockWaiters(t, server.Pool, 1)

	server.StartShutdown()
	server.WaitUntil(func() bool { return !acceptsConnections(strings.TrimPrefix(server.URL, "http://")) })
	require.NoError(t, blockingTx.Rollback(t.Context()))

	require.Equal(t, http.StatusOK, <-statuses)
}

func acceptsConnections(address string) bool {
	connection, err := net.Dial("tcp", address)
	return err == nil && connection.Close() == nil
}

func TestMetricsCountRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser().Get("/ratings/history/history").RequireStatus(http.StatusOK)

	response, err := http.Get(server.MetricsURL)

	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.Contains(t, string(body), `witmark_http_request_duration_seconds_count{route="GET /ratings/:category/history",status="200"} 1`)
}

func TestMetricsAreNotServedOnTheAPIAddress(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).Get("/metrics").RequireStatus(http.StatusNotFound)
}

func TestListenNamesTheVariableOfAnAddressInUse(t *testing.T) {
	occupied, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer occupied.Close()

	_, err = app.Listen(app.Config{HTTPAddr: occupied.Addr().String(), MetricsAddr: "127.0.0.1:0"})

	require.ErrorContains(t, err, "cannot listen on HTTP_ADDR="+occupied.Addr().String())
}

func TestServerRefusesToStartWithAPendingMigration(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, err := server.Pool.Exec(t.Context(), `UPDATE schema_migrations SET version = version - 1`)
	require.NoError(t, err)

	_, err = app.New(t.Context(), server.Config, server.Dependencies)

	require.ErrorContains(t, err, "run `witmark migrate`")
}

func TestServerStartsOnANewerSchema(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, err := server.Pool.Exec(t.Context(), `UPDATE schema_migrations SET version = version + 1`)
	require.NoError(t, err)

	server.StartPeer().Get("/ready").RequireStatus(http.StatusNoContent)
}

package dataexport_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/dataexport"
	"witmark/server/internal/objectstore"
	"witmark/server/internal/testsupport"
)

type document map[string][]map[string]any

func newServer(t *testing.T) *apitest.Server {
	return apitest.NewServer(t, apitest.WithBucket(apitest.NewBucket(t)))
}

func downloadNewExport(t *testing.T, user *apitest.User) *apitest.Response {
	require.Equal(t, api.DataExportStatusReady, user.ExportData())
	return user.Get("/me/export/file").RequireStatus(http.StatusOK)
}

// insertPendingExport simulates a request whose task was lost from Redis.
func insertPendingExport(t *testing.T, server *apitest.Server, user *apitest.User) {
	_, err := server.Pool.Exec(t.Context(), `
		INSERT INTO data_exports (user_id, id, status, requested_at, expires_at)
		VALUES ($1, gen_random_uuid(), 'pending', $2, $3)`, user.ID, server.Clock.Now(), server.Clock.Now().Add(24*time.Hour))
	require.NoError(t, err)
}

func TestExportHasASectionForEveryUserTable(t *testing.T) {
	t.Parallel()
	server := newServer(t)

	sections := apitest.Decode[document](downloadNewExport(t, server.CreateUser()))

	require.ElementsMatch(t, testsupport.ListUserTables(t, server.Pool), slices.Collect(maps.Keys(sections)))
}

func TestExportOmitsAppleTokens(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	tokens := apitest.Decode[api.TokenPair](server.Post("/auth/apple", server.NewAppleSignInRequest("subject", nil)))
	appleToken := testsupport.ListValues[string](t, server.Pool, `SELECT refresh_token FROM apple_identities`)[0]

	require.NotContains(t, string(downloadNewExport(t, server.SignInAs(tokens.UserID)).Body), appleToken)
}

func TestUserCannotDownloadAnotherUsersExport(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	downloadNewExport(t, server.CreateUser())

	server.CreateUser().Get("/me/export/file").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSecondRequestReturnsThePendingExport(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	user := server.CreateUser()
	insertPendingExport(t, server, user)
	server.Clock.Advance(time.Minute)

	require.Equal(t, testsupport.StartTime, apitest.Decode[api.DataExport](user.Post("/me/export", nil)).RequestedAt)
}

func TestScheduledRunBuildsAnExportWhoseTaskWasLost(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	user := server.CreateUser()
	insertPendingExport(t, server, user)

	require.NoError(t, server.RunJob(dataexport.BuildJobName))

	user.Get("/me/export/file").RequireStatus(http.StatusOK)
}

func TestNewExportDeletesThePreviousObject(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	user := server.CreateUser()
	downloadNewExport(t, user)
	downloadNewExport(t, user)

	require.NoError(t, server.RunJob(objectstore.DeletionJobName))

	require.Len(t, server.ListObjectKeys(), 1)
}

func TestExportCannotBeDownloadedAfter24Hours(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	user := server.CreateUser()
	downloadNewExport(t, user)

	server.Clock.Advance(24 * time.Hour)

	user.Get("/me/export/file").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestJobsDeleteTheExportAfter24Hours(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	downloadNewExport(t, server.CreateUser())
	server.Clock.Advance(24 * time.Hour)

	require.NoError(t, server.RunJob("delete_expired_exports"))
	require.NoError(t, server.RunJob(objectstore.DeletionJobName))

	require.Empty(t, server.ListObjectKeys())
	require.Empty(t, testsupport.ListValues[string](t, server.Pool, `SELECT status FROM data_exports`))
}

func TestEverySectionHasTheUsersRows(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	server.CreateBank(2)

	sections := apitest.Decode[document](downloadNewExport(t, server.CreateUserWithAllData("ada@example.com")))

	for tableName, rows := range sections {
		require.NotEmpty(t, rows, "table=%s", tableName)
	}
}

func TestExportHasNoRowOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	server.CreateBank(2)
	user := server.CreateUser()
	expected := apitest.Decode[document](downloadNewExport(t, user))

	server.CreateUserWithAllData("grace@example.com")

	require.Equal(t, expected, apitest.Decode[document](downloadNewExport(t, user)))
}

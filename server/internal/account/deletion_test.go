package account_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/objectstore"
	"witmark/server/internal/testsupport"
)

const email = "ada@example.com"

func newServerWithBank(t *testing.T) *apitest.Server {
	server := apitest.NewServer(t, apitest.WithBucket(apitest.NewBucket(t)))
	server.CreateBank(2)
	return server
}

// listTablesContaining searches every column of every table in the schema for text.
func listTablesContaining(t *testing.T, server *apitest.Server, text string) []string {
	tableNames := testsupport.ListValues[string](t, server.Pool, `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)
	return slices.DeleteFunc(tableNames, func(tableName string) bool {
		query := `SELECT NOT EXISTS (SELECT FROM ` + tableName + ` AS record WHERE strpos(record::text, $1) > 0)`
		return testsupport.ListValues[bool](t, server.Pool, query, text)[0]
	})
}

func TestDeletionRemovesTheUserFromEveryTable(t *testing.T) {
	t.Parallel()
	server := newServerWithBank(t)
	user := server.CreateUserWithAllData(email)
	require.ElementsMatch(t, testsupport.ListUserTables(t, server.Pool), listTablesContaining(t, server, user.ID.String()),
		"CreateUserWithAllData must fill every table that holds users' rows")

	user.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Empty(t, listTablesContaining(t, server, user.ID.String()))
	require.Empty(t, listTablesContaining(t, server, email))
}

func TestDeletionRemovesOnlyTheUsersFiles(t *testing.T) {
	t.Parallel()
	server := newServerWithBank(t)
	server.CreateUserWithAllData("grace@example.com")
	expectedKeys := server.ListObjectKeys()

	server.CreateUserWithAllData(email).Delete("/me").RequireStatus(http.StatusNoContent)

	server.WaitUntil(func() bool { return slices.Equal(expectedKeys, server.ListObjectKeys()) })
}

func TestDeletionKeepsTheRowsOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := newServerWithBank(t)
	otherUser := server.CreateUserWithAllData("grace@example.com")

	server.CreateUserWithAllData(email).Delete("/me").RequireStatus(http.StatusNoContent)

	require.ElementsMatch(t, testsupport.ListUserTables(t, server.Pool), listTablesContaining(t, server, otherUser.ID.String()))
}

func TestDeletionRevokesRefreshTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tokens := server.SignInByEmail(email)

	server.SignInAs(tokens.UserID).Delete("/me").RequireStatus(http.StatusNoContent)

	server.Post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: tokens.RefreshToken}).
		RequireError(http.StatusUnauthorized, api.ErrorCodeAccountDeleted)
}

func TestDeletionPassesAGuildToTheEarliestGuildMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, earliest := server.CreateUser(), server.CreateUser()
	guild := owner.CreateGuild(earliest, server.CreateUser())

	owner.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Equal(t, earliest.ID, earliest.GetGuild(guild).OwnerID)
}

func TestRequestsConcurrentWithDeletionLeaveNoRowOrFile(t *testing.T) {
	t.Parallel()
	server := newServerWithBank(t)
	for range 10 {
		user := server.CreateUser()
		attempt := apitest.NewAttempt(user.IssueCards(1)[0], testsupport.CorrectIndex)
		requests := []func() *apitest.Response{
			user.UploadValidPhoto,
			func() *apitest.Response { return user.Post("/me/export", nil) },
			func() *apitest.Response { return user.Delete("/me") },
			func() *apitest.Response { return user.Get("/feed") },
			func() *apitest.Response { return user.Post("/attempts", attempt) },
			func() *apitest.Response { return user.Post("/guilds", api.GuildCreateRequest{Name: "Night Owls"}) },
		}

		for _, response := range testsupport.RunConcurrently(len(requests), func(index int) *apitest.Response { return requests[index]() }) {
			require.Less(t, response.Status, http.StatusInternalServerError)
		}
		require.Empty(t, listTablesContaining(t, server, user.ID.String()))
	}

	server.Clock.Set(testsupport.StartTime.AddDate(0, 0, 1))
	require.NoError(t, server.RunJob(objectstore.DeletionJobName))
	require.Empty(t, server.ListObjectKeys())
}

func TestSignInThatWaitsForADeletionFindsItsCodeExpired(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUserWith(testsupport.User{Email: email})
	request := api.EmailVerifyRequest{Email: email, Code: server.RequestEmailCode(email)}

	var deletion, signIn *apitest.Response
	// The deletion reads guilds after it has locked the user, and before it deletes the code.
	testsupport.RunDuringTransaction(t, server.Pool, `LOCK TABLE guilds`,
		func() { deletion = user.Delete("/me") },
		func() { signIn = server.Post("/auth/email/verify", request) })

	deletion.RequireStatus(http.StatusNoContent)
	signIn.RequireError(http.StatusUnauthorized, api.ErrorCodeEmailCodeExpired)
}

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
)

func TestEveryProfileChangeInvalidatesTheCachedLeaderboard(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	user.SetRating(api.CategoryHistory, 1200)
	guild := user.CreateGuild()

	for index, changeProfile := range []func() *apitest.Response{
		func() *apitest.Response {
			return user.Post("/me/display-name", api.DisplayNameRequest{DisplayName: "Ada"})
		},
		func() *apitest.Response { return user.Put("/me/entitlement", server.IssueReceipt("first", time.Hour)) },
		user.UploadValidPhoto,
		func() *apitest.Response { return user.Delete("/me/photo") },
	} {
		cachedEntries := user.GetLeaderboard(guild, api.CategoryHistory)
		changeProfile().RequireStatus(http.StatusOK)
		require.NotEqual(t, cachedEntries, user.GetLeaderboard(guild, api.CategoryHistory), "index=%d", index)
	}
}

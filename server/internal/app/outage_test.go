package app_test

import (
	"cmp"
	"net"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/objectstore"
	"witmark/server/internal/testsupport"
)

// newServerWithProxy puts a proxy between the server and the service that variableName addresses.
func newServerWithProxy(t *testing.T, variableName string) (server *apitest.Server, proxy *testsupport.Proxy) {
	server = apitest.NewServer(t, func(setup *apitest.Setup) {
		value := setup.Environment[variableName]
		if variableName == "SMTP_PORT" {
			proxy = testsupport.NewProxy(t, "127.0.0.1:"+value)
			_, setup.Environment[variableName], _ = net.SplitHostPort(proxy.Addr)
			return
		}
		serviceURL, err := url.Parse(value)
		require.NoError(t, err)
		const defaultRedisPort = "6379"
		proxy = testsupport.NewProxy(t, net.JoinHostPort(serviceURL.Hostname(), cmp.Or(serviceURL.Port(), defaultRedisPort)))
		serviceURL.Host = proxy.Addr
		setup.Environment[variableName] = serviceURL.String()
	})
	return server, proxy
}

func requestEmailCode(user *apitest.User) *apitest.Response {
	return user.Post("/auth/email/start", api.EmailStartRequest{Email: "ada@example.com"})
}

func TestRouteAnswers503DuringAnOutageAndRecovers(t *testing.T) {
	t.Parallel()
	cases := []struct {
		name, variableName string
		sendRequest        func(user *apitest.User) *apitest.Response
	}{
		{"sign-in without Redis", "REDIS_URL", requestEmailCode},
		{"sign-in without SMTP", "SMTP_PORT", requestEmailCode},
		{"export without Redis", "REDIS_URL", func(user *apitest.User) *apitest.Response { return user.Post("/me/export", nil) }},
		{"joining without Redis", "REDIS_URL", func(user *apitest.User) *apitest.Response { return user.JoinGuild(user.ListGuilds()[0].Code) }},
		{"photo upload without Redis", "REDIS_URL", (*apitest.User).UploadValidPhoto},
		{"photo upload without S3", "S3_ENDPOINT_URL", (*apitest.User).UploadValidPhoto},
		{"photo download without S3", "S3_ENDPOINT_URL", func(user *apitest.User) *apitest.Response { return user.Get("/users/" + user.ID.String() + "/photo") }},
		{"export download without S3", "S3_ENDPOINT_URL", func(user *apitest.User) *apitest.Response { return user.Get("/me/export/file") }},
		{"account without PostgreSQL", "DATABASE_URL", func(user *apitest.User) *apitest.Response { return user.Get("/me") }},
		{"readiness without PostgreSQL", "DATABASE_URL", func(user *apitest.User) *apitest.Response { return user.Get("/ready") }},
	}
	for _, testCase := range cases {
		for _, mode := range []testsupport.ProxyMode{testsupport.ProxyClosing, testsupport.ProxyUnresponsive} {
			t.Run(testCase.name+"/"+string(mode), func(t *testing.T) {
				t.Parallel()
				server, proxy := newServerWithProxy(t, testCase.variableName)
				user := server.CreateUser()
				user.CreateGuild()
				user.UploadValidPhoto().RequireStatus(http.StatusOK)
				require.Equal(t, api.DataExportStatusReady, user.ExportData())

				proxy.SetMode(mode)
				testCase.sendRequest(user).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

				proxy.SetMode(testsupport.ProxyForwarding)
				server.WaitUntil(func() bool { return testCase.sendRequest(user).Status < http.StatusMultipleChoices })
			})
		}
	}
}

func TestFailedDeliveryKeepsTheEarlierCodeValid(t *testing.T) {
	t.Parallel()
	server, proxy := newServerWithProxy(t, "SMTP_PORT")
	code := server.RequestEmailCode("ada@example.com")
	proxy.SetMode(testsupport.ProxyClosing)

	requestEmailCode(server.CreateUser()).RequireStatus(http.StatusServiceUnavailable)

	server.Post("/auth/email/verify", api.EmailVerifyRequest{Email: "ada@example.com", Code: code}).RequireStatus(http.StatusOK)
}

func TestSessionRefreshesWithoutRedis(t *testing.T) {
	t.Parallel()
	server, proxy := newServerWithProxy(t, "REDIS_URL")
	tokens := server.SignInByEmail("ada@example.com")

	proxy.SetMode(testsupport.ProxyClosing)

	server.Post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: tokens.RefreshToken}).RequireStatus(http.StatusOK)
}

func TestInstanceStaysReadyWithoutRedis(t *testing.T) {
	t.Parallel()
	server, proxy := newServerWithProxy(t, "REDIS_URL")

	proxy.SetMode(testsupport.ProxyClosing)

	server.Get("/ready").RequireStatus(http.StatusNoContent)
}

func TestJobsRunAgainAfterARedisOutage(t *testing.T) {
	t.Parallel()
	server, proxy := newServerWithProxy(t, "REDIS_URL")
	user := server.CreateUser()
	proxy.SetMode(testsupport.ProxyClosing)
	requestEmailCode(user).RequireStatus(http.StatusServiceUnavailable)

	proxy.SetMode(testsupport.ProxyForwarding)

	require.Equal(t, api.DataExportStatusReady, user.ExportData())
}

func TestExportFailsWithoutS3AndCanBeRequestedAgain(t *testing.T) {
	t.Parallel()
	server, proxy := newServerWithProxy(t, "S3_ENDPOINT_URL")
	user := server.CreateUser()

	proxy.SetMode(testsupport.ProxyClosing)
	require.Equal(t, api.DataExportStatusFailed, user.ExportData())

	proxy.SetMode(testsupport.ProxyForwarding)
	require.Equal(t, api.DataExportStatusReady, user.ExportData())
}

func TestFilesOfAnAccountDeletedDuringAnOutageAreDeletedAfterwards(t *testing.T) {
	t.Parallel()
	for _, variableName := range []string{"S3_ENDPOINT_URL", "REDIS_URL"} {
		t.Run(variableName, func(t *testing.T) {
			server, proxy := newServerWithProxy(t, variableName)
			user := server.CreateUser()
			user.UploadValidPhoto().RequireStatus(http.StatusOK)
			proxy.SetMode(testsupport.ProxyClosing)
			user.Delete("/me").RequireStatus(http.StatusNoContent)
			proxy.SetMode(testsupport.ProxyForwarding)

			require.NoError(t, server.RunJob(objectstore.DeletionJobName))

			require.Empty(t, server.ListObjectKeys())
		})
	}
}

func TestPlayersAnswerAndReadLeaderboardsDuringAnOutage(t *testing.T) {
	t.Parallel()
	for _, variableName := range []string{"REDIS_URL", "SMTP_PORT", "S3_ENDPOINT_URL"} {
		t.Run(variableName, func(t *testing.T) {
			server, proxy := newServerWithProxy(t, variableName)
			server.CreateQuestion()
			user := server.CreateUser()
			guild := user.CreateGuild()
			require.Empty(t, user.GetLeaderboard(guild, api.CategoryHistory))
			proxy.SetMode(testsupport.ProxyUnresponsive)
			defer proxy.SetMode(testsupport.ProxyForwarding)

			user.AnswerNewCards(1, testsupport.CorrectIndex)

			require.Len(t, user.GetLeaderboard(guild, api.CategoryHistory), 1)
		})
	}
}

//go:build unix

package main

import (
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"witmark/server/api"
	"witmark/server/dev/standin"
	"witmark/server/internal/auth"
	"witmark/server/internal/clock"
	"witmark/server/internal/postgres"
	"witmark/server/internal/testsupport"
)

const (
	userCount              = 4
	outageCount            = 3
	attemptsBetweenOutages = 50
)

func TestAttemptsSurviveOutages(t *testing.T) {
	t.Parallel()
	for _, outage := range []outage{
		{"server killed", func(d deployment) { d.server.kill() }, func(d deployment) { d.server.start() }},
		{"PostgreSQL restarted", func(d deployment) { d.cluster.Stop(testsupport.FastShutdown) }, func(d deployment) { d.cluster.Start() }},
		{"PostgreSQL crashed", func(d deployment) { d.cluster.Stop(testsupport.ImmediateShutdown) }, func(d deployment) { d.cluster.Start() }},
	} {
		t.Run(outage.name, func(t *testing.T) {
			t.Parallel()
			deployment := newDeployment(t)

			acknowledgements := answerDuringOutages(t, deployment, outage)

			t.Run("each acknowledged attempt exists exactly once", func(t *testing.T) {
				rows, _ := deployment.connect(t).Query(t.Context(), `SELECT user_id, client_id, delta, rating_after FROM attempts`)
				storedAttempts, err := pgx.CollectRows(rows, pgx.RowToStructByPos[acknowledgement])
				require.NoError(t, err)
				require.ElementsMatch(t, acknowledgements, storedAttempts)
			})
			t.Run("each rating equals 1200 plus its deltas", func(t *testing.T) {
				database := deployment.connect(t)
				for userID, deltaSum := range sumDeltasByUserID(acknowledgements) {
					actual := testsupport.ListValues[int](t, database, `SELECT rating FROM category_ratings WHERE user_id = $1`, userID)
					require.Equal(t, []int{1200 + deltaSum}, actual)
				}
			})
		})
	}
}

func TestServeExitsSuccessfullyOnSIGTERM(t *testing.T) {
	t.Parallel()
	server := newServerProcess(t, buildEnvironment(t, testsupport.NewDatabaseURL(t)))

	require.NoError(t, server.stop(syscall.SIGTERM))
}

// deployment is a server process and a PostgreSQL cluster that no other test uses.
type deployment struct {
	cluster *testsupport.Cluster
	server  *serverProcess
}

type outage struct {
	name       string
	begin, end func(deployment)
}

func newDeployment(t *testing.T) deployment {
	cluster := testsupport.NewCluster(t)
	require.NoError(t, postgres.MigrateUp(cluster.DatabaseURL))
	return deployment{cluster: cluster, server: newServerProcess(t, buildEnvironment(t, cluster.DatabaseURL))}
}

func buildEnvironment(t *testing.T, databaseURL string) map[string]string {
	standIns, err := standin.Start(clock.System{})
	require.NoError(t, err)
	t.Cleanup(standIns.Close)
	environment := standIns.BuildEnvironment()
	environment["DATABASE_URL"] = databaseURL
	environment["REDIS_URL"] = testsupport.GetRedisURL()
	_, environment["REDIS_PREFIX"] = testsupport.NewRedis(t)
	return environment
}

func (d deployment) connect(t *testing.T) postgres.Querier {
	pool, err := postgres.Connect(t.Context(), d.cluster.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// answerDuringOutages returns every acknowledgement of a workload that outage interrupts outageCount
// times. Each outage lasts until a request has failed. Any status but 200 and 503 fails the test.
func answerDuringOutages(t *testing.T, deployment deployment, outage outage) []acknowledgement {
	database := deployment.connect(t)
	testsupport.CreateBank(t, database, []api.Category{api.CategoryHistory}, testsupport.SpreadRatings(3000))
	workload := &workload{server: deployment.server}
	users, ctx := errgroup.WithContext(t.Context())
	for range userCount {
		userID := testsupport.CreateUser(t, database, testsupport.User{MembershipExpiresAt: new(time.Now().Add(time.Hour))}).ID
		accessToken, err := auth.NewTokenIssuer(standin.TokenSecret, clock.System{}).IssueAccessToken(userID)
		require.NoError(t, err)
		users.Go(func() error { return workload.answerUntilStopped(ctx, userID, accessToken) })
	}
	// A user's error cancels ctx, which ends every wait so that users.Wait can report it.
	waitForAttempts := func() {
		expectedCount := workload.countAcknowledgements() + attemptsBetweenOutages
		testsupport.WaitUntil(t, func() bool { return workload.countAcknowledgements() >= expectedCount || ctx.Err() != nil })
	}

	for range outageCount {
		waitForAttempts()
		previousRetryCount := workload.retryCount.Load()
		outage.begin(deployment)
		testsupport.WaitUntil(t, func() bool { return workload.retryCount.Load() > previousRetryCount || ctx.Err() != nil })
		outage.end(deployment)
	}
	waitForAttempts()

	workload.isStopping.Store(true)
	require.NoError(t, users.Wait())
	return workload.acknowledgements
}

func sumDeltasByUserID(acknowledgements []acknowledgement) map[uuid.UUID]int {
	deltaSums := map[uuid.UUID]int{}
	for _, acknowledged := range acknowledgements {
		deltaSums[acknowledged.UserID] += acknowledged.Delta
	}
	return deltaSums
}

package seed_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/dev/seed"
	"witmark/server/internal/question/importer"
)

func startSeededServer(t *testing.T, questionsPerCategory int) *apitest.Server {
	server := apitest.NewServer(t)
	server.CreateBank(questionsPerCategory)
	require.NoError(t, seed.Run(t.Context(), server.Pool, server.Clock.Now()))
	return server
}

func signIn(server *apitest.Server, email string) *apitest.User {
	return server.SignInAs(server.SignInByEmail(email).UserID)
}

func hashAttempts(t *testing.T, server *apitest.Server) string {
	var hash string
	row := server.Pool.QueryRow(t.Context(), `SELECT md5(string_agg(concat(question_id, delta, rated_at), ',' ORDER BY id)) FROM attempts`)
	require.NoError(t, row.Scan(&hash))
	return hash
}

func TestLogins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, err := importer.ImportBank(t.Context(), server.Pool, importer.Options{})
	require.NoError(t, err)
	require.NoError(t, seed.Run(t.Context(), server.Pool, server.Clock.Now()))
	regular := signIn(server, "regular@example.com")

	t.Run("new has no display name", func(t *testing.T) {
		assert.True(t, apitest.Decode[api.User](signIn(server, "new@example.com").Get("/me")).DisplayName.IsNull())
	})
	t.Run("regular has reviews due and a full allowance", func(t *testing.T) {
		page := regular.GetFeed("")

		assert.Positive(t, page.DueReviewCount)
		assert.Equal(t, 10, page.NewRemainingCount.MustGet())
	})
	t.Run("regular has a streak", func(t *testing.T) {
		assert.Equal(t, 12, apitest.Decode[api.Streak](regular.Get("/streak")).CurrentDays)
	})
	t.Run("regular is rated in 21 categories", func(t *testing.T) {
		rows := apitest.Decode[api.RatingList](regular.Get("/ratings")).Ratings

		assert.Len(t, slices.DeleteFunc(rows, func(row api.CategoryRating) bool { return row.Rating.IsNull() }), 21)
	})
	t.Run("regular improved in Medicine", func(t *testing.T) {
		path := "/ratings/medicine_and_health/progress?since=" + server.Clock.Now().AddDate(0, 0, -30).Format(time.DateOnly)

		assert.Equal(t, api.ProgressVerdictImproved, apitest.Decode[api.ProgressReport](regular.Get(path)).Verdict)
	})
	t.Run("limit has nothing left to answer", func(t *testing.T) {
		page := signIn(server, "limit@example.com").GetFeed("")

		assert.Equal(t, 0, page.DueReviewCount)
		assert.Equal(t, 0, page.NewRemainingCount.MustGet())
	})
	t.Run("member is a member", func(t *testing.T) {
		assert.True(t, apitest.Decode[api.User](signIn(server, "member@example.com").Get("/me")).IsMember)
	})
}

func TestTwoDatabasesGetTheSameHistory(t *testing.T) {
	t.Parallel()

	assert.Equal(t, hashAttempts(t, startSeededServer(t, 1)), hashAttempts(t, startSeededServer(t, 1)))
}

func TestSecondRunOnTheSameDayChangesNothing(t *testing.T) {
	t.Parallel()
	server := startSeededServer(t, 3)
	expected := hashAttempts(t, server)

	require.NoError(t, seed.Run(t.Context(), server.Pool, server.Clock.Now().Add(time.Hour)))

	assert.Equal(t, expected, hashAttempts(t, server))
}

func TestLimitLoginIsAtTheLimitAfterARunOnALaterDay(t *testing.T) {
	t.Parallel()
	server := startSeededServer(t, 3)
	server.Clock.Advance(24 * time.Hour)

	require.NoError(t, seed.Run(t.Context(), server.Pool, server.Clock.Now()))

	assert.Equal(t, 0, signIn(server, "limit@example.com").GetFeed("").NewRemainingCount.MustGet())
}

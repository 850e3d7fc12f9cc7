package rating_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

func setUpHistoryBank(t *testing.T, ratings ...float64) (*apitest.Server, *apitest.User) {
	t.Parallel()
	server := apitest.NewServer(t)
	testsupport.CreateBank(t, server.Pool, []api.Category{api.CategoryHistory}, ratings)
	return server, server.CreateMember()
}

func getHistory(user *apitest.User) api.RatingHistory {
	return apitest.Decode[api.RatingHistory](user.Get("/ratings/history/history"))
}

func TestNewUserIsUnratedInAll22Categories(t *testing.T) {
	_, user := setUpHistoryBank(t, 1200)

	rows := apitest.Decode[api.RatingList](user.Get("/ratings")).Ratings

	require.Len(t, rows, 22)
	for _, row := range rows {
		assert.True(t, row.Rating.IsNull() && row.Tier.IsNull(), "category=%s", row.Category)
	}
}

func TestAnAttemptRatesOnlyItsOwnCategory(t *testing.T) {
	_, user := setUpHistoryBank(t, 1200)

	user.AnswerNewCards(1, testsupport.CorrectIndex)

	rows := apitest.Decode[api.RatingList](user.Get("/ratings")).Ratings
	assert.Equal(t, []api.CategoryRating{{
		Category:           api.CategoryHistory,
		Rating:             nullable.NewNullableWithValue(1220),
		FirstAttemptRating: nullable.NewNullableWithValue(1220),
		Tier:               nullable.NewNullableWithValue(api.TierMedium),
		Answered:           1, Correct: 1, IsProvisional: true,
	}}, slices.DeleteFunc(rows, func(row api.CategoryRating) bool { return row.Rating.IsNull() }))
}

func TestHistoryOmitsOtherUsersAttempts(t *testing.T) {
	server, user := setUpHistoryBank(t, 1200)
	server.CreateUser().AnswerNewCards(1, testsupport.CorrectIndex)

	assert.Equal(t, api.RatingHistory{Points: []api.RatingPoint{}, RecentAttempts: []api.PastAttempt{}}, getHistory(user))
}

func TestPointsCarryBothRatingsAtTheTimeOfRating(t *testing.T) {
	server, user := setUpHistoryBank(t, 1200)
	request := apitest.NewAttempt(user.AnswerNewCards(1, testsupport.WrongIndex)[0], testsupport.CorrectIndex)
	request.AnsweredAt = &testsupport.StartTime
	server.Clock.Advance(100 * time.Hour)

	user.Post("/attempts", request).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.RatingPoint{
		{AttemptNumber: 1, Rating: 1180, FirstAttemptRating: 1180, At: testsupport.StartTime},
		{AttemptNumber: 2, Rating: 1191, FirstAttemptRating: 1180, At: server.Clock.Now()},
	}, getHistory(user).Points)
}

func TestLongHistoryIsSampledAndKeepsBothEnds(t *testing.T) {
	_, user := setUpHistoryBank(t, testsupport.SpreadRatings(150)...)
	user.AnswerNewCards(150, testsupport.CorrectIndex)

	points := getHistory(user).Points

	require.Len(t, points, 100)
	assert.Equal(t, []int{1, 76, 150}, []int{points[0].AttemptNumber, points[50].AttemptNumber, points[99].AttemptNumber})
}

func TestHistoryListsTheLast20AttemptsNewestFirst(t *testing.T) {
	_, user := setUpHistoryBank(t, testsupport.SpreadRatings(25)...)
	expected := user.AnswerNewCards(25, testsupport.CorrectIndex)[5:]
	slices.Reverse(expected)

	var actual []string
	for _, attempt := range getHistory(user).RecentAttempts {
		actual = append(actual, attempt.QuestionID)
	}

	assert.Equal(t, expected, actual)
}

func TestHistoryShowsThePickOnlyWhileTheRevisionMatches(t *testing.T) {
	server, user := setUpHistoryBank(t, 1200)
	questionID := user.AnswerNewCards(1, testsupport.WrongIndex)[0]
	require.Equal(t, testsupport.WrongIndex, getHistory(user).RecentAttempts[0].ChosenIndex.MustGet())

	server.EditQuestion(questionID, `options = '{A,B,C,D}'`)

	assert.True(t, getHistory(user).RecentAttempts[0].ChosenIndex.IsNull())
}

func TestDeactivatedQuestionStaysInHistory(t *testing.T) {
	server, user := setUpHistoryBank(t, 1200)

	server.EditQuestion(user.AnswerNewCards(1, testsupport.WrongIndex)[0], `active = false`)

	assert.Len(t, getHistory(user).RecentAttempts, 1)
}

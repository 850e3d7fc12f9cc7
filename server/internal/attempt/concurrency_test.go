package attempt_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

func TestExactlyTenOf25ConcurrentOpensSucceed(t *testing.T) {
	user := setUpBank(t).CreateUser()
	questionIDs := user.IssueCards(25)

	statuses := testsupport.RunConcurrently(25, func(index int) int {
		return user.OpenCard(questionIDs[index], api.OpenRequest{}).Status
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusForbidden: 15}, testsupport.CountValues(statuses))
}

func TestConcurrentRetriesRateOneAttempt(t *testing.T) {
	_, user, questionID := setUpIssuedCard(t)
	request := apitest.NewAttempt(questionID, correctIndex)

	results := testsupport.RunConcurrently(10, func(int) api.AttemptResult {
		return apitest.Decode[api.AttemptResult](user.Post("/attempts", request))
	})

	assert.Len(t, testsupport.CountValues(results), 1)
	assert.Equal(t, 1, getHistoryRating(user).Answered)
}

func TestOneOfSeveralDevicesThatHoldACardIsRated(t *testing.T) {
	_, user, questionID := setUpIssuedCard(t)

	statuses := testsupport.RunConcurrently(10, func(int) int {
		return user.Post("/attempts", apitest.NewAttempt(questionID, correctIndex)).Status
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, testsupport.CountValues(statuses))
}

func TestRatingEqualsItsDeltasAfterConcurrentAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	testsupport.CreateBank(t, server.Pool, []api.Category{api.CategoryHistory}, testsupport.SpreadRatings(30))
	user := server.CreateMember()
	questionIDs := user.IssueCards(30)

	deltas := testsupport.RunConcurrently(30, func(index int) int {
		user.GetFeed("")
		return user.AnswerCard(questionIDs[index], index%4).Delta
	})

	expected := 1200
	for _, delta := range deltas {
		expected += delta
	}
	assert.Equal(t, expected, getHistoryRating(user).Rating.MustGet())
}

func issueCardsToUsers(server *apitest.Server, userCount, cardCount int) []*apitest.User {
	users := make([]*apitest.User, userCount)
	for index := range users {
		users[index] = server.CreateUser()
		users[index].IssueCards(cardCount)
	}
	return users
}

func TestQuestionRatingIncludesEveryConcurrentAttempt(t *testing.T) {
	server, _, questionID := setUpIssuedCard(t)
	users := issueCardsToUsers(server, 12, 1)

	deltas := testsupport.RunConcurrently(len(users), func(index int) int {
		return users[index].AnswerCard(questionID, correctIndex).Delta
	})

	expected := 1200.0
	for _, delta := range deltas {
		expected -= 0.25 * float64(delta)
	}
	assert.Equal(t, expected, getQuestionRating(t, server, questionID))
}

func TestAttemptsDoNotDeadlockWithAnEditor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	questionIDs := []string{server.CreateQuestion(), server.CreateQuestion(), server.CreateQuestion()}
	users := issueCardsToUsers(server, 12, len(questionIDs))
	for _, user := range users {
		user.AnswerCard(questionIDs[1], wrongIndex)
	}
	server.Clock.Advance(day)
	editErrors := make(chan error, 40)
	go func() {
		defer close(editErrors)
		for range cap(editErrors) {
			_, err := server.Pool.Exec(t.Context(), `UPDATE questions SET active = false; UPDATE questions SET active = true`)
			editErrors <- err
		}
	}()

	statuses := testsupport.RunConcurrently(36, func(index int) int {
		return users[index/3].Post("/attempts", apitest.NewAttempt(questionIDs[index%3], correctIndex)).Status
	})

	assert.Equal(t, map[int]int{http.StatusOK: 36}, testsupport.CountValues(statuses))
	for err := range editErrors {
		require.NoError(t, err)
	}
}

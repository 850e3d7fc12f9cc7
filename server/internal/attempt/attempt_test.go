package attempt_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/attempt"
	"witmark/server/internal/category"
	"witmark/server/internal/testsupport"
)

const (
	correctIndex = testsupport.CorrectIndex
	wrongIndex   = testsupport.WrongIndex
	day          = 24 * time.Hour
)

// setUpIssuedCard returns a free user who holds the bank's only question: History, rated 1200.
func setUpIssuedCard(t *testing.T) (*apitest.Server, *apitest.User, string) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateQuestion()
	user := server.CreateUser()
	return server, user, user.IssueCards(1)[0]
}

func getHistoryRating(user *apitest.User) api.CategoryRating {
	return apitest.Decode[api.RatingList](user.Get("/ratings")).Ratings[slices.Index(category.All, api.CategoryHistory)]
}

func getQuestionRating(t *testing.T, server *apitest.Server, questionID string) float64 {
	var rating float64
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT rating FROM questions WHERE id = $1`, questionID).Scan(&rating))
	return rating
}

func TestCorrectAnswerAtEqualRatingsGains20(t *testing.T) {
	_, user, questionID := setUpIssuedCard(t)

	actual := user.AnswerCard(questionID, correctIndex)

	assert.Equal(t, api.AttemptResult{
		Category: api.CategoryHistory, Correct: true, CorrectIndex: correctIndex, Explanation: testsupport.Explanation,
		Delta: 20, RatingAfter: 1220,
		DefaultGrade: api.GradeGood, IntervalDays: api.GradeIntervals{Again: 1, Hard: 2, Good: 3, Easy: 8},
	}, actual)
}

func TestWrongAnswerAtEqualRatingsLoses20(t *testing.T) {
	_, user, questionID := setUpIssuedCard(t)

	actual := user.AnswerCard(questionID, wrongIndex)

	assert.False(t, actual.Correct)
	assert.Equal(t, 1180, actual.RatingAfter)
	assert.Equal(t, api.GradeAgain, actual.DefaultGrade)
}

func TestFirstAttemptMovesQuestionRatingByAQuarterOfTheDelta(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)

	user.AnswerCard(questionID, correctIndex)

	assert.Equal(t, 1195.0, getQuestionRating(t, server, questionID))
}

func TestReviewChangesOnlyTheDisplayedRating(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	user.AnswerCard(questionID, correctIndex)
	server.Clock.Advance(3 * day)

	user.AnswerCard(questionID, correctIndex)

	actual := getHistoryRating(user)
	assert.Equal(t, 1229, actual.Rating.MustGet())
	assert.Equal(t, 1220, actual.FirstAttemptRating.MustGet())
	assert.Equal(t, 1195.0, getQuestionRating(t, server, questionID))
}

func TestReviewsCountTowardTheLevel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateBank(2)
	user := server.CreateMember()
	questionIDs := user.AnswerNewCards(24, wrongIndex)
	server.Clock.Advance(day)

	user.AnswerCard(questionIDs[0], correctIndex)

	assert.Equal(t, 2, apitest.Decode[api.User](user.Get("/me")).Level)
}

func TestRepeatedClientIDReturnsTheOriginalResult(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	request := apitest.NewAttempt(questionID, wrongIndex)
	expected := apitest.Decode[api.AttemptResult](user.Post("/attempts", request))
	server.Clock.Advance(day)
	user.AnswerCard(questionID, correctIndex)
	server.EditQuestion(questionID, `options = '{A,B,C,D}', correct_index = 0, active = false`)

	request.ChosenIndex = correctIndex
	actual := apitest.Decode[api.AttemptResult](user.Post("/attempts", request))

	assert.Equal(t, expected, actual)
	assert.Equal(t, 2, getHistoryRating(user).Answered)
}

func TestRepeatedClientIDIsNotRatedAsTheReviewThatIsNowDue(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	request := apitest.NewAttempt(questionID, wrongIndex)
	expected := apitest.Decode[api.AttemptResult](user.Post("/attempts", request))
	server.Clock.Advance(day)

	actual := apitest.Decode[api.AttemptResult](user.Post("/attempts", request))

	assert.Equal(t, expected, actual)
	assert.Equal(t, 1, getHistoryRating(user).Answered)
}

func TestAnsweredQuestionCannotBeDeleted(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	user.AnswerCard(questionID, correctIndex)

	_, err := server.Pool.Exec(t.Context(), `DELETE FROM questions`)

	assert.ErrorContains(t, err, "violates foreign key constraint")
}

func TestClientIDOfAnotherQuestionIsRefused(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	request := apitest.NewAttempt(questionID, correctIndex)
	user.Post("/attempts", request).RequireStatus(http.StatusOK)
	request.QuestionID = server.CreateQuestion()
	user.IssueCards(1)

	message := user.Post("/attempts", request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Contains(t, message, "clientId")
}

func TestClientIDOfAnotherUserRevealsNothing(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	request := apitest.NewAttempt(questionID, correctIndex)
	user.Post("/attempts", request).RequireStatus(http.StatusOK)

	server.CreateUser().Post("/attempts", request).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAttemptBeforeTheDueTimeIsRefused(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	user.AnswerCard(questionID, wrongIndex)
	server.Clock.Advance(day - time.Microsecond)

	response := user.Post("/attempts", apitest.NewAttempt(questionID, correctIndex))

	response.RequireError(http.StatusConflict, api.ErrorCodeQuestionNotDue)
	assert.Equal(t, 1, getHistoryRating(user).Answered)
}

func TestSecondDeviceCannotAnswerTheSameCardEvenOnceItIsDue(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	user.AnswerCard(questionID, wrongIndex)
	server.Clock.Advance(2 * day)
	request := apitest.NewAttempt(questionID, correctIndex)
	request.ExpectedReps = new(0)

	user.OpenCard(questionID, api.OpenRequest{}).RequireStatus(http.StatusOK)
	user.Post("/attempts", request).RequireError(http.StatusConflict, api.ErrorCodeStaleAttempt)

	assert.Equal(t, 1, getHistoryRating(user).Answered)
	assert.Equal(t, 10, countRemaining(user))
}

func TestAttemptOnOlderRevisionReturnsTheCardToTheFeedAtNoFurtherCost(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	user.OpenCard(questionID, api.OpenRequest{}).RequireStatus(http.StatusOK)
	server.EditQuestion(questionID, `options = '{A,B,C,D}'`)
	request := apitest.NewAttempt(questionID, correctIndex)
	request.Revision = new(1)

	user.Post("/attempts", request).RequireError(http.StatusConflict, api.ErrorCodeQuestionRevised)

	request.Revision = &user.GetFeed("").Cards[0].Revision
	user.Post("/attempts", request).RequireStatus(http.StatusOK)
	assert.Equal(t, 9, countRemaining(user))
}

func TestOnlyAChangeOfOptionsIncrementsTheRevision(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)

	server.EditQuestion(questionID, `stem = 'Reworded', options = options`)
	server.EditQuestion(questionID, `options[1] = 'Changed'`)

	assert.Equal(t, 2, user.GetFeed("").Cards[0].Revision)
}

func TestOnlyAnIssuedActiveCardCanBeOpenedOrAnswered(t *testing.T) {
	server, user, deactivatedID := setUpIssuedCard(t)
	server.EditQuestion(deactivatedID, `active = false`)
	otherUsersID := server.CreateQuestion()
	server.CreateUser().IssueCards(1)

	for _, questionID := range []string{deactivatedID, otherUsersID, "unknown", "não"} {
		user.OpenCard(questionID, api.OpenRequest{}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		user.Post("/attempts", apitest.NewAttempt(questionID, correctIndex)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestUnknownTimezoneIsRefusedByName(t *testing.T) {
	_, user, questionID := setUpIssuedCard(t)
	request := apitest.NewAttempt(questionID, correctIndex)
	request.Timezone = new("Mars/Olympus")

	message := user.Post("/attempts", request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Contains(t, message, "timezone")
}

func answerAt(user *apitest.User, questionID string, answeredAt time.Time) api.PastAttempt {
	request := apitest.NewAttempt(questionID, wrongIndex)
	request.AnsweredAt = &answeredAt
	result := apitest.Decode[api.AttemptResult](user.Post("/attempts", request))
	return apitest.Decode[api.RatingHistory](user.Get("/ratings/" + string(result.Category) + "/history")).RecentAttempts[0]
}

func TestAnsweredAtIsClampedToTheFirstIssueTime(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	server.Clock.Advance(day)
	user.IssueCards(1)

	actual := answerAt(user, questionID, time.Time{})

	assert.Equal(t, testsupport.StartTime, actual.AnsweredAt)
}

func TestAnsweredAtIsClampedToNow(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	server.Clock.Advance(time.Hour)

	actual := answerAt(user, questionID, testsupport.StartTime.Add(day))

	assert.Equal(t, server.Clock.Now(), actual.AnsweredAt)
}

func TestAnsweredAtOfAReviewIsClampedToItsDueTime(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	user.AnswerCard(questionID, wrongIndex)
	server.Clock.Advance(5 * day)

	actual := answerAt(user, questionID, testsupport.StartTime)

	assert.Equal(t, testsupport.StartTime.Add(day), actual.AnsweredAt)
}

func TestListenerIsCalledOnceAfterTheCommit(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	type notification struct {
		userID         uuid.UUID
		category       api.Category
		committedCount int
	}
	var actual []notification
	service := attempt.Service{Pool: server.Pool, Clock: server.Clock, OnRatingChange: func(userID uuid.UUID, category api.Category) {
		actual = append(actual, notification{userID, category, getHistoryRating(user).Answered})
	}}
	request := apitest.NewAttempt(questionID, correctIndex)

	for range 2 {
		_, err := service.CreateAttempt(t.Context(), user.ID, request)
		require.NoError(t, err)
	}

	assert.Equal(t, []notification{{user.ID, api.CategoryHistory, 1}}, actual)
}

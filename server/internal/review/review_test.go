package review_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/fsrs"
	"witmark/server/internal/testsupport"
)

const day = 24 * time.Hour

func setUpQuestion(t *testing.T) (*apitest.Server, *apitest.User, string) {
	t.Parallel()
	server := apitest.NewServer(t)
	return server, server.CreateUser(), server.CreateQuestion()
}

func replaceGrade(user *apitest.User, questionID string, grade api.Grade) api.ReviewCard {
	return apitest.Decode[api.ReviewCard](user.Post("/reviews/"+questionID, api.GradeRequest{Grade: grade}))
}

func TestGoodAfterTheFirstAttemptIsDueInThreeDaysWithOneRep(t *testing.T) {
	_, user, questionID := setUpQuestion(t)
	user.AnswerNewCards(1, testsupport.CorrectIndex)

	actual := replaceGrade(user, questionID, api.GradeGood)

	assert.Equal(t, testsupport.StartTime.Add(3*day), actual.Due)
	assert.Equal(t, 1, actual.Reps)
}

func TestAttemptAppliesTheDefaultGrade(t *testing.T) {
	t.Parallel()
	for chosenIndex, expectedInterval := range map[int]time.Duration{testsupport.CorrectIndex: 3 * day, testsupport.WrongIndex: day} {
		t.Run(expectedInterval.String(), func(t *testing.T) {
			server, user, _ := setUpQuestion(t)

			user.AnswerNewCards(1, chosenIndex)

			server.Clock.Advance(expectedInterval - time.Second)
			assert.Equal(t, 0, user.GetFeed("").DueReviewCount)
			server.Clock.Advance(time.Second)
			assert.Equal(t, 1, user.GetFeed("").DueReviewCount)
		})
	}
}

func TestOnlyTheLastGradeOfAnAttemptCounts(t *testing.T) {
	server, user, questionID := setUpQuestion(t)
	user.AnswerNewCards(1, testsupport.CorrectIndex)
	server.Clock.Advance(5 * day)
	user.AnswerCard(questionID, testsupport.WrongIndex)
	expected := fsrs.NewCard().ApplyGrade(fsrs.Good, testsupport.StartTime).ApplyGrade(fsrs.Hard, server.Clock.Now())

	replaceGrade(user, questionID, api.GradeEasy)
	replaceGrade(user, questionID, api.GradeAgain)
	actual := replaceGrade(user, questionID, api.GradeHard)

	assert.Equal(t, api.ReviewCard{
		Due: expected.Due, Stability: expected.Stability, Difficulty: expected.Difficulty,
		Reps: 2, Lapses: 0, State: api.ReviewStateReview, LastReview: server.Clock.Now(),
	}, actual)
}

func TestAttemptAnnouncesTheIntervalOfEachGrade(t *testing.T) {
	server, user, questionID := setUpQuestion(t)
	user.AnswerNewCards(1, testsupport.CorrectIndex)
	server.Clock.Advance(4 * day)

	days := user.AnswerCard(questionID, testsupport.CorrectIndex).IntervalDays

	for grade, expectedDays := range map[api.Grade]int{
		api.GradeAgain: days.Again, api.GradeHard: days.Hard, api.GradeGood: days.Good, api.GradeEasy: days.Easy,
	} {
		assert.Equal(t, server.Clock.Now().AddDate(0, 0, expectedDays), replaceGrade(user, questionID, grade).Due, "grade=%s", grade)
	}
}

func TestScheduleStartsWhenTheServerRatedTheAttempt(t *testing.T) {
	server, user, questionID := setUpQuestion(t)
	request := apitest.NewAttempt(user.IssueCards(1)[0], testsupport.CorrectIndex)
	request.AnsweredAt = &testsupport.StartTime
	server.Clock.Advance(10 * day)
	ratedAt := server.Clock.Now()
	user.Post("/attempts", request).RequireStatus(http.StatusOK)
	server.Clock.Advance(day)

	actual := replaceGrade(user, questionID, api.GradeEasy)

	assert.Equal(t, ratedAt.Add(8*day), actual.Due)
}

func TestGradeOfAnEarlierAttemptIsRefused(t *testing.T) {
	server, user, questionID := setUpQuestion(t)
	first := apitest.NewAttempt(user.IssueCards(1)[0], testsupport.WrongIndex)
	user.Post("/attempts", first).RequireStatus(http.StatusOK)
	request := api.GradeRequest{Grade: api.GradeAgain, AttemptClientID: &first.ClientID}
	user.Post("/reviews/"+questionID, request).RequireStatus(http.StatusOK)
	server.Clock.Advance(day)
	user.AnswerCard(questionID, testsupport.CorrectIndex)

	user.Post("/reviews/"+questionID, request).RequireError(http.StatusConflict, api.ErrorCodeStaleGrade)
}

func TestGradeBeforeTheUsersOwnAttemptIsRefused(t *testing.T) {
	server, user, questionID := setUpQuestion(t)
	server.CreateUser().AnswerNewCards(1, testsupport.CorrectIndex)
	user.IssueCards(1)

	user.Post("/reviews/"+questionID, api.GradeRequest{Grade: api.GradeGood}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

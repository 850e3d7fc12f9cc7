package progress_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

func setUpMember(t *testing.T, historyQuestionCount int) (*apitest.Server, *apitest.User) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range historyQuestionCount {
		server.CreateQuestion()
	}
	return server, server.CreateMember()
}

func getReport(user *apitest.User, since string) api.ProgressReport {
	return apitest.Decode[api.ProgressReport](user.Get("/ratings/history/progress?since=" + since))
}

func TestReportOfAnUnratedCategoryIsTooEarly(t *testing.T) {
	_, user := setUpMember(t, 0)

	assert.Equal(t, api.ProgressVerdictTooEarly, getReport(user, "2027-01-01").Verdict)
}

func TestReportSplitsFirstAttemptsAtTheStartOfSince(t *testing.T) {
	server, user := setUpMember(t, 31)
	user.AnswerNewCards(15, testsupport.WrongIndex)
	server.Clock.Advance(12 * time.Hour)
	user.AnswerNewCards(16, testsupport.CorrectIndex)

	actual := getReport(user, "2027-01-05")

	assert.Equal(t, []int{15, 0, 16, 16}, []int{actual.Before.Answered, actual.Before.Correct, actual.After.Answered, actual.After.Correct})
	assert.Equal(t, api.ProgressVerdictImproved, actual.Verdict)
}

func TestReportIgnoresReviews(t *testing.T) {
	server, user := setUpMember(t, 1)
	questionID := user.AnswerNewCards(1, testsupport.WrongIndex)[0]
	server.Clock.Advance(24 * time.Hour)

	user.AnswerCard(questionID, testsupport.CorrectIndex)

	assert.Equal(t, 0, getReport(user, "2027-01-05").After.Answered)
}

func TestPeriodHoldsItsLatest100FirstAttempts(t *testing.T) {
	_, user := setUpMember(t, 105)
	user.AnswerNewCards(5, testsupport.WrongIndex)
	user.AnswerNewCards(100, testsupport.CorrectIndex)

	actual := getReport(user, "2027-01-04").After

	assert.Equal(t, []int{100, 100}, []int{actual.Answered, actual.Correct})
}

func TestTopicsAreListedWeakestFirst(t *testing.T) {
	server, user := setUpMember(t, 0)
	for _, answer := range []struct {
		topic       string
		chosenIndex int
	}{{"Antiquity", testsupport.CorrectIndex}, {"Modern era", testsupport.CorrectIndex}, {"Modern era", testsupport.WrongIndex}} {
		testsupport.CreateQuestion(t, server.Pool, testsupport.Question{Topic: answer.topic})
		user.AnswerNewCards(1, answer.chosenIndex)
	}

	actual := apitest.Decode[api.TopicAccuracyList](user.Get("/ratings/history/topics")).Topics

	assert.Equal(t, []api.TopicAccuracy{
		{Topic: "Modern era", ArtKey: "art", Answered: 2, Correct: 1},
		{Topic: "Antiquity", ArtKey: "art", Answered: 1, Correct: 1},
	}, actual)
}

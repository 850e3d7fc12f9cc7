package importer_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/question"
	"witmark/server/internal/question/questiontest"
)

// A correct first attempt by a user rated 1200 moves a question from 1200 to this rating.
const calibratedRating = 1195.0

// startWithDueReview imports one question, which the user answers correctly and is due to review.
func startWithDueReview(t *testing.T) (*apitest.Server, *apitest.User, question.Question) {
	t.Helper()
	server := apitest.NewServer(t)
	imported := questiontest.NewQuestion("q-1")
	importQuestions(t, server.Pool, imported)
	user := server.CreateUser()
	user.AnswerNewCards(1, imported.CorrectIndex)
	server.Clock.Advance(30 * 24 * time.Hour)
	require.Equal(t, 1, user.GetFeed("").DueReviewCount)
	return server, user, imported
}

func deactivateQuestion(t *testing.T, server *apitest.Server, stored question.Question) {
	t.Helper()
	stored.IsActive = false
	importQuestions(t, server.Pool, stored)
}

func TestReimportOfAnEarlierExportKeepsTheCalibratedRating(t *testing.T) {
	t.Parallel()
	server, _, imported := startWithDueReview(t)

	result := importQuestions(t, server.Pool, imported)

	assert.Equal(t, 1, result.UnchangedCount)
	assert.Equal(t, calibratedRating, listStored(t, server.Pool)[0].Rating)
}

func TestNewAuthoredRatingKeepsTheCalibratedRating(t *testing.T) {
	t.Parallel()
	server, _, edited := startWithDueReview(t)
	edited.AuthoredRating = 2000

	importQuestions(t, server.Pool, edited)

	actual := listStored(t, server.Pool)[0]
	assert.Equal(t, 2000, actual.AuthoredRating)
	assert.Equal(t, calibratedRating, actual.Rating)
}

func TestRatingThatPlayReturnedToItsStartIsStillCalibrated(t *testing.T) {
	t.Parallel()
	server, _, edited := startWithDueReview(t)
	server.CreateUser().AnswerNewCards(1, edited.CorrectIndex+1)
	edited.AuthoredRating = 2000

	importQuestions(t, server.Pool, edited)

	assert.Equal(t, 1200.0, listStored(t, server.Pool)[0].Rating)
}

func TestImportOfNewOptionsRefusesAnAttemptOnTheOldOnes(t *testing.T) {
	t.Parallel()
	server, user, edited := startWithDueReview(t)
	attempt := apitest.NewAttempt(edited.ID, 0)
	attempt.Revision = new(user.GetFeed("").Cards[0].Revision)
	edited.Options[0] = "Euphrates"

	importQuestions(t, server.Pool, edited)

	user.Post("/attempts", attempt).RequireStatus(http.StatusConflict)
}

func TestDeactivatedQuestionIsNotOfferedAsNew(t *testing.T) {
	t.Parallel()
	server, _, imported := startWithDueReview(t)

	deactivateQuestion(t, server, imported)

	assert.Empty(t, server.CreateUser().GetFeed("").Cards)
}

func TestDeactivatedQuestionLeavesTheReviewsAndTheDueCount(t *testing.T) {
	t.Parallel()
	server, user, imported := startWithDueReview(t)

	deactivateQuestion(t, server, imported)

	page := user.GetFeed("")
	assert.Empty(t, page.Cards)
	assert.Zero(t, page.DueReviewCount)
}

func TestDeactivatedQuestionStaysInHistory(t *testing.T) {
	t.Parallel()
	server, user, imported := startWithDueReview(t)

	deactivateQuestion(t, server, imported)

	history := apitest.Decode[api.RatingHistory](user.Get("/ratings/history/history"))
	require.Len(t, history.RecentAttempts, 1)
	assert.Equal(t, imported.Stem, history.RecentAttempts[0].Stem)
}

func TestReactivatedQuestionIsDueAgain(t *testing.T) {
	t.Parallel()
	server, user, imported := startWithDueReview(t)
	deactivateQuestion(t, server, imported)

	importQuestions(t, server.Pool, imported)

	assert.Equal(t, 1, user.GetFeed("").DueReviewCount)
}

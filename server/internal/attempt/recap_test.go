package attempt_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"witmark/server/api"
	"witmark/server/dev/apitest"
)

func TestRecapListsTheLatestTenFirstAttemptsOldestFirst(t *testing.T) {
	user := setUpBank(t).CreateMember()
	questionIDs := user.AnswerNewCards(12, correctIndex)

	var actual []string
	for _, attempt := range apitest.Decode[api.Recap](user.Get("/recap")).Attempts {
		actual = append(actual, attempt.QuestionID)
	}

	assert.Equal(t, questionIDs[2:], actual)
}

func TestRecapOmitsReviewsAndEarlierDates(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	user.AnswerCard(questionID, wrongIndex)
	server.Clock.Advance(day)
	user.AnswerCard(questionID, correctIndex)

	assert.Empty(t, apitest.Decode[api.Recap](user.Get("/recap")).Attempts)
}

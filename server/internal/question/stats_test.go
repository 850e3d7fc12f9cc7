package question_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/question"
	"witmark/server/internal/testsupport"
)

func listSuspectKeys(t *testing.T, server *apitest.Server) []question.Distribution {
	t.Helper()
	suspects, err := question.ListSuspectKeys(t.Context(), server.Pool)
	require.NoError(t, err)
	return suspects
}

// createSuspectQuestion returns the id of a question on which every user chose the same distractor.
func createSuspectQuestion(server *apitest.Server) string {
	questionID := server.CreateQuestion()
	for range question.MinAttemptCount {
		server.CreateUser().AnswerNewCards(1, testsupport.WrongIndex)
	}
	return questionID
}

func TestCoverageCountsActiveQuestionsByCalibratedTier(t *testing.T) {
	byCategory, total := question.ComputeCoverage([]question.Question{
		{Category: api.CategoryHistory, AuthoredRating: 1000, Rating: 999.75, IsActive: true},
		{Category: api.CategoryHistory, Rating: 1200, IsActive: false},
		{Category: api.CategoryArts, Rating: 2200, IsActive: true},
	})

	assert.Equal(t, question.Coverage{ActiveCountByTier: map[api.Tier]int{api.TierEasy: 1}, ActiveCount: 1, InactiveCount: 1}, byCategory[api.CategoryHistory])
	assert.Equal(t, map[api.Tier]int{api.TierEasy: 1, api.TierLegendary: 1}, total.ActiveCountByTier)
}

func TestOnlyAClearLeadOfOneDistractorSuggestsAWrongKey(t *testing.T) {
	// The key is the first option.
	for chosenCounts, expected := range map[[4]int]bool{
		{0, 9, 1, 0}:         true,
		{20, 5, 70, 5}:       true,
		{70, 10, 10, 10}:     false,
		{2, 6, 1, 1}:         false,
		{230, 260, 255, 255}: false,
	} {
		assert.Equal(t, expected, question.Distribution{ChosenCounts: chosenCounts}.SuggestsWrongKey(), chosenCounts)
	}
}

func TestSuspectKeyIsListedWithItsAnswerCounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	questionID := createSuspectQuestion(server)

	suspects := listSuspectKeys(t, server)

	require.Len(t, suspects, 1)
	assert.Equal(t, questionID, suspects[0].Question.ID)
	assert.Equal(t, [4]int{0, 10, 0, 0}, suspects[0].ChosenCounts)
}

func TestCorrectedQuestionIsNoLongerSuspect(t *testing.T) {
	t.Parallel()
	for _, correction := range []string{"correct_index = 1", "options[2] = 'Rewritten'", "active = false"} {
		t.Run(correction, func(t *testing.T) {
			server := apitest.NewServer(t)

			server.EditQuestion(createSuspectQuestion(server), correction)

			assert.Empty(t, listSuspectKeys(t, server))
		})
	}
}

func TestReviewsDoNotMakeAKeySuspect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	questionID := server.CreateQuestion()
	user := server.CreateUser()
	user.IssueCards(1)

	for range question.MinAttemptCount {
		user.AnswerCard(questionID, testsupport.WrongIndex)
		server.Clock.Advance(48 * time.Hour)
	}

	assert.Empty(t, listSuspectKeys(t, server))
}

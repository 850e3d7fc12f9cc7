package review_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

const (
	deactivateSQL = `UPDATE questions SET active = false`
	// insertCardSQL claims that the card is not suspended, whatever the question says.
	insertCardSQL = `
		INSERT INTO review_cards (
			user_id, question_id, is_suspended, due, stability, difficulty, reps, lapses, state, last_review, attempt_client_id)
		SELECT users.id, questions.id, false, now(), 1, 1, 1, 0, 'review', now(), gen_random_uuid() FROM users, questions`
)

func readIsSuspended(t *testing.T, server *apitest.Server) bool {
	var isSuspended bool
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT is_suspended FROM review_cards`).Scan(&isSuspended))
	return isSuspended
}

func executeSQL(t *testing.T, server *apitest.Server, sql string) {
	_, err := server.Pool.Exec(t.Context(), sql)
	assert.NoError(t, err)
}

func TestDeactivatedQuestionLeavesTheFeedAndTheDueCount(t *testing.T) {
	server, user, questionID := setUpQuestion(t)
	user.AnswerNewCards(1, testsupport.WrongIndex)
	server.Clock.Advance(day)

	server.EditQuestion(questionID, `active = false`)

	page := user.GetFeed("")
	assert.Empty(t, page.Cards)
	assert.Equal(t, 0, page.DueReviewCount)
}

func TestReactivatedQuestionKeepsItsSchedule(t *testing.T) {
	server, user, questionID := setUpQuestion(t)
	user.AnswerNewCards(1, testsupport.WrongIndex)
	server.Clock.Advance(day)
	expected := user.GetFeed("")

	server.EditQuestion(questionID, `active = false`)
	server.EditQuestion(questionID, `active = true`)

	assert.Equal(t, expected, user.GetFeed(""))
}

func TestReviewFollowsItsQuestionToAnotherCategory(t *testing.T) {
	server, user, questionID := setUpQuestion(t)
	user.AnswerNewCards(1, testsupport.WrongIndex)
	server.Clock.Advance(day)

	server.EditQuestion(questionID, `category = 'music'`)

	assert.Len(t, user.GetFeed("category=music").Cards, 1)
	assert.Empty(t, user.GetFeed("category=history").Cards)
}

func TestAttemptDuringADeactivationCreatesASuspendedCard(t *testing.T) {
	server, user, questionID := setUpQuestion(t)
	user.IssueCards(1)

	testsupport.RunDuringTransaction(t, server.Pool, deactivateSQL, func() { user.AnswerCard(questionID, testsupport.CorrectIndex) })

	assert.True(t, readIsSuspended(t, server))
}

func TestCardInsertedDuringADeactivationIsSuspended(t *testing.T) {
	server, _, _ := setUpQuestion(t)

	testsupport.RunDuringTransaction(t, server.Pool, deactivateSQL, func() { executeSQL(t, server, insertCardSQL) })

	assert.True(t, readIsSuspended(t, server))
}

func TestDeactivationDuringAnInsertSuspendsTheCard(t *testing.T) {
	server, _, _ := setUpQuestion(t)

	testsupport.RunDuringTransaction(t, server.Pool, insertCardSQL, func() { executeSQL(t, server, deactivateSQL) })

	assert.True(t, readIsSuspended(t, server))
}

func TestCardOfAnActiveQuestionCannotBeSuspended(t *testing.T) {
	server, user, _ := setUpQuestion(t)
	user.AnswerNewCards(1, testsupport.WrongIndex)

	executeSQL(t, server, `UPDATE review_cards SET is_suspended = true`)

	assert.False(t, readIsSuspended(t, server))
}

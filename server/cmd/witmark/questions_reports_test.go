package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

// startWithReports creates report 1 of question q-1, and reports 2 and 3 of question q-2.
func startWithReports(t *testing.T) *apitest.Server {
	t.Helper()
	server := startEditorServer(t)
	testsupport.CreateQuestion(t, server.Pool, testsupport.Question{ID: "q-1"})
	testsupport.CreateQuestion(t, server.Pool, testsupport.Question{ID: "q-2"})
	submitReport(server, "q-1", "")
	submitReport(server, "q-2", "Café needs its accent")
	submitReport(server, "q-2", "")
	return server
}

func submitReport(server *apitest.Server, questionID, note string) {
	user := server.CreateUser()
	user.AnswerNewCards(2, testsupport.WrongIndex)
	user.Post("/questions/"+questionID+"/reports", api.ReportRequest{Reason: api.ReportReasonTypo, Note: &note}).RequireStatus(http.StatusNoContent)
}

func TestReportsListsTheMostReportedQuestionFirst(t *testing.T) {
	startWithReports(t)

	assert.Contains(t, requireQuestionsOutput(t, "reports"), `Open reports: 3

q-2  "Stem of q-2"
  A  "First"
  B  "Second"
  C  "Third" (key)
  D  "Fourth"
  Explanation: "The third option is correct."
  Report 2, 2027-01-04, typo: "Café needs its accent"
  Report 3, 2027-01-04, typo

q-1  "Stem of q-1"
`)
}

func TestReportNoteIsInertInATerminal(t *testing.T) {
	submitReport(startWithReports(t), "q-1", "a\x1b[2J\u009b\r\nReport 9\u202e")

	assert.Contains(t, requireQuestionsOutput(t, "reports"), `typo: "a\x1b[2J\u009b\r\nReport 9\u202e"`)
}

func TestResolveClosesOnlyTheNamedReports(t *testing.T) {
	startWithReports(t)

	assert.Equal(t, "2 resolved.\n", requireQuestionsOutput(t, "reports", "resolve", "1", "2"))
	assert.Regexp(t, `(?s)^Open reports: 1\n.*Report 3,`, requireQuestionsOutput(t, "reports"))
}

func TestResolveClosesEveryReportOfAQuestion(t *testing.T) {
	startWithReports(t)

	assert.Equal(t, "2 resolved.\n", requireQuestionsOutput(t, "reports", "resolve", "--question", "q-2"))
	assert.Regexp(t, `(?s)^Open reports: 1\n.*Report 1,`, requireQuestionsOutput(t, "reports"))
}

func TestResolveWithAnUnknownReportIDClosesNothing(t *testing.T) {
	startWithReports(t)

	_, err := runQuestions(t, "reports", "resolve", "1", "99")

	assert.EqualError(t, err, "no open report has the id 99; nothing was resolved")
	assert.Contains(t, requireQuestionsOutput(t, "reports"), "Open reports: 3")
}

func TestResolveOfAQuestionWithoutReportsFails(t *testing.T) {
	startWithReports(t)

	_, err := runQuestions(t, "reports", "resolve", "--question", "q-9")

	assert.EqualError(t, err, `no open report has question_id="q-9"`)
}

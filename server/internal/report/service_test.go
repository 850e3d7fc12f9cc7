package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

var typoReport = api.ReportRequest{Reason: api.ReportReasonTypo}

// setUpAnsweredQuestion returns the path of the question's reports.
func setUpAnsweredQuestion(t *testing.T) (*apitest.Server, *apitest.User, string) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := "/questions/" + server.CreateQuestion() + "/reports"
	user := server.CreateUser()
	user.AnswerNewCards(1, testsupport.WrongIndex)
	return server, user, path
}

func TestReportIsStoredOpenWithItsTrimmedNote(t *testing.T) {
	server, user, path := setUpAnsweredQuestion(t)

	user.Post(path, api.ReportRequest{Reason: api.ReportReasonWrongAnswer, Note: new(" It's B. \n")}).RequireStatus(http.StatusNoContent)

	var actual api.ReportRequest
	row := server.Pool.QueryRow(t.Context(), `SELECT reason, note FROM question_reports WHERE resolved_at IS NULL`)
	require.NoError(t, row.Scan(&actual.Reason, &actual.Note))
	assert.Equal(t, api.ReportRequest{Reason: api.ReportReasonWrongAnswer, Note: new("It's B.")}, actual)
}

func TestUserReportsAQuestionOnce(t *testing.T) {
	_, user, path := setUpAnsweredQuestion(t)
	user.Post(path, typoReport).RequireStatus(http.StatusNoContent)

	user.Post(path, typoReport).RequireError(http.StatusConflict, api.ErrorCodeAlreadyReported)
}

func TestSeveralUsersMayReportOneQuestion(t *testing.T) {
	server, user, path := setUpAnsweredQuestion(t)
	user.Post(path, typoReport).RequireStatus(http.StatusNoContent)
	otherUser := server.CreateUser()
	otherUser.AnswerNewCards(1, testsupport.WrongIndex)

	otherUser.Post(path, typoReport).RequireStatus(http.StatusNoContent)
}

func TestUnansweredQuestionCannotBeReported(t *testing.T) {
	server, _, path := setUpAnsweredQuestion(t)

	server.CreateUser().Post(path, typoReport).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

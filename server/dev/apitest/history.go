package apitest

import (
	"net/http"
	"time"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/leaderboard"
	"witmark/server/internal/testsupport"
)

// CreateUserWithAllData signs in as email and uses every feature, so that each table with users' rows
// has one of this user. The server needs a bank. A new table needs a new step here.
func (s *Server) CreateUserWithAllData(email string) *User {
	s.t.Helper()
	appleRequest := s.NewAppleSignInRequest("subject of "+email, map[string]any{"email": email, "email_verified": true})
	user := s.SignInAs(Decode[api.TokenPair](s.Post("/auth/apple", appleRequest)).UserID)
	s.RequestEmailCode(email)

	answeredQuestionID := user.IssueCards(2)[0]
	user.AnswerCard(answeredQuestionID, testsupport.CorrectIndex)
	user.Post("/questions/"+answeredQuestionID+"/reports", api.ReportRequest{Reason: api.ReportReasonTypo}).RequireStatus(http.StatusNoContent)

	user.CreateGuild()
	otherOwner := s.CreateUser()
	otherOwner.RemoveGuildMember(otherOwner.CreateGuild(user), user).RequireStatus(http.StatusNoContent)
	require.NoError(s.t, s.RunJob(leaderboard.SnapshotJobName))

	user.Put("/me/entitlement", s.IssueReceipt("subscription of "+email, time.Hour)).RequireStatus(http.StatusOK)
	user.UploadValidPhoto().RequireStatus(http.StatusOK)
	require.Equal(s.t, api.DataExportStatusReady, user.ExportData())
	return user
}

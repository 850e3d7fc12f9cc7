package attempt_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

func setUpBank(t *testing.T) *apitest.Server {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateBank(3)
	return server
}

func countRemaining(user *apitest.User) int {
	return user.GetFeed("count=1").NewRemainingCount.MustGet()
}

func openCards(user *apitest.User, questionIDs []string, request api.OpenRequest) {
	for _, questionID := range questionIDs {
		user.OpenCard(questionID, request).RequireStatus(http.StatusOK)
	}
}

func TestOpeningACardUsesOneOfTheAllowanceOnce(t *testing.T) {
	_, user, questionID := setUpIssuedCard(t)

	first := apitest.Decode[api.OpenResult](user.Post("/questions/"+questionID+"/open", nil))
	second := apitest.Decode[api.OpenResult](user.OpenCard(questionID, api.OpenRequest{}))
	user.AnswerCard(questionID, correctIndex)

	assert.Equal(t, 9, first.NewRemainingCount.MustGet())
	assert.Equal(t, first, second)
	assert.Equal(t, 9, countRemaining(user))
}

func TestEleventhNewCardIsRefused(t *testing.T) {
	user := setUpBank(t).CreateUser()
	user.AnswerNewCards(10, correctIndex)
	questionID := user.IssueCards(1)[0]

	user.OpenCard(questionID, api.OpenRequest{}).RequireError(http.StatusForbidden, api.ErrorCodeDailyLimitReached)
	user.Post("/attempts", apitest.NewAttempt(questionID, correctIndex)).RequireError(http.StatusForbidden, api.ErrorCodeDailyLimitReached)

	assert.False(t, user.GetFeed("").Cards[0].IsOpened)
}

func TestOpenedCardStaysAnswerableAtTheLimit(t *testing.T) {
	user := setUpBank(t).CreateUser()
	questionIDs := user.IssueCards(10)
	openCards(user, questionIDs, api.OpenRequest{})

	assert.True(t, user.AnswerCard(questionIDs[0], correctIndex).Correct)
}

func TestDueReviewIsRatedAtHalfKAtTheLimit(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)
	user.AnswerCard(questionID, wrongIndex)
	server.Clock.Advance(day)
	server.CreateBank(1)
	openCards(user, user.IssueCards(10), api.OpenRequest{})

	user.OpenCard(questionID, api.OpenRequest{}).RequireStatus(http.StatusOK)
	actual := user.AnswerCard(questionID, correctIndex)

	assert.True(t, actual.IsReview)
	assert.Equal(t, 11, actual.Delta)
}

func TestOpensOfAMemberDoNotCount(t *testing.T) {
	server := setUpBank(t)
	user := server.CreateUserWith(testsupport.User{MembershipExpiresAt: new(testsupport.StartTime.Add(time.Hour))})

	user.AnswerNewCards(12, correctIndex)

	assert.True(t, user.GetFeed("").NewRemainingCount.IsNull())
	server.Clock.Advance(time.Hour)
	assert.Equal(t, 10, countRemaining(user))
}

func TestAllowanceResetsAtTheStartOfTheNextLocalDate(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ zone, start, expectedReset string }{
		"25-hour day":      {"America/New_York", "2027-11-07T00:00:00-04:00", "2027-11-08T00:00:00-05:00"},
		"23-hour day":      {"Europe/Warsaw", "2027-03-28T00:00:00+01:00", "2027-03-29T00:00:00+02:00"},
		"skipped midnight": {"America/Santiago", "2027-09-04T12:00:00-04:00", "2027-09-05T01:00:00-03:00"},
	} {
		t.Run(name, func(t *testing.T) {
			server := setUpBank(t)
			server.Clock.Set(testsupport.ParseTime(t, testCase.start))
			user := server.CreateUserWith(testsupport.User{Timezone: testCase.zone})
			user.AnswerNewCards(10, correctIndex)
			expectedReset := testsupport.ParseTime(t, testCase.expectedReset)

			assert.Equal(t, expectedReset, user.GetFeed("").ResetsAt)
			server.Clock.Set(expectedReset.Add(-time.Second))
			assert.Equal(t, 0, countRemaining(user))
			server.Clock.Set(expectedReset)
			assert.Equal(t, 10, countRemaining(user))
		})
	}
}

func TestTravelDoesNotGrantADateTwice(t *testing.T) {
	server := setUpBank(t)
	user := server.CreateUserWith(testsupport.User{Timezone: "Asia/Tokyo"})
	user.AnswerNewCards(10, correctIndex)
	server.Clock.Advance(10 * time.Hour)

	user.Patch("/me", map[string]string{"timezone": "America/Los_Angeles"}).RequireStatus(http.StatusOK)

	assert.Equal(t, 0, countRemaining(user))
}

func TestOpenIsDatedInTheTimezoneOfTheRequest(t *testing.T) {
	server, user, questionID := setUpIssuedCard(t)

	user.OpenCard(questionID, api.OpenRequest{Timezone: new("Pacific/Auckland")}).RequireStatus(http.StatusOK)

	assert.Equal(t, 10, countRemaining(user))
	server.Clock.Advance(day)
	assert.Equal(t, 9, countRemaining(user))
}

func TestMondaysAnswersSyncedOnTuesdayLeaveTuesdaysAllowance(t *testing.T) {
	server := setUpBank(t)
	user := server.CreateUser()
	questionIDs := user.IssueCards(5)
	server.Clock.Advance(day)

	for _, questionID := range questionIDs {
		answerAt(user, questionID, testsupport.ParseTime(t, "2027-01-04T23:50:00Z"))
	}

	assert.Equal(t, 10, countRemaining(user))
}

func TestMondaysOpensUseMondaysAllowanceAfterTuesdaysIsSpent(t *testing.T) {
	server := setUpBank(t)
	user := server.CreateUser()
	questionIDs := user.IssueCards(21)
	openCards(user, questionIDs[:9], api.OpenRequest{})
	server.Clock.Advance(day)
	openCards(user, questionIDs[9:19], api.OpenRequest{})
	onMonday := api.OpenRequest{OpenedAt: &testsupport.StartTime}

	user.OpenCard(questionIDs[19], onMonday).RequireStatus(http.StatusOK)
	user.OpenCard(questionIDs[20], onMonday).RequireError(http.StatusForbidden, api.ErrorCodeDailyLimitReached)
}

func TestEleventhBackdatedOpenIsJudgedAsOfNow(t *testing.T) {
	server := setUpBank(t)
	user := server.CreateUser()
	questionIDs := user.IssueCards(11)
	server.Clock.Advance(2 * day)

	openCards(user, questionIDs[:6], api.OpenRequest{OpenedAt: &testsupport.StartTime})
	openCards(user, questionIDs[6:], api.OpenRequest{OpenedAt: new(testsupport.StartTime.Add(day))})

	assert.Equal(t, 9, countRemaining(user))
}

func TestTenOpensADayMayRelyOnAnExpiredMembership(t *testing.T) {
	server := setUpBank(t)
	user := server.CreateUserWith(testsupport.User{MembershipExpiresAt: new(testsupport.StartTime.Add(time.Hour))})
	questionIDs := user.IssueCards(12)
	server.Clock.Advance(2 * time.Hour)

	openCards(user, questionIDs, api.OpenRequest{OpenedAt: &testsupport.StartTime})

	assert.Equal(t, 8, countRemaining(user))
}

package streak_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

type fixture struct {
	server *apitest.Server
	user   *apitest.User
}

func setUpUser(t *testing.T, zoneName string) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateBank(1)
	return fixture{server, server.CreateUserWith(testsupport.User{Timezone: zoneName})}
}

func (f fixture) setDay(dayIndex int) {
	f.server.Clock.Set(testsupport.StartTime.AddDate(0, 0, dayIndex))
}

func (f fixture) playOnDays(dayIndexes ...int) {
	for _, dayIndex := range dayIndexes {
		f.setDay(dayIndex)
		f.user.AnswerNewCards(1, testsupport.WrongIndex)
	}
}

func (f fixture) travelTo(zoneName string, duration time.Duration) {
	f.server.Clock.Advance(duration)
	f.user.Patch("/me", map[string]string{"timezone": zoneName}).RequireStatus(http.StatusOK)
}

func (f fixture) getStreak() api.Streak {
	return apitest.Decode[api.Streak](f.user.Get("/streak"))
}

func TestNewUserHasNoStreak(t *testing.T) {
	f := setUpUser(t, "Pacific/Auckland")

	assert.JSONEq(t,
		`{"currentDays": 0, "longestDays": 0, "today": "2027-01-05", "isTodayComplete": false, "completedDates": []}`,
		string(f.user.Get("/streak").Body))
}

func TestAnyNumberOfAnswersCompletesADayOnce(t *testing.T) {
	f := setUpUser(t, "UTC")

	f.playOnDays(0, 0, 1)

	assert.JSONEq(t,
		`{"currentDays": 2, "longestDays": 2, "today": "2027-01-05", "isTodayComplete": true, "completedDates": ["2027-01-04", "2027-01-05"]}`,
		string(f.user.Get("/streak").Body))
}

func TestIncompleteTodayDoesNotEndTheStreak(t *testing.T) {
	f := setUpUser(t, "UTC")
	f.playOnDays(0, 1)

	f.setDay(2)

	assert.Equal(t, 2, f.getStreak().CurrentDays)
	assert.False(t, f.getStreak().IsTodayComplete)
}

func TestMissedDayEndsTheStreak(t *testing.T) {
	f := setUpUser(t, "UTC")
	f.playOnDays(0, 1)

	f.setDay(3)

	assert.Equal(t, 0, f.getStreak().CurrentDays)
}

func TestLongestStreakOutlastsTheCalendar(t *testing.T) {
	f := setUpUser(t, "UTC")

	f.playOnDays(0, 1, 2, 3, 4, 5, 200)

	assert.Equal(t, 6, f.getStreak().LongestDays)
}

func TestCalendarCovers12Weeks(t *testing.T) {
	f := setUpUser(t, "UTC")
	f.playOnDays(0, 1)

	f.setDay(84)

	dates := f.getStreak().CompletedDates
	require.Len(t, dates, 1)
	assert.Equal(t, "2027-01-05", dates[0].String())
}

func TestLateSyncJoinsTwoStreaks(t *testing.T) {
	f := setUpUser(t, "UTC")
	f.user.IssueCards(22)
	f.playOnDays(0, 1, 3, 4, 5, 6, 7)
	request := apitest.NewAttempt(f.user.IssueCards(1)[0], testsupport.CorrectIndex)
	request.AnsweredAt = new(testsupport.StartTime.AddDate(0, 0, 2))

	f.user.Post("/attempts", request).RequireStatus(http.StatusOK)

	assert.Equal(t, 8, f.getStreak().CurrentDays)
}

func TestDateSkippedByCrossingTheDateLineKeepsTheStreak(t *testing.T) {
	f := setUpUser(t, "America/Los_Angeles")
	f.playOnDays(0, 1)

	f.travelTo("Australia/Sydney", 30*time.Hour)

	require.Equal(t, "2027-01-07", f.getStreak().Today.String())
	assert.Equal(t, 2, f.getStreak().CurrentDays)
	f.user.AnswerNewCards(1, testsupport.WrongIndex)
	assert.Equal(t, 3, f.getStreak().CurrentDays)
}

func TestDateRepeatedByCrossingTheDateLineKeepsTheStreak(t *testing.T) {
	f := setUpUser(t, "Pacific/Auckland")
	f.playOnDays(0, 1)

	f.travelTo("Pacific/Honolulu", 9*time.Hour)

	assert.Equal(t, 2, f.getStreak().CurrentDays)
	assert.True(t, f.getStreak().IsTodayComplete)
}

func TestOtherTravelDoesNotExcuseAMissedDate(t *testing.T) {
	f := setUpUser(t, "America/New_York")
	f.playOnDays(0)

	f.travelTo("Europe/Warsaw", 48*time.Hour)

	assert.Equal(t, 0, f.getStreak().CurrentDays)
}

package account_test

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

func setDisplayName(user *apitest.User, displayName string) *apitest.Response {
	return user.Post("/me/display-name", api.DisplayNameRequest{DisplayName: displayName})
}

func TestNewUserIsAFreePlayerAtLevelOne(t *testing.T) {
	t.Parallel()

	user := apitest.Decode[api.User](apitest.NewServer(t).CreateUser().Get("/me"))

	require.Equal(t, 1, user.Level)
	require.False(t, user.IsMember)
	require.True(t, user.MemberNumber.IsNull())
}

func TestLevelCountsTheAnswersOfAllCategories(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser()
	_, err := server.Pool.Exec(t.Context(), `
		INSERT INTO category_ratings (user_id, category, rating, answered, correct, first_attempt_rating, first_attempt_count, updated_at)
		SELECT $1, unnest(ARRAY['history', 'music']), 1200, 26, 13, 1200, 26, now()`, user.ID)
	require.NoError(t, err)

	actual := apitest.Decode[api.User](user.Get("/me"))

	require.Equal(t, 3, actual.Level)
	require.Equal(t, 23, actual.AnswersToNextLevel.MustGet())
}

func TestDisplayNameIsStoredNormalized(t *testing.T) {
	t.Parallel()

	user := apitest.Decode[api.User](setDisplayName(apitest.NewServer(t).CreateUser(), "  Zoe\u0308   K "))

	require.Equal(t, "Zoë K", user.DisplayName.MustGet())
}

func TestShortDisplayNameIsRefused(t *testing.T) {
	t.Parallel()

	setDisplayName(apitest.NewServer(t).CreateUser(), "Al").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidName)
}

func TestDisplayNameInAnotherCaseIsTaken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUserWith(testsupport.User{DisplayName: "Émile"})

	setDisplayName(server.CreateUser(), "éMILE").RequireError(http.StatusConflict, api.ErrorCodeDisplayNameTaken)
}

func TestUserCanChangeTheCaseOfTheirOwnDisplayName(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUserWith(testsupport.User{DisplayName: "ada"})

	require.Equal(t, "Ada", apitest.Decode[api.User](setDisplayName(user, "Ada")).DisplayName.MustGet())
}

func TestConcurrentRequestsForADisplayNameSucceedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	statuses := testsupport.RunConcurrently(10, func(int) int { return setDisplayName(server.CreateUser(), "Ada").Status })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, testsupport.CountValues(statuses))
}

func TestSettingsUpdateKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	user.Patch("/me", map[string]any{"timezone": "Asia/Tokyo", "reminderTime": "08:30"})

	actual := apitest.Decode[api.User](user.Patch("/me", map[string]any{}))

	require.Equal(t, "Asia/Tokyo", actual.Timezone)
	require.Equal(t, "08:30", actual.ReminderTime.MustGet())
}

func TestNullReminderTimeTurnsTheReminderOff(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	user.Patch("/me", map[string]any{"reminderTime": "08:30"})

	require.True(t, apitest.Decode[api.User](user.Patch("/me", map[string]any{"reminderTime": nil})).ReminderTime.IsNull())
}

func TestUpdateWithAnUnknownTimezoneChangesNothing(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	expected := apitest.Decode[api.User](user.Get("/me"))

	user.Patch("/me", map[string]any{"timezone": "Mars/Olympus", "reminderTime": "08:30"}).RequireStatus(http.StatusBadRequest)

	require.Equal(t, expected, apitest.Decode[api.User](user.Get("/me")))
}

func TestPushTokenMovesToTheAccountThatSentItLast(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	previousUser, currentUser := server.CreateUser(), server.CreateUser()
	previousUser.Put("/me/push-token", api.PushTokenRequest{Token: "device"})

	currentUser.Put("/me/push-token", api.PushTokenRequest{Token: "device"})

	actual := testsupport.ListValues[uuid.UUID](t, server.Pool, `SELECT id FROM users WHERE push_token = 'device'`)
	require.Equal(t, []uuid.UUID{currentUser.ID}, actual)
}

func TestPushTokenOfTheMaximumLengthIsStored(t *testing.T) {
	t.Parallel()
	var token string
	for len(token) < 4096 {
		token += rand.Text()
	}

	apitest.NewServer(t).CreateUser().Put("/me/push-token", api.PushTokenRequest{Token: token[:4096]}).RequireStatus(http.StatusNoContent)
}

package feed_test

import (
	"encoding/base64"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

const day = 24 * time.Hour

func setUpMember(t *testing.T) (*apitest.Server, *apitest.User) {
	t.Parallel()
	server := apitest.NewServer(t)
	return server, server.CreateMember()
}

// answerInCategory answers wrongly, a minute apart, so that the cards are due a day later in order.
func answerInCategory(server *apitest.Server, user *apitest.User, category api.Category, cardCount int) []string {
	questionIDs := apitest.ListQuestionIDs(user.ReadCards("newOnly=true&category="+string(category), cardCount))
	for _, questionID := range questionIDs {
		server.Clock.Advance(time.Minute)
		user.AnswerCard(questionID, testsupport.WrongIndex)
	}
	return questionIDs
}

func measureLongestRun(cards []api.FeedCard) int {
	longest, length := 0, 0
	for index, card := range cards {
		if index == 0 || card.Category != cards[index-1].Category {
			length = 0
		}
		length++
		longest = max(longest, length)
	}
	return longest
}

func TestPageShowsACardWithoutItsAnswerKey(t *testing.T) {
	server, _ := setUpMember(t)
	testsupport.CreateQuestion(t, server.Pool, testsupport.Question{ID: "history-001", Topic: "Antiquity", Rating: 2250})

	assert.JSONEq(t, `{
		"cards": [{
			"questionId": "history-001", "category": "history", "topic": "Antiquity", "tier": "legendary", "artKey": "art",
			"stem": "Stem of history-001", "options": ["First", "Second", "Third", "Fourth"],
			"revision": 1, "isReview": false, "isOpened": false, "reps": 0, "lastReview": null
		}],
		"nextCursor": null, "dailyLimit": 10, "newRemainingCount": 10, "dueReviewCount": 0,
		"resetsAt": "2027-01-05T00:00:00Z", "serverTime": "2027-01-04T12:00:00Z"
	}`, string(server.CreateUser().Get("/feed").Body))
}

func TestOrderIsDueReviewsThenOpenedCardsThenNewCards(t *testing.T) {
	server, user := setUpMember(t)
	server.CreateBank(1)
	questionIDs := user.IssueCards(3)
	user.OpenCard(questionIDs[0], api.OpenRequest{}).RequireStatus(http.StatusOK)
	user.AnswerCard(questionIDs[1], testsupport.WrongIndex)
	user.AnswerCard(questionIDs[2], testsupport.CorrectIndex)
	server.Clock.Advance(day)

	cards := user.GetFeed("count=3").Cards

	assert.Equal(t, []string{questionIDs[1], questionIDs[0]}, apitest.ListQuestionIDs(cards[:2]))
	assert.Equal(t, []bool{true, false, false}, []bool{cards[0].IsReview, cards[1].IsReview, cards[2].IsReview})
	assert.Equal(t, []bool{false, true, false}, []bool{cards[0].IsOpened, cards[1].IsOpened, cards[2].IsOpened})
}

func TestReviewCarriesItsRepsAndLastReview(t *testing.T) {
	server, user := setUpMember(t)
	server.CreateQuestion()
	user.AnswerNewCards(1, testsupport.WrongIndex)
	server.Clock.Advance(day)

	card := user.GetFeed("").Cards[0]

	assert.Equal(t, 1, card.Reps)
	assert.Equal(t, testsupport.StartTime, card.LastReview.MustGet())
}

func TestReviewsComeInDueOrderAcrossPages(t *testing.T) {
	server, user := setUpMember(t)
	server.CreateBank(75)
	expected := answerInCategory(server, user, api.CategoryMusic, 75)
	server.Clock.Advance(day)

	assert.Equal(t, expected, apitest.ListQuestionIDs(user.ReadCards("count=7", 75)))
}

func TestReviewsRotateCategoriesAcrossPages(t *testing.T) {
	server, user := setUpMember(t)
	server.CreateBank(12)
	expected := slices.Concat(answerInCategory(server, user, api.CategoryMusic, 12), answerInCategory(server, user, api.CategoryArts, 6))
	server.Clock.Advance(day)

	cards := user.ReadCards("count=4", 30)

	assert.Equal(t, 2, measureLongestRun(cards))
	assert.ElementsMatch(t, expected, apitest.ListQuestionIDs(cards[:18]))
}

func TestCardAnsweredInAChainDoesNotReturnToIt(t *testing.T) {
	server, user := setUpMember(t)
	server.CreateQuestion()
	questionID := user.AnswerNewCards(1, testsupport.WrongIndex)[0]
	server.Clock.Advance(day)
	cursor := user.GetFeed("count=1").NextCursor.MustGet()
	user.AnswerCard(questionID, testsupport.WrongIndex)
	server.Clock.Advance(day)

	assert.Empty(t, user.GetFeed("cursor="+cursor).Cards)
}

func TestCategoryFilterRestrictsEveryKindOfCardButNotTheCounters(t *testing.T) {
	server, user := setUpMember(t)
	testsupport.CreateBank(t, server.Pool, []api.Category{api.CategoryArts, api.CategoryMusic}, testsupport.SpreadRatings(3))
	user.AnswerNewCards(2, testsupport.WrongIndex)
	for _, questionID := range user.IssueCards(2) {
		user.OpenCard(questionID, api.OpenRequest{}).RequireStatus(http.StatusOK)
	}
	server.Clock.Advance(day)

	page := user.GetFeed("category=music")

	assert.ElementsMatch(t, []string{"music-700", "music-1300", "music-1900"}, apitest.ListQuestionIDs(page.Cards))
	assert.Equal(t, 2, page.DueReviewCount)
}

func TestNewOnlyOmitsDueReviews(t *testing.T) {
	server, user := setUpMember(t)
	server.CreateQuestion()
	user.AnswerNewCards(1, testsupport.WrongIndex)
	server.Clock.Advance(day)
	newID := server.CreateQuestion()

	page := user.GetFeed("newOnly=true")

	assert.Equal(t, []string{newID}, apitest.ListQuestionIDs(page.Cards))
	assert.Equal(t, 1, page.DueReviewCount)
}

func TestOpenedCardOfADeactivatedQuestionIsOmitted(t *testing.T) {
	server, user := setUpMember(t)
	questionID := server.CreateQuestion()
	user.OpenCard(user.IssueCards(1)[0], api.OpenRequest{}).RequireStatus(http.StatusOK)

	server.EditQuestion(questionID, `active = false`)

	assert.Empty(t, user.GetFeed("").Cards)
}

func TestCursorWithTheLongestIDsFitsTheContract(t *testing.T) {
	server, user := setUpMember(t)
	for index, letter := range "abcdefghi" {
		question := testsupport.Question{ID: strings.Repeat(string(letter), 64), Category: api.CategoryPsychologyAndSocialSciences}
		if index%5 == 0 {
			question.Category = api.CategoryLanguageAndLinguistics
		}
		testsupport.CreateQuestion(t, server.Pool, question)
	}
	server.Clock.Advance(time.Microsecond)
	for _, questionID := range user.IssueCards(9) {
		user.OpenCard(questionID, api.OpenRequest{}).RequireStatus(http.StatusOK)
	}
	user.AnswerCard(strings.Repeat("a", 64), testsupport.WrongIndex)
	server.Clock.Advance(day)

	assert.Len(t, user.ReadCards("count=1", 10), 9)
}

func TestMalformedCursorIsRefusedByName(t *testing.T) {
	_, user := setUpMember(t)
	cursors := []string{"not*base64"}
	for _, content := range []string{`text`, `{}`, `{"chain": 1, "new": -1}`, `{"chain": 1, "reviews": {"last": {"q": "\u0000"}}}`} {
		cursors = append(cursors, base64.RawURLEncoding.EncodeToString([]byte(content)))
	}

	for _, cursor := range cursors {
		message := user.Get("/feed?cursor="+cursor).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		require.Contains(t, message, "cursor")
	}
}

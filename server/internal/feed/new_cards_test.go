package feed_test

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/testsupport"
)

var twoCategories = []api.Category{api.CategoryArts, api.CategoryMusic}

// parseRating reads the rating from an id of testsupport.CreateBank.
func parseRating(t require.TestingT, card api.FeedCard) float64 {
	_, text, _ := strings.Cut(card.QuestionID, "-")
	rating, err := strconv.ParseFloat(text, 64)
	require.NoError(t, err)
	return rating
}

func drawCountQuery(t *rapid.T) string {
	return fmt.Sprintf("count=%d", rapid.IntRange(1, 20).Draw(t, "count"))
}

func TestEveryFifthNewCardIsAStretchAndTheOthersAreInRange(t *testing.T) {
	server, user := setUpMember(t)
	ratings := append(testsupport.SpreadRatings(90), 1499, 1501)
	testsupport.CreateBank(t, server.Pool, twoCategories, ratings)
	rapid.Check(t, func(t *rapid.T) {
		filter := rapid.SampledFrom([]string{"", "&category=music"}).Draw(t, "filter")

		cards := user.ReadCards(drawCountQuery(t)+filter, 11)

		for index, card := range cards {
			if index%5 == 4 {
				require.InDelta(t, 1500, parseRating(t, card), 1)
			} else {
				require.InDelta(t, 1200, parseRating(t, card), 150)
			}
		}
	})
}

func TestStretchCountContinuesFromEarlierChains(t *testing.T) {
	server, user := setUpMember(t)
	server.CreateBank(18)
	answerInCategory(server, user, api.CategoryArts, 4)

	assert.Equal(t, "music-1500", user.GetFeed("category=music").Cards[0].QuestionID)
}

func TestRangeIsCenteredOnTheFirstAttemptRatingOfEachCategory(t *testing.T) {
	server, user := setUpMember(t)
	testsupport.CreateBank(t, server.Pool, twoCategories, []float64{1200, 1210, 1800, 2400})
	answerInCategory(server, user, api.CategoryMusic, 2)
	server.EditQuestion("arts-1210", `active = false`)
	_, err := server.Pool.Exec(t.Context(), `UPDATE category_ratings SET rating = 2400, first_attempt_rating = 1800`)
	require.NoError(t, err)

	assert.ElementsMatch(t, []string{"arts-1200", "music-1800"}, user.IssueCards(2))
}

func TestQuestionInRangeComesBeforeTheNearestOnesOutsideIt(t *testing.T) {
	server, user := setUpMember(t)
	testsupport.CreateBank(t, server.Pool, []api.Category{api.CategoryArts}, []float64{2000, 1351, 1050, 900})

	for range 10 {
		require.Equal(t, []string{"arts-1050", "arts-1351", "arts-900", "arts-2000"}, user.IssueCards(4))
	}
}

func TestNewCardsVisitEveryCategoryBeforeRepeatingOne(t *testing.T) {
	server, user := setUpMember(t)
	server.CreateBank(3)

	categories := map[api.Category]bool{}
	for _, card := range user.ReadCards("count=3", 22) {
		categories[card.Category] = true
	}

	assert.Len(t, categories, 22)
}

func TestNewCardsRotateWhileTwoCategoriesRemain(t *testing.T) {
	server, user := setUpMember(t)
	testsupport.CreateBank(t, server.Pool, twoCategories, testsupport.SpreadRatings(10))

	assert.Equal(t, 1, measureLongestRun(user.ReadCards("count=3", 20)))
}

func TestChainIssuesEachAvailableCardOnce(t *testing.T) {
	server, user := setUpMember(t)
	testsupport.CreateBank(t, server.Pool, twoCategories, testsupport.SpreadRatings(6))
	expected := user.IssueCards(12)
	answerInCategory(server, user, api.CategoryArts, 4)
	for _, questionID := range user.IssueCards(3) {
		user.OpenCard(questionID, api.OpenRequest{}).RequireStatus(http.StatusOK)
	}
	server.Clock.Advance(day)

	for count := 1; count <= 13; count++ {
		assert.ElementsMatch(t, expected, apitest.ListQuestionIDs(user.ReadCards(fmt.Sprintf("count=%d", count), 100)), "count=%d", count)
	}
}

func TestOtherChainsDoNotMakeACardRepeat(t *testing.T) {
	server, user := setUpMember(t)
	server.CreateQuestion()
	cursor := user.GetFeed("count=1").NextCursor.MustGet()

	for range 3 {
		user.IssueCards(1)

		assert.Empty(t, user.GetFeed("cursor="+cursor).Cards)
	}
}

func TestChainOfASecondDeviceDoesNotExhaustTheFirst(t *testing.T) {
	server, user := setUpMember(t)
	server.CreateQuestion()
	server.CreateQuestion()
	cursor := user.GetFeed("count=1").NextCursor.MustGet()

	user.IssueCards(2)

	assert.Len(t, user.GetFeed("cursor="+cursor).Cards, 1)
}

func TestUnopenedCardCostsNothingAndIsOfferedAgain(t *testing.T) {
	server, _ := setUpMember(t)
	server.CreateQuestion()
	user := server.CreateUser()

	first, second := user.GetFeed(""), user.GetFeed("")

	assert.Len(t, second.Cards, 1)
	assert.Equal(t, first, second)
}

func TestNewCardsAreIssuedAtTheLimit(t *testing.T) {
	server, _ := setUpMember(t)
	server.CreateBank(1)
	user := server.CreateUser()
	answeredIDs := user.AnswerNewCards(10, testsupport.CorrectIndex)

	page := user.GetFeed("count=20")

	assert.Equal(t, 0, page.NewRemainingCount.MustGet())
	assert.Len(t, testsupport.CountValues(slices.Concat(answeredIDs, apitest.ListQuestionIDs(page.Cards))), 22)
}

func TestExhaustedBankYieldsAnEmptyLastPage(t *testing.T) {
	server, user := setUpMember(t)
	server.CreateQuestion()
	user.AnswerNewCards(1, testsupport.CorrectIndex)

	page := user.GetFeed("")

	assert.Empty(t, page.Cards)
	assert.True(t, page.NextCursor.IsNull())
}

package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/category"
	"witmark/server/internal/testsupport"
)

// CreateMember inserts a user whose membership lasts ten years.
func (s *Server) CreateMember() *User {
	s.t.Helper()
	return s.CreateUserWith(testsupport.User{MembershipExpiresAt: new(testsupport.StartTime.AddDate(10, 0, 0))})
}

// CreateQuestion inserts a History question rated 1200, and returns its id.
func (s *Server) CreateQuestion() string {
	s.t.Helper()
	return testsupport.CreateQuestion(s.t, s.Pool, testsupport.Question{}).ID
}

// CreateBank inserts questionsPerCategory questions in every category, rated from 700 to 2500.
func (s *Server) CreateBank(questionsPerCategory int) {
	s.t.Helper()
	testsupport.CreateBank(s.t, s.Pool, category.All, testsupport.SpreadRatings(questionsPerCategory))
}

// EditQuestion applies SQL assignments to a question, as an editor does in the database.
func (s *Server) EditQuestion(questionID, assignments string) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), `UPDATE questions SET `+assignments+` WHERE id = $1`, questionID)
	require.NoError(s.t, err)
}

// GetFeed returns the page of GET /feed for a query string.
func (u *User) GetFeed(query string) api.FeedPage {
	u.t.Helper()
	return Decode[api.FeedPage](u.Get("/feed?" + query))
}

// ReadCards follows one cursor chain until it has cardCount cards or ends.
func (u *User) ReadCards(query string, cardCount int) []api.FeedCard {
	u.t.Helper()
	page := u.GetFeed(query)
	cards := page.Cards
	for len(cards) < cardCount && !page.NextCursor.IsNull() {
		page = u.GetFeed(query + "&cursor=" + page.NextCursor.MustGet())
		cards = append(cards, page.Cards...)
	}
	return cards[:min(cardCount, len(cards))]
}

// IssueCards returns the question ids of the first cardCount cards of a new cursor chain.
func (u *User) IssueCards(cardCount int) []string {
	u.t.Helper()
	cards := u.ReadCards("newOnly=true", cardCount)
	require.Len(u.t, cards, cardCount)
	return ListQuestionIDs(cards)
}

// ListQuestionIDs returns the question id of each card.
func ListQuestionIDs(cards []api.FeedCard) []string {
	questionIDs := make([]string, len(cards))
	for index, card := range cards {
		questionIDs[index] = card.QuestionID
	}
	return questionIDs
}

// OpenCard sends POST /questions/{questionId}/open.
func (u *User) OpenCard(questionID string, request api.OpenRequest) *Response {
	u.t.Helper()
	return u.Post("/questions/"+questionID+"/open", request)
}

// NewAttempt returns a request with a new client id and without the optional fields.
func NewAttempt(questionID string, chosenIndex int) api.AttemptRequest {
	return api.AttemptRequest{QuestionID: questionID, ChosenIndex: chosenIndex, ClientID: uuid.New()}
}

// AnswerCard submits an attempt that must succeed.
func (u *User) AnswerCard(questionID string, chosenIndex int) api.AttemptResult {
	u.t.Helper()
	return Decode[api.AttemptResult](u.Post("/attempts", NewAttempt(questionID, chosenIndex)))
}

// AnswerNewCards answers cardCount new cards with chosenIndex, and returns their question ids.
func (u *User) AnswerNewCards(cardCount, chosenIndex int) []string {
	u.t.Helper()
	questionIDs := u.IssueCards(cardCount)
	for _, questionID := range questionIDs {
		u.AnswerCard(questionID, chosenIndex)
	}
	return questionIDs
}

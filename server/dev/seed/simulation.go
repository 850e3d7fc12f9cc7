package seed

import (
	"context"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/attempt"
	"witmark/server/internal/category"
	"witmark/server/internal/feed"
	"witmark/server/internal/rating"
	"witmark/server/internal/streak"
)

const (
	maxPageSize       = 20
	skillDeviation    = 180
	recallProbability = 0.88
	skillBeforeStudy  = 1000
	skillAfterStudy   = 1600
)

// simulation plays as one profile.
type simulation struct {
	profile
	userID   uuid.UUID
	clock    *settableClock
	feed     *feed.Service
	attempts *attempt.Service
	streaks  *streak.Service
	skills   map[api.Category]float64
	// scoreRemainders holds each category's expected score that has not yet become a correct answer.
	scoreRemainders map[api.Category]float64
	random          *rand.Rand
}

func newSimulation(pool *pgxpool.Pool, profile profile, userID uuid.UUID, randomSeed uint64) *simulation {
	clock := &settableClock{}
	random := rand.New(rand.NewPCG(randomSeed, 0))
	s := &simulation{
		profile:         profile,
		userID:          userID,
		clock:           clock,
		feed:            &feed.Service{Pool: pool, Clock: clock, GenerateSeed: random.Uint64},
		attempts:        &attempt.Service{Pool: pool, Clock: clock, OnRatingChange: func(uuid.UUID, api.Category) {}},
		streaks:         &streak.Service{Pool: pool, Clock: clock},
		skills:          map[api.Category]float64{},
		scoreRemainders: map[api.Category]float64{},
		random:          random,
	}
	for _, name := range category.All {
		s.skills[name] = profile.skill + skillDeviation*random.NormFloat64()
		s.scoreRemainders[name] = random.Float64()
	}
	return s
}

// playHistory plays each of the profile's days after the latest completed date.
func (s *simulation) playHistory(ctx context.Context, now time.Time) error {
	s.clock.now = now
	played, err := s.streaks.GetStreak(ctx, s.userID)
	if err != nil {
		return err
	}
	var latestDate time.Time
	if count := len(played.CompletedDates); count > 0 {
		latestDate = played.CompletedDates[count-1].Time
	}
	for daysAgo := s.historyDays; daysAgo >= 0; daysAgo-- {
		isPlayDay := (daysAgo > 0 || s.playsToday) && !slices.Contains(s.missedDaysAgo, daysAgo)
		if isPlayDay && played.Today.AddDate(0, 0, -daysAgo).After(latestDate) {
			s.clock.now = now.AddDate(0, 0, -daysAgo)
			if err := s.playDay(ctx, daysAgo); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *simulation) playDay(ctx context.Context, daysAgo int) error {
	if s.answersReviews {
		if err := s.answerDueReviews(ctx); err != nil {
			return err
		}
	}
	if s.studiedCategory != "" {
		s.skills[s.studiedCategory] = skillBeforeStudy
		if daysAgo <= studyDays {
			s.skills[s.studiedCategory] = skillAfterStudy
		}
		if err := s.answerNewCards(ctx, 1, &s.studiedCategory); err != nil {
			return err
		}
	}
	return s.answerNewCards(ctx, s.newCardsPerDay, nil)
}

func (s *simulation) answerDueReviews(ctx context.Context) error {
	for pageSize := 1; pageSize > 0; {
		page, err := s.feed.GetPage(ctx, s.userID, api.GetFeedParams{Count: &pageSize})
		if err != nil || page.DueReviewCount == 0 {
			return err
		}
		if err := s.answerCards(ctx, page.Cards); err != nil {
			return err
		}
		pageSize = min(page.DueReviewCount-pageSize, maxPageSize)
	}
	return nil
}

func (s *simulation) answerNewCards(ctx context.Context, count int, filter *api.Category) error {
	// The extra cards replace those of unplayedCategory.
	pageSize := min(2*count, maxPageSize)
	page, err := s.feed.GetPage(ctx, s.userID, api.GetFeedParams{Count: &pageSize, Category: filter, NewOnly: new(true)})
	if err != nil {
		return err
	}
	if !page.NewRemainingCount.IsNull() {
		count = min(count, page.NewRemainingCount.MustGet())
	}
	cards := slices.DeleteFunc(page.Cards, func(card api.FeedCard) bool { return card.Category == unplayedCategory })
	return s.answerCards(ctx, cards[:min(count, len(cards))])
}

func (s *simulation) answerCards(ctx context.Context, cards []api.FeedCard) error {
	for _, card := range cards {
		chosenIndex, err := s.chooseOption(ctx, card)
		if err != nil {
			return err
		}
		request := api.AttemptRequest{QuestionID: card.QuestionID, ChosenIndex: chosenIndex, ClientID: uuid.New()}
		if _, err := s.attempts.CreateAttempt(ctx, s.userID, request); err != nil {
			return err
		}
	}
	return nil
}

func (s *simulation) chooseOption(ctx context.Context, card api.FeedCard) (int, error) {
	var correctIndex int
	var questionRating float64
	err := s.feed.Pool.QueryRow(ctx, `SELECT correct_index, rating FROM questions WHERE id = $1`, card.QuestionID).
		Scan(&correctIndex, &questionRating)
	if err != nil || s.answersCorrectly(card, questionRating) {
		return correctIndex, err
	}
	return (correctIndex + 1) % len(card.Options), nil
}

// answersCorrectly accumulates expected scores instead of drawing at random, so that even a short
// history shows the profile's skill, whatever the bank holds.
func (s *simulation) answersCorrectly(card api.FeedCard, questionRating float64) bool {
	if card.IsReview {
		return s.random.Float64() < recallProbability
	}
	knownProbability := rating.ComputeExpectedScore(s.skills[card.Category], questionRating)
	s.scoreRemainders[card.Category] += knownProbability + (1-knownProbability)/float64(len(card.Options))
	if s.scoreRemainders[card.Category] < 1 {
		return false
	}
	s.scoreRemainders[card.Category]--
	return true
}

// Package feed issues cards: due reviews, then opened but unanswered cards, then new cards.
package feed

import (
	"context"
	"fmt"
	"math/rand/v2"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/clock"
)

const defaultCardCount = 10

// Service builds feed pages.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	// GenerateSeed is called once per page, and decides all of its random choices.
	GenerateSeed func() uint64
}

// GetPage issues the next cards of the chain of params.Cursor, or of a new chain, in two round trips.
func (s *Service) GetPage(ctx context.Context, userID uuid.UUID, params api.GetFeedParams) (api.FeedPage, error) {
	cursor, err := decodeCursor(params.Cursor)
	if err != nil {
		return api.FeedPage{}, err
	}
	builder := pageBuilder{
		userID:    userID,
		cardCount: defaultCardCount,
		category:  params.Category,
		isNewOnly: params.NewOnly != nil && *params.NewOnly,
		cursor:    cursor,
		now:       s.Clock.Now(),
		random:    rand.New(rand.NewPCG(s.GenerateSeed(), 0)),
	}
	if params.Count != nil {
		builder.cardCount = *params.Count
	}
	if err := builder.readState(ctx, s.Pool); err != nil {
		return api.FeedPage{}, fmt.Errorf("read feed state of user_id=%s: %w", userID, err)
	}
	if err := builder.issueCards(ctx, s.Pool); err != nil {
		return api.FeedPage{}, fmt.Errorf("issue cards to user_id=%s: %w", userID, err)
	}
	return builder.buildPage()
}

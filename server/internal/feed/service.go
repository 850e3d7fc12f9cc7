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
	pool         *pgxpool.Pool
	clock        clock.Clock
	generateSeed func() uint64
}

// NewService returns a Service. Each page takes its random choices from one generateSeed call.
func NewService(pool *pgxpool.Pool, clock clock.Clock, generateSeed func() uint64) *Service {
	return &Service{pool: pool, clock: clock, generateSeed: generateSeed}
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
		now:       s.clock.Now(),
		random:    rand.New(rand.NewPCG(s.generateSeed(), 0)),
	}
	if params.Count != nil {
		builder.cardCount = *params.Count
	}
	if err := builder.readState(ctx, s.pool); err != nil {
		return api.FeedPage{}, fmt.Errorf("read feed state of user_id=%s: %w", userID, err)
	}
	if err := builder.issueCards(ctx, s.pool); err != nil {
		return api.FeedPage{}, fmt.Errorf("issue cards to user_id=%s: %w", userID, err)
	}
	return builder.buildPage()
}

package feed

import (
	"context"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/calendar"
	"witmark/server/internal/dailylimit"
	"witmark/server/internal/player"
	"witmark/server/internal/postgres"
	"witmark/server/internal/rating"
)

// pageBuilder carries one request through readState, issueCards and buildPage.
type pageBuilder struct {
	userID    uuid.UUID
	cardCount int
	category  *api.Category
	isNewOnly bool
	cursor    cursor
	now       time.Time
	random    *rand.Rand

	// Set by readState.
	player         player.Player
	usage          dailylimit.Usage
	ratings        rating.Ratings
	dueReviewCount int
	dueReviews     []backlogEntry
	openedCards    []backlogEntry

	// Set by issueCards.
	cards      []api.FeedCard
	isLastPage bool
}

func (b *pageBuilder) readState(ctx context.Context, pool *pgxpool.Pool) error {
	batch := &pgx.Batch{}
	player.QueueRead(batch, b.userID, &b.player)
	dailylimit.QueueRead(batch, b.userID, b.now, &b.usage)
	rating.QueueRead(batch, b.userID, &b.ratings)
	batch.Queue(`SELECT count(*) FROM review_cards WHERE user_id = $1 AND due <= $2 AND NOT is_suspended`, b.userID, b.now).
		QueryRow(postgres.ScanIfPresent(&b.dueReviewCount))

	isFirstPage := b.cursor.ChainNumber == 0
	if isFirstPage {
		b.cursor = cursor{StartedAt: b.now, OrderSeed: b.random.Uint64()}
		batch.Queue(`SELECT nextval('feed_chain_numbers')`).QueryRow(postgres.ScanIfPresent(&b.cursor.ChainNumber))
	}
	if !b.cursor.IsBacklogDone {
		b.queueReadBacklog(batch, selectOpenedCardsSQL, b.cursor.Opened, &b.openedCards)
		if !b.isNewOnly {
			b.queueReadBacklog(batch, selectDueReviewsSQL, b.cursor.Reviews, &b.dueReviews)
		}
	}
	if err := pool.SendBatch(ctx, batch).Close(); err != nil {
		return err
	}
	if isFirstPage {
		// Without this offset, a user who answers one card per chain would never reach a stretch.
		b.cursor.NewCardCount = b.ratings.CountFirstAttempts()
	}
	return nil
}

func (b *pageBuilder) issueCards(ctx context.Context, pool *pgxpool.Pool) error {
	backlogIDs := b.cursor.Reviews.takeEntries(b.dueReviews, b.cardCount, &b.cursor.Run)
	backlogIDs = append(backlogIDs, b.cursor.Opened.takeEntries(b.openedCards, b.cardCount-len(backlogIDs), &b.cursor.Run)...)
	newCardCount := b.cardCount - len(backlogIDs)

	b.cards = []api.FeedCard{}
	var newCards []api.FeedCard
	batch := &pgx.Batch{}
	if len(backlogIDs) > 0 {
		b.queueReadBacklogCards(batch, backlogIDs, &b.cards)
	}
	if newCardCount > 0 {
		b.cursor.IsBacklogDone = true
		// A batch is one implicit transaction, so the lock covers the next statement.
		player.QueueLock(batch, b.userID, &b.player)
		b.queueIssueNewCards(batch, newCardCount, &newCards)
	}
	if err := pool.SendBatch(ctx, batch).Close(); err != nil {
		return err
	}
	for _, card := range newCards {
		b.cursor.Run.addCard(card.Category)
	}
	b.cursor.NewCardCount += len(newCards)
	b.cards = append(b.cards, newCards...)
	b.isLastPage = len(newCards) < newCardCount
	return nil
}

func (b *pageBuilder) buildPage() (api.FeedPage, error) {
	page := api.FeedPage{
		Cards:             b.cards,
		DailyLimit:        dailylimit.NewCardLimit,
		NewRemainingCount: b.usage.CountRemaining(b.player, b.now),
		DueReviewCount:    b.dueReviewCount,
		ResetsAt:          calendar.FindNextReset(b.now, b.player.Zone),
		ServerTime:        b.now,
	}
	if b.isLastPage {
		page.NextCursor.SetNull()
		return page, nil
	}
	nextCursor, err := encodeCursor(b.cursor)
	page.NextCursor.Set(nextCursor)
	return page, err
}

package guild

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/batchqueue"
	"witmark/server/internal/realtime"
)

// userChange is a change of a rating, or of the profile if category is empty.
type userChange struct {
	userID   uuid.UUID
	category api.Category
}

// Notifier turns changes into events for the guilds that show them. Call its methods after the
// commit. None of them fails or waits for Redis.
type Notifier struct {
	pool        *pgxpool.Pool
	bus         *realtime.Bus
	userChanges *batchqueue.Queue[userChange]
}

// NewNotifier returns a Notifier that publishes to bus.
func NewNotifier(pool *pgxpool.Pool, bus *realtime.Bus, logger *slog.Logger) *Notifier {
	notifier := &Notifier{pool: pool, bus: bus}
	notifier.userChanges = batchqueue.New(notifier.publishUserChanges, logger)
	return notifier
}

// NotifyGuildChange announces a new name, code or roster.
func (n *Notifier) NotifyGuildChange(guildIDs ...uuid.UUID) {
	for _, guildID := range guildIDs {
		n.bus.Publish(realtime.Event{GuildID: guildID})
	}
}

// NotifyRatingChange announces an attempt. It does no I/O: Run finds the guilds of many attempts
// in one query.
func (n *Notifier) NotifyRatingChange(userID uuid.UUID, category api.Category) {
	n.userChanges.Add(userChange{userID: userID, category: category})
}

// NotifyProfileChange announces a new display name, photo or membership. It publishes before it
// returns, so that the user's next request finds no cached leaderboard with the old profile.
func (n *Notifier) NotifyProfileChange(ctx context.Context, userID uuid.UUID) {
	change := userChange{userID: userID}
	if err := n.publishUserChanges(ctx, []userChange{change}); err != nil {
		n.userChanges.Add(change)
	}
}

// Run publishes queued changes until ctx is canceled.
func (n *Notifier) Run(ctx context.Context) {
	n.userChanges.Run(ctx)
}

func (n *Notifier) publishUserChanges(ctx context.Context, changes []userChange) error {
	userIDs, categories := make([]uuid.UUID, len(changes)), make([]string, len(changes))
	for index, change := range changes {
		userIDs[index], categories[index] = change.userID, string(change.category)
	}
	rows, _ := n.pool.Query(ctx, `
		SELECT DISTINCT guild_id, category
		FROM unnest($1::uuid[], $2::text[]) AS change (user_id, category) JOIN guild_members USING (user_id)`,
		userIDs, categories)
	events, err := pgx.CollectRows(rows, pgx.RowToStructByPos[realtime.Event])
	if err != nil {
		return fmt.Errorf("find guilds of changed users: %w", err)
	}
	n.bus.Publish(events...)
	return nil
}

package guild

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/internal/postgres"
	"witmark/server/internal/realtime"
)

// FindForbiddenSubscriptions returns the set of subscriptions whose user is not in the guild.
func FindForbiddenSubscriptions(ctx context.Context, database postgres.Querier, subscriptions []realtime.Subscription) (map[realtime.Subscription]bool, error) {
	guildIDs, userIDs := make([]uuid.UUID, len(subscriptions)), make([]uuid.UUID, len(subscriptions))
	for index, subscription := range subscriptions {
		guildIDs[index], userIDs[index] = subscription.GuildID, subscription.UserID
	}
	rows, _ := database.Query(ctx, `
		SELECT guild_id, user_id FROM unnest($1::uuid[], $2::uuid[]) AS subscription (guild_id, user_id)
		WHERE NOT EXISTS (SELECT FROM guild_members WHERE guild_id = subscription.guild_id AND user_id = subscription.user_id)`,
		guildIDs, userIDs)
	isForbidden := map[realtime.Subscription]bool{}
	var subscription realtime.Subscription
	_, err := pgx.ForEachRow(rows, []any{&subscription.GuildID, &subscription.UserID}, func() error {
		isForbidden[subscription] = true
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("compare subscriptions with rosters: %w", err)
	}
	return isForbidden, nil
}

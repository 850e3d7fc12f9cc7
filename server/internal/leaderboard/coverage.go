package leaderboard

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/category"
	"witmark/server/internal/guild"
	"witmark/server/internal/postgres"
	"witmark/server/internal/rating"
)

// GetCoverage returns the first leaderboard entry of each category, in a guild that userID is in.
func (s *Service) GetCoverage(ctx context.Context, userID, guildID uuid.UUID) (api.GuildCoverage, error) {
	var isInGuild bool
	leaders := map[api.Category]*api.CategoryLeader{}
	batch := &pgx.Batch{}
	batch.Queue(`SELECT true FROM guild_members WHERE user_id = $1 AND guild_id = $2`, userID, guildID).
		QueryRow(postgres.ScanIfPresent(&isInGuild))
	queueLeaderRead(batch, guildID, leaders)
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return api.GuildCoverage{}, fmt.Errorf("read coverage of guild_id=%s: %w", guildID, err)
	}
	if !isInGuild {
		return api.GuildCoverage{}, guild.ErrNotFound
	}
	categories := make([]api.CategoryCoverage, len(category.All))
	for index, name := range category.All {
		categories[index] = api.CategoryCoverage{Category: name, Leader: api.ToNullable(leaders[name])}
	}
	return api.GuildCoverage{Categories: categories}, nil
}

func queueLeaderRead(batch *pgx.Batch, guildID uuid.UUID, leaders map[api.Category]*api.CategoryLeader) {
	// Unlike guild_ranks, this does not sort the guild's ratings, of which there are up to 4,400.
	batch.Queue(`
		WITH rated AS MATERIALIZED (SELECT category, user_id, join_number, rating, answered FROM guild_ratings WHERE guild_id = $1)
		SELECT category, user_id, coalesce(display_name, ''), photo_id, rating, answered
		FROM (
			SELECT DISTINCT ON (category) * FROM rated
			WHERE (category, rating) IN (SELECT category, max(rating) FROM rated GROUP BY category)
			ORDER BY category, join_number
		) AS leader, LATERAL (SELECT display_name, photo_id FROM users WHERE id = user_id LIMIT 1) AS profile`,
		guildID,
	).Query(func(rows pgx.Rows) error {
		for rows.Next() {
			var name api.Category
			var leader api.CategoryLeader
			var categoryRating rating.CategoryRating
			if err := rows.Scan(&name, &leader.UserID, &leader.DisplayName, &leader.PhotoID, &leader.Rating, &categoryRating.Answered); err != nil {
				return err
			}
			leader.IsProvisional = categoryRating.IsProvisional()
			leaders[name] = &leader
		}
		return rows.Err()
	})
}

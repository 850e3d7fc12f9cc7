// Package leaderboard reads a guild's ranks, which the view guild_ranks defines, and records their
// daily snapshot.
package leaderboard

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/clock"
	"witmark/server/internal/guild"
	"witmark/server/internal/rating"
)

// Service holds the dependencies of the leaderboard operations.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	Cache *Cache
}

type leaderboardKey struct {
	guildID  uuid.UUID
	category api.Category
}

// version changes whenever a leaderboard's roster, ratings or snapshot do: a join raises
// lastJoinNumber, a departure alone lowers guildMemberCount, and an attempt raises attemptCount.
type version struct {
	snapshotDate     string
	lastJoinNumber   int64
	guildMemberCount int
	attemptCount     int64
}

// GetLeaderboardJSON returns the encoded api.Leaderboard of a guild that userID is in. Its ranks and
// ratings include every attempt that committed before the call. The caller must not modify it.
func (s *Service) GetLeaderboardJSON(ctx context.Context, userID, guildID uuid.UUID, category api.Category) ([]byte, error) {
	key := leaderboardKey{guildID: guildID, category: category}
	currentVersion, err := s.readVersion(ctx, userID, key)
	if err != nil {
		return nil, err
	}
	return s.Cache.getOrLoad(key, currentVersion, func() ([]byte, error) { return s.loadLeaderboardJSON(ctx, key) })
}

// readVersion is also the access check.
func (s *Service) readVersion(ctx context.Context, userID uuid.UUID, key leaderboardKey) (version, error) {
	var current version
	err := s.Pool.QueryRow(ctx, `
		SELECT (SELECT snapshot_date::text FROM guilds WHERE id = $2), max(join_number), count(*),
			coalesce(sum((SELECT answered FROM category_ratings WHERE user_id = roster.user_id AND category = $3)), 0)
		FROM guild_members AS roster WHERE guild_id = $2
		HAVING bool_or(user_id = $1)`,
		userID, key.guildID, key.category,
	).Scan(&current.snapshotDate, &current.lastJoinNumber, &current.guildMemberCount, &current.attemptCount)
	if errors.Is(err, pgx.ErrNoRows) {
		return version{}, guild.ErrNotFound
	}
	if err != nil {
		return version{}, fmt.Errorf("read leaderboard version of guild_id=%s category=%s: %w", key.guildID, key.category, err)
	}
	return current, nil
}

func (s *Service) loadLeaderboardJSON(ctx context.Context, key leaderboardKey) ([]byte, error) {
	// LIMIT keeps the lateral subquery an index lookup; as a plain join it scans every user.
	rows, _ := s.Pool.Query(ctx, `
		SELECT rank, user_id, coalesce(display_name, ''), photo_id, coalesce(membership_expires_at > $3, false),
			rating, answered, (rank_by_category -> category)::integer - rank
		FROM guild_ranks LEFT JOIN rank_snapshots USING (guild_id, user_id),
			LATERAL (SELECT display_name, photo_id, membership_expires_at FROM users WHERE id = user_id LIMIT 1) AS profile
		WHERE guild_id = $1 AND category = $2
		ORDER BY rank, join_number`,
		key.guildID, key.category, s.Clock.Now())
	entries, err := pgx.CollectRows(rows, scanEntry)
	if err != nil {
		return nil, fmt.Errorf("read leaderboard of guild_id=%s category=%s: %w", key.guildID, key.category, err)
	}
	return json.Marshal(api.Leaderboard{Entries: entries})
}

func scanEntry(row pgx.CollectableRow) (api.LeaderboardEntry, error) {
	var entry api.LeaderboardEntry
	var categoryRating rating.CategoryRating
	err := row.Scan(&entry.Rank, &entry.UserID, &entry.DisplayName, &entry.PhotoID, &entry.IsMember,
		&entry.Rating, &categoryRating.Answered, &entry.RankChange)
	entry.IsProvisional = categoryRating.IsProvisional()
	return entry, err
}

package guild

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/player"
	"witmark/server/internal/postgres"
)

const rosterPreviewLength = 3

// rosterSQL is a JSON array of the first $3 api.GuildMember values of guilds.id, as of time $2.
const rosterSQL = `(
	SELECT json_agg(json_build_object(
		'userId', user_id, 'displayName', display_name, 'photoId', photo_id, 'isMember', membership_expires_at > $2,
		'joinedAt', to_char(joined_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')) ORDER BY join_number)
	FROM (SELECT * FROM guild_members WHERE guild_id = guilds.id ORDER BY join_number LIMIT $3) AS roster,
		LATERAL (SELECT display_name, photo_id, membership_expires_at FROM users WHERE id = user_id LIMIT 1) AS profile)`

// GetGuild returns a guild that userID is in.
func (s *Service) GetGuild(ctx context.Context, userID, guildID uuid.UUID) (api.Guild, error) {
	return s.readGuild(ctx, s.Pool, userID, guildID)
}

// ListGuilds returns the guilds of userID in join order. Of equal best ranks, the one with the
// higher rating is reported.
func (s *Service) ListGuilds(ctx context.Context, userID uuid.UUID) (api.GuildList, error) {
	var list api.GuildList
	batch := &pgx.Batch{}
	player.QueueExistenceCheck(batch, userID)
	batch.Queue(`
		SELECT id, name, code, `+rosterSQL+`,
			(SELECT count(*) FROM guild_members WHERE guild_id = guilds.id),
			(SELECT json_build_object('category', category, 'rank', rank) FROM guild_ranks
				WHERE guild_id = guilds.id AND user_id = $1 ORDER BY rank, rating DESC, category LIMIT 1)
		FROM guild_members JOIN guilds ON id = guild_id
		WHERE user_id = $1 ORDER BY join_number`,
		userID, s.Clock.Now(), rosterPreviewLength,
	).Query(postgres.CollectWith(&list.Guilds, scanSummary))
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return api.GuildList{}, fmt.Errorf("list guilds of user_id=%s: %w", userID, err)
	}
	return list, nil
}

func scanSummary(row pgx.CollectableRow) (api.GuildSummary, error) {
	var summary api.GuildSummary
	var bestRank *api.CategoryRank
	if err := row.Scan(&summary.ID, &summary.Name, &summary.Code, &summary.RosterPreview, &summary.GuildMemberCount, &bestRank); err != nil {
		return api.GuildSummary{}, err
	}
	summary.OwnerID = getOwnerID(summary.RosterPreview)
	summary.BestRank = api.ToNullable(bestRank)
	return summary, nil
}

func (s *Service) readGuild(ctx context.Context, database postgres.Querier, userID, guildID uuid.UUID) (api.Guild, error) {
	guild := api.Guild{ID: guildID}
	err := database.QueryRow(ctx, `
		SELECT name, code, created_at, `+rosterSQL+`
		FROM guild_members JOIN guilds ON id = guild_id
		WHERE user_id = $1 AND guild_id = $4`,
		userID, s.Clock.Now(), MaxGuildMemberCount, guildID,
	).Scan(&guild.Name, &guild.Code, &guild.CreatedAt, &guild.Roster)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Guild{}, ErrNotFound
	}
	if err != nil {
		return api.Guild{}, fmt.Errorf("read guild_id=%s: %w", guildID, err)
	}
	guild.OwnerID = getOwnerID(guild.Roster)
	return guild, nil
}

// getOwnerID returns the earliest guild member: the creator, or else their successor.
func getOwnerID(roster []api.GuildMember) uuid.UUID {
	return roster[0].UserID
}

func containsUser(roster []api.GuildMember, userID uuid.UUID) bool {
	return slices.ContainsFunc(roster, func(guildMember api.GuildMember) bool { return guildMember.UserID == userID })
}

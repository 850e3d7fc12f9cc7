package guild

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/player"
	"witmark/server/internal/postgres"
)

const rosterPreviewLength = 3

// rosterSQL is a FROM item with the first $3 guild members of guild.id, as of time $2. A query that
// joins it returns one row per guild member, which scanRoster reads.
const rosterSQL = `LATERAL (
	SELECT join_number, user_id, coalesce(display_name, '') AS display_name, photo_id,
		coalesce(membership_expires_at > $2, false) AS is_member, joined_at
	FROM (SELECT * FROM guild_members WHERE guild_id = guild.id ORDER BY join_number LIMIT $3) AS earliest,
		LATERAL (SELECT display_name, photo_id, membership_expires_at FROM users WHERE id = user_id LIMIT 1) AS profile
) AS roster`

// bestRankSQL is the api.CategoryRank of user $1 in guilds.id. It counts higher ratings, because
// guild_ranks would sort up to 4,400 of them.
const bestRankSQL = `(
	SELECT json_build_object('category', own.category, 'rank', 1 + count(*) FILTER (WHERE other.rating > own.rating))
	FROM category_ratings AS own
	JOIN (SELECT category, rating FROM guild_ratings WHERE guild_id = guilds.id OFFSET 0) AS other USING (category)
	WHERE own.user_id = $1
	GROUP BY own.category
	ORDER BY count(*) FILTER (WHERE other.rating > own.rating), max(own.rating) DESC, own.category
	LIMIT 1)`

// GetGuild returns a guild that userID is in.
func (s *Service) GetGuild(ctx context.Context, userID, guildID uuid.UUID) (api.Guild, error) {
	return s.readGuild(ctx, s.Pool, userID, guildID)
}

// ListGuilds returns the guilds of userID in join order. Of equal best ranks, the one with the
// higher rating is reported.
func (s *Service) ListGuilds(ctx context.Context, userID uuid.UUID) (api.GuildList, error) {
	list := api.GuildList{Guilds: []api.GuildSummary{}}
	batch := &pgx.Batch{}
	player.QueueExistenceCheck(batch, userID)
	batch.Queue(`
		WITH guild AS MATERIALIZED (
			SELECT id, name, code, join_number, `+bestRankSQL+` AS best_rank,
				(SELECT count(*) FROM guild_members WHERE guild_id = guilds.id) AS guild_member_count
			FROM guild_members JOIN guilds ON id = guild_id WHERE user_id = $1)
		SELECT roster.*, id, name, code, guild_member_count, best_rank
		FROM guild, `+rosterSQL+` ORDER BY guild.join_number, roster.join_number`,
		userID, s.Clock.Now(), rosterPreviewLength,
	).Query(func(rows pgx.Rows) error { return scanSummaries(rows, &list) })
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return api.GuildList{}, fmt.Errorf("list guilds of user_id=%s: %w", userID, err)
	}
	return list, nil
}

func scanSummaries(rows pgx.Rows, list *api.GuildList) error {
	var summary api.GuildSummary
	var bestRank *api.CategoryRank
	guildColumns := []any{&summary.ID, &summary.Name, &summary.Code, &summary.GuildMemberCount, &bestRank}
	return scanRoster(rows, guildColumns, func(guildMember api.GuildMember) {
		if len(list.Guilds) == 0 || list.Guilds[len(list.Guilds)-1].ID != summary.ID {
			summary.BestRank = api.ToNullable(bestRank)
			list.Guilds = append(list.Guilds, summary)
		}
		last := &list.Guilds[len(list.Guilds)-1]
		last.RosterPreview = append(last.RosterPreview, guildMember)
		last.OwnerID = getOwnerID(last.RosterPreview)
	})
}

func (s *Service) readGuild(ctx context.Context, database postgres.Querier, userID, guildID uuid.UUID) (api.Guild, error) {
	guild := api.Guild{ID: guildID}
	rows, _ := database.Query(ctx, `
		SELECT roster.*, name, code, created_at FROM guilds AS guild, `+rosterSQL+`
		WHERE id = $4 AND EXISTS (SELECT FROM guild_members WHERE user_id = $1 AND guild_id = $4)
		ORDER BY join_number`,
		userID, s.Clock.Now(), MaxGuildMemberCount, guildID)
	err := scanRoster(rows, []any{&guild.Name, &guild.Code, &guild.CreatedAt}, func(guildMember api.GuildMember) {
		guild.Roster = append(guild.Roster, guildMember)
	})
	if err != nil {
		return api.Guild{}, fmt.Errorf("read guild_id=%s: %w", guildID, err)
	}
	if len(guild.Roster) == 0 {
		return api.Guild{}, ErrNotFound
	}
	guild.OwnerID = getOwnerID(guild.Roster)
	return guild, nil
}

// scanRoster reads rows that have the columns of rosterSQL, and then those of guildColumns.
func scanRoster(rows pgx.Rows, guildColumns []any, addGuildMember func(api.GuildMember)) error {
	var row api.GuildMember
	rosterColumns := []any{nil, &row.UserID, &row.DisplayName, &row.PhotoID, &row.IsMember, &row.JoinedAt}
	_, err := pgx.ForEachRow(rows, append(rosterColumns, guildColumns...), func() error {
		addGuildMember(row)
		return nil
	})
	return err
}

// getOwnerID returns the earliest guild member: the creator, or else their successor.
func getOwnerID(roster []api.GuildMember) uuid.UUID {
	return roster[0].UserID
}

func containsUser(roster []api.GuildMember, userID uuid.UUID) bool {
	return slices.ContainsFunc(roster, func(guildMember api.GuildMember) bool { return guildMember.UserID == userID })
}

package guild

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
)

// LeaveGuild takes userID off the roster. They may rejoin with the same code.
func (s *Service) LeaveGuild(ctx context.Context, userID, guildID uuid.UUID) error {
	_, err := s.changeGuild(ctx, userID, guildID, func(tx pgx.Tx, _ *api.Guild) error {
		return deleteFromRosters(ctx, tx, userID, guildID)
	})
	return err
}

// LeaveAllGuilds prepares the deletion of userID, whose row tx has locked. After the commit, the
// caller passes the returned ids to Notifier.NotifyGuildChange.
func LeaveAllGuilds(ctx context.Context, tx pgx.Tx, userID uuid.UUID) ([]uuid.UUID, error) {
	// A guild_removals row is deleted with its user and with its guild. Without that guild's lock, two
	// owners who removed each other would deadlock by deleting their accounts at once.
	rows, _ := tx.Query(ctx, `
		SELECT id FROM guilds
		WHERE id IN (
			SELECT guild_id FROM guild_members WHERE user_id = $1
			UNION ALL SELECT guild_id FROM guild_removals WHERE user_id = $1)
		ORDER BY id FOR UPDATE`, userID)
	guildIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("lock guilds of user_id=%s: %w", userID, err)
	}
	return guildIDs, deleteFromRosters(ctx, tx, userID, guildIDs...)
}

// deleteFromRosters also deletes the guilds that become empty. tx must have locked the guilds.
// Ownership needs no update, because the owner is whoever is first on the roster.
func deleteFromRosters(ctx context.Context, tx pgx.Tx, userID uuid.UUID, guildIDs ...uuid.UUID) error {
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM guild_members WHERE user_id = $1 AND guild_id = ANY($2)`, userID, guildIDs)
	batch.Queue(`DELETE FROM guilds WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM guild_members WHERE guild_id = guilds.id)`, guildIDs)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete user_id=%s from rosters: %w", userID, err)
	}
	return nil
}

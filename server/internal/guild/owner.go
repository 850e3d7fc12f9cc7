package guild

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/names"
)

// RenameGuild renames a guild that ownerID owns.
func (s *Service) RenameGuild(ctx context.Context, ownerID, guildID uuid.UUID, nameInput string) (api.Guild, error) {
	return s.changeOwnedGuild(ctx, ownerID, guildID, func(tx pgx.Tx, guild *api.Guild) (err error) {
		if guild.Name, err = names.NormalizeGuildName(nameInput); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE guilds SET name = $2 WHERE id = $1`, guildID, guild.Name)
		return err
	})
}

// RegenerateCode replaces the code of a guild that ownerID owns. Removed users may use the new code.
func (s *Service) RegenerateCode(ctx context.Context, ownerID, guildID uuid.UUID) (api.Guild, error) {
	return storeUniqueCode(func(code string) (api.Guild, error) {
		return s.changeOwnedGuild(ctx, ownerID, guildID, func(tx pgx.Tx, guild *api.Guild) error {
			guild.Code = code
			batch := &pgx.Batch{}
			batch.Queue(`UPDATE guilds SET code = $2 WHERE id = $1`, guildID, code)
			batch.Queue(`DELETE FROM guild_removals WHERE guild_id = $1`, guildID)
			return tx.SendBatch(ctx, batch).Close()
		})
	})
}

// RemoveGuildMember removes userID from a guild that ownerID owns, and refuses them its current code.
func (s *Service) RemoveGuildMember(ctx context.Context, ownerID, guildID, userID uuid.UUID) error {
	_, err := s.changeOwnedGuild(ctx, ownerID, guildID, func(tx pgx.Tx, guild *api.Guild) error {
		if userID == ownerID {
			return apperror.NewInvalidField("userId", "must not be the owner, who can leave instead")
		}
		if !containsUser(guild.Roster, userID) {
			return apperror.New(api.ErrorCodeNotFound, "userId=%s is not in the guild", userID)
		}
		if _, err := tx.Exec(ctx, `INSERT INTO guild_removals (user_id, guild_id) VALUES ($1, $2)`, userID, guildID); err != nil {
			return err
		}
		return deleteFromRosters(ctx, tx, userID, guildID)
	})
	return err
}

// changeOwnedGuild is changeGuild for a change that only the owner may make.
func (s *Service) changeOwnedGuild(ctx context.Context, userID, guildID uuid.UUID, applyChange func(pgx.Tx, *api.Guild) error) (api.Guild, error) {
	return s.changeGuild(ctx, userID, guildID, func(tx pgx.Tx, guild *api.Guild) error {
		if guild.OwnerID != userID {
			return apperror.New(api.ErrorCodeGuildOwnerRequired, "the caller does not own the guild")
		}
		return applyChange(tx, guild)
	})
}

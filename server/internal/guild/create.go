package guild

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/names"
)

// CreateGuild creates a guild whose only guild member, and so its owner, is userID. A repeat of
// request.ClientID with the same name returns the original guild.
func (s *Service) CreateGuild(ctx context.Context, userID uuid.UUID, request api.GuildCreateRequest) (api.Guild, error) {
	name, err := names.NormalizeGuildName(request.Name)
	if err != nil {
		return api.Guild{}, err
	}
	guildID := uuid.New()
	if request.ClientID != nil {
		guildID = uuid.NewSHA1(userID, []byte(request.ClientID.String()+name))
	}
	return storeUniqueCode(func(code string) (api.Guild, error) {
		return s.addGuildMember(ctx, userID, func(tx pgx.Tx) (uuid.UUID, error) {
			return guildID, s.insertGuildOnce(ctx, tx, userID, api.Guild{ID: guildID, Name: name, Code: code})
		})
	})
}

func (s *Service) insertGuildOnce(ctx context.Context, tx pgx.Tx, userID uuid.UUID, guild api.Guild) error {
	existing, err := tx.Exec(ctx, `SELECT FROM guilds WHERE id = $1 FOR UPDATE`, guild.ID)
	if err != nil {
		return err
	}
	if existing.RowsAffected() > 0 {
		// This refuses a creator who is no longer in the guild, who must rejoin by its code.
		_, err = s.readGuild(ctx, tx, userID, guild.ID)
		return err
	}
	_, err = tx.Exec(ctx, `INSERT INTO guilds (id, name, code, created_at) VALUES ($1, $2, $3, $4)`,
		guild.ID, guild.Name, guild.Code, s.Clock.Now())
	return err
}

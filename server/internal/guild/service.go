// Package guild manages guilds and their rosters, and announces their changes.
//
// A transaction that changes a guild locks its row first. Locks are taken in one order, which rules
// out deadlocks: the acting user's row if needed, then guild rows by ascending id.
package guild

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/clock"
	"witmark/server/internal/ratelimit"
)

const (
	// MaxGuildMemberCount is the capacity of a guild.
	MaxGuildMemberCount = 200
	// MaxGuildsPerUser is the number of guilds that one user can be in.
	MaxGuildsPerUser = 20
)

// ErrNotFound does not disclose whether the guild exists.
var ErrNotFound = apperror.New(api.ErrorCodeNotFound, "guildId: the caller is in no such guild")

// Service holds the dependencies of the guild operations.
type Service struct {
	Pool     *pgxpool.Pool
	Clock    clock.Clock
	Limiter  *ratelimit.Limiter
	Notifier *Notifier
}

// changeGuild locks a guild that userID is in, calls applyChange with its current state, and
// announces the change after the commit. It returns the guild as applyChange left it.
func (s *Service) changeGuild(ctx context.Context, userID, guildID uuid.UUID, applyChange func(pgx.Tx, *api.Guild) error) (api.Guild, error) {
	var guild api.Guild
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		if _, err := tx.Exec(ctx, `SELECT FROM guilds WHERE id = $1 FOR UPDATE`, guildID); err != nil {
			return err
		}
		if guild, err = s.readGuild(ctx, tx, userID, guildID); err != nil {
			return err
		}
		return applyChange(tx, &guild)
	})
	if err != nil {
		return api.Guild{}, fmt.Errorf("change guild_id=%s: %w", guildID, err)
	}
	s.Notifier.NotifyGuildChange(guildID)
	return guild, nil
}

package guild

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/postgres"
	"witmark/server/internal/ratelimit"
)

var (
	wrongCodeRateLimit = ratelimit.Rule{Name: "wrong_guild_codes", Count: 10, Period: time.Hour}
	errCodeNotFound    = apperror.New(api.ErrorCodeGuildCodeNotFound, "No guild with that code")
)

// JoinGuild adds userID to the guild that has the code. Joining twice changes nothing.
func (s *Service) JoinGuild(ctx context.Context, userID uuid.UUID, codeInput string) (api.Guild, error) {
	code := normalizeCode(codeInput)
	if err := s.verifyCode(ctx, userID, code); err != nil {
		return api.Guild{}, err
	}
	return s.addGuildMember(ctx, userID, func(tx pgx.Tx) (uuid.UUID, error) {
		if _, err := tx.Exec(ctx, `SELECT FROM guilds WHERE code = $1 FOR UPDATE`, code); err != nil {
			return uuid.Nil, err
		}
		// A separate statement sees a removal or a new code that committed during the wait for the lock.
		return findGuildByCode(ctx, tx, userID, code)
	})
}

// verifyCode applies the limit on wrong codes. It runs outside the transaction, so that no lock is
// held while Redis is slow.
func (s *Service) verifyCode(ctx context.Context, userID uuid.UUID, code string) error {
	if err := s.Limiter.Check(ctx, wrongCodeRateLimit, userID.String()); err != nil {
		return err
	}
	_, err := findGuildByCode(ctx, s.Pool, userID, code)
	if errors.Is(err, errCodeNotFound) {
		return cmp.Or(s.Limiter.Consume(ctx, wrongCodeRateLimit, userID.String()), err)
	}
	if err != nil {
		return err
	}
	// Concurrent guesses all pass the first check; by now the wrong ones have been counted.
	return s.Limiter.Check(ctx, wrongCodeRateLimit, userID.String())
}

// findGuildByCode treats a code as wrong for a user who was removed while it was current.
func findGuildByCode(ctx context.Context, database postgres.Querier, userID uuid.UUID, code string) (uuid.UUID, error) {
	var guildID uuid.UUID
	err := database.QueryRow(ctx, `
		SELECT id FROM guilds
		WHERE code = $2 AND NOT EXISTS (SELECT FROM guild_removals WHERE user_id = $1 AND guild_id = guilds.id)`,
		userID, code).Scan(&guildID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, errCodeNotFound
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("find guild by code: %w", err)
	}
	return guildID, nil
}

// addGuildMember adds userID to the guild that lockGuild locks or inserts. The user's lock protects
// MaxGuildsPerUser, and the guild's lock protects MaxGuildMemberCount.
func (s *Service) addGuildMember(ctx context.Context, userID uuid.UUID, lockGuild func(pgx.Tx) (uuid.UUID, error)) (api.Guild, error) {
	var guild api.Guild
	var isInserted bool
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := postgres.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		guildID, err := lockGuild(tx)
		if err != nil {
			return err
		}
		if isInserted, err = s.insertGuildMember(ctx, tx, userID, guildID); err != nil {
			return err
		}
		guild, err = s.readGuild(ctx, tx, userID, guildID)
		return err
	})
	if err != nil {
		return api.Guild{}, fmt.Errorf("add user_id=%s to guild: %w", userID, err)
	}
	if isInserted {
		s.Notifier.NotifyGuildChange(guild.ID)
	}
	return guild, nil
}

func (s *Service) insertGuildMember(ctx context.Context, tx pgx.Tx, userID, guildID uuid.UUID) (isInserted bool, err error) {
	var isInGuild bool
	var guildCount, guildMemberCount int
	err = tx.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM guild_members WHERE user_id = $1 AND guild_id = $2),
			(SELECT count(*) FROM guild_members WHERE user_id = $1),
			(SELECT count(*) FROM guild_members WHERE guild_id = $2)`,
		userID, guildID).Scan(&isInGuild, &guildCount, &guildMemberCount)
	switch {
	case err != nil:
		return false, err
	case isInGuild:
		return false, nil
	case guildCount >= MaxGuildsPerUser:
		return false, apperror.New(api.ErrorCodeGuildLimitReached, "a user can be in at most %d guilds", MaxGuildsPerUser)
	case guildMemberCount >= MaxGuildMemberCount:
		return false, apperror.New(api.ErrorCodeGuildFull, "a guild holds at most %d guild members", MaxGuildMemberCount)
	}
	_, err = tx.Exec(ctx, `INSERT INTO guild_members (user_id, guild_id, joined_at) VALUES ($1, $2, $3)`, userID, guildID, s.Clock.Now())
	return err == nil, err
}

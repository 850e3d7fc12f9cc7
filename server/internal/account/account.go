// Package account reads, changes and deletes the signed-in user's account.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/calendar"
	"witmark/server/internal/clock"
	"witmark/server/internal/guild"
	"witmark/server/internal/jobs"
	"witmark/server/internal/names"
	"witmark/server/internal/player"
	"witmark/server/internal/postgres"
	"witmark/server/internal/rating"
)

// Service holds the dependencies of the account operations.
type Service struct {
	Pool     *pgxpool.Pool
	Clock    clock.Clock
	Jobs     *jobs.Queue
	Notifier *guild.Notifier
}

type userRow struct {
	DisplayName         *string
	Email               *string
	PhotoID             *uuid.UUID
	CreatedAt           time.Time
	Timezone            string
	ReminderTime        *string
	MemberNumber        *int
	MembershipExpiresAt *time.Time
	Answered            int
}

// GetUser returns the account of userID with its level and membership state.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	rows, _ := s.Pool.Query(ctx, `
		SELECT display_name, email, photo_id, created_at, timezone, reminder_time, member_number, membership_expires_at,
			(SELECT coalesce(sum(answered), 0) FROM category_ratings WHERE user_id = $1) AS answered
		FROM users WHERE id = $1`, userID)
	user, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[userRow])
	if errors.Is(err, pgx.ErrNoRows) {
		return api.User{}, apperror.ErrUnknownUser
	}
	if err != nil {
		return api.User{}, fmt.Errorf("read user_id=%s: %w", userID, err)
	}
	return api.User{
		ID:                  userID,
		DisplayName:         api.ToNullable(user.DisplayName),
		Email:               api.ToNullable(user.Email),
		PhotoID:             api.ToNullable(user.PhotoID),
		CreatedAt:           user.CreatedAt,
		Timezone:            user.Timezone,
		ReminderTime:        api.ToNullable(user.ReminderTime),
		Level:               rating.ComputeLevel(user.Answered),
		Answered:            user.Answered,
		AnswersToNextLevel:  api.ToNullable(rating.CountAnswersToNextLevel(user.Answered)),
		IsMember:            player.Player{MembershipExpiresAt: user.MembershipExpiresAt}.IsMemberAt(s.Clock.Now()),
		MemberNumber:        api.ToNullable(user.MemberNumber),
		MembershipExpiresAt: api.ToNullable(user.MembershipExpiresAt),
	}, nil
}

// UpdateSettings changes the fields that request contains. A null reminder time clears it.
func (s *Service) UpdateSettings(ctx context.Context, userID uuid.UUID, request api.UserUpdateRequest) error {
	if err := calendar.ValidateOptionalZone(request.Timezone); err != nil {
		return err
	}
	_, err := s.Pool.Exec(ctx, `
		UPDATE users SET
			timezone = coalesce($2, timezone),
			reminder_time = CASE WHEN $3 THEN nullif($4, '') ELSE reminder_time END
		WHERE id = $1`,
		userID, request.Timezone, request.ReminderTime.IsSpecified(), request.ReminderTime.GetOrEmpty())
	if err != nil {
		return fmt.Errorf("update settings of user_id=%s: %w", userID, err)
	}
	return nil
}

// SetDisplayName normalizes and stores input, unless another user's name has the same key.
func (s *Service) SetDisplayName(ctx context.Context, userID uuid.UUID, input string) error {
	displayName, err := names.NormalizeDisplayName(input)
	if err != nil {
		return err
	}
	_, err = s.Pool.Exec(ctx, `UPDATE users SET display_name = $2, display_name_key = $3 WHERE id = $1`,
		userID, displayName, names.ComputeKey(displayName))
	if postgres.IsUniqueViolation(err, "users_display_name_key_key") {
		return apperror.New(api.ErrorCodeDisplayNameTaken, "displayName: another user has this name")
	}
	if err != nil {
		return fmt.Errorf("update display_name of user_id=%s: %w", userID, err)
	}
	return nil
}

// SetPushToken stores token for userID. A token identifies a device, so it is removed from any
// account that was signed in on that device before.
func (s *Service) SetPushToken(ctx context.Context, userID uuid.UUID, token string) error {
	if err := postgres.RequireUser(ctx, s.Pool, userID); err != nil {
		return err
	}
	_, err := s.Pool.Exec(ctx, `
		UPDATE users SET push_token = CASE WHEN id = $1 THEN $2 END WHERE id = $1 OR push_token = $2`, userID, token)
	if err != nil {
		return fmt.Errorf("update push_token of user_id=%s: %w", userID, err)
	}
	return nil
}

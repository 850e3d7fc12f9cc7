// Package seed creates the development server's test logins, and plays their history through the
// real services.
package seed

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/dev/standin"
	"witmark/server/internal/account"
	"witmark/server/internal/calendar"
	"witmark/server/internal/membership"
)

// Run creates the missing accounts and plays the days that each has not played yet, so a second
// run on the same day changes nothing. The question bank must be imported first.
func Run(ctx context.Context, serverPool *pgxpool.Pool, now time.Time) error {
	// Sample data can be played again, so its thousands of commits need not wait for the disk.
	config := serverPool.Config()
	config.ConnConfig.RuntimeParams["synchronous_commit"] = "off"
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("create connection pool: %w", err)
	}
	defer pool.Close()

	for index, profile := range profiles {
		userID, err := findOrCreateUser(ctx, pool, profile, now)
		if err != nil {
			return fmt.Errorf("create email=%s: %w", profile.Email, err)
		}
		if err := newSimulation(pool, profile, userID, uint64(index)).playHistory(ctx, now); err != nil {
			return fmt.Errorf("play history of email=%s: %w", profile.Email, err)
		}
	}
	return nil
}

type settableClock struct {
	now time.Time
}

func (c *settableClock) Now() time.Time {
	return c.now
}

func findOrCreateUser(ctx context.Context, pool *pgxpool.Pool, profile profile, now time.Time) (uuid.UUID, error) {
	var userID uuid.UUID
	err := pool.QueryRow(ctx, `SELECT id FROM users WHERE email = $1`, profile.Email).Scan(&userID)
	if !errors.Is(err, pgx.ErrNoRows) {
		return userID, err
	}
	err = pool.QueryRow(ctx, `INSERT INTO users (email, timezone, created_at) VALUES ($1, $2, $3) RETURNING id`,
		profile.Email, chooseZoneName(now), now.AddDate(0, 0, -profile.historyDays)).Scan(&userID)
	if err != nil {
		return uuid.Nil, err
	}
	return userID, setUpAccount(ctx, pool, profile, userID, now)
}

func setUpAccount(ctx context.Context, pool *pgxpool.Pool, profile profile, userID uuid.UUID, now time.Time) error {
	clock := &settableClock{now: now}
	if profile.DisplayName != "" {
		accounts := account.Service{Pool: pool, Clock: clock}
		if err := accounts.SetDisplayName(ctx, userID, profile.DisplayName); err != nil {
			return err
		}
	}
	if !profile.isMember {
		return nil
	}
	store := standin.ReceiptStore{}
	receipt, err := store.IssueReceipt(userID.String(), "yearly", now.AddDate(1, 0, 0))
	if err != nil {
		return err
	}
	memberships := membership.Service{Pool: pool, Clock: clock, Verifier: store}
	return memberships.RecordReceipt(ctx, userID, receipt)
}

// chooseZoneName returns a zone that has this machine's date at now. The app replaces it with the
// machine's zone, whose IANA name Go cannot read, and "today" must not change then.
func chooseZoneName(now time.Time) string {
	switch calendar.ToLocalDate(now, time.Local).Compare(calendar.ToLocalDate(now, time.UTC)) {
	case -1:
		return "Pacific/Pago_Pago"
	case 1:
		return "Pacific/Kiritimati"
	default:
		return "UTC"
	}
}

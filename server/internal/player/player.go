// Package player reads the columns of a users row on which the rules of play depend.
package player

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/internal/apperror"
	"witmark/server/internal/calendar"
)

const selectPlayerSQL = `SELECT timezone, membership_expires_at FROM users WHERE id = $1`

// Player is a user's time zone and membership.
type Player struct {
	Zone                *time.Location
	MembershipExpiresAt *time.Time
}

// IsMemberAt reports whether the membership expires after instant.
func (p Player) IsMemberAt(instant time.Time) bool {
	return p.MembershipExpiresAt != nil && p.MembershipExpiresAt.After(instant)
}

// QueueRead reads the user into target. For a deleted user the batch fails with
// apperror.ErrUnknownUser.
func QueueRead(batch *pgx.Batch, userID uuid.UUID, target *Player) {
	batch.Queue(selectPlayerSQL, userID).QueryRow(target.scanRow)
}

// QueueExistenceCheck is QueueRead for a caller that needs only the error.
func QueueExistenceCheck(batch *pgx.Batch, userID uuid.UUID) {
	QueueRead(batch, userID, &Player{})
}

// QueueLock is QueueRead with a row lock. Every transaction that writes a user's cards or ratings
// takes this lock first, so they run one at a time, and each reads what the previous one committed.
func QueueLock(batch *pgx.Batch, userID uuid.UUID, target *Player) {
	batch.Queue(selectPlayerSQL+` FOR NO KEY UPDATE`, userID).QueryRow(target.scanRow)
}

func (p *Player) scanRow(row pgx.Row) error {
	var zoneName string
	err := row.Scan(&zoneName, &p.MembershipExpiresAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.ErrUnknownUser
	}
	if err != nil {
		return err
	}
	p.Zone, err = calendar.LoadZone(zoneName)
	return err
}

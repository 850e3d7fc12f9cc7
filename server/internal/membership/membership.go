// Package membership records verified store subscriptions and assigns member numbers.
package membership

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/clock"
	"witmark/server/internal/postgres"
)

// ErrReceiptInvalid is a ReceiptVerifier's answer to a receipt that the store did not issue.
var ErrReceiptInvalid = apperror.New(api.ErrorCodeReceiptInvalid, "receipt: the store did not issue it")

// Entitlement is the state of one subscription, as one receipt reports it.
type Entitlement struct {
	// OriginalTransactionID is the same in every receipt of the subscription.
	OriginalTransactionID string
	ProductID             string
	// ReceiptIssuedAt orders the receipts of the subscription; the latest one sets its expiry.
	ReceiptIssuedAt time.Time
	ExpiresAt       time.Time
}

// ReceiptVerifier checks a receipt with the store. Any error other than ErrReceiptInvalid means that
// the store could not be asked.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Entitlement, error)
}

// Service holds the dependencies of the membership operation.
type Service struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	// Verifier is nil on a server without store billing, which then grants no membership.
	Verifier ReceiptVerifier
}

// RecordReceipt verifies receipt and updates the membership of userID. It is idempotent.
func (s *Service) RecordReceipt(ctx context.Context, userID uuid.UUID, receipt string) error {
	entitlement, err := s.verifyReceipt(ctx, receipt)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if err := postgres.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if err := upsertEntitlement(ctx, tx, userID, entitlement); err != nil {
			return err
		}
		return updateMembership(ctx, tx, userID, s.Clock.Now())
	})
}

func (s *Service) verifyReceipt(ctx context.Context, receipt string) (Entitlement, error) {
	if s.Verifier == nil {
		return Entitlement{}, apperror.New(api.ErrorCodeBillingUnavailable, "the server has no receipt verifier")
	}
	entitlement, err := s.Verifier.VerifyReceipt(ctx, receipt)
	if err != nil && apperror.GetCode(err) != api.ErrorCodeReceiptInvalid {
		return Entitlement{}, &apperror.Error{Code: api.ErrorCodeBillingUnavailable, Message: "the store is unavailable", Cause: err}
	}
	return entitlement, err
}

func upsertEntitlement(ctx context.Context, tx pgx.Tx, userID uuid.UUID, entitlement Entitlement) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO entitlements (original_transaction_id, user_id, product_id, receipt_issued_at, expires_at)
		VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (original_transaction_id) DO UPDATE SET product_id = $3, receipt_issued_at = $4, expires_at = $5
		WHERE entitlements.user_id = $2 AND entitlements.receipt_issued_at < $4`,
		entitlement.OriginalTransactionID, userID, entitlement.ProductID, entitlement.ReceiptIssuedAt, entitlement.ExpiresAt)
	if err != nil {
		return fmt.Errorf("upsert entitlement of user_id=%s: %w", userID, err)
	}
	// The upsert has locked the row, whether or not it changed it.
	var ownerID uuid.UUID
	err = tx.QueryRow(ctx, `SELECT user_id FROM entitlements WHERE original_transaction_id = $1`,
		entitlement.OriginalTransactionID).Scan(&ownerID)
	if err != nil {
		return fmt.Errorf("read owner of entitlement: %w", err)
	}
	if ownerID != userID {
		return apperror.New(api.ErrorCodeReceiptInUse, "receipt: its subscription belongs to another account")
	}
	return nil
}

// updateMembership copies the latest expiry to the user, and numbers a first-time member.
func updateMembership(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) error {
	var needsMemberNumber bool
	err := tx.QueryRow(ctx, `
		UPDATE users SET membership_expires_at = (SELECT max(expires_at) FROM entitlements WHERE user_id = $1)
		WHERE id = $1
		RETURNING member_number IS NULL AND membership_expires_at > $2`, userID, now).Scan(&needsMemberNumber)
	if err != nil {
		return fmt.Errorf("update membership_expires_at of user_id=%s: %w", userID, err)
	}
	if !needsMemberNumber {
		return nil
	}
	_, err = tx.Exec(ctx, `
		WITH counter AS (UPDATE member_number_counter SET last_number = last_number + 1 RETURNING last_number)
		UPDATE users SET member_number = counter.last_number FROM counter WHERE id = $1`, userID)
	if err != nil {
		return fmt.Errorf("assign member_number to user_id=%s: %w", userID, err)
	}
	return nil
}

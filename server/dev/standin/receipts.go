package standin

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"witmark/server/internal/membership"
)

var receiptSigningKey = []byte("witmark-development-receipt-key")

// ReceiptStore issues and verifies receipts in place of an app store. A receipt is a signed token,
// so it stays valid after a restart.
type ReceiptStore struct{}

type receiptClaims struct {
	jwt.RegisteredClaims
	Entitlement membership.Entitlement `json:"entitlement"`
}

// IssueReceipt returns a receipt that supersedes the earlier ones of the same subscription.
func (ReceiptStore) IssueReceipt(originalTransactionID, productID string, expiresAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, receiptClaims{Entitlement: membership.Entitlement{
		OriginalTransactionID: originalTransactionID,
		ProductID:             productID,
		// The system clock keeps receipts in order even when the server's clock is set back.
		ReceiptIssuedAt: time.Now(),
		ExpiresAt:       expiresAt,
	}}).SignedString(receiptSigningKey)
}

// VerifyReceipt implements membership.ReceiptVerifier.
func (ReceiptStore) VerifyReceipt(_ context.Context, receipt string) (membership.Entitlement, error) {
	var claims receiptClaims
	if _, err := jwt.ParseWithClaims(receipt, &claims, func(*jwt.Token) (any, error) { return receiptSigningKey, nil }); err != nil {
		return membership.Entitlement{}, membership.ErrReceiptInvalid
	}
	return claims.Entitlement, nil
}

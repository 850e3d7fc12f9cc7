package feed

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"witmark/server/internal/apperror"
)

// cursor is the state of a chain of pages. The client holds it; a forged one can only reorder or
// omit that user's own cards. The JSON keys are short to keep it within the contract's length.
type cursor struct {
	// ChainNumber is zero before the first page.
	ChainNumber int64 `json:"chain"`
	// StartedAt fixes the chain's due reviews, so that a card answered in it cannot return to it.
	StartedAt time.Time `json:"start"`
	// OrderSeed fixes the chain's order of categories.
	OrderSeed uint64 `json:"seed"`
	// NewCardCount counts the user's first attempts before the chain, and the chain's new cards.
	NewCardCount int             `json:"new"`
	Run          categoryRun     `json:"run,omitzero"`
	Reviews      backlogPosition `json:"reviews,omitzero"`
	Opened       backlogPosition `json:"opened,omitzero"`
	// IsBacklogDone means that the chain has issued all of its due reviews and opened cards.
	IsBacklogDone bool `json:"done,omitzero"`
}

// decodeCursor parses a nextCursor value. An absent or empty one starts a chain.
func decodeCursor(encoded *string) (cursor, error) {
	var decoded cursor
	if encoded == nil || *encoded == "" {
		return decoded, nil
	}
	data, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil || json.Unmarshal(data, &decoded) != nil || !decoded.isValid() {
		return cursor{}, apperror.NewInvalidField("cursor", "the value is not the nextCursor of a feed page")
	}
	return decoded, nil
}

func (c cursor) isValid() bool {
	return c.ChainNumber > 0 && c.NewCardCount >= 0 && c.Reviews.isValid() && c.Opened.isValid()
}

func encodeCursor(c cursor) (string, error) {
	data, err := json.Marshal(c)
	if err != nil {
		return "", fmt.Errorf("encode cursor of chain_number=%d: %w", c.ChainNumber, err)
	}
	return base64.RawURLEncoding.EncodeToString(data), nil
}

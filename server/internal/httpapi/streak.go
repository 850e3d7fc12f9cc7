package httpapi

import (
	"context"
	"errors"
)

func (h PlayHandlers) GetStreak(ctx context.Context, request GetStreakRequestObject) (GetStreakResponseObject, error) {
	return nil, errors.ErrUnsupported
}

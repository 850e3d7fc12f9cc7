package httpapi

import (
	"context"
	"errors"
)

func (h PlayHandlers) CreateAttempt(ctx context.Context, request CreateAttemptRequestObject) (CreateAttemptResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h PlayHandlers) GetRecap(ctx context.Context, request GetRecapRequestObject) (GetRecapResponseObject, error) {
	return nil, errors.ErrUnsupported
}

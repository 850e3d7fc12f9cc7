package httpapi

import (
	"context"
	"errors"
)

func (h PlayHandlers) ListRatings(ctx context.Context, request ListRatingsRequestObject) (ListRatingsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h PlayHandlers) GetRatingHistory(ctx context.Context, request GetRatingHistoryRequestObject) (GetRatingHistoryResponseObject, error) {
	return nil, errors.ErrUnsupported
}

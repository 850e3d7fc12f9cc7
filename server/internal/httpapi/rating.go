package httpapi

import "context"

func (h PlayHandlers) ListRatings(ctx context.Context, _ ListRatingsRequestObject) (ListRatingsResponseObject, error) {
	ratings, err := h.Ratings.ListRatings(ctx, getUserID(ctx))
	return ListRatings200JSONResponse(ratings), err
}

func (h PlayHandlers) GetRatingHistory(ctx context.Context, request GetRatingHistoryRequestObject) (GetRatingHistoryResponseObject, error) {
	history, err := h.Ratings.GetHistory(ctx, getUserID(ctx), request.Category)
	return GetRatingHistory200JSONResponse(history), err
}

package httpapi

import "context"

func (h PlayHandlers) GetStreak(ctx context.Context, _ GetStreakRequestObject) (GetStreakResponseObject, error) {
	streak, err := h.Streaks.GetStreak(ctx, getUserID(ctx))
	return GetStreak200JSONResponse(streak), err
}

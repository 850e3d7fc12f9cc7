package httpapi

import "context"

func (h PlayHandlers) GetFeed(ctx context.Context, request GetFeedRequestObject) (GetFeedResponseObject, error) {
	page, err := h.Feed.GetPage(ctx, getUserID(ctx), request.Params)
	return GetFeed200JSONResponse(page), err
}

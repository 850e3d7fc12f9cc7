package httpapi

import (
	"cmp"
	"context"

	"witmark/server/api"
)

func (h PlayHandlers) OpenQuestion(ctx context.Context, request OpenQuestionRequestObject) (OpenQuestionResponseObject, error) {
	result, err := h.Attempts.OpenCard(ctx, getUserID(ctx), request.QuestionID, *cmp.Or(request.Body, &api.OpenRequest{}))
	return OpenQuestion200JSONResponse(result), err
}

func (h PlayHandlers) CreateAttempt(ctx context.Context, request CreateAttemptRequestObject) (CreateAttemptResponseObject, error) {
	result, err := h.Attempts.CreateAttempt(ctx, getUserID(ctx), *request.Body)
	return CreateAttempt200JSONResponse(result), err
}

func (h PlayHandlers) GetRecap(ctx context.Context, _ GetRecapRequestObject) (GetRecapResponseObject, error) {
	recap, err := h.Attempts.GetRecap(ctx, getUserID(ctx))
	return GetRecap200JSONResponse(recap), err
}

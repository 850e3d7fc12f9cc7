package httpapi

import (
	"context"
	"errors"
)

func (h PlayHandlers) GetFeed(ctx context.Context, request GetFeedRequestObject) (GetFeedResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h PlayHandlers) OpenQuestion(ctx context.Context, request OpenQuestionRequestObject) (OpenQuestionResponseObject, error) {
	return nil, errors.ErrUnsupported
}

package httpapi

import (
	"context"
	"errors"
)

func (h PlayHandlers) GradeReview(ctx context.Context, request GradeReviewRequestObject) (GradeReviewResponseObject, error) {
	return nil, errors.ErrUnsupported
}

package httpapi

import (
	"context"
	"errors"
)

func (h PlayHandlers) ReportQuestion(ctx context.Context, request ReportQuestionRequestObject) (ReportQuestionResponseObject, error) {
	return nil, errors.ErrUnsupported
}

package httpapi

import (
	"context"
	"errors"
)

func (h PlayHandlers) GetProgressReport(ctx context.Context, request GetProgressReportRequestObject) (GetProgressReportResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h PlayHandlers) ListTopicAccuracy(ctx context.Context, request ListTopicAccuracyRequestObject) (ListTopicAccuracyResponseObject, error) {
	return nil, errors.ErrUnsupported
}

package httpapi

import "context"

func (h PlayHandlers) GetProgressReport(ctx context.Context, request GetProgressReportRequestObject) (GetProgressReportResponseObject, error) {
	report, err := h.Progress.GetReport(ctx, getUserID(ctx), request.Category, request.Params.Since.Time)
	return GetProgressReport200JSONResponse(report), err
}

func (h PlayHandlers) ListTopicAccuracy(ctx context.Context, request ListTopicAccuracyRequestObject) (ListTopicAccuracyResponseObject, error) {
	topics, err := h.Progress.ListTopicAccuracy(ctx, getUserID(ctx), request.Category)
	return ListTopicAccuracy200JSONResponse(topics), err
}

package httpapi

import "context"

func (h PlayHandlers) ReportQuestion(ctx context.Context, request ReportQuestionRequestObject) (ReportQuestionResponseObject, error) {
	return ReportQuestion204Response{}, h.Reports.SubmitReport(ctx, getUserID(ctx), request.QuestionID, *request.Body)
}

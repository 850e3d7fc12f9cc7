package httpapi

import "context"

func (h PlayHandlers) GradeReview(ctx context.Context, request GradeReviewRequestObject) (GradeReviewResponseObject, error) {
	card, err := h.Reviews.ReplaceGrade(ctx, getUserID(ctx), request.QuestionID, *request.Body)
	return GradeReview200JSONResponse(card), err
}

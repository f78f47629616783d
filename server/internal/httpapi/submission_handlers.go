package httpapi

import (
	"context"

	"sealsheet/server/internal/api"
)

func (h *handler) CreateSubmission(ctx context.Context, request api.CreateSubmissionRequestObject) (api.CreateSubmissionResponseObject, error) {
	receipt, err := h.Submissions.CreateSubmission(ctx, getActor(ctx), *request.Body)
	return api.CreateSubmission201JSONResponse(receipt), err
}

func (h *handler) GetSubmission(ctx context.Context, request api.GetSubmissionRequestObject) (api.GetSubmissionResponseObject, error) {
	submission, err := h.Submissions.GetSubmission(ctx, getActor(ctx), request.ID)
	return api.GetSubmission200JSONResponse(submission), err
}

func (h *handler) ListSubmissions(ctx context.Context, request api.ListSubmissionsRequestObject) (api.ListSubmissionsResponseObject, error) {
	page, err := h.Submissions.ListSubmissions(ctx, getActor(ctx), request.Params)
	return submissionPageResponse(page), err
}

func (h *handler) ExportSubmissions(ctx context.Context, request api.ExportSubmissionsRequestObject) (api.ExportSubmissionsResponseObject, error) {
	page, err := h.Submissions.ExportSubmissions(ctx, getActor(ctx), request.Params)
	return api.ExportSubmissions200JSONResponse(page), err
}

func (h *handler) CountSubmissions(ctx context.Context, request api.CountSubmissionsRequestObject) (api.CountSubmissionsResponseObject, error) {
	counts, err := h.Submissions.CountSubmissions(ctx, getActor(ctx), request.Params)
	return api.CountSubmissions200JSONResponse(counts), err
}

func (h *handler) ListSubmitters(ctx context.Context, request api.ListSubmittersRequestObject) (api.ListSubmittersResponseObject, error) {
	users, err := h.Submissions.ListSubmitters(ctx, getActor(ctx), request.Params.FormID)
	return api.ListSubmitters200JSONResponse(users), err
}

func (h *handler) ReviewSubmission(ctx context.Context, request api.ReviewSubmissionRequestObject) (api.ReviewSubmissionResponseObject, error) {
	review, err := h.Submissions.ReviewSubmission(ctx, getActor(ctx), request.ID, *request.Body)
	return api.ReviewSubmission200JSONResponse(review), err
}

func (h *handler) ApproveSubmissions(ctx context.Context, request api.ApproveSubmissionsRequestObject) (api.ApproveSubmissionsResponseObject, error) {
	reviews, err := h.Submissions.ApproveSubmissions(ctx, getActor(ctx), *request.Body)
	return api.ApproveSubmissions200JSONResponse(reviews), err
}

func (h *handler) DeleteSubmissions(ctx context.Context, request api.DeleteSubmissionsRequestObject) (api.DeleteSubmissionsResponseObject, error) {
	return api.DeleteSubmissions204Response{}, h.Submissions.DeleteSubmissions(ctx, getActor(ctx), request.Body.Ids)
}

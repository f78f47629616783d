package httpapi

import (
	"context"

	"sealsheet/server/internal/api"
)

func (h *handler) ListAssignees(ctx context.Context, request api.ListAssigneesRequestObject) (api.ListAssigneesResponseObject, error) {
	users, err := h.Tasks.ListAssignees(ctx, getActor(ctx), request.ID)
	return api.ListAssignees200JSONResponse(users), err
}

func (h *handler) CreateTask(ctx context.Context, request api.CreateTaskRequestObject) (api.CreateTaskResponseObject, error) {
	task, err := h.Tasks.CreateTask(ctx, getActor(ctx), *request.Body)
	return api.CreateTask201JSONResponse(task), err
}

func (h *handler) UpdateTask(ctx context.Context, request api.UpdateTaskRequestObject) (api.UpdateTaskResponseObject, error) {
	task, err := h.Tasks.UpdateTask(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateTask200JSONResponse(task), err
}

func (h *handler) CancelTask(ctx context.Context, request api.CancelTaskRequestObject) (api.CancelTaskResponseObject, error) {
	task, err := h.Tasks.CancelTask(ctx, getActor(ctx), request.ID)
	return api.CancelTask200JSONResponse(task), err
}

package httpapi

import (
	"context"

	"sealsheet/server/internal/api"
)

func (h *handler) CreateForm(ctx context.Context, request api.CreateFormRequestObject) (api.CreateFormResponseObject, error) {
	form, err := h.Forms.CreateForm(ctx, getActor(ctx), *request.Body)
	return api.CreateForm201JSONResponse(form), err
}

func (h *handler) DeleteForm(ctx context.Context, request api.DeleteFormRequestObject) (api.DeleteFormResponseObject, error) {
	return api.DeleteForm204Response{}, h.Forms.DeleteForm(ctx, getActor(ctx), request.ID)
}

func (h *handler) GetFormDraft(ctx context.Context, request api.GetFormDraftRequestObject) (api.GetFormDraftResponseObject, error) {
	draft, err := h.Forms.GetDraft(ctx, getActor(ctx), request.ID)
	return api.GetFormDraft200JSONResponse(draft), err
}

func (h *handler) SaveFormDraft(ctx context.Context, request api.SaveFormDraftRequestObject) (api.SaveFormDraftResponseObject, error) {
	form, err := h.Forms.SaveDraft(ctx, getActor(ctx), request.ID, *request.Body)
	return api.SaveFormDraft200JSONResponse(form), err
}

func (h *handler) PublishForm(ctx context.Context, request api.PublishFormRequestObject) (api.PublishFormResponseObject, error) {
	published, err := h.Forms.PublishForm(ctx, getActor(ctx), request.ID, *request.Body)
	return api.PublishForm201JSONResponse(published), err
}

func (h *handler) ListFormVersions(ctx context.Context, request api.ListFormVersionsRequestObject) (api.ListFormVersionsResponseObject, error) {
	versions, err := h.Forms.ListVersions(ctx, getActor(ctx), request.ID)
	return api.ListFormVersions200JSONResponse(versions), err
}

func (h *handler) GetFormVersion(ctx context.Context, request api.GetFormVersionRequestObject) (api.GetFormVersionResponseObject, error) {
	published, err := h.Forms.GetVersion(ctx, getActor(ctx), request.ID, int32(request.Version))
	return api.GetFormVersion200JSONResponse(published), err
}

func (h *handler) ArchiveForm(ctx context.Context, request api.ArchiveFormRequestObject) (api.ArchiveFormResponseObject, error) {
	form, err := h.Forms.ArchiveForm(ctx, getActor(ctx), request.ID)
	return api.ArchiveForm200JSONResponse(form), err
}

func (h *handler) RestoreForm(ctx context.Context, request api.RestoreFormRequestObject) (api.RestoreFormResponseObject, error) {
	form, err := h.Forms.RestoreForm(ctx, getActor(ctx), request.ID)
	return api.RestoreForm200JSONResponse(form), err
}

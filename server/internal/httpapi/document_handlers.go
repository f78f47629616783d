package httpapi

import (
	"context"

	"sealsheet/server/internal/api"
)

func (h *handler) CreateFolder(ctx context.Context, request api.CreateFolderRequestObject) (api.CreateFolderResponseObject, error) {
	folder, err := h.Documents.CreateFolder(ctx, getActor(ctx), *request.Body)
	return api.CreateFolder201JSONResponse(folder), err
}

func (h *handler) UpdateFolder(ctx context.Context, request api.UpdateFolderRequestObject) (api.UpdateFolderResponseObject, error) {
	folder, err := h.Documents.UpdateFolder(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateFolder200JSONResponse(folder), err
}

func (h *handler) DeleteFolder(ctx context.Context, request api.DeleteFolderRequestObject) (api.DeleteFolderResponseObject, error) {
	return api.DeleteFolder204Response{}, h.Documents.DeleteFolder(ctx, getActor(ctx), request.ID)
}

func (h *handler) CreateFile(ctx context.Context, request api.CreateFileRequestObject) (api.CreateFileResponseObject, error) {
	file, err := h.Documents.CreateFile(ctx, getActor(ctx), *request.Body)
	return api.CreateFile201JSONResponse(file), err
}

func (h *handler) UpdateFile(ctx context.Context, request api.UpdateFileRequestObject) (api.UpdateFileResponseObject, error) {
	file, err := h.Documents.UpdateFile(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateFile200JSONResponse(file), err
}

func (h *handler) ReplaceFileContent(ctx context.Context, request api.ReplaceFileContentRequestObject) (api.ReplaceFileContentResponseObject, error) {
	file, err := h.Documents.ReplaceFileContent(ctx, getActor(ctx), request.ID, *request.Body)
	return api.ReplaceFileContent200JSONResponse(file), err
}

func (h *handler) DeleteFile(ctx context.Context, request api.DeleteFileRequestObject) (api.DeleteFileResponseObject, error) {
	return api.DeleteFile204Response{}, h.Documents.DeleteFile(ctx, getActor(ctx), request.ID)
}

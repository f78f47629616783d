package httpapi

import (
	"context"

	"sealsheet/server/internal/api"
)

func (h *handler) GetChanges(ctx context.Context, request api.GetChangesRequestObject) (api.GetChangesResponseObject, error) {
	page, err := h.Feed.ReadPage(ctx, getActor(ctx), request.Params)
	return api.GetChanges200JSONResponse(page), err
}

package httpapi

import (
	"context"

	"sealsheet/server/internal/api"
)

func (h *handler) UpdateTenantProfile(ctx context.Context, request api.UpdateTenantProfileRequestObject) (api.UpdateTenantProfileResponseObject, error) {
	profile, err := h.Profiles.UpdateProfile(ctx, getActor(ctx), *request.Body)
	return api.UpdateTenantProfile200JSONResponse(profile), err
}

package httpapi

import (
	"context"

	"sealsheet/server/internal/api"
)

func (h *handler) GetDashboard(ctx context.Context, request api.GetDashboardRequestObject) (api.GetDashboardResponseObject, error) {
	dashboard, err := h.Dashboard.GetDashboard(ctx, getActor(ctx), request.Params)
	return api.GetDashboard200JSONResponse(dashboard), err
}

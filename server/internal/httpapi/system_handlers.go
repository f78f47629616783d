package httpapi

import (
	"context"
	"time"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
)

const readinessTimeout = 3 * time.Second

func (h *handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: api.HealthStatusOk}, nil
}

func (h *handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.DB.Pool.Ping(ctx); err != nil {
		return nil, apperror.New(apperror.CodeUnavailable, "the database is unreachable").WithCause(err)
	}
	return api.GetReadiness200JSONResponse{Status: api.HealthStatusOk}, nil
}

func (h *handler) GetConfig(context.Context, api.GetConfigRequestObject) (api.GetConfigResponseObject, error) {
	return api.GetConfig200JSONResponse{
		IsSignUpOpen:    h.Config.IsSignUpOpen,
		OperatorContact: h.Config.OperatorContact,
		AppStoreURL:     convertEmptyToNil(h.Config.AppStoreURL),
		PlayStoreURL:    convertEmptyToNil(h.Config.PlayStoreURL),
		SentryDsn:       convertEmptyToNil(h.Config.PortalSentryDSN),
	}, nil
}

func convertEmptyToNil(value string) *string {
	if value == "" {
		return nil
	}
	return &value
}

package httpapi

import (
	"context"

	"sealsheet/server/internal/api"
)

func (h *handler) CreateTenant(ctx context.Context, request api.CreateTenantRequestObject) (api.CreateTenantResponseObject, error) {
	session, err := h.Tenants.CreateTenant(ctx, getClientAddress(ctx), *request.Body)
	return api.CreateTenant201JSONResponse(session), err
}

func (h *handler) CreateSession(ctx context.Context, request api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	session, err := h.Accounts.SignIn(ctx, getClientAddress(ctx), *request.Body)
	return api.CreateSession200JSONResponse(session), err
}

func (h *handler) DeleteSession(ctx context.Context, _ api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, h.Accounts.SignOut(ctx, getActor(ctx))
}

func (h *handler) RenewSession(ctx context.Context, _ api.RenewSessionRequestObject) (api.RenewSessionResponseObject, error) {
	session, err := h.Accounts.RenewSession(ctx, getActor(ctx))
	return api.RenewSession200JSONResponse(session), err
}

func (h *handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, getClientAddress(ctx), *request.Body)
}

func (h *handler) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	return api.ResetPassword204Response{}, h.Accounts.ResetPassword(ctx, getClientAddress(ctx), *request.Body)
}

func (h *handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getActor(ctx), *request.Body)
}

func (h *handler) AuthorizeKeyDisplay(ctx context.Context, request api.AuthorizeKeyDisplayRequestObject) (api.AuthorizeKeyDisplayResponseObject, error) {
	return api.AuthorizeKeyDisplay204Response{}, h.Accounts.AuthorizeKeyDisplay(ctx, getActor(ctx), request.Body.Password)
}

func (h *handler) ListDevices(ctx context.Context, request api.ListDevicesRequestObject) (api.ListDevicesResponseObject, error) {
	devices, err := h.Accounts.ListDevices(ctx, getActor(ctx), request.ID)
	return api.ListDevices200JSONResponse{Devices: devices}, err
}

func (h *handler) RevokeDevice(ctx context.Context, request api.RevokeDeviceRequestObject) (api.RevokeDeviceResponseObject, error) {
	return api.RevokeDevice204Response{}, h.Accounts.RevokeDevice(ctx, getActor(ctx), request.ID)
}

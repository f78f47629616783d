package httpapi

import (
	"context"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/audit"
)

func (h *handler) ListUsers(ctx context.Context, _ api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	users, err := h.Team.ListUsers(ctx, getActor(ctx))
	return api.ListUsers200JSONResponse{Users: users}, err
}

func (h *handler) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := h.Team.UpdateUser(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}

func (h *handler) DeactivateUser(ctx context.Context, request api.DeactivateUserRequestObject) (api.DeactivateUserResponseObject, error) {
	user, err := h.Team.DeactivateUser(ctx, getActor(ctx), request.ID)
	return api.DeactivateUser200JSONResponse(user), err
}

func (h *handler) ReactivateUser(ctx context.Context, request api.ReactivateUserRequestObject) (api.ReactivateUserResponseObject, error) {
	user, err := h.Team.ReactivateUser(ctx, getActor(ctx), request.ID)
	return api.ReactivateUser200JSONResponse(user), err
}

func (h *handler) ListGroups(ctx context.Context, _ api.ListGroupsRequestObject) (api.ListGroupsResponseObject, error) {
	groups, err := h.Team.ListGroups(ctx, getActor(ctx))
	return api.ListGroups200JSONResponse{Groups: groups}, err
}

func (h *handler) CreateGroup(ctx context.Context, request api.CreateGroupRequestObject) (api.CreateGroupResponseObject, error) {
	group, err := h.Team.CreateGroup(ctx, getActor(ctx), *request.Body)
	return api.CreateGroup201JSONResponse(group), err
}

func (h *handler) UpdateGroup(ctx context.Context, request api.UpdateGroupRequestObject) (api.UpdateGroupResponseObject, error) {
	group, err := h.Team.UpdateGroup(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateGroup200JSONResponse(group), err
}

func (h *handler) DeleteGroup(ctx context.Context, request api.DeleteGroupRequestObject) (api.DeleteGroupResponseObject, error) {
	return api.DeleteGroup204Response{}, h.Team.DeleteGroup(ctx, getActor(ctx), request.ID)
}

func (h *handler) ListPermissions(ctx context.Context, _ api.ListPermissionsRequestObject) (api.ListPermissionsResponseObject, error) {
	permissions, err := h.Team.ListPermissions(ctx, getActor(ctx))
	return api.ListPermissions200JSONResponse{Permissions: permissions}, err
}

func (h *handler) SetPermission(ctx context.Context, request api.SetPermissionRequestObject) (api.SetPermissionResponseObject, error) {
	return api.SetPermission204Response{}, h.Team.SetPermission(ctx, getActor(ctx), *request.Body)
}

func (h *handler) ListAuditEvents(ctx context.Context, request api.ListAuditEventsRequestObject) (api.ListAuditEventsResponseObject, error) {
	page, err := audit.ListEvents(ctx, h.DB, getActor(ctx), request.Params)
	return api.ListAuditEvents200JSONResponse(page), err
}

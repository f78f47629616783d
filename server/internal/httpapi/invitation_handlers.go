package httpapi

import (
	"context"

	"sealsheet/server/internal/api"
)

func (h *handler) CreateInvitations(ctx context.Context, request api.CreateInvitationsRequestObject) (api.CreateInvitationsResponseObject, error) {
	result, err := h.Invitations.CreateInvitations(ctx, getActor(ctx), *request.Body)
	return api.CreateInvitations201JSONResponse(result), err
}

func (h *handler) ListInvitations(ctx context.Context, _ api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	invitations, err := h.Invitations.ListInvitations(ctx, getActor(ctx))
	return api.ListInvitations200JSONResponse{Invitations: invitations}, err
}

func (h *handler) ResendInvitation(ctx context.Context, request api.ResendInvitationRequestObject) (api.ResendInvitationResponseObject, error) {
	invitation, err := h.Invitations.ResendInvitation(ctx, getActor(ctx), request.ID)
	return api.ResendInvitation200JSONResponse(invitation), err
}

func (h *handler) CreateInvitationLink(ctx context.Context, request api.CreateInvitationLinkRequestObject) (api.CreateInvitationLinkResponseObject, error) {
	link, err := h.Invitations.CreateLink(ctx, getActor(ctx), request.ID)
	return api.CreateInvitationLink200JSONResponse(link), err
}

func (h *handler) CancelInvitation(ctx context.Context, request api.CancelInvitationRequestObject) (api.CancelInvitationResponseObject, error) {
	return api.CancelInvitation204Response{}, h.Invitations.CancelInvitation(ctx, getActor(ctx), request.ID)
}

func (h *handler) PreviewInvitation(ctx context.Context, request api.PreviewInvitationRequestObject) (api.PreviewInvitationResponseObject, error) {
	preview, err := h.Invitations.PreviewInvitation(ctx, getClientAddress(ctx), request.Body.Code)
	return api.PreviewInvitation200JSONResponse(preview), err
}

func (h *handler) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	user, err := h.Invitations.AcceptInvitation(ctx, getClientAddress(ctx), *request.Body)
	return api.AcceptInvitation201JSONResponse(user), err
}

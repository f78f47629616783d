package httpapi

import (
	"context"

	"sealsheet/server/internal/api"
)

func (h *handler) CreateContactGroup(ctx context.Context, request api.CreateContactGroupRequestObject) (api.CreateContactGroupResponseObject, error) {
	group, err := h.Contacts.CreateGroup(ctx, getActor(ctx), *request.Body)
	return api.CreateContactGroup201JSONResponse(group), err
}

func (h *handler) UpdateContactGroup(ctx context.Context, request api.UpdateContactGroupRequestObject) (api.UpdateContactGroupResponseObject, error) {
	group, err := h.Contacts.UpdateGroup(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateContactGroup200JSONResponse(group), err
}

func (h *handler) DeleteContactGroup(ctx context.Context, request api.DeleteContactGroupRequestObject) (api.DeleteContactGroupResponseObject, error) {
	return api.DeleteContactGroup204Response{}, h.Contacts.DeleteGroup(ctx, getActor(ctx), request.ID)
}

func (h *handler) CreateContacts(ctx context.Context, request api.CreateContactsRequestObject) (api.CreateContactsResponseObject, error) {
	contacts, err := h.Contacts.CreateContacts(ctx, getActor(ctx), *request.Body)
	return api.CreateContacts201JSONResponse(contacts), err
}

func (h *handler) UpdateContact(ctx context.Context, request api.UpdateContactRequestObject) (api.UpdateContactResponseObject, error) {
	contact, err := h.Contacts.UpdateContact(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateContact200JSONResponse(contact), err
}

func (h *handler) MoveContacts(ctx context.Context, request api.MoveContactsRequestObject) (api.MoveContactsResponseObject, error) {
	contacts, err := h.Contacts.MoveContacts(ctx, getActor(ctx), *request.Body)
	return api.MoveContacts200JSONResponse(contacts), err
}

func (h *handler) DeleteContacts(ctx context.Context, request api.DeleteContactsRequestObject) (api.DeleteContactsResponseObject, error) {
	return api.DeleteContacts204Response{}, h.Contacts.DeleteContacts(ctx, getActor(ctx), request.Body.Ids)
}

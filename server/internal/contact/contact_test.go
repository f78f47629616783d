package contact_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/recordtest"
)

func setUp(t *testing.T) (*apitest.Tenant, api.ContactGroup) {
	t.Helper()
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	return tenant, recordtest.CreateContactGroup(t, tenant.Admin)
}

func countContacts(t *testing.T, client *apitest.Client) int {
	t.Helper()
	return len(recordtest.Get[api.SyncPage](t, client, "/sync").Contacts)
}

func TestRepeatingABatchStoresItOnce(t *testing.T) {
	tenant, group := setUp(t)
	request := recordtest.NewContactsRequest(group.ID, 1000)
	first := recordtest.Create[api.ContactList](t, tenant.Admin, "/contacts", request)

	second := recordtest.Create[api.ContactList](t, tenant.Admin, "/contacts", request)

	assert.ElementsMatch(t, first.Contacts, second.Contacts)
	assert.Equal(t, 1000, countContacts(t, tenant.Admin))
}

func TestOneBadContactRejectsTheWholeBatch(t *testing.T) {
	tenant, group := setUp(t)
	existing := recordtest.CreateContacts(t, tenant.Admin, group.ID, 1)[0]

	for expected, changeRequest := range map[apperror.Code]func(contacts []api.NewContact){
		apperror.CodeIDConflict:      func(contacts []api.NewContact) { contacts[2].ID = existing.ID },
		apperror.CodeInvalidEnvelope: func(contacts []api.NewContact) { contacts[2].Payload = "Maja Lindqvist" },
		apperror.CodeInvalidRequest:  func(contacts []api.NewContact) { contacts[2].ID = contacts[0].ID },
	} {
		request := recordtest.NewContactsRequest(group.ID, 3)
		changeRequest(request.Contacts)
		tenant.Admin.Send(t, http.MethodPost, "/contacts", request).RequireError(t, expected)
	}

	assert.Equal(t, 1, countContacts(t, tenant.Admin))
}

func TestABatchIsLimitedTo1000(t *testing.T) {
	tenant, group := setUp(t)

	tenant.Admin.Send(t, http.MethodPost, "/contacts", recordtest.NewContactsRequest(group.ID, 1001)).RequireError(t, apperror.CodeInvalidRequest)
}

func TestAnEditReachesReadersAndAStaleOneConflicts(t *testing.T) {
	tenant, group := setUp(t)
	contact := recordtest.CreateContacts(t, tenant.Admin, group.ID, 2)[0]
	reader, _ := recordtest.CreateMemberWith(t, tenant, "contactGroup", group.ID, "read")
	device := recordtest.SyncNewDevice(t, reader)
	path := "/contacts/" + contact.ID.String()
	body := api.UpdateContactRequest{ContactGroupID: group.ID, Payload: apitest.NewEnvelope(), Revision: contact.Revision}

	edited := recordtest.Update[api.Contact](t, tenant.Admin, path, body)

	assert.Equal(t, map[uuid.UUID]any{contact.ID: edited}, device.Sync(t))
	tenant.Admin.Send(t, http.MethodPut, path, body).RequireError(t, apperror.CodeRevisionConflict)
}

func TestMovingAContactRevokesItForTheOldGroup(t *testing.T) {
	tenant, group := setUp(t)
	contact := recordtest.CreateContacts(t, tenant.Admin, group.ID, 1)[0]
	reader, _ := recordtest.CreateMemberWith(t, tenant, "contactGroup", group.ID, "read")
	device := recordtest.SyncNewDevice(t, reader)
	body := api.MoveContactsRequest{Ids: []uuid.UUID{contact.ID}, ContactGroupID: recordtest.CreateContactGroup(t, tenant.Admin).ID}

	tenant.Admin.Send(t, http.MethodPost, "/contacts/move", body).RequireStatus(t, http.StatusOK)

	assert.Equal(t, []api.RevokedRecord{{RecordType: api.RecordTypeContact, ID: contact.ID}}, device.SyncPage(t).Revoked)
}

func TestBulkChangesNeedManageOnEveryGroup(t *testing.T) {
	tenant, managed := setUp(t)
	readable := recordtest.CreateContactGroup(t, tenant.Admin)
	manager, groupID := recordtest.CreateMemberWith(t, tenant, "contactGroup", managed.ID, "manage")
	tenant.SetPermission(t, groupID, "contactGroup", readable.ID, "read")
	ids := []uuid.UUID{recordtest.CreateContacts(t, tenant.Admin, managed.ID, 1)[0].ID, recordtest.CreateContacts(t, tenant.Admin, readable.ID, 1)[0].ID}

	manager.Send(t, http.MethodPost, "/contacts/move", api.MoveContactsRequest{Ids: ids, ContactGroupID: managed.ID}).RequireError(t, apperror.CodeForbidden)
	manager.Send(t, http.MethodPost, "/contacts/move", api.MoveContactsRequest{Ids: ids[:1], ContactGroupID: readable.ID}).RequireError(t, apperror.CodeForbidden)
	manager.Send(t, http.MethodPost, "/contacts/delete", api.IDList{Ids: ids}).RequireError(t, apperror.CodeForbidden)

	assert.Equal(t, 2, countContacts(t, tenant.Admin))
}

func TestRepeatingADeletionSucceeds(t *testing.T) {
	tenant, group := setUp(t)
	body := api.IDList{Ids: []uuid.UUID{recordtest.CreateContacts(t, tenant.Admin, group.ID, 2)[0].ID}}

	for range 2 {
		tenant.Admin.Send(t, http.MethodPost, "/contacts/delete", body).RequireStatus(t, http.StatusNoContent)
	}

	assert.Equal(t, 1, countContacts(t, tenant.Admin))
}

func TestDeletingAGroupRevokesItsContacts(t *testing.T) {
	tenant, group := setUp(t)
	recordtest.CreateContacts(t, tenant.Admin, group.ID, 3)
	device := recordtest.SyncNewDevice(t, tenant.Admin)

	tenant.Admin.Send(t, http.MethodDelete, "/contact-groups/"+group.ID.String(), nil).RequireStatus(t, http.StatusNoContent)

	device.Sync(t)
	assert.Empty(t, device.Records)
}

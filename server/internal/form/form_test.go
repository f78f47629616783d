package form_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/recordtest"
)

func setUp(t *testing.T) *apitest.Tenant {
	t.Helper()
	t.Parallel()
	return apitest.NewServer(t).CreateTenant(t)
}

func buildPath(form api.Form, suffix string) string {
	return "/forms/" + form.ID.String() + suffix
}

func newDraftRequest(form api.Form) api.SaveFormDraftRequest {
	return api.SaveFormDraftRequest{Name: form.Name, DraftSchema: apitest.NewEnvelope(), Revision: form.Revision}
}

func postAction(t *testing.T, client *apitest.Client, form api.Form, action string) api.Form {
	t.Helper()
	return apitest.Decode[api.Form](t, client.Send(t, http.MethodPost, buildPath(form, action), nil).RequireStatus(t, http.StatusOK))
}

func TestCreateIsIdempotentByID(t *testing.T) {
	admin := setUp(t).Admin
	request := recordtest.NewFormRequest()
	expected := recordtest.Create[api.Form](t, admin, "/forms", request)

	assert.Equal(t, expected, recordtest.Create[api.Form](t, admin, "/forms", request))
	request.Name = apitest.NewEnvelope()
	admin.Send(t, http.MethodPost, "/forms", request).RequireError(t, apperror.CodeIDConflict)
}

func TestCreateRejectsAPlaintextName(t *testing.T) {
	admin := setUp(t).Admin
	request := recordtest.NewFormRequest()
	request.Name = "Service report"

	admin.Send(t, http.MethodPost, "/forms", request).RequireError(t, apperror.CodeInvalidEnvelope)
}

func TestPublishIncrementsTheVersionAndClearsTheDraft(t *testing.T) {
	admin := setUp(t).Admin
	first := recordtest.PublishForm(t, admin, recordtest.CreateDraftForm(t, admin))

	second := recordtest.PublishForm(t, admin, first.Form)

	assert.Equal(t, 2, second.Form.Version)
	assert.Equal(t, api.FormDraft{Form: second.Form, LatestVersion: &second.FormVersion}, recordtest.Get[api.FormDraft](t, admin, buildPath(first.Form, "/draft")))
	versions := recordtest.Get[api.FormVersionList](t, admin, buildPath(first.Form, "/versions")).FormVersions
	assert.Equal(t, []api.FormVersion{first.FormVersion, second.FormVersion}, versions)
}

func TestAVersionCannotBeReplacedOrSkipped(t *testing.T) {
	admin := setUp(t).Admin
	form := recordtest.CreatePublishedForm(t, admin)

	for _, version := range []int{1, 3} {
		request := recordtest.NewPublishRequest(form)
		request.Version = version
		admin.Send(t, http.MethodPost, buildPath(form, "/versions"), request).RequireError(t, apperror.CodeRevisionConflict)
	}
}

func TestADraftLeavesTheLiveVersionAlone(t *testing.T) {
	admin := setUp(t).Admin
	published := recordtest.PublishForm(t, admin, recordtest.CreateDraftForm(t, admin))
	request := newDraftRequest(published.Form)

	form := recordtest.Update[api.Form](t, admin, buildPath(published.Form, "/draft"), request)

	assert.Equal(t, api.FormStatusPublished, form.Status)
	expected := api.FormDraft{Form: form, DraftName: &request.Name, DraftSchema: &request.DraftSchema, LatestVersion: &published.FormVersion}
	assert.Equal(t, expected, recordtest.Get[api.FormDraft](t, admin, buildPath(form, "/draft")))
}

func TestAStaleRevisionConflicts(t *testing.T) {
	admin := setUp(t).Admin
	form := recordtest.CreateDraftForm(t, admin)
	recordtest.Update[api.Form](t, admin, buildPath(form, "/draft"), newDraftRequest(form))

	admin.Send(t, http.MethodPut, buildPath(form, "/draft"), newDraftRequest(form)).RequireError(t, apperror.CodeRevisionConflict)
	admin.Send(t, http.MethodPost, buildPath(form, "/versions"), recordtest.NewPublishRequest(form)).RequireError(t, apperror.CodeRevisionConflict)
}

func TestAFormReachesItsUsersOnlyOncePublished(t *testing.T) {
	tenant := setUp(t)
	form := recordtest.CreateDraftForm(t, tenant.Admin)
	member, _ := recordtest.CreateMemberWith(t, tenant, "form", form.ID, "use")
	device := recordtest.SyncNewDevice(t, member)
	require.Empty(t, device.Records)

	published := recordtest.PublishForm(t, tenant.Admin, form)

	assert.Equal(t, map[uuid.UUID]any{form.ID: published.Form, published.FormVersion.ID: published.FormVersion}, device.Sync(t))
}

func TestRestoreReturnsToTheStatusBeforeArchiving(t *testing.T) {
	admin := setUp(t).Admin

	for _, form := range []api.Form{recordtest.CreateDraftForm(t, admin), recordtest.CreatePublishedForm(t, admin)} {
		assert.Equal(t, api.FormStatusArchived, postAction(t, admin, form, "/archive").Status)
		assert.Equal(t, form.Status, postAction(t, admin, form, "/restore").Status)
	}
}

func TestAnArchivedFormCannotBePublished(t *testing.T) {
	admin := setUp(t).Admin
	form := postAction(t, admin, recordtest.CreatePublishedForm(t, admin), "/archive")

	admin.Send(t, http.MethodPost, buildPath(form, "/versions"), recordtest.NewPublishRequest(form)).RequireError(t, apperror.CodeInvalidState)
}

func TestAPublishedFormCannotBeDeleted(t *testing.T) {
	admin := setUp(t).Admin

	admin.Send(t, http.MethodDelete, buildPath(recordtest.CreatePublishedForm(t, admin), ""), nil).RequireError(t, apperror.CodeInvalidState)
}

func TestDeletingADraftRemovesItsPermissions(t *testing.T) {
	tenant := setUp(t)
	form := recordtest.CreateDraftForm(t, tenant.Admin)
	member, groupID := recordtest.CreateMemberWith(t, tenant, "form", form.ID, "manage")
	tenant.SetPermission(t, groupID, "submissions", form.ID, "read")
	device := recordtest.SyncNewDevice(t, member)

	member.Send(t, http.MethodDelete, buildPath(form, ""), nil).RequireStatus(t, http.StatusNoContent)

	device.Sync(t)
	assert.Empty(t, device.Records)
	assert.Empty(t, device.Permissions)
	assert.Empty(t, recordtest.Get[api.PermissionList](t, tenant.Admin, "/permissions").Permissions)
}

func TestASubmitterKeepsOnlyTheSubmittedVersion(t *testing.T) {
	tenant := setUp(t)
	form := recordtest.CreatePublishedForm(t, tenant.Admin)
	member, groupID := recordtest.CreateMemberWith(t, tenant, "form", form.ID, "use")
	recordtest.Submit(t, member, recordtest.NewSubmissionRequest(form.ID))
	recordtest.PublishForm(t, tenant.Admin, form)

	tenant.SetPermission(t, groupID, "form", form.ID, "")

	member.Send(t, http.MethodGet, buildPath(form, "/versions/1"), nil).RequireStatus(t, http.StatusOK)
	member.Send(t, http.MethodGet, buildPath(form, "/versions/2"), nil).RequireError(t, apperror.CodeNotFound)
}

func TestADraftDoesNotRenameAPublishedForm(t *testing.T) {
	admin := setUp(t).Admin
	form := recordtest.CreatePublishedForm(t, admin)
	request := newDraftRequest(form)
	request.Name = apitest.NewEnvelope()

	actual := recordtest.Update[api.Form](t, admin, buildPath(form, "/draft"), request)

	assert.Equal(t, form.Name, actual.Name)
}

func TestADraftRenamesAFormWithoutAVersion(t *testing.T) {
	admin := setUp(t).Admin
	form := recordtest.CreateDraftForm(t, admin)
	request := newDraftRequest(form)
	request.Name = apitest.NewEnvelope()

	actual := recordtest.Update[api.Form](t, admin, buildPath(form, "/draft"), request)

	assert.Equal(t, request.Name, actual.Name)
}

package changefeed_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/recordtest"
)

func setUp(t *testing.T) (*apitest.Server, *apitest.Tenant) {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	return server, server.CreateTenant(t)
}

func TestASyncWithoutChangesIsEmptyAndKeepsThePosition(t *testing.T) {
	_, tenant := setUp(t)
	recordtest.CreatePublishedForm(t, tenant.Admin)
	device := &recordtest.Device{Client: tenant.Admin}
	first := device.SyncPage(t)

	second := device.SyncPage(t)

	assert.Equal(t, first.Position, second.Position)
	assert.Empty(t, second.Forms)
	assert.Nil(t, second.Permissions)
	assert.Equal(t, tenant.Admin.UserID, second.User.ID)
}

func TestPagesSplitRowsThatShareATimestamp(t *testing.T) {
	_, tenant := setUp(t)
	recordtest.CreateContacts(t, tenant.Admin, recordtest.CreateContactGroup(t, tenant.Admin).ID, 5)
	device := &recordtest.Device{Client: tenant.Admin, PageLimit: 2}

	hasMore := []bool{device.SyncPage(t).HasMore, device.SyncPage(t).HasMore, device.SyncPage(t).HasMore}

	assert.Equal(t, []bool{true, true, false}, hasMore)
	assert.Len(t, device.Records, 6)
}

func TestPagesAreBoundedInBytesAndStillCarryALargeRecord(t *testing.T) {
	_, tenant := setUp(t)
	form := recordtest.CreateDraftForm(t, tenant.Admin)
	for range 2 {
		request := recordtest.NewPublishRequest(form)
		request.Schema = recordtest.NewLargeEnvelope(envelope.MaxBytes - 100)
		form = recordtest.Create[api.PublishedForm](t, tenant.Admin, "/forms/"+form.ID.String()+"/versions", request).Form
	}
	device := &recordtest.Device{Client: tenant.Admin}

	assert.Len(t, device.SyncPage(t).FormVersions, 1)
	assert.Len(t, device.SyncPage(t).FormVersions, 1)
}

func TestAMemberLearnsNothingOfTargetsThatWereNeverGranted(t *testing.T) {
	_, tenant := setUp(t)
	recordtest.CreateContacts(t, tenant.Admin, recordtest.CreateContactGroup(t, tenant.Admin).ID, 5)
	device := &recordtest.Device{Client: tenant.CreateMember(t)}

	assert.Empty(t, device.SyncPage(t).Revoked)
	assert.Empty(t, device.Records)
}

func TestTenantsMayUseTheSameIDWithoutSeeingEachOther(t *testing.T) {
	server, first := setUp(t)
	request := recordtest.NewFolderRequest(nil)
	expected := recordtest.Create[api.Folder](t, first.Admin, "/folders", request)
	second := server.CreateTenant(t)
	request.Name = apitest.NewEnvelope()
	recordtest.Create[api.Folder](t, second.Admin, "/folders", request)

	second.Admin.Send(t, http.MethodDelete, "/folders/"+request.ID.String(), nil).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, map[uuid.UUID]any{request.ID: expected}, recordtest.SyncNewDevice(t, first.Admin).Records)
}

func TestTheClockAdvancesWhenTheSystemTimeGoesBack(t *testing.T) {
	server, tenant := setUp(t)
	server.Execute(t, "UPDATE tenant_clocks SET last_change_at = now() + interval '1 hour'")
	device := recordtest.SyncNewDevice(t, tenant.Admin)

	folder := recordtest.CreateFolder(t, tenant.Admin, nil)

	assert.Contains(t, device.Sync(t), folder.ID)
}

func TestAfterIDRequiresSince(t *testing.T) {
	_, tenant := setUp(t)

	tenant.Admin.Send(t, http.MethodGet, "/sync?afterId="+uuid.NewString(), nil).RequireError(t, apperror.CodeInvalidRequest)
}

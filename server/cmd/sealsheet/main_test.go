package main

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/recordtest"
)

func runCommand(t *testing.T, server *apitest.Server, arguments ...string) (string, error) {
	t.Helper()
	command := newRootCommand(environment{
		"DATABASE_URL": server.Config.DatabaseURL, "BLOB_DIRECTORY": server.Config.BlobDirectory, "PUBLIC_URL": server.Config.PublicURL,
	})
	var output strings.Builder
	command.SetOut(&output)
	command.SetErr(t.Output())
	command.SetArgs(arguments)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func requireCommand(t *testing.T, server *apitest.Server, arguments ...string) string {
	t.Helper()
	output, err := runCommand(t, server, arguments...)
	require.NoError(t, err)
	return output
}

func syncTenant(t *testing.T, tenant *apitest.Tenant) api.Tenant {
	t.Helper()
	return recordtest.Get[api.SyncPage](t, tenant.Admin, "/sync").Tenant
}

func TestListShowsStatusAndLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	tenant.ExpireTrial(t)

	assert.Regexp(t, tenant.ID.String()+` +expired +\S+ +1 +0\.0 of 50 +"Test Tenant"`, requireCommand(t, server, "tenant", "list"))
}

func TestActivateAllowsEditsAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	tenant.ExpireTrial(t)

	requireCommand(t, server, "tenant", "activate", tenant.ID.String())

	assert.Equal(t, api.TenantStatusActive, syncTenant(t, tenant).Status)
	tenant.CreateGroup(t)
}

func TestExtendCountsFromEndOfTrialOrFromNow(t *testing.T) {
	t.Parallel()
	const day = 24 * time.Hour
	server := apitest.NewServer(t)
	running, ended := server.CreateTenant(t), server.CreateTenant(t)
	ended.ExpireTrial(t)

	requireCommand(t, server, "tenant", "extend", running.ID.String(), "--days", "7")
	requireCommand(t, server, "tenant", "extend", ended.ID.String(), "--days", "7")

	assert.WithinDuration(t, time.Now().Add(21*day), syncTenant(t, running).TrialEndsAt, time.Hour)
	assert.WithinDuration(t, time.Now().Add(7*day), syncTenant(t, ended).TrialEndsAt, time.Hour)
}

func TestStorageLimitAppliesToUploads(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)

	requireCommand(t, server, "tenant", "set-storage-limit", tenant.ID.String(), "--gigabytes", "0")

	tenant.Admin.Send(t, http.MethodPut, "/blobs/"+uuid.NewString(), apitest.NewBlobContent(100)).RequireError(t, apperror.CodeStorageLimitReached)
}

func TestDeleteRemovesAllRowsAndFilesOfOneTenant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deleted, kept := server.CreateTenant(t), server.CreateTenant(t)
	keptBlobID := kept.Admin.UploadBlob(t)
	formID := recordtest.CreatePublishedForm(t, deleted.Admin).ID
	member, _ := recordtest.CreateMemberWith(t, deleted, api.TargetTypeForm, formID, api.PermissionLevelUse)
	submission := recordtest.NewSubmissionRequest(formID, member.UploadBlob(t))
	submission.TaskID = new(recordtest.Create[api.Task](t, deleted.Admin, "/tasks", recordtest.NewTaskRequest(formID, member.UserID)).ID)
	recordtest.ReturnSubmission(t, deleted.Admin, recordtest.Submit(t, member, submission).ID)
	recordtest.CreateFile(t, deleted.Admin, recordtest.CreateFolder(t, deleted.Admin, new(recordtest.CreateFolder(t, deleted.Admin, nil).ID)).ID)
	recordtest.CreateContacts(t, deleted.Admin, recordtest.CreateContactGroup(t, deleted.Admin).ID, 2)
	recordtest.Update[api.TenantProfile](t, deleted.Admin, "/tenant/profile", api.UpdateTenantProfileRequest{Payload: apitest.NewEnvelope()})
	deleted.Invite(t)

	requireCommand(t, server, "tenant", "delete", deleted.ID.String(), "--confirm-name", "Test Tenant")

	assert.Empty(t, server.FindTablesContaining(t, deleted.ID.String()))
	assert.Len(t, server.ListBlobFiles(t), 1)
	assert.Equal(t, http.StatusOK, recordtest.DownloadBlob(t, kept.Admin, keptBlobID))
}

func TestResetSyncEpochRestartsEverySync(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	device := recordtest.SyncNewDevice(t, server.CreateTenant(t).Admin)

	requireCommand(t, server, "reset-sync-epoch")

	assert.True(t, device.SyncPage(t).IsReset)
	assert.False(t, device.SyncPage(t).IsReset)
}

func TestSignUpLinkPointsToThePortal(t *testing.T) {
	t.Parallel()
	actual := requireCommand(t, apitest.NewServer(t), "signup-link")

	assert.Regexp(t, `^https://forms\.example\.com/portal/sign-up\?code=\w{26,}\n$`, actual)
}

func TestInvalidCommandsChangeNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenantID := server.CreateTenant(t).ID.String()
	requireCommand(t, server, "tenant", "activate", tenantID)
	expected := requireCommand(t, server, "tenant", "list")

	for expectedMessage, arguments := range map[string][]string{
		"SESSION_SECRET":          {"serve"},
		"unknown command":         {"tenant", "remove", tenantID},
		"is not a UUID":           {"tenant", "activate", "Test Tenant"},
		"does not exist":          {"tenant", "activate", uuid.NewString()},
		"--days is required":      {"tenant", "extend", tenantID},
		"has no trial to extend":  {"tenant", "extend", tenantID, "--days", "7"},
		"--gigabytes is required": {"tenant", "set-storage-limit", tenantID},
		"nothing was deleted":     {"tenant", "delete", tenantID},
	} {
		_, err := runCommand(t, server, arguments...)
		require.ErrorContains(t, err, expectedMessage)
	}

	assert.Equal(t, expected, requireCommand(t, server, "tenant", "list"))
}

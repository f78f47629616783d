package document_test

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

// fixture is a top-level folder with one subfolder, which holds one file.
type fixture struct {
	server *apitest.Server
	tenant *apitest.Tenant
	admin  *apitest.Client
	parent api.Folder
	child  api.Folder
	file   api.FileEntry
}

func setUp(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	parent := recordtest.CreateFolder(t, tenant.Admin, nil)
	child := recordtest.CreateFolder(t, tenant.Admin, &parent.ID)
	file := recordtest.CreateFile(t, tenant.Admin, child.ID)
	return fixture{server: server, tenant: tenant, admin: tenant.Admin, parent: parent, child: child, file: file}
}

func moveFolder(t *testing.T, client *apitest.Client, folder api.Folder, parentID *uuid.UUID) *apitest.Response {
	t.Helper()
	body := api.UpdateFolderRequest{ParentID: parentID, Name: folder.Name, Revision: folder.Revision}
	return client.Send(t, http.MethodPut, "/folders/"+folder.ID.String(), body)
}

func createFolderChain(t *testing.T, client *apitest.Client, depth int) []api.Folder {
	t.Helper()
	chain := []api.Folder{recordtest.CreateFolder(t, client, nil)}
	for len(chain) < depth {
		chain = append(chain, recordtest.CreateFolder(t, client, &chain[len(chain)-1].ID))
	}
	return chain
}

func TestAPermissionCoversTheSubfolders(t *testing.T) {
	f := setUp(t)
	reader, _ := recordtest.CreateMemberWith(t, f.tenant, "folder", f.parent.ID, "read")
	later := recordtest.CreateFolder(t, f.admin, &f.child.ID)

	expected := map[uuid.UUID]any{f.parent.ID: f.parent, f.child.ID: f.child, f.file.ID: f.file, later.ID: later}
	assert.Equal(t, expected, recordtest.SyncNewDevice(t, reader).Records)
	assert.Equal(t, http.StatusOK, recordtest.DownloadBlob(t, reader, f.file.BlobID))
}

func TestASubfolderGrantedAloneComesWithoutItsParent(t *testing.T) {
	f := setUp(t)
	reader, _ := recordtest.CreateMemberWith(t, f.tenant, "folder", f.child.ID, "read")

	assert.Equal(t, map[uuid.UUID]any{f.child.ID: f.child, f.file.ID: f.file}, recordtest.SyncNewDevice(t, reader).Records)
}

func TestTheHighestLevelOfAnyGroupApplies(t *testing.T) {
	f := setUp(t)
	managers, readers := f.tenant.CreateGroup(t), f.tenant.CreateGroup(t)
	f.tenant.SetPermission(t, managers, "folder", f.parent.ID, "manage")
	f.tenant.SetPermission(t, readers, "folder", f.child.ID, "read")

	device := recordtest.SyncNewDevice(t, f.tenant.CreateMember(t, managers, readers))

	assert.Contains(t, device.Permissions, api.EffectivePermission{TargetType: api.TargetTypeFolder, TargetID: f.child.ID, Level: api.PermissionLevelManage})
}

func TestMovingAFolderChangesWhoSeesItsSubtree(t *testing.T) {
	f := setUp(t)
	destination := recordtest.CreateFolder(t, f.admin, nil)
	previousReader, _ := recordtest.CreateMemberWith(t, f.tenant, "folder", f.parent.ID, "read")
	nextReader, _ := recordtest.CreateMemberWith(t, f.tenant, "folder", destination.ID, "read")
	previous, next := recordtest.SyncNewDevice(t, previousReader), recordtest.SyncNewDevice(t, nextReader)

	moveFolder(t, f.admin, f.child, &destination.ID).RequireStatus(t, http.StatusOK)

	previous.Sync(t)
	assert.Equal(t, map[uuid.UUID]any{f.parent.ID: f.parent}, previous.Records)
	assert.Contains(t, next.Sync(t), f.file.ID)
	assert.Equal(t, http.StatusNotFound, recordtest.DownloadBlob(t, previousReader, f.file.BlobID))
}

func TestAManagerRenamesButCannotMoveOutOfReach(t *testing.T) {
	f := setUp(t)
	manager, _ := recordtest.CreateMemberWith(t, f.tenant, "folder", f.child.ID, "manage")
	hidden := recordtest.CreateFolder(t, f.admin, nil)

	moveFolder(t, manager, f.child, nil).RequireError(t, apperror.CodeForbidden)
	moveFolder(t, manager, f.child, &hidden.ID).RequireError(t, apperror.CodeNotFound)
	manager.Send(t, http.MethodPut, "/files/"+f.file.ID.String(), api.UpdateFileRequest{FolderID: hidden.ID, Name: f.file.Name, Revision: 1}).
		RequireError(t, apperror.CodeNotFound)
	moveFolder(t, manager, f.child, &f.parent.ID).RequireStatus(t, http.StatusOK)
}

func TestAFolderWithTheIDOfAContactGroupGrantsNoContacts(t *testing.T) {
	f := setUp(t)
	manager, _ := recordtest.CreateMemberWith(t, f.tenant, "folder", f.child.ID, "manage")
	contact := recordtest.CreateContacts(t, f.admin, recordtest.CreateContactGroup(t, f.admin).ID, 1)[0]
	request := recordtest.NewFolderRequest(&f.child.ID)
	request.ID = contact.ContactGroupID

	recordtest.Create[api.Folder](t, manager, "/folders", request)

	assert.NotContains(t, recordtest.SyncNewDevice(t, manager).Records, contact.ID)
}

func TestAFolderCannotMoveIntoItself(t *testing.T) {
	f := setUp(t)

	moveFolder(t, f.admin, f.parent, &f.parent.ID).RequireError(t, apperror.CodeFolderCycle)
	moveFolder(t, f.admin, f.parent, &f.child.ID).RequireError(t, apperror.CodeFolderCycle)
}

func TestTheDepthIsLimitedTo20(t *testing.T) {
	f := setUp(t)
	chain := createFolderChain(t, f.admin, 20)

	f.admin.Send(t, http.MethodPost, "/folders", recordtest.NewFolderRequest(&chain[19].ID)).RequireError(t, apperror.CodeFolderTooDeep)
	moveFolder(t, f.admin, f.parent, &chain[18].ID).RequireError(t, apperror.CodeFolderTooDeep)
	moveFolder(t, f.admin, f.parent, &chain[17].ID).RequireStatus(t, http.StatusOK)
}

func TestDeletingAFolderDeletesItsContents(t *testing.T) {
	f := setUp(t)
	device := recordtest.SyncNewDevice(t, f.admin)

	f.admin.Send(t, http.MethodDelete, "/folders/"+f.parent.ID.String(), nil).RequireStatus(t, http.StatusNoContent)

	device.Sync(t)
	assert.Empty(t, device.Records)
	assert.True(t, recordtest.IsBlobReleased(t, f.server, f.file.BlobID))
}

func TestDeletingAFileReleasesItsBlob(t *testing.T) {
	f := setUp(t)

	f.admin.Send(t, http.MethodDelete, "/files/"+f.file.ID.String(), nil).RequireStatus(t, http.StatusNoContent)

	assert.True(t, recordtest.IsBlobReleased(t, f.server, f.file.BlobID))
}

func TestReplacingAFileIncrementsTheVersionOnce(t *testing.T) {
	f := setUp(t)
	path := "/files/" + f.file.ID.String() + "/content"
	body := api.ReplaceFileContentRequest{Name: f.file.Name, Mime: "image/png", SizeBytes: 20, BlobID: f.admin.UploadBlob(t), Revision: 1}

	replaced := recordtest.Update[api.FileEntry](t, f.admin, path, body)

	assert.Equal(t, 2, replaced.Version)
	assert.Equal(t, replaced, recordtest.Update[api.FileEntry](t, f.admin, path, body))
	assert.True(t, recordtest.IsBlobReleased(t, f.server, f.file.BlobID))
	assert.False(t, recordtest.IsBlobReleased(t, f.server, body.BlobID))
}

func TestAFailedReplacementKeepsTheOldBlob(t *testing.T) {
	f := setUp(t)
	body := api.ReplaceFileContentRequest{Name: f.file.Name, Mime: "image/png", SizeBytes: 20, BlobID: uuid.New(), Revision: 1}

	f.admin.Send(t, http.MethodPut, "/files/"+f.file.ID.String()+"/content", body).RequireError(t, apperror.CodeBlobMissing)

	assert.Equal(t, http.StatusOK, recordtest.DownloadBlob(t, f.admin, f.file.BlobID))
}

func TestAStaleRevisionConflicts(t *testing.T) {
	f := setUp(t)
	filePath, fileBody := "/files/"+f.file.ID.String(), api.UpdateFileRequest{FolderID: f.parent.ID, Name: f.file.Name, Revision: 1}
	recordtest.Update[api.FileEntry](t, f.admin, filePath, fileBody)
	moveFolder(t, f.admin, f.child, nil).RequireStatus(t, http.StatusOK)

	f.admin.Send(t, http.MethodPut, filePath, fileBody).RequireError(t, apperror.CodeRevisionConflict)
	moveFolder(t, f.admin, f.child, nil).RequireError(t, apperror.CodeRevisionConflict)
}

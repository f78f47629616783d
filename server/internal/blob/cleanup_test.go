package blob_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/blob"
	"sealsheet/server/internal/recordtest"
)

func ageUnownedBlobs(t *testing.T, server *apitest.Server, dayCount int) {
	t.Helper()
	server.Execute(t, "UPDATE blobs SET unowned_since = unowned_since - $1 * interval '1 day'", dayCount)
}

func TestCleanupKeepsOwnedAndRecentBlobs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	ownedID := recordtest.CreateFile(t, admin, recordtest.CreateFolder(t, admin, nil).ID).BlobID
	oldID := admin.UploadBlob(t)
	admin.SendBlobPart(t, uuid.New(), apitest.NewBlobContent(1000), 0, 100).RequireStatus(t, http.StatusOK)
	ageUnownedBlobs(t, server, 2)
	recentID := admin.UploadBlob(t)
	ageUnownedBlobs(t, server, 6)

	server.RunJob(t, blob.CleanupArgs{})

	sendDownload(t, admin, ownedID).RequireStatus(t, http.StatusOK)
	sendDownload(t, admin, recentID).RequireStatus(t, http.StatusOK)
	sendDownload(t, admin, oldID).RequireError(t, apperror.CodeNotFound)
	assert.Len(t, server.ListBlobFiles(t), 2)
	assert.Equal(t, int64(2*apitest.BlobBytes), getUsedBytes(t, server))
}

func TestBlobOfDeletedFileIsUnreadableAndThenRemoved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	file := recordtest.CreateFile(t, admin, recordtest.CreateFolder(t, admin, nil).ID)

	admin.Send(t, http.MethodDelete, "/files/"+file.ID.String(), nil).RequireStatus(t, http.StatusNoContent)

	sendDownload(t, admin, file.BlobID).RequireError(t, apperror.CodeNotFound)
	server.RunJob(t, blob.CleanupArgs{})
	assert.Empty(t, server.ListBlobFiles(t))
	assert.Zero(t, getUsedBytes(t, server))
}

func TestUploadRestartsAfterCleanup(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	blobID, content := uuid.New(), apitest.NewBlobContent(200)
	admin.SendBlobPart(t, blobID, content, 0, 100).RequireStatus(t, http.StatusOK)
	ageUnownedBlobs(t, server, 8)
	server.RunJob(t, blob.CleanupArgs{})

	refusal := admin.SendBlobPart(t, blobID, content, 100, 200).RequireError(t, apperror.CodeBlobOffsetMismatch)

	assert.Equal(t, new(int64(0)), refusal.ReceivedBytes)
	sendUpload(t, admin, blobID, content).RequireStatus(t, http.StatusOK)
}

func TestCleanupRemovesOnlyAbandonedTemporaryFiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	activePath, abandonedPath := filepath.Join(server.Config.BlobDirectory, "tmp", "active"), filepath.Join(server.Config.BlobDirectory, "tmp", "abandoned")
	require.NoError(t, os.WriteFile(activePath, nil, 0o600))
	require.NoError(t, os.WriteFile(abandonedPath, nil, 0o600))
	require.NoError(t, os.Chtimes(abandonedPath, time.Time{}, time.Now().Add(-25*time.Hour)))

	server.RunJob(t, blob.CleanupArgs{})

	assert.Equal(t, []string{activePath}, server.ListBlobFiles(t))
}

func TestCleanupRetriesAFileThatItFailedToRemove(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	tenant.Admin.UploadBlob(t)
	ageUnownedBlobs(t, server, 8)
	service, err := blob.NewService(server.DB, server.Config.BlobDirectory)
	require.NoError(t, err)
	defer service.Close()
	// The service refuses to follow a symbolic link out of its directory.
	directory, movedDirectory := filepath.Join(server.Config.BlobDirectory, tenant.ID.String()), filepath.Join(t.TempDir(), "moved")
	require.NoError(t, os.Rename(directory, movedDirectory))
	require.NoError(t, os.Symlink(movedDirectory, directory))
	require.Error(t, service.DeleteUnownedBlobs(t.Context()))
	require.NoError(t, os.Remove(directory))
	require.NoError(t, os.Rename(movedDirectory, directory))

	require.NoError(t, service.DeleteUnownedBlobs(t.Context()))

	assert.Empty(t, server.ListBlobFiles(t))
	assert.Zero(t, getUsedBytes(t, server))
}

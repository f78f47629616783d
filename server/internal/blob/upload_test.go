package blob_test

import (
	"bytes"
	"fmt"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/blob"
	"sealsheet/server/internal/tenant"
)

func sendUpload(t *testing.T, client *apitest.Client, blobID uuid.UUID, content []byte) *apitest.Response {
	t.Helper()
	return client.Send(t, http.MethodPut, "/blobs/"+blobID.String(), content)
}

func sendDownload(t *testing.T, client *apitest.Client, blobID uuid.UUID) *apitest.Response {
	t.Helper()
	return client.Send(t, http.MethodGet, "/blobs/"+blobID.String(), nil)
}

func getUsedBytes(t *testing.T, server *apitest.Server) int64 {
	t.Helper()
	summaries, err := server.DB.ListTenantSummaries(t.Context())
	require.NoError(t, err)
	return summaries[0].UsedBytes
}

func TestUploadContinuesOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	blobID, content := uuid.New(), apitest.NewBlobContent(3000)

	admin.SendBlobPart(t, blobID, content, 0, 1000).RequireStatus(t, http.StatusOK)
	admin.WithServer(server.StartReplica(t)).SendBlobPart(t, blobID, content, 1000, 3000).RequireStatus(t, http.StatusOK)

	assert.Equal(t, content, sendDownload(t, admin, blobID).Body)
}

func TestParallelResendsStoreOneBlob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	blobID, content := uuid.New(), apitest.NewBlobContent(200_000)

	actual := apitest.CountStatuses(20, func(int) *apitest.Response { return sendUpload(t, admin, blobID, content) })

	assert.Equal(t, map[int]int{http.StatusOK: 20}, actual)
	assert.Equal(t, content, sendDownload(t, admin, blobID).Body)
	assert.Len(t, server.ListBlobFiles(t), 1)
	assert.Equal(t, int64(len(content)), getUsedBytes(t, server))
}

func TestOneOfParallelDifferentUploadsWins(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateTenant(t).Admin
	blobID := uuid.New()
	var expected []byte

	actual := apitest.CountStatuses(8, func(int) *apitest.Response {
		content := apitest.NewBlobContent(200_000)
		response := sendUpload(t, admin, blobID, content)
		if response.Status == http.StatusOK {
			expected = content
		}
		return response
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, actual)
	assert.Equal(t, expected, sendDownload(t, admin, blobID).Body)
}

func TestUnownedBlobIsOnlyForItsUploader(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateTenant(t)
	blobID, content := uuid.New(), apitest.NewBlobContent(100)
	sendUpload(t, owner.CreateMember(t), blobID, content).RequireStatus(t, http.StatusOK)

	sendDownload(t, owner.Admin, blobID).RequireError(t, apperror.CodeNotFound)
	sendUpload(t, owner.Admin, blobID, content).RequireError(t, apperror.CodeIDConflict)
}

func TestTenantsHaveSeparateBlobIDs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.CreateTenant(t).Admin, server.CreateTenant(t).Admin
	blobID, expected := uuid.New(), apitest.NewBlobContent(100)

	sendUpload(t, first, blobID, expected).RequireStatus(t, http.StatusOK)
	sendUpload(t, second, blobID, apitest.NewBlobContent(100)).RequireStatus(t, http.StatusOK)

	assert.Equal(t, expected, sendDownload(t, first, blobID).Body)
}

func TestResendSucceedsAfterTrialEnded(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateTenant(t)
	blobID, content := uuid.New(), apitest.NewBlobContent(100)
	sendUpload(t, owner.Admin, blobID, content).RequireStatus(t, http.StatusOK)

	owner.ExpireTrial(t)

	assert.True(t, apitest.Decode[api.BlobStatus](t, sendUpload(t, owner.Admin, blobID, content)).IsComplete)
}

func TestInterruptedUploadCanBeRepeated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	blobID, content := uuid.New(), apitest.NewBlobContent(1000)

	request := admin.StartRawRequest(t, http.MethodPut, "/blobs/"+blobID.String(), "Content-Length: 1000")
	request.SendBytes(t, content[:400])
	require.NoError(t, request.CloseWrite())
	request.ReadResponse(t).RequireError(t, apperror.CodeRequestTimeout)

	assert.Empty(t, server.ListBlobFiles(t))
	sendDownload(t, admin, blobID).RequireError(t, apperror.CodeNotFound)
	sendUpload(t, admin, blobID, content).RequireStatus(t, http.StatusOK)
	assert.Equal(t, content, sendDownload(t, admin, blobID).Body)
}

func TestOversizedBlobIsRefusedUnread(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateTenant(t).Admin

	request := admin.StartRawRequest(t, http.MethodPut, "/blobs/"+uuid.NewString(), fmt.Sprint("Content-Length: ", blob.MaxBlobBytes+1))

	actual := request.ReadResponse(t).RequireError(t, apperror.CodePayloadTooLarge)
	assert.Contains(t, actual.Message, fmt.Sprint(blob.MaxBlobBytes))
}

func TestStorageLimitRefusesUnread(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateTenant(t)
	require.NoError(t, tenant.SetStorageLimit(t.Context(), server.DB, owner.ID, 1_000_000))

	request := owner.Admin.StartRawRequest(t, http.MethodPut, "/blobs/"+uuid.NewString(), "Content-Length: 1000001")
	request.SendBytes(t, []byte("v1:"))

	request.ReadResponse(t).RequireError(t, apperror.CodeStorageLimitReached)
	assert.Zero(t, getUsedBytes(t, server))
}

func TestParallelUploadsCannotExceedStorageLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateTenant(t)
	require.NoError(t, tenant.SetStorageLimit(t.Context(), server.DB, owner.ID, 3000))

	actual := apitest.CountStatuses(10, func(int) *apitest.Response {
		return sendUpload(t, owner.Admin, uuid.New(), apitest.NewBlobContent(1000))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 3, http.StatusRequestEntityTooLarge: 7}, actual)
}

func TestFullDiskGivesClearErrorAndRecovers(t *testing.T) {
	t.Parallel()
	// The second part is written twice: to a temporary file, and then to its offset.
	for name, freeBytes := range map[string]int64{"while receiving": 500, "while appending": 1500} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			owner := server.CreateTenant(t)
			blobID, content := uuid.New(), apitest.NewBlobContent(2000)
			owner.Admin.SendBlobPart(t, blobID, content, 0, 1000).RequireStatus(t, http.StatusOK)
			service, err := blob.NewService(server.DB, server.Config.BlobDirectory)
			require.NoError(t, err)
			defer service.Close()
			service.SetFreeBytes(freeBytes)

			actor := access.Actor{TenantID: owner.ID, UserID: owner.Admin.UserID}
			_, err = service.Upload(t.Context(), actor, blobID, blob.Range{Start: 1000, Length: 1000, TotalBytes: 2000}, bytes.NewReader(content[1000:]))

			require.True(t, apperror.HasCode(err, apperror.CodeStorageFull), "error: %v", err)
			assert.Len(t, server.ListBlobFiles(t), 1)
			owner.Admin.SendBlobPart(t, blobID, content, 1000, 2000).RequireStatus(t, http.StatusOK)
			assert.Equal(t, content, sendDownload(t, owner.Admin, blobID).Body)
		})
	}
}

func TestUploaderReplacesFileThatARestoreLacks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	blobID, content := uuid.New(), apitest.NewBlobContent(200)
	sendUpload(t, admin, blobID, content).RequireStatus(t, http.StatusOK)
	require.NoError(t, os.Remove(server.ListBlobFiles(t)[0]))
	sendDownload(t, admin, blobID).RequireError(t, apperror.CodeNotFound)

	admin.SendBlobPart(t, blobID, content, 0, 100).RequireStatus(t, http.StatusOK)
	admin.SendBlobPart(t, blobID, content, 100, 200).RequireStatus(t, http.StatusOK)

	assert.Equal(t, content, sendDownload(t, admin, blobID).Body)
}

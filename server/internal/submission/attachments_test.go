package submission_test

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

func TestCreateListsMissingBlobsAndStoresNothing(t *testing.T) {
	f := setUp(t)
	uploadedID, missingID, foreignID := f.member.UploadBlob(t), uuid.New(), f.admin.UploadBlob(t)

	response := f.member.Send(t, http.MethodPost, "/submissions", recordtest.NewSubmissionRequest(f.form.ID, uploadedID, missingID, foreignID))

	response.RequireError(t, apperror.CodeBlobMissing)
	assert.Equal(t, &[]uuid.UUID{missingID, foreignID}, apitest.Decode[api.Error](t, response).BlobIds)
	assert.Zero(t, f.countSubmissions(t))
	f.submit(t, uploadedID)
}

func TestABlobHasOneOwner(t *testing.T) {
	f := setUp(t)
	blobID := f.member.UploadBlob(t)
	f.submit(t, blobID)

	f.requireRefusal(t, recordtest.NewSubmissionRequest(f.form.ID, blobID), apperror.CodeIDConflict)
}

func TestCreateRejectsMoreThan1000Attachments(t *testing.T) {
	f := setUp(t)

	f.requireRefusal(t, recordtest.NewSubmissionRequest(f.form.ID, make([]uuid.UUID, 1001)...), apperror.CodeInvalidRequest)
}

func TestAttachmentsFollowThePermissionsOfTheSubmission(t *testing.T) {
	f := setUp(t)
	blobID := f.member.UploadBlob(t)
	f.submit(t, blobID)
	reader, _ := recordtest.CreateMemberWith(t, f.tenant, "submissions", f.form.ID, "read")
	formManager, _ := recordtest.CreateMemberWith(t, f.tenant, "form", f.form.ID, "manage")

	assert.Equal(t, http.StatusOK, recordtest.DownloadBlob(t, f.member, blobID))
	assert.Equal(t, http.StatusOK, recordtest.DownloadBlob(t, reader, blobID))
	assert.Equal(t, http.StatusNotFound, recordtest.DownloadBlob(t, formManager, blobID))
}

func TestDeleteRemovesThePayloadAndReleasesTheBlobs(t *testing.T) {
	f := setUp(t)
	blobID := f.member.UploadBlob(t)
	request := f.submit(t, blobID)

	recordtest.DeleteSubmissions(t, f.admin, request.ID)

	var storedPayload string
	require.NoError(t, f.server.DB.Pool.QueryRow(t.Context(), "SELECT payload FROM submissions").Scan(&storedPayload))
	assert.Empty(t, storedPayload)
	assert.True(t, recordtest.IsBlobReleased(t, f.server, blobID))
	assert.Equal(t, http.StatusNotFound, recordtest.DownloadBlob(t, f.member, blobID))
	f.member.Send(t, http.MethodGet, "/submissions/"+request.ID.String(), nil).RequireError(t, apperror.CodeNotFound)
}

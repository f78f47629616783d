// Package recordtest creates forms, submissions, documents and contacts through the API, and
// syncs them as a device does.
package recordtest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
)

// Get returns the decoded response of a GET request that must succeed.
func Get[T any](t *testing.T, client *apitest.Client, path string) T {
	t.Helper()
	return apitest.Decode[T](t, client.Send(t, http.MethodGet, path, nil).RequireStatus(t, http.StatusOK))
}

// Create returns the decoded response of a POST request that must answer 201.
func Create[T any](t *testing.T, client *apitest.Client, path string, body any) T {
	t.Helper()
	return apitest.Decode[T](t, client.Send(t, http.MethodPost, path, body).RequireStatus(t, http.StatusCreated))
}

// Update returns the decoded response of a PUT request that must succeed.
func Update[T any](t *testing.T, client *apitest.Client, path string, body any) T {
	t.Helper()
	return apitest.Decode[T](t, client.Send(t, http.MethodPut, path, body).RequireStatus(t, http.StatusOK))
}

// CreateMemberWith returns a member, in a group of their own, with one permission.
func CreateMemberWith(t *testing.T, tenant *apitest.Tenant, targetType api.TargetType, targetID uuid.UUID, level api.PermissionLevel) (member *apitest.Client, groupID uuid.UUID) {
	t.Helper()
	groupID = tenant.CreateGroup(t)
	tenant.SetPermission(t, groupID, targetType, targetID, level)
	return tenant.CreateMember(t, groupID), groupID
}

// NewLargeEnvelope returns an envelope of about sizeBytes.
func NewLargeEnvelope(sizeBytes int) string {
	return "v1:AAAAAAAAAAAAAAAA:" + strings.Repeat("AAAA", sizeBytes/4)
}

func NewFormRequest() api.CreateFormRequest {
	return api.CreateFormRequest{ID: uuid.New(), Name: apitest.NewEnvelope(), DraftSchema: apitest.NewEnvelope()}
}

func NewPublishRequest(form api.Form) api.PublishFormRequest {
	return api.PublishFormRequest{Name: form.Name, Version: form.Version + 1, Schema: apitest.NewEnvelope(), Revision: form.Revision}
}

func NewSubmissionRequest(formID uuid.UUID, attachments ...uuid.UUID) api.CreateSubmissionRequest {
	return api.CreateSubmissionRequest{
		ID: uuid.New(), FormID: formID, FormVersion: 1, Payload: apitest.NewEnvelope(),
		Attachments: append([]uuid.UUID{}, attachments...), CreatedAt: time.Now(),
	}
}

func NewTaskRequest(formID, assigneeID uuid.UUID) api.CreateTaskRequest {
	return api.CreateTaskRequest{
		ID: uuid.New(), FormID: formID, AssigneeID: assigneeID, Payload: apitest.NewEnvelope(),
		DueDate: openapitypes.Date{Time: time.Date(2027, time.March, 28, 0, 0, 0, 0, time.UTC)},
	}
}

func NewReassignRequest(task api.Task, assigneeID uuid.UUID) api.UpdateTaskRequest {
	return api.UpdateTaskRequest{AssigneeID: assigneeID, DueDate: task.DueDate, Payload: task.Payload, Revision: task.Revision}
}

func NewFolderRequest(parentID *uuid.UUID) api.CreateFolderRequest {
	return api.CreateFolderRequest{ID: uuid.New(), ParentID: parentID, Name: apitest.NewEnvelope()}
}

func NewFileRequest(folderID, blobID uuid.UUID) api.CreateFileRequest {
	return api.CreateFileRequest{
		ID: uuid.New(), FolderID: folderID, Name: apitest.NewEnvelope(), Mime: "application/pdf", SizeBytes: 10, BlobID: blobID,
	}
}

func NewContactsRequest(contactGroupID uuid.UUID, count int) api.CreateContactsRequest {
	request := api.CreateContactsRequest{ContactGroupID: contactGroupID}
	for range count {
		request.Contacts = append(request.Contacts, api.NewContact{ID: uuid.New(), Payload: apitest.NewEnvelope()})
	}
	return request
}

func CreateDraftForm(t *testing.T, client *apitest.Client) api.Form {
	t.Helper()
	return Create[api.Form](t, client, "/forms", NewFormRequest())
}

func PublishForm(t *testing.T, client *apitest.Client, form api.Form) api.PublishedForm {
	t.Helper()
	return Create[api.PublishedForm](t, client, "/forms/"+form.ID.String()+"/versions", NewPublishRequest(form))
}

func CreatePublishedForm(t *testing.T, client *apitest.Client) api.Form {
	t.Helper()
	return PublishForm(t, client, CreateDraftForm(t, client)).Form
}

func Submit(t *testing.T, client *apitest.Client, request api.CreateSubmissionRequest) api.SubmissionReceipt {
	t.Helper()
	return Create[api.SubmissionReceipt](t, client, "/submissions", request)
}

func GetSubmission(t *testing.T, client *apitest.Client, id uuid.UUID) api.Submission {
	t.Helper()
	return Get[api.Submission](t, client, "/submissions/"+id.String())
}

// ReturnSubmission returns a submission to its submitter, with a comment.
func ReturnSubmission(t *testing.T, client *apitest.Client, id uuid.UUID) api.Review {
	t.Helper()
	return Update[api.Review](t, client, "/submissions/"+id.String()+"/review", api.ReviewSubmissionRequest{
		ReviewState: api.ReviewStateReturned, ReviewComment: new(apitest.NewEnvelope()), Revision: GetSubmission(t, client, id).Revision,
	})
}

func DeleteSubmissions(t *testing.T, client *apitest.Client, ids ...uuid.UUID) {
	t.Helper()
	client.Send(t, http.MethodPost, "/submissions/delete", api.IDList{Ids: ids}).RequireStatus(t, http.StatusNoContent)
}

func CreateFolder(t *testing.T, client *apitest.Client, parentID *uuid.UUID) api.Folder {
	t.Helper()
	return Create[api.Folder](t, client, "/folders", NewFolderRequest(parentID))
}

func CreateFile(t *testing.T, client *apitest.Client, folderID uuid.UUID) api.FileEntry {
	t.Helper()
	return Create[api.FileEntry](t, client, "/files", NewFileRequest(folderID, client.UploadBlob(t)))
}

func CreateContactGroup(t *testing.T, client *apitest.Client) api.ContactGroup {
	t.Helper()
	return Create[api.ContactGroup](t, client, "/contact-groups", api.CreateContactGroupRequest{ID: uuid.New(), Name: apitest.NewEnvelope()})
}

func CreateContacts(t *testing.T, client *apitest.Client, contactGroupID uuid.UUID, count int) []api.Contact {
	t.Helper()
	return Create[api.ContactList](t, client, "/contacts", NewContactsRequest(contactGroupID, count)).Contacts
}

// DownloadBlob returns the HTTP status of a download.
func DownloadBlob(t *testing.T, client *apitest.Client, blobID uuid.UUID) int {
	t.Helper()
	return client.Send(t, http.MethodGet, "/blobs/"+blobID.String(), nil).Status
}

// IsBlobReleased reports whether the next cleanup run deletes the blob.
func IsBlobReleased(t *testing.T, server *apitest.Server, blobID uuid.UUID) bool {
	t.Helper()
	var isKept bool
	err := server.DB.Pool.QueryRow(t.Context(),
		"SELECT EXISTS (SELECT FROM blobs WHERE id = $1 AND unowned_since IS DISTINCT FROM '-infinity')", blobID).Scan(&isKept)
	require.NoError(t, err)
	return !isKept
}

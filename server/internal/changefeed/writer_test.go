package changefeed_test

import (
	"bytes"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/recordtest"
	"sealsheet/server/internal/sliceutil"
)

// writer applies random operations. It chooses their targets from its own synced copy, which other
// writers make stale, so conflicts and missing records are part of the test.
type writer struct {
	*scenario
	t      *testing.T
	random *rand.Rand
	device *recordtest.Device
}

// operations repeats the entries that should occur more often.
var operations = []func(*writer){
	(*writer).createForm, (*writer).publishForm, (*writer).publishForm, (*writer).changeFormStatus,
	(*writer).createFolder, (*writer).createFolder, (*writer).moveFolder, (*writer).moveFolder, (*writer).deleteRecord,
	(*writer).createFile, (*writer).moveFile, (*writer).createContactGroup, (*writer).createContacts, (*writer).moveContact,
	(*writer).createTask, (*writer).changeTask, (*writer).submit, (*writer).submit, (*writer).changeSubmission, (*writer).changeSubmission,
	(*writer).setPermission, (*writer).setPermission, (*writer).setPermission, (*writer).changeUser, (*writer).changeGroup,
	(*writer).updateProfile,
}

func (w *writer) applyOperations(count int) {
	for range count {
		w.device.Sync(w.t)
		pickItem(w.random, operations)(w)
	}
}

func pickItem[T any](random *rand.Rand, items []T) (item T) {
	if len(items) == 0 {
		return item
	}
	return items[random.IntN(len(items))]
}

// pickRecord returns the zero value if there is no record of type T; the server then answers 404.
func pickRecord[T any](w *writer) T {
	var records []T
	for _, id := range slices.SortedFunc(maps.Keys(w.device.Records), func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) }) {
		if record, isOfType := w.device.Records[id].(T); isOfType {
			records = append(records, record)
		}
	}
	return pickItem(w.random, records)
}

func (w *writer) sendAs(client *apitest.Client, method, path string, body any) {
	response := client.Send(w.t, method, path, body)
	require.Contains(w.t, []int{http.StatusOK, http.StatusCreated, http.StatusNoContent, http.StatusNotFound, http.StatusConflict},
		response.Status, "%s %s: %s", method, path, response.Body)
}

func (w *writer) send(method, path string, body any) {
	w.sendAs(w.tenant.Admin, method, path, body)
}

func (w *writer) pickParentID() *uuid.UUID {
	return pickItem(w.random, []*uuid.UUID{nil, new(pickRecord[api.Folder](w).ID), new(pickRecord[api.Folder](w).ID)})
}

func (w *writer) createForm() {
	w.send(http.MethodPost, "/forms", recordtest.NewFormRequest())
}

func (w *writer) publishForm() {
	form := pickRecord[api.Form](w)
	form.Name = apitest.NewEnvelope()
	w.send(http.MethodPost, "/forms/"+form.ID.String()+"/versions", recordtest.NewPublishRequest(form))
}

func (w *writer) changeFormStatus() {
	w.send(http.MethodPost, "/forms/"+pickRecord[api.Form](w).ID.String()+pickItem(w.random, []string{"/archive", "/restore", "/restore"}), nil)
}

func (w *writer) createFolder() {
	w.send(http.MethodPost, "/folders", recordtest.NewFolderRequest(w.pickParentID()))
}

func (w *writer) moveFolder() {
	folder := pickRecord[api.Folder](w)
	w.send(http.MethodPut, "/folders/"+folder.ID.String(), api.UpdateFolderRequest{ParentID: w.pickParentID(), Name: apitest.NewEnvelope(), Revision: folder.Revision})
}

func (w *writer) deleteRecord() {
	w.send(http.MethodDelete, pickItem(w.random, []string{
		"/forms/" + pickRecord[api.Form](w).ID.String(),
		"/folders/" + pickRecord[api.Folder](w).ID.String(),
		"/files/" + pickRecord[api.FileEntry](w).ID.String(),
		"/contact-groups/" + pickRecord[api.ContactGroup](w).ID.String(),
	}), nil)
	w.send(http.MethodPost, "/contacts/delete", api.IDList{Ids: []uuid.UUID{pickRecord[api.Contact](w).ID}})
}

func (w *writer) createFile() {
	w.send(http.MethodPost, "/files", recordtest.NewFileRequest(pickRecord[api.Folder](w).ID, w.tenant.Admin.UploadBlob(w.t)))
}

func (w *writer) moveFile() {
	file := pickRecord[api.FileEntry](w)
	w.send(http.MethodPut, "/files/"+file.ID.String(), api.UpdateFileRequest{FolderID: pickRecord[api.Folder](w).ID, Name: apitest.NewEnvelope(), Revision: file.Revision})
}

func (w *writer) createContactGroup() {
	recordtest.CreateContactGroup(w.t, w.tenant.Admin)
}

func (w *writer) createContacts() {
	w.send(http.MethodPost, "/contacts", recordtest.NewContactsRequest(pickRecord[api.ContactGroup](w).ID, 1+w.random.IntN(6)))
}

func (w *writer) moveContact() {
	w.send(http.MethodPost, "/contacts/move", api.MoveContactsRequest{
		Ids: []uuid.UUID{pickRecord[api.Contact](w).ID, pickRecord[api.Contact](w).ID}, ContactGroupID: pickRecord[api.ContactGroup](w).ID,
	})
}

func (w *writer) createTask() {
	w.send(http.MethodPost, "/tasks", recordtest.NewTaskRequest(pickRecord[api.FormVersion](w).FormID, pickItem(w.random, w.members).UserID))
}

func (w *writer) changeTask() {
	task := pickRecord[api.Task](w)
	if w.random.IntN(3) == 0 {
		w.send(http.MethodPost, "/tasks/"+task.ID.String()+"/cancel", nil)
	} else if task.ID != uuid.Nil {
		w.send(http.MethodPut, "/tasks/"+task.ID.String(), recordtest.NewReassignRequest(task, pickItem(w.random, w.members).UserID))
	}
}

func (w *writer) submit() {
	request := recordtest.NewSubmissionRequest(pickRecord[api.FormVersion](w).FormID)
	submitter := pickItem(w.random, w.members)
	if task := pickRecord[api.Task](w); task.ID != uuid.Nil && w.random.IntN(2) == 0 {
		request.FormID, request.TaskID, submitter = task.FormID, &task.ID, w.getMember(task.AssigneeID)
	}
	w.sendAs(submitter, http.MethodPost, "/submissions", request)
}

func (w *writer) changeSubmission() {
	submission := pickItem(w.random, w.listSubmissions(w.t))
	switch choice := w.random.IntN(5); {
	case choice == 0 || submission.ID == uuid.Nil:
		w.send(http.MethodPost, "/submissions/delete", api.IDList{Ids: []uuid.UUID{submission.ID}})
	case choice <= 2:
		request := recordtest.NewSubmissionRequest(submission.FormID)
		request.RevisesID = &submission.ID
		w.sendAs(w.getMember(submission.UserID), http.MethodPost, "/submissions", request)
	default:
		w.send(http.MethodPut, "/submissions/"+submission.ID.String()+"/review", api.ReviewSubmissionRequest{
			ReviewState:   pickItem(w.random, []api.ReviewState{api.ReviewStateApproved, api.ReviewStateReturned}),
			ReviewComment: new(apitest.NewEnvelope()), Revision: submission.Revision,
		})
	}
}

func (w *writer) pickGrant() api.SetPermissionRequest {
	request := pickItem(w.random, []api.SetPermissionRequest{
		{TargetType: api.TargetTypeForm, TargetID: pickRecord[api.Form](w).ID, Level: new(api.PermissionLevelUse)},
		{TargetType: api.TargetTypeSubmissions, TargetID: pickRecord[api.Form](w).ID, Level: new(api.PermissionLevelRead)},
		{TargetType: api.TargetTypeFolder, TargetID: pickRecord[api.Folder](w).ID, Level: new(api.PermissionLevelRead)},
		{TargetType: api.TargetTypeContactGroup, TargetID: pickRecord[api.ContactGroup](w).ID, Level: new(api.PermissionLevelRead)},
	})
	request.GroupID = pickItem(w.random, w.groupIDs)
	request.Level = pickItem(w.random, []*api.PermissionLevel{request.Level, new(api.PermissionLevelManage)})
	return request
}

func (w *writer) setPermission() {
	request := w.pickGrant()
	if granted := pickItem(w.random, w.listPermissions(w.t)); granted.ID != uuid.Nil && w.random.IntN(3) == 0 {
		request = api.SetPermissionRequest{GroupID: granted.GroupID, TargetType: granted.TargetType, TargetID: granted.TargetID}
	}
	w.send(http.MethodPut, "/permissions", request)
}

func (w *writer) changeUser() {
	user := w.getUser(w.t, pickItem(w.random, w.members).UserID)
	w.send(http.MethodPut, "/users/"+user.ID.String(), api.UpdateUserRequest{
		Role:     pickItem(w.random, []api.Role{api.RoleAdmin, api.RoleMember, api.RoleMember}),
		GroupIds: sliceutil.Unique([]uuid.UUID{pickItem(w.random, w.groupIDs), pickItem(w.random, w.groupIDs)}), Revision: user.Revision,
	})
}

func (w *writer) changeGroup() {
	group := pickItem(w.random, recordtest.Get[api.GroupList](w.t, w.tenant.Admin, "/groups").Groups)
	w.send(http.MethodPut, "/groups/"+group.ID.String(), api.UpdateGroupRequest{
		Name: group.Name, Revision: group.Revision,
		MemberIds: sliceutil.Unique([]uuid.UUID{pickItem(w.random, w.members).UserID, pickItem(w.random, w.members).UserID}),
	})
}

func (w *writer) updateProfile() {
	w.send(http.MethodPut, "/tenant/profile", api.UpdateTenantProfileRequest{Payload: apitest.NewEnvelope(), Revision: pickRecord[api.TenantProfile](w).Revision})
}

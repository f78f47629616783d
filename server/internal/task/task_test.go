package task_test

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

// fixture is an open task of assignee, on a form that colleague may use too.
type fixture struct {
	tenant    *apitest.Tenant
	assignee  *apitest.Client
	colleague *apitest.Client
	task      api.Task
	path      string
}

func setUp(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	form := recordtest.CreatePublishedForm(t, tenant.Admin)
	assignee, groupID := recordtest.CreateMemberWith(t, tenant, "form", form.ID, "use")
	task := recordtest.Create[api.Task](t, tenant.Admin, "/tasks", recordtest.NewTaskRequest(form.ID, assignee.UserID))
	return fixture{tenant: tenant, assignee: assignee, colleague: tenant.CreateMember(t, groupID), task: task, path: "/tasks/" + task.ID.String()}
}

func (f fixture) submit(t *testing.T, client *apitest.Client) api.SubmissionReceipt {
	t.Helper()
	request := recordtest.NewSubmissionRequest(f.task.FormID)
	request.TaskID = &f.task.ID
	return recordtest.Submit(t, client, request)
}

func (f fixture) reassign(t *testing.T) {
	t.Helper()
	recordtest.Update[api.Task](t, f.tenant.Admin, f.path, recordtest.NewReassignRequest(f.task, f.colleague.UserID))
}

func (f fixture) getTask(t *testing.T) api.Task {
	t.Helper()
	return recordtest.SyncNewDevice(t, f.tenant.Admin).Records[f.task.ID].(api.Task)
}

func TestATaskReachesOnlyItsAssignee(t *testing.T) {
	f := setUp(t)

	assert.Equal(t, "2027-03-28", f.task.DueDate.String())
	assert.Equal(t, f.task, recordtest.SyncNewDevice(t, f.assignee).Records[f.task.ID])
	assert.NotContains(t, recordtest.SyncNewDevice(t, f.colleague).Records, f.task.ID)
}

func TestTheAssigneeMustBeAnActiveUserOfTheForm(t *testing.T) {
	f := setUp(t)
	reader, _ := recordtest.CreateMemberWith(t, f.tenant, "submissions", f.task.FormID, "read")
	f.tenant.Admin.Send(t, http.MethodPost, "/users/"+f.colleague.UserID.String()+"/deactivate", nil).RequireStatus(t, http.StatusOK)

	for _, userID := range []uuid.UUID{reader.UserID, f.colleague.UserID, uuid.New()} {
		f.tenant.Admin.Send(t, http.MethodPost, "/tasks", recordtest.NewTaskRequest(f.task.FormID, userID)).RequireError(t, apperror.CodeAssigneeNotPermitted)
		f.tenant.Admin.Send(t, http.MethodPut, f.path, recordtest.NewReassignRequest(f.task, userID)).RequireError(t, apperror.CodeAssigneeNotPermitted)
	}
}

func TestATaskNeedsAPublishedForm(t *testing.T) {
	admin := setUp(t).tenant.Admin
	request := recordtest.NewTaskRequest(recordtest.CreateDraftForm(t, admin).ID, admin.UserID)

	admin.Send(t, http.MethodPost, "/tasks", request).RequireError(t, apperror.CodeInvalidState)
}

func TestASubmissionCompletesItsTask(t *testing.T) {
	f := setUp(t)
	device := recordtest.SyncNewDevice(t, f.assignee)

	receipt := f.submit(t, f.assignee)

	task := f.getTask(t)
	assert.Equal(t, api.TaskStatusDone, task.Status)
	assert.Equal(t, &receipt.ID, task.SubmissionID)
	device.Sync(t)
	assert.NotContains(t, device.Records, f.task.ID)
}

func TestReassigningMovesTheTaskBetweenDevices(t *testing.T) {
	f := setUp(t)
	previous, next := recordtest.SyncNewDevice(t, f.assignee), recordtest.SyncNewDevice(t, f.colleague)

	f.reassign(t)

	previous.Sync(t)
	assert.NotContains(t, previous.Records, f.task.ID)
	assert.Contains(t, next.Sync(t), f.task.ID)
}

func TestWorkOfAFormerAssigneeSharesTheRootAndTheLastIsCurrent(t *testing.T) {
	f := setUp(t)
	f.reassign(t)

	first, last := f.submit(t, f.colleague), f.submit(t, f.assignee)

	assert.Equal(t, first.RootID, last.RootID)
	assert.False(t, recordtest.GetSubmission(t, f.tenant.Admin, first.ID).IsCurrent)
	assert.Equal(t, &last.ID, f.getTask(t).SubmissionID)
}

func TestWorkForACancelledTaskIsAccepted(t *testing.T) {
	f := setUp(t)
	f.tenant.Admin.Send(t, http.MethodPost, f.path+"/cancel", nil).RequireStatus(t, http.StatusOK)

	receipt := f.submit(t, f.assignee)

	task := f.getTask(t)
	assert.Equal(t, api.TaskStatusCancelled, task.Status)
	assert.Equal(t, &receipt.ID, task.SubmissionID)
}

func TestWorkOfAUserWhoWasNeverAssignedIsStoredOnItsOwn(t *testing.T) {
	f := setUp(t)

	receipt := f.submit(t, f.colleague)

	assert.Equal(t, receipt.ID, receipt.RootID)
	assert.Equal(t, api.TaskStatusOpen, f.getTask(t).Status)
}

func TestWorkForAnUnknownTaskIsAccepted(t *testing.T) {
	f := setUp(t)
	f.task.ID = uuid.New()

	assert.Equal(t, f.task.ID, f.submit(t, f.assignee).RootID)
}

func TestACorrectionStaysWithTheTask(t *testing.T) {
	f := setUp(t)
	request := recordtest.NewSubmissionRequest(f.task.FormID)
	request.RevisesID = new(f.submit(t, f.assignee).ID)

	recordtest.Submit(t, f.assignee, request)

	assert.Equal(t, &request.ID, f.getTask(t).SubmissionID)
	assert.Equal(t, &f.task.ID, recordtest.GetSubmission(t, f.assignee, request.ID).TaskID)
}

func TestDeletingTheOnlySubmissionUnlinksTheTask(t *testing.T) {
	f := setUp(t)

	recordtest.DeleteSubmissions(t, f.tenant.Admin, f.submit(t, f.assignee).ID)

	assert.Nil(t, f.getTask(t).SubmissionID)
}

func TestADoneTaskCannotBeChanged(t *testing.T) {
	f := setUp(t)
	f.submit(t, f.assignee)

	f.tenant.Admin.Send(t, http.MethodPost, f.path+"/cancel", nil).RequireError(t, apperror.CodeInvalidState)
	f.tenant.Admin.Send(t, http.MethodPut, f.path, recordtest.NewReassignRequest(f.getTask(t), f.colleague.UserID)).RequireError(t, apperror.CodeInvalidState)
}

func TestAStaleRevisionConflicts(t *testing.T) {
	f := setUp(t)
	f.reassign(t)

	f.tenant.Admin.Send(t, http.MethodPut, f.path, recordtest.NewReassignRequest(f.task, f.assignee.UserID)).RequireError(t, apperror.CodeRevisionConflict)
}

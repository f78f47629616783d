package contracttest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/recordtest"
)

var formOperations = []operation{
	{"createForm", adminOfOwnTenant, isBlocked, func(*testing.T, *fixture) request {
		return request{body: recordtest.NewFormRequest()}
	}},
	{"deleteForm", manageForm, isBlocked, func(t *testing.T, f *fixture) request {
		return request{id: f.createDraftForm(t).ID}
	}},
	{"getFormDraft", manageForm, staysOpen, func(t *testing.T, f *fixture) request {
		return request{id: f.createForm(t).ID}
	}},
	{"saveFormDraft", manageForm, isBlocked, func(t *testing.T, f *fixture) request {
		form := f.createForm(t)
		return request{id: form.ID, body: api.SaveFormDraftRequest{Name: form.Name, DraftSchema: apitest.NewEnvelope(), Revision: form.Revision}}
	}},
	{"listFormVersions", viewForm, staysOpen, func(t *testing.T, f *fixture) request {
		return request{id: f.createForm(t).ID}
	}},
	{"publishForm", manageForm, isBlocked, func(t *testing.T, f *fixture) request {
		form := f.createForm(t)
		return request{id: form.ID, body: recordtest.NewPublishRequest(form)}
	}},
	{"getFormVersion", viewForm, staysOpen, func(t *testing.T, f *fixture) request {
		return request{id: f.createForm(t).ID}
	}},
	{"archiveForm", manageForm, isBlocked, func(t *testing.T, f *fixture) request {
		return request{id: f.createForm(t).ID}
	}},
	{"restoreForm", manageForm, isBlocked, func(t *testing.T, f *fixture) request {
		form := f.createForm(t)
		f.admin.Send(t, http.MethodPost, "/forms/"+form.ID.String()+"/archive", nil).RequireStatus(t, http.StatusOK)
		return request{id: form.ID}
	}},
	{"createSubmission", useForm, isBlocked, func(t *testing.T, f *fixture) request {
		return request{body: recordtest.NewSubmissionRequest(f.createForm(t).ID, f.uploadBlob(t))}
	}},
	{"listSubmissions", signedIn, staysOpen, buildEmptyRequest},
	{"listSubmissions/of one form", readSubmissions, staysOpen, func(t *testing.T, f *fixture) request {
		return request{query: "formId=" + f.createSubmission(t).FormID.String()}
	}},
	{"exportSubmissions", signedIn, staysOpen, buildEmptyRequest},
	{"exportSubmissions/of one form", readSubmissions, staysOpen, func(t *testing.T, f *fixture) request {
		return request{query: "formId=" + f.createSubmission(t).FormID.String()}
	}},
	{"countSubmissions", signedIn, staysOpen, buildEmptyRequest},
	{"countSubmissions/of one form", readSubmissions, staysOpen, func(t *testing.T, f *fixture) request {
		return request{query: "formId=" + f.createSubmission(t).FormID.String()}
	}},
	{"listSubmitters", signedIn, staysOpen, buildEmptyRequest},
	{"listSubmitters/of one form", readSubmissions, staysOpen, func(t *testing.T, f *fixture) request {
		return request{query: "formId=" + f.createSubmission(t).FormID.String()}
	}},
	{"getSubmission", readSubmissions, staysOpen, func(t *testing.T, f *fixture) request {
		return request{id: f.createSubmission(t).ID}
	}},
	{"reviewSubmission", manageSubmissions, isBlocked, func(t *testing.T, f *fixture) request {
		submission := f.createSubmission(t)
		return request{id: submission.ID, body: api.ReviewSubmissionRequest{
			ReviewState: api.ReviewStateReturned, ReviewComment: new(apitest.NewEnvelope()), Revision: submission.Revision,
		}}
	}},
	{"approveSubmissions", manageSubmissions, isBlocked, func(t *testing.T, f *fixture) request {
		submission := f.createSubmission(t)
		return request{body: api.ApproveSubmissionsRequest{Submissions: []api.RecordRevision{{ID: submission.ID, Revision: submission.Revision}}}}
	}},
	{"deleteSubmissions", manageSubmissions, isBlocked, func(t *testing.T, f *fixture) request {
		return request{body: api.IDList{Ids: []uuid.UUID{f.createSubmission(t).ID}}}
	}},
	{"listAssignees", manageSubmissions, staysOpen, func(t *testing.T, f *fixture) request {
		return request{id: f.createForm(t).ID}
	}},
	{"createTask", manageSubmissions, isBlocked, func(t *testing.T, f *fixture) request {
		return request{body: recordtest.NewTaskRequest(f.createForm(t).ID, f.admin.UserID)}
	}},
	{"updateTask", manageSubmissions, isBlocked, func(t *testing.T, f *fixture) request {
		task := f.createTask(t)
		return request{id: task.ID, body: recordtest.NewReassignRequest(task, f.admin.UserID)}
	}},
	{"cancelTask", manageSubmissions, isBlocked, func(t *testing.T, f *fixture) request {
		return request{id: f.createTask(t).ID}
	}},
}

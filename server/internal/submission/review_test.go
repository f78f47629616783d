package submission_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/recordtest"
)

func newCorrection(original api.CreateSubmissionRequest) api.CreateSubmissionRequest {
	correction := recordtest.NewSubmissionRequest(original.FormID)
	correction.RevisesID = &original.ID
	return correction
}

func TestAReturnReachesOnlyTheSubmitter(t *testing.T) {
	f := setUp(t)
	device := recordtest.SyncNewDevice(t, f.member)
	request := f.submit(t)

	review := recordtest.ReturnSubmission(t, f.admin, request.ID)

	assert.Equal(t, map[uuid.UUID]any{request.ID: review}, device.Sync(t))
	assert.NotContains(t, recordtest.SyncNewDevice(t, f.admin).Records, request.ID)
}

func TestAReturnRequiresAComment(t *testing.T) {
	f := setUp(t)
	body := api.ReviewSubmissionRequest{ReviewState: api.ReviewStateReturned, Revision: 1}

	f.admin.Send(t, http.MethodPut, "/submissions/"+f.submit(t).ID.String()+"/review", body).RequireError(t, apperror.CodeInvalidRequest)
}

func TestBulkApprovalIsAtomic(t *testing.T) {
	f := setUp(t)
	first, second := f.submit(t), f.submit(t)
	returned := recordtest.ReturnSubmission(t, f.admin, second.ID)
	body := api.ApproveSubmissionsRequest{Submissions: []api.RecordRevision{{ID: first.ID, Revision: 1}, {ID: second.ID, Revision: 1}}}

	f.admin.Send(t, http.MethodPost, "/submissions/approve", body).RequireError(t, apperror.CodeRevisionConflict)
	assert.Equal(t, api.ReviewStatePending, recordtest.GetSubmission(t, f.admin, first.ID).ReviewState)

	body.Submissions[1].Revision = returned.Revision
	f.admin.Send(t, http.MethodPost, "/submissions/approve", body).RequireStatus(t, http.StatusOK)
	assert.Equal(t, 2, recordtest.Get[api.SubmissionCounts](t, f.admin, "/submissions/counts?reviewState=approved").TotalCount)
}

func TestBulkDeletionNeedsManageOnEveryForm(t *testing.T) {
	f := setUp(t)
	manager, _ := recordtest.CreateMemberWith(t, f.tenant, "submissions", f.form.ID, "manage")
	other := recordtest.Submit(t, f.admin, recordtest.NewSubmissionRequest(recordtest.CreatePublishedForm(t, f.admin).ID))

	manager.Send(t, http.MethodPost, "/submissions/delete", api.IDList{Ids: []uuid.UUID{f.submit(t).ID, other.ID}}).RequireError(t, apperror.CodeNotFound)

	assert.Equal(t, 2, f.countSubmissions(t))
}

func TestACorrectionSupersedesItsUnchangedOriginal(t *testing.T) {
	f := setUp(t)
	original := f.submit(t)
	recordtest.ReturnSubmission(t, f.admin, original.ID)

	receipt := recordtest.Submit(t, f.member, newCorrection(original))

	assert.Equal(t, original.ID, receipt.RootID)
	assert.True(t, recordtest.GetSubmission(t, f.admin, receipt.ID).IsCurrent)
	stored := recordtest.GetSubmission(t, f.admin, original.ID)
	assert.False(t, stored.IsCurrent)
	assert.Equal(t, original.Payload, stored.Payload)
	assert.False(t, recordtest.SyncNewDevice(t, f.member).Records[original.ID].(api.Review).IsCurrent)
}

func TestTheLastOfTwoCorrectionsIsCurrent(t *testing.T) {
	f := setUp(t)
	original := f.submit(t)
	recordtest.Submit(t, f.member, newCorrection(original))

	last := recordtest.Submit(t, f.member, newCorrection(original))

	assert.Equal(t, []uuid.UUID{last.ID}, listIDs(t, f.admin, "isCurrent=true"))
}

func TestRevisionsResentInAnyOrderEndWithOneRootAndOneCurrent(t *testing.T) {
	f := setUp(t)
	for _, order := range [][]int{{0, 1, 2}, {0, 2, 1}, {1, 0, 2}, {1, 2, 0}, {2, 0, 1}, {2, 1, 0}} {
		original := recordtest.NewSubmissionRequest(f.form.ID)
		first := newCorrection(original)
		chain := []api.CreateSubmissionRequest{original, first, newCorrection(first)}
		for _, index := range order {
			recordtest.Submit(t, f.member, chain[index])
		}

		rootFilter := "rootId=" + original.ID.String()
		assert.Len(t, listIDs(t, f.admin, rootFilter), 3, "order %v", order)
		assert.Equal(t, []uuid.UUID{chain[2].ID}, listIDs(t, f.admin, rootFilter+"&isCurrent=true"), "order %v", order)
	}
}

func TestDeletingTheCurrentRevisionMakesThePreviousOneCurrent(t *testing.T) {
	f := setUp(t)
	original := f.submit(t)
	correction := recordtest.Submit(t, f.member, newCorrection(original))

	recordtest.DeleteSubmissions(t, f.admin, correction.ID)

	assert.Equal(t, []uuid.UUID{original.ID}, listIDs(t, f.admin, "isCurrent=true"))
}

func TestAUserCannotSupersedeTheSubmissionOfAnother(t *testing.T) {
	f := setUp(t)
	foreign := recordtest.NewSubmissionRequest(f.form.ID)
	recordtest.Submit(t, f.admin, foreign)
	withForeignRoot := recordtest.NewSubmissionRequest(f.form.ID)
	withForeignRoot.TaskID = &foreign.ID

	f.requireRefusal(t, newCorrection(foreign), apperror.CodeNotFound)
	assert.Equal(t, withForeignRoot.ID, recordtest.Submit(t, f.member, withForeignRoot).RootID)
	assert.True(t, recordtest.GetSubmission(t, f.admin, foreign.ID).IsCurrent)
}

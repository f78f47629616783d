package submission_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/recordtest"
	"sealsheet/server/internal/sliceutil"
)

// fixture is a tenant with a published form, and a member whose group may use it.
type fixture struct {
	server  *apitest.Server
	tenant  *apitest.Tenant
	admin   *apitest.Client
	member  *apitest.Client
	groupID uuid.UUID
	form    api.Form
}

func setUp(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	form := recordtest.CreatePublishedForm(t, tenant.Admin)
	member, groupID := recordtest.CreateMemberWith(t, tenant, "form", form.ID, "use")
	return fixture{server: server, tenant: tenant, admin: tenant.Admin, member: member, groupID: groupID, form: form}
}

// submit stores a new submission of the member and returns its request.
func (f fixture) submit(t *testing.T, attachments ...uuid.UUID) api.CreateSubmissionRequest {
	t.Helper()
	request := recordtest.NewSubmissionRequest(f.form.ID, attachments...)
	recordtest.Submit(t, f.member, request)
	return request
}

func (f fixture) requireRefusal(t *testing.T, request api.CreateSubmissionRequest, expected apperror.Code) {
	t.Helper()
	f.member.Send(t, http.MethodPost, "/submissions", request).RequireError(t, expected)
}

func (f fixture) countSubmissions(t *testing.T) int {
	t.Helper()
	return recordtest.Get[api.SubmissionCounts](t, f.admin, "/submissions/counts").TotalCount
}

func TestCreateStoresThePayloadForTheSubmitter(t *testing.T) {
	f := setUp(t)
	request := f.submit(t)

	actual := recordtest.GetSubmission(t, f.admin, request.ID)

	assert.Equal(t, request.Payload, actual.Payload)
	assert.Equal(t, f.member.UserID, actual.UserID)
	assert.Equal(t, request.ID, actual.RootID)
	assert.True(t, actual.IsCurrent)
	assert.Equal(t, api.ReviewStatePending, actual.ReviewState)
}

func TestCreateRejectsPlaintext(t *testing.T) {
	f := setUp(t)
	request := recordtest.NewSubmissionRequest(f.form.ID)
	request.Payload = `{"customer":"Lindqvist Bakery"}`

	f.requireRefusal(t, request, apperror.CodeInvalidEnvelope)
}

func TestCreateRejectsATimeThatListsCouldNotEncode(t *testing.T) {
	f := setUp(t)
	request := recordtest.NewSubmissionRequest(f.form.ID)
	request.CreatedAt = time.Date(9999, time.December, 31, 23, 0, 0, 0, time.FixedZone("", -10*3600))

	f.requireRefusal(t, request, apperror.CodeInvalidRequest)
}

func TestParallelResendsStoreOneSubmission(t *testing.T) {
	f := setUp(t)
	plain := recordtest.NewSubmissionRequest(f.form.ID)
	withBlobs := recordtest.NewSubmissionRequest(f.form.ID, f.member.UploadBlob(t), f.member.UploadBlob(t))
	correction := recordtest.NewSubmissionRequest(f.form.ID, f.member.UploadBlob(t))
	correction.RevisesID = &plain.ID

	for index, request := range []api.CreateSubmissionRequest{plain, withBlobs, correction} {
		receipts := make([]api.SubmissionReceipt, 20)
		var group sync.WaitGroup
		for attempt := range receipts {
			group.Go(func() {
				t.Run("resend", func(t *testing.T) { receipts[attempt] = recordtest.Submit(t, f.member, request) })
			})
		}
		group.Wait()

		assert.Len(t, sliceutil.Unique(receipts), 1)
		assert.Equal(t, index+1, f.countSubmissions(t))
	}
}

func TestResendWithOtherContentConflicts(t *testing.T) {
	f := setUp(t)
	request := f.submit(t)
	request.Payload = apitest.NewEnvelope()

	f.requireRefusal(t, request, apperror.CodeIDConflict)
}

func TestResendByAnotherUserConflicts(t *testing.T) {
	f := setUp(t)

	f.admin.Send(t, http.MethodPost, "/submissions", f.submit(t)).RequireError(t, apperror.CodeIDConflict)
}

func TestAfterTheTrialOnlyResendsSucceed(t *testing.T) {
	f := setUp(t)
	stored := f.submit(t)
	f.tenant.ExpireTrial(t)

	assert.Equal(t, stored.ID, recordtest.Submit(t, f.member, stored).ID)
	f.requireRefusal(t, recordtest.NewSubmissionRequest(f.form.ID), apperror.CodeTrialEnded)
}

func TestAfterRevocationOnlyResendsSucceed(t *testing.T) {
	f := setUp(t)
	stored := f.submit(t)
	f.tenant.SetPermission(t, f.groupID, "form", f.form.ID, "")

	assert.Equal(t, stored.ID, recordtest.Submit(t, f.member, stored).ID)
	f.requireRefusal(t, recordtest.NewSubmissionRequest(f.form.ID), apperror.CodeFormUnavailable)
}

func TestResendDoesNotReviveADeletedSubmission(t *testing.T) {
	f := setUp(t)
	request := f.submit(t, f.member.UploadBlob(t))
	recordtest.DeleteSubmissions(t, f.admin, request.ID)

	recordtest.Submit(t, f.member, request)

	assert.Zero(t, f.countSubmissions(t))
}

func TestCreateAcceptsAnOldVersionOfAnArchivedForm(t *testing.T) {
	f := setUp(t)
	recordtest.PublishForm(t, f.admin, f.form)
	f.admin.Send(t, http.MethodPost, "/forms/"+f.form.ID.String()+"/archive", nil).RequireStatus(t, http.StatusOK)

	request := f.submit(t)

	assert.Equal(t, 1, recordtest.GetSubmission(t, f.admin, request.ID).FormVersion)
}

func TestCreateRejectsAMissingVersion(t *testing.T) {
	f := setUp(t)
	request := recordtest.NewSubmissionRequest(f.form.ID)
	request.FormVersion = 2

	f.requireRefusal(t, request, apperror.CodeFormVersionMissing)
}

func TestCreateComparesTheSchemaNonce(t *testing.T) {
	f := setUp(t)
	version := recordtest.Get[api.PublishedForm](t, f.member, "/forms/"+f.form.ID.String()+"/versions/1").FormVersion
	request := recordtest.NewSubmissionRequest(f.form.ID)

	request.SchemaNonce = new("AAAAAAAAAAAAAAAA")
	f.requireRefusal(t, request, apperror.CodeFormVersionMissing)
	request.SchemaNonce = &strings.Split(version.Schema, ":")[1]
	recordtest.Submit(t, f.member, request)
}

func TestPlainSubmissionDoesNotAdvanceTheClock(t *testing.T) {
	f := setUp(t)
	expected := recordtest.Get[api.SyncPage](t, f.admin, "/sync").Position

	f.submit(t, f.member.UploadBlob(t))

	assert.Equal(t, expected, recordtest.Get[api.SyncPage](t, f.admin, "/sync").Position)
}

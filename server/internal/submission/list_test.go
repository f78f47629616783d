package submission_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/recordtest"
	"sealsheet/server/internal/sliceutil"
	"sealsheet/server/internal/submission"
)

func getIDs(submissions []api.Submission) []uuid.UUID {
	return sliceutil.Map(submissions, func(submission api.Submission) uuid.UUID { return submission.ID })
}

func listIDs(t *testing.T, client *apitest.Client, query string) []uuid.UUID {
	t.Helper()
	return getIDs(recordtest.Get[api.SubmissionPage](t, client, "/submissions?"+query).Submissions)
}

// exportIDs returns the ids of each page of an export.
func exportIDs(t *testing.T, client *apitest.Client, query string) (pages [][]uuid.UUID) {
	t.Helper()
	path := "/submissions/export?" + query
	for cursorQuery := ""; ; {
		page := recordtest.Get[api.SubmissionExportPage](t, client, path+cursorQuery)
		pages = append(pages, getIDs(page.Submissions))
		if page.NextCursor == nil {
			return pages
		}
		cursorQuery = "&cursor=" + url.QueryEscape(*page.NextCursor)
	}
}

func TestListPagesNewestFirstWithTheTotalCount(t *testing.T) {
	f := setUp(t)
	first, second, _ := f.submit(t), f.submit(t), f.submit(t)

	page := recordtest.Get[api.SubmissionPage](t, f.admin, "/submissions?offset=1&limit=2")

	assert.Equal(t, []uuid.UUID{second.ID, first.ID}, getIDs(page.Submissions))
	assert.Equal(t, 3, page.TotalCount)
}

func TestListAppliesEachFilter(t *testing.T) {
	f := setUp(t)
	early := f.submit(t)
	otherForm := recordtest.CreatePublishedForm(t, f.admin)
	late := recordtest.Submit(t, f.admin, recordtest.NewSubmissionRequest(otherForm.ID))
	recordtest.ReturnSubmission(t, f.admin, early.ID)
	lateTime := url.QueryEscape(late.ReceivedAt.Format(time.RFC3339Nano))

	for query, expected := range map[string]uuid.UUID{
		"formId=" + otherForm.ID.String():    late.ID,
		"userId=" + f.member.UserID.String(): early.ID,
		"reviewState=returned":               early.ID,
		"receivedFrom=" + lateTime:           late.ID,
		"receivedBefore=" + lateTime:         early.ID,
		"order=oldest&limit=1":               early.ID,
	} {
		assert.Equal(t, []uuid.UUID{expected}, listIDs(t, f.admin, query), query)
	}
}

func TestAReaderSeesOnlyTheGrantedForms(t *testing.T) {
	f := setUp(t)
	granted := f.submit(t)
	hiddenForm := recordtest.CreatePublishedForm(t, f.admin)
	recordtest.Submit(t, f.admin, recordtest.NewSubmissionRequest(hiddenForm.ID))
	reader, _ := recordtest.CreateMemberWith(t, f.tenant, "submissions", f.form.ID, "read")

	assert.Equal(t, []uuid.UUID{granted.ID}, listIDs(t, reader, ""))
	assert.Equal(t, [][]uuid.UUID{{granted.ID}}, exportIDs(t, reader, ""))
	assert.Empty(t, listIDs(t, reader, "userId="+f.admin.UserID.String()))
	submitters := recordtest.Get[api.UserNameList](t, reader, "/submissions/submitters").Users
	require.Len(t, submitters, 1)
	assert.Equal(t, f.member.UserID, submitters[0].ID)
	reader.Send(t, http.MethodGet, "/submissions?formId="+hiddenForm.ID.String(), nil).RequireError(t, apperror.CodeNotFound)
}

func TestAUserListsOwnSubmissionsWithoutAPermission(t *testing.T) {
	f := setUp(t)
	own := f.submit(t)
	recordtest.Submit(t, f.admin, recordtest.NewSubmissionRequest(f.form.ID))
	f.tenant.SetPermission(t, f.groupID, "form", f.form.ID, "")

	assert.Equal(t, []uuid.UUID{own.ID}, listIDs(t, f.member, "userId="+f.member.UserID.String()))
}

func TestExportDeliversRowsWithEqualTimestampsOnce(t *testing.T) {
	f := setUp(t)
	var expected []uuid.UUID
	for range 5 {
		expected = append(expected, f.submit(t).ID)
	}
	f.server.Execute(t, "UPDATE submissions SET received_at = now()")

	for _, order := range []string{"newest", "oldest"} {
		pages := exportIDs(t, f.admin, "limit=2&order="+order)
		assert.Len(t, pages, 3)
		assert.ElementsMatch(t, expected, slices.Concat(pages...))
	}
}

// submitLarge stores submissions of which two fill one batch, and returns their ids.
func (f fixture) submitLarge(t *testing.T, count int) (ids []uuid.UUID) {
	t.Helper()
	for range count {
		request := recordtest.NewSubmissionRequest(f.form.ID)
		request.Payload = recordtest.NewLargeEnvelope(3 << 20)
		ids = append(ids, recordtest.Submit(t, f.member, request).ID)
	}
	return ids
}

func TestExportPagesAreBoundedInBytes(t *testing.T) {
	f := setUp(t)
	f.submitLarge(t, 3)

	assert.Equal(t, []int{2, 1}, sliceutil.Map(exportIDs(t, f.admin, ""), func(page []uuid.UUID) int { return len(page) }))
}

func TestALargePageIsCompleteAndInOrder(t *testing.T) {
	f := setUp(t)
	expected := f.submitLarge(t, 5)

	assert.Equal(t, expected, listIDs(t, f.admin, "order=oldest"))
}

func TestALargePageIsLoadedWhileItIsRead(t *testing.T) {
	f := setUp(t)
	ids := f.submitLarge(t, 4)
	actor := access.Actor{TenantID: f.tenant.ID, Role: api.RoleAdmin}
	page, err := submission.Service{DB: f.server.DB}.ListSubmissions(t.Context(), actor, api.ListSubmissionsParams{Order: new(api.SortOrderOldest)})
	require.NoError(t, err)

	recordtest.DeleteSubmissions(t, f.admin, ids[3])

	var actual []uuid.UUID
	for item, err := range page.Submissions {
		require.NoError(t, err)
		actual = append(actual, item.ID)
	}
	assert.Equal(t, ids[:3], actual)
}

func TestExportPagesCountReviewComments(t *testing.T) {
	f := setUp(t)
	for range 3 {
		f.submit(t)
	}
	f.server.Execute(t, "UPDATE submissions SET review_comment = $1", recordtest.NewLargeEnvelope(3<<20))

	assert.Len(t, exportIDs(t, f.admin, ""), 2)
}

func TestFinalExportLeavesOutReturnedAndSupersededSubmissions(t *testing.T) {
	f := setUp(t)
	recordtest.ReturnSubmission(t, f.admin, f.submit(t).ID)
	correction := recordtest.Submit(t, f.member, newCorrection(f.submit(t)))

	assert.Equal(t, [][]uuid.UUID{{correction.ID}}, exportIDs(t, f.admin, "isFinal=true"))
	expected := api.SubmissionCounts{TotalCount: 3, FinalCount: 1, PendingCount: 1}
	assert.Equal(t, expected, recordtest.Get[api.SubmissionCounts](t, f.admin, "/submissions/counts"))
}

func TestExportRejectsAMalformedCursor(t *testing.T) {
	f := setUp(t)

	f.admin.Send(t, http.MethodGet, "/submissions/export?cursor=next", nil).RequireError(t, apperror.CodeInvalidRequest)
}

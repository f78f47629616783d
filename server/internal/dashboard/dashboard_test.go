package dashboard_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/recordtest"
)

func TestAnAdminGetsEveryCount(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	form := recordtest.CreatePublishedForm(t, tenant.Admin)
	recordtest.CreateDraftForm(t, tenant.Admin)
	member, _ := recordtest.CreateMemberWith(t, tenant, "form", form.ID, "use")
	submit := func() uuid.UUID { return recordtest.Submit(t, member, recordtest.NewSubmissionRequest(form.ID)).ID }
	submit()
	recordtest.ReturnSubmission(t, tenant.Admin, submit())
	recordtest.DeleteSubmissions(t, tenant.Admin, submit())

	actual := recordtest.Get[api.Dashboard](t, tenant.Admin, "/dashboard?timeZone=UTC")

	assert.Equal(t, api.Dashboard{
		PublishedFormCount: 1, DraftFormCount: 1, SubmissionCount: 2, PendingCount: 1,
		SubmissionsPerForm: []api.FormCount{{FormID: form.ID, SubmissionCount: 2, PendingCount: 1}},
		SubmissionsPerDay:  actual.SubmissionsPerDay,
		Team:               &api.TeamCounts{UserCount: 2, GroupCount: 1, PermissionCount: 1},
	}, actual)
	assert.Len(t, actual.SubmissionsPerDay, 14)
}

func TestAMemberGetsOnlyWhatTheyMayRead(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	granted, hidden := recordtest.CreatePublishedForm(t, tenant.Admin), recordtest.CreatePublishedForm(t, tenant.Admin)
	recordtest.Submit(t, tenant.Admin, recordtest.NewSubmissionRequest(granted.ID))
	recordtest.Submit(t, tenant.Admin, recordtest.NewSubmissionRequest(hidden.ID))
	reader, _ := recordtest.CreateMemberWith(t, tenant, "submissions", granted.ID, "read")

	actual := recordtest.Get[api.Dashboard](t, reader, "/dashboard?timeZone=UTC&dayCount=2")

	assert.Equal(t, 1, actual.PublishedFormCount)
	assert.Equal(t, 1, actual.SubmissionCount)
	assert.Equal(t, 1, actual.SubmissionsPerDay[0].Count+actual.SubmissionsPerDay[1].Count)
	assert.Nil(t, actual.Team)
}

func TestDaysFollowTheTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	recordtest.Submit(t, admin, recordtest.NewSubmissionRequest(recordtest.CreatePublishedForm(t, admin).ID))
	receivedAt := time.Now().UTC().Truncate(24 * time.Hour).Add(-50 * time.Hour)
	server.Execute(t, "UPDATE submissions SET received_at = $1", receivedAt)

	for timeZone, expected := range map[string]time.Time{"UTC": receivedAt, "Asia/Tokyo": receivedAt.AddDate(0, 0, 1)} {
		days := recordtest.Get[api.Dashboard](t, admin, "/dashboard?timeZone="+timeZone).SubmissionsPerDay
		index := slices.IndexFunc(days, func(day api.DailyCount) bool { return day.Count == 1 })
		require.NotEqual(t, -1, index)
		assert.Equal(t, expected.Format(time.DateOnly), days[index].Date.String(), timeZone)
	}
}

func TestAnUnknownTimeZoneIsRejected(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateTenant(t).Admin

	admin.Send(t, http.MethodGet, "/dashboard?timeZone=Mars/Olympus", nil).RequireError(t, apperror.CodeInvalidRequest)
}

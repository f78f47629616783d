// Package dashboard counts the forms, submissions and users that the actor may see.
package dashboard

import (
	"cmp"
	"context"
	"time"
	_ "time/tzdata" // The host may lack a time zone database.

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

const defaultDayCount = 14

// Service reads the dashboard.
type Service struct {
	DB *database.DB
}

// GetDashboard returns all counts from one snapshot.
func (service Service) GetDashboard(ctx context.Context, actor access.Actor, params api.GetDashboardParams) (dashboard api.Dashboard, err error) {
	location, err := time.LoadLocation(params.TimeZone)
	if err != nil {
		return dashboard, apperror.New(apperror.CodeInvalidRequest, "timeZone is not an IANA time zone name")
	}
	dayStarts := listDayStarts(time.Now().In(location), *cmp.Or(params.DayCount, new(defaultDayCount)))

	err = service.DB.InSnapshot(ctx, func(tx *database.Tx) error {
		forms, err := tx.CountFormsByStatus(ctx, dbgen.CountFormsByStatusParams{TenantID: actor.TenantID, UserID: actor.UserID})
		if err != nil {
			return err
		}
		dashboard.PublishedFormCount, dashboard.DraftFormCount = int(forms.PublishedCount), int(forms.DraftCount)
		formIDs, err := access.ListReadableFormIDs(ctx, tx.Queries, actor, nil)
		if err != nil {
			return err
		}
		if err := addCountsPerForm(ctx, tx, actor, formIDs, &dashboard); err != nil {
			return err
		}
		if dashboard.SubmissionsPerDay, err = countPerDay(ctx, tx, actor, formIDs, dayStarts); err != nil {
			return err
		}
		dashboard.Team, err = countTeam(ctx, tx, actor)
		return err
	})
	return dashboard, err
}

// listDayStarts returns the first instant of each of the dayCount days that end with the day of now.
func listDayStarts(now time.Time, dayCount int) []time.Time {
	dayStarts := make([]time.Time, dayCount)
	for index := range dayStarts {
		dayStart := time.Date(now.Year(), now.Month(), now.Day()-(dayCount-1-index), 0, 0, 0, 0, now.Location())
		// Where daylight saving time skips midnight, time.Date can return the evening before.
		if dayStart.Hour() == 23 {
			dayStart = dayStart.Add(time.Hour)
		}
		dayStarts[index] = dayStart
	}
	return dayStarts
}

func addCountsPerForm(ctx context.Context, tx *database.Tx, actor access.Actor, formIDs []uuid.UUID, dashboard *api.Dashboard) error {
	rows, err := tx.CountSubmissionsPerForm(ctx, dbgen.CountSubmissionsPerFormParams{TenantID: actor.TenantID, FormIds: formIDs})
	dashboard.SubmissionsPerForm = make([]api.FormCount, len(rows))
	for index, row := range rows {
		dashboard.SubmissionsPerForm[index] = api.FormCount{
			FormID: row.FormID, SubmissionCount: int(row.SubmissionCount), PendingCount: int(row.PendingCount),
		}
		dashboard.SubmissionCount += int(row.SubmissionCount)
		dashboard.PendingCount += int(row.PendingCount)
	}
	return err
}

func countPerDay(ctx context.Context, tx *database.Tx, actor access.Actor, formIDs []uuid.UUID, dayStarts []time.Time) ([]api.DailyCount, error) {
	counts := make([]api.DailyCount, len(dayStarts))
	for index, dayStart := range dayStarts {
		counts[index].Date = openapitypes.Date{Time: dayStart}
	}
	rows, err := tx.CountSubmissionsPerDay(ctx, dbgen.CountSubmissionsPerDayParams{TenantID: actor.TenantID, FormIds: formIDs, DayStarts: dayStarts})
	for _, row := range rows {
		counts[row.DayNumber-1].Count = int(row.SubmissionCount)
	}
	return counts, err
}

// countTeam returns nil for a member.
func countTeam(ctx context.Context, tx *database.Tx, actor access.Actor) (*api.TeamCounts, error) {
	if !access.CanViewTeam(actor) {
		return nil, nil
	}
	row, err := tx.CountTeam(ctx, actor.TenantID)
	return &api.TeamCounts{
		UserCount: int(row.UserCount), InvitationCount: int(row.InvitationCount),
		GroupCount: int(row.GroupCount), PermissionCount: int(row.PermissionCount),
	}, err
}

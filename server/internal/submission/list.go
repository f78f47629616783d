package submission

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/sliceutil"
)

const (
	defaultListLimit   = 50
	defaultExportLimit = 2000
)

// GetSubmission returns one submission.
func (service Service) GetSubmission(ctx context.Context, actor access.Actor, id uuid.UUID) (submission api.Submission, err error) {
	err = service.DB.InSnapshot(ctx, func(tx *database.Tx) error {
		if err := access.RequireSubmissionRead(ctx, tx.Queries, actor, id); err != nil {
			return err
		}
		submissions, err := loadSubmissions(ctx, tx.Queries, actor, []listEntry{{ID: id}})
		if err != nil {
			return err
		}
		submission = submissions[0]
		return nil
	})
	return submission, err
}

// ListSubmissions returns one numbered page. Its entries, count and first batch come from one snapshot.
func (service Service) ListSubmissions(ctx context.Context, actor access.Actor, params api.ListSubmissionsParams) (page Page, err error) {
	filter := Filter{
		FormID: params.FormID, UserID: params.UserID, ReviewState: params.ReviewState,
		ReceivedFrom: params.ReceivedFrom, ReceivedBefore: params.ReceivedBefore, IsCurrent: params.IsCurrent,
	}
	err = service.runQuery(ctx, actor, filter, func(tx *database.Tx, q *query) error {
		q.addRoot(params.RootID)
		counts, err := q.countRows(ctx, tx)
		if err != nil {
			return err
		}
		entries, err := q.listEntries(ctx, tx, params.Order, *cmp.Or(params.Offset, new(0)), *cmp.Or(params.Limit, new(defaultListLimit)))
		if err != nil {
			return err
		}
		firstEntries := takeBatch(entries)
		firstBatch, err := loadSubmissions(ctx, tx.Queries, actor, firstEntries)
		page = Page{TotalCount: counts.TotalCount, Submissions: service.streamSubmissions(ctx, actor, firstBatch, entries[len(firstEntries):])}
		return err
	})
	return page, err
}

// ExportSubmissions returns the page after params.Cursor, bounded in rows and in bytes.
func (service Service) ExportSubmissions(ctx context.Context, actor access.Actor, params api.ExportSubmissionsParams) (page api.SubmissionExportPage, err error) {
	filter := Filter{
		FormID: params.FormID, UserID: params.UserID, ReviewState: params.ReviewState,
		ReceivedFrom: params.ReceivedFrom, ReceivedBefore: params.ReceivedBefore, IsCurrent: params.IsCurrent,
	}
	limit := *cmp.Or(params.Limit, new(defaultExportLimit))
	err = service.runQuery(ctx, actor, filter, func(tx *database.Tx, q *query) error {
		if params.IsFinal != nil && *params.IsFinal {
			q.addFinal()
		}
		if params.Cursor != nil {
			after, err := parseCursor(*params.Cursor)
			if err != nil {
				return err
			}
			q.addCursor(after, params.Order)
		}
		candidates, err := q.listEntries(ctx, tx, params.Order, 0, limit+1)
		if err != nil {
			return err
		}
		entries := takeBatch(candidates[:min(limit, len(candidates))])
		if len(entries) < len(candidates) {
			last := entries[len(entries)-1]
			page.NextCursor = new(formatCursor(cursor{receivedAt: last.ReceivedAt, id: last.ID}))
		}
		page.Submissions, err = loadSubmissions(ctx, tx.Queries, actor, entries)
		return err
	})
	return page, err
}

// CountSubmissions counts the submissions that match filter.
func (service Service) CountSubmissions(ctx context.Context, actor access.Actor, filter Filter) (counts api.SubmissionCounts, err error) {
	err = service.runQuery(ctx, actor, filter, func(tx *database.Tx, q *query) error {
		counts, err = q.countRows(ctx, tx)
		return err
	})
	return counts, err
}

// ListSubmitters returns the users who sent a submission that the actor may read.
func (service Service) ListSubmitters(ctx context.Context, actor access.Actor, formID *uuid.UUID) (api.UserNameList, error) {
	formIDs, err := access.ListReadableFormIDs(ctx, service.DB.Queries, actor, formID)
	if err != nil {
		return api.UserNameList{}, err
	}
	rows, err := service.DB.ListSubmitters(ctx, dbgen.ListSubmittersParams{TenantID: actor.TenantID, FormIds: formIDs})
	return api.UserNameList{Users: sliceutil.Map(rows, func(row dbgen.ListSubmittersRow) api.UserName {
		return api.UserName{ID: row.ID, DisplayName: row.DisplayName}
	})}, err
}

func (service Service) runQuery(ctx context.Context, actor access.Actor, filter Filter, run func(*database.Tx, *query) error) error {
	return service.DB.InSnapshot(ctx, func(tx *database.Tx) error {
		q, err := newQuery(ctx, tx, actor, filter)
		if err != nil {
			return err
		}
		return run(tx, q)
	})
}

package changefeed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/sliceutil"
)

const (
	defaultPageLimit = 5000
	// maxPageBytes keeps a page quick to fetch on a mobile connection and small in memory.
	maxPageBytes = 1 << 20
)

// position is the last (timestamp, id) that a client has received. The zero value precedes everything.
type position struct {
	since   time.Time
	afterID uuid.UUID
}

// ReadPage returns the changes after the position in params, all from one snapshot.
func (feed *Feed) ReadPage(ctx context.Context, actor access.Actor, params api.GetChangesParams) (api.SyncPage, error) {
	if params.Since == nil && params.AfterID != nil {
		return api.SyncPage{}, apperror.New(apperror.CodeInvalidRequest, "afterId requires since")
	}
	page := newEmptyPage(actor)
	page.IsReset = params.Epoch != nil && *params.Epoch != actor.Epoch

	var start position
	if params.Since != nil && !page.IsReset {
		start = position{since: *params.Since, afterID: uuid.Max}
		if params.AfterID != nil {
			start.afterID = *params.AfterID
		} else if !start.since.Before(actor.LastChangeAt) {
			// Authentication has already read the clock, so a sync without changes needs no query.
			return page, nil
		}
	}
	limit := defaultPageLimit
	if params.Limit != nil {
		limit = *params.Limit
	}

	err := feed.db.InSnapshot(ctx, func(tx *database.Tx) error {
		if err := loadPermissions(ctx, tx, actor, start, &page); err != nil {
			return err
		}
		return loadChanges(ctx, tx, actor, start, limit, &page)
	})
	return page, err
}

func loadPermissions(ctx context.Context, tx *database.Tx, actor access.Actor, start position, page *api.SyncPage) error {
	if !start.since.IsZero() {
		hasChanged, err := tx.HasAccessChanged(ctx, dbgen.HasAccessChangedParams{
			TenantID: actor.TenantID, UserID: actor.UserID, Since: start.since,
		})
		if err != nil || !hasChanged {
			return err
		}
	}
	permissions, err := access.ListPermissions(ctx, tx.Queries, actor)
	page.Permissions = &permissions
	return err
}

func loadChanges(ctx context.Context, tx *database.Tx, actor access.Actor, start position, limit int, page *api.SyncPage) error {
	candidates, err := tx.ListSyncEntries(ctx, dbgen.ListSyncEntriesParams{
		TenantID: actor.TenantID, UserID: actor.UserID, Since: start.since, AfterID: start.afterID, RowLimit: int32(limit + 1),
	})
	if err != nil {
		return err
	}
	entries := sliceutil.TakeBySize(candidates[:min(limit, len(candidates))], maxPageBytes, func(entry dbgen.ListSyncEntriesRow) int {
		if !access.CanSeeEntry(actor, entry) {
			return 0
		}
		return int(entry.SizeBytes)
	})

	page.HasMore = len(entries) < len(candidates)
	if page.HasMore {
		last := entries[len(entries)-1]
		page.Position.Since, page.Position.AfterID = last.ChangedAt, &last.RecordID
	} else if page.Position.Since, err = tx.GetClock(ctx, actor.TenantID); err != nil {
		return err
	}
	return loadRecords(ctx, tx, actor, entries, page)
}

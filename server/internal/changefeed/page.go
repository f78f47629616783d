package changefeed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/record"
	"sealsheet/server/internal/sliceutil"
)

func newEmptyPage(actor access.Actor) api.SyncPage {
	return api.SyncPage{
		Position:       api.SyncPosition{Since: actor.LastChangeAt, Epoch: actor.Epoch},
		User:           actor.User,
		Tenant:         actor.Tenant,
		Forms:          []api.Form{},
		FormVersions:   []api.FormVersion{},
		Folders:        []api.Folder{},
		Files:          []api.FileEntry{},
		ContactGroups:  []api.ContactGroup{},
		Contacts:       []api.Contact{},
		Tasks:          []api.Task{},
		Reviews:        []api.Review{},
		TenantProfiles: []api.TenantProfile{},
		Revoked:        []api.RevokedRecord{},
	}
}

// loadRecords adds the record of each visible entry to page, and the id of each other entry.
func loadRecords(ctx context.Context, tx *database.Tx, actor access.Actor, entries []dbgen.ListSyncEntriesRow, page *api.SyncPage) error {
	idsByType := map[api.RecordType][]uuid.UUID{}
	for _, entry := range entries {
		recordType := api.RecordType(entry.RecordType)
		if access.CanSeeEntry(actor, entry) {
			idsByType[recordType] = append(idsByType[recordType], entry.RecordID)
		} else {
			page.Revoked = append(page.Revoked, api.RevokedRecord{RecordType: recordType, ID: entry.RecordID})
		}
	}
	for recordType, ids := range idsByType {
		if err := loadRecordsOfType(ctx, tx, recordType, recordSelection{TenantID: actor.TenantID, Ids: ids}, page); err != nil {
			return err
		}
	}
	return nil
}

// recordSelection has the fields of the parameters of every List…ByID query.
type recordSelection = struct {
	TenantID uuid.UUID
	Ids      []uuid.UUID //nolint:revive // sqlc chooses this name.
}

func loadRecordsOfType(ctx context.Context, tx *database.Tx, recordType api.RecordType, selection recordSelection, page *api.SyncPage) (err error) {
	switch recordType {
	case api.RecordTypeForm:
		page.Forms, err = queryRecords(ctx, tx.ListFormsByID, selection, record.ToForm)
	case api.RecordTypeFormVersion:
		page.FormVersions, err = queryRecords(ctx, tx.ListFormVersionsByID, selection, record.ToFormVersion)
	case api.RecordTypeFolder:
		page.Folders, err = queryRecords(ctx, tx.ListFoldersByID, selection, record.ToFolder)
	case api.RecordTypeFile:
		page.Files, err = queryRecords(ctx, tx.ListFilesByID, selection, record.ToFile)
	case api.RecordTypeContactGroup:
		page.ContactGroups, err = queryRecords(ctx, tx.ListContactGroupsByID, selection, record.ToContactGroup)
	case api.RecordTypeContact:
		page.Contacts, err = queryRecords(ctx, tx.ListContactsByID, selection, record.ToContact)
	case api.RecordTypeTask:
		page.Tasks, err = queryRecords(ctx, tx.ListTasksByID, selection, record.ToTask)
	case api.RecordTypeReview:
		page.Reviews, err = queryRecords(ctx, tx.ListReviewsByID, selection, record.ToReview)
	case api.RecordTypeTenantProfile:
		page.TenantProfiles, err = queryRecords(ctx, tx.ListProfilesByID, selection, record.ToProfile)
	default:
		err = fmt.Errorf("sync_entries holds the unknown record_type %q", recordType)
	}
	return err
}

func queryRecords[Params ~recordSelection, Row, Record any](
	ctx context.Context, query func(context.Context, Params) ([]Row, error), selection recordSelection, convert func(Row) Record,
) ([]Record, error) {
	rows, err := query(ctx, Params(selection))
	return sliceutil.Map(rows, convert), err
}

// Package document holds the rules for folders and their files.
package document

import (
	"cmp"
	"context"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/attachment"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/record"
)

const maxFolderDepth = 20

// Service edits folders and files. Clients list them through sync.
type Service struct {
	Feed *changefeed.Feed
}

// CreateFolder stores a folder, which inherits the permissions on its ancestors.
func (service Service) CreateFolder(ctx context.Context, actor access.Actor, request api.CreateFolderRequest) (api.Folder, error) {
	if err := envelope.Validate("name", request.Name); err != nil {
		return api.Folder{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.Folder, error) {
		parentPath, err := getManagedParentPath(ctx, tx, actor, request.ParentID)
		if err != nil {
			return api.Folder{}, err
		}
		existing, err := tx.GetFolder(ctx, dbgen.GetFolderParams{TenantID: tx.TenantID, ID: request.ID})
		if !database.IsNoRows(err) {
			return record.ToFolder(existing), cmp.Or(err, record.RequireSameContent(request.ID, existing.Name, request.Name))
		}
		if err := requireDepth(len(parentPath) + 1); err != nil {
			return api.Folder{}, err
		}
		row, err := tx.InsertFolder(ctx, dbgen.InsertFolderParams{
			TenantID: tx.TenantID, ID: request.ID, ParentID: request.ParentID, Path: append(parentPath, request.ID),
			Name: request.Name, ChangedAt: tx.ChangedAt,
		})
		if err != nil {
			return api.Folder{}, err
		}
		if err := tx.RefreshTargetAccess(ctx, row.ID); err != nil {
			return api.Folder{}, err
		}
		return recordFolderChange(ctx, tx, row)
	})
}

// UpdateFolder renames a folder, and moves it with its subtree if the parent differs.
func (service Service) UpdateFolder(ctx context.Context, actor access.Actor, folderID uuid.UUID, request api.UpdateFolderRequest) (api.Folder, error) {
	if err := envelope.Validate("name", request.Name); err != nil {
		return api.Folder{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.Folder, error) {
		row, err := getManagedFolder(ctx, tx, actor, folderID)
		if err := cmp.Or(err, record.RequireRevision(folderID, row.Revision, request.Revision)); err != nil {
			return api.Folder{}, err
		}
		if !isSameParent(row.ParentID, request.ParentID) {
			if err := moveSubtree(ctx, tx, actor, row, request.ParentID); err != nil {
				return api.Folder{}, err
			}
		}
		row, err = tx.UpdateFolder(ctx, dbgen.UpdateFolderParams{
			TenantID: tx.TenantID, ID: folderID, ParentID: request.ParentID, Name: request.Name, ChangedAt: tx.ChangedAt,
		})
		if err != nil {
			return api.Folder{}, err
		}
		return recordFolderChange(ctx, tx, row)
	})
}

// DeleteFolder deletes a folder with its subfolders, files and blobs.
func (service Service) DeleteFolder(ctx context.Context, actor access.Actor, folderID uuid.UUID) error {
	return service.Feed.Edit(ctx, actor, func(tx *changefeed.Tx) error {
		if err := access.RequireManage(ctx, tx.Queries, actor, api.TargetTypeFolder, folderID); err != nil {
			return err
		}
		fileIDs, err := tx.ListSubtreeFileIDs(ctx, dbgen.ListSubtreeFileIDsParams{TenantID: tx.TenantID, FolderID: folderID})
		if err != nil {
			return err
		}
		if err := attachment.ReleaseBlobs(ctx, tx.Tx, tx.TenantID, access.OwnerTypeFile, fileIDs...); err != nil {
			return err
		}
		folderIDs, err := tx.DeleteSubtree(ctx, dbgen.DeleteSubtreeParams{TenantID: tx.TenantID, ID: folderID})
		if err != nil {
			return err
		}
		if err := tx.RecordTargetDeletions(ctx, api.TargetTypeFolder, folderIDs...); err != nil {
			return err
		}
		return audit.Record(ctx, tx.Tx, actor, audit.Event{
			Action: api.AuditActionFolderDeleted, TargetType: "folder", TargetID: folderID,
			Details: map[string]string{"count": strconv.Itoa(len(fileIDs))},
		})
	})
}

func moveSubtree(ctx context.Context, tx *changefeed.Tx, actor access.Actor, row dbgen.Folder, parentID *uuid.UUID) error {
	parentPath, err := getManagedParentPath(ctx, tx, actor, parentID)
	if err != nil {
		return err
	}
	if slices.Contains(parentPath, row.ID) {
		return apperror.New(apperror.CodeFolderCycle, "parentId %s is inside folderId %s", parentID, row.ID)
	}
	subtreeDepth, err := tx.GetSubtreeDepth(ctx, dbgen.GetSubtreeDepthParams{TenantID: tx.TenantID, ID: row.ID})
	if err != nil {
		return err
	}
	subtreeHeight := int(subtreeDepth) - len(row.Path) + 1
	if err := requireDepth(len(parentPath) + subtreeHeight); err != nil {
		return err
	}
	if err := tx.UpdateSubtreePaths(ctx, dbgen.UpdateSubtreePathsParams{TenantID: tx.TenantID, ID: row.ID, ParentPath: parentPath}); err != nil {
		return err
	}
	return tx.RefreshTargetAccess(ctx, row.ID)
}

// getManagedParentPath returns an empty path for the top level, which only admins manage.
func getManagedParentPath(ctx context.Context, tx *changefeed.Tx, actor access.Actor, parentID *uuid.UUID) ([]uuid.UUID, error) {
	if parentID == nil {
		return []uuid.UUID{}, access.RequireAdmin(actor)
	}
	parent, err := getManagedFolder(ctx, tx, actor, *parentID)
	return parent.Path, err
}

func getManagedFolder(ctx context.Context, tx *changefeed.Tx, actor access.Actor, folderID uuid.UUID) (dbgen.Folder, error) {
	if err := access.RequireManage(ctx, tx.Queries, actor, api.TargetTypeFolder, folderID); err != nil {
		return dbgen.Folder{}, err
	}
	return tx.GetFolder(ctx, dbgen.GetFolderParams{TenantID: tx.TenantID, ID: folderID})
}

func requireDepth(depth int) error {
	if depth > maxFolderDepth {
		return apperror.New(apperror.CodeFolderTooDeep, "the folder depth would be %d; the limit is %d", depth, maxFolderDepth)
	}
	return nil
}

func isSameParent(first, second *uuid.UUID) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}

func recordFolderChange(ctx context.Context, tx *changefeed.Tx, row dbgen.Folder) (api.Folder, error) {
	return record.ToFolder(row), tx.RecordChanges(ctx, changefeed.Change{
		RecordType: api.RecordTypeFolder, RecordID: row.ID, Audience: access.AudienceTarget,
		TargetType: api.TargetTypeFolder, TargetID: row.ID, SizeBytes: len(row.Name),
	})
}

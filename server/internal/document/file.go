package document

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/attachment"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/record"
)

// CreateFile stores a file entry and makes it the owner of its blob.
func (service Service) CreateFile(ctx context.Context, actor access.Actor, request api.CreateFileRequest) (api.FileEntry, error) {
	if err := envelope.Validate("name", request.Name); err != nil {
		return api.FileEntry{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.FileEntry, error) {
		if err := access.RequireManage(ctx, tx.Queries, actor, api.TargetTypeFolder, request.FolderID); err != nil {
			return api.FileEntry{}, err
		}
		existing, err := tx.GetFile(ctx, dbgen.GetFileParams{TenantID: tx.TenantID, ID: request.ID})
		if !database.IsNoRows(err) {
			return record.ToFile(existing), cmp.Or(err, record.RequireSameContent(request.ID, existing.Name, request.Name))
		}
		if err := attachment.AttachBlobs(ctx, tx.Tx, actor, access.OwnerTypeFile, request.ID, []uuid.UUID{request.BlobID}); err != nil {
			return api.FileEntry{}, err
		}
		row, err := tx.InsertFile(ctx, dbgen.InsertFileParams{
			TenantID: tx.TenantID, ID: request.ID, FolderID: request.FolderID, Name: request.Name,
			Mime: request.Mime, SizeBytes: request.SizeBytes, BlobID: request.BlobID, ChangedAt: tx.ChangedAt,
		})
		if err != nil {
			return api.FileEntry{}, err
		}
		return recordFileChange(ctx, tx, row)
	})
}

// UpdateFile renames or moves a file.
func (service Service) UpdateFile(ctx context.Context, actor access.Actor, fileID uuid.UUID, request api.UpdateFileRequest) (api.FileEntry, error) {
	if err := envelope.Validate("name", request.Name); err != nil {
		return api.FileEntry{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.FileEntry, error) {
		row, err := getManagedFile(ctx, tx, actor, fileID)
		if err := cmp.Or(err, record.RequireRevision(fileID, row.Revision, request.Revision)); err != nil {
			return api.FileEntry{}, err
		}
		if err := access.RequireManage(ctx, tx.Queries, actor, api.TargetTypeFolder, request.FolderID); err != nil {
			return api.FileEntry{}, err
		}
		row.FolderID, row.Name = request.FolderID, request.Name
		return saveFile(ctx, tx, row)
	})
}

// ReplaceFileContent gives a file a new blob and version, and releases the previous blob.
func (service Service) ReplaceFileContent(ctx context.Context, actor access.Actor, fileID uuid.UUID, request api.ReplaceFileContentRequest) (api.FileEntry, error) {
	if err := envelope.Validate("name", request.Name); err != nil {
		return api.FileEntry{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.FileEntry, error) {
		row, err := getManagedFile(ctx, tx, actor, fileID)
		if err != nil || row.BlobID == request.BlobID {
			return record.ToFile(row), err
		}
		if err := record.RequireRevision(fileID, row.Revision, request.Revision); err != nil {
			return api.FileEntry{}, err
		}
		if err := attachment.ReleaseBlobs(ctx, tx.Tx, tx.TenantID, access.OwnerTypeFile, fileID); err != nil {
			return api.FileEntry{}, err
		}
		if err := attachment.AttachBlobs(ctx, tx.Tx, actor, access.OwnerTypeFile, fileID, []uuid.UUID{request.BlobID}); err != nil {
			return api.FileEntry{}, err
		}
		row.Name, row.Mime, row.SizeBytes, row.BlobID = request.Name, request.Mime, request.SizeBytes, request.BlobID
		row.Version++
		return saveFile(ctx, tx, row)
	})
}

// DeleteFile deletes a file and releases its blob.
func (service Service) DeleteFile(ctx context.Context, actor access.Actor, fileID uuid.UUID) error {
	return service.Feed.Edit(ctx, actor, func(tx *changefeed.Tx) error {
		if _, err := getManagedFile(ctx, tx, actor, fileID); err != nil {
			return err
		}
		if err := tx.DeleteFile(ctx, dbgen.DeleteFileParams{TenantID: tx.TenantID, ID: fileID}); err != nil {
			return err
		}
		if err := attachment.ReleaseBlobs(ctx, tx.Tx, tx.TenantID, access.OwnerTypeFile, fileID); err != nil {
			return err
		}
		if err := tx.RecordDeletions(ctx, api.RecordTypeFile, fileID); err != nil {
			return err
		}
		return audit.Record(ctx, tx.Tx, actor, audit.Event{Action: api.AuditActionFileDeleted, TargetType: "file", TargetID: fileID})
	})
}

func getManagedFile(ctx context.Context, tx *changefeed.Tx, actor access.Actor, fileID uuid.UUID) (dbgen.File, error) {
	row, err := tx.GetFile(ctx, dbgen.GetFileParams{TenantID: tx.TenantID, ID: fileID})
	if err != nil {
		return row, access.ConvertNoRows(err)
	}
	return row, access.RequireManage(ctx, tx.Queries, actor, api.TargetTypeFolder, row.FolderID)
}

func saveFile(ctx context.Context, tx *changefeed.Tx, row dbgen.File) (api.FileEntry, error) {
	saved, err := tx.UpdateFile(ctx, dbgen.UpdateFileParams{
		TenantID: tx.TenantID, ID: row.ID, FolderID: row.FolderID, Name: row.Name, Mime: row.Mime,
		SizeBytes: row.SizeBytes, BlobID: row.BlobID, Version: row.Version, ChangedAt: tx.ChangedAt,
	})
	if err != nil {
		return api.FileEntry{}, err
	}
	return recordFileChange(ctx, tx, saved)
}

func recordFileChange(ctx context.Context, tx *changefeed.Tx, row dbgen.File) (api.FileEntry, error) {
	return record.ToFile(row), tx.RecordChanges(ctx, changefeed.Change{
		RecordType: api.RecordTypeFile, RecordID: row.ID, Audience: access.AudienceTarget,
		TargetType: api.TargetTypeFolder, TargetID: row.FolderID, SizeBytes: len(row.Name),
	})
}

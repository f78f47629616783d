package blob

import (
	"context"
	"errors"
	"io"
	"strings"
	"syscall"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

// Upload stores one part of a blob, and returns once it is durable. Repeating a stored part with
// the same bytes succeeds, also after the trial has ended. No database connection is held while
// body is read, so slow uploads cannot exhaust the pool.
func (s *Service) Upload(ctx context.Context, actor access.Actor, blobID uuid.UUID, partRange Range, body io.Reader) (api.BlobStatus, error) {
	status, err := s.storePart(ctx, actor, blobID, partRange, body)
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return status, apperror.New(apperror.CodeStorageFull, "the disk of BLOB_DIRECTORY is full").WithCause(err)
	}
	return status, err
}

func (s *Service) storePart(ctx context.Context, actor access.Actor, blobID uuid.UUID, partRange Range, body io.Reader) (api.BlobStatus, error) {
	body, err := VerifyFormat(partRange, body)
	if err != nil {
		return api.BlobStatus{}, err
	}
	row, err := s.findOrReserveBlob(ctx, actor, blobID, partRange)
	if err != nil {
		return api.BlobStatus{}, err
	}
	if row.UploaderID != actor.UserID || row.SizeBytes != partRange.TotalBytes {
		return api.BlobStatus{}, NewConflictError(blobID)
	}
	if partRange.End() > row.ReceivedBytes {
		if err := access.RequireActiveTenant(actor); err != nil {
			return api.BlobStatus{}, err
		}
		if partRange.Start != row.ReceivedBytes {
			return api.BlobStatus{}, NewOffsetError(partRange, row.ReceivedBytes)
		}
	}

	part, err := s.files.stagePart(partRange, body)
	if err != nil {
		return api.BlobStatus{}, err
	}
	defer s.files.discardPart(part)
	receivedBytes, err := s.appendPart(ctx, actor.TenantID, blobID, row.FileID, part)
	return api.BlobStatus{ID: blobID, ReceivedBytes: receivedBytes, IsComplete: receivedBytes == row.SizeBytes}, err
}

// VerifyFormat refuses a first part without the prefix of an encrypted blob, so that a client bug
// cannot store plaintext. The returned reader yields the whole body.
func VerifyFormat(partRange Range, body io.Reader) (io.Reader, error) {
	if partRange.Start > 0 {
		return body, nil
	}
	prefix, err := io.ReadAll(io.LimitReader(body, int64(len(formatPrefix))))
	if err != nil {
		return nil, err
	}
	if string(prefix) != formatPrefix {
		return nil, apperror.New(apperror.CodeInvalidEnvelope, "blob does not start with %q", formatPrefix)
	}
	return io.MultiReader(strings.NewReader(formatPrefix), body), nil
}

// findOrReserveBlob counts a new blob's full size against the storage limit before it is received.
func (s *Service) findOrReserveBlob(ctx context.Context, actor access.Actor, blobID uuid.UUID, partRange Range) (dbgen.GetBlobRow, error) {
	key := dbgen.GetBlobParams{TenantID: actor.TenantID, ID: blobID}
	row, err := s.db.GetBlob(ctx, key)
	if !database.IsNoRows(err) {
		return row, err
	}
	if err := access.RequireActiveTenant(actor); err != nil {
		return row, err
	}
	if partRange.Start > 0 {
		return row, NewOffsetError(partRange, 0)
	}
	err = s.db.InTransaction(ctx, func(tx *database.Tx) error {
		insertedRowCount, err := tx.InsertBlob(ctx, dbgen.InsertBlobParams{
			TenantID: actor.TenantID, ID: blobID, UploaderID: actor.UserID, SizeBytes: partRange.TotalBytes,
		})
		if err != nil {
			return err
		}
		if row, err = tx.GetBlob(ctx, key); err != nil || insertedRowCount == 0 {
			return err
		}
		quota, err := tx.IncreaseStorageUsage(ctx, dbgen.IncreaseStorageUsageParams{TenantID: actor.TenantID, SizeBytes: partRange.TotalBytes})
		if err == nil && quota.UsedBytes > quota.LimitBytes {
			return apperror.New(apperror.CodeStorageLimitReached,
				"blob of %d bytes exceeds the tenant's storage limit of %d bytes", partRange.TotalBytes, quota.LimitBytes)
		}
		return err
	})
	return row, err
}

// appendPart returns the number of stored bytes. The row lock orders concurrent uploads of one
// blob, on all replicas: the first writes the part, and the others are compared with it.
func (s *Service) appendPart(ctx context.Context, tenantID, blobID, fileID uuid.UUID, part *stagedPart) (int64, error) {
	filePath := getFilePath(tenantID, fileID)
	var previousBytes int64
	err := s.db.InTransaction(ctx, func(tx *database.Tx) error {
		var err error
		previousBytes, err = tx.LockBlob(ctx, dbgen.LockBlobParams{TenantID: tenantID, ID: blobID, FileID: fileID})
		if previousBytes > 0 && s.files.isFileMissing(filePath) {
			// A restore brought back the row without its file, so the uploader supplies it again.
			previousBytes = 0
		}
		switch {
		case database.IsNoRows(err):
			// Cleanup removed the blob while the part was being received.
			return NewOffsetError(part.Range, 0)
		case err != nil || part.End() <= previousBytes:
			return err
		case part.Start != previousBytes:
			return NewOffsetError(part.Range, previousBytes)
		}
		if err := s.files.commitPart(part, filePath); err != nil {
			return err
		}
		return tx.UpdateBlobReceivedBytes(ctx, dbgen.UpdateBlobReceivedBytesParams{TenantID: tenantID, ID: blobID, ReceivedBytes: part.End()})
	})
	if err != nil || part.End() > previousBytes {
		return part.End(), err
	}
	isStored, err := s.files.isPartStored(part, filePath)
	if err == nil && !isStored {
		err = NewConflictError(blobID)
	}
	return previousBytes, err
}

// NewOffsetError tells the client where to continue an upload.
func NewOffsetError(partRange Range, receivedBytes int64) error {
	return apperror.New(apperror.CodeBlobOffsetMismatch, "part starts at byte %d, but %d bytes are stored", partRange.Start, receivedBytes).
		WithDetail("receivedBytes", receivedBytes)
}

// NewConflictError refuses content that differs from the stored blob.
func NewConflictError(blobID uuid.UUID) error {
	return apperror.New(apperror.CodeIDConflict, "blobId %s exists with different content", blobID)
}

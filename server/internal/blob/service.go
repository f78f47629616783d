// Package blob stores encrypted files on disk, in constant memory.
//
// A blob is immutable. Its row in PostgreSQL says how many of its bytes are durable, so an upload
// in parts can continue on any replica.
package blob

import (
	"context"
	"errors"
	"io/fs"
	"os"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

// Service reads and writes blobs.
type Service struct {
	db    *database.DB
	files *fileStore
}

// NewService keeps files in directory, which it creates if needed.
func NewService(db *database.DB, directory string) (*Service, error) {
	files, err := openFileStore(directory)
	if err != nil {
		return nil, err
	}
	return &Service{db: db, files: files}, nil
}

// Close releases the directory.
func (s *Service) Close() error {
	return s.files.root.Close()
}

// OpenBlob opens a complete blob, which the caller must close.
func (s *Service) OpenBlob(ctx context.Context, actor access.Actor, blobID uuid.UUID) (*os.File, error) {
	row, err := s.db.GetBlob(ctx, dbgen.GetBlobParams{TenantID: actor.TenantID, ID: blobID})
	if err != nil {
		return nil, access.ConvertNoRows(err)
	}
	if row.IsReleased || row.ReceivedBytes < row.SizeBytes {
		return nil, access.NewNotFoundError()
	}
	if err := access.RequireBlobRead(ctx, s.db.Queries, actor, row); err != nil {
		return nil, err
	}
	file, err := s.files.root.Open(getFilePath(actor.TenantID, row.FileID))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.New(apperror.CodeNotFound, "the file of blobId %s is missing from BLOB_DIRECTORY", blobID).WithCause(err)
	}
	return file, err
}

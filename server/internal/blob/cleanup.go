package blob

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

const (
	unownedRetention       = 7 * 24 * time.Hour
	temporaryFileRetention = 24 * time.Hour
	cleanupBatchSize       = 500
)

// CleanupArgs is the job that runs DeleteUnownedBlobs.
type CleanupArgs struct{}

// Kind implements river.JobArgs.
func (CleanupArgs) Kind() string { return "blob_cleanup" }

// RegisterWorkers adds the workers of this package's jobs.
func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[CleanupArgs]) error {
		return s.DeleteUnownedBlobs(ctx)
	}))
}

// DeleteUnownedBlobs deletes the blobs of deleted records, those that have had no owner for seven
// days, and abandoned temporary files. A blob is first released, so that no record can take it, and
// loses its file before its row, so that the next run completes whatever a crash interrupts.
func (s *Service) DeleteUnownedBlobs(ctx context.Context) error {
	problems := []error{
		s.files.removeStaleParts(time.Now().Add(-temporaryFileRetention)),
		s.db.ReleaseExpiredBlobs(ctx, time.Now().Add(-unownedRetention)),
	}
	for {
		hasMore, err := s.deleteReleasedBatch(ctx)
		if err != nil || !hasMore {
			return errors.Join(append(problems, err)...)
		}
	}
}

// deleteReleasedBatch keeps the row of each file that it fails to remove.
func (s *Service) deleteReleasedBatch(ctx context.Context) (hasMore bool, err error) {
	var fileErrors []error
	err = s.db.InTransaction(ctx, func(tx *database.Tx) error {
		rows, err := tx.LockReleasedBlobs(ctx, cleanupBatchSize)
		if err != nil {
			return err
		}
		hasMore = len(rows) == cleanupBatchSize
		var params dbgen.DeleteBlobsParams
		for _, row := range rows {
			// RemoveAll accepts a missing file, as that of a blob whose first part never arrived.
			if err := s.files.root.RemoveAll(getFilePath(row.TenantID, row.FileID)); err != nil {
				fileErrors = append(fileErrors, err)
				continue
			}
			params.TenantIds, params.Ids = append(params.TenantIds, row.TenantID), append(params.Ids, row.ID)
		}
		return tx.DeleteBlobs(ctx, params)
	})
	return hasMore, errors.Join(append(fileErrors, err)...)
}

// DeleteTenantFiles deletes every file of a tenant whose rows have been deleted.
func (s *Service) DeleteTenantFiles(tenantID uuid.UUID) error {
	return s.files.root.RemoveAll(tenantID.String())
}

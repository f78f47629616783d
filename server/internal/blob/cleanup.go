package blob

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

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
// days, and abandoned temporary files. Rows go before files, so no row ever lacks its file.
func (s *Service) DeleteUnownedBlobs(ctx context.Context) error {
	problems := []error{s.files.removeStaleParts(time.Now().Add(-temporaryFileRetention))}
	for {
		rows, err := s.db.DeleteUnownedBlobs(ctx, dbgen.DeleteUnownedBlobsParams{
			Cutoff: time.Now().Add(-unownedRetention), RowLimit: cleanupBatchSize,
		})
		problems = append(problems, err)
		for _, row := range rows {
			// RemoveAll accepts a missing file, as that of a blob whose first part never arrived.
			if err := s.files.root.RemoveAll(getFilePath(row.TenantID, row.FileID)); err != nil {
				problems = append(problems, err)
			}
		}
		if len(rows) < cleanupBatchSize {
			return errors.Join(problems...)
		}
	}
}

// DeleteTenantFiles deletes every file of a tenant whose rows have been deleted.
func (s *Service) DeleteTenantFiles(tenantID uuid.UUID) error {
	return s.files.root.RemoveAll(tenantID.String())
}

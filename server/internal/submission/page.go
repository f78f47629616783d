package submission

import (
	"context"
	"iter"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/record"
	"sealsheet/server/internal/sliceutil"
)

// maxBatchBytes bounds the ciphertext that one request holds in memory.
const maxBatchBytes = 4 << 20

// Page is one numbered page of submissions and the count of all matches.
type Page struct {
	TotalCount  int
	Submissions iter.Seq2[api.Submission, error]
}

// takeBatch returns the leading entries, up to and including the one that reaches maxBatchBytes.
func takeBatch(entries []listEntry) []listEntry {
	return sliceutil.TakeBySize(entries, maxBatchBytes, func(entry listEntry) int { return entry.SizeBytes })
}

// streamSubmissions yields firstBatch, and then loads remainingEntries batch by batch. It holds no
// database connection while the caller writes to a slow client.
func (service Service) streamSubmissions(ctx context.Context, actor access.Actor, firstBatch []api.Submission, remainingEntries []listEntry) iter.Seq2[api.Submission, error] {
	return func(yield func(api.Submission, error) bool) {
		for batch, entries := firstBatch, remainingEntries; ; {
			for _, submission := range batch {
				if !yield(submission, nil) {
					return
				}
			}
			if len(entries) == 0 {
				return
			}
			batchEntries := takeBatch(entries)
			entries = entries[len(batchEntries):]
			var err error
			if batch, err = loadSubmissions(ctx, service.DB.Queries, actor, batchEntries); err != nil {
				yield(api.Submission{}, err)
				return
			}
		}
	}
}

// loadSubmissions returns the submissions of entries in the same order, without deleted ones.
func loadSubmissions(ctx context.Context, queries *dbgen.Queries, actor access.Actor, entries []listEntry) ([]api.Submission, error) {
	ids := sliceutil.Map(entries, func(entry listEntry) uuid.UUID { return entry.ID })
	rows, err := queries.ListSubmissionsByID(ctx, dbgen.ListSubmissionsByIDParams{TenantID: actor.TenantID, Ids: ids})
	if err != nil {
		return nil, err
	}
	rowIndexes := make(map[uuid.UUID]int, len(rows))
	for index, row := range rows {
		rowIndexes[row.ID] = index
	}
	submissions := make([]api.Submission, 0, len(rows))
	for _, id := range ids {
		if index, exists := rowIndexes[id]; exists {
			submissions = append(submissions, record.ToSubmission(rows[index]))
		}
	}
	return submissions, nil
}

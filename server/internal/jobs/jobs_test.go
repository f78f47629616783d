package jobs

import (
	"context"
	"log/slog"
	"testing"

	"github.com/riverqueue/river"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/database/dbtest"
)

type testArgs struct{}

func (testArgs) Kind() string { return "test" }

func TestReplicasEnqueueOneJobPerTick(t *testing.T) {
	t.Parallel()
	db := dbtest.New(t)
	workers := river.NewWorkers()
	river.AddWorker(workers, river.WorkFunc(func(context.Context, *river.Job[testArgs]) error { return nil }))

	for range 3 {
		runner, err := NewRunner(db, workers, []Schedule{{Expression: "* * * * *", Args: testArgs{}}}, slog.New(slog.DiscardHandler))
		require.NoError(t, err)
		runner.scheduler.Entries()[0].Job.Run()
	}

	// The loop can cross the start of a minute, which is a second tick.
	var jobCount, minuteCount int
	row := db.Pool.QueryRow(t.Context(), "SELECT count(*), count(DISTINCT date_trunc('minute', created_at)) FROM river_job")
	require.NoError(t, row.Scan(&jobCount, &minuteCount))
	assert.Positive(t, jobCount)
	assert.Equal(t, minuteCount, jobCount)
}

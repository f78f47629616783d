package jobs

import (
	"context"
	"log/slog"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"
)

// failureLogger logs each failed attempt of a job, and leaves River's retry decision unchanged.
type failureLogger struct {
	logger *slog.Logger
}

func (l failureLogger) HandleError(ctx context.Context, job *rivertype.JobRow, err error) *river.ErrorHandlerResult {
	l.logger.ErrorContext(ctx, "job failed", "kind", job.Kind, "jobId", job.ID, "attempt", job.Attempt, "error", err)
	return nil
}

func (l failureLogger) HandlePanic(ctx context.Context, job *rivertype.JobRow, value any, stack string) *river.ErrorHandlerResult {
	l.logger.ErrorContext(ctx, "job panicked", "kind", job.Kind, "jobId", job.ID, "panic", value, "stack", stack)
	return nil
}

// warningHandler drops the records below the warning level, such as River's periodic statistics.
type warningHandler struct {
	slog.Handler
}

func (h warningHandler) Enabled(ctx context.Context, level slog.Level) bool {
	return level >= slog.LevelWarn && h.Handler.Enabled(ctx, level)
}

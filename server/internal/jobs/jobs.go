// Package jobs runs background jobs from River's queue in PostgreSQL and enqueues the periodic ones.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/robfig/cron/v3"

	"sealsheet/server/internal/database"
	"sealsheet/server/internal/mailer"
)

const (
	maxWorkerCount  = 4
	jobTimeout      = 5 * time.Minute
	enqueueTimeout  = 30 * time.Second
	softStopTimeout = 5 * time.Second
	// maxAttempts spreads River's retries over about 11 hours.
	maxAttempts = 12
)

// Queue inserts jobs. Job arguments are stored as plain JSON for days: pass ids, never codes.
type Queue = river.Client[pgx.Tx]

// NewQueue returns a client that inserts jobs but runs none.
func NewQueue(db *database.DB) (*Queue, error) {
	return river.NewClient(riverpgxv5.New(db.Pool), &river.Config{MaxAttempts: maxAttempts})
}

// CancelIfRejected stops the retries of a job whose mail can never be delivered.
func CancelIfRejected(err error) error {
	if errors.Is(err, mailer.ErrRejected) {
		return river.JobCancel(err)
	}
	return err
}

// Schedule enqueues Args at the times of a cron expression, in UTC, at most once a minute.
type Schedule struct {
	Expression string
	Args       river.JobArgs
}

// Runner works on jobs and enqueues scheduled ones. Every replica runs one.
type Runner struct {
	client    *Queue
	scheduler *cron.Cron
	logger    *slog.Logger
}

// NewRunner returns a Runner that has not been started.
func NewRunner(db *database.DB, workers *river.Workers, schedules []Schedule, logger *slog.Logger) (*Runner, error) {
	client, err := river.NewClient(riverpgxv5.New(db.Pool), &river.Config{
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxWorkerCount}},
		Workers:              workers,
		SoftStopTimeout:      softStopTimeout,
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: 2 * jobTimeout,
		Logger:               slog.New(warningHandler{logger.Handler()}),
		ErrorHandler:         failureLogger{logger},
	})
	if err != nil {
		return nil, fmt.Errorf("create the job client: %w", err)
	}
	runner := &Runner{client: client, scheduler: cron.New(cron.WithLocation(time.UTC)), logger: logger}
	for _, schedule := range schedules {
		if _, err := runner.scheduler.AddFunc(schedule.Expression, func() { runner.enqueueOnce(schedule.Args) }); err != nil {
			return nil, fmt.Errorf("schedule job %s: %w", schedule.Args.Kind(), err)
		}
	}
	return runner, nil
}

// Start begins to work on jobs in the background, until Stop is called.
func (r *Runner) Start(ctx context.Context) error {
	if err := r.client.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start the job client: %w", err)
	}
	r.scheduler.Start()
	return nil
}

// Stop waits for running jobs. Those that exceed softStopTimeout are cancelled and retried later.
func (r *Runner) Stop() error {
	<-r.scheduler.Stop().Done()
	ctx, cancel := context.WithTimeout(context.Background(), 2*softStopTimeout)
	defer cancel()
	return r.client.Stop(ctx)
}

// enqueueOnce inserts a job that is unique for the current minute, because cron fires on every replica.
func (r *Runner) enqueueOnce(args river.JobArgs) {
	ctx, cancel := context.WithTimeout(context.Background(), enqueueTimeout)
	defer cancel()
	options := &river.InsertOpts{MaxAttempts: 3, UniqueOpts: river.UniqueOpts{ByPeriod: time.Minute}}
	if _, err := r.client.Insert(ctx, args, options); err != nil {
		r.logger.Error("scheduled job was not enqueued", "kind", args.Kind(), "error", err)
	}
}

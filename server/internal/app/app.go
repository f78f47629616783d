// Package app assembles the server from its packages and runs it.
package app

import (
	"log/slog"
	"net/http"

	"github.com/riverqueue/river"

	"sealsheet/server/internal/account"
	"sealsheet/server/internal/blob"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/contact"
	"sealsheet/server/internal/credential"
	"sealsheet/server/internal/dashboard"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/document"
	"sealsheet/server/internal/form"
	"sealsheet/server/internal/httpapi"
	"sealsheet/server/internal/invitation"
	"sealsheet/server/internal/jobs"
	"sealsheet/server/internal/mailer"
	"sealsheet/server/internal/profile"
	"sealsheet/server/internal/ratelimit"
	"sealsheet/server/internal/submission"
	"sealsheet/server/internal/task"
	"sealsheet/server/internal/team"
	"sealsheet/server/internal/tenant"
)

var schedules = []jobs.Schedule{
	{Expression: "*/5 * * * *", Args: blob.CleanupArgs{}},
	{Expression: "*/15 * * * *", Args: tenant.TrialCheckArgs{}},
	{Expression: "7 * * * *", Args: account.CleanupArgs{}},
}

// App is one replica of the server.
type App struct {
	services  httpapi.Services
	router    http.Handler
	jobRunner *jobs.Runner
}

// New assembles a replica on a migrated database. The caller must call Serve.
func New(settings config.Config, db *database.DB, logger *slog.Logger) (*App, error) {
	services, err := newServices(settings, db, logger)
	if err != nil {
		return nil, err
	}
	router, err := httpapi.NewRouter(services)
	if err != nil {
		return nil, err
	}
	jobRunner, err := newJobRunner(services)
	if err != nil {
		return nil, err
	}
	return &App{services: services, router: router, jobRunner: jobRunner}, nil
}

func newServices(settings config.Config, db *database.DB, logger *slog.Logger) (httpapi.Services, error) {
	queue, err := jobs.NewQueue(db)
	if err != nil {
		return httpapi.Services{}, err
	}
	blobs, err := blob.NewService(db, settings.BlobDirectory)
	if err != nil {
		return httpapi.Services{}, err
	}
	feed := changefeed.New(db, logger)
	limiter := ratelimit.New(db, settings.RateLimitMultiplier)
	hasher := credential.NewPasswordHasher(settings.BcryptCost)
	accounts := &account.Service{Config: settings, DB: db, Feed: feed, Queue: queue, Limiter: limiter, Hasher: hasher}
	return httpapi.Services{
		Config:      settings,
		Logger:      logger,
		DB:          db,
		Feed:        feed,
		Accounts:    accounts,
		Tenants:     &tenant.Service{Config: settings, DB: db, Feed: feed, Queue: queue, Limiter: limiter, Hasher: hasher, Accounts: accounts},
		Invitations: &invitation.Service{Config: settings, DB: db, Feed: feed, Queue: queue, Limiter: limiter, Hasher: hasher},
		Team:        &team.Service{DB: db, Feed: feed},
		Blobs:       blobs,
		Forms:       &form.Service{DB: db, Feed: feed},
		Submissions: &submission.Service{DB: db, Feed: feed},
		Tasks:       &task.Service{DB: db, Feed: feed},
		Documents:   &document.Service{Feed: feed},
		Contacts:    &contact.Service{Feed: feed},
		Profiles:    &profile.Service{Feed: feed},
		Dashboard:   &dashboard.Service{DB: db},
	}, nil
}

func newJobRunner(services httpapi.Services) (*jobs.Runner, error) {
	sender, err := mailer.New(services.Config.SMTP)
	if err != nil {
		return nil, err
	}
	workers := river.NewWorkers()
	services.Accounts.RegisterWorkers(workers, sender)
	services.Invitations.RegisterWorkers(workers, sender)
	services.Tenants.RegisterWorkers(workers, sender)
	services.Blobs.RegisterWorkers(workers)
	return jobs.NewRunner(services.DB, workers, schedules, services.Logger)
}

// Package httpapi routes HTTP requests to the feature packages and translates their results.
package httpapi

import (
	"log/slog"

	"sealsheet/server/internal/account"
	"sealsheet/server/internal/blob"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/contact"
	"sealsheet/server/internal/dashboard"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/document"
	"sealsheet/server/internal/form"
	"sealsheet/server/internal/invitation"
	"sealsheet/server/internal/profile"
	"sealsheet/server/internal/submission"
	"sealsheet/server/internal/task"
	"sealsheet/server/internal/team"
	"sealsheet/server/internal/tenant"
)

// Services holds everything that handlers call.
type Services struct {
	Config      config.Config
	Logger      *slog.Logger
	DB          *database.DB
	Feed        *changefeed.Feed
	Accounts    *account.Service
	Tenants     *tenant.Service
	Invitations *invitation.Service
	Team        *team.Service
	Blobs       *blob.Service
	Forms       *form.Service
	Submissions *submission.Service
	Tasks       *task.Service
	Documents   *document.Service
	Contacts    *contact.Service
	Profiles    *profile.Service
	Dashboard   *dashboard.Service
}

// handler implements api.StrictServerInterface. A method that returns an error has its response ignored.
type handler struct {
	Services
}

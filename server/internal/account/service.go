// Package account signs users in and manages their sessions, devices and passwords.
package account

import (
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/credential"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/jobs"
	"sealsheet/server/internal/ratelimit"
)

// Service holds the dependencies of the account operations.
type Service struct {
	Config  config.Config
	DB      *database.DB
	Feed    *changefeed.Feed
	Queue   *jobs.Queue
	Limiter *ratelimit.Limiter
	Hasher  *credential.PasswordHasher
}

package access

import (
	"time"

	"github.com/google/uuid"

	"sealsheet/server/internal/api"
)

// Actor is the authenticated caller of a request. One query reads all of it.
type Actor struct {
	UserID       uuid.UUID
	TenantID     uuid.UUID
	SessionID    uuid.UUID
	Role         api.Role
	IsTrialEnded bool
	User         api.User
	Tenant       api.Tenant

	// LastChangeAt and Epoch let a sync that has no changes answer without another query.
	LastChangeAt time.Time
	Epoch        uuid.UUID
}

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

// CanManageDevices reports whether actor may list and revoke the devices of a user of its tenant.
func CanManageDevices(actor Actor, userID uuid.UUID) bool {
	return actor.Role == api.RoleAdmin || actor.UserID == userID
}

// CanViewTeam reports whether actor may see the counts of users, invitations, groups and permissions.
func CanViewTeam(actor Actor) bool {
	return actor.Role == api.RoleAdmin
}

// RequireActiveAdmin allows only an admin whose tenant may still be edited.
func RequireActiveAdmin(actor Actor) error {
	if err := RequireAdmin(actor); err != nil {
		return err
	}
	return RequireActiveTenant(actor)
}

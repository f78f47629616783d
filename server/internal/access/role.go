package access

import (
	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
)

// RequireAdmin fails unless the actor is an admin.
func RequireAdmin(actor Actor) error {
	if actor.Role != api.RoleAdmin {
		return apperror.New(apperror.CodeForbidden, "the operation requires the role admin")
	}
	return nil
}

// RequireActiveTenant fails once the trial of the actor's tenant has ended.
func RequireActiveTenant(actor Actor) error {
	if actor.IsTrialEnded {
		return apperror.New(apperror.CodeTrialEnded, "the trial of tenantId %s has ended", actor.TenantID)
	}
	return nil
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

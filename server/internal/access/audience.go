package access

import "sealsheet/server/internal/database/dbgen"

// Audience says which users receive a synced record.
type Audience string

const (
	// AudienceTenant is every user of the tenant.
	AudienceTenant Audience = "tenant"
	// AudienceTarget is every user with any level on the record's target.
	AudienceTarget Audience = "target"
	// AudienceManagers is every user who manages the record's target.
	AudienceManagers Audience = "managers"
	// AudienceAssignee is the named user, while they may use the form, and every user who manages
	// the form's submissions.
	AudienceAssignee Audience = "assignee"
	// AudienceSubmitter is the named user alone.
	AudienceSubmitter Audience = "submitter"
)

// CanSeeEntry reports whether the actor receives the record of a sync entry, or else its revoked id.
func CanSeeEntry(actor Actor, entry dbgen.ListSyncEntriesRow) bool {
	if entry.IsDeleted {
		return false
	}
	isNamedUser := entry.UserID != nil && *entry.UserID == actor.UserID
	switch Audience(entry.Audience) {
	case AudienceTenant:
		return true
	case AudienceTarget:
		return entry.Level != nil || entry.SubmissionsLevel != nil
	case AudienceManagers:
		return isManage(entry.Level)
	case AudienceAssignee:
		return (isNamedUser && entry.Level != nil) || isManage(entry.SubmissionsLevel)
	case AudienceSubmitter:
		return isNamedUser
	default:
		return false
	}
}

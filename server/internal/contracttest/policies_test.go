package contracttest

import (
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
)

// callerKind is a column of the permission table.
type callerKind string

const (
	admin               callerKind = "admin"
	anonymous           callerKind = "anonymous"
	deactivatedAdmin    callerKind = "deactivated admin"
	otherTenantAdmin    callerKind = "admin of another tenant"
	expiredTrialAdmin   callerKind = "admin after the trial"
	memberWithoutLevel  callerKind = "member without a permission"
	formUser            callerKind = "form use"
	formManager         callerKind = "form manage"
	submissionsReader   callerKind = "submissions read"
	submissionsManager  callerKind = "submissions manage"
	folderReader        callerKind = "folder read"
	folderManager       callerKind = "folder manage"
	contactGroupReader  callerKind = "contactGroup read"
	contactGroupManager callerKind = "contactGroup manage"
)

var memberGrants = map[callerKind]grant{
	memberWithoutLevel:  {},
	formUser:            {api.TargetTypeForm, api.PermissionLevelUse},
	formManager:         {api.TargetTypeForm, api.PermissionLevelManage},
	submissionsReader:   {api.TargetTypeSubmissions, api.PermissionLevelRead},
	submissionsManager:  {api.TargetTypeSubmissions, api.PermissionLevelManage},
	folderReader:        {api.TargetTypeFolder, api.PermissionLevelRead},
	folderManager:       {api.TargetTypeFolder, api.PermissionLevelManage},
	contactGroupReader:  {api.TargetTypeContactGroup, api.PermissionLevelRead},
	contactGroupManager: {api.TargetTypeContactGroup, api.PermissionLevelManage},
}

// Outcomes of a request, beside the error codes.
const (
	success      apperror.Code = "success"
	socketClosed apperror.Code = "WebSocket close 4401"

	forbidden = apperror.CodeForbidden
	notFound  = apperror.CodeNotFound
)

// policy holds the expected outcomes. Admins succeed, and callers without a valid session get 401.
type policy struct {
	isPublic bool
	// member and otherTenant apply to the kinds that exceptions does not name.
	member      apperror.Code
	otherTenant apperror.Code
	exceptions  outcomes
}

type outcomes = map[callerKind]apperror.Code

var (
	public   = policy{isPublic: true}
	signedIn = policy{member: success, otherTenant: success}
	// For an operation without a record id, another tenant's admin acts on their own tenant.
	adminOfOwnTenant = policy{member: forbidden, otherTenant: success}
	adminOfRecord    = policy{member: forbidden, otherTenant: notFound}
	adminOrOwner     = hideExceptFor(nil)
	signedInSocket   = policy{member: success, otherTenant: success, exceptions: outcomes{anonymous: socketClosed, deactivatedAdmin: socketClosed}}

	useForm = policy{
		member: apperror.CodeFormUnavailable, otherTenant: apperror.CodeFormUnavailable,
		exceptions: outcomes{formUser: success, formManager: success},
	}
	viewForm           = hideExceptFor(outcomes{formUser: success, formManager: success, submissionsReader: success, submissionsManager: success})
	manageForm         = hideExceptFor(outcomes{formUser: forbidden, formManager: success, submissionsReader: forbidden, submissionsManager: forbidden})
	readSubmissions    = hideExceptFor(outcomes{submissionsReader: success, submissionsManager: success})
	manageSubmissions  = hideExceptFor(outcomes{submissionsReader: forbidden, submissionsManager: success})
	readFolder         = hideExceptFor(outcomes{folderReader: success, folderManager: success})
	manageFolder       = hideExceptFor(outcomes{folderReader: forbidden, folderManager: success})
	manageContactGroup = hideExceptFor(outcomes{contactGroupReader: forbidden, contactGroupManager: success})
)

func hideExceptFor(exceptions outcomes) policy {
	return policy{member: notFound, otherTenant: notFound, exceptions: exceptions}
}

// Outcomes after the trial has ended.
const (
	staysOpen = success
	isBlocked = apperror.CodeTrialEnded
)

func (o operation) getExpectedOutcome(kind callerKind) apperror.Code {
	if outcome, exists := o.policy.exceptions[kind]; exists {
		return outcome
	}
	switch {
	case o.policy.isPublic || kind == admin:
		return success
	case kind == anonymous:
		return apperror.CodeSessionExpired
	case kind == deactivatedAdmin:
		return apperror.CodeSessionRevoked
	case kind == expiredTrialAdmin:
		return o.afterTrial
	case kind == otherTenantAdmin:
		return o.policy.otherTenant
	default:
		return o.policy.member
	}
}

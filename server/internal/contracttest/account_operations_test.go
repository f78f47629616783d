package contracttest

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/recordtest"
)

var accountOperations = []operation{
	{"getHealth", public, staysOpen, buildEmptyRequest},
	{"getReadiness", public, staysOpen, buildEmptyRequest},
	{"getConfig", public, staysOpen, buildEmptyRequest},
	{"createTenant", public, staysOpen, func(*testing.T, *fixture) request {
		return request{body: apitest.NewTenantRequest()}
	}},
	{"createSession", public, staysOpen, func(_ *testing.T, f *fixture) request {
		return request{body: api.CreateSessionRequest{Email: f.admin.Email, Password: apitest.Password, Device: apitest.NewDevice()}}
	}},
	{"deleteSession", signedIn, staysOpen, buildEmptyRequest},
	{"renewSession", signedIn, staysOpen, buildEmptyRequest},
	{"requestPasswordReset", public, staysOpen, func(*testing.T, *fixture) request {
		return request{body: api.RequestPasswordResetRequest{Email: apitest.NewEmail()}}
	}},
	{"resetPassword", public, staysOpen, func(t *testing.T, f *fixture) request {
		email := f.server.CreateTenant(t).Admin.Email
		f.admin.Send(t, http.MethodPost, "/auth/password/forgot", api.RequestPasswordResetRequest{Email: email})
		return request{body: api.ResetPasswordRequest{Code: f.server.SMTP.WaitForMail(t, email).GetCode(t), Password: apitest.Password}}
	}},
	{"changePassword", signedIn, staysOpen, func(*testing.T, *fixture) request {
		return request{body: api.ChangePasswordRequest{CurrentPassword: apitest.Password, NewPassword: apitest.Password}}
	}},
	{"authorizeKeyDisplay", adminOfOwnTenant, staysOpen, func(*testing.T, *fixture) request {
		return request{body: api.AuthorizeKeyDisplayRequest{Password: apitest.Password}}
	}},
	{"createInvitations", adminOfOwnTenant, isBlocked, func(*testing.T, *fixture) request {
		return request{body: api.CreateInvitationsRequest{Emails: []string{apitest.NewEmail()}, Role: api.RoleAdmin, GroupIds: []uuid.UUID{}}}
	}},
	{"createInvitations/to a group", adminOfRecord, isBlocked, func(_ *testing.T, f *fixture) request {
		return request{body: api.CreateInvitationsRequest{Emails: []string{apitest.NewEmail()}, Role: api.RoleMember, GroupIds: []uuid.UUID{f.groupID}}}
	}},
	{"previewInvitation", public, staysOpen, func(t *testing.T, f *fixture) request {
		return request{body: api.PreviewInvitationRequest{Code: f.tenant.CreateInvitationCode(t, f.tenant.Invite(t).ID)}}
	}},
	{"acceptInvitation", public, staysOpen, func(t *testing.T, f *fixture) request {
		code := f.tenant.CreateInvitationCode(t, f.tenant.Invite(t).ID)
		return request{body: api.AcceptInvitationRequest{Code: code, DisplayName: "Name", Password: apitest.Password}}
	}},
	{"listInvitations", adminOfOwnTenant, staysOpen, buildEmptyRequest},
	{"cancelInvitation", adminOfRecord, staysOpen, func(t *testing.T, f *fixture) request {
		return request{id: f.tenant.Invite(t).ID}
	}},
	{"resendInvitation", adminOfRecord, isBlocked, func(t *testing.T, f *fixture) request {
		return request{id: f.tenant.Invite(t).ID}
	}},
	{"createInvitationLink", adminOfRecord, isBlocked, func(t *testing.T, f *fixture) request {
		return request{id: f.tenant.Invite(t).ID}
	}},
	{"listUsers", adminOfOwnTenant, staysOpen, buildEmptyRequest},
	{"updateUser", adminOfRecord, isBlocked, func(t *testing.T, f *fixture) request {
		return request{id: f.tenant.CreateMember(t).UserID, body: api.UpdateUserRequest{Role: api.RoleAdmin, GroupIds: []uuid.UUID{f.groupID}, Revision: 1}}
	}},
	{"deactivateUser", adminOfRecord, staysOpen, func(t *testing.T, f *fixture) request {
		return request{id: f.tenant.CreateMember(t).UserID}
	}},
	{"reactivateUser", adminOfRecord, isBlocked, func(t *testing.T, f *fixture) request {
		userID := f.tenant.CreateMember(t).UserID
		f.admin.Send(t, http.MethodPost, "/users/"+userID.String()+"/deactivate", nil).RequireStatus(t, http.StatusOK)
		return request{id: userID}
	}},
	{"listDevices", adminOrOwner, staysOpen, func(_ *testing.T, f *fixture) request {
		return request{id: f.admin.UserID}
	}},
	{"revokeDevice", adminOrOwner, staysOpen, func(t *testing.T, f *fixture) request {
		path := "/users/" + f.tenant.CreateMember(t).UserID.String() + "/devices"
		return request{id: recordtest.Get[api.DeviceList](t, f.admin, path).Devices[0].ID}
	}},
	{"listGroups", adminOfOwnTenant, staysOpen, buildEmptyRequest},
	{"createGroup", adminOfOwnTenant, isBlocked, func(*testing.T, *fixture) request {
		return request{body: api.CreateGroupRequest{Name: rand.Text()}}
	}},
	{"createGroup/with members", adminOfRecord, isBlocked, func(_ *testing.T, f *fixture) request {
		return request{body: api.CreateGroupRequest{Name: rand.Text(), MemberIds: &[]uuid.UUID{f.member.UserID}}}
	}},
	{"updateGroup", adminOfRecord, isBlocked, func(t *testing.T, f *fixture) request {
		return request{id: f.tenant.CreateGroup(t), body: api.UpdateGroupRequest{Name: rand.Text(), MemberIds: []uuid.UUID{f.member.UserID}, Revision: 1}}
	}},
	{"deleteGroup", adminOfRecord, isBlocked, func(t *testing.T, f *fixture) request {
		return request{id: f.tenant.CreateGroup(t)}
	}},
	{"listPermissions", adminOfOwnTenant, staysOpen, buildEmptyRequest},
	{"setPermission", adminOfRecord, isBlocked, func(t *testing.T, f *fixture) request {
		return request{body: api.SetPermissionRequest{
			GroupID: f.groupID, TargetType: api.TargetTypeFolder, TargetID: f.createFolder(t).ID, Level: new(api.PermissionLevelManage),
		}}
	}},
	{"listAuditEvents", adminOfOwnTenant, staysOpen, buildEmptyRequest},
	{"updateTenantProfile", adminOfOwnTenant, isBlocked, func(t *testing.T, f *fixture) request {
		f.server.Execute(t, "DELETE FROM tenant_profiles WHERE tenant_id = (SELECT tenant_id FROM users WHERE id = $1)", f.caller.UserID)
		return request{body: api.UpdateTenantProfileRequest{Payload: apitest.NewEnvelope()}}
	}},
	{"getChanges", signedIn, staysOpen, buildEmptyRequest},
	{"openNotificationSocket", signedInSocket, staysOpen, buildEmptyRequest},
	{"getDashboard", signedIn, staysOpen, func(*testing.T, *fixture) request {
		return request{query: "timeZone=Europe%2FBerlin"}
	}},
}

package team_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/recordtest"
)

func getUser(t *testing.T, admin *apitest.Client, userID uuid.UUID) api.TeamUser {
	t.Helper()
	users := recordtest.Get[api.UserList](t, admin, "/users").Users
	index := slices.IndexFunc(users, func(user api.TeamUser) bool { return user.ID == userID })
	require.GreaterOrEqual(t, index, 0)
	return users[index]
}

func sendUserUpdate(t *testing.T, admin *apitest.Client, user api.TeamUser, role api.Role, groupIDs ...uuid.UUID) *apitest.Response {
	t.Helper()
	request := api.UpdateUserRequest{Role: role, GroupIds: append([]uuid.UUID{}, groupIDs...), Revision: user.Revision}
	return admin.Send(t, http.MethodPut, "/users/"+user.ID.String(), request)
}

func sendUserAction(t *testing.T, admin *apitest.Client, userID uuid.UUID, action string) *apitest.Response {
	t.Helper()
	return admin.Send(t, http.MethodPost, "/users/"+userID.String()+"/"+action, nil)
}

func TestUserListShowsGroupsAndDevices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	groupID := tenant.CreateGroup(t)
	member := tenant.CreateMember(t, groupID)
	server.SignIn(t, member.Email)

	actual := getUser(t, tenant.Admin, member.UserID)

	assert.Equal(t, []uuid.UUID{groupID}, actual.GroupIds)
	assert.Equal(t, 2, actual.DeviceCount)
	assert.NotNil(t, actual.LastSeenAt)
}

func TestRoleChangeAppliesToOpenSession(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	formID := recordtest.CreatePublishedForm(t, tenant.Admin).ID
	member := tenant.CreateMember(t)
	device := recordtest.SyncNewDevice(t, member)

	promoted := apitest.Decode[api.TeamUser](t, sendUserUpdate(t, tenant.Admin, getUser(t, tenant.Admin, member.UserID), api.RoleAdmin))
	assert.Contains(t, device.Sync(t), formID)

	sendUserUpdate(t, tenant.Admin, promoted, api.RoleMember).RequireStatus(t, http.StatusOK)
	device.Sync(t)
	assert.Empty(t, device.Records)
	member.Send(t, http.MethodGet, "/users", nil).RequireError(t, apperror.CodeForbidden)
}

func TestLastActiveAdminStays(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	admin, inactiveID := tenant.Admin, tenant.CreateMember(t).UserID
	sendUserUpdate(t, admin, getUser(t, admin, inactiveID), api.RoleAdmin).RequireStatus(t, http.StatusOK)
	sendUserAction(t, admin, inactiveID, "deactivate").RequireStatus(t, http.StatusOK)

	sendUserUpdate(t, admin, getUser(t, admin, admin.UserID), api.RoleMember).RequireError(t, apperror.CodeLastAdmin)
	sendUserAction(t, admin, admin.UserID, "deactivate").RequireError(t, apperror.CodeLastAdmin)

	assert.True(t, getUser(t, admin, admin.UserID).Active)
}

func TestTwoAdminsCannotBothLeave(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	admins := []*apitest.Client{tenant.Admin, tenant.CreateMember(t)}
	sendUserUpdate(t, admins[0], getUser(t, admins[0], admins[1].UserID), api.RoleAdmin).RequireStatus(t, http.StatusOK)

	actual := apitest.CountStatuses(2, func(index int) *apitest.Response {
		return sendUserAction(t, admins[index], admins[index].UserID, "deactivate")
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, actual)
}

func TestReactivationDoesNotReviveDevices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	member := tenant.CreateMember(t)
	sendUserAction(t, tenant.Admin, member.UserID, "deactivate").RequireStatus(t, http.StatusOK)

	sendUserAction(t, tenant.Admin, member.UserID, "reactivate").RequireStatus(t, http.StatusOK)

	member.Send(t, http.MethodGet, "/sync", nil).RequireError(t, apperror.CodeSessionRevoked)
	server.SignIn(t, member.Email).Send(t, http.MethodGet, "/sync", nil).RequireStatus(t, http.StatusOK)
}

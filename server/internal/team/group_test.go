package team_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/recordtest"
)

func getFirstGroup(t *testing.T, admin *apitest.Client) api.Group {
	t.Helper()
	return recordtest.Get[api.GroupList](t, admin, "/groups").Groups[0]
}

func sendMembers(t *testing.T, admin *apitest.Client, group api.Group, memberIDs ...uuid.UUID) *apitest.Response {
	t.Helper()
	request := api.UpdateGroupRequest{Name: group.Name, MemberIds: append([]uuid.UUID{}, memberIDs...), Revision: group.Revision}
	return admin.Send(t, http.MethodPut, "/groups/"+group.ID.String(), request)
}

func TestGroupNameIsUniqueWithoutRegardToCase(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateTenant(t).Admin
	recordtest.Create[api.Group](t, admin, "/groups", api.CreateGroupRequest{Name: "Field team"})

	admin.Send(t, http.MethodPost, "/groups", api.CreateGroupRequest{Name: " FIELD TEAM "}).RequireError(t, apperror.CodeNameTaken)
}

func TestMembershipGrantsAndRevokesRecords(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	folderID := recordtest.CreateFolder(t, tenant.Admin, nil).ID
	tenant.SetPermission(t, tenant.CreateGroup(t), api.TargetTypeFolder, folderID, api.PermissionLevelRead)
	member := tenant.CreateMember(t)
	device := recordtest.SyncNewDevice(t, member)

	group := apitest.Decode[api.Group](t, sendMembers(t, tenant.Admin, getFirstGroup(t, tenant.Admin), member.UserID, member.UserID))
	assert.Equal(t, []uuid.UUID{member.UserID}, group.MemberIds)
	assert.Contains(t, device.Sync(t), folderID)

	sendMembers(t, tenant.Admin, group).RequireStatus(t, http.StatusOK)
	device.Sync(t)
	assert.Empty(t, device.Records)
}

func TestDeletingGroupRevokesItsPermissions(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	folderID := recordtest.CreateFolder(t, tenant.Admin, nil).ID
	member, groupID := recordtest.CreateMemberWith(t, tenant, api.TargetTypeFolder, folderID, api.PermissionLevelRead)
	device := recordtest.SyncNewDevice(t, member)
	assert.Contains(t, device.Records, folderID)

	tenant.Admin.Send(t, http.MethodDelete, "/groups/"+groupID.String(), nil).RequireStatus(t, http.StatusNoContent)

	device.Sync(t)
	assert.Empty(t, device.Records)
	assert.Empty(t, recordtest.Get[api.PermissionList](t, tenant.Admin, "/permissions").Permissions)
}

func TestMembershipEditsConflictFromEitherSide(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	admin, groupID := tenant.Admin, tenant.CreateGroup(t)
	staleGroup := getFirstGroup(t, admin)

	staleUser := apitest.Decode[api.TeamUser](t, sendUserUpdate(t, admin, getUser(t, admin, admin.UserID), api.RoleAdmin, groupID))
	sendMembers(t, admin, staleGroup).RequireError(t, apperror.CodeRevisionConflict)

	sendMembers(t, admin, getFirstGroup(t, admin)).RequireStatus(t, http.StatusOK)
	sendUserUpdate(t, admin, staleUser, api.RoleAdmin, groupID).RequireError(t, apperror.CodeRevisionConflict)
}

func TestGroupHasOneLevelPerTarget(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	groupID, formID := tenant.CreateGroup(t), recordtest.CreatePublishedForm(t, tenant.Admin).ID
	tenant.SetPermission(t, groupID, api.TargetTypeSubmissions, formID, api.PermissionLevelRead)
	tenant.SetPermission(t, groupID, api.TargetTypeForm, formID, api.PermissionLevelUse)

	tenant.SetPermission(t, groupID, api.TargetTypeForm, formID, api.PermissionLevelManage)
	tenant.SetPermission(t, groupID, api.TargetTypeSubmissions, formID, "")

	actual := recordtest.Get[api.PermissionList](t, tenant.Admin, "/permissions").Permissions
	expected := api.Permission{ID: actual[0].ID, GroupID: groupID, TargetType: api.TargetTypeForm, TargetID: formID, Level: api.PermissionLevelManage}
	assert.Equal(t, []api.Permission{expected}, actual)
}

func TestLevelMustApplyToTargetType(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	groupID, formID := tenant.CreateGroup(t), recordtest.CreatePublishedForm(t, tenant.Admin).ID

	for targetType, level := range map[api.TargetType]api.PermissionLevel{
		api.TargetTypeForm: api.PermissionLevelRead, api.TargetTypeSubmissions: api.PermissionLevelUse,
	} {
		request := api.SetPermissionRequest{GroupID: groupID, TargetType: targetType, TargetID: formID, Level: &level}
		tenant.Admin.Send(t, http.MethodPut, "/permissions", request).RequireError(t, apperror.CodeInvalidRequest)
	}
}

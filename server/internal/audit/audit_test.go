package audit_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/recordtest"
	"sealsheet/server/internal/sliceutil"
)

func listEvents(t *testing.T, tenant *apitest.Tenant, query string) api.AuditEventPage {
	t.Helper()
	return recordtest.Get[api.AuditEventPage](t, tenant.Admin, "/audit-events?"+query)
}

func getActions(page api.AuditEventPage) []api.AuditAction {
	return sliceutil.Map(page.Events, func(event api.AuditEvent) api.AuditAction { return event.Action })
}

func TestTeamChangesAreRecordedInOrder(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	userPath, groupID := "/users/"+tenant.CreateMember(t).UserID.String(), tenant.CreateGroup(t)
	formID := recordtest.CreatePublishedForm(t, tenant.Admin).ID
	tenant.SetPermission(t, groupID, api.TargetTypeForm, formID, api.PermissionLevelUse)
	tenant.SetPermission(t, groupID, api.TargetTypeForm, formID, api.PermissionLevelUse)
	recordtest.Update[api.TeamUser](t, tenant.Admin, userPath, api.UpdateUserRequest{Role: api.RoleAdmin, GroupIds: []uuid.UUID{groupID}, Revision: 1})
	tenant.Admin.Send(t, http.MethodPost, userPath+"/deactivate", nil).RequireStatus(t, http.StatusOK)
	tenant.Admin.Send(t, http.MethodDelete, "/groups/"+groupID.String(), nil).RequireStatus(t, http.StatusNoContent)

	actual := getActions(listEvents(t, tenant, ""))

	slices.Reverse(actual)
	assert.Equal(t, []api.AuditAction{
		"tenant_created", "invitation_created", "invitation_link_created", "invitation_accepted", "signed_in", "group_created",
		"form_published", "permission_changed", "role_changed", "groups_changed", "user_deactivated", "group_deleted",
	}, actual)
}

func TestPermissionEventNamesActorTargetAndLevel(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	groupID, folderID := tenant.CreateGroup(t), recordtest.CreateFolder(t, tenant.Admin, nil).ID

	tenant.SetPermission(t, groupID, api.TargetTypeFolder, folderID, api.PermissionLevelRead)

	actual := tenant.ListAuditEvents(t, api.AuditActionPermissionChanged)
	require.Len(t, actual, 1)
	assert.Equal(t, "Test Admin", *actual[0].ActorName)
	assert.Equal(t, folderID, *actual[0].TargetID)
	assert.Equal(t, map[string]string{"groupId": groupID.String(), "level": "read"}, actual[0].Details)
}

func TestPagesCoverEveryEventOnce(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	for range 3 {
		tenant.CreateGroup(t)
	}
	expected := listEvents(t, tenant, "").Events

	first := listEvents(t, tenant, "limit=2")
	tenant.CreateGroup(t)
	second := listEvents(t, tenant, "limit=2&cursor="+*first.NextCursor)

	assert.Equal(t, expected, slices.Concat(first.Events, second.Events))
	assert.Nil(t, second.NextCursor)
}

func TestEventsAreFilteredByActor(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)

	actual := getActions(listEvents(t, tenant, "actorId="+tenant.CreateMember(t).UserID.String()))

	assert.Equal(t, []api.AuditAction{api.AuditActionSignedIn, api.AuditActionInvitationAccepted}, actual)
}

package changefeed_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/recordtest"
)

// visibilityModel states the permission rules without user_access and sync_entries, so that the
// tests also catch a first sync that is wrong in the same way as an incremental one.
type visibilityModel struct {
	user        api.TeamUser
	permissions []api.Permission
	allRecords  map[uuid.UUID]any
}

func (s *scenario) newModel(t *testing.T, userID uuid.UUID) visibilityModel {
	t.Helper()
	allRecords := recordtest.SyncNewDevice(t, s.tenant.Admin).Records
	var rowCount int
	require.NoError(t, s.server.DB.Pool.QueryRow(t.Context(), `SELECT count(*) FROM (
		SELECT FROM forms UNION ALL SELECT FROM form_versions UNION ALL SELECT FROM folders UNION ALL SELECT FROM files UNION ALL
		SELECT FROM contact_groups UNION ALL SELECT FROM contacts UNION ALL SELECT FROM tasks UNION ALL SELECT FROM tenant_profiles
	) AS all_rows`).Scan(&rowCount))
	require.Len(t, allRecords, rowCount, "an admin receives every row")
	return visibilityModel{user: s.getUser(t, userID), permissions: s.listPermissions(t), allRecords: allRecords}
}

// hasLevel reports whether the user has one of levels on a target, or any level if none is given.
func (m visibilityModel) hasLevel(targetType api.TargetType, targetID uuid.UUID, levels ...api.PermissionLevel) bool {
	return m.user.Role == api.RoleAdmin || slices.ContainsFunc(m.permissions, func(permission api.Permission) bool {
		return slices.Contains(m.user.GroupIds, permission.GroupID) && permission.TargetType == targetType &&
			slices.Contains(m.listAncestry(targetID), permission.TargetID) && (len(levels) == 0 || slices.Contains(levels, permission.Level))
	})
}

// listAncestry returns targetID and, for a folder, the ids of its ancestors.
func (m visibilityModel) listAncestry(targetID uuid.UUID) []uuid.UUID {
	if folder, isFolder := m.allRecords[targetID].(api.Folder); isFolder && folder.ParentID != nil {
		return append(m.listAncestry(*folder.ParentID), targetID)
	}
	return []uuid.UUID{targetID}
}

func (m visibilityModel) isVisible(record any) bool {
	targetID := getTargetID(record)
	switch record := record.(type) {
	case api.Form:
		if record.Version == 0 {
			return m.hasLevel("form", targetID, "manage")
		}
		return m.hasLevel("form", targetID) || m.hasLevel("submissions", targetID)
	case api.FormVersion:
		return m.hasLevel("form", targetID) || m.hasLevel("submissions", targetID)
	case api.Task:
		isAssigned := record.AssigneeID == m.user.ID && record.Status == api.TaskStatusOpen
		return (isAssigned && m.hasLevel("form", targetID)) || m.hasLevel("submissions", targetID, "manage")
	case api.Folder, api.FileEntry:
		return m.hasLevel("folder", targetID)
	case api.ContactGroup, api.Contact:
		return m.hasLevel("contactGroup", targetID)
	default:
		return true
	}
}

func (m visibilityModel) listVisibleRecords() map[uuid.UUID]any {
	visible := maps.Clone(m.allRecords)
	maps.DeleteFunc(visible, func(_ uuid.UUID, record any) bool { return !m.isVisible(record) })
	return visible
}

// getTargetID returns the form, folder or contact group whose permissions apply to record.
func getTargetID(record any) uuid.UUID {
	switch record := record.(type) {
	case api.Form:
		return record.ID
	case api.FormVersion:
		return record.FormID
	case api.Task:
		return record.FormID
	case api.Folder:
		return record.ID
	case api.FileEntry:
		return record.FolderID
	case api.ContactGroup:
		return record.ID
	case api.Contact:
		return record.ContactGroupID
	default:
		return uuid.Nil
	}
}

// requireCorrectState syncs device and compares it with a first sync and with the model.
func (s *scenario) requireCorrectState(t *testing.T, device *recordtest.Device) {
	t.Helper()
	device.Sync(t)
	fresh := recordtest.SyncNewDevice(t, device.Client)
	require.Equal(t, fresh.Records, device.Records)
	require.Equal(t, fresh.Permissions, device.Permissions)

	expected := s.newModel(t, device.Client.UserID).listVisibleRecords()
	for _, submission := range s.listSubmissions(t) {
		// A submission that was superseded earlier keeps its review record after it becomes current again.
		hasReview := submission.ReviewState != api.ReviewStatePending || !submission.IsCurrent || device.Records[submission.ID] != nil
		if submission.UserID == device.Client.UserID && hasReview {
			expected[submission.ID] = api.Review{
				ID: submission.ID, FormID: submission.FormID, FormVersion: submission.FormVersion, RootID: submission.RootID,
				IsCurrent: submission.IsCurrent, ReviewState: submission.ReviewState, ReviewComment: submission.ReviewComment,
				ReviewerName: submission.ReviewerName, ReviewedAt: submission.ReviewedAt, Revision: submission.Revision, ReceivedAt: submission.ReceivedAt,
			}
		}
	}
	require.Equal(t, expected, device.Records)
}

package changefeed_test

import (
	"bytes"
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/recordtest"
)

// A seed fixes the random choices of each writer. The interleaving of the writers varies between runs.

func TestAnIncrementalSyncEndsInTheStateOfAFirstSync(t *testing.T) {
	runWithSeeds(t, []uint64{1, 2, 3, 4}, func(t *testing.T, s *scenario) {
		t.Helper()
		// A later change can repair a missed one, so the state is checked after every short round.
		for range roundCount {
			s.runWriters(t)
			for _, device := range s.devices {
				s.requireCorrectState(t, device)
			}
		}
	})
}

func TestAGrantDeliversTheRecordsOfItsTargetAndNoOthers(t *testing.T) {
	runWithSeeds(t, []uint64{5, 6}, func(t *testing.T, s *scenario) {
		t.Helper()
		device, groupID := s.devices[2], s.tenant.CreateGroup(t)
		s.assignMember(t, device.Client.UserID, groupID)
		device.Sync(t)
		w := s.newWriter(t, s.random.Uint64())
		for range 12 {
			grant := w.pickGrant()
			s.tenant.SetPermission(t, groupID, grant.TargetType, grant.TargetID, *grant.Level)

			delivered := device.Sync(t)

			model := s.newModel(t, device.Client.UserID)
			for _, record := range delivered {
				require.Contains(t, model.listAncestry(getTargetID(record)), grant.TargetID)
			}
			s.requireCorrectState(t, device)
		}
	})
}

func TestARevocationRemovesRecordsAndFilesButNotOwnSubmissions(t *testing.T) {
	runWithSeeds(t, []uint64{7, 8}, func(t *testing.T, s *scenario) {
		t.Helper()
		for _, device := range s.devices {
			device.Sync(t)
			previous := maps.Clone(device.Records)

			s.assignMember(t, device.Client.UserID)

			s.requireCorrectState(t, device)
			assert.Empty(t, device.Permissions)
			for _, record := range previous {
				if file, isFile := record.(api.FileEntry); isFile {
					assert.Equal(t, http.StatusNotFound, recordtest.DownloadBlob(t, device.Client, file.BlobID))
				}
			}
		}
		for _, submission := range s.listSubmissions(t) {
			submitter := s.getMember(submission.UserID)
			assert.Equal(t, submission, recordtest.GetSubmission(t, submitter, submission.ID))
			recordtest.Get[api.PublishedForm](t, submitter, fmt.Sprintf("/forms/%s/versions/%d", submission.FormID, submission.FormVersion))
			for _, blobID := range submission.Attachments {
				assert.Equal(t, http.StatusOK, recordtest.DownloadBlob(t, submitter, blobID))
			}
		}
	})
}

func TestANewEpochBringsDevicesBackToARestoredState(t *testing.T) {
	// Parents come before the tables that reference them.
	tables := []string{
		"tenant_clocks", "group_members", "permissions", "blobs", "user_access", "sync_entries", "tenant_profiles", "forms",
		"form_drafts", "form_versions", "submissions", "tasks", "folders", "files", "contact_groups", "contacts",
	}
	runWithSeeds(t, []uint64{9, 10}, func(t *testing.T, s *scenario) {
		t.Helper()
		restoreBackup := createBackup(t, s.server, tables)
		s.runWriters(t)

		restoreBackup()
		s.server.Execute(t, "UPDATE server_state SET epoch = gen_random_uuid()")

		for _, device := range s.devices {
			require.True(t, device.SyncPage(t).IsReset)
			s.requireCorrectState(t, device)
		}
	})
}

// createBackup copies tables and the roles of the users, and returns a function that restores them.
func createBackup(t *testing.T, server *apitest.Server, tables []string) (restoreBackup func()) {
	t.Helper()
	server.Execute(t, "CREATE TABLE backup_users AS SELECT id, role FROM users")
	copies := make([]bytes.Buffer, len(tables))
	connection, err := server.DB.Pool.Acquire(t.Context())
	require.NoError(t, err)
	defer connection.Release()
	for index, table := range tables {
		_, err := connection.Conn().PgConn().CopyTo(t.Context(), &copies[index], "COPY "+table+" TO STDOUT")
		require.NoError(t, err)
	}
	return func() {
		server.Execute(t, "UPDATE users SET role = backup_users.role FROM backup_users WHERE backup_users.id = users.id")
		server.Execute(t, "TRUNCATE "+strings.Join(tables, ", "))
		connection, err := server.DB.Pool.Acquire(t.Context())
		require.NoError(t, err)
		defer connection.Release()
		for index, table := range tables {
			_, err := connection.Conn().PgConn().CopyFrom(t.Context(), &copies[index], "COPY "+table+" FROM STDIN")
			require.NoError(t, err)
		}
	}
}

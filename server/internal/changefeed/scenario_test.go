package changefeed_test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/recordtest"
)

const (
	writerCount         = 3
	operationsPerWriter = 10
	roundCount          = 6
)

// scenario is a tenant whose records, permissions and roles concurrent writers change at random.
type scenario struct {
	server   *apitest.Server
	tenant   *apitest.Tenant
	groupIDs []uuid.UUID
	members  []*apitest.Client
	// devices holds one device for each member. Their small pages let writes fall between pages.
	devices []*recordtest.Device
	random  *rand.Rand
}

// runWithSeeds runs check once for each seed, after some rounds of random writes.
func runWithSeeds(t *testing.T, seeds []uint64, check func(t *testing.T, s *scenario)) {
	t.Helper()
	t.Parallel()
	for _, seed := range seeds {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			s := newScenario(t, seed)
			for range roundCount / 2 {
				s.runWriters(t)
			}
			check(t, s)
		})
	}
}

func newScenario(t *testing.T, seed uint64) *scenario {
	t.Helper()
	server := apitest.NewServer(t)
	s := &scenario{server: server, tenant: server.CreateTenant(t), random: rand.New(rand.NewPCG(seed, 0))}
	admin := s.tenant.Admin
	for index := range 3 {
		form := recordtest.CreatePublishedForm(t, admin)
		member, groupID := recordtest.CreateMemberWith(t, s.tenant, "form", form.ID, "use")
		recordtest.Create[api.Task](t, admin, "/tasks", recordtest.NewTaskRequest(form.ID, member.UserID))
		recordtest.Submit(t, member, recordtest.NewSubmissionRequest(form.ID, member.UploadBlob(t)))
		folder, contactGroup := recordtest.CreateFolder(t, admin, nil), recordtest.CreateContactGroup(t, admin)
		recordtest.CreateFile(t, admin, recordtest.CreateFolder(t, admin, &folder.ID).ID)
		recordtest.CreateContacts(t, admin, contactGroup.ID, 5)
		s.tenant.SetPermission(t, groupID, "folder", folder.ID, "read")
		s.tenant.SetPermission(t, groupID, "contactGroup", contactGroup.ID, "read")
		s.members, s.groupIDs = append(s.members, member), append(s.groupIDs, groupID)
		s.devices = append(s.devices, &recordtest.Device{Client: member, PageLimit: 1 + 2*index})
	}
	return s
}

func (s *scenario) newWriter(t *testing.T, seed uint64) *writer {
	t.Helper()
	return &writer{scenario: s, t: t, random: rand.New(rand.NewPCG(seed, 0)), device: recordtest.SyncNewDevice(t, s.tenant.Admin)}
}

// runWriters applies random operations from several goroutines, while every device fetches pages.
// The devices stop wherever they are, possibly between two pages.
func (s *scenario) runWriters(t *testing.T) {
	t.Helper()
	var writers, readers sync.WaitGroup
	for range writerCount {
		seed := s.random.Uint64()
		writers.Go(func() {
			t.Run("writer", func(t *testing.T) { s.newWriter(t, seed).applyOperations(operationsPerWriter) })
		})
	}
	ctx, stopReaders := context.WithCancel(t.Context())
	for _, device := range s.devices {
		readers.Go(func() {
			t.Run("reader", func(t *testing.T) {
				for ctx.Err() == nil {
					device.SyncPage(t)
					time.Sleep(5 * time.Millisecond)
				}
			})
		})
	}
	writers.Wait()
	stopReaders()
	readers.Wait()
}

func (s *scenario) getMember(userID uuid.UUID) *apitest.Client {
	return s.members[slices.IndexFunc(s.members, func(member *apitest.Client) bool { return member.UserID == userID })]
}

func (s *scenario) getUser(t *testing.T, userID uuid.UUID) api.TeamUser {
	t.Helper()
	users := recordtest.Get[api.UserList](t, s.tenant.Admin, "/users").Users
	return users[slices.IndexFunc(users, func(user api.TeamUser) bool { return user.ID == userID })]
}

// assignMember gives a user the role member and exactly these groups.
func (s *scenario) assignMember(t *testing.T, userID uuid.UUID, groupIDs ...uuid.UUID) {
	t.Helper()
	recordtest.Update[api.TeamUser](t, s.tenant.Admin, "/users/"+userID.String(), api.UpdateUserRequest{
		Role: api.RoleMember, GroupIds: append([]uuid.UUID{}, groupIDs...), Revision: s.getUser(t, userID).Revision,
	})
}

func (s *scenario) listPermissions(t *testing.T) []api.Permission {
	t.Helper()
	return recordtest.Get[api.PermissionList](t, s.tenant.Admin, "/permissions").Permissions
}

func (s *scenario) listSubmissions(t *testing.T) []api.Submission {
	t.Helper()
	return recordtest.Get[api.SubmissionExportPage](t, s.tenant.Admin, "/submissions/export").Submissions
}

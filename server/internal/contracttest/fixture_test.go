package contracttest

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/recordtest"
)

// fixture creates fresh records in one tenant. The level of grant on each new target goes to
// the group of member.
type fixture struct {
	server  *apitest.Server
	tenant  *apitest.Tenant
	admin   *apitest.Client
	member  *apitest.Client
	groupID uuid.UUID
	grant   grant
	// caller sends the request, and uploads the blobs that it refers to.
	caller *apitest.Client
}

type grant struct {
	targetType api.TargetType
	level      api.PermissionLevel
}

// newFixture starts with one record of each kind, so that no list is empty and member holds its level.
func newFixture(t *testing.T, server *apitest.Server, memberGrant grant) *fixture {
	t.Helper()
	tenant := server.CreateTenant(t)
	f := &fixture{server: server, tenant: tenant, admin: tenant.Admin, caller: tenant.Admin, groupID: tenant.CreateGroup(t), grant: memberGrant}
	f.member = tenant.CreateMember(t, f.groupID)
	f.createSubmission(t)
	f.createTask(t)
	f.createFile(t)
	f.createContact(t)
	return f
}

func (f *fixture) applyGrant(t *testing.T, targetID uuid.UUID, targetTypes ...api.TargetType) {
	t.Helper()
	if slices.Contains(targetTypes, f.grant.targetType) {
		f.tenant.SetPermission(t, f.groupID, f.grant.targetType, targetID, f.grant.level)
	}
}

func (f *fixture) createDraftForm(t *testing.T) api.Form {
	t.Helper()
	form := recordtest.CreateDraftForm(t, f.admin)
	f.applyGrant(t, form.ID, api.TargetTypeForm, api.TargetTypeSubmissions)
	return form
}

func (f *fixture) createForm(t *testing.T) api.Form {
	t.Helper()
	return recordtest.PublishForm(t, f.admin, f.createDraftForm(t)).Form
}

func (f *fixture) createSubmission(t *testing.T) api.Submission {
	t.Helper()
	receipt := recordtest.Submit(t, f.admin, recordtest.NewSubmissionRequest(f.createForm(t).ID, f.admin.UploadBlob(t)))
	return recordtest.GetSubmission(t, f.admin, receipt.ID)
}

func (f *fixture) createTask(t *testing.T) api.Task {
	t.Helper()
	return recordtest.Create[api.Task](t, f.admin, "/tasks", recordtest.NewTaskRequest(f.createForm(t).ID, f.admin.UserID))
}

func (f *fixture) createFolder(t *testing.T) api.Folder {
	t.Helper()
	folder := recordtest.CreateFolder(t, f.admin, nil)
	f.applyGrant(t, folder.ID, api.TargetTypeFolder)
	return folder
}

func (f *fixture) createFile(t *testing.T) api.FileEntry {
	t.Helper()
	return recordtest.CreateFile(t, f.admin, f.createFolder(t).ID)
}

func (f *fixture) createContactGroup(t *testing.T) api.ContactGroup {
	t.Helper()
	group := recordtest.CreateContactGroup(t, f.admin)
	f.applyGrant(t, group.ID, api.TargetTypeContactGroup)
	return group
}

func (f *fixture) createContact(t *testing.T) api.Contact {
	t.Helper()
	return recordtest.CreateContacts(t, f.admin, f.createContactGroup(t).ID, 1)[0]
}

// uploadBlob ignores the result, because a caller without a valid session cannot upload.
func (f *fixture) uploadBlob(t *testing.T) uuid.UUID {
	t.Helper()
	blobID := uuid.New()
	f.caller.Send(t, http.MethodPut, "/blobs/"+blobID.String(), apitest.NewBlobContent(apitest.BlobBytes))
	return blobID
}

// dumpRows returns the text of all rows of the tenant, without what background jobs change.
func (f *fixture) dumpRows(t *testing.T) string {
	t.Helper()
	rows, err := f.server.DB.Pool.Query(t.Context(), `
		SELECT format('SELECT to_jsonb(entry) FROM %I AS entry WHERE tenant_id = $1', attrelid::regclass)
		FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid WHERE attname = 'tenant_id' AND relkind = 'r'`)
	require.NoError(t, err)
	queries, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	var dump string
	require.NoError(t, f.server.DB.Pool.QueryRow(t.Context(), `
		SELECT string_agg(content, E'\n' ORDER BY content)
		FROM (`+strings.Join(queries, " UNION ALL ")+`) AS tenant_rows (entry),
			LATERAL (SELECT (entry - '{delivery_state, last_seen_at, used_bytes}'::text[])::text AS content) AS stable
		WHERE entry->>'unowned_since' IS DISTINCT FROM '-infinity'`, f.tenant.ID).Scan(&dump))
	return dump
}

func loadDocument(t *testing.T) *openapi3.T {
	t.Helper()
	document, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	require.NoError(t, err)
	return document
}

// loadRoutes returns the routes of the contract by operationId.
func loadRoutes(t *testing.T) map[string]*routers.Route {
	t.Helper()
	document := loadDocument(t)
	routes := map[string]*routers.Route{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[operation.OperationID] = &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return routes
}

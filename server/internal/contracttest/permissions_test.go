package contracttest

import (
	"bytes"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"regexp"
	"slices"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
)

var (
	uuidPattern     = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)
	envelopePattern = regexp.MustCompile(`v1:[\w+/]{16}:`)
)

func TestEveryOperationAgainstEveryCaller(t *testing.T) {
	t.Parallel()
	routes := loadRoutes(t)
	kinds := slices.AppendSeq([]callerKind{admin, anonymous, deactivatedAdmin, otherTenantAdmin, expiredTrialAdmin}, maps.Keys(memberGrants))
	for _, kind := range kinds {
		t.Run(string(kind), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, apitest.NewServer(t), memberGrants[kind])
			signIn := prepareCaller(t, f, kind)
			for _, operation := range operations {
				t.Run(operation.name, func(t *testing.T) {
					// Some operations end sessions, so each gets new ones.
					*f.admin = *f.server.SignIn(t, f.admin.Email)
					f.caller = signIn(t)
					checkOperation(t, f, kind, operation, routes[operation.getID()])
				})
			}
		})
	}
}

// prepareCaller returns a function that gives a client of the kind.
func prepareCaller(t *testing.T, f *fixture, kind callerKind) func(*testing.T) *apitest.Client {
	t.Helper()
	email := f.member.Email
	switch kind {
	case anonymous:
		return func(*testing.T) *apitest.Client { return f.server.Anonymous() }
	case deactivatedAdmin:
		user := f.tenant.CreateMember(t)
		path := "/users/" + user.UserID.String()
		f.admin.Send(t, http.MethodPut, path, api.UpdateUserRequest{Role: api.RoleAdmin, GroupIds: []uuid.UUID{}, Revision: 1}).RequireStatus(t, http.StatusOK)
		f.admin.Send(t, http.MethodPost, path+"/deactivate", nil).RequireStatus(t, http.StatusOK)
		return func(*testing.T) *apitest.Client { return user }
	case otherTenantAdmin:
		email = f.server.CreateTenant(t).Admin.Email
	case admin, expiredTrialAdmin:
		email = f.admin.Email
	}
	return func(t *testing.T) *apitest.Client { return f.server.SignIn(t, email) }
}

func checkOperation(t *testing.T, f *fixture, kind callerKind, operation operation, route *routers.Route) {
	t.Helper()
	request := operation.buildRequest(t, f)
	if kind == expiredTrialAdmin {
		f.tenant.ExpireTrial(t)
		defer f.server.Execute(t, "UPDATE tenants SET trial_ends_at = now() + interval '14 days' WHERE id = $1", f.tenant.ID)
	}
	expected := operation.getExpectedOutcome(kind)
	if operation.name == "openNotificationSocket" {
		assert.Equal(t, expected, openSocket(t, f.server.URL+route.Path, f.caller.Token))
		return
	}
	isForeign := kind == otherTenantAdmin && !operation.policy.isPublic
	var rowsBefore string
	if expected != success || isForeign {
		rowsBefore = f.dumpRows(t)
	}

	response := f.caller.Send(t, route.Method, request.buildPath(route), request.body)

	if expected == success {
		require.Less(t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	} else {
		response.RequireError(t, expected)
	}
	requireContractResponse(t, route, response)
	if rowsBefore != "" {
		assert.Equal(t, rowsBefore, f.dumpRows(t), "the request must not change the tenant")
	}
	if isForeign && expected == success {
		for _, id := range uuidPattern.FindAllString(string(response.Body), -1) {
			assert.NotContains(t, rowsBefore, id, "the response must not name a record of another tenant")
		}
	}
	if kind == memberWithoutLevel {
		assert.NotRegexp(t, envelopePattern, string(response.Body), "the response must not hold a record")
	}
}

func requireContractResponse(t *testing.T, route *routers.Route, response *apitest.Response) {
	t.Helper()
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: httptest.NewRequestWithContext(t.Context(), route.Method, "/", nil), Route: route,
		},
		Status: response.Status,
		Header: response.Header,
		Body:   io.NopCloser(bytes.NewReader(response.Body)),
	}))
}

func openSocket(t *testing.T, url, token string) apperror.Code {
	t.Helper()
	connection, _, err := websocket.Dial(t.Context(), url, nil) //nolint:bodyclose // Dial closes the body.
	require.NoError(t, err)
	defer func() { _ = connection.CloseNow() }()
	authentication := api.SocketAuthentication{Type: api.SocketAuthenticationTypeAuthenticate, Token: token, Topics: []api.Topic{api.TopicSync}}
	require.NoError(t, wsjson.Write(t.Context(), connection, authentication))
	err = wsjson.Read(t.Context(), connection, &api.SocketMessage{})
	if websocket.CloseStatus(err) == 4401 {
		return socketClosed
	}
	require.NoError(t, err)
	return success
}

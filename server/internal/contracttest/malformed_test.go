package contracttest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
)

var (
	malformedBodies = []string{"", "{", "null", "[]", "{}", `"text"`, "\xff\xfe", "<html>", strings.Repeat("[", 15_000)}
	// Each text is malformed for most properties and parameters, and an edge case for the rest.
	unusualTexts = []string{
		"", " ", "a\x00b", "a\x00b@example.com", "\xff\xfe", "'; --", "-1", "2147483648", "99999999999999999999", "1e999", "Local",
		"0000-01-01", "2027-02-30", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", uuid.Nil.String(), uuid.Max.String(),
		"v1::", strings.Repeat("ä", 3000),
	}
	unusualJSON = []string{"null", "true", "0", "-1", "1.5", "2147483647", "9223372036854775807", "1e400", "[]", "[null]", "[[]]", "{}", `"\ud800"`}
)

// runForOperations runs check for the operations that match, with one server for each of the three tables.
func runForOperations(t *testing.T, isMatch func(*routers.Route) bool, check func(t *testing.T, f *fixture, operation operation, route *routers.Route)) {
	t.Helper()
	routes := loadRoutes(t)
	for name, table := range map[string][]operation{"accounts": accountOperations, "forms": formOperations, "documents": documentAndContactOperations} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, apitest.NewServer(t), grant{})
			for _, operation := range table {
				if route := routes[operation.getID()]; isMatch(route) {
					t.Run(operation.name, func(t *testing.T) { check(t, f, operation, route) })
				}
			}
		})
	}
}

func getBodySchema(route *routers.Route) *openapi3.Schema {
	if body := route.Operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		return body.Value.Content["application/json"].Schema.Value
	}
	return nil
}

func hasBody(route *routers.Route) bool          { return route.Operation.RequestBody != nil }
func hasJSONBody(route *routers.Route) bool      { return getBodySchema(route) != nil }
func hasPathParameter(route *routers.Route) bool { return len(route.PathItem.Parameters) > 0 }

func hasQueryParameter(route *routers.Route) bool {
	return slices.ContainsFunc(route.Operation.Parameters, func(parameter *openapi3.ParameterRef) bool {
		return parameter.Value.In == openapi3.ParameterInQuery
	})
}

func assertClientError(t *testing.T, response *apitest.Response, input string) {
	t.Helper()
	if assert.Equal(t, 4, response.Status/100, "status %d for %.100q: %.200s", response.Status, input, response.Body) {
		assert.True(t, apitest.Decode[api.Error](t, response).Code.Valid())
	}
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	runForOperations(t, hasBody, func(t *testing.T, f *fixture, operation operation, route *routers.Route) {
		request := operation.buildRequest(t, f)
		for _, body := range malformedBodies {
			assertClientError(t, f.admin.Send(t, route.Method, request.buildPath(route), []byte(body)), body)
		}
		if hasJSONBody(route) {
			response := f.admin.WithHeader("Content-Type", "text/html").Send(t, route.Method, request.buildPath(route), request.body)
			assertClientError(t, response, "Content-Type")
		}
	})
}

func TestMalformedPathParameterIsRefused(t *testing.T) {
	t.Parallel()
	runForOperations(t, hasPathParameter, func(t *testing.T, f *fixture, operation operation, route *routers.Route) {
		for _, parameter := range route.PathItem.Parameters {
			request := operation.buildRequest(t, f)
			for _, text := range []string{"x", "0", "-1", "a\x00b", "\xff", "../x", "2147483648", "99999999999999999999"} {
				malformedRoute := routers.Route{Path: strings.Replace(route.Path, "{"+parameter.Value.Name+"}", url.PathEscape(text), 1)}
				assertClientError(t, f.admin.Send(t, route.Method, request.buildPath(&malformedRoute), request.body), text)
			}
		}
	})
}

func TestUnusualQueryParameterIsNoServerError(t *testing.T) {
	t.Parallel()
	runForOperations(t, hasQueryParameter, func(t *testing.T, f *fixture, operation operation, route *routers.Route) {
		valid := operation.buildRequest(t, f)
		for _, parameter := range route.Operation.Parameters {
			for _, text := range unusualTexts {
				query, err := url.ParseQuery(valid.query)
				require.NoError(t, err)
				query.Set(parameter.Value.Name, text)
				response := f.admin.Send(t, route.Method, request{id: valid.id, query: query.Encode()}.buildPath(route), nil)
				if response.Status >= http.StatusBadRequest {
					assertClientError(t, response, query.Encode())
				}
			}
		}
	})
}

func TestUnusualPropertyIsNoServerError(t *testing.T) {
	t.Parallel()
	values := slices.Clone(unusualJSON)
	for _, text := range unusualTexts {
		encoded, err := json.Marshal(text)
		require.NoError(t, err)
		values = append(values, string(encoded), fmt.Sprintf("[%s,%[1]s]", encoded))
	}
	runForOperations(t, hasJSONBody, func(t *testing.T, f *fixture, operation operation, route *routers.Route) {
		valid := operation.buildRequest(t, f)
		for name := range getBodySchema(route).Properties {
			for _, value := range values {
				response := f.admin.Send(t, route.Method, valid.buildPath(route), replaceProperty(t, valid.body, name, value))
				if response.Status >= http.StatusBadRequest {
					assertClientError(t, response, name+": "+value)
					continue
				}
				// The request has used up its records, and may have changed the password.
				f.server.Execute(t, "UPDATE users SET password_hash = (SELECT password_hash FROM users WHERE id = $1) WHERE id = $2", f.member.UserID, f.admin.UserID)
				valid = operation.buildRequest(t, f)
			}
		}
	})
}

func TestPropertyInOtherCaseCannotBypassValidation(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateTenant(t).Admin
	body := `{"emails": ["worker@example.com"], "groupIds": [], "role": "member", "ROLE": "owner"}`

	actual := apitest.Decode[api.CreateInvitationsResult](t, admin.Send(t, http.MethodPost, "/auth/invite", []byte(body)))

	assert.Equal(t, api.RoleMember, actual.Invitations[0].Role)
}

func replaceProperty(t *testing.T, body any, name, value string) map[string]json.RawMessage {
	t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	var properties map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(encoded, &properties))
	properties[name] = json.RawMessage(value)
	return properties
}

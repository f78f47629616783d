package contracttest

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/apitest"
)

// serializeRequest returns the path and the JSON body as one text, so that its ids can be replaced.
func serializeRequest(t *testing.T, request request, route *routers.Route) string {
	t.Helper()
	body, err := json.Marshal(request.body)
	require.NoError(t, err)
	return request.buildPath(route) + "\n" + string(body)
}

// An admin sends a valid request for their own tenant in which a single id belongs to another tenant.
func TestNoIDCanReferToAnotherTenant(t *testing.T) {
	t.Parallel()
	routes := loadRoutes(t)
	server := apitest.NewServer(t)
	own, foreign := newFixture(t, server, grant{}), newFixture(t, server, grant{})
	for _, operation := range operations {
		route := routes[operation.getID()]
		foreignIDs := uuidPattern.FindAllString(serializeRequest(t, operation.buildRequest(t, foreign), route), -1)
		foreignRows := foreign.dumpRows(t)
		for index, foreignID := range foreignIDs {
			if !strings.Contains(foreignRows, foreignID) {
				continue // The request would have created this record.
			}
			t.Run(operation.name, func(t *testing.T) {
				text := serializeRequest(t, operation.buildRequest(t, own), route)
				ownID := uuidPattern.FindAllString(text, -1)[index]
				path, body, _ := strings.Cut(strings.Replace(text, ownID, foreignID, 1), "\n")

				response := own.admin.Send(t, route.Method, path, []byte(body))

				assert.Contains(t, []int{http.StatusNotFound, http.StatusConflict}, response.Status, "id %d: %s", index, response.Body)
				assert.Equal(t, foreignRows, foreign.dumpRows(t))
				assert.NotContains(t, own.dumpRows(t), foreignID)
			})
		}
	}
}

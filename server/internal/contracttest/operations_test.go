package contracttest

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/sliceutil"
)

// operation is a row of the table that drives the tests of this package.
type operation struct {
	// name is the operationId, optionally followed by a slash and a variant.
	name       string
	policy     policy
	afterTrial apperror.Code
	// buildRequest creates fresh records, and returns a request that succeeds for the tenant's admin.
	buildRequest func(t *testing.T, f *fixture) request
}

var operations = slices.Concat(accountOperations, formOperations, documentAndContactOperations)

func (o operation) getID() string {
	operationID, _, _ := strings.Cut(o.name, "/")
	return operationID
}

// request holds the variable parts of a request. The contract supplies its method and path.
type request struct {
	id    uuid.UUID
	query string
	body  any
}

func buildEmptyRequest(*testing.T, *fixture) request {
	return request{}
}

func (r request) buildPath(route *routers.Route) string {
	return strings.NewReplacer("{id}", r.id.String(), "{version}", "1").Replace(route.Path) + "?" + r.query
}

func TestEveryOperationHasARow(t *testing.T) {
	t.Parallel()
	expected := slices.Collect(maps.Keys(loadRoutes(t)))

	assert.ElementsMatch(t, expected, sliceutil.Unique(sliceutil.Map(operations, operation.getID)))
}

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	t.Parallel()
	for _, code := range loadDocument(t).Components.Schemas["ErrorCode"].Value.Enum {
		assert.NotZero(t, apperror.Code(code.(string)).HTTPStatus(), code)
	}
}

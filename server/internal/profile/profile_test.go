package profile_test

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

func TestTheProfileReachesEveryMember(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)

	profile := recordtest.Update[api.TenantProfile](t, tenant.Admin, "/tenant/profile", api.UpdateTenantProfileRequest{Payload: apitest.NewEnvelope()})

	assert.Equal(t, map[uuid.UUID]any{tenant.ID: profile}, recordtest.SyncNewDevice(t, tenant.CreateMember(t)).Records)
}

func TestAStaleRevisionConflicts(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateTenant(t).Admin
	body := api.UpdateTenantProfileRequest{Payload: apitest.NewEnvelope()}
	recordtest.Update[api.TenantProfile](t, admin, "/tenant/profile", body)

	admin.Send(t, http.MethodPut, "/tenant/profile", body).RequireError(t, apperror.CodeRevisionConflict)
}

package app_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/database/dbtest"
)

const pollInterval = 20 * time.Millisecond

func TestDatabaseRestartGivesClearErrorAndRecovers(t *testing.T) {
	t.Parallel()
	proxy := dbtest.NewProxy(t, dbtest.NewURL(t))
	server := apitest.NewServer(t, func(settings *config.Config) { settings.DatabaseURL = proxy.URL })
	tenant := server.CreateTenant(t)

	proxy.Stop()
	// The first requests meet broken pooled connections, and the later ones a failed connect.
	for range 8 {
		tenant.Admin.Send(t, http.MethodGet, "/sync", nil).RequireError(t, apperror.CodeUnavailable)
	}
	server.Anonymous().SendSignIn(t, tenant.Admin.Email, apitest.Password).RequireError(t, apperror.CodeUnavailable)
	server.Anonymous().Send(t, http.MethodGet, "/readyz", nil).RequireError(t, apperror.CodeUnavailable)
	server.Anonymous().Send(t, http.MethodGet, "/healthz", nil).RequireStatus(t, http.StatusOK)

	proxy.Start()
	require.Eventually(t, func() bool {
		return server.Anonymous().Send(t, http.MethodGet, "/readyz", nil).Status == http.StatusOK
	}, apitest.WaitTimeout, pollInterval)
	tenant.Admin.Send(t, http.MethodGet, "/sync", nil).RequireStatus(t, http.StatusOK)
	assert.NotEmpty(t, server.SMTP.WaitForMail(t, tenant.Invite(t).Email).GetCode(t), "jobs run again")
}

func TestShutdownFinishesRunningUpload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	content := apitest.NewBlobContent(1000)
	upload := server.CreateTenant(t).Admin.StartRawRequest(t, http.MethodPut, "/blobs/"+uuid.NewString(), "Content-Length: 1000")
	upload.SendBytes(t, content[:500])
	require.Eventually(t, func() bool { return len(server.ListBlobFiles(t)) == 1 }, apitest.WaitTimeout, pollInterval)

	go server.Stop()
	require.Eventually(t, func() bool { return strings.Contains(server.GetLog(), "shutting down") }, apitest.WaitTimeout, pollInterval)
	upload.SendBytes(t, content[500:])

	upload.ReadResponse(t).RequireStatus(t, http.StatusOK)
}

package tenant_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/tenant"
)

func closeSignUp(settings *config.Config) {
	settings.IsSignUpOpen = false
}

func sendSignUp(t *testing.T, server *apitest.Server, edit func(*api.CreateTenantRequest)) *apitest.Response {
	t.Helper()
	request := apitest.NewTenantRequest()
	edit(&request)
	return server.Anonymous().Send(t, http.MethodPost, "/tenants", request)
}

func createSignUpCode(t *testing.T, server *apitest.Server) *string {
	t.Helper()
	link, err := tenant.CreateSignUpLink(t.Context(), server.DB, server.Config.PublicURL)
	require.NoError(t, err)
	parsed, err := url.Parse(link)
	require.NoError(t, err)
	return new(parsed.Query().Get("code"))
}

func TestSignUpStartsTrialOf14Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := apitest.Decode[api.Session](t, sendSignUp(t, server, func(*api.CreateTenantRequest) {})).Tenant

	assert.Equal(t, api.TenantStatusTrial, actual.Status)
	assert.Equal(t, 14*24*time.Hour, actual.TrialEndsAt.Sub(actual.CreatedAt))
	assert.Equal(t, server.Config.OperatorContact, actual.OperatorContact)
}

func TestRefusedSignUpLeavesNoTenant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	takenEmail := strings.ToUpper(server.CreateTenant(t).Admin.Email)

	sendSignUp(t, server, func(r *api.CreateTenantRequest) { r.Email = takenEmail }).RequireError(t, apperror.CodeEmailTaken)
	sendSignUp(t, server, func(r *api.CreateTenantRequest) { r.Email = "admin" }).RequireError(t, apperror.CodeInvalidRequest)
	sendSignUp(t, server, func(r *api.CreateTenantRequest) { r.Name = "  " }).RequireError(t, apperror.CodeInvalidRequest)
	sendSignUp(t, server, func(r *api.CreateTenantRequest) { r.Password = "short" }).RequireError(t, apperror.CodeInvalidPassword)

	summaries, err := server.DB.ListTenantSummaries(t.Context())
	require.NoError(t, err)
	assert.Len(t, summaries, 1)
}

func TestClosedSignUpNeedsValidCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, closeSignUp)
	expiredCode := createSignUpCode(t, server)
	server.Execute(t, "UPDATE sign_up_codes SET expires_at = now()")

	assert.False(t, apitest.Decode[api.PublicConfig](t, server.Anonymous().Send(t, http.MethodGet, "/config", nil)).IsSignUpOpen)
	sendSignUp(t, server, func(*api.CreateTenantRequest) {}).RequireError(t, apperror.CodeSignUpClosed)
	sendSignUp(t, server, func(r *api.CreateTenantRequest) { r.SignUpCode = expiredCode }).RequireError(t, apperror.CodeInvalidCode)
}

func TestSignUpCodeCreatesExactlyOneTenant(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, closeSignUp)
	code := createSignUpCode(t, server)
	sendSignUp(t, server, func(r *api.CreateTenantRequest) { r.SignUpCode, r.Email = code, "admin" }).RequireError(t, apperror.CodeInvalidRequest)

	actual := apitest.CountStatuses(6, func(int) *apitest.Response {
		return sendSignUp(t, server, func(r *api.CreateTenantRequest) { r.SignUpCode = code })
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusBadRequest: 5}, actual)
}

func TestExpiryNeedsNoJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expired := server.CreateTenant(t)

	expired.ExpireTrial(t)

	session := apitest.Decode[api.Session](t, server.Anonymous().SendSignIn(t, expired.Admin.Email, apitest.Password))
	assert.Equal(t, api.TenantStatusExpired, session.Tenant.Status)
}

func TestJobRecordsExpiryOfTrialsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expired, activated := server.CreateTenant(t), server.CreateTenant(t)
	require.NoError(t, tenant.Activate(t.Context(), server.DB, activated.ID))
	expired.ExpireTrial(t)
	activated.ExpireTrial(t)

	server.RunJob(t, tenant.TrialCheckArgs{})

	var actual []string
	require.NoError(t, server.DB.Pool.QueryRow(t.Context(), "SELECT array_agg(status ORDER BY created_at) FROM tenants").Scan(&actual))
	assert.Equal(t, []string{"expired", "active"}, actual)
}

func TestReminderGoesOnceToAdminsOfEndingTrials(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ending := server.CreateTenant(t)
	ending.CreateMember(t)
	server.CreateTenant(t)
	server.Execute(t, "UPDATE tenants SET trial_ends_at = now() + interval '2 days' WHERE id = $1", ending.ID)

	server.RunJob(t, tenant.TrialCheckArgs{})
	server.RunJob(t, tenant.TrialCheckArgs{})

	assert.Contains(t, server.SMTP.WaitForMail(t, ending.Admin.Email).Body, server.Config.OperatorContact)
	var jobCount int
	require.NoError(t, server.DB.Pool.QueryRow(t.Context(), "SELECT count(*) FROM river_job WHERE kind = 'trial_reminder_mail'").Scan(&jobCount))
	assert.Equal(t, 1, jobCount)
}

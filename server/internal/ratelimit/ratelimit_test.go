package ratelimit_test

import (
	"net/http"
	"net/netip"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/ratelimit"
)

const wrongPassword = "a wrong password"

func exhaustRule(t *testing.T, server *apitest.Server, rule ratelimit.Rule, subject string) {
	t.Helper()
	require.NoError(t, ratelimit.New(server.DB, 1).CountAttempts(t.Context(), rule, subject, rule.MaxCount))
}

func sendSignUp(t *testing.T, client *apitest.Client, forwardedFor string) *apitest.Response {
	t.Helper()
	return client.WithHeader("X-Forwarded-For", forwardedFor).Send(t, http.MethodPost, "/tenants", apitest.NewTenantRequest())
}

func trustLoopbackProxy(settings *config.Config) {
	settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
}

func TestSignInLimitHoldsAcrossReplicasForAnyAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithDefaultRateLimits)
	replicas := []*apitest.Server{server, server.StartReplica(t)}

	for _, email := range []string{server.CreateTenant(t).Admin.Email, apitest.NewEmail()} {
		actual := apitest.CountStatuses(16, func(index int) *apitest.Response {
			return replicas[index%2].Anonymous().SendSignIn(t, email, wrongPassword)
		})

		assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 6}, actual)
	}
}

func TestLimitEndsWithItsWindow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithDefaultRateLimits)
	admin := server.CreateTenant(t).Admin
	exhaustRule(t, server, ratelimit.PasswordPerAccount, admin.Email)

	response := admin.SendSignIn(t, admin.Email, apitest.Password)
	response.RequireError(t, apperror.CodeRateLimited)
	retryAfterSeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	server.Execute(t, "UPDATE rate_limit_counters SET expires_at = expires_at - $1 * interval '1 second'", retryAfterSeconds)

	admin.SendSignIn(t, admin.Email, apitest.Password).RequireStatus(t, http.StatusOK)
}

func TestCorrectPasswordsDoNotLockAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithDefaultRateLimits)
	admin := server.CreateTenant(t).Admin

	for range ratelimit.PasswordPerAccount.MaxCount + 1 {
		admin.SendSignIn(t, admin.Email, apitest.Password).RequireStatus(t, http.StatusOK)
	}
}

func TestEachRuleGuardsItsRoutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithDefaultRateLimits)
	tenant := server.CreateTenant(t)
	email, resendPath := tenant.Admin.Email, "/invitations/"+tenant.Invite(t).ID.String()+"/resend"
	const address = "127.0.0.1"
	var sessionID string
	require.NoError(t, server.DB.Pool.QueryRow(t.Context(), "SELECT id::text FROM sessions").Scan(&sessionID))

	for _, testCase := range []struct {
		rule    ratelimit.Rule
		subject string
		path    string
		body    any
	}{
		{ratelimit.SignInPerAddress, address, "/auth/login", api.CreateSessionRequest{Email: email, Device: apitest.NewDevice()}},
		{ratelimit.PasswordPerAccount, email, "/auth/login", api.CreateSessionRequest{Email: email, Device: apitest.NewDevice()}},
		{ratelimit.PasswordPerSession, sessionID, "/auth/password/change", api.ChangePasswordRequest{}},
		{ratelimit.PasswordPerSession, sessionID, "/auth/key-display", api.AuthorizeKeyDisplayRequest{}},
		{ratelimit.PasswordResetPerAddress, address, "/auth/password/forgot", api.RequestPasswordResetRequest{Email: email}},
		{ratelimit.PasswordResetPerAccount, email, "/auth/password/forgot", api.RequestPasswordResetRequest{Email: email}},
		{ratelimit.CodePerAddress, address, "/auth/password/reset", api.ResetPasswordRequest{Code: "code"}},
		{ratelimit.CodePerAddress, address, "/auth/invitation/preview", api.PreviewInvitationRequest{Code: "code"}},
		{ratelimit.CodePerAddress, address, "/auth/invitation/accept", api.AcceptInvitationRequest{Code: "code", DisplayName: "Name"}},
		{ratelimit.SignUpPerAddress, address, "/tenants", apitest.NewTenantRequest()},
		{ratelimit.InvitationPerTenant, tenant.ID.String(), resendPath, nil},
		{ratelimit.InvitationPerTenant, tenant.ID.String(), "/auth/invite", map[string]any{"emails": []string{email}, "role": "member", "groupIds": []string{}}},
	} {
		t.Run(testCase.rule.Name+" "+testCase.path, func(t *testing.T) {
			server.Execute(t, "DELETE FROM rate_limit_counters")
			exhaustRule(t, server, testCase.rule, testCase.subject)

			tenant.Admin.Send(t, http.MethodPost, testCase.path, testCase.body).RequireError(t, apperror.CodeRateLimited)
		})
	}
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithDefaultRateLimits)
	exhaustRule(t, server, ratelimit.SignUpPerAddress, "127.0.0.1")

	sendSignUp(t, server.Anonymous(), "203.0.113.1").RequireError(t, apperror.CodeRateLimited)
}

func TestTrustedProxySuppliesClientAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithDefaultRateLimits, trustLoopbackProxy)
	exhaustRule(t, server, ratelimit.SignUpPerAddress, "203.0.113.1")

	sendSignUp(t, server.Anonymous(), "198.51.100.7, 203.0.113.1").RequireError(t, apperror.CodeRateLimited)
	sendSignUp(t, server.Anonymous(), "203.0.113.2").RequireStatus(t, http.StatusCreated)
}

func TestIPv6AddressesOfOneSubscriberShareALimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithDefaultRateLimits, trustLoopbackProxy)
	exhaustRule(t, server, ratelimit.SignUpPerAddress, "2001:db8::/64")

	sendSignUp(t, server.Anonymous(), "2001:db8::1234").RequireError(t, apperror.CodeRateLimited)
}

func sendWrongPasswords(t *testing.T, client *apitest.Client, email string) {
	t.Helper()
	for range ratelimit.PasswordPerAccountAndAddress.MaxCount {
		client.SendSignIn(t, email, wrongPassword).RequireError(t, apperror.CodeInvalidCredentials)
	}
	client.SendSignIn(t, email, wrongPassword).RequireError(t, apperror.CodeRateLimited)
}

func TestWrongPasswordsDoNotBlockAnotherClientAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithDefaultRateLimits, trustLoopbackProxy)
	admin := server.CreateTenant(t).Admin

	sendWrongPasswords(t, server.Anonymous().WithHeader("X-Forwarded-For", "203.0.113.1"), admin.Email)

	admin.WithHeader("X-Forwarded-For", "203.0.113.2").SendSignIn(t, admin.Email, apitest.Password).RequireStatus(t, http.StatusOK)
}

func TestFailedSignInsDoNotBlockASignedInUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithDefaultRateLimits)
	admin := server.CreateTenant(t).Admin

	sendWrongPasswords(t, server.Anonymous(), admin.Email)

	admin.Send(t, http.MethodPost, "/auth/key-display", api.AuthorizeKeyDisplayRequest{Password: apitest.Password}).RequireStatus(t, http.StatusNoContent)
}

func TestPasswordResetClearsTheSignInLimits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithDefaultRateLimits)
	email, client := server.CreateTenant(t).Admin.Email, server.Anonymous()
	sendWrongPasswords(t, client, email)
	server.Execute(t, "UPDATE rate_limit_counters SET attempt_count = $1 WHERE attempt_count > 1", ratelimit.PasswordPerAccount.MaxCount)
	client.Send(t, http.MethodPost, "/auth/password/forgot", api.RequestPasswordResetRequest{Email: email}).RequireStatus(t, http.StatusNoContent)
	request := api.ResetPasswordRequest{Code: server.SMTP.WaitForMail(t, email).GetCode(t), Password: apitest.Password}

	client.Send(t, http.MethodPost, "/auth/password/reset", request).RequireStatus(t, http.StatusNoContent)

	client.SendSignIn(t, email, apitest.Password).RequireStatus(t, http.StatusOK)
}

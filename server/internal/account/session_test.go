package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
)

func sendSync(t *testing.T, client *apitest.Client) *apitest.Response {
	t.Helper()
	return client.Send(t, http.MethodGet, "/sync", nil)
}

func listDevices(t *testing.T, caller, user *apitest.Client) []api.Device {
	t.Helper()
	return apitest.Decode[api.DeviceList](t, caller.Send(t, http.MethodGet, "/users/"+user.UserID.String()+"/devices", nil)).Devices
}

// withEditedToken returns a copy of client whose token is edited and signed again with key.
func withEditedToken(t *testing.T, client *apitest.Client, method jwt.SigningMethod, key any, edit func(*jwt.RegisteredClaims)) *apitest.Client {
	t.Helper()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(client.Token, &claims)
	require.NoError(t, err)
	edit(&claims)
	clone := *client
	clone.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return &clone
}

func withExpiredToken(t *testing.T, server *apitest.Server, client *apitest.Client) *apitest.Client {
	t.Helper()
	return withEditedToken(t, client, jwt.SigningMethodHS256, []byte(server.Config.SessionSecret), func(claims *jwt.RegisteredClaims) {
		claims.ExpiresAt = jwt.NewNumericDate(time.Now().Add(-time.Minute))
	})
}

func TestSignInIgnoresCaseAndSpacesInAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin

	actual := server.SignIn(t, " "+strings.ToUpper(admin.Email)+" ")

	assert.Equal(t, admin.UserID, actual.UserID)
	sendSync(t, actual).RequireStatus(t, http.StatusOK)
}

func TestFailedSignInDoesNotRevealAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	deactivated := tenant.CreateMember(t)
	tenant.Admin.Send(t, http.MethodPost, "/users/"+deactivated.UserID.String()+"/deactivate", nil).RequireStatus(t, http.StatusOK)
	signIn := func(email, password string) api.Error {
		return server.Anonymous().SendSignIn(t, email, password).RequireError(t, apperror.CodeInvalidCredentials)
	}

	expected := signIn(tenant.Admin.Email, "a wrong password")

	assert.Equal(t, expected, signIn(apitest.NewEmail(), apitest.Password))
	assert.Equal(t, expected, signIn(deactivated.Email, apitest.Password))
}

func TestInvalidTokensCountAsExpired(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	secret := []byte(server.Config.SessionSecret)
	keepClaims := func(*jwt.RegisteredClaims) {}

	for name, client := range map[string]*apitest.Client{
		"expired":      withExpiredToken(t, server, admin),
		"other secret": withEditedToken(t, admin, jwt.SigningMethodHS256, []byte(strings.Repeat("x", 32)), keepClaims),
		"other method": withEditedToken(t, admin, jwt.SigningMethodHS512, secret, keepClaims),
		"unsigned":     withEditedToken(t, admin, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, keepClaims),
		"no expiry":    withEditedToken(t, admin, jwt.SigningMethodHS256, secret, func(claims *jwt.RegisteredClaims) { claims.ExpiresAt = nil }),
	} {
		t.Run(name, func(t *testing.T) {
			sendSync(t, client).RequireError(t, apperror.CodeSessionExpired)
		})
	}
}

func TestRenewalKeepsTheDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin

	session := apitest.Decode[api.Session](t, admin.Send(t, http.MethodPost, "/auth/renew", nil))

	assert.WithinDuration(t, time.Now().Add(server.Config.TokenLifetime), session.ExpiresAt, time.Minute)
	assert.Len(t, listDevices(t, admin.WithSession(session), admin), 1)
}

func TestSignOutEndsOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	secondDevice := server.SignIn(t, admin.Email)

	admin.Send(t, http.MethodPost, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	sendSync(t, admin).RequireError(t, apperror.CodeSessionExpired)
	assert.Len(t, listDevices(t, secondDevice, admin), 1)
}

func TestPreviousTokenReplacesOnlyTheOwnSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	member := tenant.CreateMember(t)
	signIn := func(previousToken string) {
		request := api.CreateSessionRequest{Email: member.Email, Password: apitest.Password, Device: apitest.NewDevice(), PreviousToken: &previousToken}
		server.Anonymous().Send(t, http.MethodPost, "/auth/login", request).RequireStatus(t, http.StatusOK)
	}

	signIn(withExpiredToken(t, server, member).Token)
	assert.Len(t, listDevices(t, tenant.Admin, member), 1)

	signIn(tenant.Admin.Token)
	assert.Len(t, listDevices(t, tenant.Admin, member), 2)
}

func TestRevocationIsReportedBeforeExpiry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	member := tenant.CreateMember(t)
	deviceID := listDevices(t, tenant.Admin, member)[0].ID

	tenant.Admin.Send(t, http.MethodDelete, "/devices/"+deviceID.String(), nil).RequireStatus(t, http.StatusNoContent)

	sendSync(t, withExpiredToken(t, server, member)).RequireError(t, apperror.CodeSessionRevoked)
	assert.Empty(t, listDevices(t, tenant.Admin, member))
	assert.Equal(t, deviceID, *tenant.ListAuditEvents(t, api.AuditActionDeviceRevoked)[0].TargetID)
}

func TestMemberRevokesOneOfTheirDevices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	lostPhone := server.CreateTenant(t).CreateMember(t)
	newPhone := server.SignIn(t, lostPhone.Email)

	for _, device := range listDevices(t, newPhone, newPhone) {
		if !device.IsCurrent {
			newPhone.Send(t, http.MethodDelete, "/devices/"+device.ID.String(), nil).RequireStatus(t, http.StatusNoContent)
		}
	}

	sendSync(t, lostPhone).RequireError(t, apperror.CodeSessionRevoked)
	sendSync(t, newPhone).RequireStatus(t, http.StatusOK)
}

func TestLastSeenIsWrittenAtMostOnceAMinute(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	server.Execute(t, "UPDATE sessions SET last_seen_at = now() - interval '1 hour'")

	first := listDevices(t, admin, admin)[0].LastSeenAt
	second := listDevices(t, admin, admin)[0].LastSeenAt

	assert.WithinDuration(t, time.Now(), first, time.Minute)
	assert.Equal(t, first, second)
}

package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sealsheet/server/internal/account"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
)

const newPassword = "a different password"

func sendPasswordChange(t *testing.T, client *apitest.Client, currentPassword, password string) *apitest.Response {
	t.Helper()
	return client.Send(t, http.MethodPost, "/auth/password/change", api.ChangePasswordRequest{CurrentPassword: currentPassword, NewPassword: password})
}

func sendResetRequest(t *testing.T, server *apitest.Server, email string) *apitest.Response {
	t.Helper()
	return server.Anonymous().Send(t, http.MethodPost, "/auth/password/forgot", api.RequestPasswordResetRequest{Email: email})
}

func requestResetCode(t *testing.T, server *apitest.Server, email string) string {
	t.Helper()
	sendResetRequest(t, server, email).RequireStatus(t, http.StatusNoContent)
	return server.SMTP.WaitForMail(t, email).GetCode(t)
}

func sendReset(t *testing.T, server *apitest.Server, code, password string) *apitest.Response {
	t.Helper()
	return server.Anonymous().Send(t, http.MethodPost, "/auth/password/reset", api.ResetPasswordRequest{Code: code, Password: password})
}

func TestPasswordChangeExpiresOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	otherDevice := server.SignIn(t, admin.Email)

	sendPasswordChange(t, admin, apitest.Password, newPassword).RequireStatus(t, http.StatusNoContent)

	sendSync(t, admin).RequireStatus(t, http.StatusOK)
	sendSync(t, otherDevice).RequireError(t, apperror.CodeSessionExpired)
	admin.SendSignIn(t, admin.Email, apitest.Password).RequireError(t, apperror.CodeInvalidCredentials)
	admin.SendSignIn(t, admin.Email, newPassword).RequireStatus(t, http.StatusOK)
}

func TestPasswordChangeNeedsCurrentPassword(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateTenant(t).Admin

	sendPasswordChange(t, admin, "a wrong password", newPassword).RequireError(t, apperror.CodeWrongPassword)
}

func TestPasswordLimitsCountCharactersAndBytes(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).CreateTenant(t).Admin
	longestPassword := strings.Repeat("ä", 36)

	sendPasswordChange(t, admin, apitest.Password, strings.Repeat("ä", 9)).RequireError(t, apperror.CodeInvalidPassword)
	sendPasswordChange(t, admin, apitest.Password, longestPassword+"a").RequireError(t, apperror.CodeInvalidPassword)
	sendPasswordChange(t, admin, apitest.Password, longestPassword).RequireStatus(t, http.StatusNoContent)

	admin.SendSignIn(t, admin.Email, longestPassword+"ignored by bcrypt").RequireError(t, apperror.CodeInvalidCredentials)
}

func TestKeyDisplayIsRecordedOnlyWithCorrectPassword(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	send := func(password string) *apitest.Response {
		return tenant.Admin.Send(t, http.MethodPost, "/auth/key-display", api.AuthorizeKeyDisplayRequest{Password: password})
	}

	send("a wrong password").RequireError(t, apperror.CodeWrongPassword)
	send(apitest.Password).RequireStatus(t, http.StatusNoContent)

	assert.Len(t, tenant.ListAuditEvents(t, api.AuditActionKeyDisplayed), 1)
}

func TestResetSetsPasswordAndExpiresAllSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin

	sendReset(t, server, requestResetCode(t, server, admin.Email), newPassword).RequireStatus(t, http.StatusNoContent)

	sendSync(t, admin).RequireError(t, apperror.CodeSessionExpired)
	admin.SendSignIn(t, admin.Email, newPassword).RequireStatus(t, http.StatusOK)
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestResetCode(t, server, server.CreateTenant(t).Admin.Email)

	actual := apitest.CountStatuses(8, func(int) *apitest.Response { return sendReset(t, server, code, newPassword) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusBadRequest: 7}, actual)
}

func TestRefusedPasswordKeepsResetCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestResetCode(t, server, server.CreateTenant(t).Admin.Email)

	sendReset(t, server, code, "short").RequireError(t, apperror.CodeInvalidPassword)

	sendReset(t, server, code, newPassword).RequireStatus(t, http.StatusNoContent)
}

func TestResetCodeExpiresAndIsCleanedUp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	code := requestResetCode(t, server, admin.Email)
	server.Execute(t, "UPDATE password_reset_codes SET expires_at = expires_at - interval '61 minutes'")

	sendReset(t, server, code, newPassword).RequireError(t, apperror.CodeInvalidCode)

	server.RunJob(t, account.CleanupArgs{})
	assert.NotContains(t, server.FindTablesContaining(t, admin.UserID.String()), "password_reset_codes")
	sendSync(t, admin).RequireStatus(t, http.StatusOK)
}

func TestPasswordChangeInvalidatesResetCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	code := requestResetCode(t, server, admin.Email)

	sendPasswordChange(t, admin, apitest.Password, newPassword).RequireStatus(t, http.StatusNoContent)

	sendReset(t, server, code, "yet another password").RequireError(t, apperror.CodeInvalidCode)
}

func TestResetRequestDoesNotRevealAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	sendResetRequest(t, server, apitest.NewEmail()).RequireStatus(t, http.StatusNoContent)

	requestResetCode(t, server, server.CreateTenant(t).Admin.Email)
	assert.Empty(t, server.SMTP.ListMails())
}

func TestResetMailUsesLanguageOfLastSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	request := api.CreateSessionRequest{Email: admin.Email, Password: apitest.Password, Device: apitest.NewDevice(), Locale: new(api.LocaleDe)}
	admin.Send(t, http.MethodPost, "/auth/login", request).RequireStatus(t, http.StatusOK)

	sendResetRequest(t, server, admin.Email).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, "Sealsheet-Passwort zurücksetzen", server.SMTP.WaitForMail(t, admin.Email).Subject)
}

func TestSecretsAreNeitherStoredNorLogged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.CreateTenant(t).Admin
	code := requestResetCode(t, server, admin.Email)
	sendSync(t, admin).RequireStatus(t, http.StatusOK)
	admin.Send(t, http.MethodGet, "/portal/reset-password?code="+code, nil).RequireStatus(t, http.StatusNotFound)
	refusal := admin.SendSignIn(t, admin.Email, strings.Repeat(apitest.Password, 100)).RequireError(t, apperror.CodeInvalidRequest)

	for _, secret := range []string{code, apitest.Password, admin.Token} {
		assert.Empty(t, server.FindTablesContaining(t, secret))
		assert.NotContains(t, server.GetLog(), secret)
		assert.NotContains(t, refusal.Message, secret)
	}
	assert.Contains(t, server.GetLog(), `"route":"/auth/login"`)
}

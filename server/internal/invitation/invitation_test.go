package invitation_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apitest"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/mailer/mailtest"
)

func sendInvitations(t *testing.T, tenant *apitest.Tenant, emails ...string) *apitest.Response {
	t.Helper()
	request := api.CreateInvitationsRequest{Emails: emails, Role: api.RoleAdmin, GroupIds: []uuid.UUID{}, Locale: new(api.LocaleDe)}
	return tenant.Admin.Send(t, http.MethodPost, "/auth/invite", request)
}

func inviteEmails(t *testing.T, tenant *apitest.Tenant, emails ...string) api.CreateInvitationsResult {
	t.Helper()
	return apitest.Decode[api.CreateInvitationsResult](t, sendInvitations(t, tenant, emails...))
}

func listInvitations(t *testing.T, tenant *apitest.Tenant) []api.Invitation {
	t.Helper()
	return apitest.Decode[api.InvitationList](t, tenant.Admin.Send(t, http.MethodGet, "/invitations", nil)).Invitations
}

func waitForDeliveryState(t *testing.T, tenant *apitest.Tenant, expected api.DeliveryState) {
	t.Helper()
	require.Eventually(t, func() bool { return listInvitations(t, tenant)[0].DeliveryState == expected }, apitest.WaitTimeout, 20*time.Millisecond)
}

func TestMailedCodeCreatesUserWithRoleAndGroups(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	invitation := tenant.Invite(t, tenant.CreateGroup(t))
	mail := server.SMTP.WaitForMail(t, invitation.Email)

	user := apitest.Decode[api.User](t, server.Anonymous().SendAcceptance(t, mail.GetCode(t)))

	assert.Contains(t, mail.Body, "https://forms.example.com/portal/invitation?code=")
	assert.Equal(t, api.RoleMember, user.Role)
	groups := apitest.Decode[api.GroupList](t, tenant.Admin.Send(t, http.MethodGet, "/groups", nil)).Groups
	assert.Equal(t, []uuid.UUID{user.ID}, groups[0].MemberIds)
	assert.Empty(t, listInvitations(t, tenant))
}

func TestMailAndPreviewUseLocaleOfInvitation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := inviteEmails(t, server.CreateTenant(t), apitest.NewEmail()).Invitations[0].Email
	mail := server.SMTP.WaitForMail(t, email)

	response := server.Anonymous().Send(t, http.MethodPost, "/auth/invitation/preview", api.PreviewInvitationRequest{Code: mail.GetCode(t)})

	assert.Equal(t, "Einladung von Test Tenant zu Sealsheet", mail.Subject)
	expected := api.InvitationPreview{Email: email, TenantName: "Test Tenant", Role: api.RoleAdmin, Locale: api.LocaleDe}
	assert.Equal(t, expected, apitest.Decode[api.InvitationPreview](t, response))
}

func TestCodeIsNeitherStoredNorLogged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateTenant(t).Invite(t).Email

	code := server.SMTP.WaitForMail(t, email).GetCode(t)

	assert.Contains(t, server.FindTablesContaining(t, email), "invitations")
	assert.Empty(t, server.FindTablesContaining(t, code))
	assert.NotContains(t, server.GetLog(), code)
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	code := tenant.CreateInvitationCode(t, tenant.Invite(t).ID)

	actual := apitest.CountStatuses(8, func(int) *apitest.Response { return server.Anonymous().SendAcceptance(t, code) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusBadRequest: 7}, actual)
}

func TestExpiredInvitationIsRefusedAndCanBeReplaced(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	email := tenant.Invite(t).Email
	expiredCode := server.SMTP.WaitForMail(t, email).GetCode(t)
	server.Execute(t, "UPDATE invitations SET expires_at = expires_at - interval '169 hours'")
	server.Execute(t, "UPDATE invitation_codes SET expires_at = expires_at - interval '169 hours'")

	server.Anonymous().SendAcceptance(t, expiredCode).RequireError(t, apperror.CodeInvalidCode)

	require.Len(t, inviteEmails(t, tenant, email).Invitations, 1)
	server.Anonymous().SendAcceptance(t, server.SMTP.WaitForMail(t, email).GetCode(t)).RequireStatus(t, http.StatusCreated)
}

func TestResendInvalidatesEarlierCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	invitation := tenant.Invite(t)
	earlierCodes := []string{server.SMTP.WaitForMail(t, invitation.Email).GetCode(t), tenant.CreateInvitationCode(t, invitation.ID)}

	tenant.Admin.Send(t, http.MethodPost, "/invitations/"+invitation.ID.String()+"/resend", nil).RequireStatus(t, http.StatusOK)

	for _, code := range earlierCodes {
		server.Anonymous().SendAcceptance(t, code).RequireError(t, apperror.CodeInvalidCode)
	}
	server.Anonymous().SendAcceptance(t, server.SMTP.WaitForMail(t, invitation.Email).GetCode(t)).RequireStatus(t, http.StatusCreated)
}

func TestCancelInvalidatesCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	invitation := tenant.Invite(t)
	code := tenant.CreateInvitationCode(t, invitation.ID)

	tenant.Admin.Send(t, http.MethodDelete, "/invitations/"+invitation.ID.String(), nil).RequireStatus(t, http.StatusNoContent)

	server.Anonymous().SendAcceptance(t, code).RequireError(t, apperror.CodeInvalidCode)
}

func TestPastedListReportsSkippedAddresses(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	invitedEmail := tenant.Invite(t).Email

	actual := inviteEmails(t, tenant, " New@Example.com", "new@example.com", strings.ToUpper(tenant.Admin.Email), invitedEmail,
		"no address", "a@example.com\r\nBcc: b@example.com")

	require.Len(t, actual.Invitations, 1)
	assert.Equal(t, "new@example.com", actual.Invitations[0].Email)
	assert.ElementsMatch(t, []api.SkippedInvitation{
		{Email: tenant.Admin.Email, Reason: api.SkippedInvitationReasonAlreadyMember},
		{Email: invitedEmail, Reason: api.SkippedInvitationReasonAlreadyInvited},
		{Email: "no address", Reason: api.SkippedInvitationReasonInvalidEmail},
		{Email: "a@example.com\r\nBcc: b@example.com", Reason: api.SkippedInvitationReasonInvalidEmail},
	}, actual.Skipped)
}

func TestListOfUpTo100AddressesIsMailed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	emails := make([]string, 101)
	for index := range emails {
		emails[index] = apitest.NewEmail()
	}

	sendInvitations(t, tenant, emails...).RequireError(t, apperror.CodeInvalidRequest)
	sendInvitations(t, tenant, emails[:100]...).RequireStatus(t, http.StatusCreated)

	assert.Eventually(t, func() bool { return len(server.SMTP.ListMails()) == 100 }, apitest.WaitTimeout, 20*time.Millisecond)
}

func TestAddressOfAnotherTenantIsRevealedOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.CreateTenant(t).Admin.Email

	assert.Empty(t, inviteEmails(t, server.CreateTenant(t), email).Skipped)

	server.Anonymous().SendAcceptance(t, server.SMTP.WaitForMail(t, email).GetCode(t)).RequireError(t, apperror.CodeEmailTaken)
}

func TestDeletedGroupLeavesInvitation(t *testing.T) {
	t.Parallel()
	tenant := apitest.NewServer(t).CreateTenant(t)
	deletedID, keptID := tenant.CreateGroup(t), tenant.CreateGroup(t)
	tenant.Invite(t, deletedID, keptID)

	tenant.Admin.Send(t, http.MethodDelete, "/groups/"+deletedID.String(), nil).RequireStatus(t, http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{keptID}, listInvitations(t, tenant)[0].GroupIds)
}

func TestStoppedSMTPServerShowsFailureAndRecovers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)
	server.SMTP.Stop()
	invitation := tenant.Invite(t)
	waitForDeliveryState(t, tenant, api.DeliveryStateFailed)
	copiedCode := tenant.CreateInvitationCode(t, invitation.ID)

	server.SMTP.Start(t)

	waitForDeliveryState(t, tenant, api.DeliveryStateSent)
	assert.Len(t, server.SMTP.ListMails(), 1)
	assert.Contains(t, server.GetLog(), "SMTP_HOST")
	server.Anonymous().SendAcceptance(t, copiedCode).RequireStatus(t, http.StatusCreated)
}

func TestRejectedAddressIsNotRetried(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tenant := server.CreateTenant(t)

	inviteEmails(t, tenant, "nobody@"+mailtest.RejectedDomain)

	waitForDeliveryState(t, tenant, api.DeliveryStateFailed)
	assert.Eventually(t, func() bool {
		var state string
		err := server.DB.Pool.QueryRow(t.Context(), "SELECT state::text FROM river_job WHERE kind = 'invitation_mail'").Scan(&state)
		return err == nil && state == "cancelled"
	}, apitest.WaitTimeout, 20*time.Millisecond)
}

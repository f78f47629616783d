package apitest

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/api"
)

// Tenant is a tenant that was created through the API.
type Tenant struct {
	ID     uuid.UUID
	Admin  *Client
	server *Server
}

// CreateTenant signs up a tenant with one admin.
func (s *Server) CreateTenant(t testing.TB) *Tenant {
	t.Helper()
	session := Decode[api.Session](t, s.Anonymous().Send(t, http.MethodPost, "/tenants", NewTenantRequest()))
	return &Tenant{ID: session.Tenant.ID, Admin: s.Anonymous().WithSession(session), server: s}
}

// SendSignIn attempts to sign in from a phone.
func (c *Client) SendSignIn(t testing.TB, email, password string) *Response {
	t.Helper()
	return c.Send(t, http.MethodPost, "/auth/login", api.CreateSessionRequest{Email: email, Password: password, Device: NewDevice()})
}

// SignIn returns a client with a new session of the user with email.
func (s *Server) SignIn(t testing.TB, email string) *Client {
	t.Helper()
	return s.Anonymous().WithSession(Decode[api.Session](t, s.Anonymous().SendSignIn(t, email, Password)))
}

// Invite invites a new address as a member of the groups.
func (tenant *Tenant) Invite(t testing.TB, groupIDs ...uuid.UUID) api.Invitation {
	t.Helper()
	request := api.CreateInvitationsRequest{Emails: []string{NewEmail()}, Role: api.RoleMember, GroupIds: append([]uuid.UUID{}, groupIDs...)}
	return Decode[api.CreateInvitationsResult](t, tenant.Admin.Send(t, http.MethodPost, "/auth/invite", request)).Invitations[0]
}

// CreateInvitationCode returns the code of a new link to the invitation.
func (tenant *Tenant) CreateInvitationCode(t testing.TB, invitationID uuid.UUID) string {
	t.Helper()
	link := Decode[api.InvitationLink](t, tenant.Admin.Send(t, http.MethodPost, "/invitations/"+invitationID.String()+"/link", nil))
	parsed, err := url.Parse(link.URL)
	require.NoError(t, err)
	return parsed.Query().Get("code")
}

// SendAcceptance attempts to accept the invitation that code belongs to.
func (c *Client) SendAcceptance(t testing.TB, code string) *Response {
	t.Helper()
	return c.Send(t, http.MethodPost, "/auth/invitation/accept", api.AcceptInvitationRequest{Code: code, DisplayName: "Test Member", Password: Password})
}

// CreateMember invites a member of the groups, accepts the invitation and signs in.
func (tenant *Tenant) CreateMember(t testing.TB, groupIDs ...uuid.UUID) *Client {
	t.Helper()
	invitation := tenant.Invite(t, groupIDs...)
	tenant.server.Anonymous().SendAcceptance(t, tenant.CreateInvitationCode(t, invitation.ID)).RequireStatus(t, http.StatusCreated)
	return tenant.server.SignIn(t, invitation.Email)
}

// CreateGroup creates a group without members.
func (tenant *Tenant) CreateGroup(t testing.TB) uuid.UUID {
	t.Helper()
	return Decode[api.Group](t, tenant.Admin.Send(t, http.MethodPost, "/groups", api.CreateGroupRequest{Name: uuid.NewString()})).ID
}

// SetPermission gives a group a level on a target. An empty level removes the permission.
func (tenant *Tenant) SetPermission(t testing.TB, groupID uuid.UUID, targetType api.TargetType, targetID uuid.UUID, level api.PermissionLevel) {
	t.Helper()
	request := api.SetPermissionRequest{GroupID: groupID, TargetType: targetType, TargetID: targetID}
	if level != "" {
		request.Level = &level
	}
	tenant.Admin.Send(t, http.MethodPut, "/permissions", request).RequireStatus(t, http.StatusNoContent)
}

// ExpireTrial moves the end of the trial into the past.
func (tenant *Tenant) ExpireTrial(t testing.TB) {
	t.Helper()
	tenant.server.Execute(t, "UPDATE tenants SET trial_ends_at = now() - interval '1 day' WHERE id = $1", tenant.ID)
}

// ListAuditEvents returns the tenant's latest events with action, newest first.
func (tenant *Tenant) ListAuditEvents(t testing.TB, action api.AuditAction) []api.AuditEvent {
	t.Helper()
	return Decode[api.AuditEventPage](t, tenant.Admin.Send(t, http.MethodGet, "/audit-events?action="+string(action), nil)).Events
}

// UploadBlob uploads a small blob that has no owner yet.
func (c *Client) UploadBlob(t testing.TB) uuid.UUID {
	t.Helper()
	blobID := uuid.New()
	c.Send(t, http.MethodPut, "/blobs/"+blobID.String(), NewBlobContent(BlobBytes)).RequireStatus(t, http.StatusOK)
	return blobID
}

// SendBlobPart uploads content[start:end] as one part of the blob.
func (c *Client) SendBlobPart(t testing.TB, blobID uuid.UUID, content []byte, start, end int) *Response {
	t.Helper()
	contentRange := fmt.Sprintf("bytes %d-%d/%d", start, end-1, len(content))
	return c.WithHeader("Content-Range", contentRange).Send(t, http.MethodPut, "/blobs/"+blobID.String(), content[start:end])
}

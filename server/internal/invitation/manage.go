package invitation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/ratelimit"
	"sealsheet/server/internal/sliceutil"
)

// ListInvitations returns the invitations that are not yet accepted, expired ones included.
func (s *Service) ListInvitations(ctx context.Context, actor access.Actor) ([]api.Invitation, error) {
	if err := access.RequireAdmin(actor); err != nil {
		return nil, err
	}
	rows, err := s.DB.ListInvitations(ctx, actor.TenantID)
	return sliceutil.Map(rows, convertInvitation), err
}

// ResendInvitation mails a new code, and invalidates all earlier codes and links.
func (s *Service) ResendInvitation(ctx context.Context, actor access.Actor, id uuid.UUID) (api.Invitation, error) {
	if err := access.RequireActiveAdmin(actor); err != nil {
		return api.Invitation{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, ratelimit.InvitationPerTenant, actor.TenantID.String()); err != nil {
		return api.Invitation{}, err
	}
	var result api.Invitation
	err := s.DB.InTransaction(ctx, func(tx *database.Tx) error {
		invitation, err := tx.RestartInvitationDelivery(ctx, dbgen.RestartInvitationDeliveryParams{
			TenantID: actor.TenantID, ID: id, ExpiresAt: time.Now().Add(lifetime),
		})
		if err != nil {
			return access.ConvertNoRows(err)
		}
		result = convertInvitation(invitation)
		return s.enqueueMail(ctx, tx, actor, api.AuditActionInvitationResent, invitation)
	})
	return result, err
}

// CreateLink returns a link for the admin to pass on. A code that was already mailed stays valid.
func (s *Service) CreateLink(ctx context.Context, actor access.Actor, id uuid.UUID) (api.InvitationLink, error) {
	var link api.InvitationLink
	if err := access.RequireActiveAdmin(actor); err != nil {
		return link, err
	}
	err := s.DB.InTransaction(ctx, func(tx *database.Tx) error {
		invitation, err := tx.ExtendInvitation(ctx, dbgen.ExtendInvitationParams{TenantID: actor.TenantID, ID: id, ExpiresAt: time.Now().Add(lifetime)})
		if err != nil {
			return access.ConvertNoRows(err)
		}
		link.ExpiresAt = invitation.ExpiresAt
		if link.URL, err = s.issueLink(ctx, tx.Queries, invitation); err != nil {
			return err
		}
		return recordEvent(ctx, tx, actor, api.AuditActionInvitationLinkCreated, invitation)
	})
	return link, err
}

// CancelInvitation deletes an invitation with its codes. It works after the trial has ended.
func (s *Service) CancelInvitation(ctx context.Context, actor access.Actor, id uuid.UUID) error {
	if err := access.RequireAdmin(actor); err != nil {
		return err
	}
	return s.DB.InTransaction(ctx, func(tx *database.Tx) error {
		invitation, err := tx.DeleteInvitation(ctx, dbgen.DeleteInvitationParams{TenantID: actor.TenantID, ID: id})
		if err != nil {
			return access.ConvertNoRows(err)
		}
		return recordEvent(ctx, tx, actor, api.AuditActionInvitationCancelled, invitation)
	})
}

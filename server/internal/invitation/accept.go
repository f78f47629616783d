package invitation

import (
	"context"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/credential"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/ratelimit"
	"sealsheet/server/internal/team"
)

// PreviewInvitation describes the invitation that code belongs to, without using the code up.
func (s *Service) PreviewInvitation(ctx context.Context, clientAddress, code string) (api.InvitationPreview, error) {
	row, err := s.findByCode(ctx, clientAddress, code)
	return api.InvitationPreview{
		Email:      row.Invitation.Email,
		TenantName: row.TenantName,
		Role:       api.Role(row.Invitation.Role),
		Locale:     api.Locale(row.Invitation.Locale),
	}, err
}

// AcceptInvitation creates the invited user and deletes the invitation.
func (s *Service) AcceptInvitation(ctx context.Context, clientAddress string, request api.AcceptInvitationRequest) (api.User, error) {
	var user api.User
	row, err := s.findByCode(ctx, clientAddress, request.Code)
	if err != nil {
		return user, err
	}
	passwordHash, err := s.Hasher.HashPassword(request.Password)
	if err != nil {
		return user, err
	}
	tenantID := row.Invitation.TenantID
	err = s.Feed.Write(ctx, tenantID, func(tx *changefeed.Tx) error {
		// Only one of several concurrent requests deletes the row, and a concurrent resend changes its number.
		invitation, err := tx.DeleteInvitation(ctx, dbgen.DeleteInvitationParams{TenantID: tenantID, ID: row.Invitation.ID})
		if err != nil && !database.IsNoRows(err) {
			return err
		}
		if err != nil || invitation.DeliveryNumber != row.Invitation.DeliveryNumber {
			return credential.NewInvalidCodeError()
		}
		user, err = team.CreateUser(ctx, tx.Tx, team.NewUser{
			TenantID:     tenantID,
			Email:        invitation.Email,
			DisplayName:  request.DisplayName,
			PasswordHash: passwordHash,
			Role:         api.Role(invitation.Role),
			Locale:       api.Locale(invitation.Locale),
			GroupIDs:     invitation.GroupIds,
		})
		if err != nil {
			return err
		}
		if err := tx.RefreshUserAccess(ctx, user.ID); err != nil {
			return err
		}
		return recordEvent(ctx, tx.Tx, access.Actor{TenantID: tenantID, UserID: user.ID}, api.AuditActionInvitationAccepted, invitation)
	})
	return user, err
}

func (s *Service) findByCode(ctx context.Context, clientAddress, code string) (dbgen.GetInvitationByCodeRow, error) {
	if err := s.Limiter.CountAttempt(ctx, ratelimit.CodePerAddress, clientAddress); err != nil {
		return dbgen.GetInvitationByCodeRow{}, err
	}
	row, err := s.DB.GetInvitationByCode(ctx, credential.HashCode(code))
	if database.IsNoRows(err) {
		return row, credential.NewInvalidCodeError()
	}
	return row, err
}

package account

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

// Authenticate returns the caller that token stands for. Revocation is checked before expiry, so
// that a device with an old token still learns that it must delete its key.
func (s *Service) Authenticate(ctx context.Context, token string) (access.Actor, error) {
	claims, err := s.parseToken(token)
	if err != nil {
		return access.Actor{}, err
	}
	row, err := s.DB.GetSessionContext(ctx, claims.sessionID)
	switch {
	case database.IsNoRows(err):
		return access.Actor{}, apperror.New(apperror.CodeSessionExpired, "session does not exist")
	case err != nil:
		return access.Actor{}, err
	case row.IsRevoked:
		return access.Actor{}, apperror.New(apperror.CodeSessionRevoked, "device was revoked or user was deactivated")
	case row.IsPasswordChanged:
		return access.Actor{}, apperror.New(apperror.CodeSessionExpired, "password has changed since sign-in")
	case !time.Now().Before(claims.expiresAt):
		return access.Actor{}, apperror.New(apperror.CodeSessionExpired, "token has expired")
	}
	if row.IsLastSeenStale {
		err = s.DB.UpdateSessionLastSeen(ctx, dbgen.UpdateSessionLastSeenParams{TenantID: row.TenantID, ID: claims.sessionID})
	}
	return s.buildActor(claims.sessionID, row), err
}

func (s *Service) buildActor(sessionID uuid.UUID, row dbgen.GetSessionContextRow) access.Actor {
	role, status := api.Role(row.Role), api.TenantStatus(row.TenantStatus)
	return access.Actor{
		UserID:       row.UserID,
		TenantID:     row.TenantID,
		SessionID:    sessionID,
		Role:         role,
		IsTrialEnded: status == api.TenantStatusExpired,
		LastChangeAt: row.LastChangeAt,
		Epoch:        row.Epoch,
		User: api.User{
			ID:          row.UserID,
			TenantID:    row.TenantID,
			Email:       row.Email,
			DisplayName: row.DisplayName,
			Role:        role,
			Active:      true,
		},
		Tenant: api.Tenant{
			ID:              row.TenantID,
			Name:            row.TenantName,
			KeyCheck:        row.KeyCheck,
			KeySalt:         row.KeySalt,
			Status:          status,
			TrialEndsAt:     row.TrialEndsAt,
			CreatedAt:       row.TenantCreatedAt,
			OperatorContact: s.Config.OperatorContact,
		},
	}
}

package account

import (
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/sliceutil"
)

// ListDevices returns the devices of a user, to that user or to an admin.
func (s *Service) ListDevices(ctx context.Context, actor access.Actor, userID uuid.UUID) ([]api.Device, error) {
	userIDs, err := s.DB.ListExistingUserIDs(ctx, dbgen.ListExistingUserIDsParams{TenantID: actor.TenantID, Ids: []uuid.UUID{userID}})
	if err != nil {
		return nil, err
	}
	if len(userIDs) == 0 || !access.CanManageDevices(actor, userID) {
		return nil, access.NewNotFoundError()
	}
	rows, err := s.DB.ListDevices(ctx, dbgen.ListDevicesParams{TenantID: actor.TenantID, UserID: userID})
	return sliceutil.Map(rows, func(row dbgen.Device) api.Device {
		return api.Device{
			ID:         row.ID,
			UserID:     row.UserID,
			Name:       row.DeviceName,
			Platform:   api.DevicePlatform(row.Platform),
			IsCurrent:  row.ID == actor.SessionID,
			LastSeenAt: row.LastSeenAt,
			CreatedAt:  row.CreatedAt,
		}
	}), err
}

// RevokeDevice ends a session for good. The device deletes its key at its next request.
func (s *Service) RevokeDevice(ctx context.Context, actor access.Actor, sessionID uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(tx *database.Tx) error {
		userID, err := tx.GetSessionOwner(ctx, dbgen.GetSessionOwnerParams{TenantID: actor.TenantID, ID: sessionID})
		if err != nil && !database.IsNoRows(err) {
			return err
		}
		if err != nil || !access.CanManageDevices(actor, userID) {
			return access.NewNotFoundError()
		}
		rowCount, err := tx.RevokeSession(ctx, dbgen.RevokeSessionParams{TenantID: actor.TenantID, ID: sessionID})
		if err != nil || rowCount == 0 {
			return err
		}
		s.notifyAfterCommit(tx, actor.TenantID)
		return audit.Record(ctx, tx, actor, audit.Event{
			Action: api.AuditActionDeviceRevoked, TargetType: "device", TargetID: sessionID,
			Details: map[string]string{"userId": userID.String()},
		})
	})
}

// notifyAfterCommit makes connected clients sync, which tells them that their session has ended.
func (s *Service) notifyAfterCommit(tx *database.Tx, tenantID uuid.UUID) {
	tx.AfterCommit(func() { s.Feed.Notify(tenantID, api.TopicSync) })
}

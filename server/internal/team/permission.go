package team

import (
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/sliceutil"
)

// ListPermissions returns the permissions of all groups of the tenant.
func (s *Service) ListPermissions(ctx context.Context, actor access.Actor) ([]api.Permission, error) {
	if err := access.RequireAdmin(actor); err != nil {
		return nil, err
	}
	rows, err := s.DB.ListGroupPermissions(ctx, actor.TenantID)
	return sliceutil.Map(rows, func(row dbgen.ListGroupPermissionsRow) api.Permission {
		return api.Permission{
			ID:         row.ID,
			GroupID:    row.GroupID,
			TargetType: api.TargetType(row.TargetType),
			TargetID:   row.TargetID,
			Level:      api.PermissionLevel(row.Level),
		}
	}), err
}

// SetPermission sets the level of one group on one target, or removes it if the level is nil.
func (s *Service) SetPermission(ctx context.Context, actor access.Actor, request api.SetPermissionRequest) error {
	return s.writeAsAdmin(ctx, actor, func(tx *changefeed.Tx) error {
		if _, err := RequireGroups(ctx, tx.Tx, actor.TenantID, []uuid.UUID{request.GroupID}); err != nil {
			return err
		}
		if err := access.RequireTarget(ctx, tx.Queries, actor.TenantID, request.TargetType, request.TargetID); err != nil {
			return err
		}
		changedRowCount, err := storePermission(ctx, tx, actor.TenantID, request)
		if err != nil || changedRowCount == 0 {
			return err
		}
		if err := tx.RefreshTargetAccess(ctx, request.TargetID); err != nil {
			return err
		}
		details := map[string]string{"groupId": request.GroupID.String(), "level": "none"}
		if request.Level != nil {
			details["level"] = string(*request.Level)
		}
		return audit.Record(ctx, tx.Tx, actor, audit.Event{
			Action: api.AuditActionPermissionChanged, TargetType: string(request.TargetType), TargetID: request.TargetID, Details: details,
		})
	})
}

func storePermission(ctx context.Context, tx *changefeed.Tx, tenantID uuid.UUID, request api.SetPermissionRequest) (int64, error) {
	if request.Level == nil {
		return tx.DeleteGroupPermission(ctx, dbgen.DeleteGroupPermissionParams{
			TenantID: tenantID, GroupID: request.GroupID, TargetType: string(request.TargetType), TargetID: request.TargetID,
		})
	}
	if !isLevelApplicable(request.TargetType, *request.Level) {
		return 0, apperror.New(apperror.CodeInvalidRequest, "level %s does not apply to targetType %s", *request.Level, request.TargetType)
	}
	return tx.UpsertGroupPermission(ctx, dbgen.UpsertGroupPermissionParams{
		TenantID: tenantID, GroupID: request.GroupID, TargetType: string(request.TargetType), TargetID: request.TargetID,
		Level: string(*request.Level),
	})
}

func isLevelApplicable(targetType api.TargetType, level api.PermissionLevel) bool {
	if targetType == api.TargetTypeForm {
		return level != api.PermissionLevelRead
	}
	return level != api.PermissionLevelUse
}

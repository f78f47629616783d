// Package access makes every permission and trial decision.
package access

import (
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

// NewNotFoundError is the answer for a missing record and for a hidden one. It names neither, so
// that the two cases cannot be told apart.
func NewNotFoundError() error {
	return apperror.New(apperror.CodeNotFound, "the record does not exist or is not visible to the user")
}

// ConvertNoRows turns the error of a query that found no row into the not-found error.
func ConvertNoRows(err error) error {
	if database.IsNoRows(err) {
		return NewNotFoundError()
	}
	return err
}

// RequireTarget fails unless the target of a permission exists in the tenant.
func RequireTarget(ctx context.Context, queries *dbgen.Queries, tenantID uuid.UUID, targetType api.TargetType, targetID uuid.UUID) error {
	exists, err := queries.HasAccessTarget(ctx, dbgen.HasAccessTargetParams{
		TenantID: tenantID, TargetType: getStoredTargetType(targetType), ID: targetID,
	})
	if err == nil && !exists {
		return NewNotFoundError()
	}
	return err
}

// RequireView fails unless the actor has any level on the target. A level on the submissions of a
// form also shows that form.
func RequireView(ctx context.Context, queries *dbgen.Queries, actor Actor, targetType api.TargetType, targetID uuid.UUID) error {
	_, err := getVisibleLevel(ctx, queries, actor, targetType, targetID)
	return err
}

// RequireManage fails unless the actor has the level manage on each of the targets.
func RequireManage(ctx context.Context, queries *dbgen.Queries, actor Actor, targetType api.TargetType, targetIDs ...uuid.UUID) error {
	for _, targetID := range targetIDs {
		level, err := getVisibleLevel(ctx, queries, actor, targetType, targetID)
		if err != nil {
			return err
		}
		if !isManage(level) {
			return apperror.New(apperror.CodeForbidden, "the operation requires the level manage on %s %s", targetType, targetID)
		}
	}
	return nil
}

// CanUseForm reports whether userID may fill and submit formID.
func CanUseForm(ctx context.Context, queries *dbgen.Queries, tenantID, userID, formID uuid.UUID) (bool, error) {
	levels, err := getLevels(ctx, queries, tenantID, userID, api.TargetTypeForm, formID)
	return levels.Level != nil, err
}

// ListPermissions returns every effective level of the actor, including inherited ones.
func ListPermissions(ctx context.Context, queries *dbgen.Queries, actor Actor) ([]api.EffectivePermission, error) {
	rows, err := queries.ListAccessLevels(ctx, dbgen.ListAccessLevelsParams{TenantID: actor.TenantID, UserID: actor.UserID})
	if err != nil {
		return nil, err
	}
	permissions := make([]api.EffectivePermission, 0, len(rows))
	addPermission := func(targetType api.TargetType, targetID uuid.UUID, level *string) {
		if level != nil {
			permissions = append(permissions, api.EffectivePermission{
				TargetType: targetType, TargetID: targetID, Level: api.PermissionLevel(*level),
			})
		}
	}
	for _, row := range rows {
		addPermission(api.TargetType(row.TargetType), row.TargetID, row.Level)
		addPermission(api.TargetTypeSubmissions, row.TargetID, row.SubmissionsLevel)
	}
	return permissions, nil
}

func getVisibleLevel(ctx context.Context, queries *dbgen.Queries, actor Actor, targetType api.TargetType, targetID uuid.UUID) (*string, error) {
	levels, err := getLevels(ctx, queries, actor.TenantID, actor.UserID, targetType, targetID)
	if err != nil {
		return nil, err
	}
	level := levels.Level
	if targetType == api.TargetTypeSubmissions {
		level = levels.SubmissionsLevel
	}
	if level == nil && levels.SubmissionsLevel == nil {
		return nil, NewNotFoundError()
	}
	return level, nil
}

// getLevels returns nil levels for a target that is missing or was never granted.
func getLevels(ctx context.Context, queries *dbgen.Queries, tenantID, userID uuid.UUID, targetType api.TargetType, targetID uuid.UUID) (dbgen.GetAccessLevelsRow, error) {
	levels, err := queries.GetAccessLevels(ctx, dbgen.GetAccessLevelsParams{
		TenantID: tenantID, UserID: userID, TargetType: getStoredTargetType(targetType), TargetID: targetID,
	})
	if database.IsNoRows(err) {
		return dbgen.GetAccessLevelsRow{}, nil
	}
	return levels, err
}

// getStoredTargetType accounts for user_access keeping both levels of a form in one row.
func getStoredTargetType(targetType api.TargetType) string {
	if targetType == api.TargetTypeSubmissions {
		return string(api.TargetTypeForm)
	}
	return string(targetType)
}

func isManage(level *string) bool {
	return level != nil && *level == string(api.PermissionLevelManage)
}

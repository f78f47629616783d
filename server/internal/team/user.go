package team

import (
	"context"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/record"
	"sealsheet/server/internal/sliceutil"
)

// ListUsers returns all users of the tenant, by name.
func (s *Service) ListUsers(ctx context.Context, actor access.Actor) ([]api.TeamUser, error) {
	if err := access.RequireAdmin(actor); err != nil {
		return nil, err
	}
	return readUsers(ctx, s.DB.Queries, actor.TenantID, nil)
}

// UpdateUser sets the role and the groups of a user.
func (s *Service) UpdateUser(ctx context.Context, actor access.Actor, userID uuid.UUID, request api.UpdateUserRequest) (api.TeamUser, error) {
	if err := access.RequireActiveAdmin(actor); err != nil {
		return api.TeamUser{}, err
	}
	return s.editUser(ctx, actor, userID, func(tx *changefeed.Tx, user api.TeamUser) error {
		if err := record.RequireRevision(userID, int32(user.Revision), request.Revision); err != nil {
			return err
		}
		if err := setUserRole(ctx, tx, actor, user, request.Role); err != nil {
			return err
		}
		return setUserGroups(ctx, tx, actor, user, request.GroupIds)
	})
}

// DeactivateUser blocks sign-in and revokes the user's devices. It works after the trial has ended.
func (s *Service) DeactivateUser(ctx context.Context, actor access.Actor, userID uuid.UUID) (api.TeamUser, error) {
	if err := access.RequireAdmin(actor); err != nil {
		return api.TeamUser{}, err
	}
	return s.editUser(ctx, actor, userID, func(tx *changefeed.Tx, user api.TeamUser) error {
		if _, err := tx.DeletePasswordResetCodes(ctx, userID); err != nil {
			return err
		}
		// The user's row is locked first, so a concurrent sign-in either fails or has its session revoked.
		if err := setUserActive(ctx, tx, actor, user, false, api.AuditActionUserDeactivated); err != nil {
			return err
		}
		return tx.RevokeUserSessions(ctx, dbgen.RevokeUserSessionsParams{TenantID: actor.TenantID, UserID: userID})
	})
}

// ReactivateUser lets a user sign in again. Their earlier sessions stay revoked.
func (s *Service) ReactivateUser(ctx context.Context, actor access.Actor, userID uuid.UUID) (api.TeamUser, error) {
	if err := access.RequireActiveAdmin(actor); err != nil {
		return api.TeamUser{}, err
	}
	return s.editUser(ctx, actor, userID, func(tx *changefeed.Tx, user api.TeamUser) error {
		return setUserActive(ctx, tx, actor, user, true, api.AuditActionUserReactivated)
	})
}

// editUser applies edit to a stored user, and rolls it back if it leaves no active admin.
func (s *Service) editUser(ctx context.Context, actor access.Actor, userID uuid.UUID, edit func(*changefeed.Tx, api.TeamUser) error) (api.TeamUser, error) {
	var editedUser api.TeamUser
	err := s.Feed.Write(ctx, actor.TenantID, func(tx *changefeed.Tx) error {
		user, err := readUser(ctx, tx.Queries, actor.TenantID, userID)
		if err != nil {
			return err
		}
		if err := edit(tx, user); err != nil {
			return err
		}
		adminCount, err := tx.CountActiveAdmins(ctx, actor.TenantID)
		if err != nil {
			return err
		}
		if adminCount == 0 {
			return apperror.New(apperror.CodeLastAdmin, "userId %s is the last active admin", userID)
		}
		if err := tx.RefreshUserAccess(ctx, userID); err != nil {
			return err
		}
		editedUser, err = readUser(ctx, tx.Queries, actor.TenantID, userID)
		return err
	})
	return editedUser, err
}

func setUserRole(ctx context.Context, tx *changefeed.Tx, actor access.Actor, user api.TeamUser, role api.Role) error {
	// The statement also increments the revision, so it runs for an unchanged role too.
	err := tx.UpdateUserRole(ctx, dbgen.UpdateUserRoleParams{TenantID: actor.TenantID, ID: user.ID, Role: string(role)})
	if err != nil || role == user.Role {
		return err
	}
	return audit.Record(ctx, tx.Tx, actor, audit.Event{
		Action: api.AuditActionRoleChanged, TargetType: "user", TargetID: user.ID, Details: map[string]string{"role": string(role)},
	})
}

func setUserGroups(ctx context.Context, tx *changefeed.Tx, actor access.Actor, user api.TeamUser, requestedIDs []uuid.UUID) error {
	groupIDs, err := RequireGroups(ctx, tx.Tx, actor.TenantID, requestedIDs)
	if err != nil {
		return err
	}
	changedIDs, err := replaceUserGroups(ctx, tx.Tx, actor.TenantID, user.ID, user.GroupIds, groupIDs)
	if err != nil || len(changedIDs) == 0 {
		return err
	}
	return audit.Record(ctx, tx.Tx, actor, audit.Event{
		Action: api.AuditActionGroupsChanged, TargetType: "user", TargetID: user.ID,
		Details: map[string]string{"count": strconv.Itoa(len(groupIDs)), "groupIds": strings.Join(uuid.UUIDs(groupIDs).Strings(), ",")},
	})
}

func setUserActive(ctx context.Context, tx *changefeed.Tx, actor access.Actor, user api.TeamUser, isActive bool, action api.AuditAction) error {
	if user.Active == isActive {
		return nil
	}
	if err := tx.UpdateUserActive(ctx, dbgen.UpdateUserActiveParams{TenantID: actor.TenantID, ID: user.ID, Active: isActive}); err != nil {
		return err
	}
	return audit.Record(ctx, tx.Tx, actor, audit.Event{Action: action, TargetType: "user", TargetID: user.ID})
}

func readUser(ctx context.Context, queries *dbgen.Queries, tenantID, userID uuid.UUID) (api.TeamUser, error) {
	users, err := readUsers(ctx, queries, tenantID, &userID)
	if err != nil {
		return api.TeamUser{}, err
	}
	if len(users) == 0 {
		return api.TeamUser{}, access.NewNotFoundError()
	}
	return users[0], nil
}

func readUsers(ctx context.Context, queries *dbgen.Queries, tenantID uuid.UUID, userID *uuid.UUID) ([]api.TeamUser, error) {
	rows, err := queries.ListTeamUsers(ctx, dbgen.ListTeamUsersParams{TenantID: tenantID, ID: userID})
	return sliceutil.Map(rows, func(row dbgen.ListTeamUsersRow) api.TeamUser {
		return api.TeamUser{
			ID:          row.ID,
			Email:       row.Email,
			DisplayName: row.DisplayName,
			Role:        api.Role(row.Role),
			Active:      row.Active,
			GroupIds:    row.GroupIds,
			DeviceCount: int(row.DeviceCount),
			LastSeenAt:  row.LastSeenAt,
			Revision:    int(row.Revision),
			CreatedAt:   row.CreatedAt,
		}
	}), err
}

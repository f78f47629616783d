package team

import (
	"context"
	"strconv"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/record"
	"sealsheet/server/internal/sliceutil"
)

// ListGroups returns all groups of the tenant, by name.
func (s *Service) ListGroups(ctx context.Context, actor access.Actor) ([]api.Group, error) {
	if err := access.RequireAdmin(actor); err != nil {
		return nil, err
	}
	return readGroups(ctx, s.DB.Queries, actor.TenantID, nil)
}

// CreateGroup creates a group. Names are unique in a tenant, without regard to case.
func (s *Service) CreateGroup(ctx context.Context, actor access.Actor, request api.CreateGroupRequest) (api.Group, error) {
	var group api.Group
	err := s.writeAsAdmin(ctx, actor, func(tx *changefeed.Tx) error {
		name, err := NormalizeName("name", request.Name)
		if err != nil {
			return err
		}
		groupID, err := tx.InsertGroup(ctx, dbgen.InsertGroupParams{TenantID: actor.TenantID, Name: name})
		if err != nil {
			return translateNameConflict(err)
		}
		if request.MemberIds != nil {
			if err := replaceGroupMembers(ctx, tx, actor.TenantID, groupID, nil, *request.MemberIds); err != nil {
				return err
			}
		}
		if group, err = readGroup(ctx, tx.Queries, actor.TenantID, groupID); err != nil {
			return err
		}
		return recordGroupEvent(ctx, tx, actor, api.AuditActionGroupCreated, group)
	})
	return group, err
}

// UpdateGroup sets the name and the members of a group.
func (s *Service) UpdateGroup(ctx context.Context, actor access.Actor, groupID uuid.UUID, request api.UpdateGroupRequest) (api.Group, error) {
	var group api.Group
	err := s.writeAsAdmin(ctx, actor, func(tx *changefeed.Tx) error {
		name, err := NormalizeName("name", request.Name)
		if err != nil {
			return err
		}
		storedGroup, err := readGroup(ctx, tx.Queries, actor.TenantID, groupID)
		if err != nil {
			return err
		}
		if err := record.RequireRevision(groupID, int32(storedGroup.Revision), request.Revision); err != nil {
			return err
		}
		if err := tx.UpdateGroupName(ctx, dbgen.UpdateGroupNameParams{TenantID: actor.TenantID, ID: groupID, Name: name}); err != nil {
			return translateNameConflict(err)
		}
		if err := replaceGroupMembers(ctx, tx, actor.TenantID, groupID, storedGroup.MemberIds, request.MemberIds); err != nil {
			return err
		}
		if group, err = readGroup(ctx, tx.Queries, actor.TenantID, groupID); err != nil {
			return err
		}
		return recordGroupEvent(ctx, tx, actor, api.AuditActionGroupUpdated, group)
	})
	return group, err
}

// DeleteGroup deletes a group with its permissions.
func (s *Service) DeleteGroup(ctx context.Context, actor access.Actor, groupID uuid.UUID) error {
	return s.writeAsAdmin(ctx, actor, func(tx *changefeed.Tx) error {
		group, err := readGroup(ctx, tx.Queries, actor.TenantID, groupID)
		if err != nil {
			return err
		}
		if err := replaceGroupMembers(ctx, tx, actor.TenantID, groupID, group.MemberIds, nil); err != nil {
			return err
		}
		if err := tx.RemoveGroupFromInvitations(ctx, dbgen.RemoveGroupFromInvitationsParams{TenantID: actor.TenantID, GroupID: groupID}); err != nil {
			return err
		}
		if err := tx.DeleteGroup(ctx, dbgen.DeleteGroupParams{TenantID: actor.TenantID, ID: groupID}); err != nil {
			return err
		}
		return recordGroupEvent(ctx, tx, actor, api.AuditActionGroupDeleted, group)
	})
}

func translateNameConflict(err error) error {
	if database.IsUniqueViolation(err) {
		return apperror.New(apperror.CodeNameTaken, "name already belongs to another group")
	}
	return err
}

// recordGroupEvent includes the name, which is not encrypted, so that a deleted group stays identifiable.
func recordGroupEvent(ctx context.Context, tx *changefeed.Tx, actor access.Actor, action api.AuditAction, group api.Group) error {
	return audit.Record(ctx, tx.Tx, actor, audit.Event{
		Action: action, TargetType: "group", TargetID: group.ID,
		Details: map[string]string{"name": group.Name, "count": strconv.Itoa(len(group.MemberIds))},
	})
}

func readGroup(ctx context.Context, queries *dbgen.Queries, tenantID, groupID uuid.UUID) (api.Group, error) {
	groups, err := readGroups(ctx, queries, tenantID, &groupID)
	if err != nil {
		return api.Group{}, err
	}
	if len(groups) == 0 {
		return api.Group{}, access.NewNotFoundError()
	}
	return groups[0], nil
}

func readGroups(ctx context.Context, queries *dbgen.Queries, tenantID uuid.UUID, groupID *uuid.UUID) ([]api.Group, error) {
	rows, err := queries.ListGroups(ctx, dbgen.ListGroupsParams{TenantID: tenantID, ID: groupID})
	return sliceutil.Map(rows, func(row dbgen.ListGroupsRow) api.Group {
		return api.Group{ID: row.ID, Name: row.Name, MemberIds: row.MemberIds, Revision: int(row.Revision)}
	}), err
}

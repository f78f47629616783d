package team

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

// RequireGroups returns groupIDs without duplicates, or not_found unless the tenant has them all.
func RequireGroups(ctx context.Context, tx *database.Tx, tenantID uuid.UUID, groupIDs []uuid.UUID) ([]uuid.UUID, error) {
	existingIDs, err := tx.ListExistingGroupIDs(ctx, dbgen.ListExistingGroupIDsParams{TenantID: tenantID, Ids: groupIDs})
	if err != nil {
		return nil, err
	}
	return existingIDs, requireAllIDs("groupId", groupIDs, existingIDs)
}

func requireUsers(ctx context.Context, tx *database.Tx, tenantID uuid.UUID, userIDs []uuid.UUID) error {
	existingIDs, err := tx.ListExistingUserIDs(ctx, dbgen.ListExistingUserIDsParams{TenantID: tenantID, Ids: userIDs})
	if err != nil {
		return err
	}
	return requireAllIDs("userId", userIDs, existingIDs)
}

func requireAllIDs(propertyName string, requestedIDs, existingIDs []uuid.UUID) error {
	if missingIDs := subtractIDs(requestedIDs, existingIDs); len(missingIDs) > 0 {
		return apperror.New(apperror.CodeNotFound, "%s %s does not exist", propertyName, missingIDs[0])
	}
	return nil
}

// replaceUserGroups returns the ids of the groups that the user joined or left. It increments
// their revisions, so that a concurrent edit of such a group conflicts.
func replaceUserGroups(ctx context.Context, tx *database.Tx, tenantID, userID uuid.UUID, oldIDs, newIDs []uuid.UUID) ([]uuid.UUID, error) {
	addedIDs, removedIDs := subtractIDs(newIDs, oldIDs), subtractIDs(oldIDs, newIDs)
	userIDs := []uuid.UUID{userID}
	if err := tx.DeleteGroupMembers(ctx, dbgen.DeleteGroupMembersParams{TenantID: tenantID, GroupIds: removedIDs, UserIds: userIDs}); err != nil {
		return nil, err
	}
	if err := tx.InsertGroupMembers(ctx, dbgen.InsertGroupMembersParams{TenantID: tenantID, GroupIds: addedIDs, UserIds: userIDs}); err != nil {
		return nil, err
	}
	changedIDs := slices.Concat(addedIDs, removedIDs)
	return changedIDs, tx.IncrementGroupRevisions(ctx, dbgen.IncrementGroupRevisionsParams{TenantID: tenantID, Ids: changedIDs})
}

// replaceGroupMembers refreshes the access of the users who joined or left. It increments their
// revisions, so that a concurrent edit of such a user conflicts.
func replaceGroupMembers(ctx context.Context, tx *changefeed.Tx, tenantID, groupID uuid.UUID, oldIDs, newIDs []uuid.UUID) error {
	addedIDs, removedIDs := subtractIDs(newIDs, oldIDs), subtractIDs(oldIDs, newIDs)
	if err := requireUsers(ctx, tx.Tx, tenantID, addedIDs); err != nil {
		return err
	}
	groupIDs := []uuid.UUID{groupID}
	if err := tx.DeleteGroupMembers(ctx, dbgen.DeleteGroupMembersParams{TenantID: tenantID, GroupIds: groupIDs, UserIds: removedIDs}); err != nil {
		return err
	}
	if err := tx.InsertGroupMembers(ctx, dbgen.InsertGroupMembersParams{TenantID: tenantID, GroupIds: groupIDs, UserIds: addedIDs}); err != nil {
		return err
	}
	changedIDs := slices.Concat(addedIDs, removedIDs)
	if len(changedIDs) == 0 {
		return nil
	}
	if err := tx.IncrementUserRevisions(ctx, dbgen.IncrementUserRevisionsParams{TenantID: tenantID, Ids: changedIDs}); err != nil {
		return err
	}
	return tx.RefreshUserAccess(ctx, changedIDs...)
}

// subtractIDs returns the ids that are not in excludedIDs.
func subtractIDs(ids, excludedIDs []uuid.UUID) []uuid.UUID {
	isExcluded := make(map[uuid.UUID]bool, len(excludedIDs))
	for _, id := range excludedIDs {
		isExcluded[id] = true
	}
	remainingIDs := []uuid.UUID{}
	for _, id := range ids {
		if !isExcluded[id] {
			remainingIDs = append(remainingIDs, id)
		}
	}
	return remainingIDs
}

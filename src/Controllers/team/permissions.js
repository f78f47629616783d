import { getPermissionKey } from '../../Core/team/permissionMatrix';
import { selectIsAdmin } from '../../Redux/selectors';
import { loadGroups } from './groups';

/** Resolves to a Map from `getPermissionKey` to the level, for all groups. */
export const loadPermissionLevels =
  () =>
  async (dispatch, getState, { services }) => {
    const { permissions } = await services.api.permissions.listPermissions();
    return new Map(
      permissions.map(permission => [
        getPermissionKey(permission),
        permission.level,
      ]),
    );
  };

/**
 * Sets a group's level on a target; a null `level` removes the permission.
 *
 * @param {import('../../API/generated/data-contracts').SetPermissionRequest} permission
 */
export const setPermission =
  ({ groupId, targetType, targetId, level }) =>
  (dispatch, getState, { services }) =>
    services.api.permissions.setPermission({
      groupId,
      targetType,
      targetId,
      level,
    });

/** Resolves to all groups, each with `hasAccess`: whether it has a permission on one of `targetIds`. */
export const loadGroupAccess = (targetType, targetIds) => async dispatch => {
  const [groups, levels] = await Promise.all([
    dispatch(loadGroups()),
    dispatch(loadPermissionLevels()),
  ]);
  return groups.map(group => ({
    ...group,
    hasAccess: targetIds.some(targetId =>
      levels.has(getPermissionKey({ groupId: group.id, targetType, targetId })),
    ),
  }));
};

/** Resolves to the groups that have a permission on one of `targetIds`. */
export const loadGroupsWithAccess = (targetType, targetIds) => async dispatch =>
  (await dispatch(loadGroupAccess(targetType, targetIds))).filter(
    group => group.hasAccess,
  );

/** Resolves to whether any group may use the form. A member who manages it is in such a group. */
export const checkFormIsShared = formId => async (dispatch, getState) =>
  !selectIsAdmin(getState()) ||
  (await dispatch(loadGroupsWithAccess('form', [formId]))).length > 0;

/** Lets the groups use the form. A group that already manages it keeps that level. */
export const shareForm = (formId, groupIds) => async dispatch => {
  const groups = await dispatch(loadGroupAccess('form', [formId]));
  for (const group of groups.filter(
    ({ id, hasAccess }) => groupIds.includes(id) && !hasAccess,
  )) {
    await dispatch(
      setPermission({
        groupId: group.id,
        targetType: 'form',
        targetId: formId,
        level: 'use',
      }),
    );
  }
};

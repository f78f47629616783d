import { createSelector } from '@reduxjs/toolkit';
import { MAX_FOLDER_DEPTH } from '../../Core/limits';
import { selectIsAdmin, selectIsTrialEnded } from './sessionSelectors';

/** @returns {import('../../API/generated/data-contracts').EffectivePermission[]} */
export const selectPermissions = state => state.sync.permissions;

const selectLevelsByTarget = createSelector(
  selectPermissions,
  permissions =>
    new Map(
      permissions.map(({ targetType, targetId, level }) => [
        `${targetType}:${targetId}`,
        level,
      ]),
    ),
);

// A folder that was just created has no entry until the next sync.
const selectLevel = (state, targetType, targetId, depth = 0) => {
  const level = selectLevelsByTarget(state).get(`${targetType}:${targetId}`);
  const parentId =
    targetType === 'folder' && state.records.folder[targetId]?.parentId;
  return !level && parentId && depth < MAX_FOLDER_DEPTH
    ? selectLevel(state, targetType, parentId, depth + 1)
    : level;
};

/** Reports whether the user has `level` on a target. `manage` includes the rest. */
export const selectHasPermission = (state, targetType, targetId, level) =>
  selectIsAdmin(state) ||
  [level, 'manage'].includes(selectLevel(state, targetType, targetId));

/** Reports whether the user may change a target now: with `manage`, and not after the trial. */
export const selectCanManage = (state, targetType, targetId) =>
  !selectIsTrialEnded(state) &&
  selectHasPermission(state, targetType, targetId, 'manage');

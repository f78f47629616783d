import { getFolderPath, listDescendants } from '../documents/folderTree';
import { compareText, filterBySearch } from '../format';

/** The levels of each target type, lowest first; the keys are in display order. */
export const LEVELS_BY_TARGET_TYPE = {
  form: ['use', 'manage'],
  submissions: ['read', 'manage'],
  folder: ['read', 'manage'],
  contactGroup: ['read', 'manage'],
};

/**
 * @typedef {object} Target
 * @property {string} targetType
 * @property {string} targetId
 * @property {string|null} name Null if the record is unreadable.
 * @property {string[]} ancestorIds The folders above a folder, outermost first.
 * @property {string} [status] A form's status.
 */

/** Returns the key of a group's permission on a target in a map of levels. */
export const getPermissionKey = ({ groupId, targetType, targetId }) =>
  `${groupId}:${targetType}:${targetId}`;

const toTarget = (targetType, { id, name, status }, ancestorIds = []) => ({
  targetType,
  targetId: id,
  name,
  status,
  ancestorIds,
});

const sortByName = records =>
  [...records].sort((left, right) =>
    compareText(left.name ?? '', right.name ?? ''),
  );

/** @returns {Target[]} Everything that a permission can name, in display order. */
export const listTargets = ({ forms, folderTree, contactGroups }) => {
  const sortedForms = sortByName(forms);
  const toFolderTarget = node =>
    toTarget(
      'folder',
      node.folder,
      getFolderPath(node.parent).map(ancestor => ancestor.id),
    );

  return [
    ...sortedForms.map(form => toTarget('form', form)),
    ...sortedForms.map(form => toTarget('submissions', form)),
    ...listDescendants(folderTree.root).map(toFolderTarget),
    ...sortByName(contactGroups).map(group => toTarget('contactGroup', group)),
  ];
};

/**
 * Returns the targets that match `query`, each target type under a heading row.
 * A matching folder keeps its ancestors, which tell folders of one name apart.
 * @returns {Array<Target | { isHeading: true, targetType: string }>}
 */
export const listMatrixRows = (targets, query) => {
  const matches = filterBySearch(targets, query, target => target.name ?? '');
  const shownIds = new Set(
    matches.flatMap(target => [target.targetId, ...target.ancestorIds]),
  );

  return Object.keys(LEVELS_BY_TARGET_TYPE).flatMap(targetType => {
    const rows = targets.filter(
      target =>
        target.targetType === targetType && shownIds.has(target.targetId),
    );
    return rows.length > 0 ? [{ isHeading: true, targetType }, ...rows] : [];
  });
};

/**
 * Returns a group's `ownLevel` on a target, the `inheritedLevel` from the
 * folders above it, and the higher of both as `level`. Each is null for none.
 * @param {(permissionKey: string) => string|null} getLevel
 * @param {string} groupId
 * @param {Target} target
 */
export const resolveLevels = (
  getLevel,
  groupId,
  { targetType, targetId, ancestorIds },
) => {
  const readLevel = id =>
    getLevel(getPermissionKey({ groupId, targetType, targetId: id }));
  const getHighestLevel = levels =>
    LEVELS_BY_TARGET_TYPE[targetType]
      .filter(level => levels.includes(level))
      .pop() ?? null;
  const ownLevel = readLevel(targetId);
  const inheritedLevel = getHighestLevel(ancestorIds.map(readLevel));

  return {
    ownLevel,
    inheritedLevel,
    level: getHighestLevel([ownLevel, inheritedLevel]),
  };
};

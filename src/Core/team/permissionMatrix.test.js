import { buildFolderTree } from '../documents/folderTree';
import {
  getPermissionKey,
  listMatrixRows,
  listTargets,
  resolveLevels,
} from './permissionMatrix';

const targets = listTargets({
  forms: [
    { id: 'time', name: 'Time sheet' },
    { id: 'gas', name: 'Gas check' },
  ],
  folderTree: buildFolderTree(
    [
      { id: 'oil', name: 'Öl', parentId: 'boilers' },
      { id: 'boilers', name: 'Boilers', parentId: 'manuals' },
      { id: 'manuals', name: 'Manuals', parentId: null },
    ],
    [],
  ),
  contactGroups: [{ id: 'unreadable', name: null }],
});

describe('listMatrixRows', () => {
  const listRowIds = query =>
    listMatrixRows(targets, query)
      .map(row => row.targetId ?? `[${row.targetType}]`)
      .join(' ');

  test('lists every target under its heading, folders in tree order', () => {
    expect(listRowIds('')).toBe(
      '[form] gas time [submissions] gas time [folder] manuals boilers oil [contactGroup] unreadable',
    );
  });

  test('keeps the ancestors of a matching folder and drops empty headings', () => {
    expect(listRowIds('ol')).toBe('[folder] manuals boilers oil');
  });
});

describe('resolveLevels', () => {
  const resolveOilLevels = levelsByFolderId => {
    const levels = new Map(
      Object.entries(levelsByFolderId).map(([targetId, level]) => [
        getPermissionKey({ groupId: 'office', targetType: 'folder', targetId }),
        level,
      ]),
    );
    return resolveLevels(
      key => levels.get(key) ?? null,
      'office',
      targets.find(target => target.targetId === 'oil'),
    );
  };

  test.each([
    [{}, { ownLevel: null, inheritedLevel: null, level: null }],
    [
      { manuals: 'manage', boilers: 'read' },
      { ownLevel: null, inheritedLevel: 'manage', level: 'manage' },
    ],
    [
      { manuals: 'read', oil: 'manage' },
      { ownLevel: 'manage', inheritedLevel: 'read', level: 'manage' },
    ],
    [
      { manuals: 'manage', oil: 'read' },
      { ownLevel: 'read', inheritedLevel: 'manage', level: 'manage' },
    ],
  ])('takes the highest of %j', (levelsByFolderId, expected) => {
    expect(resolveOilLevels(levelsByFolderId)).toEqual(expected);
  });
});

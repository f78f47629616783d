import {
  buildFolderTree,
  canMoveFolder,
  listDescendants,
  listFolderContents,
} from './folderTree';

const createFolder = (id, parentId = null) => ({ id, parentId, name: id });
const listIds = items => items.map(({ id }) => id);

const { root, nodesById } = buildFolderTree(
  [
    createFolder('Site 10'),
    createFolder('Gas', 'Boilers'),
    createFolder('Boilers', 'Site 2'),
    createFolder('Site 2'),
  ],
  [
    { id: 'plan', folderId: 'Gas', name: 'Prüfplan.pdf' },
    { id: 'map', folderId: 'Site 2', name: 'Map.png' },
    { id: 'stray', folderId: 'revoked', name: 'Stray.pdf' },
  ],
);

test('lists folders depth first in natural order', () => {
  expect(listIds(listDescendants(root))).toEqual([
    'Site 2',
    'Boilers',
    'Gas',
    'Site 10',
  ]);
});

test('counts the files and folders of a whole subtree', () => {
  expect(nodesById.get('Site 2')).toMatchObject({
    fileCount: 2,
    folderCount: 2,
  });
});

test('puts a folder without a visible parent at the top', () => {
  const tree = buildFolderTree([createFolder('Gas', 'hidden')], []);
  expect(listIds(tree.root.children)).toEqual(['Gas']);
});

test('keeps the folders of a cycle reachable', () => {
  const tree = buildFolderTree(
    [createFolder('a', 'b'), createFolder('b', 'a')],
    [],
  );
  expect(listIds(listDescendants(tree.root))).toEqual(['b', 'a']);
});

test('searches the whole subtree without regard to case and accents', () => {
  expect(listIds(listFolderContents(root, 'PRUF').files)).toEqual(['plan']);
});

test.each([
  ['Boilers', 'Site 10', 3, true],
  ['Site 2', 'Site 10', 3, false],
  ['Boilers', 'Gas', 20, false],
  ['Boilers', 'Boilers', 20, false],
])(
  'moving %s into %s with a depth limit of %i is allowed: %s',
  (id, targetId, maxDepth, expected) => {
    expect(
      canMoveFolder(nodesById.get(id), nodesById.get(targetId), maxDepth),
    ).toBe(expected);
  },
);

import { compareText, filterBySearch } from '../format';

/**
 * @typedef {object} FolderNode
 * @property {string|null} id Null for the root.
 * @property {object|null} folder The decrypted record; null for the root.
 * @property {FolderNode|null} parent
 * @property {FolderNode[]} children Sorted by name.
 * @property {object[]} files Sorted by name.
 * @property {number} depth 0 for the root.
 * @property {number} height Levels of folders below this node.
 * @property {number} fileCount Files in the whole subtree.
 * @property {number} folderCount Folders in the whole subtree, without this node.
 */

/** @typedef {{ root: FolderNode, nodesById: Map<string, FolderNode> }} FolderTree */

const createNode = folder => ({
  id: folder?.id ?? null,
  folder,
  parent: null,
  children: [],
  files: [],
  depth: 0,
  height: 0,
  fileCount: 0,
  folderCount: 0,
});

const compareNames = (left, right) =>
  compareText(left.name ?? '', right.name ?? '');

const completeNode = node => {
  node.children.sort((left, right) => compareNames(left.folder, right.folder));
  node.files.sort(compareNames);
  node.fileCount = node.files.length;
  node.children.forEach(child => {
    child.depth = node.depth + 1;
    completeNode(child);
    node.height = Math.max(node.height, child.height + 1);
    node.fileCount += child.fileCount;
    node.folderCount += child.folderCount + 1;
  });
};

// Two moves that arrive on different sync pages can form a cycle in between.
const isAncestorOrSelf = (ancestor, node) =>
  node !== null &&
  (node === ancestor || isAncestorOrSelf(ancestor, node.parent));

/**
 * Arranges records as a tree. A folder whose parent is not among `folders`
 * becomes a child of the root; a file without its folder is omitted.
 *
 * @returns {FolderTree}
 */
export const buildFolderTree = (folders, files) => {
  const root = createNode(null);
  const nodesById = new Map(
    folders.map(folder => [folder.id, createNode(folder)]),
  );
  nodesById.forEach(node => {
    const parent = nodesById.get(node.folder.parentId);
    node.parent = parent && !isAncestorOrSelf(node, parent) ? parent : root;
    node.parent.children.push(node);
  });
  files.forEach(file => nodesById.get(file.folderId)?.files.push(file));
  completeNode(root);
  return { root, nodesById };
};

/** Returns the nodes from the top-level folder down to `node`; empty for the root. */
export const getFolderPath = node =>
  node.parent ? [...getFolderPath(node.parent), node] : [];

/** Returns the folders below `node` in display order, descending where `isExpanded`. */
export const listDescendants = (node, isExpanded = () => true) =>
  node.children.flatMap(child =>
    isExpanded(child)
      ? [child, ...listDescendants(child, isExpanded)]
      : [child],
  );

/** Returns the files of `node` and of every folder below it. */
export const listSubtreeFiles = node =>
  [node, ...listDescendants(node)].flatMap(({ files }) => files);

/** Tests that moving `node` into `target` forms no cycle and stays within `maxDepth`. */
export const canMoveFolder = (node, target, maxDepth) =>
  !isAncestorOrSelf(node, target) && target.depth + 1 + node.height <= maxDepth;

/**
 * Returns the direct contents of `node`, or for a non-blank `query` the folders
 * and files of its whole subtree whose name matches.
 *
 * @returns {{ folderNodes: FolderNode[], files: object[] }}
 */
export const listFolderContents = (node, query) =>
  query.trim()
    ? {
        folderNodes: filterBySearch(
          listDescendants(node),
          query,
          ({ folder }) => folder.name ?? '',
        ),
        files: filterBySearch(
          listSubtreeFiles(node),
          query,
          file => file.name ?? '',
        ),
      }
    : { folderNodes: node.children, files: node.files };

/** Returns the uploads into `node` that match `query`. The root lists those of every folder. */
export const listFolderUploads = (node, query, uploads) =>
  filterBySearch(
    uploads.filter(upload => !node.folder || upload.folderId === node.id),
    query,
    upload => upload.name,
  );

/** Returns the `maxCount` most recently changed files below `node`, newest first. */
export const listRecentFiles = (node, maxCount) =>
  listSubtreeFiles(node)
    .sort(
      (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
    )
    .slice(0, maxCount);

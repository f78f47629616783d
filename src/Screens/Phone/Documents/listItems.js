import { getRowPosition } from '../../../Components/Phone/ListRow';

const MAX_COLUMN_COUNT = 4;
const MAX_GRID_WIDTH = 720;
const MIN_COLUMN_WIDTH = 120;
const TILE_PADDING_WIDTH = 48;
const CHARACTER_WIDTH = 8;

/** Returns the column count of the folder grid, such that the longest word does not break. */
export const getColumnCount = (folderNodes, windowWidth) => {
  const wordLength = folderNodes
    .flatMap(({ folder }) => (folder.name ?? '').split(/[\s-]/))
    .reduce((longest, word) => Math.max(longest, word.length), 0);
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    wordLength * CHARACTER_WIDTH + TILE_PADDING_WIDTH,
  );
  const count = Math.floor(Math.min(windowWidth, MAX_GRID_WIDTH) / columnWidth);
  return Math.max(1, Math.min(MAX_COLUMN_COUNT, count));
};

const listTileRows = (folderNodes, columnCount) =>
  Array.from(
    { length: Math.ceil(folderNodes.length / columnCount) },
    (_, index) => {
      const nodes = folderNodes.slice(
        index * columnCount,
        (index + 1) * columnCount,
      );
      return { type: 'tiles', key: nodes[0].id, nodes, isFirst: index === 0 };
    },
  );

const listRows = (type, records) =>
  records.map((record, index) => ({
    type,
    key: record.id,
    record,
    position: getRowPosition(index, records.length),
  }));

const listSection = (key, count, items) =>
  count > 0 ? [{ type: 'heading', key, count }, ...items] : [];

/** Flattens the uploads, folders and files of a folder into the items of one recycling list. */
export const listDocumentItems = ({
  uploads,
  folderNodes,
  files,
  columnCount,
}) => [
  ...listSection('uploads', uploads.length, listRows('upload', uploads)),
  ...listSection(
    'folders',
    folderNodes.length,
    listTileRows(folderNodes, columnCount),
  ),
  ...listSection('files', files.length, listRows('file', files)),
];

import { getRowPosition } from '../../../Components/Phone/ListRow';

const MAX_COLUMN_COUNT = 4;
const COLUMN_WIDTH = 120;
const WIDE_COLUMN_WIDTH = 170;
const LONG_WORD_PATTERN = /[^\s-]{10}/;

/** Returns the column count of the folder grid. Long words get wider tiles, so that they do not break. */
export const getColumnCount = (folderNodes, width) => {
  const hasLongWord = folderNodes.some(({ folder }) =>
    LONG_WORD_PATTERN.test(folder.name ?? ''),
  );
  const count = Math.floor(
    width / (hasLongWord ? WIDE_COLUMN_WIDTH : COLUMN_WIDTH),
  );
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

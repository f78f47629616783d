import { getRowPosition } from '../../../Components/Phone/ListRow';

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

export const HEADER_HEIGHT = 64;
export const ROW_HEIGHT = 44;
export const NAME_COLUMN_WIDTH = 280;
export const GROUP_COLUMN_WIDTH = 172;

const ROW_OVERSCAN = 5;
const COLUMN_OVERSCAN = 2;

const getIndexes = ({ offset, length, itemLength, itemCount, overscan }) => {
  const end = Math.min(
    Math.ceil((offset + length) / itemLength) + overscan,
    itemCount,
  );
  const start = Math.max(Math.floor(offset / itemLength) - overscan, 0);
  return Array.from(
    { length: Math.max(end - start, 0) },
    (_, index) => start + index,
  );
};

/**
 * Returns the indexes of the rows and columns to render: those in the viewport
 * and a few around it, which the arrow keys can reach before they scroll.
 * @param {{ x: number, y: number, width: number, height: number }} viewport
 */
export const getRenderedIndexes = (
  { x, y, width, height },
  rowCount,
  columnCount,
) => ({
  rowIndexes: getIndexes({
    offset: y,
    length: height - HEADER_HEIGHT,
    itemLength: ROW_HEIGHT,
    itemCount: rowCount,
    overscan: ROW_OVERSCAN,
  }),
  columnIndexes: getIndexes({
    offset: x,
    length: width - NAME_COLUMN_WIDTH,
    itemLength: GROUP_COLUMN_WIDTH,
    itemCount: columnCount,
    overscan: COLUMN_OVERSCAN,
  }),
});

/** Returns the position of a group's cell in its row. */
export const getColumnStyle = columnIndex => ({
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: NAME_COLUMN_WIDTH + columnIndex * GROUP_COLUMN_WIDTH,
  width: GROUP_COLUMN_WIDTH,
  justifyContent: 'center',
  paddingHorizontal: 16,
});

import {
  getRenderedIndexes,
  GROUP_COLUMN_WIDTH,
  ROW_HEIGHT,
} from './matrixLayout';

const VIEWPORT = {
  x: 20 * GROUP_COLUMN_WIDTH,
  y: 500 * ROW_HEIGHT,
  width: 1150,
  height: 730,
};

test('the number of rendered cells does not grow with the matrix', () => {
  expect(getRenderedIndexes(VIEWPORT, 10000, 500)).toEqual(
    getRenderedIndexes(VIEWPORT, 1000, 50),
  );
});

test('the cells before the first visible one are rendered, for the arrow keys', () => {
  const { rowIndexes, columnIndexes } = getRenderedIndexes(VIEWPORT, 1000, 50);

  expect(rowIndexes).toEqual(expect.arrayContaining([498, 499, 500]));
  expect(columnIndexes).toEqual(expect.arrayContaining([19, 20]));
});

test('a scroll position past the filtered rows renders no row', () => {
  expect(getRenderedIndexes(VIEWPORT, 3, 50).rowIndexes).toEqual([]);
});

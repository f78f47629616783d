/** @jest-environment node */
import { createXlsxFile } from './xlsx';
import { checkZipLimits } from './zip';

const createWorkbook = rows =>
  createXlsxFile([{ name: 'Sheet', headers: ['a'], rows }], 'en');

test('a text that does not fit an Excel cell is refused, not cut', async () => {
  await expect(createWorkbook([['x'.repeat(32768)]])).rejects.toMatchObject({
    code: 'xlsx_cell_too_long',
  });
});

test('more rows than an Excel sheet holds are refused', async () => {
  await expect(createWorkbook(Array(1048576).fill([1]))).rejects.toMatchObject({
    code: 'xlsx_too_many_rows',
  });
});

test.each([
  [65001, 0],
  [1, 4e9 + 1],
])('a ZIP of %d entries and %d bytes is refused', (entryCount, sizeBytes) => {
  expect(() => checkZipLimits(entryCount, sizeBytes)).toThrow(
    expect.objectContaining({ code: 'zip_too_large' }),
  );
});

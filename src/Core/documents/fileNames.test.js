/** @jest-environment node */
import fc from 'fast-check';
import { getSafeFileName, keepFileExtension } from './fileNames';

test.each([
  ['Prüfplan 2027.PDF', 'Prüfplan 2027.PDF'],
  ['../x', '_x'],
  ['a/b.pdf', 'a_b.pdf'],
  ['a\\b.pdf', 'a_b.pdf'],
  ['..', '_'],
  ['.pdf', 'document.pdf'],
  ['', 'document'],
  ['invoice\u202Efdp.exe', 'invoicefdp.exe'],
])('the name %j becomes %j', (name, expected) => {
  expect(getSafeFileName(name)).toBe(expected);
});

test('a long name keeps its extension', () => {
  expect(getSafeFileName(`${'ü'.repeat(300)}.pdf`)).toBe(
    `${'ü'.repeat(115)}.pdf`,
  );
});

test('every name becomes one visible path segment of at most 255 bytes', () => {
  const unit = fc.constantFrom('.', '/', '\\', '\0', ' ', 'a', '😀', '.pdf');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 400, size: 'max' }), name => {
      const actual = getSafeFileName(name);
      expect(actual).toMatch(/^[^./\\\0][^/\\\0]*$/);
      expect(Buffer.byteLength(actual)).toBeLessThanOrEqual(255);
    }),
    { seed: 20270110, numRuns: 1000 },
  );
});

test.each([
  ['Manual', 'old.pdf', 'Manual.pdf'],
  ['Manual v1.2', 'old.pdf', 'Manual v1.2.pdf'],
  ['Plan.dwg', 'old.dwg', 'Plan.dwg'],
  ['Photo.jpg', 'old.png', 'Photo.jpg'],
])('renaming to %s from %s gives %s', (newName, oldName, expected) => {
  expect(keepFileExtension(newName, oldName)).toBe(expected);
});

import { toFileName, toUniqueSheetNames } from './names';

test.each([
  ['../../etc/passwd', 'etc passwd'],
  ['a\\b:c*?', 'a b c'],
  ['..', '_'],
  ['Prüfung Łódź', 'Prüfung Łódź'],
])('the file name of %j is %j', (text, expected) => {
  expect(toFileName(text)).toBe(expected);
});

test('sheet names stay unique within 31 characters, whatever their case', () => {
  const name = 'Parts used during the first visit';
  expect(toUniqueSheetNames([name, name.toUpperCase(), "'[]'"])).toEqual([
    'Parts used during the first vis',
    'PARTS USED DURING THE FIRST (2)',
    '_',
  ]);
});

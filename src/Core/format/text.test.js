import {
  compareText,
  filterBySearch,
  getInitials,
  normalizeSearchText,
} from './text';

test.each([
  ['MÜLLER', 'muller'],
  ['Straße', 'strasse'],
  ['Łukasz Wójcik', 'lukasz wojcik'],
  ['Søren', 'soren'],
  ['İzmir', 'izmir'],
])('normalizeSearchText turns %s into %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

describe('filterBySearch', () => {
  const names = ['Café Mole', 'Hotel Seeblick', 'Mole (north)'];
  const search = query => filterBySearch(names, query, name => name);

  test('matches every word in any order', () => {
    expect(search(' mole  CAFE ')).toEqual(['Café Mole']);
  });

  test('treats pattern characters as text', () => {
    expect(search('(n')).toEqual(['Mole (north)']);
  });

  test('returns the same array for a blank query', () => {
    expect(search('  ')).toBe(names);
  });
});

test.each([
  ['Anna Maria Berg', 'AB'],
  [' émile ', 'É'],
  ['', ''],
])('getInitials of %p is %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('compareText sorts numbers by value and ignores case and accents', () => {
  expect(['Room 10', 'Zone', 'room 2', 'Äpfel'].sort(compareText)).toEqual([
    'Äpfel',
    'room 2',
    'Room 10',
    'Zone',
  ]);
});

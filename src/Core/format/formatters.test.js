import { createFormatters } from './formatters';

const NOW = new Date(2027, 0, 13, 9, 41).getTime();
const english = createFormatters('en-GB', () => NOW);
const german = createFormatters('de-AT', () => NOW);

describe('createFormatters', () => {
  test.each([
    ['formatDate', '2027-03-01', '1 Mar 2027', '1. März 2027'],
    [
      'formatWeekdayDate',
      '2027-01-13',
      'Wed, 13 January 2027',
      'Mi., 13. Januar 2027',
    ],
    ['formatTime', '09:05', '9:05', '9:05'],
    ['formatTime', '00:30', '0:30', '0:30'],
    [
      'formatRecentDateTime',
      new Date(2027, 0, 13, 0, 5),
      'Today, 0:05',
      'Heute, 0:05',
    ],
    [
      'formatRecentDateTime',
      new Date(2027, 0, 12, 23, 59),
      'Yesterday, 23:59',
      'Gestern, 23:59',
    ],
    [
      'formatRecentDateTime',
      new Date(2027, 0, 2, 16, 20),
      '2 Jan, 16:20',
      '2. Jan., 16:20',
    ],
    [
      'formatRecentDateTime',
      new Date(2026, 11, 30, 8, 0),
      '30 Dec 2026, 8:00',
      '30. Dez. 2026, 8:00',
    ],
    ['formatRelativeTime', NOW - 10_000, 'just now', 'gerade eben'],
    ['formatRelativeTime', NOW - 120_000, '2 minutes ago', 'vor 2 Minuten'],
    ['formatNumber', -1234.5, '-1,234.5', '-1.234,5'],
    ['formatSize', 0, '0 B', '0 B'],
    ['formatSize', 860 * 1024, '860 KB', '860 KB'],
    ['formatSize', 4.2 * 1024 ** 2, '4.2 MB', '4,2 MB'],
    ['formatSize', 500 * 1024 ** 2, '500 MB', '500 MB'],
  ])('%s formats %p', (name, value, expectedEnglish, expectedGerman) => {
    expect([english[name](value), german[name](value)]).toEqual([
      expectedEnglish,
      expectedGerman,
    ]);
  });

  test('formatNumber pads to decimalPlaces and can leave out grouping', () => {
    expect(
      german.formatNumber(1234.5, { decimalPlaces: 2, isGrouped: false }),
    ).toBe('1234,50');
  });

  test('formatNumber shows no binary rounding error', () => {
    expect(english.formatNumber(1234.56)).toBe('1,234.56');
  });

  test('an unsupported language formats as English', () => {
    expect(createFormatters('fr').formatLongDate('2027-01-13')).toBe(
      '13 January 2027',
    );
  });
});

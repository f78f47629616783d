import dayjs from 'dayjs';
import 'dayjs/locale/de';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

const CONVENTIONS = {
  en: {
    numberLocale: 'en-GB',
    date: 'D MMM YYYY',
    longDate: 'D MMMM YYYY',
    weekdayDate: 'ddd, D MMMM YYYY',
    dayAndMonth: 'D MMM',
    today: '[Today]',
    yesterday: '[Yesterday]',
    justNow: 'just now',
  },
  de: {
    numberLocale: 'de-DE',
    date: 'D. MMM YYYY',
    longDate: 'D. MMMM YYYY',
    weekdayDate: 'ddd, D. MMMM YYYY',
    dayAndMonth: 'D. MMM',
    today: '[Heute]',
    yesterday: '[Gestern]',
    justNow: 'gerade eben',
  },
};
const TIME_PATTERN = 'H:mm';
const TIME_OF_DAY = /^\d\d:\d\d$/;
const JUST_NOW_MS = 45_000;
const MAX_FRACTION_DIGITS = 15;
const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

const createNumberFormatter = numberLocale => {
  // Constructing an Intl.NumberFormat costs far more than using one.
  const formatsByOptions = new Map();
  return (value, { decimalPlaces, isGrouped = true } = {}) => {
    const optionsKey = `${decimalPlaces}:${isGrouped}`;
    if (!formatsByOptions.has(optionsKey)) {
      formatsByOptions.set(
        optionsKey,
        new Intl.NumberFormat(numberLocale, {
          useGrouping: isGrouped,
          minimumFractionDigits: decimalPlaces ?? 0,
          maximumFractionDigits: decimalPlaces ?? MAX_FRACTION_DIGITS,
        }),
      );
    }
    return formatsByOptions.get(optionsKey).format(value);
  };
};

/**
 * Creates the date, number and size formatters of one language. Dates are ISO
 * timestamps, milliseconds, Date objects or 'YYYY-MM-DD', which never shifts
 * with the time zone.
 * @param {string} language A language tag; anything but German is English.
 * @param {() => number} [getNow] Returns the current time in milliseconds.
 */
export const createFormatters = (language, getNow = Date.now) => {
  const locale = language.startsWith('de') ? 'de' : 'en';
  const conventions = CONVENTIONS[locale];
  const formatNumber = createNumberFormatter(conventions.numberLocale);
  const formatPattern = (value, pattern) =>
    dayjs(value).locale(locale).format(pattern);

  const getRecentDayPattern = value => {
    const now = dayjs(getNow());
    if (now.isSame(value, 'day')) {
      return conventions.today;
    }
    if (now.subtract(1, 'day').isSame(value, 'day')) {
      return conventions.yesterday;
    }
    return now.isSame(value, 'year')
      ? conventions.dayAndMonth
      : conventions.date;
  };

  const formatSize = sizeBytes => {
    let size = sizeBytes;
    let unitIndex = 0;
    while (size >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
      size /= 1024;
      unitIndex += 1;
    }
    const decimalPlaces = unitIndex >= 2 && size < 100 ? 1 : 0;
    return `${formatNumber(Number(size.toFixed(decimalPlaces)))} ${
      SIZE_UNITS[unitIndex]
    }`;
  };

  return {
    formatPattern,
    formatNumber,
    formatSize,
    formatDate: value => formatPattern(value, conventions.date),
    formatLongDate: value => formatPattern(value, conventions.longDate),
    formatWeekdayDate: value => formatPattern(value, conventions.weekdayDate),
    formatTime: value =>
      TIME_OF_DAY.test(value)
        ? value.replace(/^0/, '')
        : formatPattern(value, TIME_PATTERN),
    formatDateTime: value =>
      formatPattern(value, `${conventions.date}, ${TIME_PATTERN}`),
    formatRecentDateTime: value =>
      formatPattern(value, `${getRecentDayPattern(value)}, ${TIME_PATTERN}`),
    formatRelativeTime: value =>
      Math.abs(dayjs(value).diff(getNow())) < JUST_NOW_MS
        ? conventions.justNow
        : dayjs(value).locale(locale).from(getNow()),
  };
};

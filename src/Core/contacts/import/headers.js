import { normalizeSearchText } from '../../format';
import {
  ADDRESS_ALIASES,
  ADDRESS_QUALIFIERS,
  HEADER_ALIASES,
} from './headerAliases';

/**
 * @typedef {object} Column
 * @property {number} index
 * @property {string} header
 * @property {string|null} target One of COLUMN_TARGETS; null is not imported.
 * @property {number} rank Precedence among the columns of one target; lowest first.
 * @property {number} addressRank Identifies the address that the column is a part of.
 * @property {number} [typeIndex] The column that holds the type of a phone number.
 */

export const HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 500;

const MAX_HEADER_LENGTH = 100;
const NUMBERED_VALUE_PATTERN = /^(phone|email)(\d+)value$/;

// Reduces "Geschäftlich" and "geschaeftlich" to the same key.
const normalizeHeader = header =>
  normalizeSearchText(String(header).slice(0, MAX_HEADER_LENGTH))
    .replace(/([aou])e(?=[a-z])/g, '$1')
    .replace(/[^a-z0-9]/g, '');

const splitAliases = aliases => aliases.split(',').map(normalizeHeader);

const listAliases = aliasesByTarget =>
  Object.entries(aliasesByTarget).flatMap(([target, aliases]) =>
    splitAliases(aliases).map((key, rank) => [key, { target, rank }]),
  );

const listQualifiedAddressAliases = () =>
  ADDRESS_QUALIFIERS.flatMap((qualifiers, index) =>
    splitAliases(qualifiers).flatMap(qualifier =>
      listAliases(ADDRESS_ALIASES).flatMap(([key, match]) => [
        [qualifier + key, { ...match, addressRank: index + 1 }],
        [key + qualifier, { ...match, addressRank: index + 1 }],
      ]),
    ),
  );

const MATCHES_BY_KEY = new Map([
  ...listQualifiedAddressAliases(),
  ...listAliases({ ...ADDRESS_ALIASES, ...HEADER_ALIASES }),
]);

// Google numbers its columns and pairs "Phone 1 - Value" with "Phone 1 - Label".
const matchNumberedHeader = (key, keys) => {
  const [, target, number] = NUMBERED_VALUE_PATTERN.exec(key) ?? [];
  if (!target) {
    return undefined;
  }
  const typeKeys = [`${target}${number}label`, `${target}${number}type`];
  const typeIndex = keys.findIndex(other => typeKeys.includes(other));
  return { target, rank: Number(number), typeIndex };
};

// "Name" is the last name beside "Vorname", and the company beside "Ansprechpartner".
const resolveNameTarget = matches => {
  const countTarget = target =>
    matches.filter(match => match?.target === target).length;
  if (countTarget('firstName') > 0 && countTarget('lastName') === 0) {
    return 'lastName';
  }
  return countTarget('fullName') > 1 && countTarget('company') === 0
    ? 'company'
    : 'fullName';
};

/** @returns {Column[]} One column per cell of `headerRow`. */
export const mapColumns = headerRow => {
  const keys = headerRow.map(normalizeHeader);
  const matches = keys.map(
    key => MATCHES_BY_KEY.get(key) ?? matchNumberedHeader(key, keys),
  );
  const nameTarget = resolveNameTarget(matches);
  return headerRow.map((header, index) => ({
    index,
    header: String(header).trim(),
    target: null,
    rank: 0,
    addressRank: 0,
    ...matches[index],
    ...(keys[index] === 'name' && { target: nameTarget }),
  }));
};

const countTargets = row =>
  new Set(
    mapColumns(row.slice(0, MAX_COLUMN_COUNT))
      .map(column => column.target)
      .filter(Boolean),
  ).size;

/**
 * Finds the first of the leading rows that has the most known headers.
 *
 * @returns {{ rowIndex: number, matchCount: number }} `rowIndex` is -1 if there is none.
 */
export const findHeader = rows =>
  rows.slice(0, HEADER_SEARCH_ROW_COUNT).reduce(
    (best, row, rowIndex) => {
      const matchCount = countTargets(row);
      return matchCount > best.matchCount ? { rowIndex, matchCount } : best;
    },
    { rowIndex: -1, matchCount: 0 },
  );

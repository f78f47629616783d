import { yieldToEventLoop } from '../../yieldToEventLoop';
import { getDisplayName, validateContact } from '../contact';
import { buildContact, parseKind } from './buildContact';
import { getDuplicateKeys } from './duplicates';
import { readTableRecords } from './table';

/**
 * One row or card.
 *
 * @typedef {object} SourceRecord
 * @property {number} rowNumber
 * @property {import('./buildContact').SourceValue[]} values
 * @property {string} [problem] The warning code of a record that must be skipped.
 * @property {boolean} [isSingleCell] One cell of a wide table, as in a total or a footnote.
 * @property {string} [unreadableProperty] A vCard property that could not be parsed.
 */

/**
 * @typedef {object} ImportWarning
 * @property {string} code
 * @property {number|null} rowNumber Null if the warning concerns the whole file.
 * @property {boolean} isSkipped The row yields no contact.
 * @property {string|number} [value] The offending value, or the first row of a duplicate.
 */

const RECORDS_PER_TASK = 2000;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+?\d+$/i;
const PHONE_TARGETS = ['phone', 'mobile'];

const checkValue = ({ target, text, isNumeric }) => {
  if (PHONE_TARGETS.includes(target)) {
    if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
      return 'phone_rounded';
    }
    return isNumeric ? 'phone_numeric' : null;
  }
  return target === 'kind' && !parseKind(text) ? 'kind_unknown' : null;
};

const findSkipReason = (record, payload, errors) => {
  if (record.problem) {
    return record.problem;
  }
  if (!/[\p{L}\p{N}]/u.test(getDisplayName(payload))) {
    return 'name_missing';
  }
  return Object.values(errors).includes('too_long') ? 'value_too_long' : null;
};

const listValueWarnings = (record, payload, errors) =>
  [
    ...record.values.map(value => [checkValue(value), value.text]),
    [errors.email, payload.email],
    [record.isSingleCell && 'single_cell', getDisplayName(payload)],
    [
      record.unreadableProperty && 'property_unreadable',
      record.unreadableProperty,
    ],
  ]
    .filter(([code]) => code)
    .map(([code, value]) => ({ code, value }));

const createDuplicateChecker = existingPayloads => {
  const existingKeys = new Set(existingPayloads.flatMap(getDuplicateKeys));
  const rowNumbersByKey = new Map();
  return (payload, rowNumber) => {
    const keys = getDuplicateKeys(payload);
    if (keys.some(key => existingKeys.has(key))) {
      return { code: 'duplicate_existing' };
    }
    const knownKey = keys.find(key => rowNumbersByKey.has(key));
    if (knownKey) {
      return { code: 'duplicate_row', value: rowNumbersByKey.get(knownKey) };
    }
    keys.forEach(key => rowNumbersByKey.set(key, rowNumber));
    return null;
  };
};

const listSheetWarnings = ({ sheetNames = [], sheetName }) =>
  sheetNames
    .filter(name => name !== sheetName)
    .map(value => ({
      code: 'sheet_ignored',
      rowNumber: null,
      isSkipped: false,
      value,
    }));

/**
 * Converts a parsed file to contacts, without blocking the event loop.
 *
 * @param {import('./readContactSource').ContactSource} source
 * @param {object} [options]
 * @param {import('./headers').Column[]} [options.columns] Replaces the proposed mapping.
 * @param {boolean} [options.isHeaderImported] The header row is a contact.
 * @param {string} [options.defaultKind] For rows that name no kind.
 * @param {import('../contact').ContactPayload[]} [options.existingPayloads] Checked for duplicates.
 * @returns {Promise<{
 *   entries: { rowNumber: number, payload: object, isDuplicate: boolean }[],
 *   warnings: ImportWarning[],
 * }>}
 */
export const convertSource = async (
  source,
  {
    columns = source.columns,
    isHeaderImported = false,
    defaultKind = 'customer',
    existingPayloads = [],
  } = {},
) => {
  const records =
    source.records ?? readTableRecords(source, { columns, isHeaderImported });
  const checkDuplicate = createDuplicateChecker(existingPayloads);
  const entries = [];
  const warnings = listSheetWarnings(source);

  const convertRecord = record => {
    const { rowNumber } = record;
    const payload = buildContact(record.values, defaultKind);
    const errors = validateContact(payload);
    const skipReason = findSkipReason(record, payload, errors);
    if (skipReason) {
      warnings.push({ code: skipReason, rowNumber, isSkipped: true });
      return;
    }
    const duplicate = checkDuplicate(payload, rowNumber);
    entries.push({ rowNumber, payload, isDuplicate: duplicate !== null });
    [duplicate, ...listValueWarnings(record, payload, errors)]
      .filter(Boolean)
      .forEach(warning =>
        warnings.push({ ...warning, rowNumber, isSkipped: false }),
      );
  };

  let recordCount = 0;
  for (const record of records) {
    convertRecord(record);
    recordCount += 1;
    if (recordCount % RECORDS_PER_TASK === 0) {
      await yieldToEventLoop();
    }
  }
  return { entries, warnings };
};

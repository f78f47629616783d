import dayjs from 'dayjs';
import { copyValues } from './copyValues';
import { getLookupValues } from './lookups';

const resolveDefault = ({ type, value }, nowMs) => {
  switch (type) {
    case 'today':
      return dayjs(nowMs).format('YYYY-MM-DD');
    case 'now':
      return dayjs(nowMs).format('HH:mm');
    default:
      return value;
  }
};

const getDefaultValues = (fields, nowMs) => {
  const fieldsWithDefault = fields.filter(field => field.defaultValue);
  const values = Object.fromEntries(
    fieldsWithDefault.map(field => [
      field.id,
      resolveDefault(field.defaultValue, nowMs),
    ]),
  );
  return Object.assign(
    values,
    ...fieldsWithDefault.map(field =>
      getLookupValues(fields, field, values[field.id]),
    ),
  );
};

/**
 * @param {import('./types').Schema} schema
 * @param {object} options
 * @param {number} options.nowMs Read in the device's time zone for "today" and "now".
 * @param {import('./types').Values} [options.prefilledValues] Override the defaults.
 * @returns {import('./types').Values}
 */
export const createInitialValues = (schema, { nowMs, prefilledValues }) => ({
  ...getDefaultValues(schema.fields, nowMs),
  ...copyValues(schema, prefilledValues ?? {}),
});

/**
 * @param {import('./types').Field} table
 * @param {{ id: string, nowMs: number }} options
 * @returns {{ id: string, values: import('./types').Values }} A row with its columns' defaults.
 */
export const createRow = (table, { id, nowMs }) => ({
  id,
  values: getDefaultValues(table.columns, nowMs),
});

/** Marks a value that differs by language. `createTemplateForm` resolves it. */
export const translate = (en, de) => ({ translations: { en, de } });

/** Defines a field whose id is its key. */
export const defineField = (type, key, [en, de], settings) => ({
  id: key,
  key,
  type,
  label: translate(en, de),
  required: false,
  ...settings,
});

/** Defines a table. A column's id is `<tableKey>_<columnKey>`. */
export const defineTable = (key, label, columns, settings) =>
  defineField('table', key, label, {
    columns: columns.map(column => ({ ...column, id: `${key}_${column.key}` })),
    ...settings,
  });

export const createCondition = (fieldId, operator, value) => ({
  match: 'all',
  comparisons: [{ fieldId, operator, value }],
});

export const createFixedDefault = value => ({ type: 'fixed', value });

export const REQUIRED = { required: true };
export const REQUIRED_TODAY = { ...REQUIRED, defaultValue: { type: 'today' } };
export const REQUIRED_NOW = { ...REQUIRED, defaultValue: { type: 'now' } };
export const REQUIRED_CUSTOMER = { ...REQUIRED, contactKind: 'customer' };
export const REQUIRED_QUANTITY = {
  ...REQUIRED,
  min: 0,
  defaultValue: createFixedDefault(1),
};
export const MONEY = { unit: '€', decimalPlaces: 2 };
export const HOURS = { unit: 'h', decimalPlaces: 2 };

import { defineFieldType } from './defineFieldType';

export default defineFieldType({
  type: 'table',
  icon: 'table',
  valueKind: 'table',
  canBeColumn: false,
  parse: value =>
    Array.isArray(value) && value.every(row => row?.values) ? value : undefined,
  format: (field, answer, { t }) =>
    t('form:rowCount', { count: answer.length }),
});

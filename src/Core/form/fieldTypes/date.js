import { defineFieldType, PRESENCE_OPERATORS } from './defineFieldType';

// Date rolls 30 February over into March, which changes the day.
const isCalendarDate = value =>
  typeof value === 'string' &&
  /^\d{4}-\d{2}-\d{2}$/.test(value) &&
  new Date(`${value}T00:00:00Z`).getUTCDate() === Number(value.slice(-2));

export default defineFieldType({
  type: 'date',
  icon: 'calendar',
  valueKind: 'date',
  formulaType: 'date',
  operators: ['equals', 'notEquals', 'before', 'after', ...PRESENCE_OPERATORS],
  defaultTypes: ['today', 'fixed'],
  parse: value => (isCalendarDate(value) ? value : undefined),
  format: (field, answer, { formatters }) => formatters.formatDate(answer),
});

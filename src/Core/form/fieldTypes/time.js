import { defineFieldType, PRESENCE_OPERATORS } from './defineFieldType';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export default defineFieldType({
  type: 'time',
  icon: 'clock-outline',
  valueKind: 'time',
  formulaType: 'time',
  operators: ['equals', 'notEquals', 'before', 'after', ...PRESENCE_OPERATORS],
  defaultTypes: ['now', 'fixed'],
  parse: value =>
    typeof value === 'string' && TIME_PATTERN.test(value) ? value : undefined,
  format: (field, answer, { formatters }) => formatters.formatTime(answer),
});

import { defineFieldType, PRESENCE_OPERATORS } from './defineFieldType';

export default defineFieldType({
  type: 'multipleChoice',
  icon: 'format-list-checks',
  valueKind: 'list',
  operators: ['includes', 'excludes', ...PRESENCE_OPERATORS],
  defaultTypes: ['fixed'],
  parse: value => (Array.isArray(value) ? value : undefined),
  validate: (field, answer) => {
    const options = new Set(field.options);
    return answer.every(option => options.has(option)) ? null : 'unknownOption';
  },
  format: (field, answer) => answer.join(', '),
});

import { defineFieldType, PRESENCE_OPERATORS } from './defineFieldType';

export default defineFieldType({
  type: 'choice',
  icon: 'format-list-bulleted',
  valueKind: 'text',
  formulaType: 'text',
  operators: ['equals', 'notEquals', ...PRESENCE_OPERATORS],
  defaultTypes: ['fixed'],
  parse: value => (typeof value === 'string' ? value : undefined),
  validate: (field, answer) =>
    field.options.includes(answer) ? null : 'unknownOption',
  getTitle: answer => answer,
});

import { defineFieldType, PRESENCE_OPERATORS } from './defineFieldType';

export default defineFieldType({
  type: 'text',
  icon: 'format-text',
  valueKind: 'text',
  formulaType: 'text',
  operators: ['equals', 'notEquals', 'containsText', ...PRESENCE_OPERATORS],
  defaultTypes: ['fixed'],
  parse: value => (typeof value === 'string' ? value.trim() : undefined),
  getTitle: answer => answer,
});

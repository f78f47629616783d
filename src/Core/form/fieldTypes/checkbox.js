import { defineFieldType } from './defineFieldType';

export default defineFieldType({
  type: 'checkbox',
  icon: 'checkbox-marked-outline',
  valueKind: 'boolean',
  formulaType: 'boolean',
  operators: ['isChecked', 'isNotChecked'],
  defaultTypes: ['fixed'],
  parse: value => (typeof value === 'boolean' ? value : undefined),
  format: (field, answer, { t }) => t(answer ? 'form:yes' : 'form:no'),
});

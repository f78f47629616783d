import { defineFieldType } from './defineFieldType';

export default defineFieldType({
  type: 'note',
  icon: 'information-outline',
  valueKind: 'none',
  hasValue: false,
  isInput: false,
  operators: [],
  isEmpty: () => true,
});

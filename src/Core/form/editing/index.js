export const MAX_FORM_NAME_LENGTH = 120;

export { LOOKUP_TARGET_TYPES } from '../lookups';
export { listAllFields } from '../schema';
export {
  getUsedKeys,
  MAX_KEY_LENGTH,
  validateKey,
} from '../validation/validateKey';
export {
  addField,
  duplicateField,
  listDependentFields,
  moveField,
  removeField,
} from './fieldOperations';
export { locateField, updateField } from './fieldTree';
export { getFormulaSuggestions } from './formulaSuggestions';
export { createHistory, recordEdit, redoEdit, undoEdit } from './history';
export { changeLabel, renameKey } from './keys';
export {
  appendOption,
  formatOptionList,
  parseOptionList,
  removeOption,
  renameOption,
} from './options';

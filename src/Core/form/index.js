export { isValueEmpty } from './answers';
export { applyChange } from './applyChange';
export { listAttachments, replaceBlobIds } from './attachments';
export { CONDITION_OPERATORS } from './conditions';
export { copyRow, copyValues } from './copyValues';
export { createCorrection } from './correction';
export { formatValue, getErrorMessage, getTitle } from './displayText';
export { evaluateForm } from './evaluateForm';
export { FIELD_TYPES } from './fieldTypes';
export { createContactValue, getContactName } from './fieldTypes/contact';
export { createInitialValues, createRow } from './initialValues';
export { migrateValues } from './migrateValues';
export { getNumberInputText, parseNumberInput } from './numberInput';
export { describeChanges, getColumnTotals, getReportFields } from './report';
export {
  createEmptySchema,
  findField,
  FORMAT_VERSION,
  getFieldsInScope,
  isSchemaSupported,
} from './schema';
export { getSubmittedValues } from './submittedValues';
export { validateSchema } from './validation/validateSchema';

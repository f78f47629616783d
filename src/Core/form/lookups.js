import { parseNumberInput } from './numberInput';
import { findField } from './schema';

export const LOOKUP_TARGET_TYPES = [
  'text',
  'multilineText',
  'barcode',
  'number',
];

/**
 * Returns the values that selecting an option writes to sibling fields. An
 * empty entry, or no option, empties its target, so that no stale price remains.
 * @param {import('./types').Field[]} siblings The form's fields, or the table's columns.
 * @param {import('./types').Field} field
 * @param {string | undefined} option
 * @returns {import('./types').Values}
 */
export const getLookupValues = (siblings, field, option) => {
  const optionIndex = field.options?.indexOf(option);
  const lookupValues = {};
  for (const { fieldId, values, locale } of field.lookups ?? []) {
    const target = findField(siblings, fieldId);
    const text = values[optionIndex] ?? '';
    if (target?.type === 'number') {
      lookupValues[fieldId] = parseNumberInput(text, locale) ?? undefined;
    } else if (target) {
      lookupValues[fieldId] = text || undefined;
    }
  }
  return lookupValues;
};

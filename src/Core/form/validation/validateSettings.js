import { isValueEmpty, parseAnswer } from '../answers';
import { FIELD_TYPES } from '../fieldTypes';
import { LOOKUP_TARGET_TYPES } from '../lookups';
import { parseNumberInput } from '../numberInput';
import { findField } from '../schema';

const findDuplicate = items => {
  const seenItems = new Set();
  return items.find(item => seenItems.has(item) || !seenItems.add(item));
};

const validateOptions = ({ options = [] }) => {
  const property = 'options';
  if (options.length === 0) {
    return [{ property, code: 'optionsMissing' }];
  }
  const blankIndex = options.findIndex(option => option.trim() === '');
  if (blankIndex >= 0) {
    return [
      { property, code: 'optionBlank', params: { position: blankIndex + 1 } },
    ];
  }
  const option = findDuplicate(options.map(text => text.trim()));
  return option
    ? [{ property, code: 'optionDuplicate', params: { option } }]
    : [];
};

const validateLookup = (field, { fieldId, values, locale }, siblings) => {
  const property = 'lookups';
  const target = findField(siblings, fieldId);
  if (!LOOKUP_TARGET_TYPES.includes(target?.type)) {
    return [{ property, code: 'lookupTargetMissing' }];
  }
  const isValidNumber = text => {
    const number = parseNumberInput(text, locale);
    return number !== null && !FIELD_TYPES.number.validate(target, number);
  };
  const invalidIndex =
    target.type === 'number'
      ? values.findIndex(text => text.trim() !== '' && !isValidNumber(text))
      : -1;
  if (invalidIndex < 0) {
    return [];
  }
  const params = {
    value: values[invalidIndex],
    option: field.options[invalidIndex],
    label: target.label,
  };
  return [{ property, code: 'lookupNumberInvalid', params }];
};

const validateLookups = (field, siblings) => {
  const { lookups = [] } = field;
  return findDuplicate(lookups.map(lookup => lookup.fieldId))
    ? [{ property: 'lookups', code: 'lookupTargetDuplicate' }]
    : lookups.flatMap(lookup => validateLookup(field, lookup, siblings));
};

const validateRange = field => {
  const invalidProperties = ['min', 'max'].filter(
    name => (field[name] ?? null) !== null && !Number.isFinite(field[name]),
  );
  if (invalidProperties.length > 0) {
    return invalidProperties.map(property => ({
      property,
      code: 'numberInvalid',
    }));
  }
  return (field.min ?? -Infinity) > (field.max ?? Infinity)
    ? [{ property: 'max', code: 'rangeInverted' }]
    : [];
};

const validateColumns = ({ columns }) => {
  const property = 'columns';
  if (columns.some(column => !FIELD_TYPES[column.type].canBeColumn)) {
    return [{ property, code: 'columnTypeInvalid' }];
  }
  return columns.some(column => FIELD_TYPES[column.type].isInput)
    ? []
    : [{ property, code: 'columnsMissing' }];
};

const validateDefault = field => {
  const property = 'defaultValue';
  const { type, value } = field.defaultValue;
  const fieldType = FIELD_TYPES[field.type];
  if (type === 'fixed' && isValueEmpty(field, value)) {
    return [{ property, code: 'defaultMissing' }];
  }
  const answer = parseAnswer(field, value);
  const isValid =
    type === 'fixed'
      ? answer !== undefined && !fieldType.validate(field, answer)
      : fieldType.defaultTypes.includes(type);
  return isValid ? [] : [{ property, code: 'defaultInvalid' }];
};

const VALIDATORS_BY_TYPE = {
  number: [validateRange],
  calculation: [validateRange],
  choice: [validateOptions, validateLookups],
  multipleChoice: [validateOptions],
  table: [validateColumns],
};

/**
 * Checks the settings that depend on a field's type.
 * @param {import('../types').Field} field
 * @param {import('../types').Field[]} siblings
 * @returns {{ property: string, code: string, params?: object }[]}
 */
export const validateSettings = (field, siblings) => {
  const problems = (VALIDATORS_BY_TYPE[field.type] ?? []).flatMap(validate =>
    validate(field, siblings),
  );
  return problems.length === 0 && field.defaultValue
    ? validateDefault(field)
    : problems;
};

import { isValueEmpty } from './answers';
import { formatValue } from './displayText';
import { evaluateForm } from './evaluateForm';
import { findField, getSectionsByFieldId } from './schema';

const SUM_PATTERN = /^\s*sum\(\s*(\w+)\.(\w+)\s*\)\s*$/;

const removeInternalFields = fields => {
  const sectionsByFieldId = getSectionsByFieldId(fields);
  return fields
    .filter(
      field =>
        !field.isInternal && !sectionsByFieldId.get(field.id)?.isInternal,
    )
    .map(field =>
      field.columns
        ? { ...field, columns: removeInternalFields(field.columns) }
        : field,
    );
};

const selectFields = (schema, includeInternal) =>
  includeInternal ? schema.fields : removeInternalFields(schema.fields);

const isEmptySection = (field, nextField) =>
  field.type === 'section' && (!nextField || nextField.type === 'section');

/**
 * Returns the fields that a report shows: those that the user saw, in order.
 * @param {import('./types').Schema} schema
 * @param {import('./types').Values} submittedValues
 * @param {{ includeInternal: boolean }} options
 * @returns {import('./types').Field[]}
 */
export const getReportFields = (
  schema,
  submittedValues,
  { includeInternal },
) => {
  const states = evaluateForm(schema, submittedValues).fields;
  return selectFields(schema, includeInternal)
    .filter(
      field =>
        states[field.id].isVisible ||
        !isValueEmpty(field, submittedValues[field.id]),
    )
    .filter(
      (field, index, fields) => !isEmptySection(field, fields[index + 1]),
    );
};

/**
 * Finds the calculations whose whole formula is the sum of a column. One with
 * a range is excluded, because a table's footer cannot show its error.
 * @param {import('./types').Schema} schema
 * @param {import('./types').Field} table
 * @returns {Record<string, import('./types').Field>} Calculations by column id.
 */
export const getColumnTotals = (schema, table) => {
  const totalsByColumnId = {};
  for (const field of schema.fields) {
    const [, tableKey, columnKey] = SUM_PATTERN.exec(field.formula ?? '') ?? [];
    const column = table.columns.find(({ key }) => key === columnKey);
    const hasRange = [field.min, field.max].some(Number.isFinite);
    if (tableKey === table.key && column && !hasRange) {
      totalsByColumnId[column.id] = field;
    }
  }
  return totalsByColumnId;
};

const describeRow = (table, rowValues, context) =>
  table.columns
    .map(column => formatValue(column, rowValues?.[column.id], context))
    .filter(Boolean)
    .join(' · ');

const describeValues = (field, { before, after }, context) => {
  const texts = {
    before: formatValue(field, before, context),
    after: formatValue(field, after, context),
  };
  // Replacing a photo keeps the count, and a contact's details are not in its text.
  return texts.before === texts.after
    ? {
        ...texts,
        after: context.t('form:changes.edited', { value: texts.after }),
      }
    : texts;
};

const describeChange = (field, change, context) => {
  const { type, rowNumber, columnId, before, after } = change;
  const params = { table: field.label, rowNumber };
  if (type !== 'changed') {
    return {
      label: context.t(`form:changes.${type}`, params),
      before: describeRow(field, before, context),
      after: describeRow(field, after, context),
    };
  }
  if (!columnId) {
    return { label: field.label, ...describeValues(field, change, context) };
  }
  const column = findField(field.columns, columnId);
  return (
    column && {
      label: context.t('form:changes.cell', {
        ...params,
        column: column.label,
      }),
      ...describeValues(column, change, context),
    }
  );
};

/**
 * @param {import('./types').Schema} schema
 * @param {import('./correction').CorrectionChange[]} changes
 * @param {import('./types').TextContext & { includeInternal: boolean }} context
 * @returns {{ label: string, before: string, after: string }[]}
 */
export const describeChanges = (schema, changes, context) => {
  const fields = selectFields(schema, context.includeInternal);
  return changes
    .map(change => {
      const field = findField(fields, change.fieldId);
      return field && describeChange(field, change, context);
    })
    .filter(Boolean);
};

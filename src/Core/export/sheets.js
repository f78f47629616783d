import { FIELD_TYPES } from '../form';
import { toUniqueFileNames } from './names';

/**
 * @typedef {object} Column One field id, across all versions of a form.
 * @property {string} id
 * @property {string} header The field's newest key, unique in its sheet.
 * @property {Object<number, object>} fieldsByVersion
 *
 * @typedef {object} Sheet One CSV file or worksheet.
 * @property {string} id
 * @property {string} name
 * @property {Column|null} table Null for the form's own sheet.
 * @property {string[]} headers Those of the metadata, then those of `columns`.
 * @property {Column[]} columns
 */

const FORM_METADATA_KEYS = [
  'submissionId',
  'reportNumber',
  'formVersion',
  'submittedBy',
  'submittedAt',
  'receivedAt',
  'reviewState',
  'isCurrent',
  'rootId',
];

const TABLE_METADATA_KEYS = ['submissionId', 'reportNumber', 'rowNumber'];

// The newest version decides the order; deleted fields follow it.
const mergeFields = fieldListsNewestFirst => {
  const columnsById = new Map();
  fieldListsNewestFirst.forEach(({ version, fields }) => {
    fields
      .filter(field => FIELD_TYPES[field.type].hasValue)
      .forEach(field => {
        if (!columnsById.has(field.id)) {
          columnsById.set(field.id, { field, version, fieldsByVersion: {} });
        }
        columnsById.get(field.id).fieldsByVersion[version] = field;
      });
  });
  return [...columnsById.values()];
};

// A deleted field whose key was reused gets its last version as a suffix.
const createColumns = fieldListsNewestFirst => {
  const mergedFields = mergeFields(fieldListsNewestFirst);
  const usedKeys = new Set();
  const headers = toUniqueFileNames(
    mergedFields.map(({ field, version }) => {
      const isReused = usedKeys.has(field.key);
      usedKeys.add(field.key);
      return isReused ? `${field.key} (v${version})` : field.key;
    }),
  );
  return mergedFields.map(({ field, fieldsByVersion }, index) => ({
    id: field.id,
    header: headers[index],
    label: field.label,
    fieldsByVersion,
  }));
};

const listTableVersions = column =>
  Object.entries(column.fieldsByVersion)
    .filter(([, field]) => field.type === 'table')
    .map(([version, field]) => ({ version, fields: field.columns }))
    .reverse();

const getHeaders = (metadataKeys, columns, t) => [
  ...metadataKeys.map(key => t(`report:columns.${key}`)),
  ...columns.map(column => column.header),
];

/**
 * Defines the sheets of a form's export: the form's own, then one per table.
 *
 * @param {{ id: string, name: string }} form
 * @param {{ version: number, schema: object }[]} versions In ascending order.
 * @param {Function} t
 * @returns {Sheet[]}
 */
export const createSheets = (form, versions, t) => {
  const columns = createColumns(
    versions
      .map(({ version, schema }) => ({ version, fields: schema.fields }))
      .reverse(),
  );
  const tableSheets = columns
    .filter(column => listTableVersions(column).length > 0)
    .map(table => {
      const tableColumns = createColumns(listTableVersions(table));
      return {
        id: `${form.id}/${table.id}`,
        name: table.label,
        formName: form.name,
        table,
        headers: getHeaders(TABLE_METADATA_KEYS, tableColumns, t),
        columns: tableColumns,
      };
    });
  const formSheet = {
    id: form.id,
    name: form.name,
    formName: form.name,
    table: null,
    headers: getHeaders(FORM_METADATA_KEYS, columns, t),
    columns,
  };
  return [formSheet, ...tableSheets];
};

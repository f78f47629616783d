import { compileSchema } from '../compileSchema';
import { FIELD_TYPES } from '../fieldTypes';
import { getFieldsInScope } from '../schema';
import { validateConditions } from './validateConditions';
import { validateKey } from './validateKey';
import { validateSettings } from './validateSettings';

/**
 * @typedef {object} SchemaProblem
 * @property {string | null} fieldId null for a problem of the whole form.
 * @property {string} [columnId]
 * @property {string} property The setting at fault.
 * @property {string} code
 * @property {object} [params]
 */

const validateIdentity = (field, usedIds, usedKeys) => {
  const keyCode = usedIds.has(field.id)
    ? 'idDuplicate'
    : validateKey(field.key ?? '', usedKeys);
  return [
    ...(field.label?.trim()
      ? []
      : [{ property: 'label', code: 'labelMissing' }]),
    ...(keyCode ? [{ property: 'key', code: keyCode }] : []),
  ];
};

const validateLogic = ({ field, formula }, cycles) => {
  if (formula?.error) {
    const { code, params } = formula.error;
    return [{ property: 'formula', code: `formula.${code}`, params }];
  }
  const cycle = cycles.find(fields => fields.includes(field));
  if (!cycle || !(formula || field.visibleIf || field.columns)) {
    return [];
  }
  const path = [...cycle, cycle[0]].map(({ label }) => label).join(' → ');
  const ownProperty = formula ? 'formula' : 'columns';
  const property = formula || !field.visibleIf ? ownProperty : 'visibleIf';
  return [{ property, code: 'cycle', params: { path } }];
};

const validateScope = (schema, scope, usedIds, table) => {
  const fields = table ? table.columns : schema.fields;
  const fieldsInScope = getFieldsInScope(schema, table);
  const usedKeys = new Set(table ? schema.fields.map(({ key }) => key) : []);
  const compiledFields = new Map(
    scope.evaluationOrder.map(compiled => [compiled.field, compiled]),
  );
  return fields.flatMap(field => {
    const compiled = compiledFields.get(field);
    const location = table
      ? { fieldId: table.id, columnId: field.id }
      : { fieldId: field.id };
    const problems = [
      ...validateIdentity(field, usedIds, usedKeys),
      ...validateSettings(field, fields),
      ...validateConditions(field, fieldsInScope),
      ...validateLogic(compiled, scope.cycles),
    ].map(problem => ({ ...location, ...problem }));
    usedIds.add(field.id);
    usedKeys.add(field.key);
    return compiled.columnScope
      ? [
          ...problems,
          ...validateScope(schema, compiled.columnScope, usedIds, field),
        ]
      : problems;
  });
};

/**
 * Lists everything that prevents publishing, in form order.
 * @param {import('../types').Schema} schema
 * @returns {SchemaProblem[]}
 */
export const validateSchema = schema => {
  const problems = validateScope(
    schema,
    compileSchema(schema).scope,
    new Set(),
  );
  return schema.fields.some(field => FIELD_TYPES[field.type].isInput)
    ? problems
    : [
        { fieldId: null, property: 'fields', code: 'fieldsMissing' },
        ...problems,
      ];
};

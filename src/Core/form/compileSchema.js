import { getConditionFieldIds } from './conditions';
import { compileFormula } from './formula/compileFormula';
import {
  getFieldsInScope,
  getSectionsByFieldId,
  listAllFields,
} from './schema';

/**
 * @typedef {object} CompiledField
 * @property {import('./types').Field} field
 * @property {string} [sectionId]
 * @property {ReturnType<typeof compileFormula>} [formula]
 * @property {Scope} [columnScope]
 * @property {string[]} dependencyIds Fields that its visibility or value depends on.
 * @property {string[]} externalIds For a table, the fields outside it that its columns read.
 */

/**
 * The top-level fields, or the columns of one table.
 * @typedef {object} Scope
 * @property {CompiledField[]} evaluationOrder Dependencies first.
 * @property {import('./types').Field[][]} cycles
 */

/** Sorts topologically by depth-first search. */
const sortByDependency = compiledFields => {
  const compiledFieldsById = new Map(
    compiledFields.map(compiled => [compiled.field.id, compiled]),
  );
  const visitedFields = new Set();
  const path = [];
  const scope = { evaluationOrder: [], cycles: [] };
  const visitField = compiled => {
    const pathIndex = path.indexOf(compiled.field);
    if (pathIndex >= 0) {
      scope.cycles.push(path.slice(pathIndex));
    } else if (!visitedFields.has(compiled)) {
      visitedFields.add(compiled);
      path.push(compiled.field);
      for (const id of new Set(compiled.dependencyIds)) {
        if (compiledFieldsById.has(id)) {
          visitField(compiledFieldsById.get(id));
        }
      }
      path.pop();
      scope.evaluationOrder.push(compiled);
    }
  };
  compiledFields.forEach(visitField);
  return scope;
};

const getExternalIds = (table, columnScope) => {
  const ids = new Set(
    columnScope.evaluationOrder.flatMap(({ field, dependencyIds }) => [
      ...dependencyIds,
      ...getConditionFieldIds(field.requiredIf),
    ]),
  );
  table.columns.forEach(column => ids.delete(column.id));
  return [...ids];
};

const compileScope = (schema, table) => {
  const fields = table ? table.columns : schema.fields;
  const fieldsInScope = getFieldsInScope(schema, table);
  const sectionsByFieldId = getSectionsByFieldId(fields);
  const compileField = field => {
    const sectionId = sectionsByFieldId.get(field.id)?.id;
    const formula =
      field.type === 'calculation'
        ? compileFormula(field.formula ?? '', fieldsInScope)
        : undefined;
    const columnScope =
      field.type === 'table' ? compileScope(schema, field) : undefined;
    const externalIds = columnScope ? getExternalIds(field, columnScope) : [];
    const dependencyIds = [
      ...(sectionId ? [sectionId] : []),
      ...getConditionFieldIds(field.visibleIf),
      ...(formula?.referencedIds ?? []),
      ...externalIds,
    ];
    return {
      field,
      sectionId,
      formula,
      columnScope,
      dependencyIds,
      externalIds,
    };
  };
  return sortByDependency(fields.map(compileField));
};

/**
 * Compiles the formulas of a schema and orders its fields for evaluation.
 * @param {import('./types').Schema} schema
 * @returns {{ schema: object, scope: Scope, fieldsById: Map<string, object> }}
 */
export const compileSchema = schema => ({
  schema,
  scope: compileScope(schema),
  fieldsById: new Map(listAllFields(schema).map(field => [field.id, field])),
});

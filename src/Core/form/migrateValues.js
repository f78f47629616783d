import { isValueEmpty } from './answers';
import { FIELD_TYPES } from './fieldTypes';
import { findField } from './schema';

const migrateFields = (sourceFields, targetFields, values, reportOrphan) => {
  const migratedValues = {};
  for (const field of sourceFields) {
    const value = values[field.id];
    if (!FIELD_TYPES[field.type].isInput || isValueEmpty(field, value)) {
      continue;
    }
    const target = findField(targetFields, field.id);
    const hasTarget = target?.type === field.type;
    if (field.type === 'table') {
      const rows = value.map(row => ({
        id: row.id,
        values: migrateFields(
          field.columns,
          hasTarget ? target.columns : [],
          row.values,
          orphan =>
            reportOrphan({ ...orphan, tableField: field, rowId: row.id }),
        ),
      }));
      if (hasTarget) {
        migratedValues[field.id] = rows;
      }
    } else if (hasTarget) {
      migratedValues[field.id] = value;
    } else {
      reportOrphan({ field, value });
    }
  }
  return migratedValues;
};

/**
 * Moves values to another version of a form, matched by field id and type.
 * @param {import('./types').Schema} sourceSchema
 * @param {import('./types').Schema} targetSchema
 * @param {import('./types').Values} values
 * @returns {{ values: import('./types').Values, orphanedValues: { field: object, value: unknown, tableField?: object, rowId?: string }[] }}
 *   `orphanedValues` have no field in the target. A removed table is listed cell by cell.
 */
export const migrateValues = (sourceSchema, targetSchema, values) => {
  const orphanedValues = [];
  const migratedValues = migrateFields(
    sourceSchema.fields,
    targetSchema.fields,
    values,
    orphan => orphanedValues.push(orphan),
  );
  return { values: migratedValues, orphanedValues };
};

import { FIELD_TYPES } from '../../../../Core/form';
import { LOOKUP_TARGET_TYPES } from '../../../../Core/form/editing';

/** Returns the Select option for a field. */
export const toFieldOption = field => ({
  value: field.id,
  label: field.label.trim() || field.key,
  icon: FIELD_TYPES[field.type].icon,
});

/** Returns the fields that a choice in the form, or in `table`, can fill. */
export const listLookupTargets = (schema, table) =>
  (table ? table.columns : schema.fields).filter(({ type }) =>
    LOOKUP_TARGET_TYPES.includes(type),
  );

const ON_SITE_FIELD_TYPES = ['photo', 'signature', 'location'];

/** Whether the office can answer `field` in advance, without being on site. */
export const isPrefillable = field => !ON_SITE_FIELD_TYPES.includes(field.type);

const makeOptional = field => ({
  ...field,
  required: false,
  requiredIf: undefined,
  // "Today" and "now" mean the time of the visit, so the phone fills them in.
  defaultValue:
    field.defaultValue?.type === 'fixed' ? field.defaultValue : undefined,
  columns: field.columns?.map(makeOptional),
});

/** Returns `schema` with every field optional, so that only the given answers are validated. */
export const createPrefillSchema = schema => ({
  ...schema,
  fields: schema.fields.map(makeOptional),
});

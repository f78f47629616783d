import { mapValues, parseAnswer } from './answers';
import { FIELD_TYPES } from './fieldTypes';

const isAttachmentField = field =>
  FIELD_TYPES[field.type].valueKind === 'attachment';

const listFieldAttachments = (field, value, location) =>
  [parseAnswer(field, value) ?? []].flat().map((attachment, index) => ({
    attachment,
    type: field.type,
    ...location,
    index,
  }));

const listTableAttachments = (table, value) => {
  const columns = table.columns.filter(isAttachmentField);
  return (parseAnswer(table, value) ?? []).flatMap(row =>
    columns.flatMap(column =>
      listFieldAttachments(column, row.values[column.id], {
        fieldId: table.id,
        rowId: row.id,
        columnId: column.id,
      }),
    ),
  );
};

/**
 * Lists the photos and signatures in form order.
 * @param {import('./types').Schema} schema
 * @param {import('./types').Values} values
 * @returns {{ attachment: object, type: 'photo' | 'signature', fieldId: string, rowId?: string, columnId?: string, index: number }[]}
 */
export const listAttachments = (schema, values) =>
  schema.fields.flatMap(field => {
    if (field.type === 'table') {
      return listTableAttachments(field, values[field.id]);
    }
    return isAttachmentField(field)
      ? listFieldAttachments(field, values[field.id], { fieldId: field.id })
      : [];
  });

/**
 * @param {import('./types').Schema} schema
 * @param {import('./types').Values} values
 * @param {Record<string, string>} newBlobIdsByOldId Ids that it lacks are kept.
 * @returns {import('./types').Values}
 */
export const replaceBlobIds = (schema, values, newBlobIdsByOldId) => {
  const replaceBlobId = attachment => ({
    ...attachment,
    blobId: newBlobIdsByOldId[attachment.blobId] ?? attachment.blobId,
  });
  return mapValues(schema.fields, values, (field, value) => {
    if (!isAttachmentField(field)) {
      return value;
    }
    return Array.isArray(value)
      ? value.map(replaceBlobId)
      : replaceBlobId(value);
  });
};

import { createEmptySchema } from '../../src/Core/form';

/** Returns a field whose key and label are its id. */
export const createField = (type, id, settings) => ({
  id,
  key: id,
  type,
  label: id,
  required: false,
  ...settings,
});

export const createCalculation = (id, formula, settings) =>
  createField('calculation', id, { formula, ...settings });

export const createTable = (id, columns, settings) =>
  createField('table', id, { columns, ...settings });

export const createSchema = (fields, settings) => ({
  ...createEmptySchema(),
  fields,
  ...settings,
});

export const createCondition = (fieldId, operator, value) => ({
  match: 'all',
  comparisons: [{ fieldId, operator, value }],
});

/** Returns rows with the ids `row1`, `row2`, … */
export const createRows = (...rowValues) =>
  rowValues.map((values, index) => ({ id: `row${index + 1}`, values }));

export const createPhoto = (blobId, sizeBytes = 1000) => ({
  blobId,
  mime: 'image/jpeg',
  sizeBytes,
  width: 800,
  height: 600,
});

export const createSignature = blobId => ({
  ...createPhoto(blobId),
  mime: 'image/png',
  signerName: 'Maja Lindqvist',
  signedAt: '2027-01-13T08:38:00.000Z',
});

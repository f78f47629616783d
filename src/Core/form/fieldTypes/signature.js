import { defineFieldType } from './defineFieldType';

export default defineFieldType({
  type: 'signature',
  icon: 'draw',
  valueKind: 'attachment',
  parse: value =>
    value.blobId && typeof (value.signerName ?? '') === 'string'
      ? value
      : undefined,
  validate: (field, answer) =>
    answer.signerName?.trim() ? null : 'signerNameMissing',
  format: (field, answer, { t }) => answer.signerName || t('form:signed'),
});

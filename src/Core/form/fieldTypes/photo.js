import { MAX_PHOTO_BYTES } from '../../limits';
import { defineFieldType } from './defineFieldType';

export default defineFieldType({
  type: 'photo',
  icon: 'camera-outline',
  valueKind: 'attachment',
  parse: value =>
    Array.isArray(value) && value.every(photo => photo?.blobId)
      ? value
      : undefined,
  validate: (field, answer) =>
    answer.some(photo => photo.sizeBytes > MAX_PHOTO_BYTES)
      ? 'photoTooLarge'
      : null,
  format: (field, answer, { t }) =>
    t('form:photoCount', { count: answer.length }),
});

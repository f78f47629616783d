import {
  getFormVersionAssociatedData,
  getRecordAssociatedData,
} from '../../Core/crypto';
import { yieldToEventLoop } from '../../Core/yieldToEventLoop';

const BATCH_SIZE = 250;

const ENCRYPTED_PROPERTIES = {
  form: 'name',
  formVersion: 'schema',
  folder: 'name',
  file: 'name',
  contactGroup: 'name',
  contact: 'payload',
  task: 'payload',
  review: 'reviewComment',
  tenantProfile: 'payload',
};

/** The synced record types. A sync page lists each under its plural. */
export const RECORD_TYPES = Object.keys(ENCRYPTED_PROPERTIES);

/** Replaces the envelope in an API record with its plaintext. Never rejects. */
export const decryptApiRecord = async (cipher, type, record) => {
  const property = ENCRYPTED_PROPERTIES[type];
  if (record[property] === null) {
    return record;
  }
  const associatedData =
    type === 'formVersion'
      ? getFormVersionAssociatedData(record.formId, record.version)
      : getRecordAssociatedData(type, record.id);
  try {
    const value = await cipher.decryptRecord(associatedData, record[property]);
    return { ...record, [property]: value };
  } catch {
    return { ...record, [property]: null, isUnreadable: true };
  }
};

/** Resolves to `[id, decrypted record]` for each of `records`. */
export const decryptToEntries = async (platform, cipher, type, records) => {
  const entries = [];
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    // The phone decrypts on the JavaScript thread, which also handles touches.
    if (start > 0 && platform.kind === 'phone') {
      await yieldToEventLoop();
    }
    const batch = await Promise.all(
      records
        .slice(start, start + BATCH_SIZE)
        .map(record => decryptApiRecord(cipher, type, record)),
    );
    batch.forEach(record => entries.push([record.id, record]));
  }
  return entries;
};

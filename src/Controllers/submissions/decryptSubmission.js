import { getSubmissionAssociatedData } from '../../Core/crypto';
import { FORMAT_VERSION, isSchemaSupported } from '../../Core/form';

const decryptPayload = async (cipher, record) => {
  try {
    const associatedData = getSubmissionAssociatedData(record);
    return await cipher.decryptRecord(associatedData, record.payload);
  } catch {
    return null;
  }
};

/** Returns why a schema cannot be used to read submissions, or null. */
export const getSchemaErrorCode = schema => {
  if (!schema) {
    return 'decryption_failed';
  }
  return isSchemaSupported(schema) ? null : 'update_required';
};

const getPayloadErrorCode = payload => {
  if (payload?.formatVersion > FORMAT_VERSION) {
    return 'update_required';
  }
  return payload?.values ? null : 'decryption_failed';
};

/**
 * Replaces the payload of an API record with its plaintext. Never rejects: an
 * unreadable record gets a null `payload` and an `errorCode`.
 *
 * @param {object} cipher
 * @param {import('../../API/generated/data-contracts').Submission} record
 */
export const decryptSubmission = async (cipher, record) => {
  const payload = await decryptPayload(cipher, record);
  const errorCode = getPayloadErrorCode(payload);
  return { ...record, payload: errorCode ? null : payload, errorCode };
};

import { getSubmissionAssociatedData } from '../../Core/crypto';
import { AppError } from '../../Core/errors';
import { isSchemaSupported } from '../../Core/form';
import {
  selectRecord,
  selectStoredOutboxItem,
  selectUser,
} from '../../Redux/selectors';
import { readOutboxRow, readRetainedSchema } from '../../Storage/outboxStorage';
import { decryptApiRecord } from '../records/decryptRecords';
import { decryptSchema } from '../records/formVersions';

/** Resolves to a schema that this app can show. Throws `update_required`. */
export const decryptSupportedSchema = async (cipher, version, envelope) => {
  const schema = await decryptSchema(cipher, version, envelope);
  if (!isSchemaSupported(schema)) {
    throw new AppError('update_required', {
      message: `formVersion ${version.formVersion} of formId ${version.formId} is not supported`,
    });
  }
  return schema;
};

const loadEncryptedSubmission =
  id =>
  async (dispatch, getState, { services: { api, cipher, database } }) => {
    const row = await readOutboxRow(database, id);
    if (row?.payload) {
      return {
        ...row,
        rootId: selectRecord(getState(), 'review', id)?.rootId,
        formName: selectStoredOutboxItem(getState(), id).formName,
        schemaEnvelope: await readRetainedSchema(database, row.schemaNonce),
      };
    }
    const submission = await api.submissions.getSubmission(id);
    const { form, formVersion } = await api.forms.getFormVersion(
      submission.formId,
      submission.formVersion,
    );
    return {
      ...submission,
      formName: (await decryptApiRecord(cipher, 'form', form)).name ?? '',
      schemaEnvelope: formVersion.schema,
    };
  };

/** Resolves to a submission of the user, from this device or from the server. */
export const loadOwnSubmission =
  id =>
  async (dispatch, getState, { services: { cipher } }) => {
    const userId = selectUser(getState()).id;
    const encrypted = await dispatch(loadEncryptedSubmission(id));
    const { formId, formVersion, formName, schemaEnvelope, rootId } = encrypted;
    const { values, submittedAt, correction } = await cipher.decryptRecord(
      getSubmissionAssociatedData({ id, formId, formVersion, userId }),
      encrypted.payload,
    );
    return {
      id,
      rootId,
      formId,
      formVersion,
      formName,
      userId,
      schemaEnvelope,
      schema: await decryptSupportedSchema(cipher, encrypted, schemaEnvelope),
      values,
      submittedAt,
      correction,
    };
  };

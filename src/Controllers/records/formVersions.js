import { getFormVersionAssociatedData } from '../../Core/crypto';
import { selectFormVersion } from '../../Redux/selectors';
import { readRecord } from '../../Storage/recordStorage';
import { decryptApiRecord } from './decryptRecords';

/** Resolves to the schema in the envelope of a form version. */
export const decryptSchema = (cipher, { formId, formVersion }, envelope) =>
  cipher.decryptRecord(
    getFormVersionAssociatedData(formId, formVersion),
    envelope,
  );

/** Resolves to a version's schema envelope, from the database or the server. */
export const loadSchemaEnvelope =
  (formId, version) =>
  async (dispatch, getState, { services: { api, database } }) => {
    const synced = selectFormVersion(getState(), formId, version);
    const stored =
      synced && database
        ? await readRecord(database, 'formVersion', synced.id)
        : null;
    return (
      stored ?? (await api.forms.getFormVersion(formId, version)).formVersion
    ).schema;
  };

/** Resolves to the schema of one published version. */
export const loadFormVersion =
  (formId, formVersion) =>
  async (dispatch, getState, { services: { cipher } }) =>
    selectFormVersion(getState(), formId, formVersion)?.schema ??
    decryptSchema(
      cipher,
      { formId, formVersion },
      await dispatch(loadSchemaEnvelope(formId, formVersion)),
    );

/**
 * Resolves to every version that the server has, oldest first. The `schema` of
 * an unreadable one is null.
 */
export const loadFormVersions =
  formId =>
  async (dispatch, getState, { services: { api, cipher } }) => {
    const { formVersions } = await api.forms.listFormVersions(formId);
    return Promise.all(
      formVersions.map(record =>
        decryptApiRecord(cipher, 'formVersion', record),
      ),
    );
  };

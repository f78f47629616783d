import {
  createId,
  getFormVersionAssociatedData,
  getRecordAssociatedData,
} from '../../Core/crypto';
import { AppError } from '../../Core/errors';
import { isSchemaSupported, validateSchema } from '../../Core/form';
import { removeRecords, storeRecord } from '../records';

const encryptName = (cipher, formId, name) =>
  cipher.encryptRecord(getRecordAssociatedData('form', formId), name);

const decryptName = (cipher, formId, envelope) =>
  cipher.decryptRecord(getRecordAssociatedData('form', formId), envelope);

const encryptDraft = async (cipher, formId, { name, schema }) => ({
  name: await encryptName(cipher, formId, name),
  draftSchema: await cipher.encryptRecord(
    getRecordAssociatedData('formDraft', formId),
    schema,
  ),
});

const decryptSchema = async (cipher, associatedData, envelope) => {
  const schema = await cipher.decryptRecord(associatedData, envelope);
  if (!isSchemaSupported(schema)) {
    throw new AppError('update_required');
  }
  return schema;
};

/**
 * Creates a form with an unpublished schema, and resolves to the form.
 * @param {{ name: string, schema: import('../../Core/form/types').Schema, templateId?: string }} content
 */
export const createForm =
  ({ name, schema, templateId = null }) =>
  async (dispatch, getState, { platform, services }) => {
    const id = createId(platform.crypto);
    const draft = await encryptDraft(services.cipher, id, { name, schema });
    const form = await services.api.forms.createForm({
      id,
      templateId,
      ...draft,
    });
    return dispatch(storeRecord('form', form));
  };

/**
 * Resolves to `{ form, schema, publishedSchema }`. `schema` is the unpublished
 * schema and `form.name` the unpublished name, if a draft exists;
 * `publishedSchema` is null before the first version.
 * @param {string} formId
 */
export const loadFormForEditing =
  formId =>
  async (dispatch, getState, { services }) => {
    const { api, cipher } = services;
    const { form, draftName, draftSchema, latestVersion } =
      await api.forms.getFormDraft(formId);
    const publishedSchema =
      latestVersion &&
      (await decryptSchema(
        cipher,
        getFormVersionAssociatedData(formId, latestVersion.version),
        latestVersion.schema,
      ));
    const schema = draftSchema
      ? await decryptSchema(
          cipher,
          getRecordAssociatedData('formDraft', formId),
          draftSchema,
        )
      : publishedSchema;
    const storedForm = await dispatch(storeRecord('form', form));
    const name = draftName
      ? await decryptName(cipher, formId, draftName)
      : storedForm.name;
    return { form: { ...storedForm, name }, schema, publishedSchema };
  };

/**
 * Saves the unpublished name and schema, and resolves to the form. Throws
 * `revision_conflict` if the form has changed since `form` was read.
 * @param {{ form: import('../../API/generated/data-contracts').Form, name: string, schema: object }} content
 */
export const saveFormDraft =
  ({ form, name, schema }) =>
  async (dispatch, getState, { services }) => {
    const draft = await encryptDraft(services.cipher, form.id, {
      name,
      schema,
    });
    const savedForm = await services.api.forms.saveFormDraft(form.id, {
      ...draft,
      revision: form.revision,
    });
    return dispatch(storeRecord('form', savedForm));
  };

/**
 * Publishes a schema as the next version, and resolves to the form. Throws
 * `invalid_schema`, or `revision_conflict` as `saveFormDraft` does.
 * @param {{ form: import('../../API/generated/data-contracts').Form, name: string, schema: object }} content
 */
export const publishForm =
  ({ form, name, schema }) =>
  async (dispatch, getState, { services }) => {
    const problems = validateSchema(schema);
    if (problems.length > 0) {
      throw new AppError('invalid_schema', {
        message: `schema of formId ${form.id} is invalid: ${problems
          .map(({ code }) => code)
          .join(', ')}`,
      });
    }
    const { api, cipher } = services;
    const version = form.version + 1;
    const published = await api.forms.publishForm(form.id, {
      name: await encryptName(cipher, form.id, name),
      version,
      schema: await cipher.encryptRecord(
        getFormVersionAssociatedData(form.id, version),
        schema,
      ),
      revision: form.revision,
    });
    await dispatch(storeRecord('formVersion', published.formVersion));
    return dispatch(storeRecord('form', published.form));
  };

/**
 * Creates a draft form from the newest schema of another, and resolves to it.
 * @param {{ formId: string, name: string }} options
 */
export const duplicateForm =
  ({ formId, name }) =>
  async dispatch => {
    const { form, schema } = await dispatch(loadFormForEditing(formId));
    return dispatch(createForm({ name, schema, templateId: form.templateId }));
  };

/** @param {string} formId */
export const archiveForm =
  formId =>
  async (dispatch, getState, { services }) =>
    dispatch(storeRecord('form', await services.api.forms.archiveForm(formId)));

/** @param {string} formId */
export const restoreForm =
  formId =>
  async (dispatch, getState, { services }) =>
    dispatch(storeRecord('form', await services.api.forms.restoreForm(formId)));

/** @param {string} formId A form that was never published. */
export const deleteForm =
  formId =>
  async (dispatch, getState, { services }) => {
    await services.api.forms.deleteForm(formId);
    await dispatch(removeRecords('form', [formId]));
  };

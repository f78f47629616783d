import { createId, getEnvelopeNonce } from '../../Core/crypto';
import { AppError, throwIfAborted } from '../../Core/errors';
import {
  copyValues,
  createInitialValues,
  migrateValues,
} from '../../Core/form';
import { selectRecord, selectStoredOutboxItems } from '../../Redux/selectors';
import {
  decryptSupportedSchema,
  loadOwnSubmission,
} from '../outbox/loadOwnSubmission';
import { loadSchemaEnvelope } from '../records/formVersions';
import { copyAttachments } from './attachments';
import { registerDraft, writeDraftRow } from './draftWriter';

// Each thunk here resolves to the id of a draft, which `openDraft` then opens.

const loadLatestVersion =
  formId =>
  async (dispatch, getState, { services: { cipher } }) => {
    const form = selectRecord(getState(), 'form', formId);
    if (!(form?.version > 0)) {
      throw new AppError('form_unavailable', {
        message: `formId ${formId} has no synced version`,
      });
    }
    const version = { formId, formVersion: form.version };
    const schemaEnvelope = await dispatch(
      loadSchemaEnvelope(formId, form.version),
    );
    const schema = await decryptSupportedSchema(
      cipher,
      version,
      schemaEnvelope,
    );
    return { ...version, formName: form.name ?? '', schema, schemaEnvelope };
  };

const buildDraft = (platform, version, options) => {
  const { formId, formVersion, formName, schema, schemaEnvelope } = version;
  const { values, taskId = null, correction = null } = options;
  return {
    row: {
      id: createId(platform.crypto),
      state: 'draft',
      formId,
      formVersion,
      schemaNonce: getEnvelopeNonce(schemaEnvelope),
      taskId,
      revisesId: correction?.originalId ?? null,
      attemptCount: 0,
      nextRetryAt: null,
      errorCode: null,
      createdAt: platform.clock.now(),
      sentAt: null,
      sentEpoch: null,
    },
    formName,
    schema,
    schemaEnvelope,
    content: {
      values,
      editorState: null,
      pendingCapture: null,
      correction,
      orphanedValues: [],
    },
    isStored: false,
  };
};

/** Stores a new draft with its own copies of the attachments in `options.values`. */
export const storeCopiedDraft =
  (version, options) =>
  async (dispatch, getState, { platform, services: { sessionSignal } }) => {
    const { values, blobIds } = await dispatch(
      copyAttachments(version.schema, options.values),
    );
    throwIfAborted(sessionSignal);
    const draft = buildDraft(platform, version, { ...options, values });
    await dispatch(writeDraftRow(draft, draft.content, { blobIds }));
    return draft.row.id;
  };

const selectDraftId = (state, predicate) =>
  selectStoredOutboxItems(state).find(
    item => item.state === 'draft' && predicate(item),
  )?.id;

/** Starts a draft of the latest version. It is stored on its first change. */
export const createDraft =
  ({ formId, taskId, prefilledValues }) =>
  async (dispatch, getState, { platform, services: { drafts } }) => {
    const version = await dispatch(loadLatestVersion(formId));
    const values = createInitialValues(version.schema, {
      nowMs: platform.clock.now(),
      prefilledValues,
    });
    return registerDraft(
      drafts,
      buildDraft(platform, version, { values, taskId }),
    ).row.id;
  };

/** Starts a draft with a task's prefilled answers, or continues the task's draft. */
export const createDraftFromTask = taskId => async (dispatch, getState) => {
  const draftId = selectDraftId(getState(), item => item.taskId === taskId);
  if (draftId) {
    return draftId;
  }
  const task = selectRecord(getState(), 'task', taskId);
  if (!task) {
    throw new AppError('not_found', {
      message: `taskId ${taskId} is not synced`,
    });
  }
  const prefilledValues = task.payload?.values;
  return dispatch(
    createDraft({ formId: task.formId, taskId, prefilledValues }),
  );
};

/** Copies a submission, without its signatures, to the latest form version. */
export const copyAsNew = id => async dispatch => {
  const original = await dispatch(loadOwnSubmission(id));
  const version = await dispatch(loadLatestVersion(original.formId));
  const { values } = migrateValues(
    original.schema,
    version.schema,
    copyValues(original.schema, original.values),
  );
  return dispatch(storeCopiedDraft(version, { values }));
};

/** Starts the correction of a returned submission, or continues it. */
export const correctSubmission = id => async (dispatch, getState) => {
  const draftId = selectDraftId(getState(), item => item.revisesId === id);
  if (draftId) {
    return draftId;
  }
  const original = await dispatch(loadOwnSubmission(id));
  const review = selectRecord(getState(), 'review', id);
  return dispatch(
    storeCopiedDraft(original, {
      values: copyValues(original.schema, original.values),
      correction: {
        originalId: id,
        originalValues: original.values,
        originalCorrection: original.correction,
        comment: review?.reviewComment ?? null,
        reviewerName: review?.reviewerName ?? null,
      },
    }),
  );
};

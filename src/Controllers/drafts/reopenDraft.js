import { getEnvelopeNonce } from '../../Core/crypto';
import { AppError } from '../../Core/errors';
import { migrateValues } from '../../Core/form';
import { selectStoredOutboxItem } from '../../Redux/selectors';
import { decryptSupportedSchema } from '../outbox/loadOwnSubmission';
import {
  deleteItems,
  QUEUED_CHANGES,
  updateDeliveryState,
} from '../outbox/outboxItems';
import { storeCopiedDraft } from './createDraft';
import { writeDraftRow } from './draftWriter';
import { readStoredDraft, requireItemState } from './editDraft';

const DRAFT_CHANGES = {
  ...QUEUED_CHANGES,
  state: 'draft',
  sentAt: null,
  sentEpoch: null,
};

/** Turns a refused item into a draft, and resolves to the draft's id. */
export const reopenAsDraft = id => async (dispatch, getState) => {
  const draft = await dispatch(readStoredDraft(id));
  const { row, content } = draft;
  const item = selectStoredOutboxItem(getState(), id);
  requireItemState(item, ['failed', 'draft']);
  if (item.errorCode !== 'id_conflict') {
    await dispatch(updateDeliveryState([id], DRAFT_CHANGES));
    return id;
  }
  // The server has other content under this id, so the draft needs new ids.
  const copyId = await dispatch(
    storeCopiedDraft({ ...draft, ...row }, { ...content, taskId: row.taskId }),
  );
  await dispatch(deleteItems([id]));
  return copyId;
};

/**
 * Reopens an item whose form version a server restore has lost, as a draft of
 * the server's latest version. Throws `form_unavailable` if there is none.
 */
export const reopenOnLatestVersion =
  id =>
  async (dispatch, getState, { services: { api, cipher } }) => {
    const draft = await dispatch(readStoredDraft(id));
    const { formId } = draft.row;
    const { formVersions } = await api.forms.listFormVersions(formId);
    const latest = formVersions[formVersions.length - 1];
    if (!latest) {
      throw new AppError('form_unavailable', {
        message: `formId ${formId} has no published version`,
      });
    }
    const version = { formId, formVersion: latest.version };
    const schema = await decryptSupportedSchema(cipher, version, latest.schema);
    const migrated = migrateValues(draft.schema, schema, draft.content.values);
    await dispatch(
      writeDraftRow(
        { ...draft, schema, schemaEnvelope: latest.schema },
        {
          ...draft.content,
          values: migrated.values,
          orphanedValues: [
            ...draft.content.orphanedValues,
            ...migrated.orphanedValues,
          ],
        },
        {
          changes: {
            ...DRAFT_CHANGES,
            ...version,
            schemaNonce: getEnvelopeNonce(latest.schema),
            errorCode: 'form_version_missing',
          },
        },
      ),
    );
  };

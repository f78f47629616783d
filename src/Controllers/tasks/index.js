import { createId, getRecordAssociatedData } from '../../Core/crypto';
import { AppError } from '../../Core/errors';
import { isSchemaSupported } from '../../Core/form';
import { selectRecord } from '../../Redux/selectors';
import { loadFormVersion, storeRecord } from '../records';

/**
 * @typedef {object} TaskInput
 * @property {string} assigneeId
 * @property {string} dueDate `YYYY-MM-DD`
 * @property {?string} [dueTime] `HH:mm`
 * @property {{ values: object, note?: string }} payload Encrypted before it is sent.
 */

const buildRequest = async (
  cipher,
  id,
  { assigneeId, dueDate, dueTime = null, payload },
) => ({
  assigneeId,
  dueDate,
  dueTime,
  payload: await cipher.encryptRecord(
    getRecordAssociatedData('task', id),
    payload,
  ),
});

/** Resolves to the latest schema of a form and the users to whom it can be assigned. */
export const loadTaskOptions =
  formId =>
  async (dispatch, getState, { services: { api } }) => {
    const { version } = selectRecord(getState(), 'form', formId);
    const [schema, { users }] = await Promise.all([
      dispatch(loadFormVersion(formId, version)),
      api.tasks.listAssignees(formId),
    ]);
    if (!isSchemaSupported(schema)) {
      throw new AppError('update_required', {
        message: `version ${version} of formId ${formId} is not supported`,
      });
    }
    return { schema, assignees: users };
  };

/**
 * Assigns a form, and resolves to the task. A retry with the same `id` creates no second task.
 *
 * @param {TaskInput & { formId: string, id?: string }} input
 */
export const createTask =
  input =>
  async (dispatch, getState, { platform, services: { api, cipher } }) => {
    const id = input.id ?? createId(platform.crypto);
    const request = await buildRequest(cipher, id, input);
    const task = await api.tasks.createTask({
      ...request,
      id,
      formId: input.formId,
    });
    return dispatch(storeRecord('task', task));
  };

/**
 * Edits or reassigns an open task. It is refused if the task has changed since `revision`.
 *
 * @param {TaskInput & { id: string, revision: number }} input
 */
export const updateTask =
  input =>
  async (dispatch, getState, { services: { api, cipher } }) => {
    const { id, revision } = input;
    const request = await buildRequest(cipher, id, input);
    const task = await api.tasks.updateTask(id, { ...request, revision });
    return dispatch(storeRecord('task', task));
  };

/** Cancels an open task. The server still accepts work that was captured for it. */
export const cancelTask =
  id =>
  async (dispatch, getState, { services: { api } }) =>
    dispatch(storeRecord('task', await api.tasks.cancelTask(id)));

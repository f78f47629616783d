import { useCallback, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { usePlatform } from '../../../Context/PlatformContext';
import {
  createTask,
  loadTaskOptions,
  updateTask,
} from '../../../Controllers/tasks';
import { createId } from '../../../Core/crypto';
import { createInitialValues, getSubmittedValues } from '../../../Core/form';
import { createPrefillSchema } from '../../../Core/tasks/prefill';
import useLoader from '../../../Hooks/useLoader';

const REQUIRED_PROPERTIES = ['formId', 'assigneeId', 'dueDate'];

const getInitialInput = ({ sourceTask, isEditing, forms }) => ({
  formId: sourceTask?.formId ?? (forms.length === 1 ? forms[0].id : null),
  assigneeId: sourceTask?.assigneeId ?? null,
  // A duplicate is another visit, so it needs a date of its own.
  dueDate: isEditing ? sourceTask.dueDate : null,
  dueTime: sourceTask?.dueTime ?? null,
  note: sourceTask?.payload.note ?? '',
  // Keyed by form, so that choosing another form by mistake loses no answer.
  valuesByFormId: {},
});

/** The state of a new task, of a duplicate of `sourceTask`, or with `isEditing` of `sourceTask` itself. */
const useTaskEditor = ({ sourceTask, isEditing, forms }) => {
  const dispatch = useDispatch();
  const { crypto, clock } = usePlatform();
  const [newTaskId] = useState(() => createId(crypto));
  const [initialInput] = useState(() =>
    getInitialInput({ sourceTask, isEditing, forms }),
  );
  const [input, setInput] = useState(initialInput);
  const { formId } = input;

  const options = useLoader(
    useCallback(
      async () => (formId ? dispatch(loadTaskOptions(formId)) : null),
      [dispatch, formId],
    ),
  );
  const { schema, assignees = [] } = options.data ?? {};

  const initialValues = useMemo(
    () =>
      schema &&
      createInitialValues(createPrefillSchema(schema), {
        nowMs: clock.now(),
        prefilledValues:
          sourceTask?.formId === formId ? sourceTask.payload.values : {},
      }),
    [schema, clock, sourceTask, formId],
  );
  const values = input.valuesByFormId[formId] ?? initialValues;
  const assignee = assignees.find(({ id }) => id === input.assigneeId);
  const validInput = { ...input, assigneeId: assignee?.id ?? null };

  const changeInput = changes =>
    setInput(current => ({ ...current, ...changes }));

  const saveTask = () => {
    const task = {
      ...validInput,
      payload: {
        values: getSubmittedValues(schema, values),
        note: input.note.trim(),
      },
    };
    return dispatch(
      isEditing
        ? updateTask({
            ...task,
            id: sourceTask.id,
            revision: sourceTask.revision,
          })
        : createTask({ ...task, id: newTaskId }),
    );
  };

  return {
    input: validInput,
    missingProperties: REQUIRED_PROPERTIES.filter(name => !validInput[name]),
    isChanged: input !== initialInput,
    options,
    schema,
    assignees,
    values,
    changeInput,
    changeValues: nextValues =>
      changeInput({
        valuesByFormId: { ...input.valuesByFormId, [formId]: nextValues },
      }),
    saveTask,
  };
};

export default useTaskEditor;

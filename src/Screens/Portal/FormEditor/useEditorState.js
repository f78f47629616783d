import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { validateSchema } from '../../../Core/form';
import {
  createHistory,
  listAllFields,
  locateField,
  recordEdit,
  redoEdit,
  undoEdit,
} from '../../../Core/form/editing';

// Every new field starts with one of these, so they show only after Publish.
const INCOMPLETE_CODES = [
  'fieldsMissing',
  'labelMissing',
  'optionsMissing',
  'optionBlank',
  'columnsMissing',
  'defaultMissing',
  'conditionValueMissing',
  'formula.missing',
];

/**
 * Holds the edited content with its undo history, the selection and the problems to show.
 * @param {{ name: string, schema: object }} initialContent
 */
const useEditorState = (initialContent, publishedSchema) => {
  const [history, setHistory] = useState(() => createHistory(initialContent));
  const [selectionRequest, setSelectionRequest] = useState({ fieldId: null });
  const [areAllProblemsShown, setAreAllProblemsShown] = useState(false);
  const content = history.present;
  const deferredSchema = useDeferredValue(content.schema);

  const problems = useMemo(
    () =>
      validateSchema(deferredSchema).filter(
        ({ code }) => areAllProblemsShown || !INCOMPLETE_CODES.includes(code),
      ),
    [deferredSchema, areAllProblemsShown],
  );
  if (
    areAllProblemsShown &&
    problems.length === 0 &&
    deferredSchema === content.schema
  ) {
    setAreAllProblemsShown(false);
  }

  const publishedIds = useMemo(
    () =>
      new Set(
        publishedSchema
          ? listAllFields(publishedSchema).map(({ id }) => id)
          : [],
      ),
    [publishedSchema],
  );

  const editContent = useCallback(
    (edit, mergeKey) =>
      setHistory(current => recordEdit(current, edit, mergeKey)),
    [],
  );
  const editSchema = useCallback(
    (edit, mergeKey) =>
      editContent(
        current => ({ ...current, schema: edit(current.schema) }),
        mergeKey,
      ),
    [editContent],
  );
  const selectField = useCallback((fieldId, { isLabelFocused } = {}) => {
    setSelectionRequest({ fieldId, isLabelFocused });
    // Typing in the same input after returning to it is a new undo step.
    setHistory(current => ({ ...current, mergeKey: undefined }));
  }, []);

  return {
    content,
    schema: content.schema,
    selection: locateField(content.schema, selectionRequest.fieldId),
    selectionRequest,
    publishedIds,
    problems,
    areAllProblemsShown,
    setAreAllProblemsShown,
    editContent,
    editSchema,
    selectField,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undo: () => setHistory(undoEdit),
    redo: () => setHistory(redoEdit),
  };
};

export default useEditorState;

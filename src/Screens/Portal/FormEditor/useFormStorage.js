import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  loadFormForEditing,
  publishForm,
  saveFormDraft,
} from '../../../Controllers/forms';

/**
 * Tracks what the server holds, and writes to it. A write that meets a newer
 * revision sets `conflict` and resolves to null; other failures are thrown.
 * @param {{ form: object, schema: object, publishedSchema: ?object }} loaded
 */
const useFormStorage = loaded => {
  const dispatch = useDispatch();
  const toStoredState = ({ form, schema, publishedSchema }) => ({
    form,
    publishedSchema,
    content: { name: form.name ?? '', schema },
  });
  const [stored, setStored] = useState(() => toStoredState(loaded));
  const [conflict, setConflict] = useState(null);

  const reload = async () => {
    const latest = toStoredState(
      await dispatch(loadFormForEditing(stored.form.id)),
    );
    setStored(latest);
    return latest;
  };

  const write = async (content, { isPublishing, base = stored }) => {
    const writeForm = isPublishing ? publishForm : saveFormDraft;
    try {
      const form = await dispatch(writeForm({ form: base.form, ...content }));
      const publishedSchema = isPublishing
        ? content.schema
        : base.publishedSchema;
      setStored({ form, content, publishedSchema });
      setConflict(null);
      return form;
    } catch (error) {
      if (error.code !== 'revision_conflict') {
        throw error;
      }
      setConflict({ isPublishing });
      return null;
    }
  };

  return {
    stored,
    conflict,
    clearConflict: () => setConflict(null),
    reload,
    write,
  };
};

export default useFormStorage;

import { useTranslation } from 'react-i18next';
import { updateField } from '../../../Core/form/editing';
import { useEditor } from './EditorContext';

/**
 * Returns what a settings control needs. Typing with the same `inputName` is one undo step.
 * @param {import('../../../Core/form/types').Field} field
 */
const useFieldSettings = field => {
  const { t } = useTranslation('editor');
  const { editSchema, problems } = useEditor();

  const applyEdit = (edit, inputName) =>
    editSchema(edit, inputName && `${field.id}:${inputName}`);

  const changeSettings = (changes, inputName) =>
    applyEdit(schema => updateField(schema, field.id, changes), inputName);

  const getTextProps = property => ({
    value: field[property] ?? '',
    onChangeText: text => changeSettings({ [property]: text }, property),
  });

  const getError = property => {
    const problem = problems.find(
      candidate =>
        (candidate.columnId ?? candidate.fieldId) === field.id &&
        candidate.property === property,
    );
    return problem && t(`problems.${problem.code}`, problem.params);
  };

  return { applyEdit, changeSettings, getTextProps, getError };
};

export default useFieldSettings;

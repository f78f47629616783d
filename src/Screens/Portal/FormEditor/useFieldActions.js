import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../Context/PlatformContext';
import { createId } from '../../../Core/crypto';
import {
  addField,
  duplicateField,
  listDependentFields,
  removeField,
} from '../../../Core/form/editing';
import useConfirm from '../../../Hooks/useConfirm';
import { useEditor } from './EditorContext';

/** Returns the actions that add, duplicate and delete a field or column. */
const useFieldActions = () => {
  const { t } = useTranslation('editor');
  const { crypto } = usePlatform();
  const confirm = useConfirm();
  const { schema, editSchema, selectField } = useEditor();

  const handleAdd = (type, index, tableId) => {
    const id = createId(crypto);
    const label = t(`form:fieldTypes.${type}`);
    editSchema(current =>
      addField(current, { id, type, label, index, tableId }),
    );
    selectField(id, { isLabelFocused: true });
  };

  const handleDuplicate = field => {
    const id = createId(crypto);
    const duplicatedSchema = duplicateField(schema, field.id, {
      id,
      label: t('copyOf', { name: field.label }),
      createId: () => createId(crypto),
    });
    editSchema(() => duplicatedSchema);
    selectField(id, { isLabelFocused: true });
  };

  const handleDelete = async (field, table) => {
    const dependentFields = listDependentFields(schema, field.id);
    const isConfirmed =
      dependentFields.length === 0 ||
      (await confirm({
        title: t('deleteField.title', { label: field.label }),
        message: t('deleteField.message', {
          labels: dependentFields.map(({ label }) => label).join(', '),
        }),
        confirmTitle: t('common:delete'),
        isDanger: true,
      }));
    if (isConfirmed) {
      editSchema(current => removeField(current, field.id));
      selectField(table?.id ?? null);
    }
  };

  return { handleAdd, handleDuplicate, handleDelete };
};

export default useFieldActions;

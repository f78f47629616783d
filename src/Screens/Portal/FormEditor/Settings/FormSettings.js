import { useTranslation } from 'react-i18next';
import Select from '../../../../Components/Portal/Select';
import TextField from '../../../../Components/TextField';
import { FIELD_TYPES } from '../../../../Core/form';
import { MAX_FORM_NAME_LENGTH } from '../../../../Core/form/editing';
import { useEditor } from '../EditorContext';
import { toFieldOption } from './fieldOptions';
import SettingsGroup from './SettingsGroup';

const FormSettings = () => {
  const { t } = useTranslation('editor');
  const { content, schema, editContent, editSchema } = useEditor();
  const titleFields = schema.fields.filter(
    field => FIELD_TYPES[field.type].getTitle,
  );

  return (
    <SettingsGroup>
      <TextField
        label={t('settings.name')}
        value={content.name}
        maxLength={MAX_FORM_NAME_LENGTH}
        error={content.name.trim() === '' && t('settings.nameMissing')}
        onChangeText={name =>
          editContent(current => ({ ...current, name }), 'name')
        }
      />
      <Select
        label={t('settings.titleField')}
        hint={t('settings.titleFieldHint')}
        options={[
          { value: null, label: t('common:none') },
          ...titleFields.map(toFieldOption),
        ]}
        value={schema.titleFieldId}
        onChange={titleFieldId =>
          editSchema(current => ({ ...current, titleFieldId }))
        }
      />
    </SettingsGroup>
  );
};

export default FormSettings;

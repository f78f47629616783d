import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FieldError from '../../../../Components/FieldError';
import TextField from '../../../../Components/TextField';
import { FIELD_TYPES } from '../../../../Core/form';
import {
  changeLabel,
  getUsedKeys,
  MAX_KEY_LENGTH,
  renameKey,
  validateKey,
} from '../../../../Core/form/editing';
import { useEditor } from '../EditorContext';
import useFieldSettings from '../useFieldSettings';
import SettingsRow from './SettingsRow';

/** The label and the key. A typed key is applied when its input loses the focus, if it is valid. */
const LabelSettings = ({ field, table }) => {
  const { t } = useTranslation('editor');
  const { schema, publishedIds, selectionRequest } = useEditor();
  const { applyEdit, getError } = useFieldSettings(field);
  const labelInputRef = useRef(null);
  const [typedKey, setTypedKey] = useState(null);
  const typedKeyCode =
    typedKey !== null &&
    validateKey(typedKey, getUsedKeys(schema, field.id, table));
  const keyError = typedKeyCode
    ? `${t(`problems.${typedKeyCode}`)} ${t('settings.keyKept', {
        key: field.key,
      })}`
    : getError('key');

  useEffect(() => {
    if (
      selectionRequest.isLabelFocused &&
      selectionRequest.fieldId === field.id
    ) {
      labelInputRef.current.focus();
      labelInputRef.current.select();
    }
  }, [selectionRequest, field.id]);

  const handleLabelChange = label => {
    const isKeyKept = publishedIds.has(field.id);
    applyEdit(
      current => changeLabel(current, field.id, label, { isKeyKept }),
      'label',
    );
  };

  const applyTypedKey = () => {
    if (typedKey === null || typedKeyCode) {
      return;
    }
    if (typedKey !== field.key) {
      applyEdit(current => renameKey(current, field.id, typedKey));
    }
    setTypedKey(null);
  };

  return (
    <>
      <SettingsRow>
        <TextField
          ref={labelInputRef}
          label={t('settings.label')}
          value={field.label}
          error={getError('label')}
          onChangeText={handleLabelChange}
        />
        {FIELD_TYPES[field.type].hasValue && (
          <TextField
            isMono
            label={t('settings.key')}
            value={typedKey ?? field.key}
            maxLength={MAX_KEY_LENGTH}
            autoCapitalize="none"
            spellCheck={false}
            isInvalid={Boolean(keyError)}
            onChangeText={setTypedKey}
            onBlur={applyTypedKey}
          />
        )}
      </SettingsRow>
      <FieldError message={keyError} />
    </>
  );
};

export default LabelSettings;

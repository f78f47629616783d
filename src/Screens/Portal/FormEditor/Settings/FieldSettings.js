import { useTranslation } from 'react-i18next';
import Switch from '../../../../Components/Switch';
import TextField from '../../../../Components/TextField';
import { FIELD_TYPES } from '../../../../Core/form';
import useFieldSettings from '../useFieldSettings';
import ConditionSettings from './ConditionSettings';
import DefaultSettings from './DefaultSettings';
import LabelSettings from './LabelSettings';
import SettingsGroup from './SettingsGroup';
import TypeSettings from './TypeSettings';

/** All settings of a field, or of a column of `table`. `children` follow the type's own settings. */
const FieldSettings = ({ field, table, children }) => {
  const { t } = useTranslation('editor');
  const { changeSettings, getTextProps } = useFieldSettings(field);
  const { isInput, hasValue, defaultTypes } = FIELD_TYPES[field.type];

  return (
    <>
      <SettingsGroup>
        <LabelSettings field={field} table={table} />
        {isInput && (
          <Switch
            label={t('common:required')}
            description={t('settings.requiredHint', { context: field.type })}
            isOn={field.required}
            onChange={required =>
              changeSettings({ required, requiredIf: undefined })
            }
          />
        )}
      </SettingsGroup>
      <TypeSettings field={field} table={table} />
      {children}
      <ConditionSettings field={field} table={table} property="visibleIf" />
      {isInput && (
        <ConditionSettings field={field} table={table} property="requiredIf" />
      )}
      <SettingsGroup>
        {defaultTypes.length > 0 && <DefaultSettings field={field} />}
        {hasValue && (
          <TextField
            label={t('settings.helpText')}
            {...getTextProps('helpText')}
          />
        )}
        <Switch
          label={t('settings.internal')}
          description={t('settings.internalHint', { context: field.type })}
          isOn={Boolean(field.isInternal)}
          onChange={isInternal => changeSettings({ isInternal })}
        />
      </SettingsGroup>
    </>
  );
};

export default FieldSettings;

import { useTranslation } from 'react-i18next';
import Select from '../../../../Components/Portal/Select';
import TextField from '../../../../Components/TextField';
import useFieldSettings from '../useFieldSettings';
import FormulaSettings from './FormulaSettings';
import { NumberFormatSettings, RangeSettings } from './NumberSettings';
import OptionSettings from './OptionSettings';
import SettingsGroup from './SettingsGroup';

const CONTACT_KINDS = ['customer', 'supplier', 'employee'];

const ContactSettings = ({ field }) => {
  const { t } = useTranslation('editor');
  const { changeSettings } = useFieldSettings(field);

  return (
    <Select
      label={t('settings.contactKind')}
      options={[
        { value: null, label: t('contactKinds.all') },
        ...CONTACT_KINDS.map(value => ({
          value,
          label: t(`contactKinds.${value}`),
        })),
      ]}
      value={field.contactKind ?? null}
      onChange={kind => changeSettings({ contactKind: kind ?? undefined })}
    />
  );
};

const SignatureSettings = ({ field }) => {
  const { t } = useTranslation('editor');
  const { getTextProps } = useFieldSettings(field);

  return (
    <TextField
      multiline
      label={t('settings.agreementText')}
      hint={t('settings.agreementTextHint')}
      {...getTextProps('agreementText')}
    />
  );
};

const NoteSettings = ({ field }) => {
  const { t } = useTranslation('editor');
  const { getTextProps } = useFieldSettings(field);

  return (
    <TextField
      multiline
      label={t('settings.noteText')}
      {...getTextProps('text')}
    />
  );
};

const COMPONENTS_BY_TYPE = {
  number: [RangeSettings, NumberFormatSettings],
  calculation: [FormulaSettings, NumberFormatSettings, RangeSettings],
  choice: [OptionSettings],
  multipleChoice: [OptionSettings],
  contact: [ContactSettings],
  signature: [SignatureSettings],
  note: [NoteSettings],
};

/** The settings that only some field types have. */
const TypeSettings = ({ field, table }) => {
  const components = COMPONENTS_BY_TYPE[field.type];

  return components ? (
    <SettingsGroup>
      {components.map((Settings, index) => (
        <Settings key={index} field={field} table={table} />
      ))}
    </SettingsGroup>
  ) : null;
};

export default TypeSettings;

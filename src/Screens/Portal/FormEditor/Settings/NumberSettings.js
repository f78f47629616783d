import { useTranslation } from 'react-i18next';
import Select from '../../../../Components/Portal/Select';
import TextField from '../../../../Components/TextField';
import useFieldSettings from '../useFieldSettings';
import NumberSettingField from './NumberSettingField';
import SettingsRow from './SettingsRow';

const DECIMAL_PLACE_COUNTS = [0, 1, 2, 3, 4, 5];
const MAX_UNIT_LENGTH = 12;

export const RangeSettings = ({ field }) => {
  const { t } = useTranslation('editor');
  const { changeSettings, getError } = useFieldSettings(field);

  return (
    <SettingsRow>
      {['min', 'max'].map(property => (
        <NumberSettingField
          key={property}
          label={t(`settings.${property}`)}
          value={field[property]}
          error={getError(property)}
          onChange={value => changeSettings({ [property]: value }, property)}
        />
      ))}
    </SettingsRow>
  );
};

export const NumberFormatSettings = ({ field }) => {
  const { t } = useTranslation('editor');
  const { changeSettings, getTextProps } = useFieldSettings(field);

  return (
    <SettingsRow>
      <TextField
        label={t('settings.unit')}
        placeholder={t('settings.unitPlaceholder')}
        maxLength={MAX_UNIT_LENGTH}
        {...getTextProps('unit')}
      />
      <Select
        label={t('settings.decimalPlaces')}
        options={[
          { value: null, label: t('settings.anyDecimalPlaces') },
          ...DECIMAL_PLACE_COUNTS.map(value => ({
            value,
            label: String(value),
          })),
        ]}
        value={field.decimalPlaces ?? null}
        onChange={count =>
          changeSettings({ decimalPlaces: count ?? undefined })
        }
      />
    </SettingsRow>
  );
};

import { useTranslation } from 'react-i18next';
import Field from '../../../../Components/Field';
import FilterChips from '../../../../Components/FilterChips';
import usePreferences from '../../../../Hooks/usePreferences';
import { SUPPORTED_LANGUAGES } from '../../../../Locales';
import SettingsCard from './SettingsCard';

const PreferenceChoice = ({ name, values, ...chipProps }) => {
  const { t } = useTranslation('settings');
  const label = t(`common:${name}.label`);

  return (
    <Field label={label}>
      <FilterChips
        label={label}
        options={values.map(value => ({
          value,
          label: t(`common:${name}.${value}`),
        }))}
        {...chipProps}
      />
    </Field>
  );
};

const DisplaySettings = () => {
  const { t } = useTranslation('settings');
  const { appearance, setAppearance, language, setLanguage } = usePreferences();

  return (
    <SettingsCard
      icon="theme-light-dark"
      title={t('display.title')}
      description={t('display.description')}
    >
      <PreferenceChoice
        name="appearance"
        values={['system', 'light', 'dark']}
        value={appearance}
        onChange={setAppearance}
      />
      <PreferenceChoice
        name="language"
        values={['system', ...SUPPORTED_LANGUAGES]}
        value={language}
        onChange={setLanguage}
      />
    </SettingsCard>
  );
};

export default DisplaySettings;

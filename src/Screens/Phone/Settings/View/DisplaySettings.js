import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../../../Components/Phone/ActionMenu';
import ListGroup from '../../../../Components/Phone/ListGroup';
import ListRow from '../../../../Components/Phone/ListRow';
import usePreferences from '../../../../Hooks/usePreferences';

const APPEARANCE_ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};
const LANGUAGE_ICONS = {
  system: 'cellphone',
  en: 'translate',
  de: 'translate',
};

/** A row that opens a menu of the keys of `optionIcons`, labelled by `common:<name>.<option>`. */
const PreferenceRow = ({ name, icon, optionIcons, value, onChange }) => {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={t(`${name}.label`)}
        value={t(`${name}.${value}`)}
        hasChevron
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionMenu
          title={t(`${name}.label`)}
          onClose={() => setIsMenuOpen(false)}
          actions={Object.entries(optionIcons).map(([option, optionIcon]) => ({
            icon: optionIcon,
            label: t(`${name}.${option}`),
            isSelected: option === value,
            onPress: () => onChange(option),
          }))}
        />
      )}
    </>
  );
};

const DisplaySettings = () => {
  const { t } = useTranslation('phoneSettings');
  const { appearance, setAppearance, language, setLanguage } = usePreferences();

  return (
    <ListGroup title={t('display')}>
      <PreferenceRow
        name="appearance"
        icon="weather-night"
        optionIcons={APPEARANCE_ICONS}
        value={appearance}
        onChange={setAppearance}
      />
      <PreferenceRow
        name="language"
        icon="translate"
        optionIcons={LANGUAGE_ICONS}
        value={language}
        onChange={setLanguage}
      />
    </ListGroup>
  );
};

export default DisplaySettings;

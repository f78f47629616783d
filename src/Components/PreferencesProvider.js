import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../Context/PlatformContext';
import { PreferencesContext } from '../Context/PreferencesContext';
import { createFormatters } from '../Core/format';

const DEFAULT_VALUE = 'system';

/** Returns `[value, setValue]`; the value is null until it has been read. */
const useStoredPreference = key => {
  const { preferences, errorReporter } = usePlatform();
  const [value, setValue] = useState(null);

  useEffect(() => {
    preferences
      .getItem(key)
      .catch(error => errorReporter.captureError(error))
      .then(storedValue => setValue(storedValue ?? DEFAULT_VALUE));
  }, [key, preferences, errorReporter]);

  return useMemo(() => {
    const storeValue = newValue => {
      setValue(newValue);
      preferences
        .setItem(key, newValue)
        .catch(error => errorReporter.captureError(error));
    };
    return [value, storeValue];
  }, [key, value, preferences, errorReporter]);
};

/** Reads appearance and language before its children render, and applies the language. */
const PreferencesProvider = ({ children }) => {
  const { config, clock } = usePlatform();
  const { i18n } = useTranslation();
  const [appearance, setAppearance] = useStoredPreference('appearance');
  const [language, setLanguage] = useStoredPreference('language');
  const systemLanguage = config.systemLocale.startsWith('de') ? 'de' : 'en';
  const activeLanguage = language === DEFAULT_VALUE ? systemLanguage : language;

  useEffect(() => {
    if (activeLanguage && activeLanguage !== i18n.language) {
      i18n.changeLanguage(activeLanguage);
    }
  }, [activeLanguage, i18n]);

  const value = useMemo(
    () =>
      appearance &&
      language && {
        appearance,
        setAppearance,
        language,
        setLanguage,
        formatters: createFormatters(activeLanguage, () => clock.now()),
      },
    [appearance, setAppearance, language, setLanguage, activeLanguage, clock],
  );

  return (
    value && <PreferencesContext value={value}>{children}</PreferencesContext>
  );
};

export default PreferencesProvider;

import { createInstance } from 'i18next';
import de from './de';
import en from './en';

const RESOURCES = { en, de };

export const SUPPORTED_LANGUAGES = Object.keys(RESOURCES);

/**
 * Creates an initialised i18next instance. A `locale` such as `de-AT` resolves to
 * its language, and an unsupported one to English.
 *
 * @param {string} locale
 */
export const createI18n = locale => {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: locale,
    fallbackLng: 'en',
    supportedLngs: SUPPORTED_LANGUAGES,
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
};

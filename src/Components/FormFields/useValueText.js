import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatValue, getErrorMessage } from '../../Core/form';

/** Binds the form engine's text functions to the current language. */
const useValueText = () => {
  const { t, i18n } = useTranslation();
  const locale = i18n.resolvedLanguage;

  return useMemo(
    () => ({
      locale,
      formatAnswer: (field, value) => formatValue(field, value, { t, locale }),
      formatError: (field, error) =>
        getErrorMessage(field, error, { t, locale }),
    }),
    [t, locale],
  );
};

export default useValueText;

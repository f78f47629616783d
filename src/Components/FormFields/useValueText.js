import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatValue, getErrorMessage } from '../../Core/form';
import useFormatters from '../../Hooks/useFormatters';

/** Binds the form engine's text functions to the current language. */
const useValueText = () => {
  const { t, i18n } = useTranslation();
  const formatters = useFormatters();
  const locale = i18n.resolvedLanguage;

  return useMemo(
    () => ({
      locale,
      formatAnswer: (field, value) =>
        formatValue(field, value, { t, locale, formatters }),
      formatError: (field, error) =>
        getErrorMessage(field, error, { t, locale, formatters }),
    }),
    [t, locale, formatters],
  );
};

export default useValueText;

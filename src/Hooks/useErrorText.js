import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../Core/errors';

/** Returns a function that translates an Error for the user; it returns a string unchanged. */
const useErrorText = () => {
  const { t } = useTranslation();
  return useCallback(
    error => (typeof error === 'string' ? error : translateError(t, error)),
    [t],
  );
};

export default useErrorText;

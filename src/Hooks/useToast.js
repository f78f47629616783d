import { useContext, useMemo } from 'react';
import { ToastActionsContext } from '../Context/ToastContext';
import useErrorText from './useErrorText';

/** Returns `showToast(message, { action: { title, onPress } }?)` and `showErrorToast(error)`. */
const useToast = () => {
  const { showToast } = useContext(ToastActionsContext);
  const getErrorText = useErrorText();
  return useMemo(
    () => ({
      showToast,
      showErrorToast: error =>
        showToast(getErrorText(error), { isError: true }),
    }),
    [showToast, getErrorText],
  );
};

export default useToast;

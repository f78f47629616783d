import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import useErrorText from './useErrorText';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

const showToast = (message, { action, isError = false } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { action, isError },
    visibilityTime: action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
};

/** Returns `showToast(message, { action: { title, onPress } }?)` and `showErrorToast(error)`. */
const useToast = () => {
  const getErrorText = useErrorText();
  return useMemo(
    () => ({
      showToast,
      showErrorToast: error =>
        showToast(getErrorText(error), { isError: true }),
    }),
    [getErrorText],
  );
};

export default useToast;

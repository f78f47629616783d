import { useContext, useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {
  ToastActionsContext,
  ToastStateContext,
} from '../Context/ToastContext';
import { makeStyles, useTheme } from '../Themes';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

// Clears the phone's tab bar and footer buttons.
const BOTTOM_OFFSETS = { touch: 84, pointer: 24 };

const ToastMessage = ({
  isVisible,
  text1: message,
  props: { action, isError },
  hide,
}) => {
  const styles = useStyles();

  const handleActionPress = () => {
    hide();
    action.onPress();
  };

  if (!isVisible) {
    return null;
  }
  return (
    <View role={isError ? 'alert' : 'status'} style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        size={20}
        color="onInverseSurface"
      />
      <Text variant="bodySmall" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <Text
            variant="label"
            color="onInverseSurface"
            style={styles.actionTitle}
          >
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const TOAST_CONFIG = { message: props => <ToastMessage {...props} /> };

const AnimatedToast = ({ toast, onHide }) => {
  const insets = useSafeAreaInsets();
  const { density } = useTheme();

  useEffect(() => {
    Toast.show({ text1: toast.message, props: toast });
  }, [toast]);

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSETS[density]}
      autoHide={false}
      onHide={onHide}
    />
  );
};

/** Draws the toasts of `useToast`, unless another host has mounted since. */
const ToastHost = () => {
  const hostId = useId();
  const { registerHost, hideToast } = useContext(ToastActionsContext);
  const { toast, activeHostId } = useContext(ToastStateContext);

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  return toast && hostId === activeHostId ? (
    <AnimatedToast toast={toast} onHide={hideToast} />
  ) : null;
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  toast: {
    ...shadows.overlay,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: 560,
    minHeight: sizes.minTouchTarget,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.minTouchTarget,
    minWidth: sizes.minTouchTarget,
  },
  actionTitle: { textDecorationLine: 'underline' },
}));

export default ToastHost;

import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../Themes';
import Button from './Button';
import ErrorBanner from './ErrorBanner';
import IconButton from './IconButton';
import Text from './Text';
import ToastHost from './ToastHost';

/**
 * A modal dialog with `actions` (Button props, primary last). A press outside
 * does not close it, so that typed text is not lost by accident.
 */
const Dialog = ({
  isVisible = true,
  title,
  message,
  onClose,
  error,
  actions = [],
  width = 440,
  modalProps,
  children,
}) => {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // In a browser the focus is trapped only once an animation has ended.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      // react-native-web drops `role` while a popover covers the dialog, but keeps aria-modal.
      accessibilityRole={Platform.select({ web: 'dialog' })}
      onRequestClose={onClose}
      {...modalProps}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.frame,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <View style={[styles.dialog, { maxWidth: width }]}>
            <Text variant="title" headingLevel={2} style={styles.title}>
              {title}
            </Text>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={styles.content}
            >
              {Boolean(message) && <Text color="textSecondary">{message}</Text>}
              {children}
            </ScrollView>
            <ErrorBanner error={error} style={styles.error} />
            <View style={styles.actions}>
              {actions.filter(Boolean).map((action, index, { length }) => (
                <Button
                  key={index}
                  variant={index === length - 1 ? 'primary' : 'neutral'}
                  style={styles.action}
                  {...action}
                />
              ))}
            </View>
            {/* Last in the tree, so that the first field receives the focus. */}
            <IconButton
              icon="close"
              label={t('closeDialog')}
              onPress={onClose}
              style={styles.close}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
};

const useStyles = makeStyles(
  ({ colors, spacing, radii, sizes, shadows, density }) => ({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.lg,
    },
    dialog: {
      ...shadows.overlay,
      width: '100%',
      maxHeight: '100%',
      paddingVertical: spacing.xl,
      borderRadius: radii.sheet,
      borderWidth: sizes.borderWidth,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    title: {
      marginLeft: spacing.xl,
      marginRight: sizes.controlHeight + spacing.lg,
    },
    body: { flexGrow: 0, marginTop: spacing.sm },
    content: {
      gap: spacing.lg,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.xs,
    },
    error: { marginHorizontal: spacing.xl, marginTop: spacing.md },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: spacing.sm,
      marginTop: 20,
      paddingHorizontal: spacing.xl,
    },
    action: { flexGrow: density === 'touch' ? 1 : 0, maxWidth: '100%' },
    close: {
      position: 'absolute',
      top: 38 - sizes.controlHeight / 2,
      right: spacing.md,
    },
  }),
);

export default Dialog;

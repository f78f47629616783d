import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Banner from '../../../Components/Banner';
import { selectIsSessionExpired } from '../../../Redux/selectors';
import { makeStyles, useTheme } from '../../../Themes';
import SessionExpiredDialog from './SessionExpiredDialog';

const ActivePrompt = () => {
  const { t } = useTranslation('account');
  const insets = useSafeAreaInsets();
  const { spacing } = useTheme();
  const styles = useStyles();
  // iOS cannot present the dialog over an open sheet, picker or viewer, so it starts with the bar.
  const [isPostponed, setIsPostponed] = useState(Platform.OS === 'ios');

  if (!isPostponed) {
    return <SessionExpiredDialog onClose={() => setIsPostponed(true)} />;
  }
  return (
    <Banner
      tone="warning"
      icon="lock-clock"
      message={t('sessionExpired.reminder')}
      action={{
        title: t('signIn.title'),
        onPress: () => setIsPostponed(false),
      }}
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}
    />
  );
};

/**
 * While the session is expired: a dialog that asks for the password, and after
 * "Later" a bar that reopens it. Render it as the last child of the app's column.
 */
const SessionExpiredPrompt = () =>
  useSelector(selectIsSessionExpired) ? <ActivePrompt /> : null;

const useStyles = makeStyles(({ spacing }) => ({
  bar: { paddingTop: spacing.sm, borderRadius: 0 },
}));

export default SessionExpiredPrompt;

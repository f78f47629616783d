import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../Context/PlatformContext';
import { makeStyles } from '../../Themes';
import Icon from '../Icon';
import Text from '../Text';

/** A strip that is shown only while the device is offline. */
const OfflineBanner = ({ message }) => {
  const { t } = useTranslation();
  const { network } = usePlatform();
  const styles = useStyles();
  const isOnline = useSyncExternalStore(
    network.subscribe,
    () => network.getState().isOnline,
  );

  if (isOnline) {
    return null;
  }
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="onInverseSurface" />
      <Text variant="caption" color="onInverseSurface" style={styles.message}>
        <Text variant="captionStrong" color="onInverseSurface">
          {t('outbox:offline')}
        </Text>
        {message ? ` ${message}` : ''}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexShrink: 1 },
}));

export default OfflineBanner;

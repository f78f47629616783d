import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../Components/Button';
import ErrorBanner from '../../../../Components/ErrorBanner';
import IconCircle from '../../../../Components/IconCircle';
import SkeletonList from '../../../../Components/SkeletonList';
import StatusPill from '../../../../Components/StatusPill';
import Text from '../../../../Components/Text';
import { loadDevices, revokeDevice } from '../../../../Controllers/team/users';
import useAction from '../../../../Hooks/useAction';
import useConfirm from '../../../../Hooks/useConfirm';
import useFormatters from '../../../../Hooks/useFormatters';
import useLoader from '../../../../Hooks/useLoader';
import useToast from '../../../../Hooks/useToast';
import { selectNotificationCount } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';
import NameCell from '../Items/NameCell';

const PLATFORM_ICONS = { android: 'android', ios: 'apple', web: 'monitor' };

/** A user's signed-in devices with their last sync, and Revoke for all but this one. */
const DeviceList = ({ userId }) => {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const styles = useStyles();
  const { showToast } = useToast();
  const { formatRecentDateTime } = useFormatters();
  const {
    data: devices,
    error,
    isLoading,
    reload,
  } = useLoader(
    useCallback(() => dispatch(loadDevices(userId)), [dispatch, userId]),
    useSelector(selectNotificationCount),
  );

  const revocation = useAction(
    async ({ id, name }) => {
      const isConfirmed = await confirm({
        title: t('devices.revokeTitle', { name }),
        message: t('devices.revokeMessage'),
        confirmTitle: t('devices.revoke'),
        isDanger: true,
      });
      if (isConfirmed) {
        await dispatch(revokeDevice(id));
        await reload();
        showToast(t('devices.revoked', { name }));
      }
    },
    { isErrorToasted: true },
  );

  if (isLoading) {
    return <SkeletonList isPlain rowCount={2} />;
  }
  if (error) {
    return (
      <ErrorBanner
        error={error}
        action={{ title: t('common:retry'), onPress: reload }}
      />
    );
  }
  if (devices.length === 0) {
    return (
      <Text variant="bodySmall" color="textSecondary">
        {t('devices.empty')}
      </Text>
    );
  }
  return (
    <View role="list" aria-label={t('devices.title')} style={styles.list}>
      {devices.map(device => (
        <View key={device.id} role="listitem" style={styles.device}>
          <NameCell
            leading={<IconCircle icon={PLATFORM_ICONS[device.platform]} />}
            title={device.name}
            subtitle={t('devices.lastSync', {
              time: formatRecentDateTime(device.lastSeenAt),
            })}
            style={styles.name}
          />
          {device.isCurrent ? (
            <StatusPill tone="success" label={t('devices.current')} />
          ) : (
            <Button
              variant="dangerOutline"
              size="small"
              title={t('devices.revoke')}
              label={t('devices.revokeNamed', { name: device.name })}
              onPress={() => revocation.run(device)}
            />
          )}
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
  device: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
}));

export default DeviceList;

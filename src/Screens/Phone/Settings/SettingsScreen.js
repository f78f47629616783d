import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Avatar from '../../../Components/Avatar';
import ListGroup from '../../../Components/Phone/ListGroup';
import ListRow from '../../../Components/Phone/ListRow';
import OfflineBanner from '../../../Components/Phone/OfflineBanner';
import Screen from '../../../Components/Phone/Screen';
import StatusPill from '../../../Components/StatusPill';
import Text from '../../../Components/Text';
import { usePlatform } from '../../../Context/PlatformContext';
import useFormatters from '../../../Hooks/useFormatters';
import { selectStorageUsage } from '../../../Redux/documentSelectors';
import {
  selectIsAdmin,
  selectServerUrl,
  selectTenant,
  selectUser,
} from '../../../Redux/selectors';
import TrialEndedBanner from '../TrialEndedBanner';
import DisplaySettings from './View/DisplaySettings';
import LastSyncRow from './View/LastSyncRow';
import SignOutDialog from './View/SignOutDialog';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation('phoneSettings');
  const { appVersion } = usePlatform().config;
  const { formatSize } = useFormatters();
  const user = useSelector(selectUser);
  const tenant = useSelector(selectTenant);
  const isAdmin = useSelector(selectIsAdmin);
  const serverUrl = useSelector(selectServerUrl);
  const { usedBytes } = useSelector(selectStorageUsage);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen title={t('tabs.Settings')} banner={<OfflineBanner />} isScrollable>
      <TrialEndedBanner />
      <ListRow
        position="single"
        leading={<Avatar name={user.displayName} size={52} variant="solid" />}
        title={user.displayName}
        subtitle={`${user.email}\n${tenant.name}`}
        trailing={
          isAdmin && (
            <StatusPill tone="primary" label={t('common:role.admin')} />
          )
        }
      />
      <ListGroup title={t('sync')}>
        <LastSyncRow />
        <ListRow
          icon="tray-arrow-down"
          title={t('downloads')}
          value={formatSize(usedBytes)}
          hasChevron
          onPress={() => navigation.navigate('DownloadSettings')}
        />
      </ListGroup>
      <ListGroup title={t('security')}>
        {isAdmin && (
          <ListRow
            icon="qrcode"
            title={t('showKey')}
            subtitle={t('showKeyHint')}
            hasChevron
            onPress={() => navigation.navigate('TenantKey')}
          />
        )}
        <ListRow
          icon="lock-outline"
          title={t('changePassword')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
      <DisplaySettings />
      <ListRow
        position="single"
        icon="logout"
        tone="danger"
        title={t('signOut.action')}
        subtitle={t('signOut.hint')}
        onPress={() => setIsSigningOut(true)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {`Sealsheet ${appVersion} · ${serverUrl.replace(/^https?:\/\//, '')}`}
      </Text>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
};

export default SettingsScreen;

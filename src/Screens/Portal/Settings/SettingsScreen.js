import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../../Components/Banner';
import Page from '../../../Components/Portal/Page';
import Text from '../../../Components/Text';
import { usePlatform } from '../../../Context/PlatformContext';
import {
  selectIsAdmin,
  selectSyncState,
  selectUser,
} from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import { selectVisibleSections } from '../Shell/sections';
import DeviceList from '../Team/View/DeviceList';
import AccountSettings from './View/AccountSettings';
import DisplaySettings from './View/DisplaySettings';
import LetterheadSettings from './View/LetterheadSettings';
import SettingsCard from './View/SettingsCard';
import TenantSettings from './View/TenantSettings';

const SettingsScreen = () => {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { appVersion } = usePlatform().config;
  const isAdmin = useSelector(selectIsAdmin);
  const userId = useSelector(selectUser).id;
  const hasOnlySettings = useSelector(
    state =>
      selectSyncState(state).hasSynced &&
      selectVisibleSections(state).length === 1,
  );

  return (
    <Page
      title={t('common:sections.Settings')}
      subtitle={t(isAdmin ? 'adminSubtitle' : 'memberSubtitle')}
    >
      {hasOnlySettings && (
        <Banner
          icon="cellphone"
          title={t('appOnly.title')}
          message={t('appOnly.message')}
        />
      )}
      <View style={styles.columns}>
        <View style={styles.column}>
          <AccountSettings />
          <DisplaySettings />
          <SettingsCard
            icon="cellphone-link"
            title={t('devices.title')}
            description={t('devices.description')}
          >
            <DeviceList userId={userId} />
          </SettingsCard>
        </View>
        {isAdmin && (
          <View style={styles.column}>
            <TenantSettings />
            <LetterheadSettings />
          </View>
        )}
      </View>
      <Text variant="caption" color="textSecondary">
        {`Sealsheet ${appVersion}`}
      </Text>
    </Page>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  column: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 420,
    maxWidth: 760,
    gap: spacing.lg,
  },
}));

export default SettingsScreen;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsAdmin } from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import SessionExpiredPrompt from '../../Account/View/SessionExpiredPrompt';
import FirstSyncGate from '../../FirstSyncGate';
import useUploadUnloadGuard from '../useUploadUnloadGuard';
import Redirect from './Redirect';
import ScreenBoundary from './ScreenBoundary';
import { isSection, selectVisibleSections } from './sections';
import Sidebar from './Sidebar';
import StatusBanners from './StatusBanners';
import UnavailablePage from './UnavailablePage';

const PermittedScreen = ({ definition, sectionName, navigation, children }) => {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const sections = useSelector(selectVisibleSections);
  const isAdmin = useSelector(selectIsAdmin);
  const isSectionOpen =
    !isSection(sectionName) ||
    sections.some(({ name }) => name === sectionName);

  if (isSectionOpen && (isAdmin || !definition.isAdminOnly)) {
    return children;
  }
  // A member's permissions arrive with the first sync.
  return (
    <FirstSyncGate skeletonStyle={styles.skeleton}>
      {definition.name === 'Dashboard' ? (
        <Redirect navigation={navigation} routeName={sections[0].name} />
      ) : (
        <UnavailablePage
          icon="lock"
          title={t('noAccess.title')}
          message={t('noAccess.message')}
          navigation={navigation}
        />
      )}
    </FirstSyncGate>
  );
};

/** The unlocked portal: the sidebar, notices, and the screen if the user's permissions allow it. */
const Workspace = ({ route, definition, navigation, children }) => {
  const styles = useStyles();
  const sectionName = definition.section ?? definition.name;
  useUploadUnloadGuard();

  return (
    <View style={styles.workspace}>
      <Sidebar
        activeSectionName={sectionName}
        isScreenWide={definition.isWide}
      />
      <View role="main" style={styles.main}>
        <StatusBanners />
        <ScreenBoundary key={route.key}>
          <PermittedScreen
            definition={definition}
            sectionName={sectionName}
            navigation={navigation}
          >
            {children}
          </PermittedScreen>
        </ScreenBoundary>
        <SessionExpiredPrompt />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  workspace: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  skeleton: { margin: spacing.xl },
}));

export default Workspace;

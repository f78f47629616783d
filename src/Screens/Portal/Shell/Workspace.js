import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ErrorState from '../../../Components/ErrorState';
import Spinner from '../../../Components/Spinner';
import { syncNow } from '../../../Controllers/sync';
import { selectIsAdmin, selectSyncState } from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import SessionExpiredPrompt from '../../Account/View/SessionExpiredPrompt';
import Redirect from './Redirect';
import ScreenBoundary from './ScreenBoundary';
import { isSection, selectVisibleSections } from './sections';
import Sidebar from './Sidebar';
import StatusBanners from './StatusBanners';
import UnavailablePage from './UnavailablePage';

const PermittedScreen = ({ definition, sectionName, navigation, children }) => {
  const { t } = useTranslation('common');
  const dispatch = useDispatch();
  const sections = useSelector(selectVisibleSections);
  const isAdmin = useSelector(selectIsAdmin);
  const hasSynced = useSelector(state => selectSyncState(state).hasSynced);
  const errorCode = useSelector(state => selectSyncState(state).errorCode);
  const isSectionOpen =
    !isSection(sectionName) ||
    sections.some(({ name }) => name === sectionName);

  if (isSectionOpen && (isAdmin || !definition.isAdminOnly)) {
    return children;
  }
  // A member's permissions arrive with the first sync.
  if (!hasSynced) {
    return errorCode ? (
      <ErrorState
        error={{ code: errorCode }}
        onRetry={() => dispatch(syncNow())}
      />
    ) : (
      <Spinner isFilling />
    );
  }
  if (definition.name === 'Dashboard') {
    return <Redirect navigation={navigation} routeName={sections[0].name} />;
  }
  return (
    <UnavailablePage
      icon="lock"
      title={t('noAccess.title')}
      message={t('noAccess.message')}
      navigation={navigation}
    />
  );
};

/** The unlocked portal: the sidebar, notices, and the screen if the user's permissions allow it. */
const Workspace = ({ route, definition, navigation, children }) => {
  const styles = useStyles();
  const sectionName = definition.section ?? definition.name;

  return (
    <View style={styles.workspace}>
      <Sidebar activeSectionName={sectionName} />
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

const useStyles = makeStyles(() => ({
  workspace: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
}));

export default Workspace;

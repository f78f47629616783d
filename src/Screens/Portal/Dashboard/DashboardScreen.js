import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../Components/Button';
import ErrorBanner from '../../../Components/ErrorBanner';
import ErrorState from '../../../Components/ErrorState';
import Page from '../../../Components/Portal/Page';
import SkeletonList from '../../../Components/SkeletonList';
import { usePlatform } from '../../../Context/PlatformContext';
import { loadDashboard } from '../../../Controllers/submissions/dashboard';
import useFormatters from '../../../Hooks/useFormatters';
import useLoader from '../../../Hooks/useLoader';
import {
  selectIsAdmin,
  selectIsTrialEnded,
  selectNotificationCount,
  selectUser,
} from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import CountCards from './View/CountCards';
import DailyChart, { DAY_COUNTS } from './View/DailyChart';
import FirstSteps from './View/FirstSteps';
import LatestSubmissions from './View/LatestSubmissions';
import TrialCard from './View/TrialCard';

const getTimeOfDay = nowMs => {
  const hour = new Date(nowMs).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
};

const AdminActions = ({ navigate }) => {
  const { t } = useTranslation('dashboard');

  return (
    <>
      <Button
        variant="neutral"
        icon="account-plus-outline"
        title={t('inviteUser')}
        onPress={() => navigate('Team', { tab: 'users', action: 'invite' })}
      />
      <Button
        icon="plus"
        title={t('newForm')}
        onPress={() => navigate('Templates')}
      />
    </>
  );
};

/** Counts, recent activity and first steps, over what the user may see. */
const DashboardScreen = ({ navigation: { navigate } }) => {
  const { t } = useTranslation('dashboard');
  const dispatch = useDispatch();
  const styles = useStyles();
  const { formatPattern } = useFormatters();
  const nowMs = usePlatform().clock.now();
  const user = useSelector(selectUser);
  const isAdmin = useSelector(selectIsAdmin);
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const [dayCount, setDayCount] = useState(DAY_COUNTS[1]);
  const loadCounts = useCallback(
    () => dispatch(loadDashboard(Math.max(...DAY_COUNTS))),
    [dispatch],
  );
  const { data, isLoading, error, reload } = useLoader(
    loadCounts,
    useSelector(selectNotificationCount),
  );
  const [firstName] = user.displayName.split(' ');

  return (
    <Page
      title={t(`common:greeting.${getTimeOfDay(nowMs)}`, { name: firstName })}
      subtitle={formatPattern(nowMs, t('patterns.today'))}
      actions={isAdmin && !isTrialEnded && <AdminActions navigate={navigate} />}
    >
      {isLoading && <SkeletonList rowCount={6} />}
      {error && !data && <ErrorState error={error} onRetry={reload} />}
      {data && (
        <>
          <ErrorBanner
            error={error}
            action={{ title: t('common:retry'), onPress: reload }}
          />
          <View style={styles.row}>
            <CountCards counts={data} navigate={navigate} style={styles.main} />
            <TrialCard style={styles.side} />
          </View>
          <View
            style={[
              styles.row,
              data.latestSubmissions.length === 0 && styles.stepsFirst,
            ]}
          >
            <DailyChart
              days={data.submissionsPerDay.slice(-dayCount)}
              dayCount={dayCount}
              onDayCountChange={setDayCount}
              style={styles.main}
            />
            {!isTrialEnded && (
              <FirstSteps
                counts={data}
                navigate={navigate}
                style={styles.side}
              />
            )}
          </View>
          <LatestSubmissions
            submissions={data.latestSubmissions}
            navigate={navigate}
          />
        </>
      )}
    </Page>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  // If the row wraps, the first steps go above the empty chart.
  stepsFirst: { flexWrap: 'wrap-reverse' },
  main: { flexGrow: 2, flexShrink: 1, flexBasis: 600 },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
}));

export default DashboardScreen;

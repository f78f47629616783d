import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Avatar from '../../../../Components/Avatar';
import Icon from '../../../../Components/Icon';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import useFormatters from '../../../../Hooks/useFormatters';
import useNow from '../../../../Hooks/useNow';
import {
  selectIsOnline,
  selectSyncState,
  selectTenant,
  selectUser,
} from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';

const REFRESH_INTERVAL_MS = 30000;
// The hero does not scroll, so its text must leave room for the list.
const MAX_FONT_SCALE = 1.3;
const SYNC_ICONS = {
  offline: 'cloud-off-outline',
  syncing: 'cloud-sync-outline',
  failed: 'cloud-alert-outline',
  synced: 'cloud-check-outline',
};

const getDayPeriod = nowMs => {
  const hour = new Date(nowMs).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
};

const getSyncStatus = ({ isSyncing, hasSynced, errorCode }, isOnline) => {
  if (!isOnline) {
    return 'offline';
  }
  if (!isSyncing && errorCode) {
    return 'failed';
  }
  return isSyncing || !hasSynced ? 'syncing' : 'synced';
};

const FormsHero = ({ onSync }) => {
  const { t } = useTranslation('fill');
  const { formatPattern, formatRelativeTime } = useFormatters();
  const styles = useStyles();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const displayName = useSelector(
    state => selectUser(state)?.displayName ?? '',
  );
  const tenantName = useSelector(state => selectTenant(state)?.name);
  const syncState = useSelector(selectSyncState);
  const status = getSyncStatus(syncState, useSelector(selectIsOnline));

  const getSyncDetail = () => {
    if (!syncState.lastSyncAt) {
      return status === 'syncing' ? t('sync.loadingForms') : '';
    }
    const time = formatRelativeTime(syncState.lastSyncAt);
    return status === 'synced' ? time : t('sync.last', { time });
  };
  const title = t(`sync.status.${status}`);
  const detail = getSyncDetail();

  return (
    <View style={styles.hero}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text
            variant="headline"
            color="onHeader"
            headingLevel={1}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(`common:greeting.${getDayPeriod(nowMs)}`, {
              name: displayName.split(' ')[0],
            })}
          </Text>
          <Text
            color="onHeaderSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {`${tenantName} · ${formatPattern(nowMs, t('list.datePattern'))}`}
          </Text>
        </View>
        <Avatar name={displayName} size={48} variant="inverse" />
      </View>
      <Touchable
        aria-label={`${title} ${detail}. ${t('sync.now')}`}
        style={[styles.row, styles.syncButton]}
        onPress={onSync}
      >
        <Icon name={SYNC_ICONS[status]} size={20} color="onHeader" />
        <Text
          variant="bodySmall"
          color="onHeaderSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.fill}
        >
          <Text variant="label" color="onHeader">
            {title}
          </Text>
          {`\u2002${detail}`}
        </Text>
        <Icon name="sync" color="onHeader" />
      </Touchable>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  hero: { gap: spacing.md, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  syncButton: {
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.headerControl,
  },
}));

export default FormsHero;

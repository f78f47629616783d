import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../../../Components/EmptyState';
import FilterChips from '../../../Components/FilterChips';
import OfflineBanner from '../../../Components/Phone/OfflineBanner';
import Screen from '../../../Components/Phone/Screen';
import Text from '../../../Components/Text';
import { selectOutboxItems } from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import useManualSync from '../useManualSync';
import OutboxCard from './Items/OutboxCard';
import useOutboxActions from './useOutboxActions';
import FailedItemMenu from './View/FailedItemMenu';

const FILTERS = {
  all: () => true,
  toDo: item => ['draft', 'failed', 'returned'].includes(item.state),
  waiting: item => ['queued', 'sending'].includes(item.state),
  sent: item => item.state === 'sent',
};

// Unfinished items come first, so that a month of sent ones cannot bury them.
const sortItems = items => [
  ...items.filter(item => !FILTERS.sent(item)),
  ...items.filter(FILTERS.sent),
];

const OutboxScreen = ({ navigation, route }) => {
  const { t } = useTranslation('outbox');
  const styles = useStyles();
  const items = useSelector(selectOutboxItems);
  const sync = useManualSync();
  const actions = useOutboxActions();
  const [filter, setFilter] = useState('all');
  const [menuItem, setMenuItem] = useState(null);
  const shownItems = sortItems(items.filter(FILTERS[filter]));

  // A form that was just saved or submitted must be in view.
  useEffect(() => setFilter('all'), [route.params]);

  const renderItem = ({ item }) => (
    <View style={styles.item}>
      <OutboxCard item={item} actions={actions} onOpenMenu={setMenuItem} />
    </View>
  );

  const renderEmptyState = () => (
    <ScrollView contentContainerStyle={styles.empty}>
      <EmptyState
        icon="send-outline"
        title={t(`empty.${filter}`)}
        message={filter === 'all' ? t('empty.message') : undefined}
        action={
          filter === 'all' && {
            title: t('empty.action'),
            onPress: () => navigation.navigate('Forms'),
          }
        }
      />
    </ScrollView>
  );

  return (
    <Screen
      title={t('title')}
      actions={[
        { icon: 'sync', label: t('sendAll'), onPress: () => sync.run() },
      ]}
      banner={<OfflineBanner message={t('offlineMessage')} />}
    >
      {(items.length > 0 || filter !== 'all') && (
        <FilterChips
          label={t('filters.label')}
          options={Object.entries(FILTERS).map(([value, isMatch]) => ({
            value,
            label: t(`filters.${value}`),
            count: items.filter(isMatch).length,
          }))}
          value={filter}
          onChange={setFilter}
          contentStyle={styles.filters}
        />
      )}
      {shownItems.length === 0 ? (
        renderEmptyState()
      ) : (
        <FlashList
          key={`${filter} ${route.params?.latestItemId}`}
          data={shownItems}
          renderItem={renderItem}
          keyExtractor={item => item.id}
          getItemType={item => item.state}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={sync.isPending}
          onRefresh={() => sync.run()}
          contentContainerStyle={styles.list}
          ListFooterComponent={
            shownItems.some(FILTERS.sent) ? (
              <Text variant="caption" color="textSecondary" align="center">
                {t('retention')}
              </Text>
            ) : null
          }
        />
      )}
      {menuItem && (
        <FailedItemMenu
          item={menuItem}
          actions={actions}
          onClose={() => setMenuItem(null)}
        />
      )}
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.sm },
  empty: { flexGrow: 1 },
}));

export default OutboxScreen;

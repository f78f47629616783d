import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListHeading from '../../../Components/Phone/ListHeading';
import { getRowPosition } from '../../../Components/Phone/ListRow';
import Screen from '../../../Components/Phone/Screen';
import SearchField from '../../../Components/SearchField';
import Text from '../../../Components/Text';
import { createDraft, createDraftFromTask } from '../../../Controllers/drafts';
import { filterBySearch } from '../../../Core/format';
import {
  selectAssignedTasks,
  selectFillableForms,
  selectSyncState,
} from '../../../Redux/selectors';
import { selectTaskDescriber } from '../../../Redux/taskSelectors';
import { makeStyles } from '../../../Themes';
import TrialEndedBanner from '../TrialEndedBanner';
import useManualSync from '../useManualSync';
import useOpenDraft from '../useOpenDraft';
import FormRow from './Items/FormRow';
import TaskRow from './Items/TaskRow';
import FormsHero from './View/FormsHero';
import FormsPlaceholder from './View/FormsPlaceholder';

const MIN_SEARCHABLE_COUNT = 10;

const createSection = (type, title, records) =>
  records.length === 0
    ? []
    : [
        { type: 'heading', key: type, title, count: records.length },
        ...records.map((record, index) => ({
          type,
          key: record.id,
          record,
          position: getRowPosition(index, records.length),
        })),
      ];

const FormsScreen = () => {
  const { t } = useTranslation('fill');
  const styles = useStyles();
  const forms = useSelector(selectFillableForms);
  const tasks = useSelector(selectAssignedTasks);
  const describeTask = useSelector(selectTaskDescriber);
  const hasSynced = useSelector(state => selectSyncState(state).hasSynced);
  const sync = useManualSync();
  const openDraft = useOpenDraft();
  const [typedQuery, setTypedQuery] = useState('');
  const recordCount = forms.length + tasks.length;
  const isSearchable = recordCount >= MIN_SEARCHABLE_COUNT;
  const query = isSearchable ? typedQuery : '';

  const items = [
    ...createSection(
      'task',
      t('list.assigned'),
      filterBySearch(
        tasks.map(describeTask),
        query,
        task => `${task.formName} ${task.title}`,
      ),
    ),
    ...createSection(
      'form',
      t('list.forms'),
      filterBySearch(forms, query, form => form.name ?? ''),
    ),
  ];

  const renderItem = ({ item }) => {
    const { type, record, position } = item;
    if (type === 'heading') {
      return <ListHeading title={item.title} count={item.count} />;
    }
    return type === 'task' ? (
      <TaskRow
        task={record}
        position={position}
        onPress={() => openDraft.run(createDraftFromTask(record.id))}
      />
    ) : (
      <FormRow
        form={record}
        position={position}
        onPress={() => openDraft.run(createDraft({ formId: record.id }))}
      />
    );
  };

  return (
    <Screen hero={<FormsHero onSync={() => sync.run()} />}>
      {!hasSynced || recordCount === 0 ? (
        <FormsPlaceholder sync={sync} />
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={sync.isPending}
          onRefresh={() => sync.run()}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <>
              <TrialEndedBanner style={styles.aboveList} />
              {isSearchable && (
                <SearchField
                  value={query}
                  onChangeText={setTypedQuery}
                  placeholder={t('list.search')}
                  style={styles.aboveList}
                />
              )}
            </>
          }
          ListEmptyComponent={
            <Text color="textSecondary" align="center" style={styles.noResults}>
              {t('common:noResults')}
            </Text>
          }
        />
      )}
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  aboveList: { marginTop: spacing.lg },
  noResults: { padding: spacing.xl },
}));

export default FormsScreen;

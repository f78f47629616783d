import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../../../Components/Button';
import EmptyState from '../../../Components/EmptyState';
import FilterChips from '../../../Components/FilterChips';
import Page from '../../../Components/Portal/Page';
import SearchField from '../../../Components/SearchField';
import { filterBySearch } from '../../../Core/format';
import { compareDueTimes, getTaskState } from '../../../Core/tasks/dueState';
import useNow from '../../../Hooks/useNow';
import { selectIsTrialEnded } from '../../../Redux/selectors';
import {
  selectAssignableForms,
  selectManagedTasks,
  selectTaskDescriber,
} from '../../../Redux/taskSelectors';
import TaskEditor from './View/TaskEditor';
import TaskTable from './View/TaskTable';

const REFRESH_INTERVAL_MS = 60000;

const FILTERS = {
  open: task => task.status === 'open',
  overdue: task => task.state === 'overdue',
  done: task => task.status === 'done',
  cancelled: task => task.status === 'cancelled',
};

const getSearchText = task =>
  `${task.formName} ${task.title} ${task.assigneeName}`;

const TasksScreen = () => {
  const { t } = useTranslation('tasks');
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const managedTasks = useSelector(selectManagedTasks, shallowEqual);
  const forms = useSelector(selectAssignableForms, shallowEqual);
  const describeTask = useSelector(selectTaskDescriber);
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const [filter, setFilter] = useState('open');
  const [query, setQuery] = useState('');
  const [editorProps, setEditorProps] = useState(null);
  const sortedTasks = useMemo(
    () => managedTasks.map(describeTask).sort(compareDueTimes),
    [managedTasks, describeTask],
  );

  if (editorProps) {
    return (
      <TaskEditor
        {...editorProps}
        forms={forms}
        onSaved={() => setFilter('open')}
        onClose={() => setEditorProps(null)}
      />
    );
  }

  const tasks = filterBySearch(sortedTasks, query, getSearchText).map(task => ({
    ...task,
    state: getTaskState(task, nowMs),
  }));
  const shownTasks = tasks.filter(FILTERS[filter]);
  const isHistory = filter === 'done' || filter === 'cancelled';

  const emptyState = query ? (
    <EmptyState
      title={t('common:noResults')}
      message={t('common:noResultsHint')}
    />
  ) : (
    <EmptyState
      icon="calendar-check-outline"
      title={t(`empty.${filter}`)}
      message={forms.length > 0 ? t('empty.message') : t('empty.noForms')}
    />
  );

  return (
    <Page
      title={t('title')}
      subtitle={t('subtitle')}
      isScrollable={false}
      actions={
        <Button
          title={t('assign')}
          icon="plus"
          isDisabled={forms.length === 0 || isTrialEnded}
          onPress={() => setEditorProps({})}
        />
      }
    >
      <View style={styles.toolbar}>
        <FilterChips
          label={t('filter')}
          options={Object.entries(FILTERS).map(([value, isMatch]) => ({
            value,
            label: t(`states.${value}`),
            count: tasks.filter(isMatch).length,
          }))}
          value={filter}
          onChange={setFilter}
        />
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('search')}
          style={styles.search}
        />
      </View>
      <TaskTable
        tasks={isHistory ? shownTasks.reverse() : shownTasks}
        forms={forms}
        pageResetKey={`${filter} ${query}`}
        empty={emptyState}
        onEdit={task => setEditorProps({ sourceTask: task, isEditing: true })}
        onDuplicate={task => setEditorProps({ sourceTask: task })}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  search: { width: 240 },
});

export default TasksScreen;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Avatar from '../../../../Components/Avatar';
import DataTable from '../../../../Components/Portal/DataTable';
import Menu from '../../../../Components/Portal/Menu';
import StatusPill from '../../../../Components/StatusPill';
import Text from '../../../../Components/Text';
import { syncNow } from '../../../../Controllers/sync';
import { cancelTask } from '../../../../Controllers/tasks';
import useAction from '../../../../Hooks/useAction';
import useConfirm from '../../../../Hooks/useConfirm';
import useFormatters from '../../../../Hooks/useFormatters';
import useToast from '../../../../Hooks/useToast';
import {
  selectIsTrialEnded,
  selectSyncState,
} from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';

const PAGE_SIZE = 50;
const STATE_TONES = {
  open: 'primary',
  overdue: 'danger',
  done: 'success',
  cancelled: 'neutral',
};

const TaskTable = ({ tasks, forms, onEdit, onDuplicate, ...tableProps }) => {
  const { t } = useTranslation('tasks');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { formatDate, formatTime } = useFormatters();
  const styles = useStyles();
  const { hasSynced, errorCode } = useSelector(selectSyncState);
  const isTrialEnded = useSelector(selectIsTrialEnded);

  const cancellation = useAction(
    async task => {
      const isConfirmed = await confirm({
        title: t('cancel.title'),
        message: t('cancel.message', { name: task.assigneeName }),
        confirmTitle: t('actions.cancel'),
        cancelTitle: t('cancel.keep'),
        isDanger: true,
      });
      if (isConfirmed) {
        await dispatch(cancelTask(task.id));
        showToast(t('cancel.done'));
      }
    },
    { isErrorToasted: true },
  );

  const getName = task => task.formName ?? t('unavailableForm');
  const isAssignable = task =>
    !isTrialEnded &&
    !task.isUnreadable &&
    forms.some(form => form.id === task.formId);
  const isEditable = task => task.status === 'open' && isAssignable(task);
  const viewSubmission = ({ formId, submissionId }) =>
    navigation.navigate('Submissions', { formId, submissionId });

  const openTask = task => {
    if (isEditable(task)) {
      onEdit(task);
    } else if (task.submissionId) {
      viewSubmission(task);
    }
  };

  const getMenuItems = task => [
    task.submissionId && {
      title: t('actions.viewSubmission'),
      icon: 'file-document-outline',
      onPress: () => viewSubmission(task),
    },
    isEditable(task) && {
      title: t('actions.edit'),
      icon: 'pencil-outline',
      onPress: () => onEdit(task),
    },
    {
      title: t('common:duplicate'),
      icon: 'content-copy',
      isDisabled: !isAssignable(task),
      onPress: () => onDuplicate(task),
    },
    task.status === 'open' && {
      title: t('actions.cancel'),
      icon: 'cancel',
      isDanger: true,
      isDisabled: isTrialEnded,
      onPress: () => cancellation.run(task),
    },
  ];

  const renderName = task => {
    const subject = task.isUnreadable
      ? `${t('common:unreadable')} ${task.id}`
      : task.title || task.payload.note;
    return (
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {subject || getName(task)}
        </Text>
        {Boolean(subject) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {getName(task)}
          </Text>
        )}
      </View>
    );
  };

  const renderAssignee = task => (
    <View style={styles.assignee}>
      <Avatar name={task.assigneeName} size={28} />
      <Text variant="bodySmall" numberOfLines={1} style={styles.texts}>
        {task.assigneeName}
      </Text>
    </View>
  );

  const renderState = task => (
    <StatusPill
      tone={STATE_TONES[task.state]}
      label={t(`states.${task.state}`)}
    />
  );

  const renderMenu = task => (
    <Menu
      label={t('common:moreActions', { name: task.title || getName(task) })}
      items={getMenuItems(task)}
    />
  );

  const formatDueTime = ({ dueDate, dueTime }) =>
    [formatDate(dueDate), dueTime && formatTime(dueTime)]
      .filter(Boolean)
      .join(', ');

  return (
    <DataTable
      label={t('title')}
      rows={tasks}
      columns={[
        { key: 'task', title: t('columns.task'), flex: 2, render: renderName },
        {
          key: 'assignee',
          title: t('columns.assignee'),
          render: renderAssignee,
          minWidth: 160,
        },
        {
          key: 'due',
          title: t('columns.due'),
          width: 156,
          render: formatDueTime,
        },
        {
          key: 'state',
          title: t('columns.state'),
          width: 112,
          render: renderState,
        },
        {
          key: 'actions',
          title: t('common:actions'),
          isTitleHidden: true,
          width: 56,
          align: 'right',
          render: renderMenu,
        },
      ]}
      onRowPress={openTask}
      pageSize={PAGE_SIZE}
      isFilling
      isLoading={!hasSynced && !errorCode}
      error={!hasSynced && errorCode ? { code: errorCode } : undefined}
      onRetry={() => dispatch(syncNow())}
      {...tableProps}
    />
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  texts: { flexShrink: 1 },
  assignee: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));

export default TaskTable;

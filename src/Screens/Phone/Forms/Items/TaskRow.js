import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import ListRow from '../../../../Components/Phone/ListRow';
import StatusPill from '../../../../Components/StatusPill';
import Text from '../../../../Components/Text';
import { getDaysUntilDue, isOverdue } from '../../../../Core/tasks/dueState';
import useFormatters from '../../../../Hooks/useFormatters';
import useNow from '../../../../Hooks/useNow';
import { selectOutboxItems } from '../../../../Redux/selectors';
import { getToneColors, makeStyles, useTheme } from '../../../../Themes';

const REFRESH_INTERVAL_MS = 60000;
const DAYS_PER_WEEK = 7;

const getDueLabel = (task, nowMs) => {
  const dayCount = getDaysUntilDue(task, nowMs);
  if (isOverdue(task, nowMs)) {
    return { key: 'overdue', tone: 'danger' };
  }
  if (dayCount === 0) {
    return { key: 'today', tone: 'warning' };
  }
  if (dayCount === 1) {
    return { key: 'tomorrow', tone: 'primary' };
  }
  return { key: dayCount < DAYS_PER_WEEK ? 'weekday' : null, tone: 'primary' };
};

const TaskRow = ({ task, position, onPress }) => {
  const { t } = useTranslation('tasks');
  const { formatPattern, formatTime } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const { key, tone } = getDueLabel(task, useNow(REFRESH_INTERVAL_MS));
  const { foreground, background } = getToneColors(colors, tone);
  const isStarted = useSelector(state =>
    selectOutboxItems(state).some(
      item => item.state === 'draft' && item.taskId === task.id,
    ),
  );
  const details = [
    task.dueTime && formatTime(task.dueTime),
    task.isUnreadable ? t('common:unreadable') : task.title,
    isStarted && t('started'),
  ];

  return (
    <ListRow
      leading={
        <View style={[styles.date, { backgroundColor: background }]}>
          <Text
            variant="captionSmallStrong"
            maxFontSizeMultiplier={1.3}
            style={[styles.month, { color: foreground }]}
          >
            {formatPattern(task.dueDate, 'MMM').slice(0, 3)}
          </Text>
          <Text
            variant="header"
            maxFontSizeMultiplier={1.3}
            style={{ color: foreground }}
          >
            {formatPattern(task.dueDate, 'D')}
          </Text>
        </View>
      }
      title={task.formName ?? t('unavailableForm')}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        key && (
          <StatusPill
            tone={tone}
            label={t(`due.${key}`, {
              weekday: formatPattern(task.dueDate, 'ddd'),
            })}
          />
        )
      }
      hasChevron={!key}
      position={position}
      onPress={onPress}
    />
  );
};

const useStyles = makeStyles(({ spacing, radii }) => ({
  date: {
    minWidth: 44,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.input,
  },
  month: { textTransform: 'uppercase' },
}));

export default TaskRow;

import { useTranslation } from 'react-i18next';
import Card from '../../../../Components/Card';
import Select from '../../../../Components/Portal/Select';
import useFormatters from '../../../../Hooks/useFormatters';
import { makeStyles } from '../../../../Themes';
import BarChart from '../Items/BarChart';
import CardHeader from '../Items/CardHeader';

export const DAY_COUNTS = [7, 10, 30];

const MAX_LABEL_COUNT = 10;

/** Submissions per day; `days` is `{ date, count }`, oldest first, ending today. */
const DailyChart = ({ days, dayCount, onDayCountChange, style }) => {
  const { t } = useTranslation('dashboard');
  const { formatPattern, formatNumber, formatLongDate } = useFormatters();
  const styles = useStyles();
  const labelInterval = Math.ceil(days.length / MAX_LABEL_COUNT);

  const bars = days.map(({ date, count }, index) => {
    const daysAgo = days.length - 1 - index;
    const label =
      daysAgo === 0 ? t('chart.today') : formatPattern(date, t('patterns.day'));
    return {
      key: date,
      value: count,
      label: daysAgo % labelInterval === 0 ? label : '',
      description: `${formatLongDate(date)}: ${count}`,
      isPartial: daysAgo === 0,
    };
  });

  return (
    <Card style={[styles.card, style]}>
      <CardHeader
        title={t('chart.title')}
        subtitle={t('chart.total', {
          total: formatNumber(days.reduce((sum, day) => sum + day.count, 0)),
          date: formatPattern(days[0].date, t('patterns.since')),
        })}
      >
        <Select
          isLabelHidden
          variant="outline"
          label={t('chart.period')}
          value={dayCount}
          options={DAY_COUNTS.map(value => ({
            value,
            label: t('chart.lastDays', { dayCount: value }),
          }))}
          onChange={onDayCountChange}
          style={styles.period}
        />
      </CardHeader>
      <BarChart label={t('chart.title')} bars={bars} />
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { justifyContent: 'space-between', gap: spacing.sm },
  period: { width: 156 },
}));

export default DailyChart;

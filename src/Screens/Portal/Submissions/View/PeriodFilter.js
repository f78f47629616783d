import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../../../Components/Dialog';
import DateField from '../../../../Components/Portal/DateField';
import Select from '../../../../Components/Portal/Select';
import { usePlatform } from '../../../../Context/PlatformContext';
import useFormatters from '../../../../Hooks/useFormatters';

const createPeriod = (from, to) => ({
  fromDate: from?.format('YYYY-MM-DD') ?? null,
  toDate: to?.format('YYYY-MM-DD') ?? null,
});

const createPresets = today => {
  const lastMonth = today.subtract(1, 'month');
  return {
    any: createPeriod(),
    today: createPeriod(today),
    last7Days: createPeriod(today.subtract(6, 'day')),
    last30Days: createPeriod(today.subtract(29, 'day')),
    thisMonth: createPeriod(today.startOf('month'), today.endOf('month')),
    lastMonth: createPeriod(
      lastMonth.startOf('month'),
      lastMonth.endOf('month'),
    ),
  };
};

const CustomPeriodDialog = ({ initialPeriod, onApply, onClose }) => {
  const { t } = useTranslation('submissions');
  const [fromDate, setFromDate] = useState(initialPeriod.fromDate);
  const [toDate, setToDate] = useState(initialPeriod.toDate);
  const isReversed = Boolean(fromDate && toDate) && toDate < fromDate;

  return (
    <Dialog
      title={t('period.customTitle')}
      onClose={onClose}
      actions={[
        { title: t('common:cancel'), onPress: onClose },
        {
          title: t('period.apply'),
          isDisabled: isReversed,
          onPress: () => onApply({ fromDate, toDate }),
        },
      ]}
    >
      <DateField
        isClearable
        label={t('period.from')}
        value={fromDate}
        onChange={setFromDate}
      />
      <DateField
        isClearable
        label={t('period.to')}
        value={toDate}
        error={isReversed ? t('period.reversed') : undefined}
        onChange={setToDate}
      />
    </Dialog>
  );
};

/** Chooses `{ fromDate, toDate }` from presets or from two date fields. */
const PeriodFilter = ({ period: { fromDate, toDate }, onChange, style }) => {
  const { t } = useTranslation('submissions');
  const { formatDate } = useFormatters();
  const presets = createPresets(dayjs(usePlatform().clock.now()));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const presetKey = Object.keys(presets).find(
    key => presets[key].fromDate === fromDate && presets[key].toDate === toDate,
  );
  const customLabel = presetKey
    ? t('period.custom')
    : [fromDate, toDate]
        .map(date => (date ? formatDate(date) : '…'))
        .join(' – ');

  return (
    <>
      <Select
        isLabelHidden
        variant="outline"
        icon="calendar-outline"
        label={t('period.label')}
        value={presetKey ?? 'custom'}
        options={[
          ...Object.keys(presets).map(value => ({
            value,
            label: t(`period.${value}`),
          })),
          { value: 'custom', label: customLabel },
        ]}
        onChange={key =>
          key === 'custom' ? setIsDialogOpen(true) : onChange(presets[key])
        }
        style={style}
      />
      {isDialogOpen && (
        <CustomPeriodDialog
          initialPeriod={{ fromDate, toDate }}
          onClose={() => setIsDialogOpen(false)}
          onApply={period => {
            setIsDialogOpen(false);
            onChange(period);
          }}
        />
      )}
    </>
  );
};

export default PeriodFilter;

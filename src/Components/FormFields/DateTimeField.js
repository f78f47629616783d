import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../Context/PlatformContext';
import useFormatters from '../../Hooks/useFormatters';
import Clearable from './Parts/Clearable';
import FieldFrame from './Parts/FieldFrame';
import ValueBox from './Parts/ValueBox';

/** The `date` and `time` field types. Their values have no time zone. */
const DateTimeField = props => {
  const { field, state, error, onChange } = props;
  const { t } = useTranslation('fill');
  const { DatePicker } = usePlatform().components;
  const { formatWeekdayDate, formatTime } = useFormatters();
  const isDate = field.type === 'date';
  const formatText = isDate ? formatWeekdayDate : formatTime;

  return (
    <FieldFrame {...props}>
      <Clearable
        label={field.label}
        isClearable={Boolean(state.value) && !state.isRequired}
        onClear={() => onChange(undefined)}
      >
        <DatePicker
          mode={field.type}
          label={field.label}
          value={state.value || null}
          onChange={onChange}
        >
          <ValueBox
            text={state.value ? formatText(state.value) : ''}
            placeholder={isDate ? t('chooseDate') : t('chooseTime')}
            icon={isDate ? 'calendar-month-outline' : 'clock-outline'}
            isInvalid={Boolean(error)}
          />
        </DatePicker>
      </Clearable>
    </FieldFrame>
  );
};

export default DateTimeField;

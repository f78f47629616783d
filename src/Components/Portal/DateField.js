import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../Context/PlatformContext';
import useFormatters from '../../Hooks/useFormatters';
import { makeStyles } from '../../Themes';
import Field from '../Field';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import useControlStyles from '../useControlStyles';

/** A date ('YYYY-MM-DD') or time ('HH:mm') through the platform's picker; null when empty. */
const DateField = ({
  label,
  isLabelHidden,
  mode = 'date',
  value,
  onChange,
  placeholder,
  isClearable,
  error,
  hint,
  isRequired,
  variant = 'filled',
  style,
}) => {
  const { t } = useTranslation('common');
  const { DatePicker } = usePlatform().components;
  const { formatDate, formatTime } = useFormatters();
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const formatValue = mode === 'date' ? formatDate : formatTime;
  const hasClearButton = Boolean(isClearable && value);

  return (
    <Field
      label={isLabelHidden ? null : label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      style={style}
    >
      <View>
        <DatePicker
          mode={mode}
          label={label}
          value={value ?? null}
          onChange={newValue => onChange(newValue || null)}
        >
          <View
            style={[
              controlStyles.box,
              controlStyles[variant],
              Boolean(error) && controlStyles.invalid,
              hasClearButton && styles.clearableBox,
            ]}
          >
            <Icon
              name={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
              size={18}
            />
            <Text
              color={value ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={controlStyles.value}
            >
              {value ? formatValue(value) : placeholder ?? t('choose')}
            </Text>
          </View>
        </DatePicker>
        {hasClearButton && (
          <IconButton
            icon="close"
            size="small"
            label={t('clearNamed', { name: label })}
            onPress={() => onChange(null)}
            style={styles.clear}
          />
        )}
      </View>
    </Field>
  );
};

const useStyles = makeStyles(({ spacing, sizes }) => ({
  clearableBox: { paddingRight: sizes.controlHeight },
  clear: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));

export default DateField;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../Themes';
import Icon from '../../Icon';
import Text from '../../Text';
import Touchable from '../../Touchable';
import Clearable from './Clearable';
import OptionPickerSheet from './OptionPickerSheet';
import { toggleOption } from './toggleOption';
import ValueBox from './ValueBox';

const MAX_BUTTON_COUNT = 8;

/** Shows a few options as buttons, and many in a searchable sheet. `onChange` receives the selected options. */
const OptionsControl = ({
  field,
  selectedOptions,
  isMultiple = false,
  isInvalid,
  onChange,
}) => {
  const { t } = useTranslation('fill');
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label, options } = field;

  if (options.length > MAX_BUTTON_COUNT) {
    return (
      <Clearable
        label={label}
        isClearable={selectedOptions.length > 0}
        onClear={() => onChange([])}
      >
        <ValueBox
          label={label}
          text={selectedOptions.join(', ')}
          placeholder={t('choice.choose')}
          icon="chevron-down"
          isInvalid={isInvalid}
          onPress={() => setIsPickerOpen(true)}
        />
        {isPickerOpen && (
          <OptionPickerSheet
            field={field}
            selectedOptions={selectedOptions}
            isMultiple={isMultiple}
            onChange={onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </Clearable>
    );
  }

  const renderOption = (option, index) => {
    const isSelected = selectedOptions.includes(option);
    return (
      <Touchable
        key={index}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        aria-label={option}
        style={[styles.option, isSelected && styles.selectedOption]}
        onPress={() =>
          onChange(
            toggleOption({ options, selectedOptions, option, isMultiple }),
          )
        }
      >
        {isSelected && <Icon name="check" size={18} color="onPrimary" />}
        {!isSelected && isMultiple && (
          <Icon name="checkbox-blank-outline" size={18} />
        )}
        <Text
          variant="bodyStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          style={styles.optionText}
        >
          {option}
        </Text>
      </Touchable>
    );
  };

  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.options}
    >
      {options.map(renderOption)}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 72,
    maxWidth: '100%',
    minHeight: sizes.controlHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.inputFill,
  },
  selectedOption: { backgroundColor: colors.primary },
  optionText: { flexShrink: 1, minWidth: 0 },
}));

export default OptionsControl;

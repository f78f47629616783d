import { View } from 'react-native';
import { makeStyles } from '../../Themes';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const getAccentColor = (option, isSelected) => {
  if (option.isDanger) {
    return 'danger';
  }
  return isSelected ? 'primary' : undefined;
};

/** One row of an OptionList. The list holds the keyboard focus, not the row. */
const OptionRow = ({
  option,
  role,
  height,
  isActive,
  isSelected,
  hasCheckbox,
  ...touchableProps
}) => {
  const styles = useStyles();
  const accentColor = getAccentColor(option, isSelected);

  return (
    <Touchable
      role={role}
      aria-selected={role === 'option' ? isSelected : undefined}
      tabIndex={-1}
      disabled={option.isDisabled}
      style={[
        styles.row,
        { height },
        isActive && styles.active,
        isSelected && styles.selected,
        option.isDisabled && styles.disabled,
      ]}
      {...touchableProps}
    >
      {hasCheckbox && (
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={20}
          color={accentColor}
        />
      )}
      {option.icon && <Icon name={option.icon} size={20} color={accentColor} />}
      <View style={styles.texts}>
        <Text
          variant={option.description ? 'label' : 'bodySmall'}
          color={accentColor}
          numberOfLines={1}
        >
          {option.label}
        </Text>
        {Boolean(option.description) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {option.description}
          </Text>
        )}
      </View>
      {isSelected && !hasCheckbox && (
        <Icon name="check" size={20} color="primary" />
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
    borderColor: 'transparent',
  },
  active: {
    backgroundColor: colors.inputFill,
    borderColor: colors.primaryMuted,
  },
  selected: { backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.5 },
  texts: { flex: 1 },
}));

export default OptionRow;

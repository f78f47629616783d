import { makeStyles } from '../Themes';
import ControlLabel from './ControlLabel';
import Icon from './Icon';
import Touchable from './Touchable';

const ICONS = {
  true: 'checkbox-marked',
  false: 'checkbox-blank-outline',
  mixed: 'minus-box',
};

/** A checkbox; `isChecked` may be 'mixed', from which a press checks it. */
const Checkbox = ({
  label,
  isLabelHidden,
  description,
  isChecked = false,
  onChange,
  isDisabled,
  style,
}) => {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(isChecked !== true)}
      style={[
        styles.row,
        isLabelHidden && styles.boxOnly,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        name={ICONS[isChecked]}
        color={isChecked ? 'primary' : 'borderStrong'}
      />
      {!isLabelHidden && (
        <ControlLabel label={label} description={description} />
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(({ spacing, radii, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.controlHeight,
    borderRadius: radii.input,
  },
  boxOnly: { width: sizes.controlHeight, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
}));

export default Checkbox;

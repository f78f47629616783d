import { View } from 'react-native';
import { makeStyles } from '../../../Themes';
import Icon from '../../Icon';
import Text from '../../Text';
import Touchable from '../../Touchable';

/** A filled box that shows a picked value or a placeholder. With `onPress` it is a button named after `label`. */
const ValueBox = ({
  label,
  text,
  detail,
  placeholder,
  leading,
  icon,
  isInvalid,
  onPress,
}) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const pressableProps = onPress && {
    onPress,
    'aria-label': `${label}: ${text || placeholder}`,
  };

  return (
    <Container
      {...pressableProps}
      style={[styles.box, isInvalid && styles.invalid]}
    >
      {leading}
      <View style={styles.texts}>
        <Text
          variant={detail ? 'bodyLargeStrong' : 'bodyLarge'}
          color={text ? 'text' : 'textSecondary'}
          numberOfLines={4}
        >
          {text || placeholder}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      {icon && <Icon name={icon} color="primary" />}
    </Container>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.controlHeight,
    paddingHorizontal: spacing.md - sizes.focusBorderWidth,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: sizes.focusBorderWidth,
    borderColor: colors.inputFill,
    backgroundColor: colors.inputFill,
  },
  invalid: { borderColor: colors.danger },
  texts: { flex: 1 },
}));

export default ValueBox;

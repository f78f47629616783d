import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../Themes';
import Icon from '../Icon';
import IconCircle from '../IconCircle';
import Text from '../Text';
import Touchable from '../Touchable';

const MAX_INLINE_FONT_SCALE = 1.3;

/** Returns the `position` of the row at `index` in a card of `rowCount` rows. */
export const getRowPosition = (index, rowCount) => {
  if (rowCount === 1) {
    return 'single';
  }
  if (index === 0) {
    return 'first';
  }
  return index === rowCount - 1 ? 'last' : 'middle';
};

/**
 * One row of a list. `trailing` is part of the pressable area; `action` and `footer` are outside it.
 * `position` draws the row's part of a card, for lists that recycle rows.
 */
const ListRow = ({
  title,
  subtitle,
  icon,
  tone = 'primary',
  titleColor = tone === 'danger' ? 'danger' : 'text',
  leading,
  trailing,
  value,
  hasChevron = false,
  isSelected,
  onPress,
  accessibilityLabel,
  action,
  footer,
  position,
  testID,
  children,
}) => {
  const styles = useStyles();
  // Large text needs the whole width, so the value and the pill move below the title.
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const Container = onPress ? Touchable : View;
  const pressableProps = onPress && {
    onPress,
    'aria-label': accessibilityLabel,
    'aria-pressed': isSelected,
    accessibilityState: { selected: isSelected },
  };

  const accessories = (
    <>
      {Boolean(value) && (
        <Text
          color="textSecondary"
          numberOfLines={2}
          style={!isStacked && styles.value}
        >
          {value}
        </Text>
      )}
      {Boolean(trailing) && (
        <View style={!isStacked && styles.trailing}>{trailing}</View>
      )}
    </>
  );

  return (
    <View testID={testID} style={position && [styles.card, styles[position]]}>
      <View style={styles.row}>
        <Container
          {...pressableProps}
          style={[styles.content, action && styles.contentBeforeAction]}
        >
          {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
          <View style={styles.texts}>
            <Text
              variant="bodyStrong"
              color={titleColor}
              numberOfLines={isStacked ? 4 : 2}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="textSecondary" numberOfLines={3}>
                {subtitle}
              </Text>
            )}
            {children}
            {isStacked && accessories}
          </View>
          {!isStacked && accessories}
          {hasChevron && <Icon name="chevron-right" style={styles.chevron} />}
        </Container>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {footer}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => {
  const top = {
    borderTopWidth: sizes.borderWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  };
  const bottom = {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  };
  return {
    card: {
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderWidth: sizes.borderWidth,
      borderTopWidth: 0,
      overflow: 'hidden',
    },
    single: { ...top, ...bottom },
    first: top,
    last: bottom,
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.minTouchTarget,
      padding: spacing.md,
    },
    contentBeforeAction: { paddingRight: 0 },
    texts: { flex: 1, gap: 2 },
    value: { maxWidth: '40%', textAlign: 'right' },
    trailing: { maxWidth: '45%' },
    chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
    action: { flexDirection: 'row', paddingRight: spacing.xs },
  };
});

export default ListRow;

import { View } from 'react-native';
import useFormatters from '../../Hooks/useFormatters';
import { makeStyles } from '../../Themes';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** One selectable row of a SidePanel; `leading` is a control of its own before it. */
const SidePanelRow = ({ icon, title, count, isSelected, onPress, leading }) => {
  const format = useFormatters();
  const styles = useStyles();

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      {leading}
      <Touchable
        aria-current={isSelected}
        onPress={onPress}
        hoverStyle={!isSelected && styles.hovered}
        style={[styles.target, !leading && styles.leadingTarget]}
      >
        <Icon
          name={icon}
          size={22}
          color={isSelected ? 'primary' : 'primaryMuted'}
        />
        <Text
          variant={isSelected ? 'label' : 'bodySmall'}
          color={isSelected ? 'primary' : 'text'}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color={isSelected ? 'primary' : 'textSecondary'}
        >
          {format.formatNumber(count)}
        </Text>
      </Touchable>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.controlHeight,
    paddingLeft: 2,
    paddingRight: spacing.md,
    borderRadius: radii.input,
    outlineOffset: -2,
  },
  leadingTarget: { paddingLeft: spacing.sm },
  hovered: { backgroundColor: colors.inputFill },
  title: { flex: 1 },
}));

export default SidePanelRow;

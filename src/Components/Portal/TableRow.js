import { Pressable, View } from 'react-native';
import { getToneColors, makeStyles, useTheme } from '../../Themes';
import Text from '../Text';
import Touchable from '../Touchable';
import TableCell from './TableCell';

const CellContent = ({ column, row, isHighlighted }) => {
  const styles = useStyles();
  const content = column.render ? column.render(row) : row[column.key];

  if (typeof content !== 'string' && typeof content !== 'number') {
    return content ?? null;
  }
  return (
    <Text
      variant={column.isStrong ? 'label' : 'bodySmall'}
      color={isHighlighted ? 'primary' : column.color}
      numberOfLines={1}
      style={styles.text}
    >
      {content}
    </Text>
  );
};

/** One row of a DataTable. The whole row takes clicks; its first cell is the keyboard target. */
const TableRow = ({
  row,
  columns,
  selectionCell,
  isActive,
  isSelected,
  tone,
  onPress,
}) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const rowStyle = [
    styles.row,
    tone && { backgroundColor: getToneColors(colors, tone).background },
    (isActive || isSelected) && styles.highlighted,
    isActive && styles.active,
  ];

  const cells = columns.map((column, index) => {
    const content = (
      <CellContent
        column={column}
        row={row}
        isHighlighted={isActive && index === 0}
      />
    );
    return (
      <TableCell key={column.key} column={column}>
        {onPress && index === 0 ? (
          <Touchable onPress={onPress} style={styles.target}>
            {content}
          </Touchable>
        ) : (
          content
        )}
      </TableCell>
    );
  });

  if (!onPress) {
    return (
      <View role="row" style={rowStyle}>
        {selectionCell}
        {cells}
      </View>
    );
  }
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ hovered }) => [hovered && styles.hovered, rowStyle]}
    >
      {selectionCell}
      {cells}
    </Pressable>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  hovered: { backgroundColor: colors.inputFill },
  highlighted: { backgroundColor: colors.primaryTint },
  active: { boxShadow: `inset 4px 0 0 ${colors.primary}` },
  target: { flexGrow: 1, justifyContent: 'center', borderRadius: spacing.xs },
  text: { maxWidth: '100%' },
}));

export default TableRow;

import { View } from 'react-native';
import { makeStyles } from '../../Themes';

const DEFAULT_MIN_WIDTH = 120;

/** Returns the width below which `column` does not shrink. */
export const getMinColumnWidth = column =>
  column.width ?? column.minWidth ?? DEFAULT_MIN_WIDTH;

/** A cell with the width and alignment of its DataTable `column`. */
const TableCell = ({ column, role = 'cell', ...viewProps }) => {
  const styles = useStyles();
  const size = column.width
    ? { width: column.width }
    : { flex: column.flex ?? 1, minWidth: getMinColumnWidth(column) };

  return (
    <View
      role={role}
      style={[
        styles.cell,
        size,
        column.align === 'right' && styles.rightAligned,
      ]}
      {...viewProps}
    />
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cell: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  rightAligned: { alignItems: 'flex-end' },
}));

export default TableCell;

import { View } from 'react-native';
import { makeStyles } from '../../Themes';
import Text from '../Text';
import TableCell from './TableCell';

/** The column titles of a DataTable. */
const TableHeader = ({ columns, selectionCell }) => {
  const styles = useStyles();

  return (
    <View role="row" style={styles.row}>
      {selectionCell}
      {columns.map(column => (
        <TableCell key={column.key} role="columnheader" column={column}>
          <Text
            variant="captionStrong"
            color="textSecondary"
            numberOfLines={1}
            style={[styles.title, column.isTitleHidden && styles.hiddenTitle]}
          >
            {column.title}
          </Text>
        </TableCell>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    height: 42,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  title: { maxWidth: '100%' },
  // Still read by screen readers.
  hiddenTitle: { opacity: 0 },
}));

export default TableHeader;

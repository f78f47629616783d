import { View } from 'react-native';
import CountBadge from '../../../../Components/CountBadge';
import SearchField from '../../../../Components/SearchField';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

/** The title of a table's card, with an optional `count` and `search` (SearchField props). */
const TableHeading = ({ title, count, search }) => {
  const styles = useStyles();

  return (
    <View style={styles.heading}>
      <Text variant="header" headingLevel={2}>
        {title}
      </Text>
      {count !== undefined && <CountBadge count={count} />}
      {search && <SearchField {...search} style={styles.search} />}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  search: { flexShrink: 1, width: 280, marginLeft: 'auto' },
}));

export default TableHeading;

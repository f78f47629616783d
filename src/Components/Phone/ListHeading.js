import { View } from 'react-native';
import { makeStyles } from '../../Themes';
import CountBadge from '../CountBadge';
import Text from '../Text';

/** The heading above a card of rows, with the row count and an optional detail at the right. */
const ListHeading = ({ title, count, detail }) => {
  const styles = useStyles();

  return (
    <View style={styles.heading}>
      <Text variant="header" headingLevel={2} style={styles.title}>
        {title}
      </Text>
      {count !== undefined && <CountBadge count={count} variant="card" />}
      {Boolean(detail) && (
        <Text variant="caption" color="textSecondary" style={styles.detail}>
          {detail}
        </Text>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { flexShrink: 1 },
  detail: { flex: 1, textAlign: 'right' },
}));

export default ListHeading;

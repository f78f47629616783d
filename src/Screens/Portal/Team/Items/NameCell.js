import { View } from 'react-native';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

/** An avatar or icon (`leading`) beside a title and a subtitle. */
const NameCell = ({ leading, title, subtitle, style }) => {
  const styles = useStyles();

  return (
    <View style={[styles.cell, style]}>
      {leading}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
}));

export default NameCell;

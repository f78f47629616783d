import { View } from 'react-native';
import Text from '../../../Components/Text';
import { makeStyles } from '../../../Themes';

/** A rule with `text` in its middle, between two ways to do the same thing. */
const OrDivider = ({ text }) => {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.text}
      >
        {text}
      </Text>
      <View style={styles.line} />
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: sizes.borderWidth, backgroundColor: colors.divider },
  text: { flexShrink: 1 },
}));

export default OrDivider;

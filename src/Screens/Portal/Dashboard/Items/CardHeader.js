import { View } from 'react-native';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

/** The heading of a dashboard card, with `children` at its right. */
const CardHeader = ({ title, subtitle, children, style }) => {
  const styles = useStyles();

  return (
    <View style={[styles.header, style]}>
      <View style={styles.texts}>
        <Text variant="header" headingLevel={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));

export default CardHeader;

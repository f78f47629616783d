import { View } from 'react-native';
import Card from '../../../../Components/Card';
import Icon from '../../../../Components/Icon';
import IconCircle from '../../../../Components/IconCircle';
import Text from '../../../../Components/Text';
import useFormatters from '../../../../Hooks/useFormatters';
import { makeStyles } from '../../../../Themes';

/** One figure of the dashboard; with `onPress` it leads to its screen. */
const CountCard = ({ icon, count, noun, detail, onPress }) => {
  const { formatNumber } = useFormatters();
  const styles = useStyles();

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <IconCircle icon={icon} />
        {onPress && <Icon name="arrow-right" size={18} />}
      </View>
      <Text variant="bodyStrong">
        <Text variant="display">{formatNumber(count)}</Text>
        {`\u2002${noun}`}
      </Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
}));

export default CountCard;

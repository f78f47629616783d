import { View } from 'react-native';
import Card from '../../../../Components/Card';
import IconCircle from '../../../../Components/IconCircle';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

/** One topic of the settings, headed by `icon` or a `leading` node, with `actions` at its foot. */
const SettingsCard = ({
  icon,
  leading,
  title,
  description,
  badge,
  actions,
  children,
}) => {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {leading ?? <IconCircle icon={icon} />}
        <View style={styles.heading}>
          <Text variant="header" headingLevel={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
        {badge}
      </View>
      {children}
      {actions && <View style={styles.actions}>{actions}</View>}
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: spacing.lg, padding: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));

export default SettingsCard;

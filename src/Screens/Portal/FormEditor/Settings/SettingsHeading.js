import { View } from 'react-native';
import CountBadge from '../../../../Components/CountBadge';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

/** The title of a list of settings, its length, and a button as `children`. */
const SettingsHeading = ({ title, count, children }) => {
  const styles = useStyles();

  return (
    <View style={styles.heading}>
      <Text variant="label" headingLevel={3}>
        {title}
      </Text>
      <CountBadge count={count} />
      <View style={styles.action}>{children}</View>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  action: { marginLeft: 'auto', marginRight: -spacing.sm },
}));

export default SettingsHeading;

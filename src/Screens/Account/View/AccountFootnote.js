import { View } from 'react-native';
import Icon from '../../../Components/Icon';
import Text from '../../../Components/Text';
import Touchable from '../../../Components/Touchable';
import { makeStyles } from '../../../Themes';

/** A line below the card of an AccountLayout, with an optional `action` ({ title, onPress }). */
const AccountFootnote = ({ icon, text, action }) => {
  const styles = useStyles();

  return (
    <View style={[styles.row, action && styles.rowWithAction]}>
      {icon && <Icon name={icon} size={18} color="onHeaderSecondary" />}
      <Text
        variant="bodySmall"
        color="onHeaderSecondary"
        align="center"
        style={styles.text}
      >
        {text}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color="onHeader" style={styles.actionTitle}>
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing, radii, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
  rowWithAction: { flexWrap: 'wrap', marginVertical: -spacing.md },
  text: { flexShrink: 1 },
  action: {
    justifyContent: 'center',
    minHeight: sizes.minTouchTarget,
    minWidth: sizes.minTouchTarget,
    borderRadius: radii.button,
  },
  actionTitle: { textDecorationLine: 'underline' },
}));

export default AccountFootnote;

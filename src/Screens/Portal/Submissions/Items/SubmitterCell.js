import { View } from 'react-native';
import Avatar from '../../../../Components/Avatar';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

/** The author of a submission, with their initials. */
const SubmitterCell = ({ name, isOnTint }) => {
  const styles = useStyles();

  return (
    <View style={styles.cell}>
      <Avatar name={name} size={28} variant={isOnTint ? 'inverse' : 'tint'} />
      <Text variant="bodySmall" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
}));

export default SubmitterCell;

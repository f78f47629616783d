import { View } from 'react-native';
import { makeStyles } from '../../Themes';
import Text from '../Text';

/** A field's label above its answer. */
const LabelledBlock = ({ label, style, children }) => {
  const styles = useStyles();

  return (
    <View style={[styles.block, style]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  block: { gap: spacing.xs },
}));

export default LabelledBlock;

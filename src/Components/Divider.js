import { View } from 'react-native';
import { makeStyles } from '../Themes';

/** A horizontal hairline. */
const Divider = ({ style }) => {
  const styles = useStyles();
  return <View style={[styles.line, style]} />;
};

const useStyles = makeStyles(({ colors, sizes }) => ({
  line: { height: sizes.borderWidth, backgroundColor: colors.border },
}));

export default Divider;

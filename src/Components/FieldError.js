import { View } from 'react-native';
import { makeStyles } from '../Themes';
import Icon from './Icon';
import Text from './Text';

/** The error line below a control; renders nothing without a `message`. */
const FieldError = ({ message, id, style }) => {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={[styles.row, style]}>
      <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
      <Text
        id={id}
        variant="captionStrong"
        color="danger"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 1 },
  message: { flex: 1 },
}));

export default FieldError;

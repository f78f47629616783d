import { View } from 'react-native';
import { makeStyles, useTheme } from '../Themes';
import Text from './Text';

/** The label and description beside a checkbox or switch. */
const ControlLabel = ({ label, description }) => {
  const { density } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.texts}>
      <Text variant={density === 'touch' ? 'bodyStrong' : 'label'}>
        {label}
      </Text>
      {Boolean(description) && (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  );
};

const useStyles = makeStyles(() => ({ texts: { flexGrow: 1, flexShrink: 1 } }));

export default ControlLabel;
